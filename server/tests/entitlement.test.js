import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { fakePurchaseVerifier } from '../dev/fake-purchase-verifier.js';
import { assertFailure } from './support/api-client.js';
import { createReceipt, LATER_TIME } from './support/factories.js';
import { DAY_MS, describeOnEachRepository } from './support/suites.js';

const PAST_TIME = '2027-02-01T09:00:00.000Z';

function getEntitlement({ entitlement, entitlementExpiresAt }) {
  return [entitlement, entitlementExpiresAt];
}

describeOnEachRepository('PUT /account/entitlement', (context) => {
  let client;
  let subscriptionId;

  beforeEach(async () => {
    client = await context.api.signUp();
    subscriptionId = randomUUID();
  });

  it('grants pro until the expiry of a verified receipt', async () => {
    const user = await client.sendReceipt();

    assert.deepEqual(getEntitlement(user), ['pro', '2027-04-01T09:00:00.000Z']);
  });

  it("reaches the user's other devices without changing the settings' updatedAt", async () => {
    const otherDevice = await context.api.logIn(client.user.email);
    const { cursor } = await otherDevice.pullChanges();

    await client.sendReceipt();

    const [{ payload }] = (await otherDevice.pullChanges(cursor)).changes;
    assert.deepEqual([payload.entitlement, payload.updatedAt], ['pro', '2027-03-01T09:00:00.000Z']);
  });

  it('reports free from the instant of expiry', async () => {
    await client.sendReceipt();

    context.advanceClock(31 * DAY_MS);

    const { user } = await client.exportAccount();
    assert.deepEqual(getEntitlement(user), ['free', '2027-04-01T09:00:00.000Z']);
  });

  for (const [description, secondReceipt, expected] of [
    [
      'extends the entitlement on a renewal',
      { issuedAt: LATER_TIME, expiresAt: '2027-05-01T09:00:00.000Z' },
      ['pro', '2027-05-01T09:00:00.000Z'],
    ],
    [
      "ends the entitlement on the same subscription's newer, expired receipt",
      { issuedAt: LATER_TIME, expiresAt: PAST_TIME },
      ['free', '2027-02-01T09:00:00.000Z'],
    ],
    [
      "ignores the same subscription's older receipt",
      { issuedAt: PAST_TIME, expiresAt: PAST_TIME },
      ['pro', '2027-04-01T09:00:00.000Z'],
    ],
    [
      "keeps the entitlement on another subscription's newer, expired receipt",
      { subscriptionId: 'other', issuedAt: LATER_TIME, expiresAt: PAST_TIME },
      ['pro', '2027-04-01T09:00:00.000Z'],
    ],
  ]) {
    it(description, async () => {
      await client.sendReceipt({ subscriptionId });

      const user = await client.sendReceipt({ subscriptionId, ...secondReceipt });

      assert.deepEqual(getEntitlement(user), expected);
    });
  }

  it('does not restore an ended subscription on a replay of its first receipt', async () => {
    await client.sendReceipt({ subscriptionId });
    await client.sendReceipt({ subscriptionId, issuedAt: LATER_TIME, expiresAt: PAST_TIME });

    const user = await client.sendReceipt({ subscriptionId });

    assert.equal(user.entitlement, 'free');
  });

  it('refuses a receipt that the verifier does not accept', async () => {
    const response = await client.sendRequest('PUT /account/entitlement', {
      receipt: 'unsigned',
      entitlement: 'pro',
    });

    assertFailure(response, 400, 'receipt_invalid');
    assert.equal((await client.exportAccount()).user.entitlement, 'free');
  });

  it('answers 503 when the verifier throws', async (test) => {
    test.mock.method(fakePurchaseVerifier, 'verifyReceipt', async () => {
      throw new Error('Store request timed out');
    });

    const response = await client.sendRequest('PUT /account/entitlement', {
      receipt: createReceipt(),
    });

    assertFailure(response, 503, 'service_unavailable');
  });

  it('gives a receipt to one of two accounts that send it concurrently', async () => {
    const clients = [client, await context.api.signUp()];
    const receipt = createReceipt();

    const responses = await Promise.all(
      clients.map((each) => each.sendRequest('PUT /account/entitlement', { receipt })),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });
});
