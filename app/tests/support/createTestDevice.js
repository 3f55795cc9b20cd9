import { randomUUID } from 'node:crypto';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeNotifier } from '../../dev/fakeNotifier';
import { serializeDocument, SESSION_KEY } from '../../src/store/storageFormat';
import { createUser } from '../factories';
import { createFakeApi, SESSION_TOKEN } from './fakeApi';
import { createInMemoryStorage } from './inMemoryStorage';

function createEmitter() {
  const listeners = new Set();
  return {
    emit: (value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function createFakeClock(initialTime) {
  let timeMs = new Date(initialTime).getTime();
  return {
    now: () => new Date(timeMs),
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
  };
}

function createFakeAppState() {
  const { emit, subscribe } = createEmitter();
  let isForeground = true;
  return {
    subscribe,
    isForeground: () => isForeground,
    setForeground(value) {
      isForeground = value;
      emit(value);
    },
  };
}

function createFakeNetwork() {
  const { emit, subscribe } = createEmitter();
  return { subscribeToReconnect: subscribe, emitReconnect: emit };
}

function createInMemoryTokenStore(initialToken) {
  let storedToken = initialToken;
  return {
    readToken: async () => storedToken,
    async writeToken(token) {
      storedToken = token;
    },
    async clearToken() {
      storedToken = null;
    },
  };
}

function createFakeFiles() {
  const sharedFiles = [];
  let pickedFile = null;
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async removeSharedFiles() {
      sharedFiles.length = 0;
    },
    pickFile: async () => pickedFile,
    /** Until this is called, the user cancels the picker. */
    setPickedText(text) {
      pickedFile = { size: Buffer.byteLength(text), readText: async () => text };
    },
  };
}

function createFakeLinks() {
  const openedUrls = [];
  const openUrl = async (url) => {
    openedUrls.push(url);
  };
  return {
    openedUrls,
    openUrl,
    openSystemSettings: () => openUrl('system-settings'),
    openSubscriptionSettings: () => openUrl('subscription-settings'),
  };
}

/**
 * Returns a device of in-memory stand-ins, and the fake API that serves the given rows to it.
 * A signed-in device has the rows after its first sync. `now` is a Date or a local date and time.
 */
export function createTestDevice({
  now = '2027-03-01T08:00',
  user = createUser(),
  isSignedIn = true,
  notificationPermission = 'granted',
  ...rowsByTable
} = {}) {
  const api = createFakeApi({ user, ...rowsByTable });
  const clock = createFakeClock(now);
  const createId = () => randomUUID();
  const notifier = createFakeNotifier();
  notifier.setPermission(notificationPermission);

  const device = {
    storage: createInMemoryStorage(isSignedIn ? [[SESSION_KEY, serializeDocument({ user })]] : []),
    tokenStore: createInMemoryTokenStore(isSignedIn ? SESSION_TOKEN : null),
    notifier,
    billing: createFakeBilling({ clock, createId }),
    files: createFakeFiles(),
    backgroundTask: { async register() {} },
    network: createFakeNetwork(),
    appState: createFakeAppState(),
    haptics: { playTick() {}, playSuccess() {} },
    links: createFakeLinks(),
    splashScreen: { hide() {} },
    locale: { languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'USD' },
    appVersion: '1.0.0',
    apiUrl: 'https://api.example.com',
    httpAdapter: api.httpAdapter,
    createId,
    clock,
  };
  return { device, api };
}
