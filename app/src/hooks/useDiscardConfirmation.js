import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useOverlays } from './useOverlays';

/**
 * Asks before the user leaves a screen whose form has changes.
 * Returns a function to call before leaving on purpose, after a save or a delete.
 */
export function useDiscardConfirmation(hasChanges) {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  const isDisabledRef = useRef(false);

  function confirmDiscard() {
    return requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return function disableConfirmation() {
    isDisabledRef.current = true;
  };
}
