import { once } from 'node:events';
import { createApp } from './app.js';
import { loadEnvironment, serverEnvironmentSchema } from './config/environment.js';
import { createPool } from './repositories/database.js';
import { deleteExpiredRows } from './repositories/maintenance.js';
import { createPostgresRepository } from './repositories/postgres-repository.js';
import { createPasswordHasher } from './services/password-hasher.js';
import { SESSION_LIFETIME_MS } from './services/session-service.js';
import { createSmtpMailer } from './services/smtp-mailer.js';

const CLEANUP_INTERVAL_MS = 60 * 60_000;
// Above the 60 s idle timeout of common load balancers, so that they close a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_MS = 100;

const environment = loadEnvironment(serverEnvironmentSchema);
const pool = createPool({
  databaseUrl: environment.DATABASE_URL,
  poolSize: environment.DATABASE_POOL_SIZE,
});
const mailer = createSmtpMailer({ smtpUrl: environment.SMTP_URL, from: environment.MAIL_FROM });
const passwordHasher = createPasswordHasher();

const server = createApp({
  repository: createPostgresRepository(pool),
  mailer,
  passwordHasher,
  // There is no app store adapter, so no receipt is valid. See docs/deployment.md.
  purchaseVerifier: { verifyReceipt: async () => null },
  operator: { name: environment.OPERATOR_NAME, contact: environment.OPERATOR_CONTACT },
  corsOrigins: environment.CORS_ORIGINS,
  trustProxy: environment.TRUST_PROXY,
}).listen({ port: environment.PORT, host: environment.HOST });
server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
await once(server, 'listening');

async function runCleanup() {
  try {
    await deleteExpiredRows(pool, { now: new Date(), sessionLifetimeMs: SESSION_LIFETIME_MS });
  } catch (error) {
    console.error(`Deleting expired rows failed: ${error.message}`);
  }
}

/** Stops accepting connections, and waits for the requests in progress. */
async function drainServer() {
  // `close` ends only the connections that are idle at the time of the call.
  setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server.close(), 'close');
}

// The listeners stay installed: npm forwards a signal that its process group already received.
const shutdownSignal = new Promise((resolve) =>
  process.on('SIGTERM', resolve).on('SIGINT', resolve),
);
console.info(`Listening on port ${server.address().port}`);
await runCleanup();
const cleanupTimer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);

console.info(`Received ${await shutdownSignal}; shutting down`);
clearInterval(cleanupTimer);
await drainServer();
await Promise.all([pool.end(), passwordHasher.close(), mailer.close()]);
