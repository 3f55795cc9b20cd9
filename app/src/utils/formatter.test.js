import { toInstant } from '../../tests/factories';
import { createFormatter, formatCount, inflectUnit } from './formatter';

function getFormatter(languageTag) {
  return createFormatter({ languageTag, today: '2027-03-01' });
}

describe('formatCount', () => {
  it.each([
    [[0, 'day'], '0 days'],
    [[1, 'day'], '1 day'],
    [[2, 'day'], '2 days'],
  ])('formats %j as "%s"', (parameters, expected) => {
    expect(formatCount(...parameters)).toBe(expected);
  });
});

describe('createFormatter', () => {
  it.each([
    ['en-US', 'formatDate', ['2027-03-11'], 'Mar 11'],
    ['en-US', 'formatDate', ['2028-01-01'], 'Jan 1, 2028'],
    ['en-GB', 'formatDate', ['2027-03-11'], '11 Mar'],
    ['en-US', 'formatWeekdayDate', ['2027-03-11'], 'Thu, Mar 11'],
    ['en-US', 'formatWeekdayDate', ['2026-12-31'], 'Thu, Dec 31, 2026'],
    ['en-US', 'formatWeekday', ['2027-03-12'], 'Friday'],
    ['en-US', 'formatMonth', ['2027-03'], 'March 2027'],
    ['en-US', 'formatNumber', [0], '0'],
    ['en-US', 'formatNumber', [1234.567], '1,234.57'],
    ['en-US', 'formatNumber', [0.00123], '0.0012'],
    ['de-DE', 'formatNumber', [1234.5], '1.234,5'],
    ['en-US', 'formatPreciseNumber', [1 / 3], '0.33333333'],
    ['en-US', 'formatQuantity', [2.5, 'kg'], '2.5 kg'],
    ['en-US', 'formatQuantity', [0.014, 'kg'], '0.014 kg'],
    ['en-US', 'formatQuantity', [1, 'tablets'], '1 tablet'],
    ['en-US', 'formatQuantity', [1.001, 'washes'], '1 wash'],
    ['en-US', 'formatQuantity', [1, 'glass'], '1 glass'],
    ['en-US', 'formatQuantity', [1, 'Kapseln'], '1 Kapseln'],
    ['en-US', 'formatMoney', [30, 'USD'], '$30.00'],
    ['en-US', 'formatMoney', [333, 'JPY'], '¥333'],
    ['de-DE', 'formatMoney', [20, 'EUR'], '20,00\u00A0€'],
  ])('in %s, %s of %j is "%s"', (languageTag, methodName, parameters, expected) => {
    expect(getFormatter(languageTag)[methodName](...parameters)).toBe(expected);
  });

  it('formats an instant in local time', () => {
    expect(getFormatter('en-GB').formatTime(toInstant('2027-03-28T14:05'))).toBe('14:05');
  });

  it('keeps one format for each currency', () => {
    const { formatMoney } = getFormatter('en-US');
    expect([formatMoney(20, 'EUR'), formatMoney(15, 'USD')]).toEqual(['€20.00', '$15.00']);
  });
});

it.each([
  ['cookies', 'cookie'],
  ['gummies', 'gummy'],
  ['lenses', 'lens'],
])('inflects the unit %s to %s', (unitLabel, expected) => {
  expect(inflectUnit('1', unitLabel)).toBe(expected);
});
