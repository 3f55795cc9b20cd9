import { useNavigation } from '@react-navigation/native';
import Button from '../components/Button';
import { useSummary } from '../hooks/useSummary';

export default function EditButton({ deliveryId }) {
  const navigation = useNavigation();
  const summary = useSummary(deliveryId);

  if (!summary || summary.isReadOnly) return null;
  return (
    <Button
      variant="text"
      label="Edit"
      onPress={() => navigation.navigate('DeliveryEditor', { deliveryId })}
    />
  );
}
