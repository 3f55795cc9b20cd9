import { createStore } from 'zustand/vanilla';

/**
 * A Notifier that keeps its notifications in memory. The permission starts as 'undetermined', and
 * the prompt grants it. `store` lets the developer menu observe the state.
 */
export function createFakeNotifier() {
  const store = createStore(() => ({ permission: 'undetermined', notifications: [] }));
  const responseListeners = new Set();
  let permissionResponse = 'granted';
  let coldStartResponse = null;

  const listOtherNotifications = (id) =>
    store.getState().notifications.filter((notification) => notification.id !== id);

  return {
    store,

    async schedule(id, fireAt, title, body, deliveryId = null) {
      const notification = { id, fireAt, title, body, deliveryId };
      store.setState({ notifications: [...listOtherNotifications(id), notification] });
    },

    async cancel(id) {
      store.setState({ notifications: listOtherNotifications(id) });
    },

    async permission() {
      return store.getState().permission;
    },

    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: permissionResponse });
      }
      return store.getState().permission;
    },

    async listPending() {
      return store.getState().notifications.map(({ deliveryId, ...notification }) => notification);
    },

    // No notification is ever delivered, so there is none to dismiss.
    async dismissAll() {},

    subscribeToResponses(listener) {
      responseListeners.add(listener);
      if (coldStartResponse) {
        const response = coldStartResponse;
        coldStartResponse = null;
        listener(response);
      }
      return () => {
        responseListeners.delete(listener);
      };
    },

    setPermission(permission) {
      store.setState({ permission });
    },

    /** Sets the user's answer to the next permission prompt. */
    setPermissionResponse(permission) {
      permissionResponse = permission;
    },

    /** Simulates a tap. With no subscriber it is held for the first one, as in a cold start. */
    emitResponse({ deliveryId = null, action = 'open' }) {
      const response = { deliveryId, action };
      if (responseListeners.size === 0) coldStartResponse = response;
      responseListeners.forEach((listener) => listener(response));
    },
  };
}
