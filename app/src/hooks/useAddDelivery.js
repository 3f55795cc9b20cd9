import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../constants/limits';
import { canAddDelivery } from '../domain/tier';
import { selectDeliveryCount, selectIsPaid } from '../store/selectors';
import { useOverlays } from './useOverlays';
import { useSelector } from './useSelector';

/** Returns a function that opens the editor, or the Paywall at the free limit. */
export function useAddDelivery() {
  const navigation = useNavigation();
  const { showSnackbar } = useOverlays();
  const deliveryCount = useSelector(selectDeliveryCount);
  const isPaid = useSelector(selectIsPaid);

  return function addDelivery() {
    if (canAddDelivery({ deliveryCount, isPaid })) {
      navigation.navigate('DeliveryEditor');
    } else if (isPaid) {
      showSnackbar({
        message: `An account holds ${LIMITS.deliveryCount} deliveries. Delete one to add another.`,
      });
    } else {
      navigation.navigate('Paywall', { isAtFreeLimit: true });
    }
  };
}
