import { useNavigation } from '@react-navigation/native';
import { useReadings } from '../../hooks/useReadings';
import { formatCount } from '../../utils/formatter';
import Button from '../Button';
import ListGroup from '../ListGroup';
import ReadingRow from './ReadingRow';

const RECENT_READING_COUNT = 3;

export default function RecentReadings({ summary }) {
  const navigation = useNavigation();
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
          label={`See all ${formatCount(readings.length, 'reading')}`}
          onPress={() => navigation.navigate('ReadingHistory', { deliveryId })}
        />
      )}
    </ListGroup>
  );
}
