import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { appState } from './appState';
import { backgroundTask } from './backgroundTask';
import { files } from './files';
import { haptics } from './haptics';
import { links } from './links';
import { getDeviceLocale } from './locale';
import { network } from './network';
import { createNotifier } from './notifier';
import { splashScreen } from './splashScreen';
import { tokenStore } from './tokenStore';

/** The entry point adds `apiUrl`, `billing`, `DatePicker` and `SheetTextInput` to the result. */
export function createDeviceServices() {
  const clock = { now: () => new Date() };
  return {
    storage: AsyncStorage,
    tokenStore,
    notifier: createNotifier({ clock }),
    files,
    backgroundTask,
    network,
    appState,
    haptics,
    links,
    splashScreen,
    locale: getDeviceLocale(),
    appVersion: Constants.expoConfig.version,
    createId: randomUUID,
    clock,
  };
}
