import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 680;

/** True on phones where decoration would push a first screen's main button out of view. */
export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
