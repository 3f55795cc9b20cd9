import { toInstant } from '../../tests/factories';
import { detectRestock, prefillArrival } from './restock';
import { createContext } from './tests/fixtures';

describe('detectRestock', () => {
  it.each([
    ['03-01', 37.5, null],
    ['03-01', 37.6, 'manualRestock'],
    ['03-08', 50, 'manualRestock'],
    ['03-09', 50, 'arrival'],
    ['03-29', 9, null],
    ['03-29', 29, 'arrival'],
  ])('on %s takes a level of %d for %s', (now, remaining, expected) => {
    const context = createContext({ now });
    expect(detectRestock({ ...context, remaining, date: `2027-${now}` })).toBe(expected);
  });

  it.each([
    ['same-day delivery', { nextProcessDate: '2027-03-11' }, 'arrival'],
    ['a paused delivery', { pausedAt: toInstant('2027-03-01T09:00') }, 'manualRestock'],
    ['a delivery without a reading', { levels: {} }, null],
  ])('handles %s', (_state, options, expected) => {
    const context = createContext({ now: '03-11', ...options });
    expect(detectRestock({ ...context, remaining: 50, date: '2027-03-11' })).toBe(expected);
  });

  it('compares a backdated reading with the estimate for its own date', () => {
    const context = createContext({ levels: { '03-01': 30, '03-20': 11 }, now: '03-25' });
    expect(detectRestock({ ...context, remaining: 28, date: '2027-03-03' })).toBeNull();
  });
});

describe('prefillArrival', () => {
  function getPrefill(levels) {
    const context = createContext({ levels, now: '03-15' });
    return prefillArrival({ ...context, arrivalDate: '2027-03-11' });
  }

  it('estimates from the readings before the arrival only', () => {
    expect(getPrefill({ '03-01': 22, '03-14': 39 }).remainingBeforeArrival).toBe(12);
  });

  it('includes a reading from the day of the arrival', () => {
    expect(getPrefill({ '03-01': 22, '03-11T22:00': 5 }).remainingBeforeArrival).toBe(5);
  });

  it('prefills 0 without an earlier reading', () => {
    expect(getPrefill({})).toEqual({ remainingBeforeArrival: 0, learnedDailyUse: null });
  });

  it.each([
    [{ '03-01': 30, '03-08': 16 }, 2],
    [{ '03-01': 10_000_000, '03-08': 0 }, 1_000_000],
    [{ '03-01': 30, '03-07': 18 }, null],
    [{ '03-01': 30, '03-08': 30 }, null],
  ])('learns from %j the rate %s', (levels, expected) => {
    expect(getPrefill(levels).learnedDailyUse).toBe(expected);
  });
});
