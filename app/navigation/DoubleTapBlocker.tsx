import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

/** Longer than the gap in a double tap, and shorter than aiming at another control. */
const BLOCK_DURATION_MS = 350;

/**
 * Covers its screen until just after the modal above it has closed. Otherwise the second half of a
 * double tap on the modal's button would press whatever lies below that button.
 */
export function DoubleTapBlocker(): ReactNode {
  const [isBlocking, setIsBlocking] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => setIsBlocking(false), BLOCK_DURATION_MS);
      return () => {
        clearTimeout(timer);
        setIsBlocking(true);
      };
    }, []),
  );

  return isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
