import { once } from 'node:events';
import { appendFileSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import { finished } from 'node:stream/promises';

import type { FileTransfer } from '@app/services/types';

/** Real HTTP into a real file. As on the phone, the body is written whatever the status. */
export const nodeFileTransfer: FileTransfer = {
  async downloadToFile({ url, headers, destinationPath, signal, onResponse, onProgress }) {
    const request = http.get(url, { headers, signal, agent: false });
    const [response] = (await once(request, 'response')) as [http.IncomingMessage];
    request.on('error', error => response.destroy(error));

    let receivedBytes = 0;
    writeFileSync(destinationPath, '');
    onResponse({
      status: response.statusCode ?? 0,
      headers: response.headers as Record<string, string>,
    });
    response.on('data', (chunk: Buffer) => {
      try {
        appendFileSync(destinationPath, chunk);
      } catch (error) {
        response.destroy(error as Error);
      }
      receivedBytes += chunk.length;
      if (!signal.aborted) onProgress(receivedBytes);
    });
    await finished(response);
  },
};
