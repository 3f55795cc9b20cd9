import { shallow } from 'zustand/vanilla/shallow';
import { toSnapshot } from '../store/appStore';
import { selectToday } from '../store/selectors';
import { runOptional } from './logFailure';

/** An attempt in progress picks up new operations by itself, and so does its retry. */
function hasUnattemptedOperations({ syncStatus, outbox }, previousState) {
  if (syncStatus === 'syncing') return false;
  return outbox.length > (syncStatus === 'offline' ? previousState.outbox.length : 0);
}

/** Connects the services to their triggers: store changes, the app's state and the network. */
export function createLifecycle({
  device,
  store,
  persistence,
  sessions,
  sync,
  receipts,
  billingTimeouts,
  notifications,
  quietDays,
  clock,
}) {
  let unsubscribers = [];

  /** What happens whenever the user, or the system in the background, opens the app. */
  async function refreshAccount() {
    clock.advanceTime();
    receipts.requestLookup();
    await Promise.all([
      notifications.reconcileNow(),
      runOptional('Checking the quiet day', quietDays.syncAndCheck),
    ]);
  }

  function handleStoreChange(state, previousState) {
    const hasBecome = (field, value) => state[field] === value && previousState[field] !== value;

    if (!shallow(toSnapshot(state), toSnapshot(previousState))) persistence.flush();
    if (state.records !== previousState.records) notifications.scheduleReconcile();
    if (hasUnattemptedOperations(state, previousState)) sync.scheduleSync();
    if (state.now !== previousState.now || state.records.user !== previousState.records.user) {
      clock.scheduleAdvance();
    }
    if (hasBecome('sessionStatus', 'signedOut')) notifications.dismissDelivered();
    if (hasBecome('syncStatus', 'synced')) quietDays.handleSyncSuccess();
    const hasSignedIn =
      previousState.sessionStatus === 'signedOut' && state.sessionStatus === 'signedIn';
    if (hasSignedIn || selectToday(state) !== selectToday(previousState)) refreshAccount();
  }

  async function handleAppStateChange(isForeground) {
    if (isForeground) {
      await sessions.restoreSession();
      await refreshAccount();
    } else {
      // Timers may not fire again until the app returns.
      await Promise.all([persistence.flush(), notifications.reconcileNow()]);
    }
  }

  return {
    /** Resolves when the store is loaded, without waiting for the network. Can be called again. */
    async start() {
      if (unsubscribers.length === 0) {
        [persistence, sync, notifications].forEach((service) => service.start());
        unsubscribers = [
          store.subscribe(handleStoreChange),
          device.appState.subscribe(handleAppStateChange),
          device.network.subscribeToReconnect(() => sync.syncNow()),
        ];
        runOptional('Registering the background task', () => device.backgroundTask.register());
      }
      await sessions.restoreSession();
      refreshAccount();
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      unsubscribers = [];
      [persistence, sync, notifications, clock, billingTimeouts].forEach((service) =>
        service.stop(),
      );
    },

    /** Needs no `start`, and resolves when all of its work is done and saved. */
    async runBackgroundRefresh() {
      await sessions.restoreSession();
      await refreshAccount();
      await Promise.all([persistence.flush(), notifications.reconcileNow()]);
      // Sends the quiet check, if one was recorded.
      const { outbox, syncStatus } = store.getState();
      if (outbox.length > 0 && syncStatus !== 'offline') {
        await sync.syncNow();
        await persistence.flush();
      }
    },
  };
}
