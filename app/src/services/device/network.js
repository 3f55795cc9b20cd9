import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Calls `listener` whenever a network becomes available, also in place of another one. */
  subscribeToReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) listener();
    });
    return () => subscription.remove();
  },
};
