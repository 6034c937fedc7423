import type { ReactNode } from 'react';

import { formatInteger } from '@forepeak/domain/counts';

import { DownloadProgress } from '@app/components/DownloadProgress/DownloadProgress';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { selectImageDownload } from '@app/data/downloads/slice';
import type { ImageJob } from '@app/data/images/slice';
import { cancelImageJob } from '@app/data/images/thunks';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { formatBytes } from '@app/text/format';

/** The failure and the progress of an unfinished job. */
export function JobStatus({ job: { totalSize } }: { job: ImageJob }): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectImageDownload);

  return (
    <>
      <FailureBanner failure={status.lastError} />
      <DownloadProgress
        status={status}
        total={totalSize.sizeBytes ?? totalSize.imageCount}
        formatValue={totalSize.sizeBytes === null ? formatInteger : formatBytes}
        onCancel={() => dispatch(cancelImageJob())}
      />
    </>
  );
}
