import { ActivityIndicator } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { selectPulledRowCount, selectSyncStatus } from '../../store/selectors';
import Button from '../Button';
import EmptyState from '../EmptyState';

/** The placeholder for an account's data until the device's first sync has completed. */
export default function FirstSyncProgress() {
  const { sync } = useServices();
  const { tones } = useTheme();
  const { formatQuantity } = useFormatter();
  const isOffline = useSelector(selectSyncStatus) === 'offline';
  const rowCount = useSelector(selectPulledRowCount);

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Can’t load your deliveries yet"
        hint="They are safe in your account, and will appear when you are back online."
      >
        <Button label="Try again" onPress={sync.syncNow} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Loading your deliveries"
      hint={
        rowCount > 0 ? `${formatQuantity(rowCount, 'records')} so far.` : 'This takes a moment.'
      }
    >
      <ActivityIndicator size="large" color={tones.brand.shape} />
    </EmptyState>
  );
}
