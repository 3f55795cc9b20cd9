import { useNavigation } from '@react-navigation/native';
import { useActionFeedback } from '../../hooks/useActionFeedback';
import { useServices } from '../../hooks/useServices';
import Button from '../Button';

/** Asks, deletes `delivery`, calls `onDeleted` and returns to the tabs. */
export default function DeleteDeliveryButton({ delivery, onDeleted }) {
  const navigation = useNavigation();
  const { actions } = useServices();
  const { runAfterConfirmation } = useActionFeedback();

  const dialogContent = {
    title: `Delete ${delivery.name}?`,
    message:
      'Its readings and reminders are deleted too. Its ledger entries stay, and your order at the retailer does not change.',
    confirmLabel: 'Delete',
  };

  function deleteDelivery() {
    actions.deleteDelivery(delivery.id);
    onDeleted?.();
    navigation.popToTop();
  }

  return (
    <Button
      variant="destructiveText"
      icon="trash-outline"
      label="Delete delivery"
      onPress={() => runAfterConfirmation(dialogContent, deleteDelivery)}
    />
  );
}
