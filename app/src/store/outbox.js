import { computeVisibleRecords, INITIAL_CURSOR } from './appStore';
import {
  applyChanges,
  createEmptyRecords,
  findDelivery,
  getSettings,
  listRowsByTable,
  reuseReferences,
} from './records';
import { collectRejections, removeSupersededRejections } from './rejections';

// The state transitions of sync. Each takes the state and returns the fields that change.

export function createOperations(changes, { now, createId }) {
  const createdAt = now.toISOString();
  return changes.map(({ op, table, payload }) => ({
    id: createId(),
    op,
    table,
    payload,
    createdAt,
  }));
}

export function appendOperations(state, operations) {
  return {
    outbox: state.outbox.concat(operations),
    rejections: removeSupersededRejections(state.rejections, operations),
    records: applyChanges(state.records, operations),
  };
}

/** Returns `fields` together with the visible records that follow from them. */
function recomputeRecords(state, fields) {
  const records = computeVisibleRecords({ ...state, ...fields });
  return { ...fields, records: reuseReferences(records, state.records) };
}

/** Stores a complete pull, and removes the operations that the push before it answered. */
export function completeRound(state, { results, changes, cursor }) {
  const progress = { cursor, isFirstSyncPending: false };
  if (results.length + changes.length === 0) return progress;

  const resultById = new Map(results.map((result) => [result.id, result]));
  const answeredOperations = state.outbox.filter(({ id }) => resultById.has(id));
  const outbox = state.outbox.filter(({ id }) => !resultById.has(id));

  const newRejections = collectRejections(answeredOperations, resultById);
  const rejections = removeSupersededRejections(
    newRejections.length > 0 ? state.rejections.concat(newRejections) : state.rejections,
    outbox.concat(changes.filter((change) => change.op === 'delete')),
  );
  const pulledRecords = applyChanges(state.pulledRecords, changes);
  return recomputeRecords(state, { ...progress, pulledRecords, outbox, rejections });
}

/** Merges user fields that the server returned outside a pull. */
export function mergePulledUser(state, userFields) {
  const change = { op: 'upsert', table: 'users', payload: userFields };
  return recomputeRecords(state, { pulledRecords: applyChanges(state.pulledRecords, [change]) });
}

/** Discarding a delivery that the server never accepted also discards its readings. */
export function discardRejection(state, rejectionId) {
  const rejection = state.rejections.find(({ id }) => id === rejectionId);
  const removesDelivery =
    rejection?.table === 'deliveries' && !findDelivery(state.pulledRecords, rejection.deliveryId);
  const isRetained = ({ id, table, payload }) =>
    id !== rejectionId &&
    !(removesDelivery && table === 'readings' && payload.deliveryId === rejection.deliveryId);
  return recomputeRecords(state, {
    rejections: state.rejections.filter(isRetained),
    outbox: state.outbox.filter(isRetained),
  });
}

/**
 * Moves every pulled row to the front of the outbox, for a server that was restored from a backup.
 * The rows keep their `updatedAt`, so that they replace nothing newer.
 */
export function requeuePulledRows(state, context) {
  const { user } = state.pulledRecords;
  const users = [{ ...getSettings(user), updatedAt: user.updatedAt }];
  const changes = Object.entries({ users, ...listRowsByTable(state.pulledRecords) }).flatMap(
    ([table, rows]) => rows.map((payload) => ({ op: 'upsert', table, payload })),
  );
  return recomputeRecords(state, {
    pulledRecords: createEmptyRecords(user),
    cursor: INITIAL_CURSOR,
    outbox: createOperations(changes, context).concat(state.outbox),
  });
}
