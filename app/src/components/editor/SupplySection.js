import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { getUsageFieldName, toUsageText } from '../../forms/deliveryForm';
import { useServices } from '../../hooks/useServices';
import { parseDecimal } from '../../utils/parseDecimal';
import Banner from '../Banner';
import Card from '../Card';
import OverstockWarning from '../delivery/OverstockWarning';
import ChoiceField from '../form/ChoiceField';
import TextField from '../form/TextField';
import Section from '../Section';

const USAGE_MODE_OPTIONS = [
  { value: 'dailyUse', label: 'Use per day' },
  { value: 'daysPerBox', label: 'Days per box' },
];

export default function SupplySection({ form, isNew, hasNewUnit }) {
  const { locale } = useServices().device;
  const { decimalSeparator } = locale;
  const [typedMode, setTypedMode] = useState('dailyUse');
  const [unitLabel, usageMode, packageText, remainingText] = useWatch({
    control: form.control,
    name: ['unitLabel', 'usageMode', 'packageQty', 'remaining'],
  });
  const packageQty = parseDecimal(packageText, decimalSeparator);
  const isLevelRequired = isNew || hasNewUnit;
  const isOverstocked =
    isLevelRequired && parseDecimal(remainingText, decimalSeparator) > packageQty;
  const usageFieldName = getUsageFieldName({ usageMode, hasNewUnit });
  const isDailyUse = usageMode === 'dailyUse';

  /** The mode in which the user last typed holds the value, and the other one is derived from it. */
  function handleModeChange(newMode) {
    if (newMode === typedMode) return;
    const typedText = form.getValues(getUsageFieldName({ usageMode: typedMode, hasNewUnit }));
    const newText = toUsageText(packageQty / parseDecimal(typedText, decimalSeparator), locale);
    form.setValue(getUsageFieldName({ usageMode: newMode, hasNewUnit }), newText, {
      shouldDirty: true,
    });
  }

  return (
    <Section title="Your supply">
      <Card>
        {hasNewUnit && (
          <Banner
            tone="info"
            message="The unit changed, so enter what is left and your use in the new unit. Earlier readings will no longer count."
          />
        )}
        {isLevelRequired && (
          <TextField
            form={form}
            name="remaining"
            nextFieldName={usageFieldName}
            label="Amount left now"
            suffix={unitLabel}
            inputMode="decimal"
          />
        )}
        {isOverstocked && <OverstockWarning packageQty={packageQty} unitLabel={unitLabel} />}
        <ChoiceField
          form={form}
          name="usageMode"
          label="How to give your use"
          options={USAGE_MODE_OPTIONS}
          onChange={handleModeChange}
        />
        <TextField
          key={usageFieldName}
          form={form}
          name={usageFieldName}
          nextFieldName="intervalCount"
          label={isDailyUse ? 'Daily use (optional)' : 'One box lasts me (optional)'}
          suffix={isDailyUse ? `${unitLabel} a day`.trim() : 'days'}
          hint="A guess is fine. Your readings will correct it."
          inputMode="decimal"
          onChangeText={() => setTypedMode(usageMode)}
        />
      </Card>
    </Section>
  );
}
