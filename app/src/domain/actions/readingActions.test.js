import { createReading, toInstant } from '../../../tests/factories';
import { prefillArrival } from '../restock';
import { applyAction, createContext, getForecast } from '../tests/fixtures';
import {
  canDeleteReading,
  correctReading,
  deleteReading,
  recordArrival,
  recordReading,
} from './readingActions';

const NEXT_CYCLE = { nextProcessDate: '2027-04-07', nextArrivalDate: '2027-04-10' };
const TWO_A_DAY = { levels: { '03-01': 30, '03-08': 16 }, now: '03-11' };

function addReading(options, input) {
  return applyAction(createContext(options), recordReading, { confirmedEstimate: false, ...input });
}

/** Confirms the arrival sheet with its prefilled values. */
function logArrival(options, arrivalDate, input) {
  const context = createContext(options);
  const prefill = prefillArrival({ ...context, arrivalDate });
  return applyAction(context, recordArrival, {
    ...prefill,
    arrivalDate,
    shouldSaveRate: true,
    ...input,
  });
}

function getCreationFields(time) {
  return { createdAt: toInstant(time), restockAt: toInstant(time) };
}

describe('recordReading', () => {
  it('writes only a reading, at the current time and not rounded', () => {
    const input = { remaining: 29.97, confirmedEstimate: true };
    expect(addReading({}, { ...input, date: '2027-03-01' }).changes).toMatchObject([
      { table: 'readings', payload: { ...input, takenAt: toInstant('2027-03-01T12:00') } },
    ]);
  });

  it('dates a past reading at the end of its local day', () => {
    const { readings } = addReading({ now: '03-30' }, { remaining: 3, date: '2027-03-28' });
    expect(readings[1].takenAt).toBe(toInstant('2027-03-28T23:59:59'));
  });

  it('lets a second reading for one past day correct the first', () => {
    const first = addReading({ now: '03-05' }, { remaining: 2, date: '2027-03-03' });
    const second = applyAction(first, recordReading, { remaining: 26, date: '2027-03-03' });
    expect(getForecast(second).lastReading).toEqual({ date: '2027-03-03', remaining: 26 });
  });

  it.each([
    ['the last reading', { levels: { '03-02T12:00': 10 } }],
    ['restockAt', { levels: {}, restockAt: toInstant('2027-03-02T15:00') }],
  ])('counts as the latest when the clock is behind %s', (_instant, options) => {
    expect(getForecast(addReading(options, { remaining: 14 })).estimatedRemaining).toBe(14);
  });

  it('is refused while another reading is more than a day ahead of the clock', () => {
    const options = { levels: { '03-02T12:01': 10 } };
    expect(() => addReading(options, { remaining: 14 })).toThrow('dated in the future');
  });

  it('extends the first cycle back to a higher level from before the delivery was added', () => {
    const options = getCreationFields('2027-03-01T08:00');
    const result = addReading(options, { remaining: 44, date: '2027-02-22' });
    expect(getForecast(result)).toMatchObject({ dailyRate: 2, estimatedRemaining: 30 });
  });

  it.each([
    ['a lower level from before the first cycle', getCreationFields('2027-03-01T08:00'), 3],
    ['a level from before the last restock', { restockAt: toInstant('2027-03-01T08:00') }, 44],
  ])('keeps %s out of the fit', (_state, options, remaining) => {
    expect(getForecast(addReading(options, { remaining, date: '2027-02-22' })).readingCount).toBe(
      1,
    );
  });

  it.each([
    [{ remaining: 5, date: '2027-03-02' }, 'Choose today or an earlier date.'],
    [{ remaining: 5, date: '1999-12-31' }, 'Choose a more recent date.'],
    [{ remaining: 10_000_001 }, 'This level is too large or too small to save.'],
  ])('refuses %j', (input, expected) => {
    expect(() => addReading({}, input)).toThrow(expected);
  });

  it('refuses reading number 5,001', () => {
    const context = { ...createContext(), readings: Array(5000).fill(createReading()) };
    expect(() => recordReading(context, { remaining: 5 })).toThrow('can have 5000 readings');
  });
});

describe('recordReading with a restockKind', () => {
  it('makes the reading the arrival, without adding a package', () => {
    const result = addReading({ now: '03-29' }, { remaining: 29, restockKind: 'arrival' });
    expect(getForecast(result)).toMatchObject({ estimatedRemaining: 29, readingCount: 1 });
    expect(result.delivery).toMatchObject(NEXT_CYCLE);
  });

  it('restarts the fit at a manual restock and moves no date', () => {
    const input = { remaining: 45, restockKind: 'manualRestock' };
    expect(addReading({ now: '03-04' }, input).delivery).toEqual({
      ...createContext().delivery,
      restockAt: toInstant('2027-03-04T12:00'),
    });
  });

  it.each(['arrival', 'manualRestock'])('keeps the learned rate after %s', (restockKind) => {
    expect(getForecast(addReading(TWO_A_DAY, { remaining: 40, restockKind })).dailyRate).toBe(2);
  });
});

