import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useOverlays } from '../../hooks/useOverlays';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { selectDeliveryCount, selectNotificationPermission } from '../../store/selectors';
import Banner from '../Banner';
import PermissionSheet from '../sheets/PermissionSheet';

export default function PermissionBanner() {
  const { links } = useServices().device;
  const { openSheet } = useOverlays();
  const { runWithErrorReport } = useActionFeedback();
  const permission = useSelector(selectNotificationPermission);
  const hasDeliveries = useSelector(selectDeliveryCount) > 0;

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        message="Notifications are off, so you won’t be reminded before an order."
        actionLabel="Open settings"
        onAction={() => runWithErrorReport(links.openSystemSettings)}
      />
    );
  }
  if (permission === 'undetermined' && hasDeliveries) {
    return (
      <Banner
        tone="info"
        icon="notifications"
        message="Get the verdict before each order."
        actionLabel="Set up reminders"
        onAction={() => openSheet(<PermissionSheet />)}
      />
    );
  }
  return null;
}
