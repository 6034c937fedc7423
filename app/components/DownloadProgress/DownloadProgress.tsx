import type { ReactNode } from 'react';

import { type DownloadStatus, isDownloadActive } from '@app/transfer/downloadStatus';

import { ListGroup } from '../ListGroup/ListGroup';
import { ListRow } from '../ListRow/ListRow';
import { RowFrame } from '../RowFrame/RowFrame';
import { ProgressSummary } from './ProgressSummary';
import { describeStatus, type DownloadTotal, formatProgress, getFraction } from './progressText';

interface DownloadProgressProps {
  status: DownloadStatus;
  /** Null until the server has answered. */
  total: DownloadTotal | null;
  onCancel: () => void;
  /** Offered instead of Cancel once the download has stopped. */
  onDismiss?: () => void;
}

/** The step and the progress of an unfinished download, with Cancel. */
export function DownloadProgress({
  status,
  total,
  onCancel,
  onDismiss,
}: DownloadProgressProps): ReactNode {
  const { label, hint } = describeStatus(status);
  return (
    <ListGroup footer={hint}>
      {total ? (
        <RowFrame>
          <ProgressSummary
            label={label}
            fraction={getFraction(status.progress, total)}
            detail={formatProgress(status.progress, total)}
          />
        </RowFrame>
      ) : (
        <ListRow title={status.state === 'downloading' ? 'Connecting' : label} />
      )}
      {isDownloadActive(status) ? (
        <ListRow title="Cancel" titleColor="primary" onPress={onCancel} />
      ) : (
        onDismiss && <ListRow title="Dismiss" titleColor="primary" onPress={onDismiss} />
      )}
    </ListGroup>
  );
}
