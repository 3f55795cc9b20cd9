/** Enough for any amount that a user has typed, and few enough to hide a computed one's tail. */
export const STORED_VALUE_DIGITS = 6;

/** Rounds to `significantDigits`, but never to less than a whole number. */
export function roundForDisplay(value, significantDigits = 3) {
  const hasOnlyWholeDigits = value >= 10 ** (significantDigits - 1);
  return hasOnlyWholeDigits ? Math.round(value) : Number(value.toPrecision(significantDigits));
}
