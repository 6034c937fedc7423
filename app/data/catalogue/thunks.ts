import type { ArchiveManifest, Release } from '@forepeak/domain/release';

import { selectCatalogueDownload, setDownloadState } from '@app/data/downloads/slice';
import { type AttemptOptions, runDownload, stopDownload } from '@app/data/downloads/thunks';
import { catchAndLog } from '@app/log/errorLog';
import type { PickedDocument } from '@app/services/types';
import type { AppThunk } from '@app/store/types';
import { createCatalogueApi } from '@app/transfer/catalogueApi';
import { isDownloadActive, isDownloadRunning } from '@app/transfer/downloadStatus';

import { storePickedArchive } from './catalogueArchive';
import { removeStaleFiles } from './catalogueFiles';
import { INSTALLED_RELEASE_ENTRY } from './catalogueMeta';
import { downloadDatabase } from './downloadDatabase';
import { installRelease, openInstalledCatalogue, replaceCatalogue } from './installedCatalogue';
import { offerRelease, refreshPendingRelease, selectHasAllBytes } from './pendingRelease';
import {
  selectCatalogueStatus,
  selectInstalledRelease,
  selectIsInstallingFile,
  selectPendingRelease,
  setIsInstallingFile,
} from './slice';

/** It never rejects, because the next launch tries again. */
function cleanUpFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const status = selectCatalogueStatus(state);
    if (status === 'unreadable' || status === 'outdated') return;
    await catchAndLog(
      'removeStaleFiles',
      removeStaleFiles(services, selectInstalledRelease(state), selectPendingRelease(state)),
    );
  };
}

function fetchLatestRelease(signal: AbortSignal): AppThunk<Promise<Release>> {
  return async (dispatch, _getState, { services }) => {
    const release = await createCatalogueApi(services).getLatestRelease(signal);
    await dispatch(offerRelease(release));
    signal.throwIfAborted();
    return release;
  };
}

function downloadCatalogue(): AppThunk {
  return (dispatch, getState, { services }) => {
    // A complete download is installed without the network, unless this app cannot read it.
    const { lastError } = selectCatalogueDownload(getState());
    let isReleaseKnown = selectHasAllBytes(getState()) && lastError?.reason !== 'unsupportedSchema';

    async function attemptDownload(options: AttemptOptions): Promise<void> {
      if (!isReleaseKnown) await dispatch(fetchLatestRelease(options.signal));
      isReleaseKnown = true;
      const release = selectPendingRelease(getState());
      if (!release) return;
      try {
        await downloadDatabase(services, release, options);
        options.signal.throwIfAborted();
        await dispatch(installRelease(release));
      } finally {
        await dispatch(refreshPendingRelease());
      }
      await dispatch(cleanUpFiles());
    }

    void dispatch(runDownload('catalogue', attemptDownload));
  };
}

/** Opens the installed catalogue, removes stale files and resumes an active download. */
export function loadCatalogue(): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskRunners }) =>
    taskRunners.catalogue.replaceTask(async signal => {
      await dispatch(openInstalledCatalogue());
      await dispatch(refreshPendingRelease());
      await dispatch(cleanUpFiles());
      if (signal.aborted || !isDownloadRunning(selectCatalogueDownload(getState()))) return;
      // No release is pending if the app was killed just after the swap.
      dispatch(selectPendingRelease(getState()) ? downloadCatalogue() : stopDownload('catalogue'));
    });
}

/** Aborts any transfer and closes the database. The stored state does not change. */
export function closeCatalogue(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { taskRunners }) =>
    taskRunners.catalogue.replaceTask(async () => dispatch(replaceCatalogue('loading')));
}

/** Returns the backend's latest release, or null if a download or an install takes precedence. */
export function checkLatestRelease(): AppThunk<Promise<Release | null>> {
  return async (dispatch, getState, { taskRunners }) => {
    const state = getState();
    if (isDownloadActive(selectCatalogueDownload(state)) || selectIsInstallingFile(state))
      return null;

    return taskRunners.catalogue.replaceTask(async signal => {
      try {
        const release = await dispatch(fetchLatestRelease(signal));
        dispatch(setDownloadState({ name: 'catalogue', state: 'none' }));
        await dispatch(cleanUpFiles());
        return release;
      } catch (error) {
        if (signal.aborted) return null;
        throw error;
      }
    });
  };
}

/** Starts, resumes or retries. It does nothing while the download is running. */
export function startCatalogueDownload(): AppThunk {
  return (dispatch, getState) => {
    if (!isDownloadRunning(selectCatalogueDownload(getState()))) dispatch(downloadCatalogue());
  };
}

/** Returns the installed release, or null if `confirmInstall` declined it. */
export function installFile(
  pickedDocument: PickedDocument,
  confirmInstall: (manifest: ArchiveManifest) => Promise<boolean>,
): AppThunk<Promise<ArchiveManifest | null>> {
  return (dispatch, getState, { services, taskRunners }) => {
    dispatch(stopDownload('catalogue'));
    dispatch(setIsInstallingFile(true));
    return taskRunners.catalogue.replaceTask(async () => {
      try {
        const manifest = await storePickedArchive(services, pickedDocument);
        if (!(await confirmInstall(manifest))) return null;
        // The image archives belong to the database, so a reinstall of the same one keeps them.
        const previous = selectInstalledRelease(getState());
        const isSameDatabase = previous?.sha256 === manifest.sha256;
        await dispatch(installRelease(isSameDatabase ? { ...previous, ...manifest } : manifest));
        await dispatch(refreshPendingRelease());
        return manifest;
      } finally {
        await dispatch(cleanUpFiles());
        dispatch(setIsInstallingFile(false));
      }
    });
  };
}

export function deleteCatalogue(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { persistence, taskRunners }) => {
    dispatch(stopDownload('catalogue'));
    return taskRunners.catalogue.replaceTask(async () => {
      await persistence.writeValue(INSTALLED_RELEASE_ENTRY, null);
      dispatch(replaceCatalogue('absent'));
      await dispatch(cleanUpFiles());
    });
  };
}
