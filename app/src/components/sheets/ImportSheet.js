import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../constants/limits';
import { useFormatter } from '../../hooks/useFormatter';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useOverlays } from '../../hooks/useOverlays';
import { useServices } from '../../hooks/useServices';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';
import Caption from '../Caption';
import SubmitButton from '../form/SubmitButton';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import Sheet from '../overlays/Sheet';

const LIMIT_DESCRIPTIONS = {
  freeDeliveryCount: 'deliveries of the free plan. Get Pro or delete some, then import again',
  deliveryCount: 'deliveries that an account can hold',
  ledgerEntryCount: 'ledger entries that an account can hold',
  readingsPerDelivery: 'readings that a delivery can hold',
};

/** Previews `plan`, from `dataTransfer.pickImport`, and applies it. */
export default function ImportSheet({ plan }) {
  const navigation = useNavigation();
  const { dataTransfer } = useServices();
  const { closeSheet, showSnackbar } = useOverlays();
  const { formatNumber, formatQuantity } = useFormatter();
  const { exceededLimit, skippedCount, updatedDeliveryCount } = plan;

  const submission = useGuardedAction(async () => {
    await dataTransfer.applyImport(plan);
    closeSheet();
    showSnackbar({ message: 'Backup imported.' });
  });

  function openPaywall() {
    closeSheet();
    navigation.navigate('Paywall');
  }

  function renderFooter() {
    if (exceededLimit === 'freeDeliveryCount') {
      return <Button label="See Tideover Pro" onPress={openPaywall} />;
    }
    if (exceededLimit || plan.changes.length === 0) {
      return <Button variant="neutral" label="Done" onPress={closeSheet} />;
    }
    return <SubmitButton label="Import" submission={submission} />;
  }

  const countsByLabel = {
    Deliveries: plan.deliveryCount,
    Readings: plan.readingCount,
    'Ledger entries': plan.ledgerEntryCount,
  };

  return (
    <Sheet title="Import a backup" footer={renderFooter()}>
      {exceededLimit && (
        <Banner
          tone="warning"
          message={`This would take you past the ${formatNumber(LIMITS[exceededLimit])} ${LIMIT_DESCRIPTIONS[exceededLimit]}. Nothing has been added.`}
        />
      )}
      <ListGroup title="New to your account">
        {Object.entries(countsByLabel).map(([label, count]) => (
          <ListRow key={label} title={label}>
            <AppText>{formatNumber(count)}</AppText>
          </ListRow>
        ))}
      </ListGroup>
      {updatedDeliveryCount > 0 && (
        <Caption>
          The backup has a later refill of {formatQuantity(updatedDeliveryCount, 'deliveries')}, so
          its dates and amounts will replace yours.
        </Caption>
      )}
      {plan.changesSettings && <Caption>Your settings will change to those in the backup.</Caption>}
      {skippedCount > 0 && (
        <Caption>Skipping {formatQuantity(skippedCount, 'records')} that you already have.</Caption>
      )}
    </Sheet>
  );
}
