import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'tideover.backgroundRefresh';

// No run is guaranteed, so several a day are requested to cover each calendar day.
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Call at module scope of the entry point: a background launch mounts no React tree. */
export function defineBackgroundTask(runRefresh) {
  defineTask(TASK_NAME, async () => {
    try {
      await runRefresh();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      console.error(`Task ${TASK_NAME} failed`, error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export const backgroundTask = {
  /** Does nothing where background tasks are restricted, such as in Expo Go. */
  async register() {
    const status = await BackgroundTask.getStatusAsync();
    if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
    await BackgroundTask.registerTaskAsync(TASK_NAME, {
      minimumInterval: MINIMUM_INTERVAL_MINUTES,
    });
  },
};
