import { applyUserChanges } from '../users.js';
import { APPLIED, createRejection, STALE } from './outcomes.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const DATE_IN_FUTURE = createRejection('validation_failed', {
  field: 'date',
  message: 'date: Must be at most one day after the current date in UTC',
});

// Each rule returns `{ changes }` for the user, or `{ outcome }`.

function applySettingsRule({ user }, settings) {
  return settings.updatedAt > user.updatedAt ? { changes: settings } : { outcome: STALE };
}

function applyQuietCheckRule({ user, now }, { date, isQuiet }) {
  if (user.lastQuietCheck !== null && date <= user.lastQuietCheck) return { outcome: STALE };
  // A date from a wrong clock would make every check stale until that date.
  if (Date.parse(date) - now > DAY_MS) return { outcome: DATE_IN_FUTURE };
  const quietDaysCount = user.quietDaysCount + (isQuiet ? 1 : 0);
  return { changes: { lastQuietCheck: date, quietDaysCount } };
}

function applyInOrder(batch, operations, applyRule) {
  for (const operation of operations) {
    const { changes, outcome = APPLIED } = applyRule(batch, operation.payload);
    if (changes) batch.user = applyUserChanges(batch.user, changes);
    batch.outcomes.set(operation, outcome);
  }
}

/** Applies the `users` and `quietChecks` operations to `batch.user`, and records each outcome. */
export function applyUserOperations(batch, operations) {
  // Newest first, which makes the others stale.
  const settingsOperations = operations
    .filter(({ table }) => table === 'users')
    .sort((first, second) => second.payload.updatedAt.localeCompare(first.payload.updatedAt));
  applyInOrder(batch, settingsOperations, applySettingsRule);

  // Oldest first, so that every date counts.
  const quietCheckOperations = operations
    .filter(({ table }) => table === 'quietChecks')
    .sort((first, second) => first.payload.date.localeCompare(second.payload.date));
  applyInOrder(batch, quietCheckOperations, applyQuietCheckRule);
}
