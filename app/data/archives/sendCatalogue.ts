import {
  ARCHIVE_DATABASE_NAME,
  ARCHIVE_IMAGES_DIRECTORY_NAME,
  ARCHIVE_MANIFEST_NAME,
  archiveManifestSchema,
  CATALOGUE_SCHEMA_VERSION,
  getVersionSlug,
} from '@forepeak/domain/release';

import { assertArchiveSize } from '@app/data/catalogue/catalogueArchive';
import { getDatabasePath } from '@app/data/catalogue/catalogueFiles';
import type { InstalledRelease } from '@app/data/catalogue/catalogueMeta';
import { selectInstalledRelease } from '@app/data/catalogue/slice';
import { sumValues } from '@app/data/images/downloadPlan';
import type { ImageServices } from '@app/data/images/imageServices';
import { refreshImageInventory } from '@app/data/images/inventory';
import { LoggableError } from '@app/log/describeError';
import type { AppThunk } from '@app/store/types';
import { assertFreeSpace, hasDigest } from '@app/transfer/files';

import { getSentArchiveDirectory, runInContentDirectory } from './archiveDirectories';

/** The zip library takes entry names from a directory, so the files are copied into one. */
async function writeArchiveContent(
  { services: { fileSystem }, cache }: ImageServices,
  release: InstalledRelease,
  imageKeys: string[],
  directory: string,
): Promise<void> {
  const manifest = archiveManifestSchema.parse({
    ...release,
    schemaVersion: CATALOGUE_SCHEMA_VERSION,
  });
  await fileSystem.writeText(`${directory}/${ARCHIVE_MANIFEST_NAME}`, JSON.stringify(manifest));

  const databasePath = `${directory}/${ARCHIVE_DATABASE_NAME}`;
  await fileSystem.copyFile(getDatabasePath(fileSystem, release), databasePath);
  if (!(await hasDigest(fileSystem, databasePath, release))) {
    throw new LoggableError(`the installed database does not have sha256 ${release.sha256}`);
  }

  const imagesDirectory = `${directory}/${ARCHIVE_IMAGES_DIRECTORY_NAME}`;
  if (imageKeys.length > 0) await fileSystem.createDirectory(imagesDirectory);
  for (const imageKey of imageKeys) {
    await fileSystem.copyFile(cache.getFilePath(imageKey), `${imagesDirectory}/${imageKey}`);
  }
}

/** Opens the share sheet with an archive of the installed catalogue and its cached images. */
export function sendCatalogue(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, imageServices }) => {
    const { fileSystem, shareSheet, zipArchiver } = services;
    const { cache } = imageServices;
    const plans = await dispatch(refreshImageInventory());
    const release = selectInstalledRelease(getState());
    if (!release) return;

    const catalogueKeys = new Set(plans.flatMap(plan => plan.category.imageKeys));
    const imageKeys = [...catalogueKeys].filter(imageKey => cache.hasImage(imageKey));
    const contentBytes =
      release.sizeBytes + sumValues(imageKeys.map(key => cache.getImageBytes(key)));
    assertArchiveSize(contentBytes);

    const outputDirectory = getSentArchiveDirectory(fileSystem);
    const filePath = `${outputDirectory}/forepeak-${getVersionSlug(release.version)}.zip`;
    await dispatch(
      runInContentDirectory(async contentDirectory => {
        await fileSystem.removePath(outputDirectory);
        await assertFreeSpace(fileSystem, 2 * contentBytes);
        await writeArchiveContent(imageServices, release, imageKeys, contentDirectory);
        await fileSystem.createDirectory(outputDirectory);
        await zipArchiver.createArchive(contentDirectory, filePath);
      }),
    );
    await shareSheet.shareFile({ filePath, mimeType: 'application/zip' });
  };
}
