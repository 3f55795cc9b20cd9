import { weakMapMemoize } from 'reselect';
import { toCalendarDate } from '../domain/calendar';
import { computeForecast } from '../domain/forecast';
import { appendOperations, createOperations } from './outbox';
import { applyChanges, getReadings } from './records';

const indexRowsById = weakMapMemoize((rows) => new Map(rows.map((row) => [row.id, row])));

function findEarlierVersion(records, { table, payload }) {
  if (table === 'users') return records.user;
  // A ledger entry is never edited, so it has no earlier version.
  if (table === 'ledgerEntries') return undefined;
  const rows = table === 'readings' ? getReadings(records, payload.deliveryId) : records.deliveries;
  return indexRowsById(rows).get(payload.id);
}

/** An edit is later than every version of its row on this device, even when the clock is slow. */
function computeUpdatedAt(state, change, nowInstant) {
  let updatedAt = nowInstant;
  for (const records of [state.records, state.pulledRecords]) {
    const row = findEarlierVersion(records, change);
    if (row && row.updatedAt >= updatedAt) {
      updatedAt = new Date(Date.parse(row.updatedAt) + 1).toISOString();
    }
  }
  return updatedAt;
}

function stampChanges(state, changes, now) {
  const nowInstant = now.toISOString();
  const userId = state.records.user.id;
  let changedRecords;

  function computeStatus(delivery) {
    changedRecords ??= applyChanges(state.records, changes);
    const readings = getReadings(changedRecords, delivery.id);
    const { bufferDays } = changedRecords.user;
    const forecast = computeForecast({
      delivery,
      readings,
      bufferDays,
      today: toCalendarDate(now),
    });
    return forecast?.status ?? delivery.status;
  }

  return changes.map((change) => {
    const { op, table } = change;
    if (op === 'delete' || table === 'quietChecks') return change;
    const payload = { ...change.payload, updatedAt: computeUpdatedAt(state, change, nowInstant) };
    if (table === 'deliveries' || table === 'ledgerEntries') payload.userId = userId;
    if (table === 'deliveries') payload.status = computeStatus(payload);
    return { op, table, payload };
  });
}

/** Rows that were refused only because their delivery was, go out again with its next version. */
function listDependentRejections(state, changes) {
  if (state.rejections.length === 0) return [];
  const changedIds = new Set(changes.map(({ payload }) => payload.id));
  const upsertedIds = new Set(
    changes.filter(({ op }) => op === 'upsert').map(({ payload }) => payload.id),
  );
  return state.rejections.filter(
    ({ code, deliveryId, payload }) =>
      code === 'delivery_unknown' && upsertedIds.has(deliveryId) && !changedIds.has(payload.id),
  );
}

/**
 * The one path of every local write. Fills in `updatedAt`, `userId` and `status`, and returns the
 * state fields with `changes` queued in the outbox.
 */
export function commitChanges(state, changes, { now, createId }) {
  const allChanges = changes.concat(listDependentRejections(state, changes));
  const operations = createOperations(stampChanges(state, allChanges, now), { now, createId });
  return appendOperations(state, operations);
}
