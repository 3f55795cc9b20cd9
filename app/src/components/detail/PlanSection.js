import { describeInterval } from '../../domain/verdictText';
import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { selectIsPaid, selectUser } from '../../store/selectors';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import LockedFeature from '../paywall/LockedFeature';
import LeadDaysRow from '../settings/LeadDaysRow';
import CadenceFitRow from './CadenceFitRow';

export default function PlanSection({ summary }) {
  const { actions } = useServices();
  const { runWithErrorReport } = useActionFeedback();
  const { openUrl } = useOpenLink();
  const { formatMoney, formatQuantity, formatWeekdayDate } = useFormatter();
  const { defaultLeadDays } = useSelector(selectUser);
  const isPaid = useSelector(selectIsPaid);
  const { delivery, phase } = summary;

  function setLeadDays(leadDays) {
    runWithErrorReport(() => actions.setLeadDaysOverride(delivery.id, { leadDays }));
  }

  return (
    <ListGroup title="Subscription">
      <ListRow
        icon="cube"
        title={`${formatQuantity(delivery.packageQty, delivery.unitLabel)} ${describeInterval(delivery)}`}
        subtitle={`${formatMoney(delivery.pricePerBox, delivery.currency)} a box`}
      />
      {phase !== 'paused' && (
        <ListRow
          icon="calendar"
          title={`Order date ${formatWeekdayDate(delivery.nextProcessDate)}`}
          subtitle={`Arrives ${formatWeekdayDate(delivery.nextArrivalDate)}`}
        />
      )}
      {delivery.retailerUrl && (
        <ListRow
          icon="open"
          title="Subscription page"
          subtitle="Change the order at the retailer"
          onPress={() => openUrl(delivery.retailerUrl)}
        />
      )}
      {isPaid ? <CadenceFitRow summary={summary} /> : <LockedFeature name="cadenceFit" />}
      {isPaid ? (
        <LeadDaysRow
          leadDays={delivery.leadDaysOverride ?? defaultLeadDays}
          onChange={setLeadDays}
        />
      ) : (
        <LockedFeature name="reminderTiming" />
      )}
      {isPaid && delivery.leadDaysOverride !== null && (
        <Button
          isCompact
          variant="text"
          label="Use my default reminder"
          onPress={() => setLeadDays(null)}
        />
      )}
    </ListGroup>
  );
}
