import { createHash } from 'node:crypto';
import { constants, existsSync, mkdirSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { TextDecoder } from 'node:util';

import type { FileSystem } from '@app/services/types';
import { copyRange } from '@dev/standIns/bytes';

/** Real files under `rootDirectory`, laid out as on Android: the data is inside the documents. */
export function createNodeFileSystem(
  rootDirectory: string,
  getFreeBytes: () => number,
): FileSystem {
  const documentDirectory = `${rootDirectory}/documents`;
  const dataDirectory = `${documentDirectory}/data`;
  const cacheDirectory = `${rootDirectory}/cache`;
  mkdirSync(dataDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  const getSize = (path: string): number | null =>
    statSync(path, { throwIfNoEntry: false })?.size ?? null;

  return {
    dataDirectory,
    documentDirectory,
    cacheDirectory,
    getFileSize: async filePath => getSize(filePath),
    async listDirectory(directoryPath) {
      if (!existsSync(directoryPath)) return [];
      const entries = await fs.readdir(directoryPath, { withFileTypes: true });
      // Neither platform sorts a listing.
      return entries.reverse().map(entry => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        sizeBytes: getSize(`${directoryPath}/${entry.name}`) ?? 0,
      }));
    },
    async createDirectory(directoryPath) {
      await fs.mkdir(directoryPath, { recursive: true });
    },
    removePath: path => fs.rm(path, { recursive: true, force: true }),
    async moveFile(sourcePath, destinationPath) {
      if (existsSync(destinationPath))
        throw new Error(`destinationPath exists: ${destinationPath}`);
      await fs.rename(sourcePath, destinationPath);
    },
    copyFile: (sourcePath, destinationPath) =>
      fs.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL),
    appendFile: async (sourcePath, destinationPath) =>
      fs.appendFile(destinationPath, await fs.readFile(sourcePath)),
    // iOS cannot read a file that is not valid UTF-8.
    readText: async filePath =>
      new TextDecoder('utf-8', { fatal: true }).decode(await fs.readFile(filePath)),
    writeText: (filePath, text) => fs.writeFile(filePath, text),
    readBytes: async filePath => new Uint8Array(await fs.readFile(filePath)),
    readRange: async (filePath, offset, length) =>
      copyRange(await fs.readFile(filePath), offset, length),
    writeBytes: (filePath, bytes) => fs.writeFile(filePath, bytes),
    appendBytes: (filePath, bytes) => fs.appendFile(filePath, bytes),
    computeSha256: async filePath =>
      createHash('sha256')
        .update(await fs.readFile(filePath))
        .digest('hex'),
    getFreeBytes: async () => getFreeBytes(),
    getFileUri: filePath => pathToFileURL(filePath).href,
  };
}
