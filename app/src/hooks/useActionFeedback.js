import { describeError } from '../utils/describeError';
import { useOverlays } from './useOverlays';
import { useServices } from './useServices';

/** Reports the outcome of an action in the snackbar. */
export function useActionFeedback() {
  const { actions, device } = useServices();
  const { requestConfirmation, showSnackbar } = useOverlays();

  /** Runs an action that has no form in which to show its error. */
  async function runWithErrorReport(action) {
    try {
      await action();
    } catch (error) {
      showSnackbar({ message: describeError(error) });
    }
  }

  async function runAfterConfirmation(dialogContent, action) {
    if (await requestConfirmation(dialogContent)) await runWithErrorReport(action);
  }

  function offerUndo(message, undoRecord) {
    device.haptics.playSuccess();
    showSnackbar({
      message,
      actionLabel: 'Undo',
      onAction: () => runWithErrorReport(() => actions.undoAction(undoRecord)),
    });
  }

  /** Runs a one-tap store action that returns an undo record. */
  function runWithUndo(message, action) {
    return runWithErrorReport(() => offerUndo(message, action()));
  }

  return { runWithErrorReport, runAfterConfirmation, runWithUndo, offerUndo };
}
