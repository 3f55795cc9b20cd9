import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { deleteExpiredRows } from '../repositories/maintenance.js';
import {
  createDelete,
  createDelivery,
  createUpsertOfEachTable,
  PASSWORD,
  START_TIME,
} from './support/factories.js';
import { DAY_MS, describeOnPostgres } from './support/suites.js';

describeOnPostgres('stored data', (context) => {
  /** Returns the rows of every table that has any, by table name. */
  async function readAllTables() {
    const { pool } = context.server;
    const { rows: tables } = await pool.query(
      `SELECT tablename FROM pg_tables
       WHERE schemaname = 'public' AND tablename <> 'schema_migrations' ORDER BY tablename`,
    );
    const rowsByTable = {};
    for (const { tablename } of tables) {
      const { rows } = await pool.query(`SELECT * FROM ${tablename}`);
      if (rows.length > 0) rowsByTable[tablename] = rows;
    }
    return rowsByTable;
  }

  beforeEach(() =>
    context.server.pool.query('DELETE FROM users; TRUNCATE sign_in_codes, rate_limits'),
  );

  it('holds the password, the token and the code only as hashes', async () => {
    const { user, token } = await context.api.signUp();
    const { code } = await context.requestCode(user.email);

    const storedText = JSON.stringify(await readAllTables());

    for (const secret of [PASSWORD, token, `"${code}"`]) {
      assert.equal(storedText.includes(secret), false);
    }
  });

  it("holds only the IP address's counter after the account is deleted", async () => {
    const client = await context.api.signUp();
    const verification = await context.requestCode(client.user.email);
    await context.api.verifyCode({ ...verification, password: PASSWORD });
    await context.requestCode(client.user.email);
    await client.sendReceipt();
    await client.pushOperations([
      ...createUpsertOfEachTable(),
      createDelete('deliveries', createDelivery()),
    ]);
    assert.equal(Object.keys(await readAllTables()).length, 9);

    await client.fetchData('DELETE /account');

    const { rate_limits: counters, ...otherTables } = await readAllTables();
    assert.deepEqual(otherTables, {});
    assert.deepEqual(
      counters.map(({ key }) => key.split(':')[0]),
      ['authRequestsByIp'],
    );
  });

  it('holds nothing of a batch whose last statement failed', async (test) => {
    const { pool } = context.server;
    const client = await context.api.signUp();
    await pool.query('ALTER TABLE users ADD CONSTRAINT forced_failure CHECK (sync_version = 1)');
    test.after(() => pool.query('ALTER TABLE users DROP CONSTRAINT forced_failure'));

    const response = await client.sendRequest('POST /sync', {
      operations: createUpsertOfEachTable(),
    });

    assert.equal(response.status, 500);
    assert.deepEqual(Object.keys(await readAllTables()), ['rate_limits', 'sessions', 'users']);
  });

  for (const [description, now, expectedTables] of [
    ['keeps current', START_TIME, ['rate_limits', 'sessions', 'sign_in_codes', 'users']],
    ['deletes expired', '2027-06-01T00:00:00.000Z', ['users']],
  ]) {
    it(`${description} sessions, codes and counters in a cleanup`, async () => {
      const { pool } = context.server;
      await context.api.signUp();
      await context.requestCode();
      // The rate limiter reads the system clock.
      await pool.query('UPDATE rate_limits SET expire = $1', [Date.parse(START_TIME) + 1]);

      await deleteExpiredRows(pool, { now: new Date(now), sessionLifetimeMs: 90 * DAY_MS });

      assert.deepEqual(Object.keys(await readAllTables()), expectedTables);
    });
  }
});
