import { useWatch } from 'react-hook-form';
import { shiftDelivery, skipDelivery } from '../../domain/schedule';
import {
  createDayCountSchema,
  createDecisionSchema,
  createDecisionValues,
  getArrivalDateRange,
  toDayCount,
  toNewArrivalDate,
} from '../../forms/decisionForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useServices } from '../../hooks/useServices';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { canAdvance } from '../delivery/actionNames';
import ChoiceField from '../form/ChoiceField';
import DateField from '../form/DateField';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';
import BoxSheet from './BoxSheet';
import DecisionPreview from './DecisionPreview';

const DECISIONS = {
  skip: { label: 'Skipped', actionName: 'recordSkip' },
  defer: { label: 'Deferred', actionName: 'recordDeferral', dayCountLabel: 'Days deferred' },
  advance: { label: 'Moved earlier', actionName: 'moveSchedule', dayCountLabel: 'Days earlier' },
};

/** Logs a change that the user made at the retailer. */
export default function DecisionSheet({ summary, initialKind }) {
  const { delivery } = summary;
  const { actions, device } = useServices();
  const formatter = useFormatter();
  const { locale, SheetTextInput } = device;

  const form = useSchemaForm((values) => createDecisionSchema({ kind: values.kind, locale }), {
    defaultValues: createDecisionValues({ summary, kind: initialKind }),
  });
  const { kind, newArrivalDate } = useWatch({ control: form.control });
  const decision = DECISIONS[kind];
  const applyDecision = kind === 'skip' ? skipDelivery : shiftDelivery;
  const submission = useSheetSubmit(form, () => ({
    undoRecord: actions[decision.actionName](delivery.id, { newArrivalDate }),
    message: `${decision.label}. Next box: ${formatter.formatDate(newArrivalDate)}`,
  }));

  const kindOptions = Object.entries(DECISIONS)
    .filter(([value]) => value !== 'advance' || value === kind || canAdvance(summary))
    .map(([value, { label }]) => ({ value, label }));

  function handleDayCountChange(text) {
    const { success, data: dayCount } = createDayCountSchema(locale).safeParse(text);
    if (success) form.setValue('newArrivalDate', toNewArrivalDate({ delivery, kind, dayCount }));
  }

  function handleDateChange(date) {
    const dayCount = toDayCount({ delivery, kind, newArrivalDate: date });
    form.setValue('dayCount', String(dayCount), { shouldValidate: true });
  }

  return (
    <BoxSheet
      title="What did you change?"
      delivery={delivery}
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <ChoiceField
        form={form}
        name="kind"
        label="What you did at the retailer"
        options={kindOptions}
        onChange={(newKind) => form.reset(createDecisionValues({ summary, kind: newKind }))}
      />
      {decision.dayCountLabel && (
        <TextField
          form={form}
          name="dayCount"
          label={decision.dayCountLabel}
          inputMode="numeric"
          selectTextOnFocus
          onChangeText={handleDayCountChange}
          InputComponent={SheetTextInput}
        />
      )}
      <DateField
        form={form}
        name="newArrivalDate"
        label="New arrival date"
        onChange={handleDateChange}
        {...getArrivalDateRange({ delivery, kind })}
      />
      <DecisionPreview delivery={applyDecision(delivery, newArrivalDate)} />
    </BoxSheet>
  );
}
