import { LIMITS } from '../constants/limits';
import { compareByCreatedAt } from './collections';

export function isPaidTier(user, now) {
  if (user.entitlement !== 'pro') return false;
  return user.entitlementExpiresAt == null || now < new Date(user.entitlementExpiresAt);
}

/** `leadDaysOverride` is kept on the free tier, and has no effect there. */
export function getLeadDays({ delivery, user, now }) {
  if (!isPaidTier(user, now)) return user.defaultLeadDays;
  return delivery.leadDaysOverride ?? user.defaultLeadDays;
}

/** After a downgrade only the oldest deliveries, up to the free limit, stay editable. */
export function getReadOnlyDeliveryIds({ deliveries, isPaid }) {
  if (isPaid) return new Set();
  const oldestFirst = [...deliveries].sort(compareByCreatedAt);
  return new Set(oldestFirst.slice(LIMITS.freeDeliveryCount).map(({ id }) => id));
}

export function canAddDelivery({ deliveryCount, isPaid }) {
  return deliveryCount < (isPaid ? LIMITS.deliveryCount : LIMITS.freeDeliveryCount);
}
