import { after, before, beforeEach, describe } from 'node:test';
import { createApiClient } from './api-client.js';
import { createEmail, START_TIME } from './factories.js';
import { startTestServer } from './test-server.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const DATABASE_URL = process.env.DATABASE_URL;
export const POSTGRES_SUITE_OPTIONS = { skip: !DATABASE_URL && 'DATABASE_URL is not set' };

/** Starts a server for the enclosing suite. The context has `server` and `api` once tests run. */
function setUpServer(serverOptions) {
  let nowMs = Date.parse(START_TIME);
  const context = {
    clock: { now: () => new Date(nowMs) },

    advanceClock(durationMs) {
      nowMs += durationMs;
    },

    /** Returns the `{ email, code }` that POST /auth/code/verify takes. */
    async requestCode(email = createEmail()) {
      await context.api.fetchData('POST /auth/code/request', { email });
      return { email, code: context.server.getSignInCode(email) };
    },
  };

  before(async () => {
    context.server = await startTestServer({ clock: context.clock, ...serverOptions });
    context.api = createApiClient(context.server.url);
  });
  beforeEach(() => {
    nowMs = Date.parse(START_TIME);
  });
  after(() => context.server.close());
  return context;
}

export function describeInMemory(title, defineTests, serverOptions) {
  describe(`${title} (in-memory)`, () => defineTests(setUpServer(serverOptions)));
}

export function describeOnPostgres(title, defineTests, serverOptions) {
  describe(`${title} (PostgreSQL)`, POSTGRES_SUITE_OPTIONS, () =>
    defineTests(setUpServer({ ...serverOptions, databaseUrl: DATABASE_URL })),
  );
}

export function describeOnEachRepository(...parameters) {
  describeInMemory(...parameters);
  describeOnPostgres(...parameters);
}

/** Runs `callback` to completion just before the server's next transaction, to force a race. */
export function runBeforeNextTransaction(test, { repository }, callback) {
  const { runInTransaction } = repository;
  const mockedMethod = test.mock.method(repository, 'runInTransaction', async (body) => {
    mockedMethod.mock.restore();
    await callback();
    return runInTransaction(body);
  });
}
