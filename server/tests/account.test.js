import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertFailure } from './support/api-client.js';
import { createUpsertOfEachTable, PASSWORD } from './support/factories.js';
import { DAY_MS, describeOnEachRepository, MINUTE_MS } from './support/suites.js';

function sendPasswordChange(client, currentPassword) {
  return client.sendRequest('PUT /account/password', { password: 'new password', currentPassword });
}

describeOnEachRepository('PUT /account/password', (context) => {
  async function getLoginStatus({ email }, password) {
    return (await context.api.sendRequest('POST /auth/login', { email, password })).status;
  }

  async function signInByCode({ email }) {
    return context.api.verifyCode({ ...(await context.requestCode(email)), password: PASSWORD });
  }

  it('replaces the password', async () => {
    const client = await context.api.signUp();

    await sendPasswordChange(client, PASSWORD);

    assert.equal(await getLoginStatus(client.user, 'new password'), 200);
    assert.equal(await getLoginStatus(client.user, PASSWORD), 401);
  });

  it('ends only the other sessions', async () => {
    const client = await context.api.signUp();
    const otherDevice = await context.api.logIn(client.user.email);

    await sendPasswordChange(client, PASSWORD);

    assert.equal(await client.isAuthorized(), true);
    assert.equal(await otherDevice.isAuthorized(), false);
  });

  it('refuses an incorrect currentPassword', async () => {
    const client = await context.api.signUp();

    assertFailure(await sendPasswordChange(client, 'wrong'), 403, 'incorrect_password');
  });

  it('waives currentPassword just after a sign-in by code', async () => {
    const client = await signInByCode((await context.api.signUp()).user);

    assert.equal((await sendPasswordChange(client)).status, 200);
  });

  it('requires currentPassword 15 minutes after a sign-in by code', async () => {
    const client = await signInByCode((await context.api.signUp()).user);

    context.advanceClock(15 * MINUTE_MS);

    assertFailure(await sendPasswordChange(client), 403, 'current_password_required');
  });

  it('requires currentPassword of a session that did not use the code', async () => {
    const client = await context.api.signUp();

    await signInByCode(client.user);

    assertFailure(await sendPasswordChange(client), 403, 'current_password_required');
  });

  it('sets a first password without currentPassword, and syncs hasPassword', async () => {
    const client = await context.api.verifyCode(await context.requestCode());
    const { cursor } = await client.pullChanges();
    context.advanceClock(DAY_MS);

    await sendPasswordChange(client);

    const { changes } = await client.pullChanges(cursor);
    assert.equal(changes[0].payload.hasPassword, true);
  });
});

describeOnEachRepository('DELETE /account', (context) => {
  it('ends every session', async () => {
    const client = await context.api.signUp();
    const otherDevice = await context.api.logIn(client.user.email);

    await client.fetchData('DELETE /account');

    assert.equal(await client.isAuthorized(), false);
    assert.equal(await otherDevice.isAuthorized(), false);
  });

  it('frees the email for a new, empty account', async () => {
    const client = await context.api.signUp();
    await client.pushOperations(createUpsertOfEachTable());

    await client.fetchData('DELETE /account');

    const { changes } = await (await context.api.signUp(client.user.email)).pullChanges();
    assert.deepEqual(
      changes.map(({ table }) => table),
      ['users'],
    );
  });

  it('invalidates a pending code', async () => {
    const client = await context.api.signUp();
    const verification = await context.requestCode(client.user.email);

    await client.fetchData('DELETE /account');

    const response = await context.api.sendRequest('POST /auth/code/verify', verification);
    assertFailure(response, 400, 'invalid_code');
  });

  it('frees the subscription for another account', async () => {
    const client = await context.api.signUp();
    const otherClient = await context.api.signUp();
    await client.sendReceipt({ subscriptionId: 'transferred' });

    await client.fetchData('DELETE /account');

    const user = await otherClient.sendReceipt({ subscriptionId: 'transferred' });
    assert.equal(user.entitlement, 'pro');
  });
});
