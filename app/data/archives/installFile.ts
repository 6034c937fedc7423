import {
  ARCHIVE_DATABASE_NAME,
  ARCHIVE_IMAGES_DIRECTORY_NAME,
  type ArchiveManifest,
} from '@forepeak/domain/release';

import type { InstalledRelease } from '@app/data/catalogue/catalogueMeta';
import { openDatabase } from '@app/data/catalogue/openDatabase';
import { selectInstalledRelease, setFileInstall } from '@app/data/catalogue/slice';
import { installDatabaseFile } from '@app/data/catalogue/thunks';
import { type CategoryKeys, queryCategoryKeys } from '@app/data/images/categoryImages';
import { type ImageImportCounts, importImages } from '@app/data/images/importImages';
import type { PickedDocument, SqlDriver } from '@app/services/types';
import type { AppThunk } from '@app/store/types';

import { runInContentDirectory } from './archiveDirectories';
import { extractPickedArchive } from './pickedArchive';

/** Resolves to whether the verified catalogue of `manifest` is to be installed. */
export type InstallConfirmation = (
  manifest: ArchiveManifest,
  installedRelease: InstalledRelease | null,
) => Promise<boolean>;

export type InstalledFile = Pick<ArchiveManifest, 'version'> & ImageImportCounts;

/** It also proves that this app can read the database. */
async function readCategoryKeys(sqlDriver: SqlDriver, filePath: string): Promise<CategoryKeys[]> {
  const database = await openDatabase(sqlDriver, filePath);
  return queryCategoryKeys(database).finally(() => database.close());
}

/**
 * Installs the catalogue and any images of an archive. Until `confirmInstall` resolves to true,
 * nothing is changed and any download continues. Returns null if it resolves to false.
 */
export function installFile(
  pickedDocument: PickedDocument,
  confirmInstall: InstallConfirmation,
): AppThunk<Promise<InstalledFile | null>> {
  return (dispatch, getState, { services }) => {
    async function installThrough(directory: string): Promise<InstalledFile | null> {
      dispatch(setFileInstall({ imagePercent: null }));
      const databasePath = `${directory}/${ARCHIVE_DATABASE_NAME}`;
      const manifest = await extractPickedArchive(services, pickedDocument, directory);
      const categories = await readCategoryKeys(services.sqlDriver, databasePath);
      if (!(await confirmInstall(manifest, selectInstalledRelease(getState())))) return null;

      // The swap is last, so that a kill cannot leave the new catalogue without its images.
      const imageCounts = await dispatch(
        importImages(`${directory}/${ARCHIVE_IMAGES_DIRECTORY_NAME}`, categories, imagePercent =>
          dispatch(setFileInstall({ imagePercent })),
        ),
      );
      await dispatch(installDatabaseFile(databasePath, manifest));
      return { version: manifest.version, ...imageCounts };
    }

    return dispatch(
      runInContentDirectory(directory =>
        installThrough(directory).finally(() => dispatch(setFileInstall(null))),
      ),
    );
  };
}
