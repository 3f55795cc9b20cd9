import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useTheme } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

function getVariantStyle({ colors, tones }, variant) {
  return {
    primary: { backgroundColor: colors.brandFill, color: colors.onFill },
    destructive: { backgroundColor: colors.dangerFill, color: colors.onFill },
    outline: {
      backgroundColor: colors.surface,
      borderWidth: 1.5,
      borderColor: tones.brand.strongTint,
      color: tones.brand.text,
    },
    neutral: { backgroundColor: tones.neutral.tint, color: colors.text },
    text: { color: tones.brand.text },
    destructiveText: { color: tones.danger.text },
  }[variant];
}

export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled = false,
  onPress,
  style,
  ...touchableProps
}) {
  const { color, ...containerStyle } = getVariantStyle(useTheme(), variant);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, containerStyle, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <AppText variant={isCompact ? 'label' : 'bodyStrong'} style={[styles.label, { color }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.compact,
    borderRadius: RADIUS.md,
  },
  compact: { paddingHorizontal: SPACING.compact },
  label: { textAlign: 'center' },
});
