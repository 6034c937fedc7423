import { listContents, unzip, zip } from 'react-native-zip-archive';

import type { ZipArchiver } from '@app/services/types';

export const zipArchiver: ZipArchiver = {
  // On Android, the library's own getUncompressedSize does not check that the file has entries.
  async getUncompressedSize(archivePath) {
    const entries = await listContents(archivePath);
    if (entries.length === 0) throw new Error(`${archivePath} has no zip entries`);
    return entries.reduce((totalBytes, entry) => totalBytes + entry.size, 0);
  },
  async extractArchive(archivePath, outputDirectory) {
    await unzip(archivePath, outputDirectory);
  },
  async createArchive(sourceDirectory, archivePath) {
    await zip(sourceDirectory, archivePath);
  },
};
