import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Applies the pending migrations in one transaction. Returns their names. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: { info() {}, warn: console.warn, error: console.error },
  });
  return migrations.map((migration) => migration.name);
}
