import { Zip, ZipPassThrough } from 'fflate';

import { deflateInParallel } from './deflate';

const DEFLATE_METHOD = 8;

/** A zip stores local time, so a fixed local date gives the same bytes in every time zone. */
const ENTRY_DATE = new Date(2000, 0, 1);

/** An entry that takes its content in one chunk. zlib's output is 5% smaller than fflate's own. */
class ZlibEntry extends ZipPassThrough {
  override compression = DEFLATE_METHOD;
  override mtime = ENTRY_DATE;

  constructor(
    name: string,
    private readonly deflatedContent: Buffer<ArrayBuffer>,
  ) {
    super(name);
  }

  protected override process(_content: Uint8Array, isFinal: boolean): void {
    this.ondata(null, this.deflatedContent, isFinal);
  }
}

export async function buildZip(entries: [name: string, content: Uint8Array][]): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const [name, content] of entries) {
    const entry = new ZlibEntry(name, await deflateInParallel(content));
    zip.add(entry);
    entry.push(content, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}
