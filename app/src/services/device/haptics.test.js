import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const CASES = Platform.select({
  ios: [
    ['playTick', Haptics.selectionAsync, []],
    ['playSuccess', Haptics.notificationAsync, ['success']],
  ],
  android: [
    ['playTick', Haptics.performAndroidHapticsAsync, ['clock-tick']],
    ['playSuccess', Haptics.performAndroidHapticsAsync, ['confirm']],
  ],
});

describe.each(CASES)('%s', (methodName, nativeFunction, expectedArguments) => {
  it("plays the platform's effect", async () => {
    await haptics[methodName]();

    expect(nativeFunction).toHaveBeenLastCalledWith(...expectedArguments);
  });

  it('resolves when the device does not support the effect', async () => {
    nativeFunction.mockRejectedValueOnce(new Error('Not supported'));

    await expect(haptics[methodName]()).resolves.toBeUndefined();
  });
});
