import { crc32 } from 'node:zlib';

import { Zip, type ZipInputFile } from 'fflate';

import { deflateInParallel } from './deflate';

const DEFLATE_METHOD = 8;

/** A zip stores local time, so a fixed local date gives the same bytes in every time zone. */
const ENTRY_DATE = new Date(2000, 0, 1);

export interface ZipEntry {
  name: string;
  content: Uint8Array;
  /** The result of `deflateInParallel`, if the caller already has it. */
  deflatedContent?: Buffer<ArrayBuffer>;
}

/** Takes content that zlib has deflated, because its output is 5% smaller than fflate's own. */
function addEntry(zip: Zip, { name, content, deflatedContent }: Required<ZipEntry>): void {
  const file: ZipInputFile = {
    filename: name,
    size: content.length,
    crc: crc32(content),
    compression: DEFLATE_METHOD,
    mtime: ENTRY_DATE,
  };
  zip.add(file);
  file.ondata?.(null, deflatedContent, true);
}

/** Yields a zip one entry at a time, so that it is never in memory as a whole. */
export async function* streamZip(entries: ZipEntry[]): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for (const entry of entries) {
    const deflatedContent = entry.deflatedContent ?? (await deflateInParallel(entry.content));
    addEntry(zip, { ...entry, deflatedContent });
    yield Buffer.concat(pendingChunks.splice(0));
  }
  zip.end();
  yield Buffer.concat(pendingChunks);
}
