import {
  selectCatalogueDb,
  selectInstalledRelease,
  setInstalledCatalogue,
} from '@app/data/catalogue/slice';
import { selectImageDownload, setDownloadProgress } from '@app/data/downloads/slice';
import { type AttemptOptions, runDownload, stopDownload } from '@app/data/downloads/thunks';
import { catchAndLog } from '@app/log/errorLog';
import type { AppStartListening, AppThunk } from '@app/store/types';
import { createCatalogueApi } from '@app/transfer/catalogueApi';
import { isDownloadRunning } from '@app/transfer/downloadStatus';

import { loadCategoryImages } from './categoryImages';
import { downloadCategories } from './downloadCategories';
import {
  type CategoryPlan,
  type DownloadSize,
  planCategory,
  sumDownloadSizes,
  sumValues,
} from './downloadPlan';
import { selectImageArchives, selectImageJob } from './selectors';
import {
  type ImageJob,
  pauseJob,
  selectImageInventory,
  setFetchedArchiveList,
  setInventory,
  setJob,
} from './slice';

/** Compares the installed catalogue's images with the cache, and puts the result in the store. */
export function refreshImageInventory(): AppThunk<Promise<CategoryPlan[]>> {
  return async (dispatch, getState, { imageServices }) => {
    const { cache } = imageServices;
    const database = selectCatalogueDb(getState());
    const archives = selectImageArchives(getState()) ?? [];
    const categories = database ? await loadCategoryImages(imageServices, database, archives) : [];
    const plans = categories.map(category => planCategory(category, cache));
    const partialBytes = sumValues(categories.map(category => category.partialBytes));
    const storedBytes = cache.getTotalBytes() + partialBytes;
    dispatch(setInventory({ plans, cachedImageCount: cache.getImageCount(), storedBytes }));

    const job = selectImageJob(getState());
    const status = selectImageDownload(getState());
    // A running job reports its own progress, but only once data has arrived.
    if (job && (!isDownloadRunning(status) || status.progress === 0)) {
      const jobPlans = plans.filter(plan => job.categoryIds.includes(plan.category.id));
      const progress = getJobProgress(job, sumDownloadSizes(jobPlans));
      dispatch(setDownloadProgress({ name: 'images', progress }));
    }
    return plans;
  };
}

/** Counts bytes, or images if their sizes are unknown. */
function getJobProgress({ totalSize }: ImageJob, remainingSize: DownloadSize): number {
  const field = totalSize.sizeBytes === null ? 'imageCount' : 'sizeBytes';
  return Math.max(0, (totalSize[field] ?? 0) - (remainingSize[field] ?? 0));
}

/** Asks the backend for its image archives, if the catalogue came from a file that lists none. */
export function fetchImageArchives(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    if (selectInstalledRelease(state)?.url || selectImageArchives(state)?.length) return;
    dispatch(setFetchedArchiveList(await createCatalogueApi(services).getLatestRelease()));
    await dispatch(refreshImageInventory());
  };
}

/** Starts, resumes or retries `job`. It runs on any screen, and continues after a restart. */
export function startImageJob(job: ImageJob): AppThunk<Promise<void>> {
  return async (dispatch, getState, { imageServices }) => {
    const refreshInventory = (): Promise<unknown> =>
      catchAndLog('refreshImageInventory', dispatch(refreshImageInventory()));

    async function attemptDownload({ signal, onProgress }: AttemptOptions): Promise<void> {
      await downloadCategories(imageServices, {
        plans: await dispatch(refreshImageInventory()),
        selectedIds: job.categoryIds,
        signal,
        onProgress: remainingSize => onProgress(getJobProgress(job, remainingSize)),
        onCategoryEnd: refreshInventory,
      });
    }

    if (job !== selectImageJob(getState()))
      dispatch(setDownloadProgress({ name: 'images', progress: 0 }));
    dispatch(setJob({ ...job, isPaused: false }));
    const outcome = await dispatch(runDownload('images', attemptDownload));
    if (outcome === 'completed') dispatch(setJob(null));
    if (outcome === 'failed') dispatch(pauseJob());
    await refreshInventory();
  };
}

export function cancelImageJob(): AppThunk {
  return dispatch => {
    dispatch(stopDownload('images'));
    dispatch(pauseJob());
  };
}

/** Ends any job, and removes the cached images and the partial archives. */
export function clearImages(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { imageServices: { cache, archiveDownloads }, taskRunners }) => {
    dispatch(stopDownload('images'));
    dispatch(setJob(null));
    return taskRunners.images.replaceTask(async () => {
      try {
        await archiveDownloads.removeDownloadsExcept([]);
        await cache.removeAllImages();
      } finally {
        await dispatch(refreshImageInventory());
      }
    });
  };
}

/** Resumes or stops the job whenever a catalogue is opened, replaced or closed. */
export function watchInstalledCatalogue(startListening: AppStartListening): void {
  startListening({
    actionCreator: setInstalledCatalogue,
    async effect(_action, { dispatch, getState }) {
      const job = selectImageJob(getState());
      if (job && !job.isPaused) return dispatch(startImageJob(job));
      dispatch(stopDownload('images'));
      if (selectImageInventory(getState())) await dispatch(refreshImageInventory());
    },
  });
}
