import { useRef } from 'react';

import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING, TEXT_STYLES } from '../../src/constants/theme';
import { useTheme } from '../../src/hooks/useTheme';

/** Takes the props of `NativeDatePicker`. */
export default function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
  onClose,
}) {
  const { colors, isDark } = useTheme();
  const isTypingRef = useRef(false);

  function handleKeyDown({ key }) {
    if (key === 'Enter') onClose();
    else isTypingRef.current = true;
  }

  function handleChange({ target }) {
    if (!target.validity.valid) return;
    onChange(target.value);
    // A partly typed date can already be valid, so typing ends only with Enter.
    if (!isTypingRef.current) onClose();
  }

  return (
    <input
      type="date"
      aria-label={`${label} picker`}
      required
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      onKeyDown={handleKeyDown}
      onChange={handleChange}
      style={{
        boxSizing: 'border-box',
        minHeight: MIN_TOUCH_SIZE,
        paddingInline: SPACING.compact,
        border: `1px solid ${accentColor}`,
        borderRadius: RADIUS.md,
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: FONTS.regular,
        fontSize: TEXT_STYLES.body.fontSize,
      }}
    />
  );
}
