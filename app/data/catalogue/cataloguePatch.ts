import { applyPatch, type ByteSource } from '@forepeak/domain/patch/applyPatch';
import { ARCHIVE_PATCH_NAME, type PatchArchive, type Release } from '@forepeak/domain/release';

import type { FileSystem } from '@app/services/types';
import { type FileDigest, runInEmptyDirectory, verifyFile } from '@app/transfer/files';

import { type ArchiveServices, extractArchive } from './catalogueArchive';
import { getDatabasePath, getStagingDirectory, storeDatabase } from './catalogueFiles';

/** `applyPatch` holds the base in memory. This is ten times a real catalogue. */
const MAX_PATCH_BASE_BYTES = 100_000_000;

export function findPatch(release: Release, base: FileDigest): PatchArchive | null {
  if (base.sizeBytes > MAX_PATCH_BASE_BYTES) return null;
  return release.patches?.find(patch => patch.baseSha256 === base.sha256) ?? null;
}

async function openByteSource(
  fileSystem: FileSystem,
  filePath: string,
  signal: AbortSignal,
): Promise<ByteSource> {
  return {
    sizeBytes: (await fileSystem.getFileSize(filePath)) ?? 0,
    async readRange(offset, length) {
      signal.throwIfAborted();
      return fileSystem.readRange(filePath, offset, length);
    },
  };
}

export interface PatchInput {
  archivePath: string;
  baseSha256: string;
  target: FileDigest;
}

/** Builds `target` beside the stored base database, which it only reads, then verifies and stores it. */
export function storePatchedDatabase(
  services: ArchiveServices,
  { archivePath, baseSha256, target }: PatchInput,
  signal: AbortSignal,
): Promise<void> {
  const { fileSystem } = services;
  return runInEmptyDirectory(fileSystem, getStagingDirectory(fileSystem), async directory => {
    await extractArchive(services, archivePath, directory);
    const targetPath = `${directory}/patched.sqlite`;
    await applyPatch(
      await openByteSource(fileSystem, getDatabasePath(fileSystem, { sha256: baseSha256 }), signal),
      await openByteSource(fileSystem, `${directory}/${ARCHIVE_PATCH_NAME}`, signal),
      async chunk => {
        signal.throwIfAborted();
        await fileSystem.appendBytes(targetPath, chunk);
      },
    );
    await verifyFile(fileSystem, targetPath, target);
    await storeDatabase(fileSystem, targetPath, target);
  });
}
