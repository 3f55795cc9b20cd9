import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { assertFailure } from './support/api-client.js';
import { createUpsertOfEachTable, PASSWORD } from './support/factories.js';
import { runScript } from './support/server-process.js';
import { DATABASE_URL, describeOnPostgres } from './support/suites.js';
import { runStatement } from './support/test-database.js';

describeOnPostgres('a lost database connection', (context) => {
  let client;

  beforeEach(async () => {
    client = await context.api.signUp();
  });

  function terminateConnections() {
    return runStatement(
      DATABASE_URL,
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = '${context.server.database.name}' AND backend_type = 'client backend'`,
    );
  }

  async function runDuringOutage(callback) {
    const statement = `ALTER DATABASE ${context.server.database.name} ALLOW_CONNECTIONS`;
    await runStatement(DATABASE_URL, `${statement} false`);
    try {
      await terminateConnections();
      return await callback();
    } finally {
      await runStatement(DATABASE_URL, `${statement} true`);
    }
  }

  for (const [route, input] of [
    ['GET /health'],
    ['GET /sync'],
    ['POST /auth/login', { email: 'user@example.com', password: PASSWORD }],
  ]) {
    it(`makes ${route} answer 503`, async () => {
      const response = await runDuringOutage(() => client.sendRequest(route, input));

      assertFailure(response, 503, 'service_unavailable');
    });
  }

  it('is replaced when the database returns', async () => {
    await runDuringOutage(() => client.sendRequest('GET /sync'));

    assert.equal((await client.sendRequest('GET /sync')).status, 200);
  });

  it('answers 503 and rolls back a push that was about to commit', async (test) => {
    const { repository } = context.server;
    const { runInTransaction } = repository;
    test.mock.method(repository, 'runInTransaction', (body) =>
      runInTransaction((transaction) => body(transaction).then(terminateConnections)),
    );

    const response = await client.sendRequest('POST /sync', {
      operations: createUpsertOfEachTable(),
    });

    assertFailure(response, 503, 'service_unavailable');
    assert.deepEqual((await client.exportAccount()).deliveries, []);
  });
});

describeOnPostgres('a restored database', (context) => {
  const TABLE_NAMES = ['users', 'sessions', 'deliveries', 'readings', 'ledger_entries'];
  const operationsInBackup = createUpsertOfEachTable();
  const operationsAfterBackup = createUpsertOfEachTable();
  let client;
  let cursor;

  function runForEachTable(buildStatement) {
    return context.server.pool.query(TABLE_NAMES.map(buildStatement).join(';'));
  }

  beforeEach(async () => {
    const { pool, database } = context.server;
    client = await context.api.signUp();
    await client.pushOperations(operationsInBackup);
    await runForEachTable((table) => `CREATE TABLE backup_${table} AS TABLE ${table}`);
    await client.pushOperations(operationsAfterBackup);
    ({ cursor } = await client.pullChanges());

    await pool.query('DELETE FROM users');
    await runForEachTable(
      (table) => `INSERT INTO ${table} TABLE backup_${table}; DROP TABLE backup_${table}`,
    );
    await runScript('scripts/renew-sync-epochs.js', { DATABASE_URL: database.url });
  });

  it('refuses an earlier cursor, even once new writes have reused its version', async () => {
    await client.pushOperations(createUpsertOfEachTable());

    assertFailure(await client.sendRequest('GET /sync', { since: cursor }), 409, 'cursor_invalid');
  });

  it('recovers the lost rows when a device pushes all of its rows again', async () => {
    const outcomes = await client.pushOperations([...operationsInBackup, ...operationsAfterBackup]);

    assert.deepEqual(outcomes, ['stale', 'stale', 'stale', 'applied', 'applied', 'applied']);
  });
});
