import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';
import { SPACING } from '../constants/theme';

// Includes the first line of the field's error or hint.
const INPUT_BOTTOM_MARGIN = SPACING.xl;

/**
 * Returns props for a scroll view that keep its focused input visible when the keyboard shrinks it.
 * `overlayHeight` is the height of a footer that is drawn over the bottom of the scroll view.
 */
export function useFocusedInputScroll(overlayHeight = 0) {
  const scrollViewRef = useRef(null);
  const focusedInputRef = useRef(null);

  function handleFocus(event) {
    focusedInputRef.current = event.target;
  }

  function handleBlur() {
    focusedInputRef.current = null;
  }

  function scrollToFocusedInput() {
    const scrollView = scrollViewRef.current;
    if (!scrollView || !focusedInputRef.current) return;

    const viewport = scrollView.getBoundingClientRect();
    const inputBottom = focusedInputRef.current.getBoundingClientRect().bottom;
    const hiddenHeight = inputBottom + INPUT_BOTTOM_MARGIN - (viewport.bottom - overlayHeight);
    if (hiddenHeight <= 0) return;

    const scrollOffset = viewport.top - scrollView.getInnerViewRef().getBoundingClientRect().top;
    scrollView.scrollTo({ y: scrollOffset + hiddenHeight, animated: false });
  }

  // iOS animates the resize, and clamps an earlier scroll to the range of the old size.
  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    onFocus: handleFocus,
    onBlur: handleBlur,
    onLayout: scrollToFocusedInput,
  };
}
