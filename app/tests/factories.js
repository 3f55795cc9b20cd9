import { randomUUID } from 'node:crypto';

const USER_ID = '00000000-0000-4000-8000-000000000001';
const DELIVERY_ID = '00000000-0000-4000-8000-000000000002';

/** Converts a local date and time, such as '2027-03-01T08:00', to an ISO instant in UTC. */
export function toInstant(localDateTime) {
  return new Date(localDateTime).toISOString();
}

export function createUser(overrides) {
  return {
    id: USER_ID,
    email: 'user@example.com',
    bufferDays: 2,
    defaultLeadDays: 2,
    digestEnabled: false,
    entitlement: 'free',
    entitlementExpiresAt: null,
    quietDaysCount: 0,
    lastQuietCheck: null,
    hasPassword: true,
    createdAt: toInstant('2027-01-01T08:00'),
    updatedAt: toInstant('2027-01-01T08:00'),
    ...overrides,
  };
}

export function createPaidUser(overrides) {
  return createUser({
    entitlement: 'pro',
    entitlementExpiresAt: toInstant('2028-01-01T08:00'),
    ...overrides,
  });
}

export function createDelivery(overrides) {
  return {
    id: DELIVERY_ID,
    userId: USER_ID,
    name: 'Coffee',
    unitLabel: 'pods',
    packageQty: 30,
    intervalDays: 30,
    intervalMonths: null,
    anchorDay: null,
    nextProcessDate: '2027-03-08',
    nextArrivalDate: '2027-03-11',
    pricePerBox: 25,
    currency: 'USD',
    assumedDailyUse: null,
    leadDaysOverride: null,
    restockAt: toInstant('2027-01-01T08:00'),
    status: 'ok',
    pausedAt: null,
    keptProcessDate: null,
    scheduledTransitDays: null,
    unitChangedAt: null,
    category: null,
    retailerUrl: null,
    createdAt: toInstant('2027-01-01T08:00'),
    updatedAt: toInstant('2027-01-01T08:00'),
    ...overrides,
  };
}

export function createReading(overrides) {
  return {
    id: randomUUID(),
    deliveryId: DELIVERY_ID,
    takenAt: toInstant('2027-03-01T08:00'),
    remaining: 30,
    confirmedEstimate: false,
    updatedAt: toInstant('2027-01-01T08:00'),
    ...overrides,
  };
}

export function createLedgerEntry(overrides) {
  return {
    id: randomUUID(),
    deliveryId: DELIVERY_ID,
    userId: USER_ID,
    kind: 'skip',
    daysDeferred: null,
    valueSaved: 25,
    deliveryName: 'Coffee',
    currency: 'USD',
    createdAt: toInstant('2027-03-01T08:00'),
    updatedAt: toInstant('2027-03-01T08:00'),
    ...overrides,
  };
}
