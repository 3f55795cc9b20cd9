import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';

import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => AsyncStorage.clear());

describe('getNotificationPermission', () => {
  it.each`
    situation                           | status            | granted  | canAskAgain | expected
    ${'a grant'}                        | ${'granted'}      | ${true}  | ${true}     | ${'granted'}
    ${'iOS before the prompt'}          | ${'undetermined'} | ${false} | ${true}     | ${'undetermined'}
    ${'Android 13 before the prompt'}   | ${'denied'}       | ${false} | ${true}     | ${'undetermined'}
    ${'a final refusal'}                | ${'denied'}       | ${false} | ${false}    | ${'denied'}
    ${'a grant with notifications off'} | ${'denied'}       | ${true}  | ${true}     | ${'denied'}
  `('returns $expected for $situation', async ({ status, granted, canAskAgain, expected }) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce({ status, granted, canAskAgain });

    expect(await getNotificationPermission()).toBe(expected);
  });

  it('returns denied after the first refusal on Android 13', async () => {
    const response = { status: 'denied', granted: false, canAskAgain: true };
    Notifications.requestPermissionsAsync.mockResolvedValueOnce(response);
    Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

    await requestNotificationPermission();

    expect(await getNotificationPermission()).toBe('denied');
  });

  it('rejects when the native module fails', async () => {
    Notifications.getPermissionsAsync.mockRejectedValueOnce(new Error('Context lost'));

    await expect(getNotificationPermission()).rejects.toThrow('Context lost');
  });
});

describe('requestNotificationPermission', () => {
  it('requests alerts and sounds but no badge', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: 'granted' });

    expect(await requestNotificationPermission()).toBe('granted');
    expect(Notifications.requestPermissionsAsync).toHaveBeenLastCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });
});
