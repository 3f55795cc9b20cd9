import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetHandle,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFocusedInputScroll } from '../../hooks/useFocusedInputScroll';
import { useOverlays } from '../../hooks/useOverlays';
import { ScrollViewRefContext } from '../../hooks/useScrollToError';
import { createStyleHook } from '../../hooks/useTheme';
import AppText from '../AppText';
import Caption from '../Caption';
import IconButton from '../IconButton';
import Column from '../layout/Column';
import Row from '../layout/Row';
import DoubleTapGuard from './DoubleTapGuard';

const CLOSE_TIMEOUT_MS = 500;

export const SheetStateContext = createContext(null);

// BottomSheet takes its footer as a component type, so the content reaches it through a context.
const FooterContentContext = createContext(null);

// By default the library's parts are screen reader controls that do nothing, and its container
// hides the sheet's own controls.
const UNLABELLED_CONTAINER_PROPS = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function Backdrop({ style, ...backdropProps }) {
  const styles = useStyles();

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      {...UNLABELLED_CONTAINER_PROPS}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function Background({ style }) {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

function Handle(handleProps) {
  return (
    <BottomSheetHandle {...handleProps} {...UNLABELLED_CONTAINER_PROPS} accessibilityHint={null} />
  );
}

function Footer(footerProps) {
  return <BottomSheetFooter {...footerProps}>{useContext(FooterContentContext)}</BottomSheetFooter>;
}

/** The frame of every element passed to `openSheet`. `footer` stays visible above the keyboard. */
export default function Sheet({ title, subtitle, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { closeSheet } = useOverlays();
  const { isOpen, unmountSheet } = useContext(SheetStateContext);
  const sheetRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProps = useFocusedInputScroll(footerHeight);
  useAnnouncement(title);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current.forceClose();
      // forceClose has no effect on a sheet that has not started to open.
      const timer = setTimeout(unmountSheet, CLOSE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen, closeSheet, unmountSheet]);

  const footerContent = (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
    >
      {footer}
    </View>
  );

  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      onAccessibilityEscape={closeSheet}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <FooterContentContext value={footerContent}>
        <BottomSheet
          ref={sheetRef}
          {...UNLABELLED_CONTAINER_PROPS}
          enablePanDownToClose
          enableContentPanningGesture={false}
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.sm}
          backdropComponent={Backdrop}
          footerComponent={Footer}
          backgroundComponent={Background}
          handleComponent={Handle}
          handleIndicatorStyle={styles.handle}
          onClose={unmountSheet}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled" {...scrollProps}>
            <View style={[styles.content, { marginBottom: footerHeight }]}>
              <Row style={styles.header}>
                <Column basis={0}>
                  <AppText role="heading" variant="subheading">
                    {title}
                  </AppText>
                  {subtitle && <Caption>{subtitle}</Caption>}
                </Column>
                <IconButton icon="close" label="Close" onPress={closeSheet} />
              </Row>
              <ScrollViewRefContext value={scrollProps.ref}>{children}</ScrollViewRefContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContentContext>
      <DoubleTapGuard />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, backgroundColor: tones.neutral.shape },
  header: { marginRight: -SPACING.compact, maxWidth: undefined },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
