/**
 * Runs the async `task` one call at a time. Requests that arrive during a run share one later run,
 * so every request is served by a run that starts after it. `task` must not reject.
 */
export function createTaskRunner(task) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  let isTimerEnabled = false;
  let timerId;

  function runNow() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        clearTimeout(timerId);
        return task();
      });
    }
    return lastRun;
  }

  return {
    runNow,

    /** Replaces the scheduled run, if any. Has an effect only between `start` and `stop`. */
    scheduleRun(delayMs = 0) {
      clearTimeout(timerId);
      if (isTimerEnabled) timerId = setTimeout(runNow, delayMs);
    },

    start() {
      isTimerEnabled = true;
    },

    stop() {
      isTimerEnabled = false;
      clearTimeout(timerId);
    },
  };
}
