import { View } from 'react-native';
import { RADIUS, SHADOWS, SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';

export default function Card({ isPadded = true, style, ...viewProps }) {
  const styles = useStyles();

  return <View style={[styles.card, isPadded && styles.padded, style]} {...viewProps} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    boxShadow: SHADOWS.card,
  },
  padded: { padding: SPACING.md, gap: SPACING.compact },
}));
