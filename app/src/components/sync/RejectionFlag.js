import { useSelector } from '../../hooks/useSelector';
import { selectRejections } from '../../store/selectors';
import AppText from '../AppText';
import Icon from '../Icon';
import Row from '../layout/Row';

/** Marks the row `rowId`, or a delivery with such a row, when the server rejected a change to it. */
export default function RejectionFlag({ rowId }) {
  const isRejected = useSelector((state) =>
    selectRejections(state).some(
      ({ payload, deliveryId }) => payload.id === rowId || deliveryId === rowId,
    ),
  );

  if (!isRejected) return null;
  return (
    <Row gap="xs">
      <Icon name="cloud-offline" size={14} tone="danger" />
      <AppText variant="footnote" tone="danger">
        Not synced
      </AppText>
    </Row>
  );
}
