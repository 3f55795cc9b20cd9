import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { after, before, describe, it } from 'node:test';
import { assertFailure, createApiClient } from './support/api-client.js';
import { createEmail, createReceipt, PASSWORD } from './support/factories.js';
import { runScript, startServerProcess } from './support/server-process.js';
import { startSmtpServer } from './support/smtp-server.js';
import { DATABASE_URL, POSTGRES_SUITE_OPTIONS } from './support/suites.js';
import { createTestDatabase } from './support/test-database.js';

describe('the release server', POSTGRES_SUITE_OPTIONS, () => {
  let database;
  let smtpServer;
  let environment;
  let server;
  let api;

  before(async () => {
    database = await createTestDatabase(DATABASE_URL, { isMigrated: false });
    smtpServer = await startSmtpServer();
    environment = {
      DATABASE_URL: database.url,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'codes@example.com',
    };
    await runScript('scripts/migrate.js', environment);
    server = await startServerProcess('server.js', environment);
    api = createApiClient(server.url);
  });
  after(async () => {
    await Promise.all([server.terminate(), smtpServer.close()]);
    await database.drop();
  });

  it('has no pending migration after the first run', async () => {
    const { stdout } = await runScript('scripts/migrate.js', environment);

    assert.equal(stdout, 'Applied migrations: none pending\n');
  });

  it('signs a user in with a code that it sent over SMTP', async () => {
    await api.fetchData('POST /auth/code/request', { email: 'user@example.com' });
    const [, code] = /code is (\d{6})/.exec(smtpServer.messages.at(-1).source);

    const { user } = await api.verifyCode({ email: 'user@example.com', code });

    assert.equal(user.email, 'user@example.com');
  });

  it('refuses a fake receipt', async () => {
    const client = await api.signUp();

    const response = await client.sendRequest('PUT /account/entitlement', {
      receipt: createReceipt(),
    });

    assertFailure(response, 400, 'receipt_invalid');
  });

  it('has no test login', async () => {
    const credentials = { email: 'paid@example.com', password: 'tideover-dev' };

    assertFailure(
      await api.sendRequest('POST /auth/login', credentials),
      401,
      'invalid_credentials',
    );
  });

  it('finishes a request in progress on SIGTERM, then exits with 0', async () => {
    const stoppingServer = await startServerProcess('server.js', environment);
    const request = createRequest(`${stoppingServer.url}/auth/signup`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
    });
    await once(request, 'continue');

    const exitCode = stoppingServer.terminate();
    await stoppingServer.waitForLine(/shutting down/);
    request.end(JSON.stringify({ email: createEmail(), password: PASSWORD }));

    const [response] = await once(request, 'response');
    assert.equal(response.resume().statusCode, 201);
    assert.equal(await exitCode, 0);
  });
});

describe('the development server', () => {
  /** Starts the server, and returns each test login's entitlement and delivery count. */
  async function readSampleAccounts(environment) {
    const server = await startServerProcess('dev/server.js', environment);
    try {
      const summaries = [];
      for (const email of ['free@example.com', 'paid@example.com']) {
        const client = await createApiClient(server.url).logIn(email, 'tideover-dev');
        const { user, deliveries } = await client.exportAccount();
        summaries.push(`${user.entitlement} ${deliveries.length}`);
      }
      return summaries;
    } finally {
      await server.terminate();
    }
  }

  it('seeds a free and a paid account in memory without DATABASE_URL', async () => {
    assert.deepEqual(await readSampleAccounts({}), ['free 3', 'pro 7']);
  });

  it('migrates PostgreSQL and seeds it once', POSTGRES_SUITE_OPTIONS, async (test) => {
    const database = await createTestDatabase(DATABASE_URL, { isMigrated: false });
    test.after(database.drop);
    await readSampleAccounts({ DATABASE_URL: database.url });

    assert.deepEqual(await readSampleAccounts({ DATABASE_URL: database.url }), ['free 3', 'pro 7']);
  });
});
