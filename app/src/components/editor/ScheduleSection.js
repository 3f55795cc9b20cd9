import { useState } from 'react';
import { useWatch } from 'react-hook-form';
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
const MONTHLY_COUNTS = { days: '30', weeks: '4', months: '1' };

export default function ScheduleSection({ form, isNew }) {
  const [isCountChosen, setIsCountChosen] = useState(!isNew);
  const [count, unit] = useWatch({
    control: form.control,
    name: ['intervalCount', 'intervalUnit'],
  });

  function handleUnitChange(newUnit) {
    form.clearErrors('intervalCount');
    if (isCountChosen) return;
    form.setValue('intervalCount', MONTHLY_COUNTS[newUnit], { shouldDirty: true });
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
