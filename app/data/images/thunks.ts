import type { InstalledRelease } from '@app/data/catalogue/catalogueMeta';
import {
  selectAcceptedUpdate,
  selectInstalledRelease,
  setAcceptedUpdate,
  setInstalledCatalogue,
} from '@app/data/catalogue/slice';
import { setDownloadProgress } from '@app/data/downloads/slice';
import { type AttemptOptions, runDownload, stopDownload } from '@app/data/downloads/thunks';
import { catchAndLog } from '@app/log/errorLog';
import type { AppStartListening, AppThunk } from '@app/store/types';
import { createCatalogueApi } from '@app/transfer/catalogueApi';

import { type CategoryChoice, isChoiceEmpty } from './categoryChoice';
import { downloadCategories } from './downloadCategories';
import { getChosenPlans } from './downloadPlan';
import { getJobProgress, refreshImageInventory } from './inventory';
import { selectImageArchives } from './selectors';
import {
  pauseJob,
  selectCategoryChoice,
  selectImageInventory,
  selectImageJob,
  selectStoredState,
  setChoice,
  setFetchedArchiveList,
  setJob,
} from './slice';

/** Asks the backend for its image archives, if the catalogue came from a file that lists none. */
export function fetchImageArchives(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    if (selectInstalledRelease(state)?.url || selectImageArchives(state)?.length) return;
    dispatch(setFetchedArchiveList(await createCatalogueApi(services).getLatestRelease()));
    await dispatch(refreshImageInventory());
  };
}

/**
 * Starts, resumes or retries the download of the chosen categories. It runs on any screen, and
 * continues after a restart and after an update.
 */
export function startImageJob(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { imageServices }) => {
    const refreshInventory = (): Promise<unknown> =>
      catchAndLog('refreshImageInventory', dispatch(refreshImageInventory()));

    async function attemptDownload({ signal, onProgress }: AttemptOptions): Promise<void> {
      const plans = await dispatch(refreshImageInventory());
      const total = selectImageJob(getState())?.total;
      if (!total) return;
      await downloadCategories(imageServices, {
        plans,
        choice: selectCategoryChoice(getState()),
        signal,
        onProgress: remainingSize => onProgress(getJobProgress(total, remainingSize)),
        onCategoryEnd: refreshInventory,
      });
    }

    const total = selectImageJob(getState())?.total ?? null;
    const isResumed = total?.catalogueSha256 === selectInstalledRelease(getState())?.sha256;
    if (!isResumed) dispatch(setDownloadProgress({ name: 'images', progress: 0 }));
    dispatch(setJob({ total: isResumed ? total : null, isPaused: false }));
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

/** Ends any job, and downloads nothing. Partial archives stay. */
export function chooseCategories(choice: CategoryChoice): AppThunk {
  return dispatch => {
    dispatch(stopDownload('images'));
    dispatch(setJob(null));
    dispatch(setChoice(choice));
  };
}

/** Ends any job. Its categories leave the choice, so that no update resumes it. */
export function deselectIncompleteCategories(): AppThunk {
  return (dispatch, getState) => {
    const plans = selectImageInventory(getState())?.plans ?? [];
    const chosenPlans = getChosenPlans(plans, selectCategoryChoice(getState()));
    const completePlans = chosenPlans.filter(plan => plan.imageCount === 0);
    dispatch(chooseCategories(completePlans.map(plan => plan.category.id)));
  };
}

/** Empties the choice, and removes the cached images and the partial archives. */
export function clearImages(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { imageServices: { cache, archiveDownloads }, taskRunners }) => {
    dispatch(chooseCategories([]));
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

/** Decides whether `release`, which has just been opened, has a job to run. */
function prepareJob(release: InstalledRelease): AppThunk {
  return (dispatch, getState) => {
    const { choice, job, isMigrationPending } = selectStoredState(getState());
    // Format 1 kept the job that an update had ended, possibly months ago.
    if (isMigrationPending && job?.total?.catalogueSha256 !== release.sha256) dispatch(pauseJob());

    // The offer of an update includes the chosen categories' images.
    if (selectAcceptedUpdate(getState())?.version !== release.version) return;
    if (!job && !isChoiceEmpty(choice)) dispatch(setJob({ total: null, isPaused: false }));
    dispatch(setAcceptedUpdate(null));
  };
}

/** Runs or stops the job whenever a catalogue is opened, replaced or closed. */
export function watchInstalledCatalogue(startListening: AppStartListening): void {
  startListening({
    actionCreator: setInstalledCatalogue,
    async effect({ payload: { installed } }, { dispatch, getState }) {
      dispatch(stopDownload('images'));
      if (!installed) return;

      dispatch(prepareJob(installed.release));
      const job = selectImageJob(getState());
      if (job && !job.isPaused) await dispatch(startImageJob());
      else if (selectImageInventory(getState())) await dispatch(refreshImageInventory());
    },
  });
}
