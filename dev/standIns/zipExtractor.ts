import { unzipSync } from 'fflate';

import type { FileSystem, ZipExtractor } from '@app/services/types';

export function createZipExtractor(fileSystem: FileSystem): ZipExtractor {
  return {
    async getUncompressedSize(archivePath) {
      let totalBytes = 0;
      unzipSync(await fileSystem.readBytes(archivePath), {
        filter(entry) {
          totalBytes += entry.originalSize;
          return false;
        },
      });
      return totalBytes;
    },
    async extractArchive(archivePath, outputDirectory) {
      const entries = unzipSync(await fileSystem.readBytes(archivePath));
      for (const [entryName, bytes] of Object.entries(entries)) {
        const entryPath = `${outputDirectory}/${entryName}`;
        await fileSystem.createDirectory(entryPath.slice(0, entryPath.lastIndexOf('/')));
        if (!entryName.endsWith('/')) await fileSystem.writeBytes(entryPath, bytes);
      }
    },
  };
}
