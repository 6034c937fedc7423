import { unzipSync, type Zippable, zipSync } from 'fflate';

import type { FileSystem, ZipArchiver } from '@app/services/types';

/** As on the phone, it rejects an archive without entries and an entry outside the directory. */
export function createZipArchiver(fileSystem: FileSystem): ZipArchiver {
  /** A subdirectory gets an entry of its own, as on Android. */
  async function readDirectory(directory: string): Promise<Zippable> {
    const entries: Zippable = {};
    for (const { name, isDirectory } of await fileSystem.listDirectory(directory)) {
      const path = `${directory}/${name}`;
      entries[name] = isDirectory ? await readDirectory(path) : await fileSystem.readBytes(path);
    }
    return entries;
  }

  return {
    async createArchive(sourceDirectory, archivePath) {
      if ((await fileSystem.getFileSize(archivePath)) !== null) {
        throw new Error(`archivePath exists: ${archivePath}`);
      }
      await fileSystem.writeBytes(archivePath, zipSync(await readDirectory(sourceDirectory)));
    },
    async getUncompressedSize(archivePath) {
      const entrySizes: number[] = [];
      unzipSync(await fileSystem.readBytes(archivePath), {
        filter(entry) {
          entrySizes.push(entry.originalSize);
          return false;
        },
      });
      if (entrySizes.length === 0) throw new Error(`${archivePath} has no entries`);
      return entrySizes.reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes);
    },
    async extractArchive(archivePath, outputDirectory) {
      const entries = unzipSync(await fileSystem.readBytes(archivePath));
      for (const [entryName, bytes] of Object.entries(entries)) {
        const parentNames = entryName.split('/').slice(0, -1);
        if (parentNames.includes('..')) {
          throw new Error(`entry ${entryName} is outside outputDirectory ${outputDirectory}`);
        }
        if (parentNames.length > 0) {
          await fileSystem.createDirectory([outputDirectory, ...parentNames].join('/'));
        }
        if (!entryName.endsWith('/')) {
          await fileSystem.writeBytes(`${outputDirectory}/${entryName}`, bytes);
        }
      }
    },
  };
}
