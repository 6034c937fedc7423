import type { ReactNode } from 'react';

import { formatBytes } from '@app/text/format';
import { type DownloadStatus, isDownloadActive } from '@app/transfer/downloadStatus';

import { ListGroup } from '../ListGroup/ListGroup';
import { ListRow } from '../ListRow/ListRow';
import { ProgressRow } from './ProgressRow';

interface DownloadProgressProps {
  status: DownloadStatus;
  /** The value of `status.progress` at the end. Null until the server has answered. */
  total: number | null;
  /** Formats `status.progress` and `total`. The default is for bytes. */
  formatValue?: (value: number) => string;
  onCancel: () => void;
}

function describeStatus(status: DownloadStatus): { label: string; hint: string } {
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

/** The step and the progress of an unfinished download, with Cancel. */
export function DownloadProgress({
  status,
  total,
  formatValue = formatBytes,
  onCancel,
}: DownloadProgressProps): ReactNode {
  const { label, hint } = describeStatus(status);
  return (
    <ListGroup footer={hint}>
      {total ? (
        <ProgressRow
          label={label}
          fraction={status.progress / total}
          detail={`${formatValue(status.progress)} of ${formatValue(total)}`}
        />
      ) : (
        <ListRow title={status.state === 'downloading' ? 'Connecting' : label} />
      )}
      {isDownloadActive(status) && (
        <ListRow title="Cancel" titleColor="primary" onPress={onCancel} />
      )}
    </ListGroup>
  );
}
