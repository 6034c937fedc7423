import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import { type ArchiveManifest, isNewerRelease, type Release } from '@forepeak/domain/release';

import type { PickedDocument } from '@app/services/types';
import type { AppDispatch, RootState, ThunkDependencies } from '@app/store/types';
import { createCatalogueApi } from '@app/transfer/catalogueApi';
import { runWithRetry } from '@app/transfer/retry';
import { createRetryTrigger } from '@app/transfer/retryTrigger';
import { createTaskRunner } from '@app/transfer/taskRunner';
import { getFailure, type TransferFailure } from '@app/transfer/transferError';

import { storePickedArchive } from './catalogueArchive';
import { getTransferredFile, removeLeftoverFiles } from './catalogueFiles';
import {
  CATALOGUE_META_ENTRY,
  type CatalogueMeta,
  EMPTY_META,
  isDownloadActive,
  isDownloadRunning,
} from './catalogueMeta';
import { downloadDatabase, getBytesDone } from './downloadDatabase';
import { createInstalledCatalogue } from './installedCatalogue';
import {
  selectCatalogueMeta,
  selectCatalogueProblem,
  selectInstalledRelease,
  setIsInstallingFile,
  setIsRetryScheduled,
  updateMeta,
} from './slice';

/** Every operation that changes the catalogue. Screens read the resulting state from the store. */
export interface CatalogueController {
  /** Opens the installed catalogue, removes leftover files and continues an active download. */
  loadCatalogue(): void;
  /** Asks the backend for the latest release, unless another operation is in progress. */
  checkLatestRelease(): Promise<void>;
  /** Starts, resumes or retries. It does nothing while a download is running. */
  startDownload(): void;
  /** Keeps the downloaded bytes. */
  cancelDownload(): void;
  /** Returns the installed release, or null if `confirmInstall` declined it. */
  installFile(
    pickedDocument: PickedDocument,
    confirmInstall: (manifest: ArchiveManifest) => Promise<boolean>,
  ): Promise<ArchiveManifest | null>;
  deleteCatalogue(): Promise<void>;
  /** Stops timers and transfers, and closes the database. The stored state does not change. */
  closeController(): void;
}

interface ControllerOptions {
  dispatch: AppDispatch;
  getState: () => RootState;
  dependencies: ThunkDependencies;
  onDatabaseChange: (database: CatalogueDb | null) => void;
}

