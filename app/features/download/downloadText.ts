import {
  type CatalogueMeta,
  hasAllBytes,
  isDownloadActive,
  isDownloadRunning,
} from './catalogueMeta';

/** Returns the label of the button that starts the download; `firstLabel` if nothing has begun. */
export function getStartLabel(meta: CatalogueMeta, firstLabel: string): string {
  if (isDownloadRunning(meta)) return 'Please wait';
  if (meta.state === 'failed') return 'Retry';
  if (hasAllBytes(meta)) return 'Install';
  return meta.bytesDone > 0 ? 'Resume' : firstLabel;
}

export function getStepLabel(meta: CatalogueMeta): string {
  if (meta.state === 'verifying') return 'Verifying';
  if (meta.state === 'downloading') return meta.release ? 'Downloading' : 'Connecting';
  return isDownloadActive(meta) ? 'Waiting for a connection' : 'Paused';
}

export function getProgressHint(meta: CatalogueMeta, isRetryScheduled: boolean): string {
  if (meta.state === 'verifying') return 'Checking that every byte arrived intact.';
  if (meta.state === 'downloading') {
    return 'Keep Forepeak open. If the connection drops, the download continues where it stopped.';
  }
  if (!isDownloadActive(meta)) return 'What you have downloaded is kept.';
  return isRetryScheduled
    ? 'Forepeak will try again by itself.'
    : 'Tap Retry when the connection is back.';
}
