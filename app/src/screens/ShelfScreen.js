import NoDeliveries from '../components/delivery/NoDeliveries';
import Icon from '../components/Icon';
import TabList from '../components/layout/TabList';
import ShelfRow from '../components/shelf/ShelfRow';
import Touchable from '../components/Touchable';
import { RADIUS, SHADOWS, SPACING } from '../constants/theme';
import { useAddDelivery } from '../hooks/useAddDelivery';
import { useSelector } from '../hooks/useSelector';
import { createStyleHook, useTheme } from '../hooks/useTheme';
import { selectShelfSummaries } from '../store/selectors';

const ADD_BUTTON_SIZE = 56;

export default function ShelfScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const summaries = useSelector(selectShelfSummaries);
  const addDelivery = useAddDelivery();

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
      <Touchable aria-label="Add delivery" onPress={addDelivery} style={styles.addButton}>
        <Icon name="add" size={30} color={colors.onFill} />
      </Touchable>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  addButton: {
    position: 'absolute',
    right: SPACING.md,
    bottom: SPACING.md,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brandFill,
    boxShadow: SHADOWS.floating,
  },
}));
