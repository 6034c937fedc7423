import { logError } from '@app/log/errorLog';
import type { AppThunk } from '@app/store/types';
import type { DownloadOptions } from '@app/transfer/resumableDownload';
import { runWithRetry } from '@app/transfer/retry';
import { createRetryTrigger } from '@app/transfer/retryTrigger';
import { getFailure, type TransferFailure } from '@app/transfer/transferError';

import {
  type DownloadName,
  setDownloadFailure,
  setDownloadProgress,
  setDownloadState,
} from './slice';

export type AttemptOptions = Required<DownloadOptions>;

/**
 * Repeats `runAttempt` after network failures, and keeps the download's status in the store. It
 * replaces any other task of `name`, and never rejects.
 */
export function runDownload(
  name: DownloadName,
  runAttempt: (options: AttemptOptions) => Promise<void>,
): AppThunk<Promise<'completed' | 'failed' | 'aborted'>> {
  return (dispatch, getState, { services, taskRunners }) => {
    function onProgress(progress: number): void {
      dispatch(setDownloadState({ name, state: 'downloading' }));
      dispatch(setDownloadProgress({ name, progress }));
    }

    function onVerify(): void {
      dispatch(setDownloadState({ name, state: 'verifying' }));
    }

    function onFailure(lastError: TransferFailure, isRetryScheduled: boolean): void {
      dispatch(setDownloadFailure({ name, lastError, isRetryScheduled }));
    }

    dispatch(setDownloadState({ name, state: 'downloading' }));
    return taskRunners[name].replaceTask(async signal => {
      try {
        await runWithRetry(() => runAttempt({ signal, onProgress, onVerify }), {
          signal,
          retryTrigger: createRetryTrigger(services),
          getProgress: () => getState().downloads[name].progress,
          onFailure,
        });
        signal.throwIfAborted();
        dispatch(setDownloadState({ name, state: 'ready' }));
        return 'completed';
      } catch (error) {
        if (signal.aborted) return 'aborted';
        logError(`download ${name}`, error);
        onFailure(getFailure(error), false);
        return 'failed';
      }
    });
  };
}

/** Keeps the downloaded bytes. */
export function stopDownload(name: DownloadName): AppThunk {
  return (dispatch, _getState, { taskRunners }) => {
    taskRunners[name].abortTask();
    dispatch(setDownloadState({ name, state: 'none' }));
  };
}
