import type { TransferRequest } from '@app/services/types';

import { sendRequest } from './sendRequest';
import { getFailure } from './transferError';

const OK_RESPONSE = { status: 200, headers: {} };

/** Starts a request on a transfer that ends only when it is aborted. */
function startRequest(signal?: AbortSignal) {
  let transfer!: TransferRequest;
  const downloadToFile = (request: TransferRequest) =>
    new Promise<void>((_resolve, reject) => {
      transfer = request;
      request.signal.addEventListener('abort', () => reject(new Error('canceled')));
    });
  const options = {
    url: 'https://backend.test/file',
    destinationPath: '/file',
    maxBytes: 100,
    signal,
  };
  const error = sendRequest({ downloadToFile }, options).catch(error => error);
  return { transfer, error };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startRequestWithEmptyProgress() {
  const request = startRequest();
  request.transfer.onResponse(OK_RESPONSE);
  jest.advanceTimersByTime(59_999);
  request.transfer.onProgress(0);
  return request;
}

describe.each([
  ['without a response', 30_000, startRequest],
  ['after a progress event of 0 bytes', 60_000, startRequestWithEmptyProgress],
])('%s, with a timeout of %d ms', (_title, timeoutMs, startIdleRequest) => {
  it('continues until the timeout', () => {
    const { transfer } = startIdleRequest();

    jest.advanceTimersByTime(timeoutMs - 1);

    expect(transfer.signal.aborted).toBe(false);
  });

  it('stalls at the timeout', async () => {
    const { error } = startIdleRequest();

    jest.advanceTimersByTime(timeoutMs);

    expect(getFailure(await error).reason).toBe('stalled');
  });
});

it.each([
  [404, 'application/json', { reason: 'serverRefused', status: 404 }],
  [503, 'text/html', { reason: 'serverRefused', status: 503 }],
  [200, 'TEXT/HTML; charset=utf-8', { reason: 'noConnection' }],
  [302, 'text/plain', { reason: 'noConnection' }],
  [511, 'text/plain', { reason: 'noConnection' }],
])('ends at the headers of a %d response of type %s', async (status, contentType, expected) => {
  const { transfer, error } = startRequest();

  transfer.onResponse({ status, headers: { 'content-type': contentType } });

  expect(getFailure(await error)).toEqual(expected);
});

it('ends a body that exceeds maxBytes', async () => {
  const { transfer, error } = startRequest();
  transfer.onResponse(OK_RESPONSE);

  transfer.onProgress(101);

  expect(getFailure(await error).reason).toBe('serverRefused');
});

it('rejects with the reason of the signal, and leaves no timer', async () => {
  const controller = new AbortController();
  const { error } = startRequest(controller.signal);

  controller.abort();

  expect(await error).toBe(controller.signal.reason);
  expect(jest.getTimerCount()).toBe(0);
});
