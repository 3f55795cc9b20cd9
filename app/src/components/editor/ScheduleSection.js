import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { convertInterval } from '../../domain/schedule';
import { DEFAULT_INTERVAL_DAYS } from '../../forms/deliveryForm';
import { inflectUnit } from '../../utils/formatter';
import Card from '../Card';
import ChoiceField from '../form/ChoiceField';
import ScheduleFields from '../form/ScheduleFields';
import TextField from '../form/TextField';
import Section from '../Section';

const INTERVAL_UNIT_OPTIONS = [
  { value: 'days', label: 'Days' },
  { value: 'weeks', label: 'Weeks' },
  { value: 'months', label: 'Months' },
];

/** Until the user types a count, a change of unit converts `intervalDays`. */
export default function ScheduleSection({ form, intervalDays = DEFAULT_INTERVAL_DAYS }) {
  const [isCountChosen, setIsCountChosen] = useState(false);
  const [count, unit] = useWatch({
    control: form.control,
    name: ['intervalCount', 'intervalUnit'],
  });

  function handleUnitChange(newUnit) {
    form.clearErrors('intervalCount');
    if (isCountChosen) return;
    const newCount = convertInterval(intervalDays, newUnit);
    form.setValue('intervalCount', String(newCount), { shouldDirty: true });
  }

  return (
    <Section title="Schedule">
      <Card>
        <ChoiceField
          form={form}
          name="intervalUnit"
          label="Interval unit"
          options={INTERVAL_UNIT_OPTIONS}
          onChange={handleUnitChange}
        />
        <TextField
          form={form}
          name="intervalCount"
          label="A box every"
          suffix={inflectUnit(count, unit)}
          inputMode="numeric"
          onChangeText={() => setIsCountChosen(true)}
        />
        <ScheduleFields form={form} />
      </Card>
    </Section>
  );
}
