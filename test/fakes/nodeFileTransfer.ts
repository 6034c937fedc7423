import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import http from 'node:http';
import { setImmediate } from 'node:timers';

import type { FileTransfer, TransferRequest } from '@app/services/types';

/** A phone sends such headers unless the caller replaces them. */
const DEFAULT_HEADERS = {
  'User-Agent': 'Forepeak/1 CFNetwork/3826 Darwin/24.0.0',
  'Accept-Language': 'fil-PH',
  'Accept-Encoding': 'gzip, deflate, br',
};

function writeIgnoringFailure(filePath: string, bytes: Uint8Array, flag: 'w' | 'a'): void {
  try {
    writeFileSync(filePath, bytes, { flag });
  } catch {
    // iOS does not report a failed write.
  }
}

async function getFinalResponse(
  url: string,
  options: http.RequestOptions,
): Promise<http.IncomingMessage> {
  // After the response has arrived, an error also closes the response.
  const request = http.get(url, options).on('error', () => undefined);
  const [response] = (await once(request, 'response')) as [http.IncomingMessage];
  if (!response.headers.location) return response;
  response.destroy();
  return getFinalResponse(new URL(response.headers.location, url).href, options);
}

async function receiveFile(request: TransferRequest, socketSignal: AbortSignal): Promise<void> {
  const { url, destinationPath, signal, onResponse, onProgress } = request;
  const response = await getFinalResponse(url, {
    headers: { ...DEFAULT_HEADERS, ...request.headers },
    signal: socketSignal,
    agent: false,
  });
  const headers = response.headers as Record<string, string>;
  if (!signal.aborted) onResponse({ status: response.statusCode ?? 0, headers });

  let receivedBytes = 0;
  writeIgnoringFailure(destinationPath, new Uint8Array(), 'w');
  response.on('data', (chunk: Buffer) => {
    writeIgnoringFailure(destinationPath, chunk, 'a');
    receivedBytes += chunk.length;
    if (!signal.aborted) onProgress(headers['content-length'] ? receivedBytes : 0);
  });
  await new Promise(resolve => response.on('close', resolve));
}

/**
 * Real HTTP into a real file, with the less helpful behaviour of either platform: the body is
 * written whatever the status, a short body or a failed write resolves, a chunked response reports
 * 0 bytes, and an abort rejects before writing stops.
 */
export const nodeFileTransfer: FileTransfer = {
  async downloadToFile(request) {
    const { url, signal } = request;
    signal.throwIfAborted();
    if (url !== new URL(url).href) throw new Error(`url is not encoded: ${url}`);

    const socketController = new AbortController();
    const rejectOnAbort = once(signal, 'abort', { signal: socketController.signal }).then(() => {
      throw new Error('canceled');
    });
    try {
      await Promise.race([rejectOnAbort, receiveFile(request, socketController.signal)]);
    } finally {
      setImmediate(() => socketController.abort());
    }
  },
};
