import Button from '../components/Button';
import ButtonGroup from '../components/ButtonGroup';
import { listOtherActions } from '../components/delivery/actionNames';
import DeletedDelivery from '../components/delivery/DeletedDelivery';
import DeleteDeliveryButton from '../components/delivery/DeleteDeliveryButton';
import { useDeliveryButtons } from '../components/delivery/useDeliveryButtons';
import PlanSection from '../components/detail/PlanSection';
import RecentReadings from '../components/detail/RecentReadings';
import UsageCard from '../components/detail/UsageCard';
import VerdictCard from '../components/detail/VerdictCard';
import ScrollScreen from '../components/layout/ScrollScreen';
import Section from '../components/Section';
import SaveFailureBanners from '../components/sync/SaveFailureBanners';
import { useSummary } from '../hooks/useSummary';

function DeliveryDetail({ summary }) {
  const buttons = useDeliveryButtons(summary);
  const { delivery, forecast, isReadOnly } = summary;
  const otherButtons = listOtherActions(summary).map((name) => buttons[name]);

  return (
    <ScrollScreen footer={!isReadOnly && <Button {...buttons.recordLevel} />}>
      <SaveFailureBanners />
      <VerdictCard summary={summary} />
      {!isReadOnly && otherButtons.length > 0 && (
        <Section title="Log what happened">
          <ButtonGroup buttons={otherButtons} />
        </Section>
      )}
      {forecast && <UsageCard summary={summary} />}
      <RecentReadings summary={summary} />
      <PlanSection summary={summary} />
      {isReadOnly && <DeleteDeliveryButton delivery={delivery} />}
    </ScrollScreen>
  );
}

export default function DeliveryDetailScreen({ route }) {
  const summary = useSummary(route.params.deliveryId);

  return summary ? <DeliveryDetail summary={summary} /> : <DeletedDelivery />;
}
