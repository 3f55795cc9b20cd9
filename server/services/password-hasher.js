import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

const DEFAULT_COST = 11;
const WORKER_IDLE_TIMEOUT_MS = 60_000;

/** Runs bcrypt in worker threads: on the main thread it would delay every other request. */
export function createPasswordHasher({ cost = DEFAULT_COST } = {}) {
  const workerPool = new Piscina({
    filename: new URL('./password-worker.js', import.meta.url).href,
    minThreads: 1,
    // The other half of the cores stays available for sync requests.
    maxThreads: Math.ceil(availableParallelism() / 2),
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
  });

  return {
    hashSecret: (secret) => workerPool.run({ secret, cost }, { name: 'hashSecret' }),
    verifySecret: (secret, hash) => workerPool.run({ secret, hash }, { name: 'verifySecret' }),
    close: () => workerPool.destroy(),
  };
}
