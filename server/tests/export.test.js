import assert from 'node:assert/strict';
import { it } from 'node:test';
import {
  createDelivery,
  createLedgerEntry,
  createReading,
  createUpsert,
  createUpsertOfEachTable,
  LATER_TIME,
} from './support/factories.js';
import { describeOnEachRepository } from './support/suites.js';

describeOnEachRepository('GET /export', (context) => {
  it('returns a complete file for an empty account', async () => {
    const client = await context.api.signUp();

    assert.deepEqual(await client.exportAccount(), {
      formatVersion: 1,
      exportedAt: '2027-03-01T09:00:00.000Z',
      user: client.user,
      deliveries: [],
      readings: [],
      ledgerEntries: [],
    });
  });

  it('returns every row, with readings by delivery and then takenAt', async () => {
    const client = await context.api.signUp();
    const [coffee, razors, tea] = ['Coffee', 'Razors', 'Tea'].map((name, index) =>
      createDelivery({ name, createdAt: `2027-01-0${index + 1}T00:00:00.000Z` }),
    );
    await client.pushOperations([
      ...[tea, razors, coffee].map((delivery) => createUpsert('deliveries', delivery)),
      createUpsert('readings', createReading(tea, { remaining: 3 })),
      createUpsert('readings', createReading(coffee, { remaining: 2, takenAt: LATER_TIME })),
      createUpsert('readings', createReading(coffee, { remaining: 1 })),
      createUpsert('ledgerEntries', createLedgerEntry(tea)),
    ]);

    const { deliveries, readings, ledgerEntries } = await client.exportAccount();

    assert.deepEqual(
      deliveries.map(({ name }) => name),
      ['Coffee', 'Razors', 'Tea'],
    );
    assert.deepEqual(
      readings.map(({ remaining }) => remaining),
      [1, 2, 3],
    );
    assert.deepEqual(
      ledgerEntries.map(({ deliveryName }) => deliveryName),
      ['Tea'],
    );
  });

  it('closes the connection rather than finish a file with readings missing', async (test) => {
    const client = await context.api.signUp();
    await client.pushOperations(createUpsertOfEachTable());
    test.mock.method(context.server.repository, 'listReadings', async () => {
      throw new Error('Query failed');
    });

    await assert.rejects(client.exportAccount(), { code: 'ECONNRESET' });
  });
});
