import { promisify } from 'node:util';
import { constants, deflateRaw } from 'node:zlib';

/** Fixed, so that the output does not depend on the number of cores. */
const CHUNK_BYTES = 512 * 1024;
const WINDOW_BYTES = 32 * 1024;

const deflateChunk = promisify(deflateRaw);

/**
 * Returns one raw deflate stream, whose chunks are compressed in parallel on the thread pool. Each
 * chunk has the end of the previous one as its dictionary, so the split costs almost no compression.
 */
export async function deflateInParallel(content: Uint8Array): Promise<Buffer<ArrayBuffer>> {
  const chunkCount = Math.max(1, Math.ceil(content.length / CHUNK_BYTES));
  const chunks = Array.from({ length: chunkCount }, (_, index) => {
    const offset = index * CHUNK_BYTES;
    return deflateChunk(content.subarray(offset, offset + CHUNK_BYTES), {
      level: constants.Z_BEST_COMPRESSION,
      dictionary: content.subarray(Math.max(0, offset - WINDOW_BYTES), offset),
      // A sync flush ends at a byte boundary without ending the stream.
      finishFlush: index === chunkCount - 1 ? constants.Z_FINISH : constants.Z_SYNC_FLUSH,
    });
  });
  return Buffer.concat(await Promise.all(chunks));
}
