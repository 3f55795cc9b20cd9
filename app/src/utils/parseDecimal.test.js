import { parseDecimal } from './parseDecimal';

describe.each(['.', ','])('parseDecimal with the decimal separator "%s"', (decimalSeparator) => {
  it.each([
    ['30', 30],
    ['0', 0],
    ['1,5', 1.5],
    ['1.5', 1.5],
    [',5', 0.5],
    ['5.', 5],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1,2345', 1.2345],
    ['10.000,00', 10000],
    ['10,000.00', 10000],
    ['1,234.567', 1234.567],
    ['1.234.567,8', 1234567.8],
    ['1,00,000.5', 100000.5],
    [' 1 000,5 ', 1000.5],
    ['1\u202F000', 1000],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '.',
    '1.2.3',
    '1,2.3',
    '1.000,000.5',
    'abc',
    '1e400',
    '1e3',
    '-1',
    '0x10',
    '5 kg',
  ])('returns NaN for %j', (text) => {
    expect(parseDecimal(text, decimalSeparator)).toBeNaN();
  });

  it('returns NaN for digits that overflow', () => {
    expect(parseDecimal('9'.repeat(400), decimalSeparator)).toBeNaN();
  });
});

describe('a mark before exactly three digits', () => {
  it.each([
    ['10,000', '.', 10000],
    ['10.000', '.', 10],
    ['10.000', ',', 10000],
    ['10,000', ',', 10],
    ['1,000,000', '.', 1000000],
    ['1,000,000', ',', NaN],
  ])('in %j with the decimal separator "%s" gives %d', (text, decimalSeparator, expected) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expected);
  });
});
