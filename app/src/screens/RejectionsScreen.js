import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ScreenList from '../components/layout/ScreenList';
import RejectionCard from '../components/sync/RejectionCard';
import { useSelector } from '../hooks/useSelector';
import { selectRejections } from '../store/selectors';

export default function RejectionsScreen({ navigation }) {
  const rejections = useSelector(selectRejections);

  return (
    <ScreenList
      data={rejections}
      keyExtractor={(rejection) => rejection.id}
      renderItem={({ item }) => <RejectionCard rejection={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="cloud-done-outline"
          title="Nothing left to review"
          hint="A change that your account can’t take will show up here."
        >
          <Button label="Done" onPress={navigation.goBack} />
        </EmptyState>
      }
    />
  );
}
