import type * as Reader from '@forepeak/domain/check/readRequisition';
import type { SourceRequisition } from '@forepeak/domain/check/types';
import { assertWithinLimit, REQUISITION_LIMITS } from '@forepeak/domain/table/limits';
import { TableError } from '@forepeak/domain/table/tableError';

import type { FileSystem, PickedDocument } from '@app/services/types';
import { discardPath } from '@app/transfer/files';

/** Loads the reader on first use, so that launch does not evaluate the spreadsheet libraries. */
async function loadReader(): Promise<typeof Reader> {
  // Evaluating and parsing block the JavaScript thread, so the spinner gets a frame first.
  await new Promise(resolve => requestAnimationFrame(resolve));
  return import('@forepeak/domain/check/readRequisition');
}

function assertReadableSize(sizeBytes: number | null): void {
  if (sizeBytes === 0) {
    throw new TableError('The file is empty. Save or download it again, then choose it here.');
  }
  assertWithinLimit(REQUISITION_LIMITS, 'fileBytes', sizeBytes ?? 0);
}

async function readDocumentBytes(
  pickedDocument: PickedDocument,
  fileSystem: FileSystem,
): Promise<Uint8Array> {
  assertReadableSize(pickedDocument.sizeBytes);
  const copyPath = await pickedDocument.copyToCache();
  try {
    // The document's provider may have reported no size.
    assertReadableSize(await fileSystem.getFileSize(copyPath));
    return await fileSystem.readBytes(copyPath);
  } finally {
    await discardPath(fileSystem, copyPath);
  }
}

export async function readPickedDocument(
  pickedDocument: PickedDocument,
  fileSystem: FileSystem,
): Promise<SourceRequisition> {
  const bytes = await readDocumentBytes(pickedDocument, fileSystem);
  return (await loadReader()).readRequisitionFile(bytes);
}

export async function readPastedText(text: string): Promise<SourceRequisition> {
  return (await loadReader()).readRequisitionText(text);
}
