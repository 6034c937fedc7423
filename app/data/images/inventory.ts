import { selectCatalogueDb, selectInstalledRelease } from '@app/data/catalogue/slice';
import { selectImageDownload, setDownloadProgress } from '@app/data/downloads/slice';
import type { AppThunk } from '@app/store/types';
import { isDownloadRunning } from '@app/transfer/downloadStatus';

import { createChoice, isChosen } from './categoryChoice';
import { loadCategoryImages } from './categoryImages';
import {
  type CategoryPlan,
  type DownloadSize,
  getChosenPlans,
  planCategory,
  sumDownloadSizes,
  sumValues,
} from './downloadPlan';
import { selectImageArchives } from './selectors';
import { selectStoredState, setChoice, setInventory, setJob } from './slice';

/** Counts bytes, or images if their sizes are unknown. */
export function getJobProgress(totalSize: DownloadSize, remainingSize: DownloadSize): number {
  const field = totalSize.sizeBytes === null ? 'imageCount' : 'sizeBytes';
  return Math.max(0, (totalSize[field] ?? 0) - (remainingSize[field] ?? 0));
}

function finishMigration(plans: CategoryPlan[]): AppThunk {
  return (dispatch, getState) => {
    const { choice, isMigrationPending } = selectStoredState(getState());
    if (!isMigrationPending) return;
    const chosenIds = plans
      .filter(plan => plan.imageCount === 0 || isChosen(choice, plan.category.id))
      .map(plan => plan.category.id);
    dispatch(setChoice(createChoice(chosenIds, plans.length)));
  };
}

/** Sets the total of a job that is new to this catalogue, and the job's progress. */
function measureJob(plans: CategoryPlan[], catalogueSha256: string): AppThunk {
  return (dispatch, getState) => {
    const { choice, job } = selectStoredState(getState());
    if (!job) return;
    const remainingSize = sumDownloadSizes(getChosenPlans(plans, choice));
    // Opening items or installing a file can complete a paused job.
    if (job.isPaused && remainingSize.imageCount === 0) {
      dispatch(setJob(null));
    } else if (job.total?.catalogueSha256 !== catalogueSha256) {
      dispatch(setJob({ ...job, total: { ...remainingSize, catalogueSha256 } }));
      dispatch(setDownloadProgress({ name: 'images', progress: 0 }));
    } else {
      const status = selectImageDownload(getState());
      // A running job reports its own progress, but only once data has arrived.
      if (isDownloadRunning(status) && status.progress > 0) return;
      const progress = getJobProgress(job.total, remainingSize);
      dispatch(setDownloadProgress({ name: 'images', progress }));
    }
  };
}

/** Compares the installed catalogue's images with the cache, and puts the result in the store. */
export function refreshImageInventory(): AppThunk<Promise<CategoryPlan[]>> {
  return async (dispatch, getState, { imageServices }) => {
    const { cache } = imageServices;
    const database = selectCatalogueDb(getState());
    const release = selectInstalledRelease(getState());
    if (!database || !release) return [];

    const archives = selectImageArchives(getState()) ?? [];
    const categories = await loadCategoryImages(imageServices, database, archives);
    if (database !== selectCatalogueDb(getState())) return dispatch(refreshImageInventory());

    const plans = categories.map(category => planCategory(category, cache));
    const partialBytes = sumValues(categories.map(category => category.partialBytes));
    const storedBytes = cache.getTotalBytes() + partialBytes;
    dispatch(finishMigration(plans));
    dispatch(measureJob(plans, release.sha256));
    dispatch(setInventory({ plans, cachedImageCount: cache.getImageCount(), storedBytes }));
    return plans;
  };
}
