import assert from 'node:assert/strict';
import { it } from 'node:test';
import { assertFailure } from './support/api-client.js';
import { createEmail, createList, PASSWORD } from './support/factories.js';
import { describeInMemory, describeOnEachRepository } from './support/suites.js';

const ONE_REQUEST_PER_IP = { authRequestsByIp: { points: 1, duration: 60 } };

/** Sends `count` concurrent requests, and returns the number of responses with each status. */
async function countStatuses(count, sendRequest) {
  const statusCounts = {};
  for (const { status } of await Promise.all(createList(count, sendRequest))) {
    statusCounts[status] = (statusCounts[status] ?? 0) + 1;
  }
  return statusCounts;
}

/** Returns the status of a code request that a proxy forwarded from each address in turn. */
async function listStatusesByAddress({ api }, addresses) {
  const statuses = [];
  for (const address of addresses) {
    const headers = { 'X-Forwarded-For': address };
    const response = await api.sendRequest(
      'POST /auth/code/request',
      { email: createEmail() },
      headers,
    );
    statuses.push(response.status);
  }
  return statuses;
}

describeOnEachRepository(
  'default rate limits',
  (context) => {
    function sendLogin(email, password = 'wrong') {
      return context.api.sendRequest('POST /auth/login', { email, password });
    }

    it('allow 10 failed logins for an email, in any letter case', async () => {
      const email = createEmail();

      const statusCounts = await countStatuses(12, (index) =>
        sendLogin(index % 2 ? email : email.toUpperCase()),
      );

      assert.deepEqual(statusCounts, { 401: 10, 429: 2 });
    });

    it('refuse the correct password too, with Retry-After', async () => {
      const { user } = await context.api.signUp();
      await countStatuses(10, () => sendLogin(user.email));

      const response = await sendLogin(user.email, PASSWORD);

      assertFailure(response, 429, 'rate_limited');
      assert.equal(Math.ceil(response.headers['retry-after'] / 60), 15);
    });

    it('do not count successful logins', async () => {
      const { user } = await context.api.signUp();
      await countStatuses(8, () => sendLogin(user.email, PASSWORD));

      assert.deepEqual(await countStatuses(8, () => sendLogin(user.email, PASSWORD)), { 200: 8 });
    });

    it('leave sign-in by code open when password attempts are exhausted', async () => {
      const email = createEmail();
      await countStatuses(11, () => sendLogin(email));

      const { user } = await context.api.verifyCode(await context.requestCode(email));

      assert.equal(user.email, email);
    });

    it('count an incorrect currentPassword as a password attempt', async () => {
      const client = await context.api.signUp();
      const passwords = { password: 'new password', currentPassword: 'wrong' };

      await countStatuses(10, () => client.sendRequest('PUT /account/password', passwords));

      assertFailure(await sendLogin(client.user.email), 429, 'rate_limited');
    });

    it('keep counting code requests after an unverified account is deleted', async () => {
      const client = await context.api.signUp();
      const requestCode = () =>
        context.api.sendRequest('POST /auth/code/request', { email: client.user.email });
      await countStatuses(5, requestCode);

      await client.fetchData('DELETE /account');

      assertFailure(await requestCode(), 429, 'rate_limited');
    });

    for (const [route, requestCount, expected] of [
      ['POST /auth/signup', 11, { 201: 1, 409: 9, 429: 1 }],
      ['POST /auth/code/request', 6, { 200: 5, 429: 1 }],
      ['POST /auth/code/verify', 16, { 400: 15, 429: 1 }],
    ]) {
      it(`allow ${requestCount - 1} of ${route} for an email`, async () => {
        const body = { email: createEmail(), password: PASSWORD, code: '000000' };

        const statusCounts = await countStatuses(requestCount, () =>
          context.api.sendRequest(route, body),
        );

        assert.deepEqual(statusCounts, expected);
      });
    }

    it('let 50 people behind one address sign in by code', async () => {
      const statusCounts = await countStatuses(50, async () =>
        context.api.sendRequest('POST /auth/code/verify', await context.requestCode()),
      );

      assert.deepEqual(statusCounts, { 200: 50 });
    });

    it('allow each user 600 sync requests a minute', async () => {
      const client = await context.api.signUp();
      const otherClient = await context.api.signUp();

      for (let index = 0; index < 600; index += 1) await client.pullChanges();

      assertFailure(
        await client.sendRequest('POST /sync', { operations: [] }),
        429,
        'rate_limited',
      );
      assert.equal((await otherClient.sendRequest('GET /sync')).status, 200);
    });

    it('allow a user 30 exports a minute', async () => {
      const client = await context.api.signUp();

      const statusCounts = await countStatuses(31, () => client.sendRequest('GET /export'));

      assert.deepEqual(statusCounts, { 200: 30, 429: 1 });
    });
  },
  { rateLimits: {} },
);

describeOnEachRepository(
  'the limit by IP address behind one proxy',
  (context) => {
    for (const [description, addresses, expectedStatuses] of [
      ['counts each IPv4 address apart', ['192.0.2.1', '192.0.2.2', '192.0.2.1'], [200, 200, 429]],
      ['counts an IPv4-mapped address as IPv4', ['192.0.2.3', '::ffff:192.0.2.3'], [200, 429]],
      [
        'counts an IPv6 /64 as one address',
        ['2001:db8:0:1::1', '2001:db8:0:2::1', '2001:db8:0:1::2'],
        [200, 200, 429],
      ],
      [
        'ignores an address that the client prepends',
        ['192.0.2.4', '192.0.2.5, 192.0.2.4'],
        [200, 429],
      ],
    ]) {
      it(description, async () => {
        assert.deepEqual(await listStatusesByAddress(context, addresses), expectedStatuses);
      });
    }
  },
  { rateLimits: ONE_REQUEST_PER_IP, trustProxy: 1 },
);

describeInMemory(
  'the limit by IP address without a proxy',
  (context) => {
    it('ignores X-Forwarded-For', async () => {
      assert.deepEqual(
        await listStatusesByAddress(context, ['192.0.2.1', '192.0.2.2']),
        [200, 429],
      );
    });
  },
  { rateLimits: ONE_REQUEST_PER_IP },
);
