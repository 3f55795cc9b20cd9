// Each table's rule decides on an upsert that is newer than the stored row. A loader reads what
// its rule needs once for the batch. The rule returns `{ row }` to write, or `{ outcome }`.

import { LIMITS } from '../../config/limits.js';
import { createRejection, STALE } from './outcomes.js';

const FREE_LIMIT_REACHED = createRejection('free_limit_reached', {
  message: `deliveries: The free tier allows ${LIMITS.freeDeliveryCount}`,
});
const DELIVERY_LIMIT_EXCEEDED = createRejection('limit_exceeded', {
  message: `deliveries: An account holds at most ${LIMITS.deliveryCount}`,
});
const READING_LIMIT_EXCEEDED = createRejection('limit_exceeded', {
  message: `readings: A delivery holds at most ${LIMITS.readingsPerDelivery}`,
});
const LEDGER_LIMIT_EXCEEDED = createRejection('limit_exceeded', {
  message: `ledgerEntries: An account holds at most ${LIMITS.ledgerEntryCount}`,
});
const DELIVERY_READ_ONLY = createRejection('delivery_read_only', {
  message: `deliveries: Only the oldest ${LIMITS.freeDeliveryCount} are editable on the free tier`,
});
const DELIVERY_UNKNOWN = createRejection('delivery_unknown', {
  field: 'deliveryId',
  message: 'deliveryId: No delivery has this id',
});
const DELIVERY_ID_CHANGED = createRejection('validation_failed', {
  field: 'deliveryId',
  message: 'deliveryId: Must equal that of the stored reading',
});

/** Returns a predicate on the id of a stored delivery. */
async function loadReadOnlyCheck({ transaction, user, isFreeTier }) {
  if (!isFreeTier) return () => false;
  const editableDeliveries = await transaction.listOldestRows(
    user.id,
    'deliveries',
    LIMITS.freeDeliveryCount,
  );
  return (deliveryId) => !editableDeliveries.some(({ id }) => id === deliveryId);
}

function listDeliveryIds(rows) {
  return [...new Set(rows.map((row) => row.deliveryId))];
}

async function loadDeliveryRule(batch) {
  const { transaction, user, isFreeTier } = batch;
  const isReadOnly = await loadReadOnlyCheck(batch);
  let deliveryCount = await transaction.countRows(user.id, 'deliveries');

  return (delivery, storedDelivery) => {
    if (storedDelivery) {
      if (isReadOnly(delivery.id)) return { outcome: DELIVERY_READ_ONLY };
      // createdAt decides which deliveries are read-only, so an edit cannot change it.
      return { row: { ...delivery, userId: user.id, createdAt: storedDelivery.createdAt } };
    }
    if (isFreeTier && deliveryCount >= LIMITS.freeDeliveryCount) {
      return { outcome: FREE_LIMIT_REACHED };
    }
    if (deliveryCount >= LIMITS.deliveryCount) return { outcome: DELIVERY_LIMIT_EXCEEDED };
    deliveryCount += 1;
    return { row: { ...delivery, userId: user.id } };
  };
}

async function loadReadingRule(batch, readings) {
  const { transaction, user } = batch;
  const deliveryIds = listDeliveryIds(readings);
  const deliveries = await transaction.findRows(user.id, 'deliveries', deliveryIds);
  const isReadOnly = await loadReadOnlyCheck(batch);
  const readingCounts = await transaction.countReadings(user.id, deliveryIds);

  return (reading, storedReading) => {
    const { deliveryId } = reading;
    if (storedReading && storedReading.deliveryId !== deliveryId) {
      return { outcome: DELIVERY_ID_CHANGED };
    }
    if (deliveries.deletedIds.has(deliveryId)) return { outcome: STALE };
    if (!deliveries.rowsById.has(deliveryId)) return { outcome: DELIVERY_UNKNOWN };
    if (isReadOnly(deliveryId)) return { outcome: DELIVERY_READ_ONLY };
    if (!storedReading) {
      const readingCount = readingCounts.get(deliveryId);
      if (readingCount >= LIMITS.readingsPerDelivery) return { outcome: READING_LIMIT_EXCEEDED };
      readingCounts.set(deliveryId, readingCount + 1);
    }
    return { row: reading };
  };
}

async function loadLedgerEntryRule(batch, entries) {
  const { transaction, user, deletedRows } = batch;
  const deliveries = await transaction.findRows(user.id, 'deliveries', listDeliveryIds(entries));
  const isReadOnly = await loadReadOnlyCheck(batch);
  let entryCount = await transaction.countRows(user.id, 'ledgerEntries');

  return (entry, storedEntry) => {
    const storedDelivery = deliveries.rowsById.get(entry.deliveryId);
    if (storedDelivery && isReadOnly(entry.deliveryId)) return { outcome: DELIVERY_READ_ONLY };

    const delivery = storedDelivery ?? deletedRows.deliveries?.get(entry.deliveryId);
    const deliveryName = entry.deliveryName ?? storedEntry?.deliveryName ?? delivery?.name;
    const currency = entry.currency ?? storedEntry?.currency ?? delivery?.currency;
    if (!deliveryName || !currency) return { outcome: DELIVERY_UNKNOWN };
    if (!storedEntry) {
      if (entryCount >= LIMITS.ledgerEntryCount) return { outcome: LEDGER_LIMIT_EXCEEDED };
      entryCount += 1;
    }
    return { row: { ...entry, userId: user.id, deliveryName, currency } };
  };
}

export const RULE_LOADERS = {
  deliveries: loadDeliveryRule,
  readings: loadReadingRule,
  ledgerEntries: loadLedgerEntryRule,
};
