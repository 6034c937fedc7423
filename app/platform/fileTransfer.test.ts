import { setImmediate as waitForPendingPromises } from 'node:timers/promises';

import { DeviceEventEmitter, Platform } from 'react-native';

import { blobUtilModule } from '@test/native/fakeNativeModules';

import { fileTransfer } from './fileTransfer';

/** iOS sends each event as JSON text, and Android as an object. */
function emitEvent(eventName, event) {
  DeviceEventEmitter.emit(eventName, Platform.OS === 'ios' ? JSON.stringify(event) : event);
}

function createRequest(signal) {
  return {
    url: 'https://catalogue.example.com/catalogue.zip',
    headers: { Range: 'bytes=100-' },
    destinationPath: '/segment',
    signal,
    onResponse: jest.fn(),
    onProgress: jest.fn(),
  };
}

function startDownload() {
  const controller = new AbortController();
  const request = createRequest(controller.signal);
  const result = fileTransfer.downloadToFile(request);
  const nativeArguments = blobUtilModule.fetchBlob.mock.lastCall;
  const taskId = nativeArguments[1];
  return {
    controller,
    request,
    result,
    taskId,
    completeTask: nativeArguments.at(-1),
    emitResponse: (status, headers = {}) =>
      emitEvent('ReactNativeBlobUtilState', { taskId, state: '2', status, headers }),
    emitProgress: written =>
      emitEvent('ReactNativeBlobUtilProgress', { taskId, written, total: 900 }),
  };
}

it('requests the URL with the given headers into the destination', () => {
  const { request } = startDownload();

  const [options, , method, url, headers] = blobUtilModule.fetchBlob.mock.lastCall;
  expect([options.path, method, url, headers]).toEqual([
    '/segment',
    'GET',
    request.url,
    request.headers,
  ]);
});

it('sets a native timeout that allows a second address on Android, and never expires first on iOS', () => {
  startDownload();

  const [options] = blobUtilModule.fetchBlob.mock.lastCall;
  expect(options.timeout).toBe(Platform.select({ android: 10_000, ios: 86_400_000 }));
});

it('reports the response with lower-case header names', () => {
  const download = startDownload();

  download.emitResponse(206, { 'Content-Range': 'bytes 100-999/1000' });

  expect(download.request.onResponse).toHaveBeenCalledWith({
    status: 206,
    headers: { 'content-range': 'bytes 100-999/1000' },
  });
});

it('reports a response once although Android emits it twice', () => {
  const download = startDownload();

  download.emitResponse(206);
  download.emitResponse(206);

  expect(download.request.onResponse).toHaveBeenCalledTimes(1);
});

it('ignores the response of a concurrent download', () => {
  const download = startDownload();

  startDownload().emitResponse(404);

  expect(download.request.onResponse).not.toHaveBeenCalled();
});

it.each([
  [true, 0],
  [false, Platform.OS === 'android' ? 1 : 0],
])(
  'cancels only a response whose body Android discards (file exists: %s)',
  async (hasFile, expectedCancelCount) => {
    blobUtilModule.exists.mockImplementationOnce((_path, callback) => callback(hasFile, false));
    blobUtilModule.cancelRequest.mockClear();
    const download = startDownload();

    download.emitResponse(206);
    await Promise.race([Promise.allSettled([download.result]), waitForPendingPromises()]);

    expect(blobUtilModule.cancelRequest).toHaveBeenCalledTimes(expectedCancelCount);
  },
);

it('reports the received bytes', () => {
  const download = startDownload();

  download.emitProgress(300);

  expect(download.request.onProgress.mock.calls).toEqual([[300]]);
});

it('resolves for an error status', async () => {
  const download = startDownload();

  download.emitResponse(503);
  download.completeTask(null, 'path', '/segment', { status: 503 });

  await expect(download.result).resolves.toBeUndefined();
});

it('rejects when the connection is lost', async () => {
  const message = Platform.select({
    ios: 'The network connection was lost.',
    android: 'Download interrupted.',
  });
  const download = startDownload();

  download.completeTask(message);

  await expect(download.result).rejects.toThrow(message);
});

describe('abort', () => {
  it('cancels the native task and rejects without waiting for it', async () => {
    const download = startDownload();

    download.controller.abort();

    await expect(download.result).rejects.toThrow('canceled');
    expect(blobUtilModule.cancelRequest).toHaveBeenCalledWith(download.taskId, expect.anything());
  });

  it('ignores late events', async () => {
    const download = startDownload();

    download.controller.abort();
    download.emitResponse(206);
    download.emitProgress(300);

    await expect(download.result).rejects.toThrow('canceled');
    expect(download.request.onResponse).not.toHaveBeenCalled();
    expect(download.request.onProgress).not.toHaveBeenCalled();
  });

  it('sends no request when the signal is already aborted', async () => {
    const request = createRequest(AbortSignal.abort(new Error('aborted')));

    await expect(fileTransfer.downloadToFile(request)).rejects.toThrow('aborted');
    expect(blobUtilModule.fetchBlob).not.toHaveBeenCalled();
  });
});
