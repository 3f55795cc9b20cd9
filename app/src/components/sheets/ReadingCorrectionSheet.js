import { z } from 'zod';
import { canDeleteReading } from '../../domain/actions/readingActions';
import { toCalendarDate } from '../../domain/calendar';
import { createLevelSchema, toInputText } from '../../forms/numberFields';
import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOverlays } from '../../hooks/useOverlays';
import { useReadings } from '../../hooks/useReadings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { roundForDisplay, STORED_VALUE_DIGITS } from '../../utils/roundForDisplay';
import Button from '../Button';
import LevelField from '../dial/LevelField';
import SubmitButton from '../form/SubmitButton';
import Sheet from '../overlays/Sheet';

const DELETE_DIALOG = {
  title: 'Delete this reading?',
  message: 'Your usage rate and the verdict are worked out again without it.',
  confirmLabel: 'Delete',
};

export default function ReadingCorrectionSheet({ delivery, reading }) {
  const { actions, device } = useServices();
  const { closeSheet } = useOverlays();
  const { runAfterConfirmation } = useActionFeedback();
  const { formatWeekdayDate } = useFormatter();
  const readings = useReadings(delivery.id);
  const readingId = reading.id;
  const initialLevel = roundForDisplay(reading.remaining, STORED_VALUE_DIGITS);
  const canDelete = canDeleteReading({ delivery, readings, readingId, now: device.clock.now() });

  const form = useSchemaForm(() => z.object({ remaining: createLevelSchema(device.locale) }), {
    defaultValues: { remaining: toInputText(initialLevel, device.locale.decimalSeparator) },
  });
  const submission = useFormSubmit(form, ({ remaining }) => {
    if (remaining !== initialLevel) actions.correctReading(delivery.id, { readingId, remaining });
    closeSheet();
  });

  function deleteReading() {
    actions.deleteReading(delivery.id, { readingId });
    closeSheet();
  }

  return (
    <Sheet
      title="Correct this reading"
      subtitle={formatWeekdayDate(toCalendarDate(reading.takenAt))}
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <LevelField
        form={form}
        delivery={delivery}
        initialLevel={initialLevel}
        hint={
          canDelete
            ? 'Drag the dial or tap the number.'
            : 'This is the only reading since the last refill, so it can be corrected but not deleted.'
        }
      />
      <Button
        isCompact
        variant="destructiveText"
        icon="trash-outline"
        label="Delete reading"
        disabled={!canDelete}
        onPress={() => runAfterConfirmation(DELETE_DIALOG, deleteReading)}
      />
    </Sheet>
  );
}
