import type { Release, RemoteFile } from '@forepeak/domain/release';

import type { FileSystem } from '@app/services/types';
import type { TransferServices } from '@app/transfer/catalogueApi';
import { type FileDigest, hasDigest, removeEntriesExcept } from '@app/transfer/files';
import { createResumableDownloads, type ResumableDownloads } from '@app/transfer/resumableDownload';

const DOWNLOADS_DIRECTORY_NAME = 'downloads';

export function getCatalogueDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/catalogue`;
}

/** Holds a downloaded archive or patch while it is turned into a database. */
export function getStagingDirectory(fileSystem: FileSystem): string {
  return `${getCatalogueDirectory(fileSystem)}/staging`;
}

function getDatabaseName({ sha256 }: Pick<FileDigest, 'sha256'>): string {
  return `${sha256}.sqlite`;
}

export function getDatabasePath(
  fileSystem: FileSystem,
  database: Pick<FileDigest, 'sha256'>,
): string {
  return `${getCatalogueDirectory(fileSystem)}/${getDatabaseName(database)}`;
}

export function createCatalogueDownloads(services: TransferServices): ResumableDownloads {
  const directory = `${getCatalogueDirectory(services.fileSystem)}/${DOWNLOADS_DIRECTORY_NAME}`;
  return createResumableDownloads(services, directory);
}

/** Moves a verified file to its database path. An intact file there may be open, so it stays. */
export async function storeDatabase(
  fileSystem: FileSystem,
  sourcePath: string,
  database: FileDigest,
): Promise<void> {
  const databasePath = getDatabasePath(fileSystem, database);
  if (await hasDigest(fileSystem, databasePath, database)) return;
  await fileSystem.createDirectory(getCatalogueDirectory(fileSystem));
  await fileSystem.removePath(databasePath);
  await fileSystem.moveFile(sourcePath, databasePath);
}

/** Searches `directory` and its subdirectories for a file with the given content. */
export async function findFile(
  fileSystem: FileSystem,
  directory: string,
  expected: FileDigest,
): Promise<string | null> {
  for (const { name, isDirectory, sizeBytes } of await fileSystem.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (isDirectory) {
      const filePath = await findFile(fileSystem, path, expected);
      if (filePath) return filePath;
    } else if (sizeBytes === expected.sizeBytes && (await hasDigest(fileSystem, path, expected))) {
      return path;
    }
  }
  return null;
}

/** Keeps only the installed database and the database and download of `pendingRelease`. */
export async function removeStaleFiles(
  services: TransferServices,
  installedDatabase: FileDigest | null,
  pendingRelease: Release | null,
  pendingFile: RemoteFile | null,
): Promise<void> {
  const { fileSystem } = services;
  const keptDatabases = [installedDatabase, pendingRelease].filter(database => database !== null);
  const keptNames = keptDatabases.map(getDatabaseName);
  if (pendingFile) {
    keptNames.push(DOWNLOADS_DIRECTORY_NAME);
    await createCatalogueDownloads(services).removeDownloadsExcept([pendingFile]);
  }
  await removeEntriesExcept(fileSystem, getCatalogueDirectory(fileSystem), keptNames);
}
