import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import ArrivalSheet from '../sheets/ArrivalSheet';
import DecisionSheet from '../sheets/DecisionSheet';
import DeliverySheet from '../sheets/DeliverySheet';
import LateArrivalSheet from '../sheets/LateArrivalSheet';
import LevelSheet from '../sheets/LevelSheet';
import ResumeSheet from '../sheets/ResumeSheet';

/** Returns the `Button` props of each thing that a user can do with a delivery. */
export function useDeliveryButtons(summary) {
  const { actions } = useServices();
  const { openSheet } = useOverlays();
  const { runWithUndo } = useActionFeedback();
  const { id, name } = summary.delivery;

  function createSheetButton(label, SheetComponent, sheetProps) {
    return {
      label,
      onPress: () =>
        openSheet(
          <DeliverySheet deliveryId={id} SheetComponent={SheetComponent} {...sheetProps} />,
        ),
    };
  }

  return {
    recordLevel: { ...createSheetButton('Record level', LevelSheet), icon: 'speedometer-outline' },
    arrival: createSheetButton('Box arrived', ArrivalSheet),
    lateArrival: createSheetButton('Not yet', LateArrivalSheet),
    skip: createSheetButton('I skipped', DecisionSheet, { initialKind: 'skip' }),
    defer: createSheetButton('I deferred', DecisionSheet, { initialKind: 'defer' }),
    advance: createSheetButton('I moved it earlier', DecisionSheet, { initialKind: 'advance' }),
    resume: createSheetButton('Resume', ResumeSheet),
    keep: {
      label: 'Keep this box',
      onPress: () => runWithUndo(`Keeping this box of ${name}.`, () => actions.keepBox(id)),
    },
    pause: {
      label: 'I paused it',
      onPress: () => runWithUndo(`Paused ${name}.`, () => actions.pauseDelivery(id)),
    },
  };
}
