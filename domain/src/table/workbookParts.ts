import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { assertWithinLimit, type TableLimits } from './limits';

/** The parts that hold cell values. Pictures, drawings and comments are never inflated. */
const VALUE_PART_PATH =
  /^xl\/(?:(?:workbook|sharedStrings|styles|worksheets\/[^/]+)\.xml|_rels\/workbook\.xml\.rels)$/;

/** Deflate expands about 1,000 times at most, which bounds the overshoot past the size limit. */
const INPUT_CHUNK_BYTES = 8192;

function listValuePartPaths(bytes: Uint8Array, limits: TableLimits): string[] {
  const paths: string[] = [];
  let declaredBytes = 0;
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (VALUE_PART_PATH.test(name)) {
        paths.push(name);
        declaredBytes += originalSize;
      }
      return false;
    },
  });
  assertWithinLimit(limits, 'uncompressedBytes', declaredBytes);
  return paths;
}

/**
 * Returns the XML of a workbook's value parts by path. It counts the bytes as they are inflated,
 * because the sizes that an archive declares can be false.
 */
export function inflateValueParts(bytes: Uint8Array, limits: TableLimits): Map<string, string> {
  const expectedPaths = listValuePartPaths(bytes, limits);
  const parts = new Map<string, string>();
  let inflatedBytes = 0;

  const unzip = new Unzip(file => {
    if (!VALUE_PART_PATH.test(file.name)) return;
    const decoder = new TextDecoder();
    const textChunks: string[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      inflatedBytes += chunk.length;
      assertWithinLimit(limits, 'uncompressedBytes', inflatedBytes);
      textChunks.push(decoder.decode(chunk, { stream: !isFinal }));
      if (isFinal) parts.set(file.name, textChunks.join(''));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_BYTES) {
    const endOffset = offset + INPUT_CHUNK_BYTES;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }

  const missingPath = expectedPaths.find(path => !parts.has(path));
  if (missingPath) throw new Error(`zip entry ${missingPath} is listed but has no data`);
  return parts;
}
