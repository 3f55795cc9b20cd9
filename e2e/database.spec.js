import { expect } from '@playwright/test';
import { test } from './support/fixtures.js';

test.skip(!process.env.DATABASE_URL, 'DATABASE_URL is not set');

test.beforeEach(({ app, email }) => app.signUpWithDelivery(email));

async function getUserId({ pool }, email) {
  const { rows } = await pool.query('SELECT id FROM users WHERE email = $1', [email]);
  return rows[0].id;
}

async function listStoredLevels(server, email) {
  const { rows } = await server.pool.query(
    'SELECT remaining FROM readings WHERE user_id = $1 ORDER BY taken_at',
    [await getUserId(server, email)],
  );
  return rows.map((row) => row.remaining);
}

async function countUserRows({ pool }, userId) {
  const { rowCount } = await pool.query(
    `SELECT FROM users WHERE id = $1
     UNION ALL SELECT FROM sessions WHERE user_id = $1
     UNION ALL SELECT FROM deliveries WHERE user_id = $1
     UNION ALL SELECT FROM readings WHERE user_id = $1
     UNION ALL SELECT FROM ledger_entries WHERE user_id = $1`,
    [userId],
  );
  return rowCount;
}

test('stores a dragged level in PostgreSQL', async ({ app, server, email }) => {
  await app.openSheet('Record level');
  await app.dragDialToHalfBox();
  await app.pressButton('Confirm');

  await expect.poll(() => listStoredLevels(server, email)).toEqual([30, 15]);
});

test('syncs an offline reading to the database and to a second device', async ({
  app,
  secondApp,
  server,
  email,
}) => {
  await app.goBack();
  await app.waitUntilSynced();
  await secondApp.signIn(email);
  await app.page.context().setOffline(true);
  await app.openSheet('Record level for Coffee');
  await app.fillField('Amount left', '12');
  await app.pressButton('Confirm');
  await expect(app.getText('Offline, 1 change waiting')).toBeVisible();

  await app.page.context().setOffline(false);

  await expect.poll(() => listStoredLevels(server, email)).toEqual([30, 12]);
  await secondApp.page.reload();
  await expect(secondApp.getText('About 12 pods left')).toBeVisible();
});

test('signs out and empties the database when the account is deleted', async ({
  app,
  server,
  email,
}) => {
  const userId = await getUserId(server, email);
  await app.openSheet('I skipped');
  await app.pressButton('Save');
  await expect.poll(() => countUserRows(server, userId)).toBe(5);

  await app.goBack();
  await app.openTab('Settings');
  await app.pressButton('Delete account');
  await app.pressButton('Delete for good');

  await expect(app.getButton('Sign in')).toBeVisible();
  expect(await countUserRows(server, userId)).toBe(0);
});
