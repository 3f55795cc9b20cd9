import { createServices } from '../../src/services/createServices';
import { createDelivery, createReading } from '../factories';
import { createTestDevice } from './createTestDevice';

// Importing this module gives each test of the file fake timers and a silent `console.warn`.

const startedServices = [];

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  startedServices.splice(0).forEach((services) => services.stop());
  jest.restoreAllMocks();
  jest.useRealTimers();
});

/** Runs all work that is due now, and none that waits for a retry or a timeout. */
export function runDueWork() {
  return jest.advanceTimersByTimeAsync(10);
}

function createTestApp({ device, api }) {
  const services = createServices(device);
  startedServices.push(services);
  return {
    ...services,
    api,
    select: (selector, ...args) => selector(services.store.getState(), ...args),

    /** Moves the device's clock and the timers forward together. */
    async advanceTime(durationMs) {
      device.clock.setTime(device.clock.now().getTime() + durationMs);
      await jest.advanceTimersByTimeAsync(durationMs);
      await runDueWork();
    },

    async setForeground(isForeground) {
      device.appState.setForeground(isForeground);
      await runDueWork();
    },

    /** Returns the services of a new process on the same device, not yet started. */
    relaunch() {
      services.stop();
      return createTestApp({ device, api });
    },

    async startAndSettle() {
      await services.start();
      await runDueWork();
      return this;
    },
  };
}

/**
 * Returns the services with the fake `api` and test helpers. By default the account holds one
 * delivery with one reading. `options` go to createTestDevice.
 */
export function createTestServices(options) {
  return createTestApp(
    createTestDevice({ deliveries: [createDelivery()], readings: [createReading()], ...options }),
  );
}

/** Like createTestServices, but started and synced. */
export function startTestServices(options) {
  return createTestServices(options).startAndSettle();
}
