import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';

// The lists are sorted again after a change, and must not scroll to follow a moved row.
const FIXED_SCROLL_POSITION = { disabled: true };

function Spacer() {
  return <View style={styles.spacer} />;
}

/** A virtualised list with the page's margins. `bottomInset` defaults to the safe area's. */
export default function ScreenList({ bottomInset, ...listProps }) {
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      ItemSeparatorComponent={Spacer}
      contentContainerStyle={{
        padding: SPACING.md,
        paddingBottom: (bottomInset ?? insets.bottom) + SPACING.md,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  spacer: { height: SPACING.compact },
});
