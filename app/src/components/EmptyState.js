import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/** `children` is the one thing to do next, or a progress indicator. */
export default function EmptyState({ icon, title, hint, children }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={48} tone="brand" />
      </View>
      <AppText role="heading" variant="subheading" style={styles.centered}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={[styles.centered, styles.hint]}>
        {hint}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  container: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  iconTile: {
    padding: SPACING.md,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.xl,
    backgroundColor: tones.brand.tint,
  },
  centered: { textAlign: 'center' },
  hint: { marginBottom: SPACING.sm },
}));
