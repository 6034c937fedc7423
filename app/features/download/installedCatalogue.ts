import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import { discardPath, hasDigest } from '@app/transfer/files';
import { getFailure } from '@app/transfer/transferError';

import { findFile, getDatabasePath, storeDatabase } from './catalogueFiles';
import { INSTALLED_RELEASE_ENTRY, type InstalledRelease } from './catalogueMeta';
import type { DownloadDependencies } from './dependencies';
import { openDatabase } from './openDatabase';
import { type CatalogueProblem, clearInstalledRelease, setInstalledRelease } from './slice';

/** Owns the open database and the stored record of which release it is. */
export interface InstalledCatalogue {
  /** Opens the recorded release. It never rejects: the store gets the release or the problem. */
  loadCatalogue(): Promise<void>;
  /** Swaps in a release whose verified database is stored. After a rejection, the old one stays. */
  installRelease(release: InstalledRelease): Promise<void>;
  uninstallRelease(): Promise<void>;
  /** Closes the database for good. */
  closeCatalogue(): void;
}

interface OpenRelease {
  release: InstalledRelease;
  database: CatalogueDb;
}

export function createInstalledCatalogue(
  { store, persistence, services: { fileSystem, sqlDriver } }: DownloadDependencies,
  onDatabaseChange: (database: CatalogueDb | null) => void,
): InstalledCatalogue {
  let current: OpenRelease | null = null;
  let isVerifying = false;
  let isClosed = false;

  /** A read-only connection has nothing to lose if closing fails. */
  function closeDatabase(openRelease: OpenRelease | null): void {
    void Promise.allSettled([openRelease?.database.close()]);
  }

  function replaceCurrent(next: OpenRelease | null, problem: CatalogueProblem | null = null): void {
    if (isClosed) return closeDatabase(next);
    const previous = current;
    current = next;
    store.dispatch(next ? setInstalledRelease(next.release) : clearInstalledRelease(problem));
    onDatabaseChange(next?.database ?? null);
    closeDatabase(previous);
  }

  /** Removes the database only if its checksum fails, because a query error can be transient. */
  async function verifyCurrent(): Promise<void> {
    const checkedCatalogue = current;
    if (!checkedCatalogue || isVerifying) return;
    isVerifying = true;
    const databasePath = getDatabasePath(fileSystem, checkedCatalogue.release);
    const isIntact = await hasDigest(fileSystem, databasePath, checkedCatalogue.release).catch(
      () => true,
    );
    isVerifying = false;
    if (isIntact || current !== checkedCatalogue) return;
    replaceCurrent(null, 'damaged');
    await discardPath(fileSystem, databasePath);
  }

  async function openRelease(release: InstalledRelease): Promise<OpenRelease> {
    const databasePath = getDatabasePath(fileSystem, release);
    const database = await openDatabase(sqlDriver, databasePath, () => void verifyCurrent());
    return { release, database };
  }

  /** Returns null if no intact copy of the database exists. Only a file that fails is hashed. */
  async function openOrRecover(release: InstalledRelease): Promise<OpenRelease | null> {
    try {
      const sizeBytes = await fileSystem.getFileSize(getDatabasePath(fileSystem, release));
      if (sizeBytes === release.sizeBytes) return await openRelease(release);
    } catch {
      // The search below finds the same file again if it is intact.
    }
    const filePath = await findFile(fileSystem, fileSystem.dataDirectory, release);
    if (!filePath) return null;
    await storeDatabase(fileSystem, filePath, release);
    return openRelease(release);
  }

  async function loadRecordedRelease(): Promise<void> {
    const { status, value: release } = await persistence.loadValue(INSTALLED_RELEASE_ENTRY);
    if (!release) return replaceCurrent(null, status === 'invalid' ? 'unreadable' : null);

    const opened = await openOrRecover(release);
    if (opened) return replaceCurrent(opened);
    await persistence.writeValue(INSTALLED_RELEASE_ENTRY, null);
    replaceCurrent(null, 'damaged');
  }

  return {
    async loadCatalogue() {
      try {
        // The second attempt covers a transient read error.
        await loadRecordedRelease().catch(loadRecordedRelease);
      } catch (error) {
        const isOutdated = getFailure(error).reason === 'unsupportedSchema';
        replaceCurrent(null, isOutdated ? 'outdated' : 'unreadable');
      }
    },
    async installRelease(release) {
      const opened = await openRelease(release);
      try {
        await persistence.writeValue(INSTALLED_RELEASE_ENTRY, release);
      } catch (error) {
        closeDatabase(opened);
        throw error;
      }
      replaceCurrent(opened);
    },
    async uninstallRelease() {
      await persistence.writeValue(INSTALLED_RELEASE_ENTRY, null);
      replaceCurrent(null);
    },
    closeCatalogue() {
      isClosed = true;
      closeDatabase(current);
      current = null;
    },
  };
}
