import { LIMITS } from '../constants/limits';
import { UserInputError } from '../utils/errors';
import { groupByKey, pickFields } from './collections';
import { hasRestocked } from './restock';
import { getReadOnlyDeliveryIds, isPaidTier } from './tier';

// The fields of a delivery that do not depend on its cycle.
const RETAINED_FIELDS = [
  'id',
  'name',
  'category',
  'pricePerBox',
  'currency',
  'retailerUrl',
  'leadDaysOverride',
];

/**
 * Returns a Map from each file row that the account already has to the account's row. Rows match
 * one to one by `instantField`; among rows that share an instant, an equal `detailField` goes first.
 */
function matchRows({ fileRows, accountRows, instantField, detailField }) {
  const matches = new Map();
  const unmatchedAccountRows = new Set(accountRows);
  const getExactKey = (row) => `${row[instantField]} ${row[detailField]}`;
  const getInstantKey = (row) => row[instantField];

  for (const getKey of [getExactKey, getInstantKey]) {
    if (unmatchedAccountRows.size === 0) break;
    const candidatesByKey = groupByKey(unmatchedAccountRows, getKey);
    for (const fileRow of fileRows.filter((row) => !matches.has(row))) {
      const accountRow = candidatesByKey.get(getKey(fileRow))?.shift();
      if (accountRow) {
        matches.set(fileRow, accountRow);
        unmatchedAccountRows.delete(accountRow);
      }
    }
  }
  return matches;
}

function listNewRows(options) {
  const matches = matchRows(options);
  return options.fileRows.filter((row) => !matches.has(row));
}

/** Tells whether `readings` of `delivery` continue after `otherVersion` changed the unit. */
function hasOutdatedUnit(delivery, readings, otherVersion) {
  const { unitChangedAt } = otherVersion;
  if (!unitChangedAt || unitChangedAt <= (delivery.unitChangedAt ?? '')) return false;
  return readings.some((row) => row.deliveryId === delivery.id && row.takenAt >= unitChangedAt);
}

function assertCompatibleUnits({ exportFile, deliveryMatches, readingsByDeliveryId }) {
  for (const [fileRow, accountRow] of deliveryMatches) {
    if (
      hasOutdatedUnit(fileRow, exportFile.readings, accountRow) ||
      hasOutdatedUnit(accountRow, readingsByDeliveryId[accountRow.id] ?? [], fileRow)
    ) {
      throw new UserInputError(
        `${accountRow.name} is in ${accountRow.unitLabel} here and in ${fileRow.unitLabel} in this backup, over the same days. To use the backup’s version, delete yours first.`,
      );
    }
  }
}

/** Readings of a later cycle need that cycle's `restockAt`, or the fit would run across a restock. */
function listUpdatedDeliveries(deliveryMatches) {
  return Array.from(deliveryMatches)
    .filter(
      ([fileRow, accountRow]) => hasRestocked(fileRow) && fileRow.restockAt > accountRow.restockAt,
    )
    .map(([fileRow, accountRow]) => ({ ...fileRow, ...pickFields(accountRow, RETAINED_FIELDS) }));
}

/** Returns the rows that the account lacks, with the account's ids in their references. */
function selectNewRows({
  exportFile,
  deliveryMatches,
  readingsByDeliveryId,
  ledgerEntries,
  createId,
}) {
  const accountIdsByFileId = new Map(
    Array.from(deliveryMatches, ([fileRow, accountRow]) => [fileRow.id, accountRow.id]),
  );

  // Also gives one new id to each deleted delivery that ledger entries refer to.
  function toAccountId(fileId) {
    if (!accountIdsByFileId.has(fileId)) accountIdsByFileId.set(fileId, createId());
    return accountIdsByFileId.get(fileId);
  }

  function replaceIds(row) {
    return { ...row, id: createId(), deliveryId: toAccountId(row.deliveryId) };
  }

  const readingGroups = groupByKey(exportFile.readings, ({ deliveryId }) => deliveryId);
  const newReadings = Array.from(readingGroups).flatMap(([fileId, fileRows]) =>
    listNewRows({
      fileRows,
      accountRows: readingsByDeliveryId[toAccountId(fileId)] ?? [],
      instantField: 'takenAt',
      detailField: 'remaining',
    }),
  );
  const newLedgerEntries = listNewRows({
    fileRows: exportFile.ledgerEntries,
    accountRows: ledgerEntries,
    instantField: 'createdAt',
    detailField: 'deliveryName',
  });
  return {
    deliveries: exportFile.deliveries
      .filter((delivery) => !deliveryMatches.has(delivery))
      .map((delivery) => ({ ...delivery, id: toAccountId(delivery.id) })),
    readings: newReadings.map(replaceIds),
    ledgerEntries: newLedgerEntries.map(replaceIds),
  };
}

