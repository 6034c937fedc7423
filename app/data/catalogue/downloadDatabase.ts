import { MAX_DATABASE_BYTES, type PatchArchive, type Release } from '@forepeak/domain/release';

import { logError } from '@app/log/errorLog';
import type { Services } from '@app/services/types';
import type { TransferServices } from '@app/transfer/catalogueApi';
import { assertFreeSpace, hasDigest } from '@app/transfer/files';
import type { DownloadOptions } from '@app/transfer/resumableDownload';
import { getFailure, TransferError } from '@app/transfer/transferError';

import { storeDownloadedArchive } from './catalogueArchive';
import { createCatalogueDownloads, getDatabasePath, storeDatabase } from './catalogueFiles';
import { getFullDownload } from './catalogueMeta';
import { storePatchedDatabase } from './cataloguePatch';

const FREE_SPACE_FACTOR = 2.5;
/** The second attempt covers a transient file error, which must not cost the whole archive. */
const PATCH_ATTEMPT_COUNT = 2;
/** Object stores answer 403 for a missing file. */
const MISSING_FILE_STATUSES = [403, 404, 410];

/** Returns how many bytes of `patch`, or else of the full download, need no transfer. */
export async function getBytesDone(
  services: TransferServices,
  release: Release,
  patch: PatchArchive | null,
): Promise<number> {
  const { fileSystem } = services;
  const file = patch ?? getFullDownload(release);
  const isStored = await hasDigest(fileSystem, getDatabasePath(fileSystem, release), release);
  return isStored ? file.sizeBytes : createCatalogueDownloads(services).getDownloadedBytes(file);
}

async function downloadInFull(
  services: Services,
  release: Release,
  options: DownloadOptions,
): Promise<void> {
  const downloads = createCatalogueDownloads(services);
  const filePath = await downloads.downloadFile(getFullDownload(release), options);
  if (release.archive) await storeDownloadedArchive(services, filePath, release);
  else await storeDatabase(services.fileSystem, filePath, release);
}

/** Rejects with `unusablePatch` if `patch` is missing or corrupt, or does not yield `target`. */
async function downloadAsPatch(
  services: Services,
  target: Release,
  patch: PatchArchive,
  options: DownloadOptions,
): Promise<void> {
  const downloads = createCatalogueDownloads(services);
  const archivePath = await downloads.downloadFile(patch, options).catch((error: unknown) => {
    const { reason, status = 0 } = getFailure(error);
    const isUnusable = reason === 'checksumMismatch' || MISSING_FILE_STATUSES.includes(status);
    throw isUnusable ? new TransferError('unusablePatch', String(error)) : error;
  });

  const input = { archivePath, baseSha256: patch.baseSha256, target };
  for (let attemptCount = 0; attemptCount < PATCH_ATTEMPT_COUNT; attemptCount++) {
    try {
      return await storePatchedDatabase(services, input, options.signal);
    } catch (error) {
      options.signal.throwIfAborted();
      logError('applyPatch', error);
    }
  }
  throw new TransferError('unusablePatch', `${patch.url} does not yield sha256 ${target.sha256}`);
}

/** Makes one attempt to put the verified database of `release` at its database path. */
export async function downloadDatabase(
  services: Services,
  release: Release,
  patch: PatchArchive | null,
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
  const file = patch ?? getFullDownload(release);
  async function assertSpaceForRelease(): Promise<void> {
    const requiredBytes = Math.ceil(release.sizeBytes * FREE_SPACE_FACTOR);
    await assertFreeSpace(fileSystem, requiredBytes - (await downloads.getDownloadedBytes(file)));
  }

  await downloads.removeDownloadsExcept([file]);
  await assertSpaceForRelease();
  try {
    if (patch) await downloadAsPatch(services, release, patch, options);
    else await downloadInFull(services, release, options);
  } catch (error) {
    options.signal.throwIfAborted();
    const { reason } = getFailure(error);
    if (reason === 'checksumMismatch') await downloads.removeDownload(file);
    // A full disk can cause each of these. This reports the same shortfall as the next attempt would.
    if (['insufficientSpace', 'unusablePatch', 'unknown'].includes(reason))
      await assertSpaceForRelease();
    throw error;
  }
}
