import { isNetworkFailure, type TransferFailure } from './transferError';

export const DOWNLOAD_STATES = ['none', 'downloading', 'verifying', 'ready', 'failed'] as const;

export interface DownloadStatus {
  /** `none` with `progress` above 0 is a cancelled download. */
  state: (typeof DOWNLOAD_STATES)[number];
  /** The bytes received, or the files received if their sizes are unknown. */
  progress: number;
  lastError: TransferFailure | null;
  /** Whether a timer will retry after the network failure in `lastError`. */
  isRetryScheduled: boolean;
}

export function isDownloadRunning({ state }: Pick<DownloadStatus, 'state'>): boolean {
  return state === 'downloading' || state === 'verifying';
}

/** Returns whether the download is running, or resumes automatically after a network failure. */
export function isDownloadActive(status: Pick<DownloadStatus, 'state' | 'lastError'>): boolean {
  return (
    isDownloadRunning(status) || (status.lastError !== null && isNetworkFailure(status.lastError))
  );
}
