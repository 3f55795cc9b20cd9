import { useState } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import AppText from '../../src/components/AppText';
import IconButton from '../../src/components/IconButton';
import Row from '../../src/components/layout/Row';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../src/constants/theme';
import { createStyleHook } from '../../src/hooks/useTheme';
import BillingSection from './BillingSection';
import FakeNotifierSection from './FakeNotifierSection';
import SystemNotifierSection from './SystemNotifierSection';

/** A tab at the right edge of the screen that opens the controls of the fake services. */
export default function DevMenu({ device, store }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const NotifierSection = device.notifier.store ? FakeNotifierSection : SystemNotifierSection;

  const closeMenu = () => setIsOpen(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <View style={styles.tabIndicator} />
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closeMenu}>
        <SafeAreaProvider>
          <SafeAreaView style={styles.page}>
            <Row isJustified style={styles.header}>
              <AppText role="heading" variant="subheading">
                Developer menu
              </AppText>
              <IconButton icon="close" label="Close menu" onPress={closeMenu} />
            </Row>
            <ScrollView contentContainerStyle={styles.content}>
              <BillingSection device={device} store={store} />
              <NotifierSection device={device} onClose={closeMenu} />
            </ScrollView>
          </SafeAreaView>
        </SafeAreaProvider>
      </Modal>
    </>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  tab: {
    position: 'absolute',
    top: '50%',
    right: 0,
    width: SPACING.md,
    height: MIN_TOUCH_SIZE,
    marginTop: -MIN_TOUCH_SIZE / 2,
    alignItems: 'flex-end',
  },
  tabIndicator: {
    flex: 1,
    width: SPACING.xs,
    borderTopLeftRadius: RADIUS.sm,
    borderBottomLeftRadius: RADIUS.sm,
    backgroundColor: tones.neutral.shape,
    opacity: 0.5,
  },
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingTop: SPACING.sm, paddingLeft: SPACING.md, paddingRight: SPACING.xs },
  content: { gap: SPACING.lg, padding: SPACING.md },
}));
