import { View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { createStyleHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Caption from '../Caption';
import FieldError from './FieldError';

/** The label above a field, the border around it, and its error or hint below. */
export default function FieldFrame({ label, hint, error, isActive, children }) {
  const styles = useStyles();

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, isActive && styles.activeBox, error && styles.invalidBox]}>
        {children}
      </View>
      {error && <FieldError message={error.message} />}
      {!error && hint && <Caption>{hint}</Caption>}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.md,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: tones.brand.shape, boxShadow: `0 0 0 1px ${tones.brand.shape}` },
  invalidBox: { borderColor: tones.danger.shape, boxShadow: `0 0 0 1px ${tones.danger.shape}` },
}));
