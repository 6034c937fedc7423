import Share from 'react-native-share';

import type { FileSystem, ShareSheet } from '@app/services/types';

import { convertPathToUri, splitPath } from './paths';

export function createShareSheet(fileSystem: FileSystem): ShareSheet {
  // Android's file provider covers the cache directory only.
  const copyDirectory = `${fileSystem.cacheDirectory}/share-sheet`;

  /** The copy stays, because the receiving app may read it after the sheet has closed. */
  async function copyToCache(filePath: string): Promise<string> {
    const copyPath = `${copyDirectory}/${splitPath(filePath).fileName}`;
    await fileSystem.createDirectory(copyDirectory);
    await fileSystem.removePath(copyPath);
    await fileSystem.copyFile(filePath, copyPath);
    return copyPath;
  }

  return {
    async shareFile({ filePath, mimeType }) {
      const isInCache = filePath.startsWith(`${fileSystem.cacheDirectory}/`);
      const sharedPath = isInCache ? filePath : await copyToCache(filePath);
      await Share.open({ url: convertPathToUri(sharedPath), type: mimeType, failOnCancel: false });
    },
  };
}
