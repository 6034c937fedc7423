import {
  ARCHIVE_DATABASE_NAME,
  ARCHIVE_MANIFEST_NAME,
  type ArchiveManifest,
  archiveManifestSchema,
  MAX_DATABASE_BYTES,
} from '@forepeak/domain/release';

import { catchAndLog, logError } from '@app/log/errorLog';
import type { FileSystem, PickedDocument, Services } from '@app/services/types';
import { assertSupportedSchema } from '@app/transfer/catalogueApi';
import { assertFreeSpace, discardPath, type FileDigest, verifyFile } from '@app/transfer/files';
import { getFailure, TransferError } from '@app/transfer/transferError';

import { getCatalogueDirectory, storeDatabase } from './catalogueFiles';

const MAX_ARCHIVE_MANIFEST_BYTES = 10_000;

type ArchiveServices = Pick<Services, 'fileSystem' | 'zipArchiver'>;

function assertArchiveSize(sizeBytes: number): void {
  const maxBytes = MAX_DATABASE_BYTES + MAX_ARCHIVE_MANIFEST_BYTES;
  if (sizeBytes > maxBytes) {
    throw new TransferError('oversizedArchive', `sizeBytes ${sizeBytes} exceeds ${maxBytes}`);
  }
}

/** Runs `operation` with an empty directory, and removes the directory afterwards. */
async function runInStagingDirectory<Result>(
  fileSystem: FileSystem,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${getCatalogueDirectory(fileSystem)}/staging`;
  await fileSystem.removePath(directory);
  await fileSystem.createDirectory(directory);
  try {
    return await operation(directory);
  } finally {
    await discardPath(fileSystem, directory);
  }
}

async function extractArchive(
  { fileSystem, zipArchiver }: ArchiveServices,
  archivePath: string,
  outputDirectory: string,
): Promise<void> {
  const uncompressedBytes = await zipArchiver.getUncompressedSize(archivePath);
  assertArchiveSize(uncompressedBytes);
  await assertFreeSpace(fileSystem, uncompressedBytes);
  await zipArchiver.extractArchive(archivePath, outputDirectory);
}

/** Extracts a downloaded archive, verifies its database and stores it. */
export function storeDownloadedArchive(
  services: ArchiveServices,
  archivePath: string,
  database: FileDigest,
): Promise<void> {
  return runInStagingDirectory(services.fileSystem, async directory => {
    await extractArchive(services, archivePath, directory);
    const extractedPath = `${directory}/${ARCHIVE_DATABASE_NAME}`;
    await verifyFile(services.fileSystem, extractedPath, database);
    await storeDatabase(services.fileSystem, extractedPath, database);
  });
}

async function readManifest(fileSystem: FileSystem, filePath: string): Promise<ArchiveManifest> {
  const sizeBytes = await fileSystem.getFileSize(filePath);
  if (!sizeBytes || sizeBytes > MAX_ARCHIVE_MANIFEST_BYTES) {
    throw new TransferError('invalidArchive', `${filePath} has sizeBytes ${sizeBytes}`);
  }
  const text = await fileSystem.readText(filePath);
  try {
    const manifest: unknown = JSON.parse(text);
    assertSupportedSchema(manifest);
    return archiveManifestSchema.parse(manifest);
  } catch (error) {
    if (error instanceof TransferError) throw error;
    logError('parseManifest', error);
    throw new TransferError('invalidArchive', `${filePath} is invalid`);
  }
}

async function extractPickedArchive(
  services: ArchiveServices,
  { sizeBytes, copyToCache }: PickedDocument,
  outputDirectory: string,
): Promise<void> {
  const { fileSystem, zipArchiver } = services;
  if (sizeBytes === 0) throw new TransferError('invalidArchive', 'the picked file is empty');
  assertArchiveSize(sizeBytes ?? 0);
  await assertFreeSpace(fileSystem, sizeBytes ?? 0);

  const archivePath = await copyToCache();
  try {
    await extractArchive(services, archivePath, outputDirectory);
  } catch (error) {
    if (error instanceof TransferError) throw error;
    logError('extractArchive', error);
    const size = await catchAndLog('readArchive', zipArchiver.getUncompressedSize(archivePath));
    const reason = size === undefined ? 'invalidArchive' : 'corruptArchive';
    throw new TransferError(reason, 'cannot extract the picked file');
  } finally {
    await discardPath(fileSystem, archivePath);
  }
}

/** Verifies the database in a picked archive, stores it, and returns the archive's manifest. */
export function storePickedArchive(
  services: ArchiveServices,
  pickedDocument: PickedDocument,
): Promise<ArchiveManifest> {
  const { fileSystem } = services;
  return runInStagingDirectory(fileSystem, async directory => {
    await extractPickedArchive(services, pickedDocument, directory);
    const manifest = await readManifest(fileSystem, `${directory}/${ARCHIVE_MANIFEST_NAME}`);
    const extractedPath = `${directory}/${ARCHIVE_DATABASE_NAME}`;
    try {
      await verifyFile(fileSystem, extractedPath, manifest);
    } catch (error) {
      if (getFailure(error).reason !== 'checksumMismatch') throw error;
      throw new TransferError('corruptArchive', String(error));
    }
    await storeDatabase(fileSystem, extractedPath, manifest);
    return manifest;
  });
}
