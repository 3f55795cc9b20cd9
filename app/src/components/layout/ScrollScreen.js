import { useHeaderHeight } from '@react-navigation/elements';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { ScrollViewRefContext } from '../../hooks/useScrollToError';
import { createStyleHook } from '../../hooks/useTheme';

/** The frame of a stack screen: scrolling content, and a `footer` that stays above the keyboard. */
export default function ScrollScreen({ footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const scrollProps = useFocusedInputScroll();
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.compact };
  // The keyboard may cover the footer's safe area padding.
  const keyboardOverlap = footer ? insets.bottom : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - keyboardOverlap}
      style={[styles.screen, headerHeight === 0 && { paddingTop: insets.top }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
        {...scrollProps}
      >
        <ScrollViewRefContext value={scrollProps.ref}>{children}</ScrollViewRefContext>
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.md },
  footer: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.compact,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
