import { randomUUID } from 'node:crypto';
import { createFakeReceipt } from '../../dev/fake-purchase-verifier.js';

/** The fake clock's time at the start of each test, and every factory's default instant. */
export const START_TIME = '2027-03-01T09:00:00.000Z';
export const LATER_TIME = '2027-03-01T10:00:00.000Z';
export const PASSWORD = 'correct password';

export function createEmail() {
  return `user-${randomUUID()}@example.com`;
}

export function createList(length, createItem) {
  return Array.from({ length }, (_, index) => createItem(index));
}

export function createDelivery(overrides) {
  return {
    id: randomUUID(),
    name: 'Coffee',
    unitLabel: 'pods',
    packageQty: 30,
    intervalDays: 30,
    nextProcessDate: '2027-03-08',
    nextArrivalDate: '2027-03-11',
    pricePerBox: 25,
    currency: 'USD',
    restockAt: START_TIME,
    status: 'early',
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function createReading(delivery, overrides) {
  return {
    id: randomUUID(),
    deliveryId: delivery.id,
    takenAt: START_TIME,
    remaining: 30,
    confirmedEstimate: false,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function createLedgerEntry(delivery, overrides) {
  return {
    id: randomUUID(),
    deliveryId: delivery.id,
    deliveryName: delivery.name,
    kind: 'skip',
    daysDeferred: null,
    valueSaved: 25,
    currency: delivery.currency,
    createdAt: START_TIME,
    updatedAt: START_TIME,
    ...overrides,
  };
}

export function createSettings(overrides) {
  return {
    bufferDays: 5,
    defaultLeadDays: 3,
    digestEnabled: true,
    updatedAt: LATER_TIME,
    ...overrides,
  };
}

/** Returns a newer version of a row. */
export function editRow(row, changes) {
  return { ...row, updatedAt: LATER_TIME, ...changes };
}

export function createUpsert(table, payload) {
  return { id: randomUUID(), op: 'upsert', table, payload };
}

export function createDelete(table, { id }) {
  return { id: randomUUID(), op: 'delete', table, payload: { id } };
}

/** Returns the upserts of a delivery, one of its readings and one of its ledger entries. */
export function createUpsertOfEachTable(delivery = createDelivery()) {
  return [
    createUpsert('deliveries', delivery),
    createUpsert('readings', createReading(delivery)),
    createUpsert('ledgerEntries', createLedgerEntry(delivery)),
  ];
}

export function createReceipt({
  subscriptionId = randomUUID(),
  issuedAt = START_TIME,
  expiresAt = '2027-04-01T09:00:00.000Z',
} = {}) {
  return createFakeReceipt({
    subscriptionId,
    issuedAtMs: Date.parse(issuedAt),
    expiresAtMs: Date.parse(expiresAt),
  });
}
