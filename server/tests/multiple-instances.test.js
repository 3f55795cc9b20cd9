import assert from 'node:assert/strict';
import { after, before, beforeEach, it } from 'node:test';
import { createPool } from '../repositories/database.js';
import { createPostgresRepository } from '../repositories/postgres-repository.js';
import { assertFailure, createApiClient } from './support/api-client.js';
import {
  createDelivery,
  createEmail,
  createLedgerEntry,
  createList,
  createReading,
  createUpsert,
} from './support/factories.js';
import { describeOnPostgres } from './support/suites.js';
import { startTestServer } from './support/test-server.js';

describeOnPostgres(
  'two instances on one database',
  (context) => {
    let secondPool;
    let secondServer;
    let firstClient;
    let secondClient;

    before(async () => {
      secondPool = createPool({ databaseUrl: context.server.database.url, logger: { error() {} } });
      const repository = createPostgresRepository(secondPool);
      secondServer = await startTestServer({ repository, clock: context.clock, rateLimits: {} });
    });
    beforeEach(async () => {
      firstClient = await context.api.signUp();
      secondClient = createApiClient(secondServer.url, firstClient.token);
    });
    after(() => Promise.all([secondServer.close(), secondPool.end()]));

    function pushToBothInstances(batches) {
      return Promise.all(
        batches.map((batch, index) =>
          (index % 2 ? firstClient : secondClient).pushOperations(batch),
        ),
      );
    }

    it('end a session on both at once', async () => {
      await secondClient.pullChanges();

      await firstClient.fetchData('POST /auth/logout');

      assert.equal(await secondClient.isAuthorized(), false);
    });

    it('verify a code that the other sent', async () => {
      const { user } = await secondClient.verifyCode(await context.requestCode('user@example.com'));

      assert.equal(user.email, 'user@example.com');
    });

    it('share the rate limits of the auth routes', async () => {
      const email = createEmail();
      await Promise.all(createList(5, () => context.requestCode(email)));

      const response = await secondClient.sendRequest('POST /auth/code/request', { email });

      assertFailure(response, 429, 'rate_limited');
    });

    it('hold the free limit under concurrent pushes', async () => {
      await pushToBothInstances(
        createList(10, () => [createUpsert('deliveries', createDelivery())]),
      );

      assert.equal((await secondClient.exportAccount()).deliveries.length, 3);
    });

    it('skip no change for a device that pulls during concurrent pushes', async () => {
      const delivery = createDelivery();
      await firstClient.pushOperations([createUpsert('deliveries', delivery)]);
      let { cursor } = await secondClient.pullChanges();
      const pulledIds = new Set();
      async function pullNextPage() {
        const page = await secondClient.pullChanges(cursor);
        for (const { payload } of page.changes) pulledIds.add(payload.id);
        cursor = page.cursor;
      }
      const batches = createList(50, () => [
        createUpsert('readings', createReading(delivery)),
        createUpsert('ledgerEntries', createLedgerEntry(delivery)),
      ]);

      let isPushing = true;
      const pushes = pushToBothInstances(batches).finally(() => {
        isPushing = false;
      });
      while (isPushing) await pullNextPage();
      await pushes;
      await pullNextPage();

      assert.equal(pulledIds.size, 100);
    });
  },
  { rateLimits: {} },
);
