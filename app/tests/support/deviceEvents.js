import { cleanup } from '@testing-library/react-native';
import { createDelivery } from '../factories';
import { launchApp, settleApp } from './renderApp';

// `app` is the result of renderApp.

export function reconnectDevice({ device, api }) {
  api.setOffline(false);
  return settleApp(device.network.emitReconnect);
}

/** Writes `change` as another device would, and lets this one pull it. */
export function syncRemoteChange(app, change) {
  app.api.writeChange(change);
  return reconnectDevice(app);
}

/** Changes `fields` of the default delivery on another device. */
export function syncRemoteEdit(app, fields) {
  return syncRemoteChange(app, { table: 'deliveries', payload: createDelivery(fields) });
}

/** Deletes the default delivery on another device. */
export function syncRemoteDelete(app) {
  return syncRemoteChange(app, { op: 'delete', table: 'deliveries', payload: createDelivery() });
}

/** Keeps the app in the background, where no timer fires, until `localDateTime`. */
export async function suspendApp({ device }, localDateTime) {
  await settleApp(() => device.appState.setForeground(false));
  if (localDateTime) jest.setSystemTime(new Date(localDateTime));
}

export function resumeApp({ device }) {
  return settleApp(() => device.appState.setForeground(true));
}

export async function reopenApp(app, localDateTime) {
  await suspendApp(app, localDateTime);
  await resumeApp(app);
}

/** Ends the app, and starts it again with the notification `response`. */
export async function relaunchFromNotification({ device }, response) {
  await cleanup();
  device.notifier.emitResponse(response);
  await launchApp(device);
}

/** Returns the time of each pending notification, soonest first. */
export async function listNotificationTimes({ device }) {
  const notifications = await device.notifier.listPending();
  return notifications.map(({ fireAt }) => fireAt).sort((left, right) => left - right);
}
