import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { act, cleanup, render } from '@testing-library/react-native';
import { format } from 'node:util';
import App from '../../App';
import { createServices } from '../../src/services/createServices';
import NativeDatePicker from '../../src/services/device/NativeDatePicker';
import { createDelivery, createReading } from '../factories';
import { createTestDevice } from './createTestDevice';

// Importing this module gives each test of the file fake timers, and fails a test that logs.

// Longer than a chain of immediate timers, and shorter than any retry or timeout.
const SETTLE_DURATION_MS = 50;

// @gorhom/bottom-sheet causes both: the first in every debug build, the second without native views.
const BOTTOM_SHEET_WARNINGS = [
  /^\[Reanimated\] Dependencies should only be used on the web/,
  /^Couldn't find the scrollable node handle id/,
];

let unexpectedLogs;
let allowedLogPatterns;

function recordLog(...args) {
  const message = format(...args);
  if (!allowedLogPatterns.some((pattern) => pattern.test(message))) unexpectedLogs.push(message);
}

beforeEach(() => {
  unexpectedLogs = [];
  allowedLogPatterns = [...BOTTOM_SHEET_WARNINGS];
  jest.useFakeTimers();
  jest.spyOn(console, 'error').mockImplementation(recordLog);
  jest.spyOn(console, 'warn').mockImplementation(recordLog);
});

afterEach(async () => {
  await cleanup();
  jest.clearAllMocks();
  if (unexpectedLogs.length > 0) {
    throw new Error(`Unexpected console output:\n${unexpectedLogs.join('\n')}`);
  }
});

/** Lets the current test log warnings and errors that match `pattern`. */
export function allowLog(pattern) {
  allowedLogPatterns.push(pattern);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `trigger`, if given, and all work that follows at once: renders, storage and sync. */
export async function settleApp(trigger) {
  await act(() => {
    trigger?.();
  });
  await advanceTime(SETTLE_DURATION_MS);
}

/**
 * Returns `{ device, api }` with a clock that follows the fake timers. `options` go to
 * createTestDevice. By default it is 1 March 2027, 08:00, and the account holds Coffee: 30 pods
 * left, 1 a day, ordered on 8 March and arriving on 11 March.
 */
export function createAppDevice(options) {
  const { device, api } = createTestDevice({
    deliveries: [createDelivery()],
    readings: [createReading()],
    ...options,
  });
  jest.setSystemTime(device.clock.now());
  return {
    api,
    device: {
      ...device,
      clock: { now: () => new Date() },
      DatePicker: NativeDatePicker,
      SheetTextInput: BottomSheetTextInput,
    },
  };
}

/** Starts the app on `device`, as a new process would. */
export async function launchApp(device) {
  await cleanup();
  await render(<App services={createServices(device)} />);
  await settleApp();
}

/** Launches the app on `createAppDevice(options)`, with `deviceOverrides` applied to the device. */
export async function renderApp(options, deviceOverrides) {
  const { device, api } = createAppDevice(options);
  await launchApp(Object.assign(device, deviceOverrides));
  return { device, api };
}
