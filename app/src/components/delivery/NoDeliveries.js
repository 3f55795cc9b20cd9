import { useAddDelivery } from '../../hooks/useAddDelivery';
import Button from '../Button';
import EmptyState from '../EmptyState';

export default function NoDeliveries({ title }) {
  const addDelivery = useAddDelivery();

  return (
    <EmptyState
      icon="cube-outline"
      title={title}
      hint="Add coffee, pet food or anything else that comes on repeat. Tideover tells you if the next box is early or late, and by how many days."
    >
      <Button icon="add" label="Add your first delivery" onPress={addDelivery} />
    </EmptyState>
  );
}
