import * as SplashScreen from 'expo-splash-screen';

/** Call at module scope of the entry point, before the first frame hides the splash screen. */
export function keepSplashScreenVisible() {
  // If this fails, the splash screen only hides earlier.
  return SplashScreen.preventAutoHideAsync().catch(() => {});
}

export const splashScreen = {
  hide: () => SplashScreen.hide(),
};