describe('recordArrival', () => {
  it('adds a package to the estimate', () => {
    const { readings } = logArrival({ levels: { '03-01': 22 }, now: '03-11' }, '2027-03-11');
    expect(readings[1]).toMatchObject({ remaining: 42, takenAt: toInstant('2027-03-11T12:00') });
  });

  it('supersedes an earlier reading of the same day', () => {
    const result = logArrival({ levels: { '03-11T14:00': 12 }, now: '03-11T18:00' }, '2027-03-11');
    expect(getForecast(result)).toMatchObject({ estimatedRemaining: 42, readingCount: 1 });
  });

  it('records exactly one package when nothing was left', () => {
    const result = logArrival({ now: '03-11' }, '2027-03-11', { remainingBeforeArrival: 0 });
    expect(getForecast(result).estimatedRemaining).toBe(30);
  });

  it.each(['03-09', '03-20'])('advances from the scheduled dates for an arrival on %s', (now) => {
    expect(logArrival({ now }, `2027-${now}`).delivery).toMatchObject(NEXT_CYCLE);
  });

  it.each([
    [true, 2],
    [false, 0.5],
  ])('with shouldSaveRate %s leaves assumedDailyUse at %d', (shouldSaveRate, expected) => {
    const options = { ...TWO_A_DAY, assumedDailyUse: 0.5 };
    const { delivery } = logArrival(options, '2027-03-11', { shouldSaveRate });
    expect(delivery.assumedDailyUse).toBe(expected);
  });

  it('keeps assumedDailyUse when no rate was learned', () => {
    expect(logArrival({ assumedDailyUse: 0.5 }, '2027-03-01').delivery.assumedDailyUse).toBe(0.5);
  });

  it('refuses a negative remainingBeforeArrival', () => {
    expect(() => logArrival({}, '2027-03-01', { remainingBeforeArrival: -1 })).toThrow('0 or more');
  });

  it('refuses a future date', () => {
    expect(() => logArrival({}, '2027-03-11')).toThrow('Choose today or an earlier date.');
  });
});

describe('an arrival on 1 March that is logged on 5 March', () => {
  function getLateForecast(levels, fields) {
    return getForecast(logArrival({ levels, now: '03-05', ...fields }, '2027-03-01'));
  }

  it('counts the use since the arrival', () => {
    expect(getLateForecast({ '02-20': 0 })).toMatchObject({
      estimatedRemaining: 26,
      runOutDate: '2027-03-31',
    });
  });

  it('fits a later reading that includes the box', () => {
    expect(getLateForecast({ '02-28': 13, '03-04': 36 })).toMatchObject({
      dailyRate: 2,
      estimatedRemaining: 34,
    });
  });

  it('takes a low later reading for fast use when only the box can explain it', () => {
    expect(getLateForecast({ '02-20': 0, '03-05': 10 }).dailyRate).toBe(5);
  });

  it('keeps a later reading of a box that is nearly used up', () => {
    const forecast = getLateForecast({ '02-20': 0, '03-05': 3 }, { assumedDailyUse: 7 });
    expect(forecast.estimatedRemaining).toBe(3);
  });

  it('leaves out a later reading that omits the box', () => {
    expect(getLateForecast({ '02-28': 13, '03-04': 9 })).toMatchObject({
      dailyRate: 1,
      estimatedRemaining: 38,
    });
  });

  it('keeps a measured level that follows a reading without the box', () => {
    expect(getLateForecast({ '02-28': 13, '03-02': 11, '03-05': 35 })).toMatchObject({
      dailyRate: 2,
      estimatedRemaining: 35,
    });
  });

  it('adds the box when the delivery was created earlier on 1 March', () => {
    const forecast = getLateForecast({ '03-01': 12 }, getCreationFields('2027-03-01T08:00'));
    expect(forecast.estimatedRemaining).toBe(38);
  });

  it('does not add the box again when the delivery was created with it on 3 March', () => {
    const forecast = getLateForecast({ '03-03': 33 }, getCreationFields('2027-03-03T08:00'));
    expect(forecast).toMatchObject({ estimatedRemaining: 31, readingCount: 1 });
  });
});

describe('correctReading', () => {
  it('replaces the level, which is then no longer a confirmed estimate', () => {
    const reading = createReading({ confirmedEstimate: true });
    const input = { readingId: reading.id, remaining: 3 };
    const [{ payload }] = correctReading({ readings: [reading] }, input);
    expect(payload).toEqual({ ...reading, remaining: 3, confirmedEstimate: false });
  });

  it('refuses a reading that no longer exists', () => {
    const input = { readingId: 'deleted', remaining: 3 };
    expect(() => correctReading(createContext(), input)).toThrow('This reading has been deleted.');
  });
});

describe('deleteReading', () => {
  const levels = { '02-20': 5, '03-01': 30 };
  const restockAt = toInstant('2027-03-01T08:00');

  it('deletes one of two readings in the cycle', () => {
    const context = createContext({ levels });
    const { id, deliveryId } = context.readings[0];
    expect(deleteReading(context, { readingId: id })).toEqual([
      { op: 'delete', table: 'readings', payload: { id, deliveryId } },
    ]);
  });

  it('allows a reading of an earlier cycle', () => {
    const context = createContext({ levels, restockAt });
    expect(canDeleteReading({ ...context, readingId: context.readings[0].id })).toBe(true);
  });

  it('moves a cycle that starts in the future to now when its only reading is deleted', () => {
    const futureInstant = toInstant('2027-09-01T08:00');
    const context = createContext({
      levels: { '09-01': 30 },
      restockAt: futureInstant,
      unitChangedAt: futureInstant,
    });
    const { delivery } = applyAction(context, deleteReading, { readingId: context.readings[0].id });
    expect(delivery).toMatchObject({
      restockAt: toInstant('2027-03-01T12:00'),
      unitChangedAt: toInstant('2027-03-01T12:00'),
    });
  });

  it('refuses the only reading of the current cycle', () => {
    const context = createContext({ levels, restockAt });
    const input = { readingId: context.readings[1].id };
    expect(() => deleteReading(context, input)).toThrow('Correct it instead.');
  });
});
