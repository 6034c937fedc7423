import type { ReactNode } from 'react';

import { formatCount, formatInteger } from '@forepeak/domain/counts';

import { Banner } from '@app/components/Banner/Banner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { FailureBanner } from '@app/features/download/components/FailureBanner';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { TransferProgress } from '@app/transfer/TransferProgress';

import { useImageServices } from '../ImagesContext';
import { type CategoryPlan, sumDownloadSizes } from '../offline/downloadPlan';
import { formatCapacity } from '../offline/downloadText';
import { type ImageJob, pauseJob, selectJobFailure, selectJobProgress } from '../slice';

const RUNNING_TEXT = { label: 'Downloading', hint: 'Keep Forepeak open. You can go on using it.' };
const WAITING_TEXT = {
  label: 'Waiting for a connection',
  hint: 'The download continues where it stopped.',
};
const PAUSED_TEXT = { label: 'Paused', hint: 'What you have downloaded is kept.' };

/** The failure and the progress of an unfinished job. */
export function JobStatus({ job, plans }: { job: ImageJob; plans: CategoryPlan[] }): ReactNode {
  const { cache } = useImageServices();
  const dispatch = useAppDispatch();
  const progress = useAppSelector(selectJobProgress);
  const failure = useAppSelector(selectJobFailure);
  const { totalSize, categoryIds, isPaused } = job;
  const plannedSize = sumDownloadSizes(
    plans.filter(plan => categoryIds.includes(plan.category.id)),
  );
  const remainingSize = progress && !isPaused && !failure ? progress.remainingSize : plannedSize;
  const savedCount = Math.max(0, totalSize.imageCount - remainingSize.imageCount);
  const activeText = failure ? WAITING_TEXT : RUNNING_TEXT;
  const { label, hint } = isPaused ? PAUSED_TEXT : activeText;

  return (
    <>
      {failure?.reason === 'cacheFull' ? (
        <Banner
          tone="danger"
          title="The images do not fit"
          message={`Forepeak keeps at most ${formatCapacity(cache)} of images. Choose fewer categories.`}
        />
      ) : (
        <FailureBanner failure={failure} />
      )}
      <ListGroup footer={hint}>
        {totalSize.sizeBytes === null ? (
          <ListRow
            title={label}
            detail={`${formatInteger(savedCount)} of ${formatCount(totalSize.imageCount, 'image')}`}
          />
        ) : (
          <TransferProgress
            label={label}
            bytesDone={Math.max(0, totalSize.sizeBytes - (remainingSize.sizeBytes ?? 0))}
            totalBytes={totalSize.sizeBytes}
          />
        )}
        {!isPaused && (
          <ListRow title="Cancel" titleColor="primary" onPress={() => dispatch(pauseJob(null))} />
        )}
      </ListGroup>
    </>
  );
}
