import { useContext, useEffect } from 'react';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import { CatalogueDbContext } from '@app/features/catalogue/CatalogueDbContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import type { AppThunk } from '@app/store/types';
import { runWithRetry } from '@app/transfer/retry';
import { createRetryTrigger } from '@app/transfer/retryTrigger';
import { getFailure } from '@app/transfer/transferError';

import type { ImageServices } from '../imageServices';
import { loadCategoryImages } from '../offline/categoryImages';
import { CacheFullError, downloadCategories } from '../offline/downloadCategories';
import { selectArchiveSource, selectImageJob } from '../selectors';
import {
  type ImageJob,
  pauseJob,
  selectJobProgress,
  setJob,
  setJobProgress,
  setNetworkFailure,
} from '../slice';

function runImageJob(
  imageServices: ImageServices,
  database: CatalogueDb,
  { categoryIds, totalSize }: ImageJob,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    async function attemptDownload(): Promise<void> {
      const source = selectArchiveSource(getState());
      await downloadCategories(imageServices, {
        categories: await loadCategoryImages(imageServices, database, source),
        selectedIds: categoryIds,
        signal,
        onProgress: progress => dispatch(setJobProgress(progress)),
      });
    }

    /** Counts images if the sizes are unknown: the backoff only needs a value that grows. */
    function getAmountDone(): number {
      const { sizeBytes, imageCount } = selectJobProgress(getState())?.remainingSize ?? totalSize;
      return totalSize.sizeBytes === null
        ? totalSize.imageCount - imageCount
        : totalSize.sizeBytes - (sizeBytes ?? 0);
    }

    try {
      await runWithRetry(attemptDownload, {
        signal,
        retryTrigger: createRetryTrigger(services.connectivity),
        getBytesDone: getAmountDone,
        onFailure: failure => void dispatch(setNetworkFailure(failure)),
      });
      if (!signal.aborted) dispatch(setJob(null));
    } catch (error) {
      if (signal.aborted) return;
      dispatch(
        pauseJob(error instanceof CacheFullError ? { reason: 'cacheFull' } : getFailure(error)),
      );
    }
  };
}

/** Runs the stored job while it is not paused, on any screen, and after a restart too. */
export function useImageJobRunner(imageServices: ImageServices): void {
  const dispatch = useAppDispatch();
  const database = useContext(CatalogueDbContext);
  const job = useAppSelector(selectImageJob);

  useEffect(() => {
    if (!database || !job || job.isPaused) return undefined;
    const { runTask, abortTask } = imageServices.taskRunner;
    void runTask(signal => dispatch(runImageJob(imageServices, database, job, signal)));
    return abortTask;
  }, [dispatch, imageServices, database, job]);
}
