import { UserInputError } from '../../utils/errors';
import { toCalendarDate } from '../calendar';
import { pickFields } from '../collections';
import { getReadingInstant } from '../restock';
import { getInterval, rescheduleDelivery, toIntervalFields } from '../schedule';
import { isUnitChanged } from '../unit';
import { createDelete, createDeliveryUpsert, createReadingInserts } from './changes';

const EDITABLE_FIELDS = [
  'name',
  'unitLabel',
  'packageQty',
  'nextProcessDate',
  'nextArrivalDate',
  'pricePerBox',
  'currency',
  'assumedDailyUse',
  'category',
  'retailerUrl',
];

function toRowFields(fields) {
  return {
    ...pickFields(fields, EDITABLE_FIELDS),
    ...toIntervalFields({ ...fields.interval, nextProcessDate: fields.nextProcessDate }),
  };
}

/** Saves `context.delivery` with a first reading at its `restockAt`. */
function startCycle(context, remaining) {
  const { delivery } = context;
  return [
    createDeliveryUpsert(delivery),
    ...createReadingInserts(context, [{ takenAt: delivery.restockAt, remaining }]),
  ];
}

/** The first change holds the new delivery. */
export function createDelivery({ now, createId }, fields) {
  const delivery = {
    id: createId(),
    ...toRowFields(fields),
    leadDaysOverride: null,
    pausedAt: null,
    keptProcessDate: null,
    scheduledTransitDays: null,
    unitChangedAt: null,
    restockAt: now.toISOString(),
    createdAt: now.toISOString(),
  };
  return startCycle({ delivery, readings: [], now, createId }, fields.remaining);
}

function applyFields(delivery, fields) {
  const rowFields = toRowFields({ ...delivery, interval: getInterval(delivery), ...fields });
  const rescheduled = rescheduleDelivery(delivery, rowFields);
  // An order on 28 February can be anchored to the 31st, which the date alone does not show.
  const anchorDay = rowFields.intervalMonths && (rescheduled.anchorDay ?? rowFields.anchorDay);
  return { ...rescheduled, ...rowFields, anchorDay };
}

/** An omitted field keeps its value. A new unit needs `remaining`, and restarts the fit. */
export function updateDelivery(context, fields) {
  const { delivery, now } = context;
  const updated = applyFields(delivery, fields);
  if (!isUnitChanged(delivery, updated.unitLabel)) return [createDeliveryUpsert(updated)];

  if (fields.remaining == null) {
    throw new UserInputError(`Enter how much is left, in ${updated.unitLabel}.`);
  }
  const restockAt = getReadingInstant({ ...context, date: toCalendarDate(now) });
  const restarted = {
    ...updated,
    assumedDailyUse: fields.assumedDailyUse ?? null,
    restockAt,
    unitChangedAt: restockAt,
  };
  return startCycle({ ...context, delivery: restarted }, fields.remaining);
}

/** The store and the server delete the delivery's readings with it. */
export function deleteDelivery({ delivery }) {
  return [createDelete('deliveries', delivery)];
}

export function adoptInterval({ delivery }, { intervalDays }) {
  const intervalFields = toIntervalFields({ count: intervalDays, unit: 'days' });
  return [createDeliveryUpsert({ ...delivery, ...intervalFields })];
}

/** A `leadDays` of null clears the override. */
export function setLeadDaysOverride({ delivery }, { leadDays }) {
  return [createDeliveryUpsert({ ...delivery, leadDaysOverride: leadDays })];
}
