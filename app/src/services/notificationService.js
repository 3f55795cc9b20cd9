import { planNotifications } from '../domain/notificationPlan';
import { runOptional } from './logFailure';
import { createTaskRunner } from './taskRunner';

function isSameNotification(planned, pending) {
  return (
    pending !== undefined &&
    planned.fireAt.getTime() === pending.fireAt.getTime() &&
    planned.title === pending.title &&
    planned.body === pending.body
  );
}

/** Makes the Notifier's pending notifications match the plan for the current state. */
export function createNotificationService({ device, store }) {
  const { notifier, appState, clock, locale } = device;

  async function applyPlan(plan, shouldKeepUnplanned = () => false) {
    const pendingById = new Map((await notifier.listPending()).map((item) => [item.id, item]));
    const plannedIds = new Set(plan.map((planned) => planned.id));
    // Cancelling comes first because iOS drops whatever exceeds its limit.
    for (const pending of pendingById.values()) {
      if (plannedIds.has(pending.id) || shouldKeepUnplanned(pending)) continue;
      await runOptional(`Cancelling ${pending.id}`, () => notifier.cancel(pending.id));
    }
    for (const planned of plan) {
      if (isSameNotification(planned, pendingById.get(planned.id))) continue;
      const { id, fireAt, title, body, deliveryId } = planned;
      await runOptional(`Scheduling ${id}`, () =>
        notifier.schedule(id, fireAt, title, body, deliveryId),
      );
    }
  }

  async function reconcileNotifications() {
    await runOptional('Reading the notification permission', async () => {
      store.setState({ notificationPermission: await notifier.permission() });
    });
    const { sessionStatus, notificationPermission, records } = store.getState();
    if (sessionStatus === 'signedOut' || notificationPermission === 'denied') {
      await applyPlan([]);
    } else if (sessionStatus === 'signedIn' && notificationPermission === 'granted') {
      const now = clock.now();
      const isBackground = !appState.isForeground();
      const plan = planNotifications({
        ...records,
        now,
        includeFollowUps: isBackground,
        languageTag: locale.languageTag,
      });
      // Android's alarms are inexact: one that is past its time, and so not planned, is about to fire.
      await applyPlan(plan, (pending) => isBackground && pending.fireAt <= now);
    }
  }

  const runner = createTaskRunner(() =>
    runOptional('Reconciling notifications', reconcileNotifications),
  );

  return {
    start: runner.start,
    stop: runner.stop,

    /** Never rejects. */
    reconcileNow: runner.runNow,

    /** Reconciles after the current event handler has returned. */
    scheduleReconcile: () => runner.scheduleRun(),

    dismissDelivered: () => runOptional('Dismissing notifications', () => notifier.dismissAll()),

    /** Shows the system's prompt, and resolves with the permission. Never rejects. */
    async requestPermission() {
      await runOptional('Requesting the permission', () => notifier.requestPermission());
      await runner.runNow();
      return store.getState().notificationPermission;
    },
  };
}
