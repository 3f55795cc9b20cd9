import { LIMITS } from '../constants/limits';
import { groupByKey } from './collections';
import { getReadOnlyDeliveryIds, isPaidTier } from './tier';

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

/** Returns the rows that the account lacks, with the account's ids in their references. */
function selectNewRows({ exportFile, deliveries, readingsByDeliveryId, ledgerEntries, createId }) {
  const deliveryMatches = matchRows({
    fileRows: exportFile.deliveries,
    accountRows: deliveries,
    instantField: 'createdAt',
    detailField: 'name',
  });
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

function exceedsFreeLimit({ newRows, deliveries }) {
  if (newRows.deliveries.length > 0) {
    return deliveries.length + newRows.deliveries.length > LIMITS.freeDeliveryCount;
  }
  const readOnlyIds = getReadOnlyDeliveryIds({ deliveries, isPaid: false });
  const isReadOnlyRow = ({ deliveryId }) => readOnlyIds.has(deliveryId);
  return newRows.readings.some(isReadOnlyRow) || newRows.ledgerEntries.some(isReadOnlyRow);
}

function exceedsReadingLimit({ newRows, readingsByDeliveryId }) {
  return Array.from(groupByKey(newRows.readings, ({ deliveryId }) => deliveryId)).some(
    ([deliveryId, readings]) =>
      readings.length + (readingsByDeliveryId[deliveryId]?.length ?? 0) >
      LIMITS.readingsPerDelivery,
  );
}

/** The free limit comes last, since an upgrade lifts none of the others. */
function findExceededLimit({ newRows, deliveries, readingsByDeliveryId, ledgerEntries, isPaid }) {
  if (deliveries.length + newRows.deliveries.length > LIMITS.deliveryCount) return 'deliveryCount';
  if (ledgerEntries.length + newRows.ledgerEntries.length > LIMITS.ledgerEntryCount) {
    return 'ledgerEntryCount';
  }
  if (exceedsReadingLimit({ newRows, readingsByDeliveryId })) return 'readingsPerDelivery';
  return !isPaid && exceedsFreeLimit({ newRows, deliveries }) ? 'freeDeliveryCount' : null;
}

function listUpserts(rowsByTable) {
  return Object.entries(rowsByTable).flatMap(([table, rows]) =>
    rows.map(({ updatedAt, ...payload }) => ({ op: 'upsert', table, payload })),
  );
}

/**
 * Returns the changes that add the rows of `exportFile` which the account lacks, and their counts.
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
  const newRows = selectNewRows({ exportFile, ...account, createId });
  const exceededLimit = findExceededLimit({ newRows, ...account, isPaid: isPaidTier(user, now) });
  const { updatedAt, ...settings } = exportFile.user;
  const changesSettings = Object.keys(settings).some((name) => settings[name] !== user[name]);
  const users = changesSettings ? [settings] : [];
  return {
    changes: exceededLimit ? [] : listUpserts({ users, ...newRows }),
    deliveryCount: newRows.deliveries.length,
    readingCount: newRows.readings.length,
    ledgerEntryCount: newRows.ledgerEntries.length,
    skippedCount: Object.keys(newRows).reduce(
      (count, table) => count + exportFile[table].length - newRows[table].length,
      0,
    ),
    changesSettings,
    exceededLimit,
  };
}
