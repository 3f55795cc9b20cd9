import { useContext, useState } from 'react';
import { useSummary } from '../../hooks/useSummary';
import { SheetStateContext } from '../overlays/Sheet';

/**
 * Gives `SheetComponent` the delivery's current `summary`, which a sync or a new day can change.
 * The last one stays while the sheet slides away, and when the delivery is deleted.
 */
export default function DeliverySheet({ deliveryId, SheetComponent, ...sheetProps }) {
  const { isOpen } = useContext(SheetStateContext);
  const currentSummary = useSummary(deliveryId);
  const [summary, setSummary] = useState(currentSummary);

  if (isOpen && currentSummary && currentSummary !== summary) setSummary(currentSummary);
  return <SheetComponent summary={summary} {...sheetProps} />;
}
