import { getLocales } from 'expo-localization';

import { getDeviceLocale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

describe('getDeviceLocale', () => {
  it('returns the first preferred locale', () => {
    getLocales.mockReturnValueOnce([
      { languageTag: 'de-DE', decimalSeparator: ',', currencyCode: 'EUR', regionCode: 'DE' },
      { languageTag: 'en-GB', decimalSeparator: '.', currencyCode: 'GBP', regionCode: 'GB' },
    ]);

    expect(getDeviceLocale()).toEqual({
      languageTag: 'de-DE',
      decimalSeparator: ',',
      currencyCode: 'EUR',
    });
  });

  it('throws when the native module fails, since a guessed locale would misread numbers', () => {
    getLocales.mockImplementationOnce(() => {
      throw new Error('Module unavailable');
    });

    expect(getDeviceLocale).toThrow('Module unavailable');
  });

  it('uses defaults for the fields that the native module cannot determine', () => {
    getLocales.mockReturnValueOnce([
      { languageTag: 'en', decimalSeparator: null, currencyCode: null },
    ]);

    expect(getDeviceLocale()).toEqual({
      languageTag: 'en',
      decimalSeparator: '.',
      currencyCode: 'USD',
    });
  });
});
