import { CATEGORIES, getCategoryIcon } from '../../constants/categories';
import Card from '../Card';
import ChoiceField from '../form/ChoiceField';
import FieldRow from '../form/FieldRow';
import TextField from '../form/TextField';
import Section from '../Section';

const CATEGORY_OPTIONS = [
  ...Object.entries(CATEGORIES).map(([value, { label, icon }]) => ({ value, label, icon })),
  { value: null, label: 'Other', icon: getCategoryIcon(null) },
];

export default function ProductSection({ form, isNew, nextFieldName }) {
  function applyPreset(category) {
    const previousPreset = CATEGORIES[form.getValues('category')];
    const preset = CATEGORIES[category];

    // Text that the user has typed is kept.
    function setPresetText(name, previousText, text = '') {
      if (!['', previousText].includes(form.getValues(name))) return;
      form.setValue(name, text, { shouldDirty: true });
      form.clearErrors(name);
    }

    setPresetText('name', previousPreset?.label, preset?.label);
    setPresetText('unitLabel', previousPreset?.unitLabel, preset?.unitLabel);
  }

  return (
    <Section title="What is delivered">
      <Card>
        <ChoiceField
          form={form}
          name="category"
          label="Kind of delivery"
          options={CATEGORY_OPTIONS}
          onChange={isNew ? applyPreset : undefined}
        />
        <TextField
          form={form}
          name="name"
          nextFieldName="packageQty"
          label="Name"
          autoComplete="off"
        />
        <FieldRow>
          <TextField
            form={form}
            name="packageQty"
            nextFieldName="unitLabel"
            label="Amount in a box"
            inputMode="decimal"
          />
          <TextField
            form={form}
            name="unitLabel"
            nextFieldName={nextFieldName}
            label="Unit"
            placeholder="g, tablets…"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FieldRow>
      </Card>
    </Section>
  );
}
