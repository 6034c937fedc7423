import { useCallback, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { catchAndLog } from '@app/log/errorLog';

const DOUBLE_TAP_INTERVAL_MS = 600;

interface TapGuard {
  /** Whether an asynchronous action is in progress. */
  isRunning: boolean;
  /**
   * Runs `action`, unless the previous action is still running or has closed the screen. An action
   * that ends at once and leaves the screen open passes `repeatKey`: a tap with the same key within
   * the double-tap interval is then ignored too.
   */
  guardTap: (action: () => unknown, repeatKey?: string) => void;
}

/** Gives a double tap the effect of one tap. Controls that share a guard block each other. */
export function useTapGuard(): TapGuard {
  const navigation = useNavigation();
  const [isRunning, setIsRunning] = useState(false);
  // The second tap can arrive before a state update has rendered.
  const lastTapRef = useRef<{ repeatKey?: string; timeMs: number; isRunning: boolean }>(null);

  const guardTap = useCallback<TapGuard['guardTap']>(
    (action, repeatKey) => {
      const lastTap = lastTapRef.current;
      const tap = { repeatKey, timeMs: performance.now(), isRunning: false };
      const isRepeat =
        repeatKey !== undefined &&
        repeatKey === lastTap?.repeatKey &&
        tap.timeMs - lastTap.timeMs < DOUBLE_TAP_INTERVAL_MS;
      if (isRepeat || lastTap?.isRunning || !navigation.isFocused()) return;
      lastTapRef.current = tap;

      const result = action();
      if (!(result instanceof Promise)) return;
      tap.isRunning = true;
      setIsRunning(true);
      void catchAndLog('tap', result).then(() => {
        tap.isRunning = false;
        setIsRunning(false);
      });
    },
    [navigation],
  );

  return { isRunning, guardTap };
}
