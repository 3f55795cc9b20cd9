import { toSnapshot } from '../store/appStore';
import { createSnapshotStorage } from '../store/snapshotStorage';
import { SESSION_KEY } from '../store/storageFormat';
import { logFailure } from './logFailure';
import { createTaskRunner } from './taskRunner';

const RETRY_DELAY_MS = 5000;

/** Saves the signed-in user's snapshot after each change of the store, and retries on failure. */
export function createPersistenceService({ device, store }) {
  let snapshotStorage = null;
  // Brings the storage of the last loaded account up to date. Repeating it changes nothing.
  let writeAccount = null;

  function setStorageError(hasStorageError) {
    if (store.getState().hasStorageError !== hasStorageError) store.setState({ hasStorageError });
  }

  const runner = createTaskRunner(async () => {
    try {
      await writeAccount?.();
      setStorageError(false);
    } catch (error) {
      logFailure('Saving the store', error);
      setStorageError(true);
      runner.scheduleRun(RETRY_DELAY_MS);
    }
  });

  function replaceWrite(write) {
    writeAccount = write;
    return runner.runNow();
  }

  return {
    start: runner.start,
    stop: runner.stop,

    /** Resolves after an attempt to save the current state. Never rejects. */
    flush: runner.runNow,

    /** Resolves with the user's saved snapshot, or null. */
    async loadAccount(userId) {
      // The last write of the previous account may hold the only copy of its unsynced changes.
      await runner.runNow();
      if (store.getState().hasStorageError) throw new Error('The previous account is not saved.');
      writeAccount = null;
      snapshotStorage = createSnapshotStorage(device, userId);
      return snapshotStorage.load();
    },

    /** Starts following the store, which must hold the loaded account. */
    openAccount: () => replaceWrite(() => snapshotStorage.save(toSnapshot(store.getState()))),

    /** Stops following the store, and leaves `finalSnapshot` in storage. */
    closeAccount: (finalSnapshot) => replaceWrite(() => snapshotStorage.save(finalSnapshot)),

    /** Stops following the store, and removes the account and its session from storage. */
    removeAccount: () =>
      replaceWrite(async () => {
        await snapshotStorage.remove();
        await device.storage.multiRemove([SESSION_KEY]);
      }),
  };
}
