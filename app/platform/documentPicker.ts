import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';

import type { DocumentPicker } from '@app/services/types';

import { convertUriToPath } from './paths';

/** An Android provider may report no name, or one that is not a valid file name. */
export const DEFAULT_FILE_NAME = 'document';

/** On iOS this moves the file, so there `uri` must be the app's own copy. */
export async function importToCache(uri: string): Promise<string> {
  // Each call copies into a new directory, and reports a failure in its result.
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') throw new Error(`Cannot copy ${uri}: ${result.copyError}`);
  return convertUriToPath(result.localUri);
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    try {
      const [{ uri, name, size }] = await pick();
      return {
        fileName: name ?? DEFAULT_FILE_NAME,
        sizeBytes: size ?? null,
        copyToCache: () => importToCache(uri),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
