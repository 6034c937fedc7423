import { formatInteger } from '@forepeak/domain/counts';

import { formatBytes } from '@app/text/format';
import { type DownloadStatus, isDownloadActive } from '@app/transfer/downloadStatus';

/** A download of unknown size counts images instead. */
export interface DownloadTotal {
  sizeBytes: number | null;
  imageCount?: number;
}

export function getFraction(progress: number, total: DownloadTotal | null): number {
  const totalValue = total?.sizeBytes ?? total?.imageCount;
  return totalValue ? progress / totalValue : 0;
}

export function formatProgress(
  progress: number,
  { sizeBytes, imageCount = 0 }: DownloadTotal,
): string {
  return sizeBytes === null
    ? `${formatInteger(progress)} of ${formatInteger(imageCount)}`
    : `${formatBytes(progress)} of ${formatBytes(sizeBytes)}`;
}

export function describeStatus(status: DownloadStatus): { label: string; hint: string } {
  if (status.state === 'verifying') {
    return { label: 'Verifying', hint: 'Checking that every byte arrived intact.' };
  }
  if (status.state === 'downloading') {
    return {
      label: 'Downloading',
      hint: 'Keep Forepeak open. If the connection drops, the download continues where it stopped.',
    };
  }
  if (!isDownloadActive(status))
    return { label: 'Paused', hint: 'What you have downloaded is kept.' };
  return {
    label: 'Waiting for a connection',
    hint: status.isRetryScheduled
      ? 'Forepeak will try again by itself.'
      : 'Tap Retry when the connection is back.',
  };
}
