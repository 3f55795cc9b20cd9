import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import {
  selectPendingChangeCount,
  selectRejections,
  selectSyncStatus,
} from '../../store/selectors';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../layout/Row';

function describeSyncState({ status, pendingChangeCount, rejectionCount }, formatQuantity) {
  const pendingText = `${formatQuantity(pendingChangeCount, 'changes')} waiting`;

  if (status === 'offline') {
    const text = pendingChangeCount > 0 ? `Offline, ${pendingText}` : 'Offline';
    return { icon: 'cloud-offline-outline', text };
  }
  if (pendingChangeCount > 0) return { icon: 'cloud-upload-outline', text: pendingText };
  if (status === 'syncing') return { icon: 'cloud-download-outline', text: 'Syncing' };
  if (rejectionCount > 0) return { icon: 'cloud-outline', text: 'Partly synced' };
  return { icon: 'cloud-done-outline', text: 'Synced' };
}

export default function SyncStatus() {
  const { formatQuantity } = useFormatter();
  const status = useSelector(selectSyncStatus);
  const pendingChangeCount = useSelector(selectPendingChangeCount);
  const rejectionCount = useSelector(selectRejections).length;
  const { icon, text } = describeSyncState(
    { status, pendingChangeCount, rejectionCount },
    formatQuantity,
  );

  return (
    <Row gap="xs">
      <Icon name={icon} size={16} />
      <AppText variant="footnote" color="textSecondary">
        {text}
      </AppText>
    </Row>
  );
}
