// Groups of two digits before the last group are the Indian style: 1,00,000.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d*([.,]\d{2,3})*[.,]\d{3}$/;
const PLAIN_DECIMAL_PATTERN = /^(\d+(\.\d*)?|\.\d+)$/;

function getDecimalMark(text, decimalSeparator) {
  const commaIndex = text.lastIndexOf(',');
  const dotIndex = text.lastIndexOf('.');
  const hasBothMarks = commaIndex >= 0 && dotIndex >= 0;
  // Only the locale tells whether 10,000 is ten or ten thousand.
  if (!hasBothMarks && GROUPED_INTEGER_PATTERN.test(text)) {
    return decimalSeparator === ',' ? ',' : '.';
  }
  return commaIndex > dotIndex ? ',' : '.';
}

/** Parses a number of 0 or more with a comma or a dot as its decimal mark; else returns NaN. */
export function parseDecimal(text, decimalSeparator) {
  const compactText = text.replace(/\s/g, '');
  const [integer, ...fractions] = compactText.split(getDecimalMark(compactText, decimalSeparator));
  const digits = GROUPED_INTEGER_PATTERN.test(integer) ? integer.replace(/[.,]/g, '') : integer;
  const plainText = [digits, ...fractions].join('.');
  const value = Number(plainText);
  return PLAIN_DECIMAL_PATTERN.test(plainText) && Number.isFinite(value) ? value : NaN;
}
