import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { computeSha256 } from '../server/utils/sha256.js';
import { selectors } from './support/app-modules.js';
import {
  addDelivery,
  fetchServerRows,
  getClientRows,
  setUpServer,
  startClientPair,
  syncInOrder,
} from './support/clients.js';

const server = setUpServer();

/** Copies the clients' account. The returned function restores the copy, with a new epoch. */
async function backUpAccount(...clients) {
  const { repository } = server;
  const user = await repository.findUser(clients[0].select(selectors.selectUser).id);
  const changes = await repository.listChanges(user.id, 0, 1000);
  const tokens = await Promise.all(clients.map(({ device }) => device.tokenStore.readToken()));
  const sessions = await Promise.all(
    tokens.map((token) => repository.findSession(computeSha256(token))),
  );

  return async function restoreBackup() {
    await repository.deleteUser(user.id);
    await repository.insertUser({ ...user, syncEpoch: randomUUID() });
    for (const session of sessions) await repository.insertSession(session);
    for (const { table, payloadJson, version } of changes) {
      if (table === 'users') continue;
      await repository.upsertRows(user.id, table, [JSON.parse(payloadJson)], {
        baseVersion: version - 1,
      });
    }
  };
}

async function startWithBackup() {
  const { first, second } = await startClientPair(server);
  const id = addDelivery(first);
  await syncInOrder(first, second);
  return { first, second, id, restoreBackup: await backUpAccount(first, second) };
}

describe('after the database is restored from a backup', () => {
  it('a device gives back what it synced since, and a stale device replaces none of it', async () => {
    const { first, second, id, restoreBackup } = await startWithBackup();
    first.actions.recordSkip(id, { newArrivalDate: '2027-04-10' });
    first.actions.recordReading(id, { remaining: 12 });
    first.actions.updateSettings({ bufferDays: 5 });
    await syncInOrder(first);
    const rowsBeforeRestore = await fetchServerRows(first);

    await restoreBackup();
    assert.deepEqual((await fetchServerRows(first)).ledgerEntries, []);
    await syncInOrder(first, second);

    assert.deepEqual(await fetchServerRows(first), rowsBeforeRestore);
    assert.deepEqual(getClientRows(second), rowsBeforeRestore);
  });

  it('an unsynced reading of a delivery that the backup lacks is stored', async () => {
    const { first, restoreBackup } = await startWithBackup();
    const newId = addDelivery(first);
    await syncInOrder(first);
    await restoreBackup();

    first.actions.recordReading(newId, { remaining: 12 });
    await syncInOrder(first);

    assert.equal((await fetchServerRows(first)).readings.length, 3);
    assert.deepEqual(first.select(selectors.selectRejections), []);
  });

  it('a later purchase is sent again before the deliveries that need it', async () => {
    const { first, restoreBackup } = await startWithBackup();
    await first.purchases.purchasePlan('monthly');
    [2, 3, 4].forEach(() => addDelivery(first));
    await syncInOrder(first);

    await restoreBackup();
    await syncInOrder(first);

    assert.equal((await fetchServerRows(first)).deliveries.length, 4);
  });
});
