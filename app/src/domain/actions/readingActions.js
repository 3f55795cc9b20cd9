import { UserInputError } from '../../utils/errors';
import { isFutureInstant, toCalendarDate } from '../calendar';
import { listCycleReadings } from '../cycleReadings';
import { removeFloatError } from '../numbers';
import {
  computeRestockCorrection,
  getReadingInstant,
  hasRestocked,
  prefillArrival,
} from '../restock';
import { isDateInRange } from '../rowSchemas';
import { advanceDelivery } from '../schedule';
import { createDelete, createDeliveryUpsert, createReadingInserts, createUpsert } from './changes';

function assertReadingDate(date, now) {
  if (date > toCalendarDate(now)) throw new UserInputError('Choose today or an earlier date.');
  if (!isDateInRange(date)) throw new UserInputError('Choose a more recent date.');
}

/** Restarts the fit at `restockReading`, unless a later restock has already done so. */
function createRestockChanges(context, { delivery, restockReading, remainingBefore }) {
  const { readings } = context;
  const correction = computeRestockCorrection({
    delivery,
    readings,
    restockReading,
    remainingBefore,
  });
  const newReadings = correction
    ? [restockReading, { ...correction, confirmedEstimate: true }]
    : [restockReading];
  const { takenAt } = newReadings.at(-1);
  const restockAt = takenAt > delivery.restockAt ? takenAt : delivery.restockAt;
  return [
    createDeliveryUpsert({ ...delivery, restockAt }),
    ...createReadingInserts(context, newReadings),
  ];
}

function applyLearnedRate(delivery, { learnedDailyUse }) {
  return learnedDailyUse === null ? delivery : { ...delivery, assumedDailyUse: learnedDailyUse };
}

/** A higher level from before a new delivery's first reading is part of its first cycle. */
function extendsFirstCycle({ delivery, readings }, { takenAt, remaining }) {
  if (takenAt >= delivery.restockAt || hasRestocked(delivery)) return false;
  const [firstReading] = listCycleReadings({ delivery, readings });
  return firstReading !== undefined && remaining > firstReading.remaining;
}

/** `restockKind` is the result of detectRestock when the user confirms it, else null. */
export function recordReading(
  context,
  { remaining, confirmedEstimate, date = toCalendarDate(context.now), restockKind },
) {
  assertReadingDate(date, context.now);
  const takenAt = getReadingInstant({ ...context, date });
  const reading = { takenAt, remaining, confirmedEstimate };

  if (restockKind) {
    const prefill = prefillArrival({ ...context, arrivalDate: date });
    const delivery = applyLearnedRate(context.delivery, prefill);
    return createRestockChanges(context, {
      delivery: restockKind === 'arrival' ? advanceDelivery(delivery) : delivery,
      restockReading: reading,
      remainingBefore: prefill.remainingBeforeArrival,
    });
  }

  const inserts = createReadingInserts(context, [reading]);
  if (!extendsFirstCycle(context, reading)) return inserts;
  return [createDeliveryUpsert({ ...context.delivery, restockAt: takenAt }), ...inserts];
}

export function recordArrival(context, { arrivalDate, remainingBeforeArrival, shouldSaveRate }) {
  assertReadingDate(arrivalDate, context.now);
  if (remainingBeforeArrival < 0) throw new UserInputError('Enter what was left as 0 or more.');
  const delivery = shouldSaveRate
    ? applyLearnedRate(context.delivery, prefillArrival({ ...context, arrivalDate }))
    : context.delivery;
  return createRestockChanges(context, {
    delivery: advanceDelivery(delivery),
    restockReading: {
      takenAt: getReadingInstant({ ...context, date: arrivalDate }),
      remaining: removeFloatError(remainingBeforeArrival + delivery.packageQty),
    },
    remainingBefore: remainingBeforeArrival,
  });
}

function getReading(readings, readingId) {
  const reading = readings.find(({ id }) => id === readingId);
  if (!reading) throw new UserInputError('This reading has been deleted.');
  return reading;
}

export function correctReading({ readings }, { readingId, remaining }) {
  const reading = getReading(readings, readingId);
  const confirmedEstimate = reading.confirmedEstimate && remaining === reading.remaining;
  return [createUpsert('readings', { ...reading, remaining, confirmedEstimate })];
}

/** The forecast needs the only reading of the current cycle, unless a wrong clock dated it. */
export function canDeleteReading({ delivery, readings, readingId, now }) {
  const cycleReadings = listCycleReadings({ delivery, readings });
  if (cycleReadings.length !== 1 || cycleReadings[0].id !== readingId) return true;
  return isFutureInstant(cycleReadings[0].takenAt, now);
}

/** A cycle that starts in the future would give each new reading that date. */
function restartFutureCycle(delivery, now) {
  if (!isFutureInstant(delivery.restockAt, now)) return [];
  const restockAt = now.toISOString();
  const unitChangedAt = delivery.unitChangedAt > restockAt ? restockAt : delivery.unitChangedAt;
  return [createDeliveryUpsert({ ...delivery, restockAt, unitChangedAt })];
}

export function deleteReading({ delivery, readings, now }, { readingId }) {
  const reading = getReading(readings, readingId);
  if (!canDeleteReading({ delivery, readings, readingId, now })) {
    throw new UserInputError('This is the only reading since the last refill. Correct it instead.');
  }
  return [...restartFutureCycle(delivery, now), createDelete('readings', reading)];
}
