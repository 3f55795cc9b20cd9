import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'tideover.sessionToken';

// The background task reads the token while the device is locked, and a backup must not carry it
// to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** `readToken` resolves to null only when no token is stored; a failed read rejects. */
export const tokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
