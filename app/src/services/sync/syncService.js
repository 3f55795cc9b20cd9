import { ApiError } from '../api/apiError';
import { logFailure } from '../logFailure';
import { createTaskRunner } from '../taskRunner';
import { computeRetryDelayMs } from './retryDelay';
import { createSyncProtocol } from './syncProtocol';

/** Decides when to sync: one attempt at a time, and a retry after each failure. */
export function createSyncService({ sessions, ...dependencies }) {
  let protocol = null;
  let failureCount = 0;
  let retryTimerId;
  // Set from a failure with Retry-After until that time has passed. No request is sent meanwhile.
  let throttleError = null;
  let isStarted = false;

  function cancelRetry() {
    clearTimeout(retryTimerId);
    throttleError = null;
  }

  function scheduleRetry(error) {
    failureCount += 1;
    if (!isStarted) return;
    const { retryAfterSeconds } = error;
    if (retryAfterSeconds) throttleError = error;
    const delayMs = computeRetryDelayMs({ failureCount, retryAfterSeconds, jitter: Math.random() });
    retryTimerId = setTimeout(() => {
      cancelRetry();
      runner.runNow();
    }, delayMs);
  }

  async function attemptSync() {
    const session = sessions.getSession();
    if (!session) return null;
    if (protocol?.session !== session) {
      protocol = createSyncProtocol({ ...dependencies, session });
      failureCount = 0;
    } else if (throttleError) {
      return throttleError;
    }

    cancelRetry();
    session.updateState({ syncStatus: 'syncing' });
    try {
      await protocol.runSync();
      failureCount = 0;
      session.updateState({ syncStatus: 'synced' });
      return null;
    } catch (error) {
      if (!(error instanceof ApiError)) logFailure('Sync', error);
      session.updateState({ syncStatus: 'offline' });
      if (session.isActive()) scheduleRetry(error);
      return error;
    }
  }

  const runner = createTaskRunner(attemptSync);

  return {
    /** Resolves when an attempt that starts after this call ends: with its error, or with null. */
    syncNow: runner.runNow,

    /** Syncs after the current event handler has returned. */
    scheduleSync: () => runner.scheduleRun(),

    start() {
      isStarted = true;
      runner.start();
    },

    stop() {
      isStarted = false;
      runner.stop();
      cancelRetry();
    },
  };
}