function exceedsFreeLimit({ newRows, updatedDeliveries, deliveries }) {
  if (newRows.deliveries.length > 0) {
    return deliveries.length + newRows.deliveries.length > LIMITS.freeDeliveryCount;
  }
  const readOnlyIds = getReadOnlyDeliveryIds({ deliveries, isPaid: false });
  const isReadOnlyRow = ({ deliveryId }) => readOnlyIds.has(deliveryId);
  return (
    updatedDeliveries.some(({ id }) => readOnlyIds.has(id)) ||
    newRows.readings.some(isReadOnlyRow) ||
    newRows.ledgerEntries.some(isReadOnlyRow)
  );
}

function exceedsReadingLimit({ newRows, readingsByDeliveryId }) {
  return Array.from(groupByKey(newRows.readings, ({ deliveryId }) => deliveryId)).some(
    ([deliveryId, readings]) =>
      readings.length + (readingsByDeliveryId[deliveryId]?.length ?? 0) >
      LIMITS.readingsPerDelivery,
  );
}

/** The free limit comes last, since an upgrade lifts none of the others. */
function findExceededLimit(options) {
  const { newRows, deliveries, ledgerEntries, isPaid } = options;
  if (deliveries.length + newRows.deliveries.length > LIMITS.deliveryCount) return 'deliveryCount';
  if (ledgerEntries.length + newRows.ledgerEntries.length > LIMITS.ledgerEntryCount) {
    return 'ledgerEntryCount';
  }
  if (exceedsReadingLimit(options)) return 'readingsPerDelivery';
  return !isPaid && exceedsFreeLimit(options) ? 'freeDeliveryCount' : null;
}

function listUpserts(rowsByTable) {
  return Object.entries(rowsByTable).flatMap(([table, rows]) =>
    rows.map(({ updatedAt, ...payload }) => ({ op: 'upsert', table, payload })),
  );
}

/**
 * Returns the changes that add what `exportFile` has and the account lacks, and their counts.
 * When `exceededLimit` is set, `changes` is empty and the counts say what the file would add.
 */
export function planImport({
  exportFile,
  user,
  deliveries,
  readingsByDeliveryId,
  ledgerEntries,
  now,
  createId,
}) {
  const account = { deliveries, readingsByDeliveryId, ledgerEntries };
  const deliveryMatches = matchRows({
    fileRows: exportFile.deliveries,
    accountRows: deliveries,
    instantField: 'createdAt',
    detailField: 'name',
  });
  assertCompatibleUnits({ exportFile, deliveryMatches, readingsByDeliveryId });
  const newRows = selectNewRows({ exportFile, deliveryMatches, ...account, createId });
  const updatedDeliveries = listUpdatedDeliveries(deliveryMatches);
  const exceededLimit = findExceededLimit({
    newRows,
    updatedDeliveries,
    ...account,
    isPaid: isPaidTier(user, now),
  });
  const { updatedAt, ...settings } = exportFile.user;
  const changesSettings = Object.keys(settings).some((name) => settings[name] !== user[name]);
  const users = changesSettings ? [settings] : [];
  const rowsByTable = {
    users,
    ...newRows,
    deliveries: [...updatedDeliveries, ...newRows.deliveries],
  };
  return {
    changes: exceededLimit ? [] : listUpserts(rowsByTable),
    updatedDeliveryCount: updatedDeliveries.length,
    deliveryCount: newRows.deliveries.length,
    readingCount: newRows.readings.length,
    ledgerEntryCount: newRows.ledgerEntries.length,
    skippedCount: Object.keys(newRows).reduce(
      (count, table) => count + exportFile[table].length - rowsByTable[table].length,
      0,
    ),
    changesSettings,
    exceededLimit,
  };
}
