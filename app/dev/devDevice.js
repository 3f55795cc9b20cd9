import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createDeviceServices } from '../src/services/device';
import NativeDatePicker from '../src/services/device/NativeDatePicker';
import { resolveApiUrl } from './apiUrl';
import { createBrowserServices } from './browser/browserServices';
import { createFakeBilling } from './fakeBilling';

const SUBSCRIPTION_KEY = 'tideoverDev:fakeSubscription';

/** Creates a fake Billing whose subscription survives a reload, as one in an app store does. */
function createPersistentBilling({ storage, clock }, getUserId) {
  // A subscription has its account's id, as the seeded one does, so any device can expire it.
  const billing = createFakeBilling({ clock, createId: getUserId });
  storage.getItem(SUBSCRIPTION_KEY).then((text) => {
    billing.store.setState({ subscription: JSON.parse(text) });
    billing.store.subscribe(({ subscription }) => {
      storage.setItem(SUBSCRIPTION_KEY, JSON.stringify(subscription));
    });
  });
  return billing;
}

/** Adds `emitForeground`, on which the app reads the permission and the entitlement again. */
function addForegroundEmitter(appState) {
  const listeners = new Set();
  return {
    ...appState,
    subscribe(listener) {
      const unsubscribe = appState.subscribe(listener);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    emitForeground: () => listeners.forEach((listener) => listener(true)),
  };
}

/** Returns the real device services with fake billing and, in a browser, its replacements. */
export function createDevDevice({ getUserId }) {
  const isBrowser = Platform.OS === 'web';
  const device = createDeviceServices();
  return {
    ...device,
    apiUrl: resolveApiUrl({
      configuredUrl: process.env.EXPO_PUBLIC_API_URL,
      bundlerHost: isBrowser ? window.location.host : Constants.expoConfig.hostUri,
    }),
    appState: addForegroundEmitter(device.appState),
    billing: createPersistentBilling(device, getUserId),
    DatePicker: NativeDatePicker,
    SheetTextInput: BottomSheetTextInput,
    ...(isBrowser && createBrowserServices()),
  };
}
