import type { FileSystem, FileTransfer } from '@app/services/types';

import { concatenateBytes } from './bytes';

export function createBrowserFileTransfer(fileSystem: FileSystem): FileTransfer {
  return {
    async downloadToFile({ url, headers, destinationPath, signal, onResponse, onProgress }) {
      const response = await fetch(url, { headers, signal, cache: 'no-store' });
      onResponse({ status: response.status, headers: Object.fromEntries(response.headers) });

      let receivedBytes = new Uint8Array();
      await fileSystem.writeBytes(destinationPath, receivedBytes);
      const fileStream = new WritableStream<Uint8Array>({
        async write(chunk) {
          receivedBytes = concatenateBytes(receivedBytes, chunk);
          await fileSystem.writeBytes(destinationPath, receivedBytes);
          if (!signal.aborted) onProgress(receivedBytes.length);
        },
      });
      await response.body?.pipeTo(fileStream);
    },
  };
}
