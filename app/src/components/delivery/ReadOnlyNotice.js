import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '../../constants/limits';
import Banner from '../Banner';

export default function ReadOnlyNotice() {
  const navigation = useNavigation();

  return (
    <Banner
      tone="neutral"
      icon="lock-closed"
      message={`Read-only: the free plan covers your ${LIMITS.freeDeliveryCount} oldest deliveries. Delete some, or get Pro to edit this one.`}
      actionLabel="See Tideover Pro"
      onAction={() => navigation.navigate('Paywall')}
    />
  );
}
