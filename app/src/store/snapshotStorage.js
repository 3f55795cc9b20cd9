import { shallow } from 'zustand/vanilla/shallow';
import { createEmptySnapshot } from './appStore';
import { haveSameItems } from './records';
import { getAccountKeyPrefix, readDocument, writeDocument } from './storageFormat';

// Keeps each value below Android's limit of about 2 MB.
const CHUNK_SIZE = 500;

function splitList(list) {
  return Array.from({ length: Math.ceil(list.length / CHUNK_SIZE) }, (_, index) =>
    list.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

/** Returns the content of each chunk, by collection. No chunk is empty. */
function splitSnapshot({ pulledRecords, outbox, rejections }) {
  return {
    deliveries: splitList(pulledRecords.deliveries),
    readings: Object.values(pulledRecords.readingsByDeliveryId).filter((rows) => rows.length > 0),
    ledgerEntries: splitList(pulledRecords.ledgerEntries),
    outbox: splitList(outbox),
    rejections: splitList(rejections),
  };
}

/** The inverse of splitSnapshot. A chunk that is missing from storage is null. */
function joinSnapshot({ user, cursor, isFirstSyncPending }, chunksByCollection) {
  const { deliveries, readings, ledgerEntries, outbox, rejections } = chunksByCollection;
  const unsyncedChanges = {
    outbox: outbox.flatMap((chunk) => chunk ?? []),
    rejections: rejections.flatMap((chunk) => chunk ?? []),
  };
  // The server still has every pulled row, so an incomplete copy is pulled again.
  if ([...deliveries, ...readings, ...ledgerEntries].includes(null)) {
    return { ...createEmptySnapshot(user), ...unsyncedChanges };
  }
  const pulledRecords = {
    user,
    deliveries: deliveries.flat(),
    readingsByDeliveryId: Object.fromEntries(readings.map((rows) => [rows[0].deliveryId, rows])),
    ledgerEntries: ledgerEntries.flat(),
  };
  return { pulledRecords, cursor, isFirstSyncPending, ...unsyncedChanges };
}

function mapCollections(listsByCollection, mapItem) {
  return Object.fromEntries(
    Object.entries(listsByCollection).map(([collection, list]) => [collection, list.map(mapItem)]),
  );
}

/**
 * Reads and writes one user's snapshot. A save is atomic although `multiSet` is not: changed
 * chunks go under new keys, and then one write replaces the manifest that lists the keys.
 * Call `load` first, and never two methods at once.
 */
export function createSnapshotStorage({ storage, createId }, userId) {
  const keyPrefix = getAccountKeyPrefix(userId);
  const manifestKey = `${keyPrefix}manifest`;
  const chunkKeyPrefix = `${keyPrefix}chunk:`;
  const toChunkKey = (chunkId) => chunkKeyPrefix + chunkId;

  let savedSnapshot = null;
  let savedChunkByFirstItem = new Map();
  // Every chunk that may be in storage, including those of a failed or interrupted save.
  let storedChunkIds = new Set();

  function markSaved(snapshot, chunks) {
    savedSnapshot = snapshot;
    savedChunkByFirstItem = new Map(chunks.map((chunk) => [chunk.items[0], chunk]));
  }

  async function removeChunksExcept(chunks) {
    const retainedIds = new Set(chunks.map((chunk) => chunk.id));
    const unusedIds = [...storedChunkIds].filter((id) => !retainedIds.has(id));
    if (unusedIds.length > 0) await storage.multiRemove(unusedIds.map(toChunkKey));
    storedChunkIds = retainedIds;
  }

  /** Resolves with null when nothing is saved. */
  async function load() {
    const chunkKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(chunkKeyPrefix));
    storedChunkIds = new Set(chunkKeys.map((key) => key.slice(chunkKeyPrefix.length)));
    const manifest = await readDocument(storage, manifestKey);
    if (!manifest) return null;

    const textByKey = new Map(chunkKeys.length > 0 ? await storage.multiGet(chunkKeys) : []);
    const chunks = [];
    const chunksByCollection = mapCollections(manifest.chunkIds, (id) => {
      if (!storedChunkIds.has(id)) return null;
      const text = textByKey.get(toChunkKey(id));
      // AsyncStorage reports some failed reads as a missing value.
      if (!text) throw new Error(`${toChunkKey(id)} exists, but multiGet returned no value.`);
      const items = JSON.parse(text);
      chunks.push({ id, items });
      return items;
    });
    const snapshot = joinSnapshot(manifest, chunksByCollection);
    markSaved(snapshot, chunks);
    return snapshot;
  }

  async function save(snapshot) {
    if (shallow(snapshot, savedSnapshot)) return;
    const chunks = [];
    const newEntries = [];
    const chunkIds = mapCollections(splitSnapshot(snapshot), (items) => {
      let chunk = savedChunkByFirstItem.get(items[0]);
      if (!chunk || !haveSameItems(chunk.items, items)) {
        chunk = { id: createId(), items };
        storedChunkIds.add(chunk.id);
        newEntries.push([toChunkKey(chunk.id), JSON.stringify(items)]);
      }
      chunks.push(chunk);
      return chunk.id;
    });

    if (newEntries.length > 0) await storage.multiSet(newEntries);
    const { pulledRecords, cursor, isFirstSyncPending } = snapshot;
    const manifest = { user: pulledRecords.user, cursor, isFirstSyncPending, chunkIds };
    await writeDocument(storage, manifestKey, manifest);
    markSaved(snapshot, chunks);
    await removeChunksExcept(chunks);
  }

  async function remove() {
    await storage.multiRemove([manifestKey]);
    markSaved(null, []);
    await removeChunksExcept([]);
  }

  return { load, save, remove };
}
