import { computeDepletionSeries } from './depletionSeries';
import { createSummary } from './tests/fixtures';

function computeSeries(options) {
  return computeDepletionSeries({ ...createSummary(options), today: '2027-03-06' });
}

describe('computeDepletionSeries', () => {
  it('counts days from the first reading, with the least-squares line as the trend', () => {
    expect(computeSeries({ levels: { '03-01': 31, '03-03': 24, '03-05': 23 } })).toEqual({
      startDate: '2027-03-01',
      points: [
        { day: 0, remaining: 31 },
        { day: 2, remaining: 24 },
        { day: 4, remaining: 23 },
      ],
      trend: { startDay: 0, startRemaining: 30, zeroDay: 15 },
      todayDay: 5,
      arrivalDay: 10,
    });
  });

  it('starts an assumed trend at the last reading', () => {
    const { trend } = computeSeries({ levels: { '03-01': 10, '03-04': 25 } });
    expect(trend).toEqual({ startDay: 3, startRemaining: 25, zeroDay: 28 });
  });

  it('ends the trend after 3,650 days at most', () => {
    expect(computeSeries({ assumedDailyUse: 1e-8 }).trend.zeroDay).toBe(3650);
  });
});
