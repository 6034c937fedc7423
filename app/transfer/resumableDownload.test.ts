import { createHash } from 'node:crypto';
import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';

import fc from 'fast-check';

import type { TransferRequest } from '@app/services/types';
import { createTestDevice } from '@test/support/testDevice';

import { createResumableDownloads } from './resumableDownload';
import { getFailure } from './transferError';

const CONTENT = Buffer.from(Array.from({ length: 100 }, (_value, index) => index));
const FILE = {
  url: 'file.zip',
  sizeBytes: CONTENT.length,
  sha256: createHash('sha256').update(CONTENT).digest('hex'),
};

type Responder = (request: TransferRequest, startByte: number) => void;

function sendResponse(status: number, headers: Record<string, string>, body: Buffer): Responder {
  return request => {
    request.onResponse({ status, headers });
    writeFileSync(request.destinationPath, body);
  };
}

/** Sends the first `sizeBytes` of the requested range. */
function sendRange(sizeBytes = Infinity): Responder {
  return (request, startByte) => {
    const body = CONTENT.subarray(startByte, startByte + sizeBytes);
    sendResponse(206, { 'content-range': `bytes ${startByte}-99/100` }, body)(request, startByte);
  };
}

function sendWholeFile(sizeBytes = Infinity): Responder {
  return sendResponse(200, { 'content-length': '100' }, CONTENT.subarray(0, sizeBytes));
}

function rejectAfter(respond: Responder): Responder {
  return (request, startByte) => {
    respond(request, startByte);
    throw new Error('Download interrupted.');
  };
}

function createDownload() {
  const device = createTestDevice('https://backend.test');
  const fileTransfer = { downloadToFile: jest.fn<Promise<void>, [TransferRequest]>() };
  const directory = `${device.services.fileSystem.dataDirectory}/downloads`;
  const downloads = createResumableDownloads({ ...device.services, fileTransfer }, directory);
  const startBytes: number[] = [];

  /** Returns the downloaded bytes, or the reason of the failure. */
  function runAttempt(respond: Responder) {
    fileTransfer.downloadToFile.mockImplementation(async request => {
      const startByte = Number(/\d+/.exec(request.headers.Range!));
      startBytes.push(startByte);
      respond(request, startByte);
    });
    return downloads
      .downloadFile(FILE, { signal: new AbortController().signal, onProgress: jest.fn() })
      .then(
        filePath => readFileSync(filePath),
        error => getFailure(error).reason,
      );
  }

  return { device, downloads, fileTransfer, runAttempt, startBytes };
}

it('requests each byte once for any sequence of interrupted transfers', async () => {
  const cutArbitrary = fc.record({ sizeBytes: fc.nat(12), isRejected: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(cutArbitrary, { maxLength: 8 }), async cuts => {
      const { runAttempt, startBytes } = createDownload();
      const expectedStartBytes = [0];
      for (const { sizeBytes, isRejected } of cuts) {
        await runAttempt(isRejected ? rejectAfter(sendRange(sizeBytes)) : sendRange(sizeBytes));
        expectedStartBytes.push(expectedStartBytes.at(-1)! + sizeBytes);
      }

      expect(await runAttempt(sendRange())).toEqual(CONTENT);
      expect(startBytes).toEqual(expectedStartBytes);
    }),
    { numRuns: 30 },
  );
});

it.each([
  ['an error page', 'serverRefused', 500, {}],
  [
    'a login page of the same length',
    'noConnection',
    200,
    { 'content-type': 'text/html', 'content-length': '100' },
  ],
  ['a body of another length', 'noConnection', 200, { 'content-length': '60' }],
  ['a body of unknown length', 'noConnection', 200, {}],
  ['another range', 'serverRefused', 206, { 'content-range': 'bytes 30-99/100' }],
  ['a range of another file', 'serverRefused', 206, { 'content-range': 'bytes 40-199/200' }],
])(
  'keeps %s out of the partial file, and fails with %s',
  async (_name, reason, status, headers) => {
    const { runAttempt, startBytes } = createDownload();
    await runAttempt(sendRange(40));

    expect(await runAttempt(sendResponse(status, headers, Buffer.alloc(60)))).toBe(reason);

    expect(await runAttempt(sendRange())).toEqual(CONTENT);
    expect(startBytes).toEqual([0, 40, 40]);
  },
);

it.each([
  ['with', sendWholeFile()],
  ['without', sendResponse(200, {}, CONTENT)],
])('restarts at 0 when the server sends the whole file %s its length', async (_name, respond) => {
  const { runAttempt } = createDownload();
  await runAttempt(sendRange(40));

  expect(await runAttempt(respond)).toEqual(CONTENT);
});

it.each([
  [10, 40],
  [70, 70],
])(
  'after a restart that is interrupted at %d bytes, resumes at %d',
  async (sizeBytes, expectedStartByte) => {
    const { runAttempt, startBytes } = createDownload();
    await runAttempt(sendRange(40));
    await runAttempt(sendWholeFile(sizeBytes));

    expect(await runAttempt(sendRange())).toEqual(CONTENT);
    expect(startBytes.at(-1)).toBe(expectedStartByte);
  },
);

it('ignores bytes that an ended transfer writes after the next one has begun', async () => {
  const { fileTransfer, runAttempt } = createDownload();
  await runAttempt(rejectAfter(sendRange(40)));
  const [endedRequest] = fileTransfer.downloadToFile.mock.lastCall!;

  const result = await runAttempt((request, startByte) => {
    appendFileSync(endedRequest.destinationPath, CONTENT.subarray(40, 50));
    sendRange()(request, startByte);
  });

  expect(result).toEqual(CONTENT);
});

it('resumes after an accepted response that left no file', async () => {
  const { runAttempt } = createDownload();
  const response = { status: 206, headers: { 'content-range': 'bytes 0-99/100' } };

  expect(await runAttempt(rejectAfter(request => request.onResponse(response)))).toBe(
    'noConnection',
  );
  expect(await runAttempt(sendRange())).toEqual(CONTENT);
});

it('sends no request for a complete file', async () => {
  const { runAttempt, startBytes } = createDownload();
  await runAttempt(sendRange());

  expect(await runAttempt(sendRange())).toEqual(CONTENT);
  expect(startBytes).toEqual([0]);
});

it('removes the bytes after a checksum mismatch', async () => {
  const { downloads, runAttempt } = createDownload();

  const result = await runAttempt(
    sendResponse(200, { 'content-length': '100' }, Buffer.alloc(100)),
  );

  expect(result).toBe('checksumMismatch');
  expect(await downloads.getDownloadedBytes(FILE)).toBe(0);
});

it.each([
  [59, 'insufficientSpace'],
  [60, 'noConnection'],
])(
  'with 60 bytes remaining and %d free, reports an interruption as %s',
  async (freeBytes, reason) => {
    const { device, runAttempt } = createDownload();
    device.freeBytes = freeBytes;

    expect(await runAttempt(rejectAfter(sendRange(40)))).toBe(reason);
  },
);
