import { createContext, useContext } from 'react';

export const OverlaysContext = createContext(null);

/** Returns `openSheet`, `closeSheet`, `showSnackbar` and `requestConfirmation`. */
export function useOverlays() {
  return useContext(OverlaysContext);
}
