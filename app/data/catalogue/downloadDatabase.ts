import { MAX_DATABASE_BYTES, type Release } from '@forepeak/domain/release';

import type { Services } from '@app/services/types';
import type { TransferServices } from '@app/transfer/catalogueApi';
import { assertFreeSpace, hasDigest } from '@app/transfer/files';
import type { DownloadOptions } from '@app/transfer/resumableDownload';
import { getFailure, TransferError } from '@app/transfer/transferError';

import { storeDownloadedArchive } from './catalogueArchive';
import { createCatalogueDownloads, getDatabasePath, storeDatabase } from './catalogueFiles';
import { getTransferredFile } from './catalogueMeta';

const FREE_SPACE_FACTOR = 2.5;

/** Returns how many bytes of the transferred file need no download. */
export async function getBytesDone(services: TransferServices, release: Release): Promise<number> {
  const { fileSystem } = services;
  const file = getTransferredFile(release);
  const isStored = await hasDigest(fileSystem, getDatabasePath(fileSystem, release), release);
  return isStored ? file.sizeBytes : createCatalogueDownloads(services).getDownloadedBytes(file);
}

/** Makes one attempt to put the verified database of `release` at its database path. */
export async function downloadDatabase(
  services: Services,
  release: Release,
  options: DownloadOptions,
): Promise<void> {
  const { fileSystem } = services;
  if (await hasDigest(fileSystem, getDatabasePath(fileSystem, release), release)) return;
  // Only a later publisher can exceed this limit, so it requires an app update.
  if (release.sizeBytes > MAX_DATABASE_BYTES) {
    const message = `sizeBytes ${release.sizeBytes} exceeds ${MAX_DATABASE_BYTES}`;
    throw new TransferError('unsupportedSchema', message);
  }

  const downloads = createCatalogueDownloads(services);
  const file = getTransferredFile(release);
  async function assertSpaceForRelease(): Promise<void> {
    const requiredBytes = Math.ceil(release.sizeBytes * FREE_SPACE_FACTOR);
    await assertFreeSpace(fileSystem, requiredBytes - (await downloads.getDownloadedBytes(file)));
  }

  await downloads.removeDownloadsExcept([file]);
  await assertSpaceForRelease();
  try {
    const filePath = await downloads.downloadFile(file, options);
    if (release.archive) await storeDownloadedArchive(services, filePath, release);
    else await storeDatabase(fileSystem, filePath, release);
  } catch (error) {
    options.signal.throwIfAborted();
    const { reason } = getFailure(error);
    if (reason === 'checksumMismatch') await downloads.removeDownload(file);
    // Reports the same shortfall that the next attempt would.
    if (reason === 'insufficientSpace' || reason === 'unknown') await assertSpaceForRelease();
    throw error;
  }
}
