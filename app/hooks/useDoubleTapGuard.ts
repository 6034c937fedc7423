import { useCallback, useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Returns a function that records a tap, and reports whether it repeats a recent one with the same input. */
export function useDoubleTapGuard(): (input: string) => boolean {
  const previousTapRef = useRef({ input: '', timeMs: -Infinity });

  return useCallback(input => {
    const previousTap = previousTapRef.current;
    const timeMs = performance.now();
    previousTapRef.current = { input, timeMs };
    return previousTap.input === input && timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS;
  }, []);
}
