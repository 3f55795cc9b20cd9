import NoDeliveries from '../components/delivery/NoDeliveries';
import TabList from '../components/layout/TabList';
import AddDeliveryButton, { ADD_BUTTON_SIZE } from '../components/shelf/AddDeliveryButton';
import ShelfRow from '../components/shelf/ShelfRow';
import { SPACING } from '../constants/theme';
import { useSelector } from '../hooks/useSelector';
import { selectShelfSummaries } from '../store/selectors';

export default function ShelfScreen() {
  const summaries = useSelector(selectShelfSummaries);

  return (
    <>
      <TabList
        title="Shelf"
        emptyState={<NoDeliveries title="Your shelf is empty" />}
        bottomInset={ADD_BUTTON_SIZE + SPACING.md}
        data={summaries}
        keyExtractor={(summary) => summary.delivery.id}
        renderItem={({ item }) => <ShelfRow summary={item} />}
      />
      <AddDeliveryButton />
    </>
  );
}
