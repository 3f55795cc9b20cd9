import { useNavigation } from '@react-navigation/native';
import { PAID_FEATURES } from '../../constants/paidFeatures';
import ListRow from '../ListRow';
import Pill from '../Pill';

/** A row that describes the paid feature `name` and opens the Paywall. */
export default function LockedFeature({ name }) {
  const navigation = useNavigation();

  return (
    <ListRow {...PAID_FEATURES[name]} onPress={() => navigation.navigate('Paywall')}>
      <Pill label="Pro" icon="lock-closed" tone="brand" />
    </ListRow>
  );
}
