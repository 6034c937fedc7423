import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import { catchAndLog, logError } from '@app/log/errorLog';
import type { AppThunk } from '@app/store/types';
import { hasDigest } from '@app/transfer/files';
import { getFailure } from '@app/transfer/transferError';

import { findFile, getDatabasePath, storeDatabase } from './catalogueFiles';
import { INSTALLED_RELEASE_ENTRY, type InstalledRelease } from './catalogueMeta';
import { openDatabase } from './openDatabase';
import {
  type CatalogueStatus,
  type InstalledCatalogue,
  selectCatalogueDb,
  selectInstalledRelease,
  setInstalledCatalogue,
} from './slice';

function closeDatabase(database: CatalogueDb | null): void {
  if (database) void catchAndLog('closeDatabase', database.close());
}

/** Puts `installed` in the store, and closes the previous database. */
export function replaceCatalogue(
  status: CatalogueStatus,
  installed: InstalledCatalogue | null = null,
): AppThunk {
  return (dispatch, getState) => {
    const previousDatabase = selectCatalogueDb(getState());
    dispatch(setInstalledCatalogue({ status, installed }));
    closeDatabase(previousDatabase);
  };
}

/** Removes the database only if its checksum fails, because a query error can be transient. */
function removeIfCorrupt(release: InstalledRelease): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileSystem } }) => {
    const databasePath = getDatabasePath(fileSystem, release);
    const isIntact = await hasDigest(fileSystem, databasePath, release);
    if (isIntact || selectInstalledRelease(getState()) !== release) return;
    dispatch(replaceCatalogue('corrupt'));
    await fileSystem.removePath(databasePath);
  };
}

function openRelease(release: InstalledRelease): AppThunk<Promise<InstalledCatalogue>> {
  return async (dispatch, _getState, { services: { fileSystem, sqlDriver } }) => {
    let isVerifying = false;

    async function verifyDatabase(): Promise<void> {
      if (isVerifying) return;
      isVerifying = true;
      await catchAndLog('verifyDatabase', dispatch(removeIfCorrupt(release)));
      isVerifying = false;
    }

    const databasePath = getDatabasePath(fileSystem, release);
    return { release, database: await openDatabase(sqlDriver, databasePath, verifyDatabase) };
  };
}

/** Returns null if no intact copy of the database exists. Only a file that fails is hashed. */
function openOrRecover(release: InstalledRelease): AppThunk<Promise<InstalledCatalogue | null>> {
  return async (dispatch, _getState, { services: { fileSystem } }) => {
    const sizeBytes = await fileSystem.getFileSize(getDatabasePath(fileSystem, release));
    if (sizeBytes === release.sizeBytes) {
      const installed = await catchAndLog('openDatabase', dispatch(openRelease(release)));
      if (installed) return installed;
    }
    const filePath = await findFile(fileSystem, fileSystem.dataDirectory, release);
    if (!filePath) return null;
    await storeDatabase(fileSystem, filePath, release);
    return dispatch(openRelease(release));
  };
}

/** Opens the recorded release. It never rejects: a failure becomes the catalogue's status. */
export function openInstalledCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    async function attemptOpen(): Promise<void> {
      const { status, value: release } = await persistence.loadValue(INSTALLED_RELEASE_ENTRY);
      if (!release)
        return dispatch(replaceCatalogue(status === 'invalid' ? 'unreadable' : 'absent'));

      const installed = await dispatch(openOrRecover(release));
      if (installed) return dispatch(replaceCatalogue('open', installed));
      await persistence.writeValue(INSTALLED_RELEASE_ENTRY, null);
      dispatch(replaceCatalogue('corrupt'));
    }

    try {
      // The second attempt covers a transient read error.
      await attemptOpen().catch((error: unknown) => {
        logError('openCatalogue', error);
        return attemptOpen();
      });
    } catch (error) {
      logError('openCatalogue', error);
      const isOutdated = getFailure(error).reason === 'unsupportedSchema';
      dispatch(replaceCatalogue(isOutdated ? 'outdated' : 'unreadable'));
    }
  };
}

/** Swaps in a release whose verified database is stored. After a rejection, the old one stays. */
export function installRelease(release: InstalledRelease): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    const installed = await dispatch(openRelease(release));
    try {
      await persistence.writeValue(INSTALLED_RELEASE_ENTRY, release);
    } catch (error) {
      closeDatabase(installed.database);
      throw error;
    }
    dispatch(replaceCatalogue('open', installed));
  };
}
