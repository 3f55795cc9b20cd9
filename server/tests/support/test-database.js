import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../../repositories/migrations.js';

/** Runs one statement on a connection of its own, and returns its rows. */
export async function runStatement(databaseUrl, text) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name on the PostgreSQL server that `serverUrl` names. */
export async function createTestDatabase(serverUrl, { isMigrated = true } = {}) {
  const name = `tideover_test_${randomBytes(8).toString('hex')}`;
  await runStatement(serverUrl, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  if (isMigrated) await migrateDatabase(url);
  return { name, url, drop: () => runStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}
