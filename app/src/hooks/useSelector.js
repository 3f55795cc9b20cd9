import { useStore } from 'zustand';
import { useServices } from './useServices';

/** Subscribes to `selector(state)` of the app's store. */
export function useSelector(selector) {
  return useStore(useServices().store, selector);
}
