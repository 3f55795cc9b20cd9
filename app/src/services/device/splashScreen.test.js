import * as SplashScreen from 'expo-splash-screen';

import { keepSplashScreenVisible, splashScreen } from './splashScreen';

jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));

describe('keepSplashScreenVisible', () => {
  it('turns automatic hiding off', async () => {
    await keepSplashScreenVisible();

    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  });

  it('resolves when the native module fails', async () => {
    SplashScreen.preventAutoHideAsync.mockRejectedValueOnce(new Error('No splash screen'));

    await expect(keepSplashScreenVisible()).resolves.toBeUndefined();
  });
});

describe('hide', () => {
  it('hides the native splash screen', () => {
    splashScreen.hide();

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});
