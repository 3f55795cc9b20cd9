import { ROW_TABLES } from '../../schemas/sync.js';
import { APPLIED, STALE } from './outcomes.js';
import { RULE_LOADERS } from './row-rules.js';

function isNewer(row, otherRow) {
  return row.updatedAt > otherRow.updatedAt;
}

function hasPrecedence(operation, otherOperation) {
  if (otherOperation.op === 'delete') return false;
  return operation.op === 'delete' || isNewer(operation.payload, otherOperation.payload);
}

/** Returns, for each table, a Map from row id to its one operation: a delete, else the newest. */
function reduceOperations(operations) {
  const reducedOperations = Object.fromEntries(ROW_TABLES.map((table) => [table, new Map()]));
  for (const operation of operations) {
    const operationsByRowId = reducedOperations[operation.table];
    const current = operationsByRowId.get(operation.payload.id);
    if (!current || hasPrecedence(operation, current)) {
      operationsByRowId.set(operation.payload.id, operation);
    }
  }
  return reducedOperations;
}

/** Returns the version before the `count` reserved ones. */
function reserveVersions(batch, count) {
  const baseVersion = batch.user.syncVersion;
  batch.user = { ...batch.user, syncVersion: baseVersion + count };
  return baseVersion;
}

function findTargetRows({ transaction, user }, table, operations) {
  const ids = operations.map(({ payload }) => payload.id);
  return transaction.findRows(user.id, table, ids);
}

async function applyDeletes(batch, table, operations) {
  const { transaction, user, outcomes } = batch;
  const { rowsById, deletedIds } = await findTargetRows(batch, table, operations);
  batch.deletedRows[table] = rowsById;

  // An unknown id also gets a tombstone: its upsert may be in a delayed request.
  const ids = [];
  for (const operation of operations) {
    const isReplay = deletedIds.has(operation.payload.id);
    outcomes.set(operation, isReplay ? STALE : APPLIED);
    if (!isReplay) ids.push(operation.payload.id);
  }
  if (ids.length === 0) return;
  await transaction.deleteRows(user.id, table, ids, reserveVersions(batch, ids.length));
}

async function applyUpserts(batch, table, operations) {
  const { transaction, user, outcomes } = batch;
  const { rowsById, deletedIds } = await findTargetRows(batch, table, operations);
  const payloads = operations.map(({ payload }) => payload);
  const applyRule = await RULE_LOADERS[table](batch, payloads);

  const rows = [];
  for (const operation of operations) {
    const { payload } = operation;
    const storedRow = rowsById.get(payload.id);
    // Checked before the rule, so that no limit rejects a replay.
    const isStale = deletedIds.has(payload.id) || (storedRow && !isNewer(payload, storedRow));
    const { row, outcome = APPLIED } = isStale ? { outcome: STALE } : applyRule(payload, storedRow);
    outcomes.set(operation, outcome);
    if (row) rows.push(row);
  }
  if (rows.length === 0) return;
  await transaction.upsertRows(user.id, table, rows, {
    baseVersion: reserveVersions(batch, rows.length),
    areAllNew: rowsById.size === 0,
  });
}

async function applyToEachTable(batch, reducedOperations, op, applyOperations) {
  for (const table of ROW_TABLES) {
    const operations = [...reducedOperations[table].values()].filter(
      (operation) => operation.op === op,
    );
    if (operations.length > 0) await applyOperations(batch, table, operations);
  }
}

/** Writes the operations on deliveries, readings and ledger entries, and records each outcome. */
export async function applyRowOperations(batch, allOperations) {
  const operations = allOperations.filter(({ table }) => ROW_TABLES.includes(table));
  const reducedOperations = reduceOperations(operations);

  // Deletes go first, so that the limits count the rows that remain.
  await applyToEachTable(batch, reducedOperations, 'delete', applyDeletes);
  await applyToEachTable(batch, reducedOperations, 'upsert', applyUpserts);

  const { outcomes } = batch;
  for (const superseded of operations.filter((operation) => !outcomes.has(operation))) {
    // `stale` is an acknowledgement, so a rejection extends to the row's earlier operations.
    const outcome = outcomes.get(reducedOperations[superseded.table].get(superseded.payload.id));
    outcomes.set(superseded, outcome === APPLIED ? STALE : outcome);
  }
}
