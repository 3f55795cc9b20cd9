import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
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

const BATCH_SIZE = 500;
const delivery = createDelivery();

describeOnEachRepository('account limits', (context) => {
  for (const [limitLabel, table, addedRowCount, createRow] of [
    ['1,000 deliveries', 'deliveries', 999, () => createDelivery()],
    ['5,000 readings of a delivery', 'readings', 5000, () => createReading(delivery)],
    ['20,000 ledger entries', 'ledgerEntries', 20_000, () => createLedgerEntry(delivery)],
  ]) {
    describe(`at ${limitLabel}`, () => {
      const rows = createList(addedRowCount, createRow);
      let client;

      function pushRows(batch) {
        return client.pushOperations(batch.map((row) => createUpsert(table, row)));
      }

      // Each test leaves the account at the limit, so they share it.
      before(async () => {
        client = await context.api.signUp();
        await client.sendReceipt();
        await client.pushOperations([createUpsert('deliveries', delivery)]);
        for (let offset = 0; offset < rows.length; offset += BATCH_SIZE) {
          await pushRows(rows.slice(offset, offset + BATCH_SIZE));
        }
      });

      it('rejects one more row', async () => {
        assert.deepEqual(await pushRows([createRow()]), ['limit_exceeded']);
      });

      it('acknowledges a replay of the last row as stale', async () => {
        assert.deepEqual(await pushRows([rows.at(-1)]), ['stale']);
      });

      it('allows an edit', async () => {
        assert.deepEqual(await pushRows([editRow(rows[0])]), ['applied']);
      });

      it('allows one new row for each delete of the batch', async () => {
        const outcomes = await client.pushOperations([
          createUpsert(table, createRow()),
          createUpsert(table, createRow()),
          createDelete(table, rows[1]),
        ]);

        assert.deepEqual(outcomes, ['applied', 'limit_exceeded', 'applied']);
      });
    });
  }
});
