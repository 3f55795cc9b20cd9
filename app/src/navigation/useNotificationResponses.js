import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import DeliverySheet from '../components/sheets/DeliverySheet';
import LevelSheet from '../components/sheets/LevelSheet';
import { useOverlays } from '../hooks/useOverlays';
import { useServices } from '../hooks/useServices';
import { selectSummary } from '../store/selectors';

/** Opens the delivery of a tapped notification, and the dial for its "Record level" action. */
export function useNotificationResponses() {
  const navigation = useNavigation();
  const { device, store } = useServices();
  const { openSheet, closeSheet } = useOverlays();

  useEffect(
    () =>
      device.notifier.subscribeToResponses(({ deliveryId, action }) => {
        const summary = selectSummary(store.getState(), deliveryId);
        closeSheet();
        if (!summary) {
          navigation.popTo('Tabs', { screen: 'Today' });
          return;
        }
        navigation.navigate('DeliveryDetail', { deliveryId });
        if (action === 'recordLevel' && !summary.isReadOnly) {
          openSheet(<DeliverySheet deliveryId={deliveryId} SheetComponent={LevelSheet} />);
        }
      }),
    [device, store, navigation, openSheet, closeSheet],
  );
}
