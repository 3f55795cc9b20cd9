import { useNavigation } from '@react-navigation/native';
import { useFormatter } from '../../hooks/useFormatter';
import { useReadings } from '../../hooks/useReadings';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ReadingRow from './ReadingRow';

const RECENT_READING_COUNT = 3;

export default function RecentReadings({ summary }) {
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  const deliveryId = summary.delivery.id;
  const readings = useReadings(deliveryId);

  if (readings.length === 0) return null;
  return (
    <ListGroup title="Readings">
      {readings
        .slice(-RECENT_READING_COUNT)
        .reverse()
        .map((reading) => (
          <ReadingRow key={reading.id} summary={summary} reading={reading} />
        ))}
      {readings.length > RECENT_READING_COUNT && (
        <Button
          variant="text"
          label={`See all ${formatQuantity(readings.length, 'readings')}`}
          onPress={() => navigation.navigate('ReadingHistory', { deliveryId })}
        />
      )}
    </ListGroup>
  );
}
