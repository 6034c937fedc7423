import { Linking, Platform } from 'react-native';
import { nanoid } from '@reduxjs/toolkit';

import { catchAndLog } from '@app/log/errorLog';
import type { FileSystem, OpenedDocuments } from '@app/services/types';

import { DEFAULT_FILE_NAME, importToCache } from './documentPicker';
import { convertUriToPath, splitPath } from './paths';

/** On Android, a `file:` URI would let another app name this app's private files. */
const DOCUMENT_SCHEME = Platform.OS === 'ios' ? 'file://' : 'content://';

export function createOpenedDocuments(fileSystem: FileSystem): OpenedDocuments {
  let isLaunchUriRead = false;

  /** iOS copies a mail's attachment to the app's inbox, but opens a document of Files in place. */
  async function copyToCache(uri: string): Promise<string> {
    if (Platform.OS !== 'ios') return importToCache(uri);
    const sourcePath = convertUriToPath(uri);
    // The URI's path starts with /private, which the directory's may lack.
    if (sourcePath.includes(`${fileSystem.documentDirectory}/Inbox/`)) return importToCache(uri);
    const copyPath = `${fileSystem.cacheDirectory}/${nanoid()}`;
    await fileSystem.copyFile(sourcePath, copyPath);
    return copyPath;
  }

  return {
    subscribe(listener) {
      function handleUri(uri: string | null | undefined): void {
        if (!uri?.startsWith(DOCUMENT_SCHEME)) return;
        listener({
          // An Android URI need not contain the document's name.
          fileName:
            Platform.OS === 'ios' ? splitPath(convertUriToPath(uri)).fileName : DEFAULT_FILE_NAME,
          sizeBytes: null,
          copyToCache: () => copyToCache(uri),
        });
      }

      if (!isLaunchUriRead)
        void catchAndLog('getInitialUrl', Linking.getInitialURL().then(handleUri));
      isLaunchUriRead = true;
      const subscription = Linking.addEventListener('url', ({ url }) => handleUri(url));
      return () => subscription.remove();
    },
  };
}
