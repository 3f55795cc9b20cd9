import { z } from 'zod';
import { LIMITS } from '../constants/limits';
import { parseDecimal } from '../utils/parseDecimal';

const inputFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumFractionDigits: 12,
});

/** Writes `value` as the user would type it, so that `parseDecimal` reads it back. */
export function toInputText(value, decimalSeparator) {
  const text = inputFormat.format(Number(value.toPrecision(12)));
  return decimalSeparator === ',' ? text.replace('.', ',') : text;
}

function hasUnitOrSymbol(text) {
  return /\d/.test(text) && /^[^\d.,-]|[^\d.,]$/.test(text.trim());
}

/** Parses typed text to a number up to `maximum`. `message` says what to enter. */
export function createNumberSchema({ locale, message, maximum, allowsZero, isInteger }) {
  const isWellFormed = (value) =>
    (allowsZero ? value >= 0 : value > 0) && (!isInteger || Number.isInteger(value));

  return z
    .string()
    .refine((text) => !hasUnitOrSymbol(text), 'Enter only the number, with no unit or symbol.')
    .transform((text) => parseDecimal(text, locale.decimalSeparator))
    .refine(isWellFormed, { error: message, abort: true })
    .refine((value) => value <= maximum, {
      error: () => `Enter ${maximum.toLocaleString(locale.languageTag)} or less.`,
    });
}

export function createLevelSchema(locale) {
  return createNumberSchema({
    locale,
    message: 'Enter the amount left as a number, 0 or more.',
    maximum: LIMITS.maxRemaining,
    allowsZero: true,
  });
}

export function createCountSchema(locale, maximum) {
  const message = `Enter a whole number from 1 to ${maximum}.`;
  return createNumberSchema({ locale, message, maximum, isInteger: true });
}