export function createCatalogueController(options: ControllerOptions): CatalogueController {
  const { dispatch, getState, dependencies, onDatabaseChange } = options;
  const { services, persistence } = dependencies;
  const api = createCatalogueApi(services);
  const catalogue = createInstalledCatalogue(dispatch, dependencies, onDatabaseChange);
  const { runTask, abortTask } = createTaskRunner();
  /** Saves a second request for the manifest when a download follows a check. */
  let isReleaseChecked = false;

  const getMeta = (): CatalogueMeta => selectCatalogueMeta(getState());

  function saveMeta(changes: Partial<CatalogueMeta>): void {
    dispatch(updateMeta(changes));
    persistence.enqueueWrite(CATALOGUE_META_ENTRY, getMeta());
  }

  function saveFailure(lastError: TransferFailure, isRetryScheduled = false): void {
    dispatch(setIsRetryScheduled(isRetryScheduled));
    saveMeta({ state: 'failed', lastError });
  }

  function isInstallable(release: Release | null): release is Release {
    const installedRelease = selectInstalledRelease(getState());
    return release !== null && (!installedRelease || isNewerRelease(release, installedRelease));
  }

  /** The files are the only truth: progress events are throttled, and are not stored. */
  async function setRelease(release: Release | null): Promise<void> {
    const bytesDone = release ? await getBytesDone(services, release) : 0;
    dispatch(updateMeta({ release, bytesDone }));
  }

  /** It never rejects, because the figure is only displayed. */
  async function refreshBytesDone(): Promise<void> {
    await Promise.allSettled([setRelease(getMeta().release)]);
  }

  async function fetchRelease(signal: AbortSignal): Promise<void> {
    const release = await api.getLatestRelease(signal);
    await setRelease(isInstallable(release) ? release : null);
  }

  /** It never rejects, because the next launch tries again. */
  async function cleanUpFiles(): Promise<void> {
    if (selectCatalogueProblem(getState()) === 'unreadable') return;
    const installedRelease = selectInstalledRelease(getState());
    await Promise.allSettled([removeLeftoverFiles(services, installedRelease, getMeta().release)]);
  }

  async function attemptDownload(signal: AbortSignal): Promise<void> {
    const { release: knownRelease, bytesDone } = getMeta();
    const isComplete = knownRelease && bytesDone === getTransferredFile(knownRelease).sizeBytes;
    if (!isReleaseChecked && !isComplete) await fetchRelease(signal);
    isReleaseChecked = false;

    const { release } = getMeta();
    if (!release) return;
    signal.throwIfAborted();
    saveMeta({ release });
    await downloadDatabase(services, release, {
      signal,
      onProgress(bytesDone) {
        if (getMeta().lastError) saveMeta({ state: 'downloading', lastError: null });
        dispatch(updateMeta({ bytesDone }));
      },
      onVerify() {
        const bytesDone = getTransferredFile(release).sizeBytes;
        saveMeta({ state: 'verifying', lastError: null, bytesDone });
      },
    });
    signal.throwIfAborted();
    await catalogue.installRelease(release);
  }

  async function runDownload(signal: AbortSignal): Promise<void> {
    try {
      await runWithRetry(
        () =>
          attemptDownload(signal).catch(async error => {
            await refreshBytesDone();
            throw error;
          }),
        {
          signal,
          retryTrigger: createRetryTrigger(services.connectivity),
          getBytesDone: () => getMeta().bytesDone,
          onFailure: saveFailure,
        },
      );
    } catch (error) {
      if (!signal.aborted) saveFailure(getFailure(error));
      return;
    }
    saveMeta({ ...EMPTY_META, state: 'ready' });
    await cleanUpFiles();
  }

  async function loadCatalogue(signal: AbortSignal): Promise<void> {
    // Without the stored state a download needs a tap, and still continues from its files.
    const storedMeta = await persistence.loadValue(CATALOGUE_META_ENTRY).catch(() => null);
    const meta = storedMeta?.value ?? EMPTY_META;
    const state = isDownloadActive(meta) && meta.release ? 'downloading' : 'none';
    dispatch(updateMeta({ ...meta, state, lastError: null }));

    await catalogue.loadCatalogue();
    if (meta.release && !isInstallable(meta.release)) saveMeta(EMPTY_META);
    await refreshBytesDone();
    if (storedMeta) await cleanUpFiles();
    if (getMeta().state === 'downloading' && !signal.aborted) await runDownload(signal);
  }

  return {
    loadCatalogue: () => void runTask(loadCatalogue),

    async checkLatestRelease() {
      if (isDownloadActive(getMeta()) || getState().download.isInstallingFile) return;
      await runTask(async signal => {
        try {
          await fetchRelease(signal);
        } catch (error) {
          if (!signal.aborted) throw error;
        }
        if (signal.aborted) return;
        isReleaseChecked = true;
        saveMeta({ state: getMeta().release ? 'none' : 'ready', lastError: null });
        await cleanUpFiles();
      });
    },

    startDownload() {
      if (isDownloadRunning(getMeta())) return;
      saveMeta({ state: 'downloading', lastError: null });
      void runTask(runDownload);
    },

    cancelDownload() {
      if (!isDownloadActive(getMeta())) return;
      abortTask();
      saveMeta({ state: 'none', lastError: null });
    },

    installFile(pickedDocument, confirmInstall) {
      dispatch(setIsInstallingFile(true));
      saveMeta({ state: 'none', lastError: null });
      return runTask(async () => {
        try {
          const manifest = await storePickedArchive(services, pickedDocument);
          if (!(await confirmInstall(manifest))) return null;
          await catalogue.installRelease(manifest);
          if (!isInstallable(getMeta().release)) saveMeta(EMPTY_META);
          return manifest;
        } finally {
          await cleanUpFiles();
          dispatch(setIsInstallingFile(false));
        }
      });
    },

    deleteCatalogue() {
      saveMeta({ state: 'none', lastError: null });
      return runTask(async () => {
        await catalogue.uninstallRelease();
        isReleaseChecked = false;
        saveMeta({ state: 'none' });
        await cleanUpFiles();
      });
    },

    closeController() {
      abortTask();
      catalogue.closeCatalogue();
    },
  };
}
