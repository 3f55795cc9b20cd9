import { createDelivery } from '../../tests/factories';
import {
  advanceSchedule,
  findProcessDateAfter,
  getInterval,
  rescheduleDelivery,
  shiftDelivery,
  suggestResumeDates,
  toIntervalFields,
} from './schedule';
import { createSummary } from './tests/fixtures';

const MONTHLY = { intervalMonths: 1, anchorDay: 31 };

function toSchedule([nextProcessDate, nextArrivalDate]) {
  return { nextProcessDate, nextArrivalDate };
}

describe('advanceSchedule', () => {
  it('moves both dates by intervalDays', () => {
    expect(advanceSchedule(createDelivery())).toEqual(toSchedule(['2027-04-07', '2027-04-10']));
  });

  it.each([
    { dates: ['2027-01-31', '2027-02-03'], expected: ['2027-02-28', '2027-03-03'] },
    { dates: ['2027-02-28', '2027-03-03'], expected: ['2027-03-31', '2027-04-03'] },
    { dates: ['2027-03-31', '2027-04-03'], expected: ['2027-04-30', '2027-05-03'] },
    { dates: ['2028-01-31', '2028-01-31'], expected: ['2028-02-29', '2028-02-29'] },
  ])('moves a monthly plan on the 31st from $dates to $expected', ({ dates, expected }) => {
    const delivery = createDelivery({ ...MONTHLY, ...toSchedule(dates) });
    expect(advanceSchedule(delivery)).toEqual(toSchedule(expected));
  });

  it('uses the day of nextProcessDate when anchorDay is null', () => {
    const delivery = createDelivery({ intervalMonths: 3, intervalDays: 91 });
    expect(advanceSchedule(delivery).nextProcessDate).toBe('2027-06-08');
  });
});

describe('findProcessDateAfter', () => {
  it.each([
    ['2027-03-07', '2027-03-08'],
    ['2027-03-08', '2027-04-07'],
    ['2027-05-06', '2027-05-07'],
    ['2027-05-07', '2027-06-06'],
  ])('after %s finds %s', (date, expected) => {
    expect(findProcessDateAfter(createDelivery(), date)).toBe(expected);
  });

  it('follows calendar months over many years', () => {
    const delivery = createDelivery({ ...MONTHLY, nextProcessDate: '2027-01-31' });
    expect(findProcessDateAfter(delivery, '2040-02-01')).toBe('2040-02-29');
  });
});

describe('shiftDelivery', () => {
  it.each([
    ['2027-03-26', '2027-03-29'],
    ['2027-02-28', '2027-03-03'],
  ])('gives processing on %s for an arrival on %s', (expected, arrivalDate) => {
    const schedule = shiftDelivery(createDelivery(), arrivalDate);
    expect(schedule).toMatchObject(toSchedule([expected, arrivalDate]));
  });
});

describe.each([
  [30, 'days', { intervalDays: 30, intervalMonths: null, anchorDay: null }],
  [2, 'weeks', { intervalDays: 14, intervalMonths: null, anchorDay: null }],
  [1, 'months', { intervalDays: 30, intervalMonths: 1, anchorDay: 31 }],
  [3, 'months', { intervalDays: 91, intervalMonths: 3, anchorDay: 31 }],
  [12, 'months', { intervalDays: 365, intervalMonths: 12, anchorDay: 31 }],
])('an interval of %i %s', (count, unit, fields) => {
  it('converts to row fields', () => {
    expect(toIntervalFields({ count, unit, nextProcessDate: '2027-01-31' })).toEqual(fields);
  });

  it('is read back from the row', () => {
    expect(getInterval(fields)).toEqual({ count, unit });
  });
});

describe('suggestResumeDates', () => {
  it.each([
    ['arrives bufferDays before the run-out date', { '03-01': 30 }, ['2027-03-26', '2027-03-29']],
    ['orders tomorrow at the earliest', { '03-01': 1 }, ['2027-03-02', '2027-03-05']],
    ['orders in 365 days at the latest', { '03-01': 999 }, ['2028-02-29', '2028-03-03']],
    ['orders tomorrow without a reading', {}, ['2027-03-02', '2027-03-05']],
  ])('%s', (_behavior, levels, expected) => {
    const { delivery, forecast } = createSummary({ levels });
    const dates = suggestResumeDates({ delivery, forecast, bufferDays: 2, today: '2027-03-01' });
    expect(dates).toEqual(toSchedule(expected));
  });
});

it.each([
  ['keeps the transit time when it is still late', '2027-03-22', '2027-04-10'],
  ['takes the new transit time when it is not late', '2027-03-10', '2027-04-09'],
])('a new arrival date for a late box %s', (_description, nextArrivalDate, expectedDate) => {
  const lateBox = createDelivery({ nextArrivalDate: '2027-03-20', scheduledTransitDays: 3 });
  const delivery = rescheduleDelivery(lateBox, { nextProcessDate: '2027-03-08', nextArrivalDate });
  expect(advanceSchedule(delivery).nextArrivalDate).toBe(expectedDate);
});
