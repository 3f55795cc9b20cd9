import { randomUUID } from 'node:crypto';
import { ApiError } from '../utils/api-error.js';

export function createUserRecord({ email, passwordHash = null, now }) {
  return {
    id: randomUUID(),
    email,
    passwordHash,
    isEmailVerified: false,
    bufferDays: 2,
    defaultLeadDays: 2,
    digestEnabled: false,
    entitlement: 'free',
    entitlementExpiresAt: null,
    quietDaysCount: 0,
    lastQuietCheck: null,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    syncEpoch: randomUUID(),
    syncVersion: 1,
    version: 1,
  };
}

/** Returns the user with `changes` and the next version, so that every device pulls them. */
export function applyUserChanges(user, changes) {
  const version = user.syncVersion + 1;
  return { ...user, ...changes, version, syncVersion: version };
}

/** Returns `user`, which is null when the account was deleted after the token was checked. */
export function requireUser(user) {
  if (!user) throw new ApiError('unauthorized');
  return user;
}

/**
 * Password hashing runs outside transactions. This locks the user afterwards, and returns null
 * when the password was changed or reset in the meantime.
 */
export async function lockUserIfPasswordUnchanged(transaction, user) {
  const lockedUser = await transaction.lockUser(user.id);
  return lockedUser?.passwordHash === user.passwordHash ? lockedUser : null;
}

export function getActiveEntitlement({ entitlement, entitlementExpiresAt }, now) {
  const hasExpired = entitlementExpiresAt !== null && new Date(entitlementExpiresAt) <= now;
  return hasExpired ? 'free' : entitlement;
}

/** Returns the API's `User`. */
export function toPublicUser(user, now) {
  return {
    id: user.id,
    email: user.email,
    createdAt: user.createdAt,
    updatedAt: user.updatedAt,
    bufferDays: user.bufferDays,
    defaultLeadDays: user.defaultLeadDays,
    digestEnabled: user.digestEnabled,
    entitlement: getActiveEntitlement(user, now),
    entitlementExpiresAt: user.entitlementExpiresAt,
    quietDaysCount: user.quietDaysCount,
    lastQuietCheck: user.lastQuietCheck,
    hasPassword: user.passwordHash !== null,
  };
}
