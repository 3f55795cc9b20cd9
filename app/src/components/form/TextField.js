import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES } from '../../constants/theme';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import Caption from '../Caption';
import FieldFrame from './FieldFrame';

/**
 * The text field `name` of a react-hook-form `form`. The return key moves to `nextFieldName`, or else
 * calls `onSubmitEditing`. Inside a sheet, pass the device's `SheetTextInput` as `InputComponent`.
 */
export default function TextField({
  form,
  name,
  nextFieldName,
  label,
  hint,
  suffix,
  accessory,
  onChangeText,
  InputComponent = TextInput,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const { clearErrors } = form;

  // The error of a field that is no longer shown could not be corrected.
  useEffect(() => () => clearErrors(name), [clearErrors, name]);

  const returnKeyProps = nextFieldName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextFieldName),
  };

  function handleChangeText(text) {
    onChange(text);
    onChangeText?.(text);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error} isActive={isFocused}>
      <InputComponent
        ref={registerInput}
        aria-label={label}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.placeholder}
        cursorColor={tones.brand.shape}
        returnKeyType="done"
        style={styles.input}
        {...returnKeyProps}
        {...inputProps}
      />
      {suffix ? (
        <Caption numberOfLines={1} style={styles.suffix}>
          {suffix}
        </Caption>
      ) : null}
      {accessory}
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.compact,
    fontFamily: FONTS.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    // FieldFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  suffix: { maxWidth: '50%', paddingRight: SPACING.compact },
}));
