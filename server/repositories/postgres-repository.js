import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { createAuthQueries } from './auth-queries.js';
import { createDatabase } from './database.js';
import { createSyncQueries } from './sync-queries.js';
import { createUserQueries } from './user-queries.js';

function createQueries(connection) {
  return {
    ...createUserQueries(connection),
    ...createAuthQueries(connection),
    ...createSyncQueries(connection),
  };
}

/** `pool` comes from `createPool`; the caller ends it. */
export function createPostgresRepository(pool) {
  const database = createDatabase(pool);

  return {
    ...createQueries(database),

    /** Calls `callback` with the same queries, bound to one transaction. */
    runInTransaction(callback) {
      return database.runInTransaction((connection) => callback(createQueries(connection)));
    },

    /** Returns a rate limiter whose counters all server instances share. */
    createRateLimiter(options) {
      return new RateLimiterPostgres({
        ...options,
        storeClient: database,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      });
    },

    async checkConnection() {
      await database.query({ text: 'SELECT 1' });
    },
  };
}
