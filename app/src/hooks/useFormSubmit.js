import { useRef } from 'react';
import { useGuardedAction } from './useGuardedAction';

/**
 * For a form that closes when it succeeds: `runAction(option)` validates `form` and calls
 * `onSubmit(values, option)`. Taps during the closing animation are ignored.
 */
export function useFormSubmit(form, onSubmit) {
  const hasSucceededRef = useRef(false);

  return useGuardedAction(async (option) => {
    if (hasSucceededRef.current) return;
    await form.handleSubmit(async (values) => {
      await onSubmit(values, option);
      hasSucceededRef.current = true;
    })();
  });
}
