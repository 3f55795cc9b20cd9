import { computeCadenceFit } from './cadenceFit';
import { createSummary } from './tests/fixtures';

function createLevels(dailyRate) {
  return Object.fromEntries([1, 2, 3, 4].map((day) => [`03-0${day}`, 500 - day * dailyRate]));
}

describe('computeCadenceFit', () => {
  it.each([
    [0.7, { intervalDays: 43, canAdopt: true, monthlyCostChange: -7.67 }],
    [4, { intervalDays: 8, canAdopt: true, monthlyCostChange: 69.76 }],
    [1, { intervalDays: 30, canAdopt: false, monthlyCostChange: 0 }],
    [0.05, { intervalDays: 600, canAdopt: false, monthlyCostChange: -24.1 }],
    [100, { intervalDays: 1, canAdopt: true, monthlyCostChange: 735.63 }],
  ])('at %d a day gives %j', (dailyRate, expected) => {
    expect(computeCadenceFit(createSummary({ levels: createLevels(dailyRate) }))).toEqual(expected);
  });

  it('rounds a saving below the minor unit to 0 and not to -0', () => {
    const summary = createSummary({ levels: createLevels(0.7), pricePerBox: 0.01 });
    expect(computeCadenceFit(summary).monthlyCostChange).toBe(0);
  });

  it('compares with the cost of a calendar-month plan', () => {
    const summary = createSummary({
      levels: createLevels(0.5),
      intervalMonths: 1,
      pricePerBox: 30,
    });
    expect(computeCadenceFit(summary).monthlyCostChange).toBe(-14.78);
  });

  it.each([
    [4, {}],
    [3, { '03-01': 30 }],
    [1, { '03-01': 30, '03-02': 29, '03-03': 28 }],
    [1, createLevels(0)],
  ])('asks for %i more readings after %j', (missingReadingCount, levels) => {
    expect(computeCadenceFit(createSummary({ levels }))).toEqual({ missingReadingCount });
  });
});
