import Card from '../components/Card';
import DeletedDelivery from '../components/delivery/DeletedDelivery';
import ReadingRow from '../components/detail/ReadingRow';
import ScreenList from '../components/layout/ScreenList';
import { useReadings } from '../hooks/useReadings';
import { useSummary } from '../hooks/useSummary';

export default function ReadingHistoryScreen({ route }) {
  const { deliveryId } = route.params;
  const summary = useSummary(deliveryId);
  const readings = useReadings(deliveryId);

  if (!summary) return <DeletedDelivery />;
  return (
    <ScreenList
      data={[...readings].reverse()}
      keyExtractor={(reading) => reading.id}
      renderItem={({ item }) => (
        <Card isPadded={false}>
          <ReadingRow summary={summary} reading={item} />
        </Card>
      )}
    />
  );
}
