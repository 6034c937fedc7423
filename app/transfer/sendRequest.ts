import type { FileTransfer, TransferRequest, TransferResponse } from '@app/services/types';

import { type FailureReason, TransferError } from './transferError';

const CONNECT_TIMEOUT_MS = 30_000;
const STALL_TIMEOUT_MS = 60_000;

/** Proxy Authentication Required and Network Authentication Required. */
const CAPTIVE_PORTAL_STATUSES = [407, 511];

/** These replace the platforms' defaults, which name the device and offer compression. */
const FIXED_HEADERS = {
  'User-Agent': 'Forepeak',
  'Accept-Language': '*',
  'Accept-Encoding': 'identity',
};

interface RequestOptions extends Partial<TransferRequest> {
  url: string;
  destinationPath: string;
  /** A longer body ends the request. */
  maxBytes: number;
}

function assertBackendResponse(url: string, { status, headers }: TransferResponse): void {
  const contentType = headers['content-type'] ?? '';
  const message = `GET ${url} returned status ${status} with content-type "${contentType}"`;
  if (status >= 400 && !CAPTIVE_PORTAL_STATUSES.includes(status)) {
    throw new TransferError('serverRefused', message, { status });
  }
  if (status >= 300 || /^text\/html/i.test(contentType)) {
    throw new TransferError('noConnection', message);
  }
}

/**
 * Downloads a response to a file, with the connect and stall timeouts. An error page or a login
 * page ends the request at its headers, and so does an error that `onResponse` throws. Rejects with
 * a `TransferError`, or with the reason of `signal`. The body may be short even if it resolves.
 */
export async function sendRequest(
  fileTransfer: FileTransfer,
  { url, destinationPath, maxBytes, headers, signal, onResponse, onProgress }: RequestOptions,
): Promise<void> {
  signal?.throwIfAborted();
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastReceivedBytes = 0;

  function failRequest(reason: FailureReason, message: string): void {
    const error = new TransferError(reason, `GET ${url} ${message}`);
    error.receivedBytes = lastReceivedBytes;
    controller.abort(error);
  }

  function forwardAbort(): void {
    clearTimeout(timer);
    controller.abort(signal?.reason);
  }

  function restartTimeout(timeoutMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => failRequest('stalled', `was idle for ${timeoutMs} ms`), timeoutMs);
  }

  function handleResponse(response: TransferResponse): void {
    restartTimeout(STALL_TIMEOUT_MS);
    try {
      assertBackendResponse(url, response);
      onResponse?.(response);
    } catch (error) {
      controller.abort(error);
    }
  }

  function handleProgress(receivedBytes: number): void {
    restartTimeout(STALL_TIMEOUT_MS);
    lastReceivedBytes = receivedBytes;
    if (receivedBytes <= maxBytes) onProgress?.(receivedBytes);
    else failRequest('serverRefused', `exceeds ${maxBytes} bytes`);
  }

  signal?.addEventListener('abort', forwardAbort);
  restartTimeout(CONNECT_TIMEOUT_MS);
  try {
    await fileTransfer.downloadToFile({
      url,
      destinationPath,
      headers: { ...FIXED_HEADERS, ...headers },
      signal: controller.signal,
      onResponse: handleResponse,
      onProgress: handleProgress,
    });
  } catch (error) {
    // If the request was aborted, the earlier reason stays.
    failRequest('noConnection', `failed: ${String(error)}`);
  }
  clearTimeout(timer);
  signal?.removeEventListener('abort', forwardAbort);
  controller.signal.throwIfAborted();
}
