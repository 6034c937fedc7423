import { Platform } from 'react-native';
import BlobUtil, { type ReactNativeBlobUtilStat } from 'react-native-blob-util';

import { catchAndLog } from '@app/log/errorLog';
import type { DirectoryEntry, FileSystem } from '@app/services/types';

import { createByteAccess } from './byteAccess';
import { convertPathToUri } from './paths';

const { fs } = BlobUtil;

/** Returns null if `operation` failed and `path` does not exist: no error code identifies that. */
async function ignoreMissingPath<Result>(
  path: string,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (await fs.exists(path)) throw error;
    return null;
  }
}

async function getFileSize(filePath: string): Promise<number | null> {
  // Checking only after a failure would reject for a file that a download has created since.
  if (!(await fs.exists(filePath))) return null;
  const stat = await ignoreMissingPath(filePath, fs.stat(filePath));
  return stat?.size ?? null;
}

async function listDirectory(directoryPath: string): Promise<DirectoryEntry[]> {
  // Contrary to the declared type, sizes are strings, and Android gives null for a deleted entry.
  const stats: (ReactNativeBlobUtilStat | null)[] =
    (await ignoreMissingPath(directoryPath, fs.lstat(directoryPath))) ?? [];
  return stats
    .filter(stat => stat !== null)
    .map(stat => ({
      name: stat.filename,
      isDirectory: stat.type === 'directory',
      sizeBytes: Number(stat.size),
    }));
}

async function createDirectory(directoryPath: string): Promise<void> {
  try {
    await fs.mkdir(directoryPath);
  } catch (error) {
    if (!(await fs.isDir(directoryPath))) throw error;
  }
}

async function appendFile(sourcePath: string, destinationPath: string): Promise<void> {
  // On iOS, the library resolves after a failed write, and when `sourcePath` does not exist.
  const sourceSize = (await fs.stat(sourcePath)).size;
  const expectedSize = sourceSize + ((await getFileSize(destinationPath)) ?? 0);
  await fs.appendFile(destinationPath, sourcePath, 'uri');
  const actualSize = (await fs.stat(destinationPath)).size;
  if (actualSize < expectedSize) {
    throw new Error(
      `Incomplete append to ${destinationPath}: expected ${expectedSize} bytes, got ${actualSize}`,
    );
  }
}

async function getFreeBytes(): Promise<number> {
  const usage = await fs.df();
  return Number(Platform.OS === 'ios' ? usage.free : usage.internal_free);
}

async function createDataDirectory(): Promise<string> {
  const isIos = Platform.OS === 'ios';
  const dataDirectory = `${isIos ? fs.dirs.LibraryDir : fs.dirs.DocumentDir}/data`;
  await createDirectory(dataDirectory);
  // On Android, the manifest turns backups off. A failure here must not prevent the launch.
  if (isIos)
    await catchAndLog('excludeFromBackup', BlobUtil.ios.excludeFromBackupKey(dataDirectory));
  return dataDirectory;
}

export async function createFileSystem(): Promise<FileSystem> {
  return {
    dataDirectory: await createDataDirectory(),
    documentDirectory: fs.dirs.DocumentDir,
    cacheDirectory: fs.dirs.CacheDir,
    getFileSize,
    listDirectory,
    createDirectory,
    async removePath(path) {
      await ignoreMissingPath(path, fs.unlink(path));
    },
    async moveFile(sourcePath, destinationPath) {
      await fs.mv(sourcePath, destinationPath);
    },
    async copyFile(sourcePath, destinationPath) {
      await fs.cp(sourcePath, destinationPath);
    },
    appendFile,
    // On iOS, a file that is not valid UTF-8 resolves without a value.
    async readText(filePath) {
      const text: unknown = await fs.readFile(filePath, 'utf8');
      if (typeof text !== 'string') throw new Error(`${filePath} is not valid UTF-8`);
      return text;
    },
    writeText: (filePath, text) => fs.writeFile(filePath, text, 'utf8'),
    ...createByteAccess(fs, fs.dirs.CacheDir),
    computeSha256: filePath => fs.hash(filePath, 'sha256'),
    getFreeBytes,
    getFileUri: convertPathToUri,
  };
}
