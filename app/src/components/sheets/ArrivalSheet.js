import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { prefillArrival } from '../../domain/restock';
import { advanceSchedule } from '../../domain/schedule';
import { createLevelSchema, toInputText } from '../../forms/numberFields';
import { useFormatter } from '../../hooks/useFormatter';
import { useReadings } from '../../hooks/useReadings';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { selectToday } from '../../store/selectors';
import { parseDecimal } from '../../utils/parseDecimal';
import { roundForDisplay } from '../../utils/roundForDisplay';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Caption from '../Caption';
import DateField from '../form/DateField';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';
import Column from '../layout/Column';
import Row from '../layout/Row';
import Toggle from '../Toggle';
import BoxSheet from './BoxSheet';

function NewLevelNotice({ delivery, remainingBeforeArrival }) {
  const { formatNumber, formatQuantity } = useFormatter();
  const { packageQty, unitLabel } = delivery;

  if (Number.isNaN(remainingBeforeArrival)) return null;
  if (remainingBeforeArrival > 0) {
    const sum = `${formatNumber(remainingBeforeArrival)} left + ${formatNumber(packageQty)} new`;
    const total = formatNumber(remainingBeforeArrival + packageQty);
    return <Banner tone="warning" message={`${sum} = ${total}, more than one box`} />;
  }
  const message = `You start with one full box: ${formatQuantity(packageQty, unitLabel)}`;
  return <Banner tone="neutral" icon="cube-outline" message={message} />;
}

export default function ArrivalSheet({ summary }) {
  const { delivery, phase } = summary;
  const { actions, device } = useServices();
  const formatter = useFormatter();
  const today = useSelector(selectToday);
  const readings = useReadings(delivery.id);
  const { locale, clock, SheetTextInput } = device;
  const initialDate = phase === 'overdue' ? delivery.nextArrivalDate : today;

  function computePrefill(arrivalDate) {
    const prefill = prefillArrival({ delivery, readings, arrivalDate, now: clock.now() });
    const roundedLevel = roundForDisplay(prefill.remainingBeforeArrival);
    return { ...prefill, text: toInputText(roundedLevel, locale.decimalSeparator) };
  }

  const [prefill, setPrefill] = useState(() => computePrefill(initialDate));
  const [shouldSaveRate, setShouldSaveRate] = useState(true);
  const form = useSchemaForm(
    () => z.object({ arrivalDate: z.string(), remainingBeforeArrival: createLevelSchema(locale) }),
    { defaultValues: { arrivalDate: initialDate, remainingBeforeArrival: prefill.text } },
  );
  const remainingText = useWatch({ control: form.control, name: 'remainingBeforeArrival' });
  const submission = useSheetSubmit(form, (values) => ({
    undoRecord: actions.recordArrival(delivery.id, { ...values, shouldSaveRate }),
    message: `Arrival logged. Next box: ${formatter.formatDate(advanceSchedule(delivery).nextArrivalDate)}`,
  }));

  function setRemainingText(text) {
    form.setValue('remainingBeforeArrival', text, { shouldValidate: true });
  }

  function handleDateChange(arrivalDate) {
    const nextPrefill = computePrefill(arrivalDate);
    if (remainingText === prefill.text) setRemainingText(nextPrefill.text);
    setPrefill(nextPrefill);
  }

  return (
    <BoxSheet
      title="Box arrived"
      delivery={delivery}
      footer={<SubmitButton label="Confirm" submission={submission} />}
    >
      <DateField
        form={form}
        name="arrivalDate"
        label="Arrived on"
        maximumDate={today}
        onChange={handleDateChange}
      />
      <Column gap="sm">
        <TextField
          form={form}
          name="remainingBeforeArrival"
          label="Left before it arrived"
          suffix={delivery.unitLabel}
          inputMode="decimal"
          selectTextOnFocus
          InputComponent={SheetTextInput}
        />
        <Button
          isCompact
          variant="outline"
          label="Nothing was left"
          onPress={() => setRemainingText('0')}
        />
      </Column>
      <NewLevelNotice
        delivery={delivery}
        remainingBeforeArrival={parseDecimal(remainingText, locale.decimalSeparator)}
      />
      {prefill.learnedDailyUse !== null && (
        <Row gap="compact">
          <Column basis={0}>
            <AppText variant="label">Remember my usage rate</AppText>
            <Caption>
              Start the next box at{' '}
              {formatter.formatQuantity(prefill.learnedDailyUse, delivery.unitLabel)} a day.
            </Caption>
          </Column>
          <Toggle
            label="Remember my usage rate"
            value={shouldSaveRate}
            onChange={setShouldSaveRate}
          />
        </Row>
      )}
    </BoxSheet>
  );
}
