import { shallow } from 'zustand/vanilla/shallow';
import { compareByCreatedAt, compareStrings, groupByKey } from '../domain/collections';

/**
 * Records are an account's rows: `{ user, deliveries, readingsByDeliveryId, ledgerEntries }`.
 * Each list is immutable and sorted oldest first, so its reference changes only with its rows.
 */

export const NO_ROWS = Object.freeze([]);

export function createEmptyRecords(user) {
  return { user, deliveries: NO_ROWS, readingsByDeliveryId: {}, ledgerEntries: NO_ROWS };
}

export function getSettings({ bufferDays, defaultLeadDays, digestEnabled }) {
  return { bufferDays, defaultLeadDays, digestEnabled };
}

export function getReadings(records, deliveryId) {
  return records.readingsByDeliveryId[deliveryId] ?? NO_ROWS;
}

export function findDelivery(records, deliveryId) {
  return records.deliveries.find((delivery) => delivery.id === deliveryId);
}

/** Returns the rows of each table as one list, without readings whose delivery is missing. */
export function listRowsByTable(records) {
  const { deliveries, ledgerEntries } = records;
  const readings = deliveries.flatMap((delivery) => getReadings(records, delivery.id));
  return { deliveries, readings, ledgerEntries };
}

export function haveSameItems(listA, listB, isSameItem = Object.is) {
  return (
    listA === listB ||
    (listA.length === listB.length && listA.every((item, index) => isSameItem(item, listB[index])))
  );
}

function compareByTakenAt(left, right) {
  return compareStrings(left.takenAt, right.takenAt) || compareStrings(left.id, right.id);
}

/** New rows usually come after all existing ones, and then need no sort. */
function mergeSortedRows(rows, newRows, compareRows) {
  const isOverlapping =
    rows.length > 0 && newRows.length > 0 && compareRows(rows.at(-1), newRows[0]) > 0;
  return isOverlapping ? rows.concat(newRows).sort(compareRows) : rows.concat(newRows);
}

function applyRowChanges(rows, changes, compareRows) {
  if (changes.length === 0) return rows;
  const lastChangeById = new Map(changes.map((change) => [change.payload.id, change]));
  const unchangedRows = rows.filter((row) => !lastChangeById.has(row.id));
  const upsertedRows = [...lastChangeById.values()]
    .filter((change) => change.op === 'upsert')
    .map((change) => change.payload)
    .sort(compareRows);
  return mergeSortedRows(unchangedRows, upsertedRows, compareRows);
}

function applyUserChange(user, { table, payload }) {
  if (table === 'users') return { ...user, ...payload };
  if (table === 'quietChecks' && payload.date > (user.lastQuietCheck ?? '')) {
    const quietDaysCount = user.quietDaysCount + (payload.isQuiet ? 1 : 0);
    return { ...user, lastQuietCheck: payload.date, quietDaysCount };
  }
  return user;
}

/** A pulled delete carries no `deliveryId`, so it is looked up in the rows and earlier changes. */
function groupReadingChanges(records, changes) {
  const deliveryIdByReadingId = new Map(
    changes.filter(({ payload }) => !payload.deliveryId).map(({ payload }) => [payload.id, null]),
  );
  if (deliveryIdByReadingId.size > 0) {
    const payloads = changes.map((change) => change.payload);
    for (const readings of [...Object.values(records.readingsByDeliveryId), payloads]) {
      for (const { id, deliveryId } of readings) {
        if (deliveryId && deliveryIdByReadingId.has(id)) deliveryIdByReadingId.set(id, deliveryId);
      }
    }
  }
  const getDeliveryId = ({ payload }) =>
    payload.deliveryId ?? deliveryIdByReadingId.get(payload.id);
  return groupByKey(changes.filter(getDeliveryId), getDeliveryId);
}

function applyReadingChanges(records, readingChanges, deliveryDeletes) {
  if (readingChanges.length + deliveryDeletes.length === 0) return records.readingsByDeliveryId;
  const readingsByDeliveryId = { ...records.readingsByDeliveryId };
  for (const [deliveryId, changes] of groupReadingChanges(records, readingChanges)) {
    const readings = getReadings(records, deliveryId);
    readingsByDeliveryId[deliveryId] = applyRowChanges(readings, changes, compareByTakenAt);
  }
  for (const { payload } of deliveryDeletes) delete readingsByDeliveryId[payload.id];
  return readingsByDeliveryId;
}

/**
 * Returns `records` with `changes` applied in order. It compares no `updatedAt`, and keeps a
 * reading whose delivery is not in `records` yet.
 */
export function applyChanges(records, changes) {
  if (changes.length === 0) return records;
  const filterChanges = (table) => changes.filter((change) => change.table === table);
  const deliveryChanges = filterChanges('deliveries');
  const deliveryDeletes = deliveryChanges.filter((change) => change.op === 'delete');
  return {
    user: changes.reduce(applyUserChange, records.user),
    deliveries: applyRowChanges(records.deliveries, deliveryChanges, compareByCreatedAt),
    readingsByDeliveryId: applyReadingChanges(records, filterChanges('readings'), deliveryDeletes),
    ledgerEntries: applyRowChanges(
      records.ledgerEntries,
      filterChanges('ledgerEntries'),
      compareByCreatedAt,
    ),
  };
}

/** Returns `records` with the references of `previousRecords` wherever the content is the same. */
export function reuseReferences(records, previousRecords) {
  const reuseList = (list, previousList) =>
    haveSameItems(list, previousList, shallow) ? previousList : list;
  const readingEntries = Object.entries(records.readingsByDeliveryId).map(([id, readings]) => [
    id,
    reuseList(readings, getReadings(previousRecords, id)),
  ]);
  return {
    user: shallow(records.user, previousRecords.user) ? previousRecords.user : records.user,
    deliveries: reuseList(records.deliveries, previousRecords.deliveries),
    readingsByDeliveryId: Object.fromEntries(readingEntries),
    ledgerEntries: reuseList(records.ledgerEntries, previousRecords.ledgerEntries),
  };
}
