import type { ServerResponse } from 'node:http';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { Faults } from './faults';

const THROTTLED_WRITES_PER_SECOND = 20;

export type ResponseBody = AsyncIterable<Buffer> | Iterable<Buffer>;

async function* throttleBody(body: ResponseBody, bytesPerSecond: number): AsyncIterable<Buffer> {
  const sliceBytes = Math.ceil(bytesPerSecond / THROTTLED_WRITES_PER_SECOND);
  for await (const chunk of body) {
    for (let offset = 0; offset < chunk.length; offset += sliceBytes) {
      const slice = chunk.subarray(offset, offset + sliceBytes);
      await waitForTimeout((slice.length / bytesPerSecond) * 1000);
      yield slice;
    }
  }
}

/** Resolves when `chunk` has been passed to the operating system. Rejects if the client is gone. */
function writeChunk(response: ServerResponse, chunk: Buffer): Promise<void> {
  return new Promise((resolve, reject) => {
    response.write(chunk, error => (error ? reject(error) : resolve()));
  });
}

/** Sends `body` at the speed that `faults` allows, and cuts or stalls it at the exact byte. */
export async function sendBody(
  response: ServerResponse,
  body: ResponseBody,
  faults: Faults,
  onProgress: (sentBytes: number) => void,
): Promise<void> {
  const { failAfterBytes = Infinity, stallAfterBytes = Infinity, bytesPerSecond } = faults;
  const byteLimit = Math.min(failAfterBytes, stallAfterBytes);
  let sentBytes = 0;

  response.flushHeaders();
  for await (const chunk of bytesPerSecond ? throttleBody(body, bytesPerSecond) : body) {
    const allowedChunk = chunk.subarray(0, byteLimit - sentBytes);
    await writeChunk(response, allowedChunk);
    sentBytes += allowedChunk.length;
    onProgress(sentBytes);

    if (allowedChunk.length < chunk.length) {
      // Unlike destroy(), end() lets the client receive every byte that was written.
      if (byteLimit === failAfterBytes) response.socket?.end();
      return;
    }
  }
  response.end();
}
