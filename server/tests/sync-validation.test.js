import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { inspect } from 'node:util';
import { assertFailure } from './support/api-client.js';
import {
  createDelete,
  createDelivery,
  createLedgerEntry,
  createList,
  createReading,
  createSettings,
  createUpsert,
} from './support/factories.js';
import { describeOnEachRepository } from './support/suites.js';

const delivery = createDelivery();

const VALID_PAYLOADS = {
  deliveries: createDelivery(),
  readings: createReading(delivery),
  ledgerEntries: createLedgerEntry(delivery),
  users: createSettings(),
  quietChecks: { date: '2027-03-01', isQuiet: true },
};

const INVALID_VALUES = [
  ['deliveries', 'id', ['1', undefined]],
  ['deliveries', 'name', ['', '  ', 'a'.repeat(41), 'a\0b', 'a\ud800', null]],
  ['deliveries', 'unitLabel', ['a'.repeat(13)]],
  ['deliveries', 'packageQty', [0, 1_000_001, '30']],
  ['deliveries', 'intervalDays', [0, 366, 1.5]],
  ['deliveries', 'nextProcessDate', ['0000-01-01', '1999-12-31', '2027-02-29', '1 March']],
  ['deliveries', 'nextArrivalDate', ['2027-03-07', '2100-01-01']],
  ['deliveries', 'pricePerBox', [-1, 100_000_001]],
  ['deliveries', 'currency', ['US', 'U$D']],
  ['deliveries', 'assumedDailyUse', [0]],
  ['deliveries', 'leadDaysOverride', [31]],
  ['deliveries', 'status', ['late']],
  ['deliveries', 'intervalMonths', [13]],
  ['deliveries', 'anchorDay', [32]],
  ['deliveries', 'category', ['tea']],
  ['deliveries', 'retailerUrl', ['http://example.com', 'https://', 'https://example.com/\0']],
  ['deliveries', 'retailerUrl', [`https://example.com/${'a'.repeat(1981)}`]],
  ['deliveries', 'updatedAt', ['0000-01-01T00:00:00.000Z', '2100-01-01T00:00:00.000Z', 'now', 0]],
  ['readings', 'remaining', [-1, 10_000_001]],
  ['readings', 'takenAt', ['2027-03-01T09:00:00', '2027-02-30T09:00:00.000Z']],
  ['readings', 'takenAt', ['1970-01-01T00:00:00+01:00', '2099-12-31T23:00:00-01:00']],
  ['ledgerEntries', 'kind', ['pause']],
  ['ledgerEntries', 'daysDeferred', [0, 366]],
  ['ledgerEntries', 'valueSaved', [-1, 36_500_000_001]],
  ['users', 'bufferDays', [-1, 61]],
  ['users', 'defaultLeadDays', [31]],
  ['quietChecks', 'date', ['2027-13-01']],
];

describeOnEachRepository('validation of a batch', (context) => {
  let client;

  beforeEach(async () => {
    client = await context.api.signUp();
  });

  /** Pushes `operation` between two valid ones, checks that they apply, and returns its result. */
  async function pushInBatch(operation) {
    const { results } = await client.fetchData('POST /sync', {
      operations: [
        createUpsert('deliveries', delivery),
        operation,
        createUpsert('readings', createReading(delivery)),
      ],
    });
    assert.deepEqual(
      results.map(({ status }) => status),
      ['applied', 'rejected', 'applied'],
    );
    return results[1];
  }

  for (const [table, field, values] of INVALID_VALUES) {
    for (const value of values) {
      const label = inspect(value, { maxStringLength: 30 });

      it(`rejects only the operation with ${table}.${field} ${label}`, async () => {
        const payload = { ...VALID_PAYLOADS[table], [field]: value };

        const result = await pushInBatch(createUpsert(table, payload));

        assert.deepEqual([result.code, result.field], ['validation_failed', field]);
        assert.match(result.message, new RegExp(`^${field}: `));
      });
    }
  }

  for (const [description, operation, expectedField] of [
    ['an unknown table', createUpsert('sessions', {}), 'table'],
    ['an unknown op', { ...createDelete('readings', delivery), op: 'merge' }, 'op'],
    ['a delete of the user', createDelete('users', delivery), 'table'],
    ['a missing payload', createUpsert('readings'), 'payload'],
  ]) {
    it(`rejects only the operation with ${description}`, async () => {
      assert.equal((await pushInBatch(operation)).field, expectedField);
    });
  }

  it('rejects an operation that is not an object, with a null id', async () => {
    const { id, code } = await pushInBatch(null);

    assert.deepEqual([id, code], [null, 'validation_failed']);
  });

  for (const [description, operations] of [
    ['501 operations', createList(501, () => createDelete('readings', delivery))],
    ['operations that are not an array', {}],
  ]) {
    it(`refuses a request with ${description}`, async () => {
      const response = await client.sendRequest('POST /sync', { operations });

      assertFailure(response, 400, 'validation_failed');
      assert.equal(response.body.field, 'operations');
    });
  }
});
