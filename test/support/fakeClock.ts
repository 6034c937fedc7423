import { act } from '@testing-library/react-native';

import { addCleanupTask } from './cleanup';

const MIN_FAKE_DELAY_MS = 1_000;

interface FakeClock {
  /** Runs each timer that is due within `durationMs`, once. */
  advanceTime(durationMs: number): Promise<void>;
}

interface FakeTimer {
  callback: () => void;
  delayMs: number;
  dueTimeMs: number;
  isRepeating: boolean;
}

/**
 * Fakes retry and stall timers until the current test ends. Shorter timers stay real: under Jest's
 * fake timers, `waitFor` would reach its timeout before real file and HTTP calls complete.
 */
export function installFakeClock(): FakeClock {
  const timers = new Map<unknown, FakeTimer>();
  let timeMs = 0;

  function fakeTimerFunctions(
    setName: 'setTimeout' | 'setInterval',
    clearName: 'clearTimeout' | 'clearInterval',
  ): void {
    const { [setName]: setRealTimer, [clearName]: clearRealTimer } = globalThis;

    function setTimer(callback: () => void, delayMs = 0, ...parameters: unknown[]): unknown {
      if (delayMs < MIN_FAKE_DELAY_MS)
        return Reflect.apply(setRealTimer, globalThis, [callback, delayMs, ...parameters]);
      const timerId = {};
      const isRepeating = setName === 'setInterval';
      timers.set(timerId, { callback, delayMs, dueTimeMs: timeMs + delayMs, isRepeating });
      return timerId;
    }

    function clearTimer(timerId: number): void {
      if (!timers.delete(timerId)) clearRealTimer(timerId);
    }

    Object.assign(globalThis, { [setName]: setTimer, [clearName]: clearTimer });
    addCleanupTask(() =>
      Object.assign(globalThis, { [setName]: setRealTimer, [clearName]: clearRealTimer }),
    );
  }

  fakeTimerFunctions('setTimeout', 'clearTimeout');
  fakeTimerFunctions('setInterval', 'clearInterval');

  return {
    async advanceTime(durationMs) {
      // A pending effect may be about to set a timer.
      await act(async () => undefined);
      timeMs += durationMs;
      for (const [timerId, timer] of timers) {
        if (timer.dueTimeMs > timeMs) continue;
        if (timer.isRepeating) timer.dueTimeMs = timeMs + timer.delayMs;
        else timers.delete(timerId);
        await act(async () => timer.callback());
      }
    },
  };
}
