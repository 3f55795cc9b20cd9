import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertFailure } from './support/api-client.js';
import { createEmail, PASSWORD } from './support/factories.js';
import { DAY_MS, describeOnEachRepository } from './support/suites.js';

describeOnEachRepository('sign-up and login', (context) => {
  it('creates a free account with the default settings', async () => {
    const { user } = await context.api.signUp('user@example.com');

    assert.deepEqual(user, {
      id: user.id,
      email: 'user@example.com',
      createdAt: '2027-03-01T09:00:00.000Z',
      updatedAt: '2027-03-01T09:00:00.000Z',
      bufferDays: 2,
      defaultLeadDays: 2,
      digestEnabled: false,
      entitlement: 'free',
      entitlementExpiresAt: null,
      quietDaysCount: 0,
      lastQuietCheck: null,
      hasPassword: true,
    });
  });

  it('matches an email whatever its letter case and surrounding spaces', async () => {
    const { user } = await context.api.signUp('Other@Example.com');

    const session = await context.api.logIn('  OTHER@example.com ');

    assert.equal(session.user.id, user.id);
  });

  it('matches a password in either Unicode normalization form', async () => {
    const { user } = await context.api.signUp(createEmail(), 'caf\u00e9 au lait');

    const session = await context.api.logIn(user.email, 'cafe\u0301 au lait');

    assert.equal(session.user.id, user.id);
  });

  it('accepts one of two concurrent sign-ups with the same email', async () => {
    const credentials = { email: createEmail(), password: PASSWORD };

    const responses = await Promise.all([
      context.api.sendRequest('POST /auth/signup', credentials),
      context.api.sendRequest('POST /auth/signup', credentials),
    ]);

    assert.deepEqual(responses.map(({ status, body }) => [status, body.code]).sort(), [
      [201, undefined],
      [409, 'email_taken'],
    ]);
  });

  for (const [description, field, value] of [
    ['a missing email', 'email', undefined],
    ['an email without a domain', 'email', 'user@'],
    ['an email with a NUL character', 'email', 'us\0er@example.com'],
    ['an email with a line break', 'email', 'user@example.com\r\nBcc: other@example.com'],
    ['a password of 7 characters', 'password', '1234567'],
    ['a password of 37 characters and 74 bytes', 'password', 'é'.repeat(37)],
    ['a password that is not a string', 'password', 12345678],
  ]) {
    it(`refuses a sign-up with ${description}`, async () => {
      const credentials = { email: createEmail(), password: PASSWORD, [field]: value };

      const response = await context.api.sendRequest('POST /auth/signup', credentials);

      assertFailure(response, 400, 'validation_failed');
      assert.equal(response.body.field, field);
    });
  }

  for (const [description, prepareEmail] of [
    ['an incorrect password', async () => (await context.api.signUp()).user.email],
    ['an unknown email', createEmail],
    [
      'an account that has no password',
      async () => (await context.api.verifyCode(await context.requestCode())).user.email,
    ],
  ]) {
    it(`refuses a login with ${description}`, async () => {
      const credentials = { email: await prepareEmail(), password: 'wrong' };

      const response = await context.api.sendRequest('POST /auth/login', credentials);

      assertFailure(response, 401, 'invalid_credentials');
    });
  }
});

describeOnEachRepository('sessions', (context) => {
  it('ends only the session that logs out', async () => {
    const client = await context.api.signUp();
    const otherDevice = await context.api.logIn(client.user.email);

    await client.fetchData('POST /auth/logout');

    assert.equal(await client.isAuthorized(), false);
    assert.equal(await otherDevice.isAuthorized(), true);
  });

  it('expires a session after 90 days unused', async () => {
    const client = await context.api.signUp();

    context.advanceClock(90 * DAY_MS);

    assert.equal(await client.isAuthorized(), false);
  });

  it('counts the 90 days from the last use', async () => {
    const client = await context.api.signUp();
    context.advanceClock(89 * DAY_MS);
    await client.pullChanges();

    context.advanceClock(89 * DAY_MS);

    assert.equal(await client.isAuthorized(), true);
  });
});
