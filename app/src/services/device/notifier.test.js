import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { requestNotificationPermission } from './notificationPermission';
import { createNotifier } from './notifier';

jest.mock('./notificationPermission', () => ({ requestNotificationPermission: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const clock = { now: () => new Date('2027-03-01T12:00:00.000Z') };
const FIRE_AT = new Date('2027-03-06T09:00:00.000Z');
const DEFAULT_ACTION_ID = 'expo.modules.notifications.actions.DEFAULT';

const scheduleReminder = (notifier) =>
  notifier.schedule('reminder-1', FIRE_AT, 'Coffee', 'Push it back.', 'delivery-1');

function createResponse({ actionIdentifier = DEFAULT_ACTION_ID, data }) {
  const request = { identifier: 'reminder-1', content: { data } };
  return { actionIdentifier, notification: { request } };
}

/** Subscribes, emits the response from the native module, and returns the listener. */
function emitResponse(response) {
  const listener = jest.fn();
  createNotifier({ clock }).subscribeToResponses(listener);
  const [nativeListener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  nativeListener(createResponse(response));
  return listener;
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('schedule', () => {
  it('passes a date trigger with the channel, the category and the delivery id', async () => {
    await scheduleReminder(createNotifier({ clock }));

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: {
        title: 'Coffee',
        body: 'Push it back.',
        categoryIdentifier: 'delivery',
        data: { deliveryId: 'delivery-1', fireAt: '2027-03-06T09:00:00.000Z' },
      },
      trigger: { type: 'date', date: FIRE_AT, channelId: 'reminders' },
    });
  });

  it('passes no category for a notification without a delivery', async () => {
    await createNotifier({ clock }).schedule(
      'digest-1',
      FIRE_AT,
      'Your week',
      'Nothing to decide.',
      null,
    );

    expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].content).toStrictEqual({
      title: 'Your week',
      body: 'Nothing to decide.',
      data: { fireAt: '2027-03-06T09:00:00.000Z' },
    });
  });

  it('registers the "Record level" action once', async () => {
    const notifier = createNotifier({ clock });

    await scheduleReminder(notifier);
    await scheduleReminder(notifier);

    const expectedAction = {
      identifier: 'recordLevel',
      buttonTitle: 'Record level',
      options: { opensAppToForeground: true },
    };
    expect(Notifications.setNotificationCategoryAsync.mock.calls).toEqual([
      ['delivery', [expectedAction]],
    ]);
  });

  it('creates the channel on Android only', async () => {
    await scheduleReminder(createNotifier({ clock }));

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['reminders', { name: 'Reminders', importance: 6 }]] }),
    );
  });

  it('repeats a registration that failed', async () => {
    const notifier = createNotifier({ clock });
    Notifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Context lost'));
    await expect(scheduleReminder(notifier)).rejects.toThrow('Context lost');

    await scheduleReminder(notifier);

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(2);
  });

  it('rejects when the native module fails', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Alarm limit'));

    await expect(scheduleReminder(createNotifier({ clock }))).rejects.toThrow('Alarm limit');
  });
});

describe('requestPermission', () => {
  it('returns the result of the prompt', async () => {
    requestNotificationPermission.mockResolvedValueOnce('granted');

    expect(await createNotifier({ clock }).requestPermission()).toBe('granted');
  });

  it('does not prompt before the registration has succeeded', async () => {
    Notifications.setNotificationCategoryAsync.mockRejectedValueOnce(new Error('Context lost'));

    await expect(createNotifier({ clock }).requestPermission()).rejects.toThrow('Context lost');

    expect(requestNotificationPermission).not.toHaveBeenCalled();
  });
});

describe('listPending', () => {
  const content = {
    title: 'Coffee',
    body: 'Text',
    categoryIdentifier: 'delivery',
    data: { deliveryId: 'delivery-1', fireAt: '2027-03-06T09:00:00.000Z' },
  };

  beforeEach(() => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'reminder-1', content, trigger: { type: 'timeInterval', seconds: 3600 } },
    ]);
  });

  it('returns the scheduled instant although iOS reports a relative trigger', async () => {
    expect(await createNotifier({ clock }).listPending()).toMatchObject([
      { id: 'reminder-1', fireAt: FIRE_AT, title: 'Coffee', body: 'Text' },
    ]);
  });

  it('restores the alarms once after a launch, on Android only', async () => {
    const notifier = createNotifier({ clock });

    await notifier.listPending();
    await notifier.listPending();

    expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject(
      Platform.select({ ios: [], android: [[{ identifier: 'reminder-1', content }]] }),
    );
  });

  it('does not restore an alarm whose time has passed', async () => {
    await createNotifier({ clock: { now: () => FIRE_AT } }).listPending();

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('cancel', () => {
  it('cancels the scheduled notification with that id', async () => {
    await createNotifier({ clock }).cancel('reminder-1');

    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });
});

describe('dismissAll', () => {
  it('dismisses the delivered notifications', async () => {
    await createNotifier({ clock }).dismissAll();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToResponses', () => {
  it('reports a tap on a reminder', () => {
    const listener = emitResponse({ data: { deliveryId: 'delivery-1' } });

    expect(listener.mock.calls).toEqual([[{ deliveryId: 'delivery-1', action: 'open' }]]);
  });

  it('reports a null deliveryId for a tap on the digest', () => {
    const listener = emitResponse({ data: {} });

    expect(listener).toHaveBeenCalledWith({ deliveryId: null, action: 'open' });
  });

  it('dismisses the notification after a tap on "Record level"', () => {
    emitResponse({ actionIdentifier: 'recordLevel', data: { deliveryId: 'delivery-1' } });

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder-1');
  });

  it('reports "Record level" although the dismissal fails', () => {
    Notifications.dismissNotificationAsync.mockRejectedValueOnce(new Error('Context lost'));

    const listener = emitResponse({
      actionIdentifier: 'recordLevel',
      data: { deliveryId: 'delivery-1' },
    });

    expect(listener).toHaveBeenCalledWith({ deliveryId: 'delivery-1', action: 'recordLevel' });
  });

  it('reports and clears the response that launched the app', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(
      createResponse({ data: { deliveryId: 'delivery-1' } }),
    );

    createNotifier({ clock }).subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([[{ deliveryId: 'delivery-1', action: 'open' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    Notifications.addNotificationResponseReceivedListener.mockReturnValueOnce({ remove });
    const unsubscribe = createNotifier({ clock }).subscribeToResponses(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
