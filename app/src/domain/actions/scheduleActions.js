import { LIMITS } from '../../constants/limits';
import { UserInputError } from '../../utils/errors';
import { countDaysBetween } from '../calendar';
import { computeValueSaved } from '../ledger';
import {
  countTransitDays,
  getEarliestSkipDate,
  rescheduleDelivery,
  shiftDelivery,
  skipDelivery,
} from '../schedule';
import { createDeliveryUpsert, createUpsert } from './changes';

const LATER_DATE_MESSAGE = 'Choose a date after the one on which this box was due.';

function assertLaterArrival(delivery, newArrivalDate) {
  if (newArrivalDate <= delivery.nextArrivalDate) throw new UserInputError(LATER_DATE_MESSAGE);
}

function createLedgerInsert({ delivery, now, createId }, { kind, daysDeferred }) {
  return createUpsert('ledgerEntries', {
    id: createId(),
    deliveryId: delivery.id,
    deliveryName: delivery.name,
    kind,
    daysDeferred,
    valueSaved: computeValueSaved({ delivery, kind, daysDeferred }),
    currency: delivery.currency,
    createdAt: now.toISOString(),
  });
}

export function recordSkip(context, { newArrivalDate }) {
  const { delivery } = context;
  if (newArrivalDate < getEarliestSkipDate(delivery)) throw new UserInputError(LATER_DATE_MESSAGE);
  return [
    createDeliveryUpsert(skipDelivery(delivery, newArrivalDate)),
    createLedgerInsert(context, { kind: 'skip', daysDeferred: null }),
  ];
}

export function recordDeferral(context, { newArrivalDate }) {
  const { delivery } = context;
  assertLaterArrival(delivery, newArrivalDate);
  const daysDeferred = countDaysBetween(delivery.nextArrivalDate, newArrivalDate);
  if (daysDeferred > LIMITS.maxDaysDeferred) {
    throw new UserInputError(`A box can be pushed back by ${LIMITS.maxDaysDeferred} days at most.`);
  }
  return [
    createDeliveryUpsert(shiftDelivery(delivery, newArrivalDate)),
    createLedgerInsert(context, { kind: 'defer', daysDeferred }),
  ];
}

/** Moves both dates earlier, with no ledger entry. */
export function moveSchedule({ delivery }, { newArrivalDate }) {
  if (newArrivalDate >= delivery.nextArrivalDate) {
    throw new UserInputError('Choose a date before the one on which this box was due.');
  }
  return [createDeliveryUpsert(shiftDelivery(delivery, newArrivalDate))];
}

/** Moves only the arrival date, for a box that is late. Later boxes do not inherit the delay. */
export function postponeArrival({ delivery }, { newArrivalDate }) {
  assertLaterArrival(delivery, newArrivalDate);
  const scheduledTransitDays = countTransitDays(delivery);
  return [
    createDeliveryUpsert({ ...delivery, nextArrivalDate: newArrivalDate, scheduledTransitDays }),
  ];
}

export function keepBox({ delivery }) {
  return [createDeliveryUpsert({ ...delivery, keptProcessDate: delivery.nextProcessDate })];
}

export function pauseDelivery({ delivery, now }) {
  return [createDeliveryUpsert({ ...delivery, pausedAt: delivery.pausedAt ?? now.toISOString() })];
}

export function resumeDelivery({ delivery }, { nextProcessDate, nextArrivalDate }) {
  const rescheduled = rescheduleDelivery(delivery, { nextProcessDate, nextArrivalDate });
  return [createDeliveryUpsert({ ...rescheduled, pausedAt: null })];
}
