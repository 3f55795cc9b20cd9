import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Sheet from '../overlays/Sheet';

/** Says why reminders need a permission, before the system asks for it. */
export default function PermissionSheet() {
  const { notifications } = useServices();
  const { closeSheet } = useOverlays();
  const { runWithErrorReport } = useActionFeedback();

  function handleAccept() {
    closeSheet();
    runWithErrorReport(notifications.requestPermission);
  }

  return (
    <Sheet
      title="Reminders"
      footer={
        <>
          <Button label="Turn on reminders" onPress={handleAccept} />
          <Button variant="text" label="Not now" onPress={closeSheet} />
        </>
      }
    >
      <EmptyState
        icon="notifications-outline"
        title="Know before it’s ordered"
        hint="Tideover sends the verdict around 9:00, while there is still time to skip or move the box."
      />
    </Sheet>
  );
}
