import * as fc from 'fast-check';
import { computeDayTicks, computeLevelTicks } from './chartAxes';

describe('computeLevelTicks', () => {
  it.each([
    [1, [0, 0.25, 0.5, 0.75, 1]],
    [2.5, [0, 1, 2, 3]],
    [30, [0, 10, 20, 30]],
    [42, [0, 20, 40, 60]],
    [1200, [0, 500, 1000, 1500]],
  ])('covers %d with %j', (maximumLevel, expectedTicks) => {
    expect(computeLevelTicks(maximumLevel)).toEqual(expectedTicks);
  });

  it('covers any level with at most five ticks', () => {
    const property = fc.property(fc.double({ min: 1e-6, max: 1e9, noNaN: true }), (level) => {
      const ticks = computeLevelTicks(level);

      expect(ticks.length).toBeLessThanOrEqual(5);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(level);
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});

describe('computeDayTicks', () => {
  const createSeries = (overrides) => ({
    points: [{ day: 0 }],
    trend: { zeroDay: 30 },
    todayDay: 0,
    arrivalDay: 10,
    ...overrides,
  });

  it.each([
    ['ends at the run-out day', {}, [0, 15, 30]],
    ['ends at a later arrival', { arrivalDay: 40 }, [0, 20, 40]],
    ['ends today when everything is past', { todayDay: 50 }, [0, 25, 50]],
    ['starts at an arrival before the first reading', { arrivalDay: -4 }, [-4, 13, 30]],
    ['puts the middle tick on a whole day', { trend: { zeroDay: 30.5 } }, [0, 16, 32]],
    ['has a width when there is one day', { trend: { zeroDay: 0 }, arrivalDay: null }, [0, 1, 2]],
  ])('%s', (_description, overrides, expectedTicks) => {
    expect(computeDayTicks(createSeries(overrides))).toEqual(expectedTicks);
  });
});
