import { decodeCellPointers, encodeCellPointers, PAGE_SIZE_BYTES } from './cellPointers';
import { readTargetRanges } from './fossilDelta';

/** Whole pages, and few enough to convert to or from base64 within one frame without a JIT. */
export const PATCH_CHUNK_BYTES = 8 * PAGE_SIZE_BYTES;

export interface ByteSource {
  sizeBytes: number;
  /** The range is never empty, and never extends past `sizeBytes`. */
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

async function readInChunks(
  source: ByteSource,
  transformChunk?: (chunk: Uint8Array) => void,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(source.sizeBytes);
  for (let offset = 0; offset < bytes.length; offset += PATCH_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + PATCH_CHUNK_BYTES);
    chunk.set(await source.readRange(offset, chunk.length));
    transformChunk?.(chunk);
  }
  return bytes;
}

/** Copies `ranges` into new chunks. Only the last is shorter than `PATCH_CHUNK_BYTES`. */
function* copyIntoChunks(ranges: Iterable<Uint8Array>): Generator<Uint8Array> {
  let chunk = new Uint8Array(PATCH_CHUNK_BYTES);
  let chunkLength = 0;
  for (const range of ranges) {
    let offset = 0;
    while (offset < range.length) {
      const part = range.subarray(offset, offset + PATCH_CHUNK_BYTES - chunkLength);
      chunk.set(part, chunkLength);
      chunkLength += part.length;
      offset += part.length;
      if (chunkLength === PATCH_CHUNK_BYTES) {
        yield chunk;
        chunk = new Uint8Array(PATCH_CHUNK_BYTES);
        chunkLength = 0;
      }
    }
  }
  if (chunkLength > 0) yield chunk.subarray(0, chunkLength);
}

/**
 * Passes the database that `patch` makes of `base` to `appendChunk`, in order. It processes at most
 * `PATCH_CHUNK_BYTES` between two callbacks, so it never blocks for long, and a callback that
 * rejects cancels it. It holds `base` and `patch` in memory, but not the target.
 *
 * Rejects with `PatchError`. A wrong base can also give a wrong target without an error, so the
 * caller must verify the target's sha256.
 */
export async function applyPatch(
  base: ByteSource,
  patch: ByteSource,
  appendChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const encodedBase = await readInChunks(base, encodeCellPointers);
  const delta = await readInChunks(patch);
  for (const chunk of copyIntoChunks(readTargetRanges(encodedBase, delta))) {
    decodeCellPointers(chunk);
    await appendChunk(chunk);
  }
}
