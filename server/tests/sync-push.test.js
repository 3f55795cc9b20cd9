import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import {
  createDelete,
  createDelivery,
  createLedgerEntry,
  createReading,
  createUpsert,
  createUpsertOfEachTable,
  editRow,
} from './support/factories.js';
import { describeOnEachRepository } from './support/suites.js';

describeOnEachRepository('POST /sync', (context) => {
  let client;
  let delivery;

  beforeEach(async () => {
    client = await context.api.signUp();
    delivery = createDelivery();
    await client.pushOperations([createUpsert('deliveries', delivery)]);
  });

  async function listValues(table, field) {
    return (await client.exportAccount())[table].map((row) => row[field]);
  }

  describe('upserts', () => {
    it("answers with each operation's id, in order", async () => {
      const operations = [
        { ...createUpsert('readings', createReading(delivery)), id: 'first' },
        { ...createUpsert('deliveries', delivery), id: 'second' },
      ];

      const { results } = await client.fetchData('POST /sync', { operations });

      assert.deepEqual(results, [
        { id: 'first', status: 'applied' },
        { id: 'second', status: 'stale' },
      ]);
    });

    for (const [description, updatedAt, expectedOutcome, expectedName] of [
      ['applies a later updatedAt', '2027-03-01T09:00:00.001Z', 'applied', 'Tea'],
      ['keeps the stored row on a tie', '2027-03-01T09:00:00.000Z', 'stale', 'Coffee'],
      ['recognizes a tie written without milliseconds', '2027-03-01T09:00:00Z', 'stale', 'Coffee'],
      ['recognizes a tie written with an offset', '2027-03-01T11:00:00+02:00', 'stale', 'Coffee'],
      ['ignores an earlier updatedAt', '2027-03-01T08:59:59.999Z', 'stale', 'Coffee'],
    ]) {
      it(description, async () => {
        const edit = editRow(delivery, { name: 'Tea', updatedAt });

        const outcomes = await client.pushOperations([createUpsert('deliveries', edit)]);

        assert.deepEqual(outcomes, [expectedOutcome]);
        assert.deepEqual(await listValues('deliveries', 'name'), [expectedName]);
      });
    }

    it('writes nothing on a replay of a batch', async () => {
      const operations = [...createUpsertOfEachTable(), createDelete('deliveries', delivery)];
      await client.pushOperations(operations);
      const { cursor } = await client.pullChanges();

      const outcomes = await client.pushOperations(operations);

      assert.deepEqual(outcomes, ['stale', 'stale', 'stale', 'stale']);
      assert.deepEqual((await client.pullChanges(cursor)).changes, []);
    });

    it("applies only the newest of a batch's upserts of one row", async () => {
      const outcomes = await client.pushOperations(
        ['10', '12', '11'].map((hour) =>
          createUpsert(
            'deliveries',
            editRow(delivery, { name: hour, updatedAt: `2027-03-01T${hour}:00:00.000Z` }),
          ),
        ),
      );

      assert.deepEqual(outcomes, ['stale', 'applied', 'stale']);
      assert.deepEqual(await listValues('deliveries', 'name'), ['12']);
    });

    it('applies an edit and a new row of one table in the same batch', async () => {
      const outcomes = await client.pushOperations([
        createUpsert('deliveries', editRow(delivery, { name: 'Tea' })),
        createUpsert('deliveries', createDelivery()),
      ]);

      assert.deepEqual(outcomes, ['applied', 'applied']);
    });

    it('treats one id in two letter cases as one row', async () => {
      const reading = createReading(delivery, { id: 'abcdef00-0000-4000-8000-000000000000' });

      const outcomes = await client.pushOperations([
        createUpsert('readings', reading),
        createUpsert('readings', editRow(reading, { id: reading.id.toUpperCase() })),
      ]);

      assert.deepEqual(outcomes, ['stale', 'applied']);
      assert.deepEqual(await listValues('readings', 'id'), [reading.id]);
    });

    it("keeps a delivery's first createdAt", async () => {
      const edit = editRow(delivery, { createdAt: '2030-01-01T00:00:00.000Z' });

      await client.pushOperations([createUpsert('deliveries', edit)]);

      assert.deepEqual(await listValues('deliveries', 'createdAt'), ['2027-03-01T09:00:00.000Z']);
    });
  });

  describe('deletes', () => {
    for (const table of ['deliveries', 'readings', 'ledgerEntries']) {
      it(`lets no later upsert restore a deleted row of ${table}`, async () => {
        const operations = createUpsertOfEachTable(delivery);
        const row = operations.find((operation) => operation.table === table).payload;
        await client.pushOperations(operations);
        await client.pushOperations([createDelete(table, row)]);

        const outcomes = await client.pushOperations([createUpsert(table, editRow(row))]);

        assert.deepEqual(outcomes, ['stale']);
        assert.deepEqual(await listValues(table, 'id'), []);
      });
    }

    it('prefers a delete to the upserts of the same batch', async () => {
      const outcomes = await client.pushOperations([
        createUpsert('deliveries', editRow(delivery)),
        createDelete('deliveries', delivery),
        createUpsert('deliveries', editRow(delivery, { updatedAt: '2028-01-01T00:00:00.000Z' })),
      ]);

      assert.deepEqual(outcomes, ['stale', 'applied', 'stale']);
      assert.deepEqual(await listValues('deliveries', 'id'), []);
    });

    it('keeps a row deleted when its first upsert arrives after the delete', async () => {
      const reading = createReading(delivery);
      await client.pushOperations([createDelete('readings', reading)]);

      assert.deepEqual(await client.pushOperations([createUpsert('readings', reading)]), ['stale']);
    });

    it("deletes a delivery's readings and keeps its ledger entries", async () => {
      await client.pushOperations(createUpsertOfEachTable(delivery));

      await client.pushOperations([createDelete('deliveries', delivery)]);

      const { changes } = await client.pullChanges();
      assert.deepEqual(
        changes.map(({ op, table }) => `${op} ${table}`),
        ['upsert users', 'upsert ledgerEntries', 'delete deliveries'],
      );
    });
  });

  describe('readings', () => {
    it('applies a reading that precedes its delivery in the batch', async () => {
      const outcomes = await client.pushOperations(createUpsertOfEachTable().reverse());

      assert.deepEqual(outcomes, ['applied', 'applied', 'applied']);
    });

    it('updates a reading', async () => {
      const reading = createReading(delivery);
      await client.pushOperations([createUpsert('readings', reading)]);

      await client.pushOperations([createUpsert('readings', editRow(reading, { remaining: 12 }))]);

      assert.deepEqual(await listValues('readings', 'remaining'), [12]);
    });

    it('acknowledges a reading of a deleted delivery as stale', async () => {
      await client.pushOperations([createDelete('deliveries', delivery)]);

      const operation = createUpsert('readings', createReading(delivery));

      assert.deepEqual(await client.pushOperations([operation]), ['stale']);
    });

    it('rejects a reading of an unknown delivery', async () => {
      const operation = createUpsert('readings', createReading(createDelivery()));

      assert.deepEqual(await client.pushOperations([operation]), ['delivery_unknown']);
    });

    it('rejects a move to another delivery', async () => {
      const reading = createReading(delivery);
      const otherDelivery = createDelivery();
      await client.pushOperations([
        createUpsert('readings', reading),
        createUpsert('deliveries', otherDelivery),
      ]);

      const operation = createUpsert(
        'readings',
        editRow(reading, { deliveryId: otherDelivery.id }),
      );

      assert.deepEqual(await client.pushOperations([operation]), ['validation_failed']);
    });
  });

  describe('ledger entries', () => {
    function createIncompleteUpsert(entryDelivery) {
      const omittedFields = { deliveryName: undefined, currency: undefined };
      return createUpsert('ledgerEntries', createLedgerEntry(entryDelivery, omittedFields));
    }

    it('copies an omitted deliveryName and currency from the delivery', async () => {
      await client.pushOperations([createIncompleteUpsert(delivery)]);

      const [entry] = (await client.exportAccount()).ledgerEntries;
      assert.deepEqual([entry.deliveryName, entry.currency], ['Coffee', 'USD']);
    });

    it('copies them from a delivery that the same batch deletes', async () => {
      await client.pushOperations([
        createIncompleteUpsert(delivery),
        createDelete('deliveries', delivery),
      ]);

      assert.deepEqual(await listValues('ledgerEntries', 'deliveryName'), ['Coffee']);
    });

    it('keeps the stored currency when an update omits it', async () => {
      const entry = createLedgerEntry(delivery, { currency: 'EUR' });
      await client.pushOperations([createUpsert('ledgerEntries', entry)]);

      const edit = editRow(entry, { valueSaved: 30, currency: undefined });
      await client.pushOperations([createUpsert('ledgerEntries', edit)]);

      const [{ valueSaved, currency }] = (await client.exportAccount()).ledgerEntries;
      assert.deepEqual([valueSaved, currency], [30, 'EUR']);
    });

    it('applies a complete entry of a deleted or unknown delivery', async () => {
      await client.pushOperations([createDelete('deliveries', delivery)]);

      const outcomes = await client.pushOperations([
        createUpsert('ledgerEntries', createLedgerEntry(delivery)),
        createUpsert('ledgerEntries', createLedgerEntry(createDelivery())),
      ]);

      assert.deepEqual(outcomes, ['applied', 'applied']);
    });

    it('rejects an incomplete entry of an unknown delivery', async () => {
      const outcomes = await client.pushOperations([createIncompleteUpsert(createDelivery())]);

      assert.deepEqual(outcomes, ['delivery_unknown']);
    });
  });
});
