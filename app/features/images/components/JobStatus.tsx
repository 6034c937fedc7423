import type { ReactNode } from 'react';

import { DownloadProgress } from '@app/components/DownloadProgress/DownloadProgress';
import { FailureBanner } from '@app/components/FailureBanner/FailureBanner';
import { selectImageDownload } from '@app/data/downloads/slice';
import type { ImageJob } from '@app/data/images/storedState';
import { cancelImageJob, deselectIncompleteCategories } from '@app/data/images/thunks';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

/** The failure and the progress of an unfinished job. */
export function JobStatus({ job }: { job: ImageJob }): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectImageDownload);
  // Dismiss replaces Cancel, so a double tap would do both.
  const { guardTap } = useTapGuard();

  return (
    <>
      <FailureBanner failure={status.lastError} />
      <DownloadProgress
        status={status}
        total={job.total}
        onCancel={() => guardTap(() => dispatch(cancelImageJob()), 'stop')}
        onDismiss={() => guardTap(() => dispatch(deselectIncompleteCategories()), 'stop')}
      />
    </>
  );
}
