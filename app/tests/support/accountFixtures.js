import { randomUUID } from 'node:crypto';
import { createJsonExport } from '../../src/domain/exportFile';
import { createDelivery, createReading, createUser } from '../factories';

const MINUTE_MS = 60_000;

function addMinutes(instant, minuteCount) {
  return new Date(Date.parse(instant) + minuteCount * MINUTE_MS).toISOString();
}

/** Returns the input of the action `createDelivery`. */
export function createDeliveryFields(overrides) {
  return {
    name: 'Tea',
    unitLabel: 'bags',
    packageQty: 30,
    interval: { count: 30, unit: 'days' },
    nextProcessDate: '2027-03-08',
    nextArrivalDate: '2027-03-11',
    pricePerBox: 25,
    currency: 'USD',
    remaining: 30,
    ...overrides,
  };
}

/** Returns `count` deliveries, oldest first. */
export function createDeliveries(count) {
  return Array.from({ length: count }, (_, index) =>
    createDelivery({
      id: randomUUID(),
      name: `Delivery ${index + 1}`,
      createdAt: addMinutes(createDelivery().createdAt, index),
    }),
  );
}

/** Returns `count` readings of the default delivery, a minute apart. */
export function createReadings(count) {
  return Array.from({ length: count }, (_, index) =>
    createReading({ takenAt: addMinutes(createDelivery().restockAt, index) }),
  );
}

/** Returns the text of a JSON export; by default of one delivery with one reading. */
export function createExportText(overrides) {
  return createJsonExport({
    user: createUser(),
    deliveries: [createDelivery()],
    readings: [createReading()],
    ledgerEntries: [],
    now: new Date('2027-03-01T08:00'),
    ...overrides,
  }).content;
}
