import Share from 'react-native-share';

import type { FileSystem, ShareSheet } from '@app/services/types';

import { convertPathToUri, splitPath } from './paths';

export function createShareSheet(fileSystem: FileSystem): ShareSheet {
  // Android's file provider covers the cache directory only.
  const copyDirectory = `${fileSystem.cacheDirectory}/share-sheet`;

  return {
    async shareFile({ filePath, mimeType }) {
      // The copy stays, because the receiving app may read it after the sheet has closed.
      const copyPath = `${copyDirectory}/${splitPath(filePath).fileName}`;
      await fileSystem.createDirectory(copyDirectory);
      await fileSystem.removePath(copyPath);
      await fileSystem.copyFile(filePath, copyPath);
      await Share.open({ url: convertPathToUri(copyPath), type: mimeType, failOnCancel: false });
    },
  };
}
