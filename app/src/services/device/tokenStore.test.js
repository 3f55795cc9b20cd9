import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const EXPECTED_KEY = 'tideover.sessionToken';
const EXPECTED_OPTIONS = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };

describe('tokenStore', () => {
  it('stores the token for this device only, readable after the first unlock', async () => {
    await tokenStore.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith(EXPECTED_KEY, 'token', EXPECTED_OPTIONS);
  });

  it('reads the stored token', async () => {
    SecureStore.getItemAsync.mockResolvedValueOnce('token');

    expect(await tokenStore.readToken()).toBe('token');
    expect(SecureStore.getItemAsync).toHaveBeenCalledWith(EXPECTED_KEY, EXPECTED_OPTIONS);
  });

  it('deletes the token', async () => {
    await tokenStore.clearToken();

    expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith(EXPECTED_KEY, EXPECTED_OPTIONS);
  });

  it('rejects instead of reporting no token when the read fails', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Keychain is locked'));

    await expect(tokenStore.readToken()).rejects.toThrow('Keychain is locked');
  });
});
