import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/** Covers an overlay as it opens, so that the second tap of a double tap cannot answer it unseen. */
export default function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
