import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { assertFailure } from './support/api-client.js';
import { createEmail, createList, PASSWORD } from './support/factories.js';
import { describeOnEachRepository, MINUTE_MS, runBeforeNextTransaction } from './support/suites.js';

function sendVerification({ api }, input) {
  return api.sendRequest('POST /auth/code/verify', input);
}

function sendIncorrectCodes(context, { email, code }, count) {
  const incorrectCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    createList(count, () => sendVerification(context, { email, code: incorrectCode })),
  );
}

describeOnEachRepository('sign-in by code', (context) => {
  it('replies alike whether or not the account exists', async () => {
    const { user } = await context.api.signUp();

    const known = await context.api.sendRequest('POST /auth/code/request', { email: user.email });
    const unknown = await context.api.sendRequest('POST /auth/code/request', {
      email: createEmail(),
    });

    assert.equal(known.text, '{"success":true,"data":{}}');
    assert.equal(unknown.text, '{"success":true,"data":{}}');
  });

  it('creates an account without a password for a new email', async () => {
    const { user } = await context.api.verifyCode(await context.requestCode('user@example.com'));

    assert.deepEqual([user.email, user.hasPassword], ['user@example.com', false]);
  });

  it('signs in to the same account the second time', async () => {
    const { user } = await context.api.verifyCode(await context.requestCode());

    const session = await context.api.verifyCode(await context.requestCode(user.email));

    assert.equal(session.user.id, user.id);
  });

  it('accepts an email in upper case and a code with spaces', async () => {
    const { email, code } = await context.requestCode();

    const { user } = await context.api.verifyCode({
      email: ` ${email.toUpperCase()}`,
      code: `${code.slice(0, 3)} ${code.slice(3)} `,
    });

    assert.equal(user.email, email);
  });

  it('refuses an incorrect code', async () => {
    const [response] = await sendIncorrectCodes(context, await context.requestCode(), 1);

    assertFailure(response, 400, 'invalid_code');
  });

  it("refuses another email's code", async () => {
    const { code } = await context.requestCode();

    assertFailure(
      await sendVerification(context, { email: createEmail(), code }),
      400,
      'invalid_code',
    );
  });

  for (const [description, elapsedMs, expectedStatus] of [
    ['accepts a code just before 10 minutes', 10 * MINUTE_MS - 1, 200],
    ['refuses a code after 10 minutes', 10 * MINUTE_MS, 400],
  ]) {
    it(description, async () => {
      const verification = await context.requestCode();

      context.advanceClock(elapsedMs);

      assert.equal((await sendVerification(context, verification)).status, expectedStatus);
    });
  }

  it('accepts a code once, also in concurrent requests', async () => {
    const verification = await context.requestCode();

    const responses = await Promise.all(
      createList(3, () => sendVerification(context, verification)),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400, 400]);
  });

  for (const [description, failureCount, expectedStatus] of [
    ['accepts the code at the fifth attempt', 4, 200],
    ['refuses the code at the sixth attempt', 5, 400],
  ]) {
    it(description, async () => {
      const verification = await context.requestCode();

      await sendIncorrectCodes(context, verification, failureCount);

      assert.equal((await sendVerification(context, verification)).status, expectedStatus);
    });
  }

  it('gives a new code its own attempts', async () => {
    const firstVerification = await context.requestCode();
    await sendIncorrectCodes(context, firstVerification, 5);

    const verification = await context.requestCode(firstVerification.email);

    assert.equal((await sendVerification(context, verification)).status, 200);
  });
});

describeOnEachRepository('password confirmation', (context) => {
  let passwordSession;
  let verification;

  beforeEach(async () => {
    passwordSession = await context.api.signUp();
    verification = await context.requestCode(passwordSession.user.email);
  });

  function resetPassword() {
    return context.api.verifyCode({ ...verification, resetPassword: true });
  }

  function sendLogin() {
    return context.api.sendRequest('POST /auth/login', {
      email: verification.email,
      password: PASSWORD,
    });
  }

  it('is required the first time that a code proves the address', async () => {
    assertFailure(
      await sendVerification(context, verification),
      409,
      'password_confirmation_required',
    );
  });

  it('uses up neither the code nor its last attempt', async () => {
    await sendIncorrectCodes(context, verification, 4);
    await sendVerification(context, verification);
    await sendVerification(context, { ...verification, password: 'wrong' });

    const response = await sendVerification(context, { ...verification, password: PASSWORD });

    assert.equal(response.status, 200);
  });

  it('refuses an incorrect password', async () => {
    const response = await sendVerification(context, { ...verification, password: 'wrong' });

    assertFailure(response, 403, 'incorrect_password');
  });

  it('keeps the password and the other sessions after the correct password', async () => {
    await context.api.verifyCode({ ...verification, password: PASSWORD });

    assert.equal((await sendLogin()).status, 200);
    assert.equal(await passwordSession.isAuthorized(), true);
  });

  it('is not required a second time', async () => {
    await context.api.verifyCode({ ...verification, password: PASSWORD });

    const response = await sendVerification(context, await context.requestCode(verification.email));

    assert.equal(response.status, 200);
  });

  it('clears the password and the other sessions on resetPassword', async () => {
    const { user } = await resetPassword();

    assert.equal(user.hasPassword, false);
    assertFailure(await sendLogin(), 401, 'invalid_credentials');
    assert.equal(await passwordSession.isAuthorized(), false);
  });

  it('refuses a login that was in progress during the reset', async (test) => {
    runBeforeNextTransaction(test, context.server, resetPassword);

    assertFailure(await sendLogin(), 401, 'invalid_credentials');
  });

  it('refuses a password change that was in progress during the reset', async (test) => {
    runBeforeNextTransaction(test, context.server, resetPassword);

    const response = await passwordSession.sendRequest('PUT /account/password', {
      password: 'new password',
      currentPassword: PASSWORD,
    });

    assertFailure(response, 401, 'unauthorized');
  });

  it('is required when the email signs up during the verification', async (test) => {
    const { email, code } = await context.requestCode();
    runBeforeNextTransaction(test, context.server, () => context.api.signUp(email));

    const response = await sendVerification(context, { email, code });

    assertFailure(response, 409, 'password_confirmation_required');
  });
});
