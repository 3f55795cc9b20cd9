import { useController } from 'react-hook-form';
import ChipGroup from '../ChipGroup';

export default function ChoiceField({ form, name, label, options, onChange }) {
  const { field } = useController({ control: form.control, name });

  function handleChange(value) {
    if (value === field.value) return;
    onChange?.(value);
    field.onChange(value);
  }

  return <ChipGroup label={label} options={options} value={field.value} onChange={handleChange} />;
}
