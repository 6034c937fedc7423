import {
  ARCHIVE_DATABASE_NAME,
  ARCHIVE_MANIFEST_NAME,
  type ArchiveManifest,
  archiveManifestSchema,
} from '@forepeak/domain/release';

import {
  type ArchiveServices,
  assertArchiveSize,
  extractArchive,
  MAX_ARCHIVE_MANIFEST_BYTES,
} from '@app/data/catalogue/catalogueArchive';
import { logError } from '@app/log/errorLog';
import type { FileSystem, PickedDocument } from '@app/services/types';
import { assertSupportedSchema } from '@app/transfer/catalogueApi';
import { assertFreeSpace, discardPath, verifyFile } from '@app/transfer/files';
import { getFailure, TransferError } from '@app/transfer/transferError';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** A truncated zip has lost its list of entries, which is at the end, but not its first bytes. */
async function isZipPrefix(fileSystem: FileSystem, filePath: string): Promise<boolean> {
  const sizeBytes = (await fileSystem.getFileSize(filePath)) ?? 0;
  if (sizeBytes < ZIP_SIGNATURE.length) return true;
  const firstBytes = await fileSystem.readRange(filePath, 0, ZIP_SIGNATURE.length);
  return ZIP_SIGNATURE.every((byte, index) => firstBytes[index] === byte);
}

async function extractDocument(
  services: ArchiveServices,
  { sizeBytes, copyToCache }: PickedDocument,
  outputDirectory: string,
): Promise<void> {
  const { fileSystem } = services;
  if (sizeBytes === 0) throw new TransferError('corruptArchive', 'the picked file is empty');
  assertArchiveSize(sizeBytes ?? 0);
  await assertFreeSpace(fileSystem, sizeBytes ?? 0);

  const archivePath = await copyToCache();
  try {
    await extractArchive(services, archivePath, outputDirectory);
  } catch (error) {
    if (error instanceof TransferError) throw error;
    logError('extractArchive', error);
    const isZip = await isZipPrefix(fileSystem, archivePath);
    throw new TransferError(isZip ? 'corruptArchive' : 'invalidArchive', 'cannot extract the file');
  } finally {
    await discardPath(fileSystem, archivePath);
  }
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

/** Extracts a catalogue archive, verifies its database, and returns its manifest. */
export async function extractPickedArchive(
  services: ArchiveServices,
  pickedDocument: PickedDocument,
  outputDirectory: string,
): Promise<ArchiveManifest> {
  const { fileSystem } = services;
  await extractDocument(services, pickedDocument, outputDirectory);
  const manifest = await readManifest(fileSystem, `${outputDirectory}/${ARCHIVE_MANIFEST_NAME}`);
  try {
    await verifyFile(fileSystem, `${outputDirectory}/${ARCHIVE_DATABASE_NAME}`, manifest);
  } catch (error) {
    if (getFailure(error).reason !== 'checksumMismatch') throw error;
    throw new TransferError('corruptArchive', String(error));
  }
  return manifest;
}
