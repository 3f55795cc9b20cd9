import { createDelivery } from '../../tests/factories';
import { NO_ADVICE } from '../domain/advice';
import {
  createDecisionSchema,
  createDecisionValues,
  getArrivalDateRange,
  toDayCount,
} from './decisionForm';

const delivery = createDelivery({ nextArrivalDate: '2027-03-11' });

it.each([
  ['skip', {}, '30', '2027-04-10'],
  ['defer', { recommendedDeferralDays: 18 }, '18', '2027-03-29'],
  ['defer', {}, '1', '2027-03-12'],
  ['advance', { recommendedAdvanceDays: 3 }, '3', '2027-03-08'],
  ['advance', {}, '1', '2027-03-10'],
])('prefills %s from the advice %j', (kind, advice, dayCount, newArrivalDate) => {
  const summary = { delivery, advice: { ...NO_ADVICE, ...advice } };

  expect(createDecisionValues({ summary, kind })).toEqual({ kind, dayCount, newArrivalDate });
});

it.each([
  ['defer', '2027-03-12', '2028-03-10'],
  ['advance', '2026-03-11', '2027-03-10'],
])('limits the date of %s to %s through %s', (kind, minimumDate, maximumDate) => {
  expect(getArrivalDateRange({ delivery, kind })).toEqual({ minimumDate, maximumDate });
});

it('counts the days of an earlier date as positive', () => {
  expect(toDayCount({ delivery, kind: 'advance', newArrivalDate: '2027-03-07' })).toBe(4);
});

it('accepts a yearly skip of 366 days, since a skip has no day count', () => {
  const schema = createDecisionSchema({ kind: 'skip', locale: { decimalSeparator: '.' } });

  expect(schema.parse({ dayCount: '366', newArrivalDate: '2028-03-11' })).toEqual({
    newArrivalDate: '2028-03-11',
  });
});
