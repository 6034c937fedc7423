import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import type { ArchiveManifest, Release } from '@forepeak/domain/release';

import type { PickedDocument } from '@app/services/types';
import { createCatalogueApi } from '@app/transfer/catalogueApi';
import { type RetryTrigger, runWithRetry } from '@app/transfer/retry';
import { createTaskRunner } from '@app/transfer/taskRunner';
import { getFailure, type TransferFailure } from '@app/transfer/transferError';

import { storePickedArchive } from './catalogueArchive';
import { removeLeftoverFiles } from './catalogueFiles';
import {
  CATALOGUE_META_ENTRY,
  EMPTY_META,
  getTransferredFile,
  hasAllBytes,
  isDownloadActive,
  isDownloadRunning,
} from './catalogueMeta';
import type { DownloadDependencies } from './dependencies';
import { downloadDatabase } from './downloadDatabase';
import { createInstalledCatalogue } from './installedCatalogue';
import { createMetaStore } from './metaStore';
import {
  selectCatalogueProblem,
  selectInstalledRelease,
  selectIsInstallingFile,
  setIsInstallingFile,
  setIsRetryScheduled,
  updateMeta,
} from './slice';

/** Every operation that changes the catalogue. Screens read the resulting state from the store. */
export interface CatalogueController {
  /** Opens the installed catalogue, removes leftover files and continues an active download. */
  loadCatalogue(): void;
  /** Asks the backend for the latest release, unless a download or an install is in progress. */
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
  retryTrigger: RetryTrigger;
  onDatabaseChange: (database: CatalogueDb | null) => void;
}

export function createCatalogueController(
  dependencies: DownloadDependencies,
  { retryTrigger, onDatabaseChange }: ControllerOptions,
): CatalogueController {
  const { services, persistence } = dependencies;
  const { dispatch, getState } = dependencies.store;
  const api = createCatalogueApi(services);
  const catalogue = createInstalledCatalogue(dependencies, onDatabaseChange);
  const { getMeta, saveMeta, setRelease, refreshRelease } = createMetaStore(dependencies);
  const { runTask, abortTask } = createTaskRunner();
  /** One request for the release serves a check, the download after it and its automatic retries. */
  let isReleaseFetched = false;

  function saveFailure(lastError: TransferFailure, isRetryScheduled = false): void {
    dispatch(setIsRetryScheduled(isRetryScheduled));
    saveMeta({ state: 'failed', lastError });
  }

  function stopDownload(): void {
    abortTask();
    saveMeta({ state: 'none', lastError: null });
  }

  async function fetchRelease(signal: AbortSignal): Promise<void> {
    await setRelease(await api.getLatestRelease(signal));
    isReleaseFetched = true;
    signal.throwIfAborted();
  }

  /** It never rejects, because the next launch tries again. */
  async function cleanUpFiles(): Promise<void> {
    const problem = selectCatalogueProblem(getState());
    if (problem === 'unreadable' || problem === 'outdated') return;
    const installedRelease = selectInstalledRelease(getState());
    await Promise.allSettled([removeLeftoverFiles(services, installedRelease, getMeta().release)]);
  }

  async function downloadAndInstall(release: Release, signal: AbortSignal): Promise<void> {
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

  async function attemptDownload(signal: AbortSignal): Promise<void> {
    try {
      // A complete download is installed without the network.
      const canSkipFetch = getMeta().release && (isReleaseFetched || hasAllBytes(getMeta()));
      if (!canSkipFetch) await fetchRelease(signal);
      const { release } = getMeta();
      if (release) await downloadAndInstall(release, signal);
    } catch (error) {
      await refreshRelease();
      throw error;
    }
  }

  async function runDownload(signal: AbortSignal): Promise<void> {
    try {
      await runWithRetry(() => attemptDownload(signal), {
        signal,
        retryTrigger,
        getBytesDone: () => getMeta().bytesDone,
        onFailure: saveFailure,
      });
      saveMeta({ ...EMPTY_META, state: 'ready' });
      await cleanUpFiles();
    } catch (error) {
      if (!signal.aborted) saveFailure(getFailure(error));
    }
    isReleaseFetched = false;
  }

  async function loadCatalogue(signal: AbortSignal): Promise<void> {
    // If this read fails, a download needs a tap, and still continues from its files.
    const storedMeta = await persistence.loadValue(CATALOGUE_META_ENTRY).catch(() => null);
    const meta = storedMeta?.value ?? EMPTY_META;
    const state = meta.release && isDownloadActive(meta) ? 'downloading' : 'none';
    dispatch(updateMeta({ ...meta, state, lastError: null }));

    await catalogue.loadCatalogue();
    await refreshRelease();
    // The app was killed after the swap and before the write of the final state.
    if (meta.release && !getMeta().release) saveMeta(EMPTY_META);
    if (storedMeta) await cleanUpFiles();
    if (getMeta().state === 'downloading' && !signal.aborted) await runDownload(signal);
  }

  async function checkLatestRelease(signal: AbortSignal): Promise<void> {
    try {
      await fetchRelease(signal);
      saveMeta({ state: getMeta().release ? 'none' : 'ready', lastError: null });
      await cleanUpFiles();
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  }

  return {
    loadCatalogue: () => void runTask(loadCatalogue),

    async checkLatestRelease() {
      if (isDownloadActive(getMeta()) || selectIsInstallingFile(getState())) return;
      await runTask(checkLatestRelease);
    },

    startDownload() {
      if (isDownloadRunning(getMeta())) return;
      // Only another release can end this failure, so the complete files must not skip the request.
      if (getMeta().lastError?.reason === 'unsupportedSchema') saveMeta({ bytesDone: 0 });
      saveMeta({ state: 'downloading', lastError: null });
      void runTask(runDownload);
    },

    cancelDownload() {
      if (isDownloadActive(getMeta())) stopDownload();
    },

    installFile(pickedDocument, confirmInstall) {
      stopDownload();
      dispatch(setIsInstallingFile(true));
      return runTask(async () => {
        try {
          const manifest = await storePickedArchive(services, pickedDocument);
          if (!(await confirmInstall(manifest))) return null;
          // The image archives belong to the database, so a reinstall of the same one keeps them.
          const previous = selectInstalledRelease(getState());
          const isSameDatabase = previous?.sha256 === manifest.sha256;
          await catalogue.installRelease(isSameDatabase ? { ...previous, ...manifest } : manifest);
          await refreshRelease();
          return manifest;
        } finally {
          await cleanUpFiles();
          dispatch(setIsInstallingFile(false));
        }
      });
    },

    deleteCatalogue() {
      stopDownload();
      return runTask(async () => {
        await catalogue.uninstallRelease();
        await cleanUpFiles();
      });
    },

    closeController() {
      abortTask();
      catalogue.closeCatalogue();
    },
  };
}
