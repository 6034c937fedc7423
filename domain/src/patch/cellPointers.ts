// An SQLite leaf page starts with the offsets of its rows, its cell pointers. A row that moves to the
// next page changes all of them, on many pages in turn. Their differences are the rows' sizes, which
// do not change, so a patch compares those. Encoding is reversible for any bytes, not only a database.

/** The page size of a catalogue, and part of the patch format. It compresses better than the default. */
export const PAGE_SIZE_BYTES = 8192;

const TABLE_LEAF_PAGE_TYPE = 13;
const INDEX_LEAF_PAGE_TYPE = 10;
const CELL_COUNT_OFFSET = 3;
const LEAF_HEADER_BYTES = 8;
const POINTER_BYTES = 2;

function listPointerArrays(pages: Uint8Array): DataView[] {
  const pointerArrays: DataView[] = [];
  for (let offset = 0; offset + PAGE_SIZE_BYTES <= pages.length; offset += PAGE_SIZE_BYTES) {
    const page = new DataView(pages.buffer, pages.byteOffset + offset, PAGE_SIZE_BYTES);
    const isLeaf = [TABLE_LEAF_PAGE_TYPE, INDEX_LEAF_PAGE_TYPE].includes(page.getUint8(0));
    const arrayBytes = page.getUint16(CELL_COUNT_OFFSET) * POINTER_BYTES;
    if (isLeaf && LEAF_HEADER_BYTES + arrayBytes <= PAGE_SIZE_BYTES) {
      pointerArrays.push(
        new DataView(page.buffer, page.byteOffset + LEAF_HEADER_BYTES, arrayBytes),
      );
    }
  }
  return pointerArrays;
}

/** Replaces each cell pointer in `pages` with its difference from the previous one, modulo 65,536. */
export function encodeCellPointers(pages: Uint8Array): void {
  for (const pointers of listPointerArrays(pages)) {
    let previousPointer = 0;
    for (let offset = 0; offset < pointers.byteLength; offset += POINTER_BYTES) {
      const pointer = pointers.getUint16(offset);
      pointers.setUint16(offset, previousPointer - pointer);
      previousPointer = pointer;
    }
  }
}

/** Reverses `encodeCellPointers`, also in place. */
export function decodeCellPointers(pages: Uint8Array): void {
  for (const pointers of listPointerArrays(pages)) {
    let previousPointer = 0;
    for (let offset = 0; offset < pointers.byteLength; offset += POINTER_BYTES) {
      pointers.setUint16(offset, previousPointer - pointers.getUint16(offset));
      previousPointer = pointers.getUint16(offset);
    }
  }
}
