import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { LIMITS } from '../../constants/limits';
import { SPACING } from '../../constants/theme';
import { useFormatter } from '../../hooks/useFormatter';
import { useScrollToError } from '../../hooks/useScrollToError';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { selectToday } from '../../store/selectors';
import AppText from '../AppText';
import Icon from '../Icon';
import Column from '../layout/Column';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

/**
 * The calendar date `name` of a react-hook-form `form`. A tap opens the device's date picker, on
 * `suggestedDate` if the field is empty.
 */
export default function DateField({
  form,
  name,
  label,
  hint,
  suggestedDate,
  minimumDate = LIMITS.minDate,
  maximumDate = LIMITS.maxDate,
  onChange,
}) {
  const { DatePicker } = useServices().device;
  const { tones } = useTheme();
  const { formatWeekdayDate } = useFormatter();
  const today = useSelector(selectToday);
  const { field, fieldState } = useController({ control: form.control, name });
  const viewRef = useScrollToError(field.ref);
  const [isOpen, setIsOpen] = useState(false);

  function describeValue() {
    if (field.value === null) return 'Choose a date';
    return field.value === today ? 'Today' : formatWeekdayDate(field.value);
  }

  function handlePress() {
    Keyboard.dismiss();
    // Unlike Android's dialog, an inline calendar reports no tap on the day that it opens on.
    if (field.value === null && Platform.OS !== 'android') handleChange(suggestedDate);
    setIsOpen(!isOpen);
  }

  function handleChange(date) {
    onChange?.(date);
    field.onChange(date);
  }

  return (
    <Column ref={viewRef} gap="sm">
      <FieldFrame label={label} hint={hint} error={fieldState.error} isActive={isOpen}>
        <Touchable
          aria-label={`${label}: ${describeValue()}`}
          aria-expanded={isOpen}
          onPress={handlePress}
          style={styles.button}
        >
          <AppText color={field.value ? 'text' : 'placeholder'}>{describeValue()}</AppText>
          <Icon name="calendar-outline" />
        </Touchable>
      </FieldFrame>
      {isOpen && (
        <DatePicker
          label={label}
          value={field.value ?? suggestedDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          accentColor={tones.brand.shape}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.compact,
  },
});
