import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { assertFailure } from './support/api-client.js';
import {
  createDelete,
  createDelivery,
  createLedgerEntry,
  createList,
  createReading,
  createUpsert,
  editRow,
} from './support/factories.js';
import { describeOnEachRepository } from './support/suites.js';

const OPTIONAL_FIELDS = {
  assumedDailyUse: 0.30000000000000004,
  leadDaysOverride: 0,
  intervalMonths: 1,
  anchorDay: 31,
  pausedAt: '2027-03-01T23:59:59.999Z',
  keptProcessDate: '2027-03-08',
  scheduledTransitDays: 2,
  unitChangedAt: '2027-02-01T08:00:00.000Z',
  category: 'petFood',
  retailerUrl: 'https://example.com/subscriptions?id=1&name=café',
};

describeOnEachRepository('GET /sync', (context) => {
  let client;
  let delivery;
  let cursor;

  beforeEach(async () => {
    client = await context.api.signUp();
    delivery = createDelivery();
    await client.pushOperations([createUpsert('deliveries', delivery)]);
    ({ cursor } = await client.pullChanges());
  });

  async function pushAndPullRow(table, row) {
    await client.pushOperations([createUpsert(table, row)]);
    return (await client.pullChanges(cursor)).changes[0].payload;
  }

  function pushReadings(count) {
    return client.pushOperations(
      createList(count, () => createUpsert('readings', createReading(delivery))),
    );
  }

  it('returns the user in the first pull of a new account', async () => {
    const newClient = await context.api.signUp();

    const { changes } = await newClient.pullChanges('0');

    assert.deepEqual(changes, [{ op: 'upsert', table: 'users', payload: newClient.user }]);
  });

  it('returns the same cursor when nothing changed', async () => {
    assert.deepEqual(await client.pullChanges(cursor), { changes: [], cursor, hasMore: false });
  });

  it('returns a delivery exactly as it was sent', async () => {
    const sent = createDelivery({ name: `Café ☕ "dark"'); --\\ 🐕`, ...OPTIONAL_FIELDS });

    assert.deepEqual(await pushAndPullRow('deliveries', sent), { ...sent, userId: client.user.id });
  });

  it('returns null for each omitted optional field', async () => {
    const pulled = await pushAndPullRow('deliveries', createDelivery());

    for (const field of Object.keys(OPTIONAL_FIELDS)) assert.equal(pulled[field], null, field);
  });

  it('does not return an unknown field', async () => {
    const reading = createReading(delivery);

    assert.deepEqual(await pushAndPullRow('readings', { ...reading, note: 'extra' }), reading);
  });

  for (const remaining of [16.333333333333332, 0, 1e-7, 5e-324, 10_000_000]) {
    it(`returns a reading of ${remaining} exactly`, async () => {
      const reading = createReading(delivery, { remaining });

      assert.deepEqual(await pushAndPullRow('readings', reading), reading);
    });
  }

  for (const takenAt of ['2027-03-01T10:00:00+02:00', '2027-03-01T08:00:00.000400+00:00']) {
    it(`returns the instant ${takenAt} in UTC, with milliseconds`, async () => {
      const pulled = await pushAndPullRow('readings', createReading(delivery, { takenAt }));

      assert.equal(pulled.takenAt, '2027-03-01T08:00:00.000Z');
    });
  }

  it('returns a ledger entry exactly as it was sent', async () => {
    const sent = createLedgerEntry(delivery, {
      kind: 'defer',
      daysDeferred: 365,
      valueSaved: 36_499_999_999.99,
    });

    assert.deepEqual(await pushAndPullRow('ledgerEntries', sent), {
      ...sent,
      userId: client.user.id,
    });
  });

  it('returns only the id of a deleted row', async () => {
    await client.pushOperations([
      { id: '1', op: 'delete', table: 'deliveries', payload: delivery },
    ]);

    const { changes } = await client.pullChanges(cursor);

    assert.deepEqual(changes, [
      { op: 'delete', table: 'deliveries', payload: { id: delivery.id } },
    ]);
  });

  it('returns a write that follows a batch of several deletes', async () => {
    await client.pushOperations(createList(2, () => createDelete('deliveries', createDelivery())));
    ({ cursor } = await client.pullChanges(cursor));
    const reading = createReading(delivery);

    assert.deepEqual(await pushAndPullRow('readings', reading), reading);
  });

  it('orders changes by write, across tables', async () => {
    await pushReadings(1);
    await client.pushOperations([createUpsert('deliveries', editRow(delivery))]);
    await pushReadings(1);

    const { changes } = await client.pullChanges(cursor);

    assert.deepEqual(
      changes.map(({ table }) => table),
      ['readings', 'deliveries', 'readings'],
    );
  });

  it('reports no further page after exactly 1,000 changes', async () => {
    await Promise.all([500, 500].map(pushReadings));

    assert.equal((await client.pullChanges(cursor)).hasMore, false);
  });

  it('returns 1,001 concurrently pushed changes once each, in two pages', async () => {
    await Promise.all([500, 500, 1].map(pushReadings));

    const firstPage = await client.pullChanges(cursor);
    const lastPage = await client.pullChanges(firstPage.cursor);

    assert.deepEqual([firstPage.changes.length, firstPage.hasMore], [1000, true]);
    assert.deepEqual([lastPage.changes.length, lastPage.hasMore], [1, false]);
    const ids = [...firstPage.changes, ...lastPage.changes].map(({ payload }) => payload.id);
    assert.equal(new Set(ids).size, 1001);
  });

  for (const [description, alterCursor] of [
    ['above sync_version', (current) => `${current}0`],
    ['from another epoch', () => '00000000-0000-4000-8000-000000000000.1'],
    ['that is a timestamp', () => '2027-03-01T09:00:00.000Z'],
  ]) {
    it(`refuses a cursor ${description}`, async () => {
      const response = await client.sendRequest('GET /sync', { since: alterCursor(cursor) });

      assertFailure(response, 409, 'cursor_invalid');
    });
  }
});
