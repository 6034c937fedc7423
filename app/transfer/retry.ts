import { logError } from '@app/log/errorLog';

import { getFailure, isNetworkFailure, TransferError, type TransferFailure } from './transferError';

/** Eight minutes in all: a satellite link drops for over a minute while the Wi-Fi stays up. */
const RETRY_DELAYS_MS = [2, 5, 10, 20, 30, 60, 60, 60, 120, 120].map(seconds => seconds * 1000);

/** A server that ignores Range resends the same bytes, so above this limit retries are manual. */
const MAX_WASTED_BYTES = 500_000;

/** Calls `onTrigger` when a retry has become likely to succeed. Returns the unsubscribe function. */
export type RetryTrigger = (onTrigger: () => void) => () => void;

const NO_TRIGGER: RetryTrigger = () => () => undefined;

interface RetryOptions {
  signal: AbortSignal;
  retryTrigger: RetryTrigger;
  /** A new maximum restarts the backoff, so retries continue while any data arrives. */
  getProgress(): number;
  /** Called before each wait. If `isRetryScheduled` is false, no timer ends the wait. */
  onFailure(failure: TransferFailure, isRetryScheduled: boolean): void;
}

type WaitResult = 'timeout' | 'trigger' | 'abort';

async function waitForRetry(
  delayMs: number | undefined,
  { signal, retryTrigger }: RetryOptions,
): Promise<WaitResult> {
  signal.throwIfAborted();
  let stopWaiting: (() => void) | undefined;
  const result = await new Promise<WaitResult>(resolve => {
    const handleAbort = (): void => resolve('abort');
    const timer = delayMs === undefined ? undefined : setTimeout(() => resolve('timeout'), delayMs);
    const unsubscribe = retryTrigger(() => resolve('trigger'));
    signal.addEventListener('abort', handleAbort);
    stopWaiting = () => {
      clearTimeout(timer);
      unsubscribe();
      signal.removeEventListener('abort', handleAbort);
    };
  });
  stopWaiting?.();
  signal.throwIfAborted();
  return result;
}

/**
 * Repeats `runAttempt` after each network failure, with backoff. Rejects on any other failure and
 * on abort. To retry at once, abort it and call it again.
 */
export async function runWithRetry<Result>(
  runAttempt: () => Promise<Result>,
  options: RetryOptions,
): Promise<Result> {
  let retryCount = 0;
  let wastedBytes = 0;
  let maxProgress = options.getProgress();

  while (true) {
    try {
      return await runAttempt();
    } catch (error) {
      options.signal.throwIfAborted();
      const failure = getFailure(error);
      if (!isNetworkFailure(failure)) throw error;
      logError('request', error);

      if (options.getProgress() > maxProgress) {
        maxProgress = options.getProgress();
        retryCount = 0;
      } else if (error instanceof TransferError) {
        wastedBytes += error.receivedBytes;
      }
      const canRetry = wastedBytes <= MAX_WASTED_BYTES;
      const delayMs = canRetry ? RETRY_DELAYS_MS[retryCount] : undefined;
      options.onFailure(failure, delayMs !== undefined);
      const waitResult = await waitForRetry(
        delayMs,
        canRetry ? options : { ...options, retryTrigger: NO_TRIGGER },
      );
      retryCount = waitResult === 'trigger' ? 0 : retryCount + 1;
    }
  }
}
