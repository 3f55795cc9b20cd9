import { addCalendarDays } from '../../src/domain/calendar';
import { createDelivery, createReading, toInstant } from '../factories';
import { createDeliveries } from './accountFixtures';

/** The editor's required fields, by label. */
export const REQUIRED_FIELDS = {
  Name: 'Tea',
  'Amount in a box': '30',
  Unit: 'bags',
  'Amount left now': '30',
  'Price per box': '25',
};

/** Returns the rows of the default delivery. `levels` maps a date to its reading at 08:00. */
export function createDeliveryRows({ levels = { '2027-03-01': 30 }, ...deliveryFields } = {}) {
  return {
    deliveries: [createDelivery(deliveryFields)],
    readings: Object.entries(levels).map(([date, remaining]) =>
      createReading({ takenAt: toInstant(`${date}T08:00`), remaining }),
    ),
  };
}

/** Returns `levels` for `dayCount` days that fall by 1 a day, to 30 on 1 March 2027. */
export function createDailyLevels(dayCount) {
  return Object.fromEntries(
    Array.from({ length: dayCount }, (_, index) => [
      addCalendarDays('2027-03-01', -index),
      30 + index,
    ]),
  );
}

/** Returns the rows of one delivery for each `{ remaining, ...fields }`, oldest first. */
export function createShelfRows(items) {
  const deliveries = createDeliveries(items.length).map((delivery, index) => {
    const { remaining, ...fields } = items[index];
    return { ...delivery, ...fields };
  });
  const readings = deliveries.map(({ id }, index) =>
    createReading({ deliveryId: id, remaining: items[index].remaining ?? 30 }),
  );
  return { deliveries, readings };
}

export function createNamedRows(names) {
  return createShelfRows(names.map((name) => ({ name })));
}
