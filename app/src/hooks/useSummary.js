import { selectSummary } from '../store/selectors';
import { useSelector } from './useSelector';

/** Returns a delivery with its forecast, phase and advice, or undefined when it does not exist. */
export function useSummary(deliveryId) {
  return useSelector((state) => selectSummary(state, deliveryId));
}
