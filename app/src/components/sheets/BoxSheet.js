import { useEffect, useState } from 'react';
import { useFormatter } from '../../hooks/useFormatter';
import { useOverlays } from '../../hooks/useOverlays';
import Sheet from '../overlays/Sheet';

/**
 * A sheet that names the box it changes. It closes when another device moves that box, since saving
 * would then apply to a different one.
 */
export default function BoxSheet({ delivery, ...sheetProps }) {
  const { closeSheet, showSnackbar } = useOverlays();
  const { formatDate } = useFormatter();
  const [initialArrivalDate] = useState(delivery.nextArrivalDate);
  const hasArrivalDateChanged = delivery.nextArrivalDate !== initialArrivalDate;

  useEffect(() => {
    if (!hasArrivalDateChanged) return;
    closeSheet();
    showSnackbar({ message: 'This box was just changed on another device.' });
  }, [hasArrivalDateChanged, closeSheet, showSnackbar]);

  return (
    <Sheet
      subtitle={`${delivery.name}: the box due ${formatDate(initialArrivalDate)}`}
      {...sheetProps}
    />
  );
}
