import { Fragment, useCallback, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OverlaysContext } from '../../hooks/useOverlays';
import ConfirmationDialog from './ConfirmationDialog';
import { SheetStateContext } from './Sheet';
import Snackbar, { SnackbarInsetContext } from './Snackbar';

/** Renders the one open sheet, dialog and snackbar above `children`. */
export default function OverlayProvider({ children }) {
  const [sheet, setSheet] = useState(null);
  const [dialog, setDialog] = useState(null);
  const [snackbar, setSnackbar] = useState(null);
  const [snackbarInset, setSnackbarInset] = useState(0);
  const lastSheetKeyRef = useRef(0);
  const sheetKey = sheet?.key;
  const isSheetOpen = sheet?.isOpen ?? false;

  const overlays = useMemo(
    () => ({
      openSheet(element) {
        Keyboard.dismiss();
        setSnackbar(null);
        lastSheetKeyRef.current += 1;
        setSheet({ element, key: lastSheetKeyRef.current, isOpen: true });
      },
      closeSheet() {
        Keyboard.dismiss();
        setSheet((current) => current && { ...current, isOpen: false });
      },
      showSnackbar: setSnackbar,
      /** Resolves to true when the user confirms. */
      requestConfirmation: (content) => new Promise((resolve) => setDialog({ content, resolve })),
    }),
    [],
  );
  const sheetState = useMemo(
    () => ({
      isOpen: isSheetOpen,
      // The UI thread can report the end of a closing animation after the next sheet has opened.
      unmountSheet: () => setSheet((current) => (current?.key === sheetKey ? null : current)),
    }),
    [isSheetOpen, sheetKey],
  );
  const dismissSnackbar = useCallback(() => setSnackbar(null), []);

  function handleDialogResponse(isConfirmed) {
    setDialog(null);
    dialog.resolve(isConfirmed);
  }

  return (
    <OverlaysContext value={overlays}>
      <View aria-hidden={isSheetOpen} collapsable={false} style={styles.content}>
        <SnackbarInsetContext value={snackbar ? snackbarInset : 0}>{children}</SnackbarInsetContext>
      </View>
      <SheetStateContext value={sheetState}>
        {sheet && <Fragment key={sheetKey}>{sheet.element}</Fragment>}
      </SheetStateContext>
      {snackbar && (
        <Snackbar content={snackbar} onInsetChange={setSnackbarInset} onDismiss={dismissSnackbar} />
      )}
      {dialog && <ConfirmationDialog {...dialog.content} onRespond={handleDialogResponse} />}
    </OverlaysContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
