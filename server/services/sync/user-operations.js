import { applyUserChanges } from '../users.js';
import { APPLIED, STALE } from './outcomes.js';

function getSettingsChanges(user, settings) {
  return settings.updatedAt > user.updatedAt ? settings : null;
}

function getQuietCheckChanges(user, { date, isQuiet }) {
  if (user.lastQuietCheck !== null && date <= user.lastQuietCheck) return null;
  return { lastQuietCheck: date, quietDaysCount: user.quietDaysCount + (isQuiet ? 1 : 0) };
}

function applyInOrder(batch, operations, getChanges) {
  for (const operation of operations) {
    const changes = getChanges(batch.user, operation.payload);
    if (changes) batch.user = applyUserChanges(batch.user, changes);
    batch.outcomes.set(operation, changes ? APPLIED : STALE);
  }
}

/** Applies the `users` and `quietChecks` operations to `batch.user`, and records each outcome. */
export function applyUserOperations(batch, operations) {
  // Newest first, which makes the others stale.
  const settingsOperations = operations
    .filter(({ table }) => table === 'users')
    .sort((first, second) => second.payload.updatedAt.localeCompare(first.payload.updatedAt));
  applyInOrder(batch, settingsOperations, getSettingsChanges);

  // Oldest first, so that every date counts.
  const quietCheckOperations = operations
    .filter(({ table }) => table === 'quietChecks')
    .sort((first, second) => first.payload.date.localeCompare(second.payload.date));
  applyInOrder(batch, quietCheckOperations, getQuietCheckChanges);
}
