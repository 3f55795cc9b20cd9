import { useFormatter } from '../../hooks/useFormatter';
import Banner from '../Banner';

/** Shown beside a level above `packageQty`. Saving accepts it, so it costs no tap. */
export default function OverstockWarning({ packageQty, unitLabel }) {
  const { formatQuantity } = useFormatter();
  const packageText = formatQuantity(packageQty, unitLabel).trim();

  return <Banner tone="warning" message={`That’s more than one box (${packageText}).`} />;
}
