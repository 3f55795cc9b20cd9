import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import {
  createDelete,
  createDelivery,
  createList,
  createUpsert,
  createUpsertOfEachTable,
  editRow,
} from './support/factories.js';
import { DAY_MS, describeOnEachRepository } from './support/suites.js';

function pushDeliveries(client, deliveries) {
  return client.pushOperations(deliveries.map((delivery) => createUpsert('deliveries', delivery)));
}

function createDeliveries(count) {
  return createList(count, () => createDelivery());
}

describeOnEachRepository('the free limit', (context) => {
  let client;
  let deliveries;

  beforeEach(async () => {
    client = await context.api.signUp();
    deliveries = createDeliveries(3);
    await pushDeliveries(client, deliveries);
  });

  it('rejects a fourth delivery', async () => {
    assert.deepEqual(await pushDeliveries(client, createDeliveries(1)), ['free_limit_reached']);
    assert.equal((await client.exportAccount()).deliveries.length, 3);
  });

  it('acknowledges no version of a rejected delivery', async () => {
    const delivery = createDelivery();

    const outcomes = await pushDeliveries(client, [delivery, editRow(delivery)]);

    assert.deepEqual(outcomes, ['free_limit_reached', 'free_limit_reached']);
  });

  it('allows an edit at the limit', async () => {
    assert.deepEqual(await pushDeliveries(client, [editRow(deliveries[2])]), ['applied']);
  });

  it("counts after the batch's deletes", async () => {
    const outcomes = await client.pushOperations([
      createUpsert('deliveries', createDelivery()),
      createUpsert('deliveries', createDelivery()),
      createDelete('deliveries', deliveries[0]),
    ]);

    assert.deepEqual(outcomes, ['applied', 'free_limit_reached', 'applied']);
  });

  it('holds when several devices add a third delivery concurrently', async () => {
    await client.pushOperations([createDelete('deliveries', deliveries[0])]);
    const devices = await Promise.all(createList(6, () => context.api.logIn(client.user.email)));

    await Promise.all(devices.map((device) => pushDeliveries(device, createDeliveries(1))));

    assert.equal((await client.exportAccount()).deliveries.length, 3);
  });

  it('accepts the rejected delivery after a purchase', async () => {
    const delivery = createDelivery();
    await pushDeliveries(client, [delivery]);

    await client.sendReceipt();

    assert.deepEqual(await pushDeliveries(client, [delivery]), ['applied']);
  });
});

describeOnEachRepository('after a downgrade', (context) => {
  // The third and the fourth have the same createdAt, so their ids decide.
  const [first, second, third, fourth] = [
    ['f', '2027-01-01'],
    ['e', '2027-01-02'],
    ['1', '2027-01-03'],
    ['a', '2027-01-03'],
  ].map(([idPrefix, date]) =>
    createDelivery({
      id: `${idPrefix}0000000-0000-4000-8000-000000000000`,
      createdAt: `${date}T00:00:00.000Z`,
    }),
  );
  const fourthOperations = createUpsertOfEachTable(fourth);
  let client;

  beforeEach(async () => {
    client = await context.api.signUp();
    await client.sendReceipt();
    await client.pushOperations(fourthOperations);
    await pushDeliveries(client, [third, second, first]);
    context.advanceClock(31 * DAY_MS);
  });

  it('keeps the three oldest deliveries editable', async () => {
    const operations = [first, second, third].flatMap((delivery) =>
      createUpsertOfEachTable(editRow(delivery)),
    );

    assert.deepEqual(await client.pushOperations(operations), Array(9).fill('applied'));
  });

  it('rejects an edit, a reading and a ledger entry of a newer delivery', async () => {
    const outcomes = await client.pushOperations(createUpsertOfEachTable(editRow(fourth)));

    assert.deepEqual(outcomes, ['delivery_read_only', 'delivery_read_only', 'delivery_read_only']);
  });

  it('rejects an edit that backdates a read-only delivery', async () => {
    const edit = editRow(fourth, { createdAt: '2020-01-01T00:00:00.000Z' });

    assert.deepEqual(await pushDeliveries(client, [edit]), ['delivery_read_only']);
  });

  it('rejects a new delivery', async () => {
    assert.deepEqual(await pushDeliveries(client, createDeliveries(1)), ['free_limit_reached']);
  });

  it("acknowledges a replay of a read-only delivery's rows as stale", async () => {
    assert.deepEqual(await client.pushOperations(fourthOperations), ['stale', 'stale', 'stale']);
  });

  it('exports every delivery', async () => {
    assert.equal((await client.exportAccount()).deliveries.length, 4);
  });

  it('deletes a read-only delivery', async () => {
    assert.deepEqual(await client.pushOperations([createDelete('deliveries', fourth)]), [
      'applied',
    ]);
  });

  it('makes the fourth delivery editable when an older one is deleted', async () => {
    const outcomes = await client.pushOperations([
      createUpsert('deliveries', editRow(fourth)),
      createDelete('deliveries', first),
    ]);

    assert.deepEqual(outcomes, ['applied', 'applied']);
  });
});
