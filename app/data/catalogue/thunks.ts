import type { ArchiveManifest, Release } from '@forepeak/domain/release';

import { selectCatalogueDownload, setDownloadState } from '@app/data/downloads/slice';
import { type AttemptOptions, runDownload, stopDownload } from '@app/data/downloads/thunks';
import { catchAndLog, logError } from '@app/log/errorLog';
import type { AppThunk, RootState } from '@app/store/types';
import { createCatalogueApi } from '@app/transfer/catalogueApi';
import { isDownloadActive, isDownloadRunning } from '@app/transfer/downloadStatus';
import { getFailure, isNetworkFailure, TransferError } from '@app/transfer/transferError';

import { removeStaleFiles, storeDatabase } from './catalogueFiles';
import { INSTALLED_RELEASE_ENTRY } from './catalogueMeta';
import { downloadDatabase } from './downloadDatabase';
import { installRelease, openInstalledCatalogue, replaceCatalogue } from './installedCatalogue';
import {
  offerRelease,
  refreshPendingRelease,
  selectHasAllBytes,
  selectPatch,
  selectPendingFile,
} from './pendingRelease';
import {
  selectAcceptedUpdate,
  selectCatalogueStatus,
  selectInstalledRelease,
  selectIsInstallingFile,
  selectPendingRelease,
  setAcceptedUpdate,
  setCheckedRelease,
  setUnusablePatchSha256,
} from './slice';

const CONFIRMATION_LIFETIME_MS = 10 * 60_000;

/** It never rejects, because the next launch tries again. */
function cleanUpFiles(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const state = getState();
    const status = selectCatalogueStatus(state);
    if (status === 'unreadable' || status === 'outdated') return;
    await catchAndLog(
      'removeStaleFiles',
      removeStaleFiles(
        services,
        selectInstalledRelease(state),
        selectPendingRelease(state),
        selectPendingFile(state),
      ),
    );
  };
}

function fetchLatestRelease(signal: AbortSignal): AppThunk<Promise<Release>> {
  return async (dispatch, getState, { services }) => {
    dispatch(setCheckedRelease(null));
    const release = await createCatalogueApi(services).getLatestRelease(signal);
    await dispatch(offerRelease(release));
    signal.throwIfAborted();
    if (selectInstalledRelease(getState())) dispatch(setCheckedRelease(release));
    return release;
  };
}

/** Throws unless the pending release has the version, and at most the size, that the user accepted. */
function assertUpdateAccepted(state: RootState): void {
  const accepted = selectAcceptedUpdate(state);
  const version = selectPendingRelease(state)?.version;
  const file = selectPendingFile(state);
  if (!file) throw new TransferError('releaseWithdrawn', 'the latest release is not newer');
  if (!accepted || version !== accepted.version || file.sizeBytes > accepted.sizeBytes) {
    const message = `expected ${JSON.stringify(accepted)}, got ${version} of ${file.sizeBytes} bytes`;
    throw new TransferError('releaseChanged', message);
  }
}

/** Requests the latest release again, because an offer may be weeks old. */
function confirmPendingRelease(
  signal: AbortSignal,
  canInstallOffline: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isUpdate = selectInstalledRelease(getState()) !== null;
    if (canInstallOffline && !isUpdate) return;
    try {
      await dispatch(fetchLatestRelease(signal));
    } catch (error) {
      if (!canInstallOffline || !isNetworkFailure(getFailure(error))) throw error;
      logError('confirmPendingRelease', error);
    }
    if (isUpdate) assertUpdateAccepted(getState());
  };
}

function installPendingRelease(options: AttemptOptions): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const release = selectPendingRelease(getState());
    if (!release) return;
    const patch = selectPatch(getState(), release);
    try {
      await downloadDatabase(services, release, patch, options);
      options.signal.throwIfAborted();
      await dispatch(installRelease(release));
    } catch (error) {
      const isPatchUnusable = getFailure(error).reason === 'unusablePatch';
      if (patch && isPatchUnusable) dispatch(setUnusablePatchSha256(patch.sha256));
      throw error;
    } finally {
      await dispatch(refreshPendingRelease());
    }
    await dispatch(cleanUpFiles());
  };
}

function downloadCatalogue(): AppThunk {
  return (dispatch, getState) => {
    // A complete download is installed without the network, unless this app cannot read it.
    const { lastError } = selectCatalogueDownload(getState());
    const canInstallOffline =
      selectHasAllBytes(getState()) && lastError?.reason !== 'unsupportedSchema';
    let nextConfirmationTimeMs = 0;

    async function attemptDownload(options: AttemptOptions): Promise<void> {
      if (Date.now() >= nextConfirmationTimeMs) {
        await dispatch(confirmPendingRelease(options.signal, canInstallOffline));
        // A first download finishes its release. An update may be withdrawn while it waits for the link.
        const isUpdate = selectInstalledRelease(getState()) !== null;
        nextConfirmationTimeMs = isUpdate ? Date.now() + CONFIRMATION_LIFETIME_MS : Infinity;
      }
      await dispatch(installPendingRelease(options));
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

/** Starts, resumes or retries the offer on screen. It does nothing while the download is running. */
export function startCatalogueDownload(): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    if (isDownloadRunning(selectCatalogueDownload(state))) return;
    const release = selectPendingRelease(state);
    const file = selectPendingFile(state);
    if (selectInstalledRelease(state) && release && file) {
      dispatch(setAcceptedUpdate({ version: release.version, sizeBytes: file.sizeBytes }));
    }
    dispatch(downloadCatalogue());
  };
}

/** Keeps the offer and the downloaded bytes, and clears any failure. */
export function cancelCatalogueDownload(): AppThunk {
  return dispatch => {
    dispatch(stopDownload('catalogue'));
    dispatch(setAcceptedUpdate(null));
  };
}

/** Cancels any download, and swaps in the verified database at `filePath`. */
export function installDatabaseFile(
  filePath: string,
  manifest: ArchiveManifest,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, taskRunners }) => {
    dispatch(cancelCatalogueDownload());
    return taskRunners.catalogue.replaceTask(async () => {
      try {
        await storeDatabase(services.fileSystem, filePath, manifest);
        // The image archives belong to the database, so a known release with the same one has them.
        const knownReleases = [
          selectPendingRelease(getState()),
          selectInstalledRelease(getState()),
        ];
        const knownRelease = knownReleases.find(release => release?.sha256 === manifest.sha256);
        await dispatch(installRelease({ ...knownRelease, ...manifest }));
        await dispatch(refreshPendingRelease());
      } finally {
        await dispatch(cleanUpFiles());
      }
    });
  };
}

export function deleteCatalogue(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { persistence, taskRunners }) => {
    dispatch(cancelCatalogueDownload());
    return taskRunners.catalogue.replaceTask(async () => {
      await persistence.writeValue(INSTALLED_RELEASE_ENTRY, null);
      dispatch(replaceCatalogue('absent'));
      await dispatch(cleanUpFiles());
    });
  };
}
