import { checkQuietDay } from '../domain/quietDays';
import { commitChanges } from '../store/commitChanges';

/** Records at most one quiet check a day, from the newest data that this device can get. */
export function createQuietDayService({ device, store, sync }) {
  let isAwaitingSync = false;

  function recordQuietCheck() {
    const { sessionStatus, isFirstSyncPending, records } = store.getState();
    if (sessionStatus !== 'signedIn' || isFirstSyncPending) return;
    isAwaitingSync = false;
    const now = device.clock.now();
    const payload = checkQuietDay({ ...records, now });
    if (!payload) return;
    const change = { op: 'upsert', table: 'quietChecks', payload };
    store.setState((state) => commitChanges(state, [change], { now, createId: device.createId }));
  }

  return {
    /** A check is final, so local data is used only when the server cannot be reached. */
    async syncAndCheck() {
      const syncError = await sync.syncNow();
      isAwaitingSync = true;
      if (syncError === null || syncError.code === 'unreachable') recordQuietCheck();
    },

    handleSyncSuccess() {
      if (isAwaitingSync) recordQuietCheck();
    },
  };
}
