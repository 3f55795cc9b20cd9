import { ScrollView } from 'react-native';
import { SPACING } from '../constants/theme';
import { createStyleHook } from '../hooks/useTheme';
import Button from './Button';
import EmptyState from './EmptyState';

/** Fills the screen when the app cannot show anything else. */
export default function FailureView({ title, hint, onRetry }) {
  const styles = useStyles();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState icon="warning-outline" title={title} hint={hint}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxl,
    backgroundColor: colors.page,
  },
}));
