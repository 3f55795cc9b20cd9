import { useState } from 'react';
import { z } from 'zod';
import { detectRestock, estimateReading, hasRestocked } from '../../domain/restock';
import { createLevelSchema, toInputText } from '../../forms/numberFields';
import { useFormatter } from '../../hooks/useFormatter';
import { useReadings } from '../../hooks/useReadings';
import { KEEP_USER_INPUT, useSchemaForm } from '../../hooks/useSchemaForm';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { selectToday } from '../../store/selectors';
import { roundForDisplay } from '../../utils/roundForDisplay';
import Button from '../Button';
import LevelField from '../dial/LevelField';
import EmptyState from '../EmptyState';
import DateField from '../form/DateField';
import SubmitButton from '../form/SubmitButton';
import Sheet from '../overlays/Sheet';

const RESTOCK_QUESTIONS = {
  arrival: {
    title: 'Did the box arrive?',
    hint: 'That is well above the estimate. If the new box is part of it, the dates move on to the next box.',
    confirmLabel: 'Yes, it arrived',
  },
  manualRestock: {
    title: 'Did you add more?',
    hint: 'That is well above the estimate. If you topped up, your use is measured again from here. No date moves.',
    confirmLabel: 'Yes, I added more',
  },
};

export default function LevelSheet({ summary }) {
  const { delivery, forecast } = summary;
  const { actions, device } = useServices();
  const { formatQuantity } = useFormatter();
  const today = useSelector(selectToday);
  const readings = useReadings(delivery.id);
  const [chosenDate, setChosenDate] = useState(null);
  const [pendingRestockKind, setPendingRestockKind] = useState(null);
  const date = chosenDate ?? today;
  const todayEstimate = forecast?.estimatedRemaining ?? null;
  const estimate =
    date === today
      ? todayEstimate
      : estimateReading({ delivery, readings, date, now: device.clock.now() });
  const initialLevel = forecast ? roundForDisplay(estimate ?? todayEstimate) : delivery.packageQty;

  const form = useSchemaForm(
    () => z.object({ remaining: createLevelSchema(device.locale), date: z.string() }),
    {
      // The dial follows the estimate until the user moves it.
      values: {
        remaining: toInputText(initialLevel, device.locale.decimalSeparator),
        date,
      },
      resetOptions: KEEP_USER_INPUT,
    },
  );

  function toReading({ remaining }) {
    const confirmedEstimate = estimate !== null && remaining === initialLevel;
    // The unrounded estimate is saved, or slow use would never show in the readings.
    return { date, confirmedEstimate, remaining: confirmedEstimate ? estimate : remaining };
  }

  const submission = useSheetSubmit(form, (values, restockKind = null) => ({
    undoRecord: actions.recordReading(delivery.id, { ...toReading(values), restockKind }),
    message: `Recorded ${formatQuantity(values.remaining, delivery.unitLabel)}.`,
  }));

  function handleConfirm(values) {
    const now = device.clock.now();
    const restockKind = detectRestock({ delivery, readings, now, ...toReading(values) });
    return restockKind ? setPendingRestockKind(restockKind) : submission.runAction();
  }

  const headerProps = { title: 'How much is left?', subtitle: delivery.name };

  if (pendingRestockKind) {
    const { title, hint, confirmLabel } = RESTOCK_QUESTIONS[pendingRestockKind];
    return (
      <Sheet
        {...headerProps}
        footer={
          <>
            <SubmitButton
              label={confirmLabel}
              submission={submission}
              onPress={() => submission.runAction(pendingRestockKind)}
            />
            <Button variant="neutral" label="No, just save it" onPress={submission.runAction} />
            {/* Last, so that a double tap on Confirm does not answer the question. */}
            <Button
              isCompact
              variant="text"
              label="Change the amount"
              onPress={() => setPendingRestockKind(null)}
            />
          </>
        }
      >
        <EmptyState icon="cube-outline" title={title} hint={hint} />
      </Sheet>
    );
  }

  return (
    <Sheet
      {...headerProps}
      footer={
        <SubmitButton
          label="Confirm"
          submission={submission}
          onPress={form.handleSubmit(handleConfirm)}
        />
      }
    >
      <LevelField
        form={form}
        delivery={delivery}
        initialLevel={initialLevel}
        hint={
          estimate !== null
            ? `The estimate is ${formatQuantity(initialLevel, delivery.unitLabel)}. If it looks off, drag the dial or tap the number.`
            : 'Drag the dial or tap the number.'
        }
      />
      {chosenDate ? (
        <DateField
          form={form}
          name="date"
          label="Date of the reading"
          hint={
            hasRestocked(delivery) &&
            'A reading from before the last refill does not change the verdict.'
          }
          maximumDate={today}
          onChange={setChosenDate}
        />
      ) : (
        <Button
          isCompact
          variant="text"
          icon="calendar-outline"
          label="Taken on an earlier day?"
          onPress={() => setChosenDate(today)}
        />
      )}
    </Sheet>
  );
}
