import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Counts down from `durationSeconds` by the clock, so time spent in another app counts. */
export function useCountdown(durationSeconds) {
  const { clock } = useServices().device;
  const [startTime, setStartTime] = useState(() => clock.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((clock.now() - startTime) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [clock, startTime, isRunning]);

  function restartCountdown() {
    setStartTime(clock.now());
    setElapsedSeconds(0);
  }

  return { remainingSeconds, restartCountdown };
}
