import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';

const CHANNEL_ID = 'reminders';
const DELIVERY_CATEGORY_ID = 'delivery';
const RECORD_LEVEL_ACTION_ID = 'recordLevel';

async function registerChannelAndCategory() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      // eslint-disable-next-line import/namespace -- The rule misses this `export *` of the package.
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.setNotificationCategoryAsync(DELIVERY_CATEGORY_ID, [
    {
      identifier: RECORD_LEVEL_ACTION_ID,
      buttonTitle: 'Record level',
      options: { opensAppToForeground: true },
    },
  ]);
}

async function listScheduledNotifications() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    fireAt: new Date(content.data.fireAt),
    title: content.title,
    body: content.body,
    deliveryId: content.data.deliveryId ?? null,
  }));
}

function subscribeToResponses(listener) {
  function handleResponse({ actionIdentifier, notification: { request } }) {
    // The native module would otherwise replay this response to the next subscriber.
    Notifications.clearLastNotificationResponse();

    const isRecordLevel = actionIdentifier === RECORD_LEVEL_ACTION_ID;
    // Android keeps a notification after a tap on its action. If this fails, it only stays visible.
    if (isRecordLevel) Notifications.dismissNotificationAsync(request.identifier).catch(() => {});

    listener({
      deliveryId: request.content.data?.deliveryId ?? null,
      action: isRecordLevel ? 'recordLevel' : 'open',
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const coldStartResponse = Notifications.getLastNotificationResponse();
  if (coldStartResponse) handleResponse(coldStartResponse);
  return () => subscription.remove();
}

/** Creates the Notifier on local notifications. Scheduling an `id` again replaces it. */
export function createNotifier({ clock }) {
  let isRegistered = false;
  // A force stop on Android clears the alarms, but not the native module's list of them.
  let shouldRestoreAlarms = Platform.OS === 'android';

  async function ensureRegistration() {
    if (isRegistered) return;
    await registerChannelAndCategory();
    isRegistered = true;
  }

  async function scheduleNotification(id, fireAt, title, body, deliveryId) {
    await ensureRegistration();
    // iOS reports a date trigger back as a relative interval, so `data` carries the instant.
    const content = { title, body, data: { fireAt: fireAt.toISOString() } };
    if (deliveryId) {
      content.data.deliveryId = deliveryId;
      content.categoryIdentifier = DELIVERY_CATEGORY_ID;
    }
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    });
  }

  async function restoreAlarms(notifications) {
    for (const { id, fireAt, title, body, deliveryId } of notifications) {
      if (fireAt > clock.now()) await scheduleNotification(id, fireAt, title, body, deliveryId);
    }
    shouldRestoreAlarms = false;
  }

  return {
    schedule: scheduleNotification,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissAll: () => Notifications.dismissAllNotificationsAsync(),
    permission: getNotificationPermission,
    subscribeToResponses,

    async listPending() {
      const notifications = await listScheduledNotifications();
      if (shouldRestoreAlarms) await restoreAlarms(notifications);
      return notifications;
    },

    async requestPermission() {
      // Android needs a channel before it prompts.
      await ensureRegistration();
      return requestNotificationPermission();
    },
  };
}
