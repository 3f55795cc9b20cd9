import { useNavigation } from '@react-navigation/native';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ScrollScreen from '../layout/ScrollScreen';

export default function DeletedDelivery() {
  const navigation = useNavigation();

  return (
    <ScrollScreen>
      <EmptyState
        icon="trash-outline"
        title="This delivery was deleted"
        hint="Its skips and deferrals are still in your ledger."
      >
        <Button label="Go back" onPress={() => navigation.popToTop()} />
      </EmptyState>
    </ScrollScreen>
  );
}
