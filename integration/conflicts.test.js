import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fixtures, selectors } from './support/app-modules.js';
import {
  addDelivery,
  fetchServerRows,
  setUpServer,
  startClientPair,
  syncInOrder,
} from './support/clients.js';

const { selectDeliveries, selectRejections } = selectors;

const server = setUpServer();

const listRejectionCodes = (client) => client.select(selectRejections).map(({ code }) => code);

it('drops the offline edits of a delivery that another device deleted', async () => {
  const { first, second } = await startClientPair(server);
  const id = addDelivery(first);
  await syncInOrder(first, second);
  first.actions.deleteDelivery(id);
  await syncInOrder(first);

  second.actions.recordArrival(id, { arrivalDate: '2027-03-01', remainingBeforeArrival: 1 });
  await syncInOrder(second);

  assert.deepEqual(second.select(selectDeliveries), []);
  assert.deepEqual(listRejectionCodes(second), []);
});

it('counts a quiet day once when two offline devices check it', async () => {
  const { first, second } = await startClientPair(server);
  addDelivery(first, { remaining: 12 });
  await syncInOrder(first, second);
  for (const client of [first, second]) {
    client.setOffline(true);
    await client.runBackgroundRefresh();
    assert.equal(client.select(selectors.selectUser).quietDaysCount, 1);
    client.setOffline(false);
  }

  await syncInOrder(first, second);

  assert.equal(second.select(selectors.selectUser).quietDaysCount, 1);
});

it('sends the outbox after a password change elsewhere ended the session', async () => {
  const { first, second, credentials } = await startClientPair(server);
  const password = 'another-password';
  await first.account.changePassword({ password, currentPassword: credentials.password });
  addDelivery(second);
  await second.sync.syncNow();
  assert.equal(second.select(selectors.selectSessionStatus), 'signedOut');

  await second.account.signIn({ email: credentials.email, password });
  await syncInOrder(second, first);

  assert.equal(first.select(selectDeliveries).length, 1);
});

describe('when two devices each add a third delivery on the free tier', () => {
  async function exceedFreeLimit(clientOptions) {
    const { first, second } = await startClientPair(server, clientOptions);
    addDelivery(first);
    addDelivery(first);
    await syncInOrder(first, second);
    addDelivery(first);
    await syncInOrder(first);
    addDelivery(second);
    await syncInOrder(second);
    return second;
  }

  it('flags the later one and its reading', async () => {
    const client = await exceedFreeLimit();

    assert.deepEqual(listRejectionCodes(client), ['free_limit_reached', 'delivery_unknown']);
  });

  it('gives the reading’s reason in the user’s words', async () => {
    const client = await exceedFreeLimit();

    assert.equal(
      client.select(selectRejections)[1].message,
      'Its delivery isn’t in your account yet. It will be saved together with the delivery.',
    );
  });

  it('keeps the accepted ones editable when the rejected one is older', async () => {
    const client = await exceedFreeLimit({ secondClock: new Date('2027-03-01T07:00') });

    const [{ deliveryId }] = client.select(selectRejections);
    assert.deepEqual([...client.select(selectors.selectReadOnlyDeliveryIds)], [deliveryId]);
  });

  it('stores both after a purchase and one retry', async () => {
    const client = await exceedFreeLimit();
    await client.purchases.purchasePlan('monthly');

    client.actions.retryRejection(client.select(selectRejections)[0].id);
    await syncInOrder(client);

    const { deliveries, readings } = await fetchServerRows(client);
    assert.deepEqual([deliveries.length, readings.length], [4, 4]);
  });
});

it('adds a file once when a second device imports it before it has pulled', async () => {
  const { first, second } = await startClientPair(server);

  for (const client of [first, second]) {
    client.device.files.setPickedText(fixtures.createExportText());
    await client.dataTransfer.applyImport(await client.dataTransfer.pickImport());
    await syncInOrder(client);
  }

  assert.equal((await fetchServerRows(first)).deliveries.length, 1);
});

it('flags an offline edit of a delivery that a downgrade made read-only', async () => {
  const { first, second } = await startClientPair(server);
  await first.purchases.purchasePlan('monthly');
  [1, 2, 3, 4].forEach(() => addDelivery(first));
  await syncInOrder(first, second);
  first.device.billing.expireSubscription();
  await first.runBackgroundRefresh();

  second.actions.keepBox(second.select(selectDeliveries)[3].id);
  await syncInOrder(second);

  assert.deepEqual(listRejectionCodes(second), ['delivery_read_only']);
});
