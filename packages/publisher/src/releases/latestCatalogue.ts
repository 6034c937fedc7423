import path from 'node:path';

import { openCatalogueDb } from '@forepeak/domain/catalogue/catalogueDb';
import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import {
  CATALOGUE_SCHEMA_VERSION,
  LATEST_MANIFEST_FILE_NAME,
  type Release,
  RELEASE_FILES_DIRECTORY_NAME,
  releaseSchema,
} from '@forepeak/domain/release';

import { openNodeSqlConnection } from '../database/nodeSqlConnection';
import { PublishError } from '../publishError';
import { computeSha256, readOptionalFile, readOptionalJson } from './files';

/** Returns the path of the database or archive that a release refers to by `url`. */
export function getReleaseFilePath(releasesDirectory: string, url: string): string {
  return path.join(releasesDirectory, RELEASE_FILES_DIRECTORY_NAME, url);
}

/** Returns null if nothing has been published to `releasesDirectory`. */
export async function readLatestRelease(releasesDirectory: string): Promise<Release | null> {
  // An unset shell variable gives an empty path, which would mean the current directory.
  if (releasesDirectory.trim() === '') throw new PublishError('--releases-directory is empty.');
  return readOptionalJson(path.join(releasesDirectory, LATEST_MANIFEST_FILE_NAME), releaseSchema);
}

/** Returns null if the database of `release` is missing or corrupt. */
export async function readReleaseDatabase(
  releasesDirectory: string,
  release: Release,
): Promise<Buffer | null> {
  const database = await readOptionalFile(getReleaseFilePath(releasesDirectory, release.url));
  return database && computeSha256(database) === release.sha256 ? database : null;
}

/** Opens the database of the latest release. The caller closes it. */
export async function openLatestCatalogue(releasesDirectory: string): Promise<CatalogueDb> {
  const release = await readLatestRelease(releasesDirectory);
  if (!release) {
    throw new PublishError(`${releasesDirectory} has no release. Run "catalogue publish" first.`);
  }
  if (release.schemaVersion !== CATALOGUE_SCHEMA_VERSION) {
    throw new PublishError(
      `Release ${release.version} has schema version ${release.schemaVersion}, but this command ` +
        `reads version ${CATALOGUE_SCHEMA_VERSION}. Publish the item list under a new version.`,
    );
  }

  const databasePath = getReleaseFilePath(releasesDirectory, release.url);
  try {
    return await openCatalogueDb(openNodeSqlConnection(databasePath));
  } catch (cause) {
    throw new PublishError(`${databasePath} is missing or corrupt. Publish the item list again.`, {
      cause,
    });
  }
}
