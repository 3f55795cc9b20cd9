import { createEmptySnapshot, createSignedInState, createSignedOutState } from '../store/appStore';
import { selectPendingChangeCount } from '../store/selectors';
import { readDocument, SESSION_KEY, writeDocument } from '../store/storageFormat';
import { createSessionApi } from './api/apiClient';
import { logFailure, runOptional } from './logFailure';

/**
 * Owns the sign-in on this device. Async work holds on to the session that it started in, whose
 * `api` and `updateState` stop working when it ends: a late reply cannot reach another user.
 */
export function createSessionService({ device, store, persistence }) {
  const { storage, tokenStore, files } = device;
  let currentSession = null;
  let abortController = null;
  let lastTransition = Promise.resolve();

  /** Wraps an async transition so that it starts after all earlier ones have ended. */
  function serializeTransition(transition) {
    return (...args) => {
      const result = lastTransition.then(() => transition(...args));
      lastTransition = result.catch(() => {});
      return result;
    };
  }

  /** The deletion may never have reached the server, so unsynced changes are still kept. */
  function handleUnauthorized(session, { isDeletionUnanswered }) {
    const state = store.getState();
    const isSynced = selectPendingChangeCount(state) === 0 && state.rejections.length === 0;
    return isDeletionUnanswered && isSynced ? endSession(session) : expireSession(session);
  }

  function activateSession(token, snapshot) {
    abortController = new AbortController();
    const { signal } = abortController;
    const session = {
      api: createSessionApi(device, {
        token,
        signal,
        onUnauthorized: (details) => handleUnauthorized(session, details),
      }),
      isActive: () => !signal.aborted,
      updateState(update) {
        if (!signal.aborted) store.setState(update);
      },
    };
    currentSession = session;
    store.setState(createSignedInState(snapshot));
    return persistence.openAccount();
  }

  function deactivateSession(expiredSessionEmail) {
    abortController.abort();
    currentSession = null;
    store.setState(createSignedOutState(expiredSessionEmail));
    return Promise.all([
      runOptional('Clearing the token', () => tokenStore.clearToken()),
      runOptional('Removing the exported files', () => files.removeSharedFiles()),
    ]);
  }

  const restoreSession = serializeTransition(async () => {
    if (!['loading', 'loadFailed'].includes(store.getState().sessionStatus)) return;
    try {
      const user = (await readDocument(storage, SESSION_KEY))?.user;
      const token = await tokenStore.readToken();
      if (user && token) {
        const snapshot = await persistence.loadAccount(user.id);
        activateSession(token, snapshot ?? createEmptySnapshot(user));
      } else {
        // The iOS keychain keeps the token of an earlier installation.
        if (token) await runOptional('Clearing the token', () => tokenStore.clearToken());
        store.setState(createSignedOutState(user?.email));
      }
    } catch (error) {
      logFailure('Loading the store', error);
      store.setState({ sessionStatus: 'loadFailed' });
    }
  });

  const beginSession = serializeTransition(async ({ token, user, isNewAccount }) => {
    if (store.getState().sessionStatus !== 'signedOut') return;
    const savedSnapshot = await persistence.loadAccount(user.id);
    // In this order, no interruption leaves one user's token beside another user's id.
    await tokenStore.clearToken();
    await writeDocument(storage, SESSION_KEY, { user });
    await tokenStore.writeToken(token);
    await activateSession(
      token,
      savedSnapshot ?? { ...createEmptySnapshot(user), isFirstSyncPending: !isNewAccount },
    );
  });

  /** After a 401: only the unsynced changes stay, for this user's next sign-in. */
  const expireSession = serializeTransition(async (session) => {
    if (session !== currentSession) return;
    const { pulledRecords, outbox, rejections } = store.getState();
    const { user } = pulledRecords;
    await Promise.all([
      persistence.closeAccount({ ...createEmptySnapshot(user), outbox, rejections }),
      deactivateSession(user.email),
    ]);
  });

  /** Removes everything of the session's user from the device, also if it has just expired. */
  const endSession = serializeTransition(async (session) => {
    if (currentSession && session !== currentSession) return;
    await Promise.all([persistence.removeAccount(), deactivateSession(null)]);
  });

  return { getSession: () => currentSession, restoreSession, beginSession, endSession };
}
