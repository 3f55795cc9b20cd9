import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { assertFailure, createApiClient } from './support/api-client.js';
import {
  createDelete,
  createLedgerEntry,
  createReading,
  createReceipt,
  createSettings,
  createUpsert,
  createUpsertOfEachTable,
  editRow,
  LATER_TIME,
  PASSWORD,
} from './support/factories.js';
import { describeOnEachRepository } from './support/suites.js';

describeOnEachRepository('routes that take a token', (context) => {
  for (const route of [
    'POST /auth/logout',
    'GET /sync',
    'POST /sync',
    'GET /export',
    'PUT /account/password',
    'PUT /account/entitlement',
    'DELETE /account',
  ]) {
    it(`${route} refuses a missing token`, async () => {
      assertFailure(await context.api.sendRequest(route), 401, 'unauthorized');
    });

    it(`${route} refuses an unknown token`, async () => {
      const client = createApiClient(context.server.url, 'unknown-token');

      assertFailure(await client.sendRequest(route), 401, 'unauthorized');
    });
  }
});

describeOnEachRepository("another user's rows", (context) => {
  const ownerOperations = createUpsertOfEachTable();
  const ownerDelivery = ownerOperations[0].payload;
  let owner;
  let ownerFields;
  let ownerChanges;
  let client;

  beforeEach(async () => {
    owner = await context.api.signUp();
    await owner.sendReceipt({ subscriptionId: owner.user.id });
    await owner.pushOperations(ownerOperations);
    ownerChanges = await owner.pullChanges();
    ownerFields = { userId: owner.user.id, email: owner.user.email };
    client = await context.api.signUp();
  });

  async function assertOwnerUnchanged() {
    assert.deepEqual(await owner.pullChanges(), ownerChanges);
  }

  it('are not in GET /sync', async () => {
    const { changes } = await client.fetchData('GET /sync', { since: '0', ...ownerFields });

    assert.deepEqual(changes, [{ op: 'upsert', table: 'users', payload: client.user }]);
  });

  it("cannot be pulled with the owner's cursor", async () => {
    const response = await client.sendRequest('GET /sync', { since: ownerChanges.cursor });

    assertFailure(response, 409, 'cursor_invalid');
  });

  it('are not in GET /export, even under a delivery with the same id', async () => {
    await client.pushOperations([createUpsert('deliveries', ownerDelivery)]);

    const { deliveries, readings, ledgerEntries } = await client.fetchData(
      'GET /export',
      ownerFields,
    );

    assert.deepEqual(
      deliveries.map(({ userId }) => userId),
      [client.user.id],
    );
    assert.deepEqual([readings, ledgerEntries], [[], []]);
  });

  it('are not changed by upserts with the same ids', async () => {
    await client.pushOperations([
      ...ownerOperations.map(({ table, payload }) =>
        createUpsert(table, editRow(payload, ownerFields)),
      ),
      createUpsert('users', createSettings({ id: owner.user.id, ...ownerFields })),
      createUpsert('quietChecks', { date: '2027-03-01', isQuiet: true, ...ownerFields }),
    ]);

    await assertOwnerUnchanged();
  });

  it('are neither deleted nor blocked by deletes with the same ids', async () => {
    await client.pushOperations(
      ownerOperations.map(({ table, payload }) => createDelete(table, payload)),
    );

    await assertOwnerUnchanged();
    const edit = createUpsert('deliveries', editRow(ownerDelivery));
    assert.deepEqual(await owner.pushOperations([edit]), ['applied']);
  });

  it('are not deleted with a delivery that has the same id', async () => {
    await client.pushOperations([createUpsert('deliveries', ownerDelivery)]);

    await client.pushOperations([createDelete('deliveries', ownerDelivery)]);

    await assertOwnerUnchanged();
  });

  it('cannot be referenced by a reading, or named through a ledger entry', async () => {
    const outcomes = await client.pushOperations([
      createUpsert('readings', createReading(ownerDelivery)),
      createUpsert('ledgerEntries', createLedgerEntry(ownerDelivery, { deliveryName: undefined })),
    ]);

    assert.deepEqual(outcomes, ['delivery_unknown', 'delivery_unknown']);
  });

  it("are not changed by PUT /account/entitlement with the owner's subscription", async () => {
    const receipt = createReceipt({ subscriptionId: owner.user.id, issuedAt: LATER_TIME });

    const response = await client.sendRequest('PUT /account/entitlement', {
      receipt,
      ...ownerFields,
    });

    assertFailure(response, 409, 'receipt_in_use');
    await assertOwnerUnchanged();
  });

  it('are not changed by PUT /account/password', async () => {
    await client.fetchData('PUT /account/password', {
      password: 'new password',
      currentPassword: PASSWORD,
      ...ownerFields,
    });

    await assertOwnerUnchanged();
    assert.equal((await context.api.logIn(owner.user.email)).user.id, owner.user.id);
  });

  for (const route of ['POST /auth/logout', 'DELETE /account']) {
    it(`are not deleted by ${route}`, async () => {
      await client.fetchData(route, ownerFields);

      await assertOwnerUnchanged();
    });
  }
});
