import { getLocales } from 'expo-localization';

/** Returns the user's first locale, with a default for each field that can be null. */
export function getDeviceLocale() {
  const [{ languageTag, decimalSeparator, currencyCode }] = getLocales();
  return {
    languageTag,
    decimalSeparator: decimalSeparator ?? '.',
    currencyCode: currencyCode ?? 'USD',
  };
}
