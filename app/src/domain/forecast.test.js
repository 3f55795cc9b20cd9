import { createReading, toInstant } from '../../tests/factories';
import { createContext, createForecast, getForecast } from './tests/fixtures';

describe('status', () => {
  it.each([
    [30, 20, 'early'],
    [13, 3, 'early'],
    [12, 2, 'ok'],
    [11, 1, 'ok'],
    [10.9, 0, 'tight'],
    [10, 0, 'tight'],
    [9, -1, 'short'],
    [0, -10, 'short'],
  ])('with %d left and arrival in 10 days has slack %i and is %s', (level, slackDays, status) => {
    expect(createForecast({ levels: { '03-01': level } })).toMatchObject({ slackDays, status });
  });

  it('is early with one day of slack when bufferDays is 0', () => {
    expect(createForecast({ levels: { '03-01': 11 }, bufferDays: 0 }).status).toBe('early');
  });

  it('counts 0.3 at 0.1 a day as 3 days of supply', () => {
    const forecast = createForecast({
      levels: { '03-08': 0.3 },
      now: '03-08',
      assumedDailyUse: 0.1,
    });
    expect(forecast).toMatchObject({ supplyDays: 3, status: 'tight' });
  });

  it('caps the supply at 3,650 days', () => {
    expect(createForecast({ assumedDailyUse: 1e-8 }).runOutDate).toBe('2037-02-26');
  });
});

describe('daily rate', () => {
  it('is the negative least-squares slope', () => {
    const levels = { '03-01': 30, '03-02': 27, '03-03': 26, '03-04': 21 };
    expect(createForecast({ levels })).toMatchObject({ dailyRate: 2.8, rateSource: 'fitted' });
  });

  it('is assumedDailyUse with one reading', () => {
    expect(createForecast({ assumedDailyUse: 3 })).toMatchObject({
      dailyRate: 3,
      rateSource: 'assumedDailyUse',
      assumedRateReason: 'tooFewReadings',
    });
  });

  it.each([null, undefined])('is packageQty ÷ intervalDays for assumedDailyUse %s', (value) => {
    const forecast = createForecast({ intervalDays: 12, assumedDailyUse: value });
    expect(forecast).toMatchObject({ dailyRate: 2.5, rateSource: 'packageInterval' });
  });

  it.each([
    [{ '03-01': 20, '03-08': 20, '03-15': 20 }, 'levelUnchanged'],
    [{ '03-01': 0.1, '03-02': 0.1, '03-04': 0.1 }, 'levelUnchanged'],
    [{ '03-01': 10, '03-08': 25 }, 'levelRose'],
  ])('is assumed for the readings %j, because of %s', (levels, assumedRateReason) => {
    expect(createForecast({ levels })).toMatchObject({
      dailyRate: 1,
      confidence: 'assumed',
      assumedRateReason,
    });
  });

  it('counts calendar days across clock changes', () => {
    const levels = { '03-13T23:30': 40, '03-15T00:10': 36, '03-27T23:30': 12, '03-29T00:10': 8 };
    expect(createForecast({ levels })).toMatchObject({ dailyRate: 2, runOutDate: '2027-04-02' });
  });
});

describe('readings in the fit', () => {
  it('uses the last reading of a day', () => {
    const forecast = createForecast({ levels: { '03-01T08:00': 30, '03-01T09:00': 28 } });
    expect(forecast).toMatchObject({ dailyRate: 1, confidence: 'assumed', estimatedRemaining: 28 });
  });

  it('uses the first of consecutive zero readings', () => {
    const forecast = createForecast({ levels: { '03-01': 10, '03-06': 0, '03-12': 0 } });
    expect(forecast).toMatchObject({ dailyRate: 2, runOutDate: '2027-03-06' });
  });

  it('starts at restockAt', () => {
    const forecast = createForecast({
      levels: { '02-20': 3, '03-01': 30, '03-03': 26 },
      restockAt: toInstant('2027-03-01T08:00'),
    });
    expect(forecast).toMatchObject({ fitStartDate: '2027-03-01', readingCount: 2, dailyRate: 2 });
  });

  it('accepts readings in any order', () => {
    const forecast = createForecast({ levels: { '03-05': 22, '03-01': 30, '03-03': 26 } });
    expect(forecast.lastReading).toEqual({ date: '2027-03-05', remaining: 22 });
  });

  it.each([[[30, 28]], [[28, 30]]])('takes the lower of %j at one instant', (levels) => {
    const readings = levels.map((remaining) => createReading({ remaining }));
    expect(getForecast({ ...createContext(), readings }).estimatedRemaining).toBe(28);
  });

  it.each([{}, { '01-01T07:59': 30 }])('gives no forecast for the readings %j', (levels) => {
    expect(createForecast({ levels })).toBeNull();
  });
});

describe('confidence', () => {
  it.each([
    ['assumed', ['03-01']],
    ['rough', ['03-01', '03-02']],
    ['rough', ['03-01', '03-10', '03-20']],
    ['fair', ['03-01', '03-05', '03-10', '03-20']],
    ['fair', ['03-01', '03-01T09:00', '03-02', '03-02T09:00']],
    ['fair', ['03-01', '03-03', '03-05', '03-10', '03-14']],
    ['good', ['03-01', '03-03', '03-05', '03-10', '03-15']],
  ])('is %s for readings on %j', (expected, times) => {
    const levels = Object.fromEntries(times.map((time, index) => [time, 30 - index]));
    expect(createForecast({ levels }).confidence).toBe(expected);
  });
});

describe('estimate', () => {
  it.each([
    ['subtracts the use since the last reading', '03-01', '03-03', 16],
    ['counts a day at local midnight', '03-01T23:50', '03-02T00:10', 18],
    ['stops at 0', '03-01', '04-01', 0],
    ['does not rise when the clock is behind the reading', '03-05', '03-01', 20],
  ])('%s', (_behavior, readingTime, now, expected) => {
    const forecast = createForecast({ levels: { [readingTime]: 20 }, now, assumedDailyUse: 2 });
    expect(forecast.estimatedRemaining).toBe(expected);
  });

  it('has no floating-point error', () => {
    const options = { levels: { '03-01': 0.3 }, now: '03-02', assumedDailyUse: 0.1 };
    expect(createForecast(options).estimatedRemaining).toBe(0.2);
  });
});
