import { randomUUID } from 'node:crypto';
import { createLedgerEntry, createReading, createUser } from '../../tests/factories';
import { createDeliveries } from '../../tests/support/accountFixtures';
import { createInMemoryStorage } from '../../tests/support/inMemoryStorage';
import { createSnapshotStorage } from './snapshotStorage';

const openStorage = (storage, userId = 'user-1') =>
  createSnapshotStorage({ storage, createId: () => randomUUID() }, userId);

function createOperations(count) {
  return Array.from({ length: count }, () => ({
    id: randomUUID(),
    op: 'upsert',
    table: 'readings',
    payload: createReading(),
  }));
}

function createSnapshot() {
  const deliveries = createDeliveries(2);
  const readingsByDeliveryId = Object.fromEntries(
    deliveries.map(({ id }) => [id, [createReading({ deliveryId: id })]]),
  );
  const ledgerEntries = [createLedgerEntry()];
  return {
    pulledRecords: { user: createUser(), deliveries, readingsByDeliveryId, ledgerEntries },
    cursor: '7',
    isFirstSyncPending: false,
    outbox: createOperations(1),
    rejections: createOperations(1),
  };
}

async function createSavedAccount() {
  const storage = createInMemoryStorage();
  const snapshotStorage = openStorage(storage);
  const snapshot = createSnapshot();
  await snapshotStorage.load();
  await snapshotStorage.save(snapshot);
  return { storage, snapshotStorage, snapshot };
}

const findKey = (storage, text) => [...storage.values].find(([, value]) => value.includes(text))[0];

it('loads what it saved', async () => {
  const { storage, snapshot } = await createSavedAccount();

  expect(await openStorage(storage).load()).toEqual(snapshot);
});

it('loads nothing for another user', async () => {
  const { storage } = await createSavedAccount();

  expect(await openStorage(storage, 'user-2').load()).toBeNull();
});

it('loads format version 1', async () => {
  const storage = createInMemoryStorage([
    [
      'tideover:user:user-1:manifest',
      `{"formatVersion":1,"user":{"id":"user-1"},"cursor":"7","isFirstSyncPending":false,"chunkIds":
        {"deliveries":["a"],"readings":["b"],"ledgerEntries":["c"],"outbox":["e","d"],"rejections":["f"]}}`,
    ],
    ['tideover:user:user-1:chunk:a', '[{"id":"delivery-1"}]'],
    ['tideover:user:user-1:chunk:b', '[{"id":"reading-1","deliveryId":"delivery-1"}]'],
    ['tideover:user:user-1:chunk:c', '[{"id":"entry-1"}]'],
    ['tideover:user:user-1:chunk:d', '[{"id":"operation-2"}]'],
    ['tideover:user:user-1:chunk:e', '[{"id":"operation-1"}]'],
    ['tideover:user:user-1:chunk:f', '[{"id":"rejection-1"}]'],
  ]);

  expect(await openStorage(storage).load()).toEqual({
    pulledRecords: {
      user: { id: 'user-1' },
      deliveries: [{ id: 'delivery-1' }],
      readingsByDeliveryId: { 'delivery-1': [{ id: 'reading-1', deliveryId: 'delivery-1' }] },
      ledgerEntries: [{ id: 'entry-1' }],
    },
    cursor: '7',
    isFirstSyncPending: false,
    outbox: [{ id: 'operation-1' }, { id: 'operation-2' }],
    rejections: [{ id: 'rejection-1' }],
  });
});

it('writes only the outbox and the manifest after a restart and an edit', async () => {
  const { storage } = await createSavedAccount();
  const snapshotStorage = openStorage(storage);
  const snapshot = await snapshotStorage.load();
  const multiSet = jest.spyOn(storage, 'multiSet');

  await snapshotStorage.save({ ...snapshot, outbox: snapshot.outbox.concat(createOperations(1)) });

  expect(multiSet.mock.calls.flat(2)).toHaveLength(2);
});

it('splits 1,200 operations into chunks of 500', async () => {
  const { storage, snapshotStorage, snapshot } = await createSavedAccount();
  const multiSet = jest.spyOn(storage, 'multiSet');

  await snapshotStorage.save({ ...snapshot, outbox: createOperations(1200) });

  const [chunkEntries] = multiSet.mock.calls[0];
  expect(chunkEntries.map(([, text]) => JSON.parse(text).length)).toEqual([500, 500, 200]);
});

it.each([
  [0, 1],
  [1, 1],
  [2, 1],
  [3, 1],
  [4, 1200],
])('after a crash at write %i of a save, loads %i operations', async (keyCount, expectedCount) => {
  const { storage, snapshotStorage, snapshot } = await createSavedAccount();
  storage.failWritesAfter(keyCount);

  const save = snapshotStorage.save({ ...snapshot, outbox: createOperations(1200) });

  await expect(save).rejects.toThrow('Writing');
  expect((await openStorage(storage).load()).outbox).toHaveLength(expectedCount);
});

it('removes the chunks of an interrupted save with the next save', async () => {
  const { storage, snapshotStorage, snapshot } = await createSavedAccount();
  storage.failWritesAfter(2);
  await snapshotStorage.save({ ...snapshot, outbox: createOperations(1200) }).catch(() => {});
  storage.setWritesFailing(false);
  const reopenedStorage = openStorage(storage);

  await reopenedStorage.save({ ...(await reopenedStorage.load()), cursor: '8' });

  expect(storage.values.size).toBe(7);
});

it('resets the cursor and keeps the outbox when a chunk of pulled rows is missing', async () => {
  const { storage, snapshot } = await createSavedAccount();
  storage.values.delete(findKey(storage, 'valueSaved'));

  expect(await openStorage(storage).load()).toMatchObject({
    pulledRecords: { deliveries: [] },
    cursor: '0',
    outbox: snapshot.outbox,
  });
});

it('rejects when an existing chunk reads as null', async () => {
  const { storage, snapshot } = await createSavedAccount();
  storage.values.set(findKey(storage, snapshot.outbox[0].id), null);

  await expect(openStorage(storage).load()).rejects.toThrow('multiGet returned no value');
});

it('removes every key of the account', async () => {
  const { storage, snapshotStorage } = await createSavedAccount();

  await snapshotStorage.remove();

  expect(await storage.getAllKeys()).toEqual([]);
});
