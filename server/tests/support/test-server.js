import { once } from 'node:events';
import { createApp } from '../../app.js';
import { DEFAULT_RATE_LIMITS } from '../../config/rate-limits.js';
import { fakePurchaseVerifier } from '../../dev/fake-purchase-verifier.js';
import { createInMemoryRepository } from '../../dev/in-memory-repository.js';
import { seedSampleAccounts } from '../../dev/seed.js';
import { createPool } from '../../repositories/database.js';
import { createPostgresRepository } from '../../repositories/postgres-repository.js';
import { createPasswordHasher } from '../../services/password-hasher.js';
import { createTestDatabase } from './test-database.js';

const MIN_BCRYPT_COST = 4;

export const UNREACHABLE_RATE_LIMITS = Object.fromEntries(
  Object.keys(DEFAULT_RATE_LIMITS).map((name) => [name, { points: 1e9, duration: 60 }]),
);

async function openStorage(serverUrl, logger) {
  if (!serverUrl) return { repository: createInMemoryRepository() };
  const database = await createTestDatabase(serverUrl);
  const pool = createPool({ databaseUrl: database.url, logger });
  return { repository: createPostgresRepository(pool), pool, database };
}

/**
 * Starts the real app on 127.0.0.1, with fake receipts, any CORS origin and, unless `rateLimits`
 * is given, no reachable rate limit.
 *
 * @param {object} [options] Any other option goes to `createApp`.
 * @param {string} [options.databaseUrl] A PostgreSQL server, on which the app gets a database of
 *   its own until `close`. Without it the repository is in memory.
 * @param {number} [options.port] A free port by default.
 * @param {boolean} [options.hasSampleAccounts] Seeds the accounts of dev/sample-accounts.js.
 * @returns `url`, `repository`, `pool` and `database` (PostgreSQL only), `sentMails`, `logLines`,
 *   `getSignInCode(email)` and `close()`.
 */
export async function startTestServer({
  databaseUrl,
  port = 0,
  hasSampleAccounts = false,
  ...overrides
} = {}) {
  const sentMails = [];
  const logLines = [];
  const logger = { info: (line) => logLines.push(line), error: (line) => logLines.push(line) };
  const { repository, pool, database } = await openStorage(databaseUrl, logger);
  const passwordHasher = createPasswordHasher({ cost: MIN_BCRYPT_COST });
  const appOptions = {
    repository,
    mailer: { sendMail: async (mail) => sentMails.push(mail) },
    passwordHasher,
    purchaseVerifier: fakePurchaseVerifier,
    operator: { name: 'Example Ltd', contact: 'support@example.com' },
    logger,
    corsOrigins: '*',
    rateLimits: UNREACHABLE_RATE_LIMITS,
    ...overrides,
  };
  if (hasSampleAccounts) await seedSampleAccounts(appOptions);

  const server = createApp(appOptions).listen(port, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    repository: appOptions.repository,
    pool,
    database,
    sentMails,
    logLines,

    /** Returns the code in the latest mail to `email`. */
    getSignInCode: (email) => sentMails.findLast(({ to }) => to === email).text.match(/\d{6}/)[0],

    async close() {
      server.close();
      server.closeAllConnections();
      await Promise.all([once(server, 'close'), passwordHasher.close(), pool?.end()]);
      await database?.drop();
    },
  };
}
