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

/**
 * On the free tier only the oldest deliveries, up to the limit, are editable. Those in `pulledIds`,
 * which the server holds, rank before any that it may refuse.
 */
export function getReadOnlyDeliveryIds({ deliveries, isPaid, pulledIds = new Set() }) {
  if (isPaid) return new Set();
  const getRank = ({ id }) => (pulledIds.has(id) ? 0 : 1);
  const ranked = [...deliveries].sort(
    (left, right) => getRank(left) - getRank(right) || compareByCreatedAt(left, right),
  );
  return new Set(ranked.slice(LIMITS.freeDeliveryCount).map(({ id }) => id));
}

export function canAddDelivery({ deliveryCount, isPaid }) {
  return deliveryCount < (isPaid ? LIMITS.deliveryCount : LIMITS.freeDeliveryCount);
}
