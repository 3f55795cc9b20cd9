import { selectReadings } from '../store/selectors';
import { useSelector } from './useSelector';

/** Returns a delivery's readings, oldest first. */
export function useReadings(deliveryId) {
  return useSelector((state) => selectReadings(state, deliveryId));
}
