import type { RemoteFile } from '@forepeak/domain/release';

import { catchAndLog } from '@app/log/errorLog';
import type { FileSystem, PickedDocument } from '@app/services/types';

import { TransferError } from './transferError';

export type FileDigest = Pick<RemoteFile, 'sizeBytes' | 'sha256'>;

/** Rejects with `insufficientSpace` unless `requiredBytes` are free. */
export async function assertFreeSpace(
  fileSystem: FileSystem,
  requiredBytes: number,
): Promise<void> {
  const freeBytes = await fileSystem.getFreeBytes();
  if (freeBytes >= requiredBytes) return;
  throw new TransferError(
    'insufficientSpace',
    `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`,
    { shortfallBytes: requiredBytes - freeBytes },
  );
}

/** Hashes the file only if it exists and has the expected size. */
export async function hasDigest(
  fileSystem: FileSystem,
  filePath: string,
  expected: FileDigest,
): Promise<boolean> {
  return (
    (await fileSystem.getFileSize(filePath)) === expected.sizeBytes &&
    (await fileSystem.computeSha256(filePath)) === expected.sha256
  );
}

/** Rejects with `checksumMismatch`, or with `insufficientSpace` if a full disk truncated the file. */
export async function verifyFile(
  fileSystem: FileSystem,
  filePath: string,
  expected: FileDigest,
): Promise<void> {
  if (await hasDigest(fileSystem, filePath, expected)) return;

  // iOS does not report failed writes.
  const sizeBytes = (await fileSystem.getFileSize(filePath)) ?? 0;
  await assertFreeSpace(fileSystem, expected.sizeBytes - sizeBytes);
  throw new TransferError(
    'checksumMismatch',
    `${filePath} (${sizeBytes} bytes) does not have sha256 ${expected.sha256}`,
  );
}

/** Removes a path that is no longer needed. It never rejects, so it cannot replace a result. */
export async function discardPath(fileSystem: FileSystem, path: string): Promise<void> {
  await catchAndLog('removePath', fileSystem.removePath(path));
}

/** Reads a copy of the document with `readFile`, unless `assertSize` throws. */
export async function readPickedFile<Content>(
  fileSystem: FileSystem,
  pickedDocument: PickedDocument,
  assertSize: (sizeBytes: number | null) => void,
  readFile: (filePath: string) => Promise<Content>,
): Promise<Content> {
  assertSize(pickedDocument.sizeBytes);
  const copyPath = await pickedDocument.copyToCache();
  try {
    // The document's provider may have reported no size.
    assertSize(await fileSystem.getFileSize(copyPath));
    return await readFile(copyPath);
  } finally {
    await discardPath(fileSystem, copyPath);
  }
}

/** Runs `operation` with `directory` empty, and removes the directory afterwards. */
export async function runInEmptyDirectory<Result>(
  fileSystem: FileSystem,
  directory: string,
  operation: (directory: string) => Promise<Result>,
): Promise<Result> {
  await fileSystem.removePath(directory);
  await fileSystem.createDirectory(directory);
  try {
    return await operation(directory);
  } finally {
    await discardPath(fileSystem, directory);
  }
}

export async function removeEntriesExcept(
  fileSystem: FileSystem,
  directory: string,
  keptNames: string[],
): Promise<void> {
  for (const { name } of await fileSystem.listDirectory(directory)) {
    if (!keptNames.includes(name)) await fileSystem.removePath(`${directory}/${name}`);
  }
}

/** A document's copy in the cache directory. It is plain data, so it can be a route's parameter. */
export interface CachedFile {
  fileName: string;
  filePath: string;
  sizeBytes: number;
}

/** The document can be read once, because its reader removes the copy. */
export function createCachedDocument({
  fileName,
  filePath,
  sizeBytes,
}: CachedFile): PickedDocument {
  return { fileName, sizeBytes, copyToCache: async () => filePath };
}
