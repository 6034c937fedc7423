import { readSheet } from 'read-excel-file/node';

/** Reads the first sheet with a library other than the one that wrote it. Empty cells are null. */
export function readWorkbookRows(bytes: Uint8Array): Promise<unknown[][]> {
  return readSheet(Buffer.from(bytes));
}
