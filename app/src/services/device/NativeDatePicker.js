import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { toCalendarDate, toLocalDateTime } from '../../domain/calendar';

// Local noon exists on every date, whereas a clock change can skip midnight.
const toLocalNoon = (date) => (date ? toLocalDateTime(date, 12) : undefined);

function createPickerOptions({ value, minimumDate, maximumDate }) {
  return {
    mode: 'date',
    value: toLocalNoon(value),
    minimumDate: toLocalNoon(minimumDate),
    maximumDate: toLocalNoon(maximumDate),
  };
}

function AndroidDateDialog({ options, onChange, onClose }) {
  const handleDismiss = useEffectEvent(() => onClose());
  const handleValueChange = useEffectEvent((_event, dateTime) => {
    onChange(toCalendarDate(dateTime));
    onClose();
  });
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      // It rejects only when the activity is gone, and the dialog with it.
      DateTimePickerAndroid.dismiss('date').catch(() => {});
    };
  }, []);

  return null;
}

function IosInlineCalendar({ options, label, accentColor, onChange, onClose }) {
  function handleValueChange(_event, dateTime) {
    onChange(toCalendarDate(dateTime));
    // The month and year wheels also report a change, before the user has chosen a day.
    if (dateTime.getDate() !== options.value.getDate()) onClose();
  }

  return (
    <DateTimePicker
      {...options}
      display="inline"
      accessibilityLabel={`${label} picker`}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      style={styles.calendar}
    />
  );
}

/**
 * The platform's date picker, open while it is mounted. `value`, the optional `minimumDate` and
 * `maximumDate`, and the argument of `onChange` are YYYY-MM-DD.
 */
export default function NativeDatePicker({ value, minimumDate, maximumDate, ...props }) {
  const Picker = Platform.OS === 'android' ? AndroidDateDialog : IosInlineCalendar;
  return <Picker options={createPickerOptions({ value, minimumDate, maximumDate })} {...props} />;
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
