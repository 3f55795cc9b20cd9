import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../constants/limits';
import { toCalendarDate } from '../../domain/calendar';
import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useSelector } from '../../hooks/useSelector';
import { useServices } from '../../hooks/useServices';
import { selectIsPaid, selectUser } from '../../store/selectors';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';

export default function SubscriptionSection() {
  const navigation = useNavigation();
  const { links } = useServices().device;
  const { runWithErrorReport } = useActionFeedback();
  const { formatDate } = useFormatter();
  const { entitlementExpiresAt } = useSelector(selectUser);
  const isPaid = useSelector(selectIsPaid);

  if (!isPaid) {
    return (
      <ListGroup title="Plan">
        <ListRow
          icon="sparkles"
          title="Get Tideover Pro"
          subtitle={`Your free plan covers ${LIMITS.freeDeliveryCount} deliveries`}
          onPress={() => navigation.navigate('Paywall')}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup title="Plan">
      <ListRow
        icon="sparkles"
        title="Tideover Pro"
        subtitle={
          entitlementExpiresAt &&
          `Renews or ends on ${formatDate(toCalendarDate(entitlementExpiresAt))}`
        }
      />
      <ListRow
        icon="card"
        title="Manage subscription"
        subtitle="Change or cancel it in the store"
        onPress={() => runWithErrorReport(links.openSubscriptionSettings)}
      />
    </ListGroup>
  );
}
