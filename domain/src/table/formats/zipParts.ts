import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { assertWithinLimit, type TableLimits } from '../limits';

export interface ZipArchive {
  /** Normalised by `normalizePartPath`. */
  paths: string[];
  /** All calls together stay within `limits.uncompressedBytes`. */
  inflateParts(paths: string[]): Map<string, Uint8Array>;
}

/** Deflate expands about 1,000 times at most, which bounds the overshoot past a declared size. */
const INPUT_CHUNK_BYTES = 8192;

/** Excel ignores the letter case of paths, and accepts backslashes. */
export function normalizePartPath(path: string): string {
  return path.toLowerCase().replace(/\\/g, '/').replace(/^\//, '');
}

/** Inflates in steps, so that an entry that exceeds its declared size fails at once. */
function inflateEntries(bytes: Uint8Array, sizes: Map<string, number>): Map<string, Uint8Array> {
  const parts = new Map<string, Uint8Array>();
  const unzip = new Unzip(file => {
    const path = normalizePartPath(file.name);
    const declaredBytes = sizes.get(path);
    if (declaredBytes === undefined || parts.has(path)) return;
    const part = new Uint8Array(declaredBytes);
    let offset = 0;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      part.set(chunk, offset);
      offset += chunk.length;
      if (isFinal) parts.set(path, part.subarray(0, offset));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const endOffset = offset + INPUT_CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }

  const missingPath = [...sizes.keys()].find(path => !parts.has(path));
  if (missingPath !== undefined) throw new Error(`zip entry ${missingPath} is missing`);
  return parts;
}

export function openZipArchive(bytes: Uint8Array, limits: TableLimits): ZipArchive {
  const declaredSizes = new Map<string, number>();
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      declaredSizes.set(normalizePartPath(name), originalSize);
      return false;
    },
  });

  let inflatedBytes = 0;
  return {
    paths: [...declaredSizes.keys()],
    inflateParts(paths) {
      const sizes = new Map(paths.map(path => [path, declaredSizes.get(path) ?? 0]));
      for (const size of sizes.values()) inflatedBytes += size;
      assertWithinLimit(limits, 'uncompressedBytes', inflatedBytes);
      return inflateEntries(bytes, sizes);
    },
  };
}
