import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../constants/limits';
import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useServices } from '../../hooks/useServices';
import { useSummary } from '../../hooks/useSummary';
import AppText from '../AppText';
import Banner from '../Banner';
import ButtonGroup from '../ButtonGroup';
import Card from '../Card';

const RECORD_TYPES = {
  deliveries: { label: 'Delivery', correctionScreen: 'DeliveryEditor' },
  readings: { label: 'Reading', correctionScreen: 'ReadingHistory' },
  ledgerEntries: { label: 'Ledger entry' },
  users: { label: 'Settings' },
};

const TIER_REASONS = {
  free_limit_reached: `The free plan covers ${LIMITS.freeDeliveryCount} deliveries, and your account already has them. Delete one or get Pro, then retry.`,
  delivery_read_only: 'This delivery is read-only on the free plan. Get Pro, then retry.',
};

const DISCARD_DIALOG = {
  title: 'Discard this change?',
  message: 'It exists only on this phone, so it will be gone for good.',
  confirmLabel: 'Discard change',
};

export default function RejectionCard({ rejection }) {
  const { id, table, deliveryId, code, message } = rejection;
  const navigation = useNavigation();
  const { actions } = useServices();
  const { runAfterConfirmation, runWithErrorReport } = useActionFeedback();
  const summary = useSummary(deliveryId);
  const { label, correctionScreen } = RECORD_TYPES[table];
  const tierReason = TIER_REASONS[code];
  const canCorrect = !tierReason && correctionScreen && summary && !summary.isReadOnly;

  const buttons = [
    tierReason && { label: 'See Pro', onPress: () => navigation.navigate('Paywall') },
    canCorrect && {
      label: 'Correct',
      onPress: () => navigation.navigate(correctionScreen, { deliveryId }),
    },
    { label: 'Retry', onPress: () => runWithErrorReport(() => actions.retryRejection(id)) },
    {
      label: 'Discard',
      onPress: () => runAfterConfirmation(DISCARD_DIALOG, () => actions.discardRejection(id)),
    },
  ].filter(Boolean);

  return (
    <Card>
      <AppText variant="bodyStrong">
        {summary ? `${label}: ${summary.delivery.name}` : label}
      </AppText>
      <Banner tone="danger" message={tierReason ?? message} />
      <ButtonGroup buttons={buttons} />
    </Card>
  );
}
