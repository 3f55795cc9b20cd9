import { useActionFeedback } from './useActionFeedback';
import { useFormSubmit } from './useFormSubmit';
import { useOverlays } from './useOverlays';

/** Submits a sheet's form, closes the sheet and offers Undo. `save` returns `{ message, undoRecord }`. */
export function useSheetSubmit(form, save) {
  const { closeSheet } = useOverlays();
  const { offerUndo } = useActionFeedback();

  return useFormSubmit(form, (...saveArguments) => {
    const { message, undoRecord } = save(...saveArguments);
    closeSheet();
    offerUndo(message, undoRecord);
  });
}
