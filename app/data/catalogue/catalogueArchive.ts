import { ARCHIVE_DATABASE_NAME, MAX_DATABASE_BYTES } from '@forepeak/domain/release';

import type { Services } from '@app/services/types';
import {
  assertFreeSpace,
  type FileDigest,
  runInEmptyDirectory,
  verifyFile,
} from '@app/transfer/files';
import { TransferError } from '@app/transfer/transferError';

import { getStagingDirectory, storeDatabase } from './catalogueFiles';

export const MAX_ARCHIVE_MANIFEST_BYTES = 10_000;

export type ArchiveServices = Pick<Services, 'fileSystem' | 'zipArchiver'>;

export function assertArchiveSize(sizeBytes: number): void {
  const maxBytes = MAX_DATABASE_BYTES + MAX_ARCHIVE_MANIFEST_BYTES;
  if (sizeBytes > maxBytes) {
    throw new TransferError('oversizedArchive', `sizeBytes ${sizeBytes} exceeds ${maxBytes}`);
  }
}

export async function extractArchive(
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
  const { fileSystem } = services;
  return runInEmptyDirectory(fileSystem, getStagingDirectory(fileSystem), async directory => {
    await extractArchive(services, archivePath, directory);
    const extractedPath = `${directory}/${ARCHIVE_DATABASE_NAME}`;
    await verifyFile(fileSystem, extractedPath, database);
    await storeDatabase(fileSystem, extractedPath, database);
  });
}
