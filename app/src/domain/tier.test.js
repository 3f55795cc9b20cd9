import { createDelivery, createPaidUser, createUser, toInstant } from '../../tests/factories';
import { canAddDelivery, getLeadDays, getReadOnlyDeliveryIds, isPaidTier } from './tier';

const now = new Date('2027-03-01T12:00');

describe('isPaidTier', () => {
  it.each([
    ['free', null, false],
    ['pro', null, true],
    ['pro', toInstant('2027-03-01T12:01'), true],
    ['pro', toInstant('2027-03-01T12:00'), false],
  ])('for %s with the expiry %s is %s', (entitlement, entitlementExpiresAt, expected) => {
    expect(isPaidTier(createUser({ entitlement, entitlementExpiresAt }), now)).toBe(expected);
  });
});

describe('getLeadDays', () => {
  it.each([
    ['uses the override on the paid tier', createPaidUser(), 5, 5],
    ['uses an override of 0', createPaidUser(), 0, 0],
    ['uses the default without an override', createPaidUser(), null, 2],
    ['ignores the override on the free tier', createUser(), 5, 2],
  ])('%s', (_behavior, user, leadDaysOverride, expected) => {
    const delivery = createDelivery({ leadDaysOverride });
    expect(getLeadDays({ delivery, user, now })).toBe(expected);
  });
});

describe('getReadOnlyDeliveryIds', () => {
  const deliveries = [
    createDelivery({ id: 'a', createdAt: toInstant('2027-02-01T08:00') }),
    ...['e', 'd', 'c', 'b'].map((id) => createDelivery({ id })),
  ];

  it('leaves the three oldest editable, by createdAt and then id', () => {
    expect(getReadOnlyDeliveryIds({ deliveries, isPaid: false })).toEqual(new Set(['e', 'a']));
  });

  it('is empty on the paid tier', () => {
    expect(getReadOnlyDeliveryIds({ deliveries, isPaid: true })).toEqual(new Set());
  });
});

describe('canAddDelivery', () => {
  it.each([
    [2, false, true],
    [3, false, false],
    [999, true, true],
    [1000, true, false],
  ])('with %i deliveries and isPaid %s is %s', (deliveryCount, isPaid, expected) => {
    expect(canAddDelivery({ deliveryCount, isPaid })).toBe(expected);
  });
});
