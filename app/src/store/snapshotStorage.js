import { shallow } from 'zustand/vanilla/shallow';
import { createEmptySnapshot } from './appStore';
import { haveSameItems, NO_ROWS } from './records';
import { getAccountKeyPrefix, readDocument, writeDocument } from './storageFormat';

// Keeps each value below Android's limit of about 2 MB.
const CHUNK_SIZE = 500;

function getCollections({ pulledRecords, outbox, rejections }) {
  const { deliveries, readingsByDeliveryId: readings, ledgerEntries } = pulledRecords;
  return { deliveries, readings, ledgerEntries, outbox, rejections };
}

/** Returns the items of each chunk. Readings have one chunk for each delivery. None is empty. */
function splitCollection(collection) {
  if (!Array.isArray(collection)) {
    return Object.values(collection).filter((rows) => rows.length > 0);
  }
  return Array.from({ length: Math.ceil(collection.length / CHUNK_SIZE) }, (_, index) =>
    collection.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

/** A chunk that is missing from storage has no items. */
function joinChunks({ user, cursor, isFirstSyncPending }, chunksByCollection) {
  const { deliveries, readings, ledgerEntries, outbox, rejections } = chunksByCollection;
  const joinItems = (chunks) => chunks.flatMap(({ items }) => items);
  const unsyncedChanges = { outbox: joinItems(outbox), rejections: joinItems(rejections) };
  // The server still has every pulled row, so an incomplete copy is pulled again.
  if ([...deliveries, ...readings, ...ledgerEntries].some(({ items }) => items.length === 0)) {
    return { ...createEmptySnapshot(user), ...unsyncedChanges };
  }
  const pulledRecords = {
    user,
    deliveries: joinItems(deliveries),
    readingsByDeliveryId: Object.fromEntries(
      readings.map(({ items }) => [items[0].deliveryId, items]),
    ),
    ledgerEntries: joinItems(ledgerEntries),
  };
  return { pulledRecords, cursor, isFirstSyncPending, ...unsyncedChanges };
}

function mapValues(object, mapValue) {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, mapValue(value, name)]),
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

  // What the manifest in storage describes: `{ snapshot, chunksByCollection }`.
  let saved = null;
  // The chunks that may be in storage, but that the manifest does not list.
  let unusedChunkIds = new Set();

  async function removeUnusedChunks() {
    if (unusedChunkIds.size > 0) await storage.multiRemove([...unusedChunkIds].map(toChunkKey));
    unusedChunkIds.clear();
  }

  async function listChunkIds() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(chunkKeyPrefix));
    return keys.map((key) => key.slice(chunkKeyPrefix.length));
  }

  async function readChunks(chunkIds) {
    const entries = chunkIds.length > 0 ? await storage.multiGet(chunkIds.map(toChunkKey)) : [];
    return new Map(
      entries.map(([key, text]) => {
        // AsyncStorage reports some failed reads as a missing value.
        if (!text) throw new Error(`${key} exists, but multiGet returned no value.`);
        return [key.slice(chunkKeyPrefix.length), JSON.parse(text)];
      }),
    );
  }

  /** Resolves with null when nothing is saved. */
  async function load() {
    unusedChunkIds = new Set(await listChunkIds());
    const manifest = await readDocument(storage, manifestKey);
    if (!manifest) return null;

    const listedIds = Object.values(manifest.chunkIds).flat();
    const itemsById = await readChunks(listedIds.filter((id) => unusedChunkIds.has(id)));
    listedIds.forEach((id) => unusedChunkIds.delete(id));
    const chunksByCollection = mapValues(manifest.chunkIds, (ids) =>
      ids.map((id) => ({ id, items: itemsById.get(id) ?? NO_ROWS })),
    );
    saved = { snapshot: joinChunks(manifest, chunksByCollection), chunksByCollection };
    return saved.snapshot;
  }

  /** Returns the chunks of `snapshot`, and how they differ from the saved ones. */
  function planSave(snapshot) {
    const savedCollections = saved && getCollections(saved.snapshot);
    const addedChunks = [];
    const replacedChunks = [];
    const chunksByCollection = mapValues(getCollections(snapshot), (collection, name) => {
      const savedChunks = saved?.chunksByCollection[name] ?? [];
      if (collection === savedCollections?.[name]) return savedChunks;

      const unmatchedByFirstItem = new Map(savedChunks.map((chunk) => [chunk.items[0], chunk]));
      const chunks = splitCollection(collection).map((items) => {
        const savedChunk = unmatchedByFirstItem.get(items[0]);
        if (savedChunk && haveSameItems(savedChunk.items, items)) {
          unmatchedByFirstItem.delete(items[0]);
          return savedChunk;
        }
        addedChunks.push({ id: createId(), items });
        return addedChunks.at(-1);
      });
      replacedChunks.push(...unmatchedByFirstItem.values());
      return chunks;
    });
    return { chunksByCollection, addedChunks, replacedChunks };
  }

  async function save(snapshot) {
    if (shallow(snapshot, saved?.snapshot)) return;
    const { chunksByCollection, addedChunks, replacedChunks } = planSave(snapshot);

    addedChunks.forEach(({ id }) => unusedChunkIds.add(id));
    const entries = addedChunks.map(({ id, items }) => [toChunkKey(id), JSON.stringify(items)]);
    if (entries.length > 0) await storage.multiSet(entries);
    await writeDocument(storage, manifestKey, {
      user: snapshot.pulledRecords.user,
      cursor: snapshot.cursor,
      isFirstSyncPending: snapshot.isFirstSyncPending,
      chunkIds: mapValues(chunksByCollection, (chunks) => chunks.map(({ id }) => id)),
    });

    saved = { snapshot, chunksByCollection };
    addedChunks.forEach(({ id }) => unusedChunkIds.delete(id));
    replacedChunks.forEach(({ id }) => unusedChunkIds.add(id));
    await removeUnusedChunks();
  }

  async function remove() {
    await storage.multiRemove([manifestKey]);
    saved = null;
    unusedChunkIds = new Set(await listChunkIds());
    await removeUnusedChunks();
  }

  return { load, save, remove };
}
