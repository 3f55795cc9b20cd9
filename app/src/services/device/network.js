import { addNetworkStateListener } from 'expo-network';
import { logFailure } from '../logFailure';

export const network = {
  /** Calls `listener` whenever a network becomes available, also in place of another one. */
  subscribeToReconnect(listener) {
    try {
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected) listener();
      });
      return () => subscription.remove();
    } catch (error) {
      // Sync also retries on a timer, so this failure must not stop the start-up.
      logFailure('Subscribing to the network state', error);
      return () => {};
    }
  },
};
