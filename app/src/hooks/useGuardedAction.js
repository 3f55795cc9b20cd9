import { useRef, useState } from 'react';
import { describeError } from '../utils/describeError';

/**
 * Wraps `action` so that a double tap runs it once, and turns its failure into `errorMessage`.
 */
export function useGuardedAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning, errorMessage };
}
