import pg from 'pg';
import { ApiError } from '../utils/api-error.js';

// Both are below the app's 10 s request timeout, so that it receives the 503.
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 8000;

// The timeout releases a user's row lock when an instance disappears inside a transaction.
const BEGIN_STATEMENT = "BEGIN; SET LOCAL idle_in_transaction_session_timeout = '30s'";

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

/** Returns a pg pool that survives the loss of any of its connections. */
export function createPool({ databaseUrl, poolSize, logger = console }) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  pool.on('error', (error) => logger.error(`Idle database connection failed: ${error.message}`));
  // An unhandled error event ends the process. The client's query reports the same failure.
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

function throwUnavailable(cause) {
  throw new ApiError('service_unavailable', { cause });
}

async function executeStatement(client, statement) {
  try {
    return await client.query({ ...statement, query_timeout: QUERY_TIMEOUT_MS });
  } catch (error) {
    const isStatementError =
      error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code);
    if (isStatementError) throw error;
    return throwUnavailable(error);
  }
}

/** Wraps a pool so that a connection failure becomes `service_unavailable`. */
export function createDatabase(pool) {
  async function runWithConnection(callback) {
    const client = await pool.connect().catch(throwUnavailable);
    let isBroken = false;
    try {
      return await callback({ query: (statement) => executeStatement(client, statement) });
    } catch (error) {
      isBroken = error.code === 'service_unavailable';
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  function query(statement) {
    return runWithConnection((connection) => connection.query(statement));
  }

  function runInTransaction(callback) {
    return runWithConnection(async (connection) => {
      await connection.query({ text: BEGIN_STATEMENT });
      try {
        const result = await callback(connection);
        await connection.query({ text: 'COMMIT' });
        return result;
      } catch (error) {
        // A broken connection is closed instead, which also rolls back.
        if (error.code !== 'service_unavailable') await connection.query({ text: 'ROLLBACK' });
        throw error;
      }
    });
  }

  return { query, runInTransaction };
}
