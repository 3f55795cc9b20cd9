import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { selectIsFirstSyncPending } from '../../store/selectors';
import FirstSyncProgress from '../sync/FirstSyncProgress';
import Column from './Column';
import ScreenList from './ScreenList';
import TabHeader from './TabHeader';

/** The list of a tab: its title, `header` content, pull-to-refresh, and the first sync's progress. */
export default function TabList({
  title,
  header,
  data,
  emptyState,
  bottomInset = 0,
  ...listProps
}) {
  const { sync } = useServices();
  const { tones } = useTheme();
  const isFirstSyncPending = useSelector(selectIsFirstSyncPending);
  const refresh = useGuardedAction(() => sync.syncNow());
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <ScreenList
      ref={listRef}
      // Verdicts from a part of the readings would be wrong.
      data={isFirstSyncPending ? [] : data}
      bottomInset={bottomInset}
      ListHeaderComponent={
        <Column gap="compact" style={styles.header}>
          <TabHeader title={title} />
          {!isFirstSyncPending && header}
        </Column>
      }
      ListEmptyComponent={isFirstSyncPending ? <FirstSyncProgress /> : emptyState}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.runAction}
          tintColor={tones.brand.shape}
          colors={[tones.brand.shape]}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.compact },
});
