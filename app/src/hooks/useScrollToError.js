import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { Keyboard } from 'react-native';
import { SPACING } from '../constants/theme';

/** Holds the ref of the scroll view around a form. */
export const ScrollViewRefContext = createContext(null);

/**
 * A failed submit focuses the first invalid field. For a field with no text input, this hook makes
 * that scroll to the view that has the returned ref. `fieldRef` is the `ref` from `useController`.
 */
export function useScrollToError(fieldRef) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  const viewRef = useRef(null);

  useImperativeHandle(fieldRef, () => ({
    focus() {
      const scrollView = scrollViewRef.current;
      Keyboard.dismiss();
      viewRef.current?.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
        scrollView.scrollTo({ y: top - SPACING.md }),
      );
    },
  }));

  return viewRef;
}
