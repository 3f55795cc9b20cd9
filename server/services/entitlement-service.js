import { ApiError } from '../utils/api-error.js';
import { applyUserChanges, requireUser, toPublicUser } from './users.js';

function findLastToExpire(subscriptions) {
  return subscriptions.reduce((last, next) => (next.expiresAt > last.expiresAt ? next : last));
}

export function createEntitlementService({ repository, purchaseVerifier, clock }) {
  async function verifyReceipt(receipt) {
    try {
      return await purchaseVerifier.verifyReceipt(receipt);
    } catch (cause) {
      throw new ApiError('service_unavailable', { cause });
    }
  }

  /** Each subscription keeps its newest receipt; the one that expires last sets the entitlement. */
  async function saveSubscription(transaction, user, subscription) {
    const storedSubscriptions = await transaction.listSubscriptions(user.id);
    const previous = storedSubscriptions.find(
      ({ subscriptionId }) => subscriptionId === subscription.subscriptionId,
    );
    if (previous && previous.issuedAt >= subscription.issuedAt) return user;
    if (!(await transaction.upsertSubscription(user.id, subscription))) {
      throw new ApiError('receipt_in_use');
    }

    const otherSubscriptions = storedSubscriptions.filter((stored) => stored !== previous);
    const { entitlement, expiresAt } = findLastToExpire([subscription, ...otherSubscriptions]);
    const entitledUser = applyUserChanges(user, {
      entitlement,
      entitlementExpiresAt: expiresAt.toISOString(),
    });
    await transaction.updateUser(entitledUser);
    return entitledUser;
  }

  /** Returns the API's `User`. */
  async function applyReceipt(userId, receipt) {
    const subscription = await verifyReceipt(receipt);
    if (!subscription) throw new ApiError('receipt_invalid', { field: 'receipt' });

    return repository.runInTransaction(async (transaction) => {
      const user = requireUser(await transaction.lockUser(userId));
      return toPublicUser(await saveSubscription(transaction, user, subscription), clock.now());
    });
  }

  return { applyReceipt };
}
