import { once } from 'node:events';
import { z } from 'zod';
import { createApp } from '../app.js';
import { listenerVariables, loadEnvironment } from '../config/environment.js';
import { createPool } from '../repositories/database.js';
import { migrateDatabase } from '../repositories/migrations.js';
import { createPostgresRepository } from '../repositories/postgres-repository.js';
import { createPasswordHasher } from '../services/password-hasher.js';
import { consoleMailer } from './console-mailer.js';
import { fakePurchaseVerifier } from './fake-purchase-verifier.js';
import { createInMemoryRepository } from './in-memory-repository.js';
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from './sample-accounts.js';
import { seedSampleAccounts } from './seed.js';

async function createRepository(databaseUrl) {
  if (!databaseUrl) {
    console.info('Storage: in-memory, lost on restart. Set DATABASE_URL to use PostgreSQL.');
    return createInMemoryRepository();
  }
  await migrateDatabase(databaseUrl);
  console.info('Storage: PostgreSQL, at DATABASE_URL.');
  return createPostgresRepository(createPool({ databaseUrl }));
}

const { DATABASE_URL, PORT, HOST } = loadEnvironment(
  z.object({ DATABASE_URL: z.string().optional(), ...listenerVariables }),
);
const appOptions = {
  repository: await createRepository(DATABASE_URL),
  mailer: consoleMailer,
  passwordHasher: createPasswordHasher(),
  purchaseVerifier: fakePurchaseVerifier,
  operator: { name: 'Tideover development', contact: 'support@example.com' },
  corsOrigins: '*',
};
await seedSampleAccounts(appOptions);

const server = createApp(appOptions).listen({ port: PORT, host: HOST });
await once(server, 'listening');
for (const { email } of SAMPLE_ACCOUNTS) console.info(`Test login: ${email} / ${SAMPLE_PASSWORD}`);
console.info(`Listening on port ${server.address().port}`);
