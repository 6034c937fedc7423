import type { ReadOptions, TablePreview } from '@forepeak/domain/check/columnChoice';
import type * as Reader from '@forepeak/domain/check/readRequisition';
import type { RequisitionDocument } from '@forepeak/domain/check/requisitionDocument';
import type { EncodingPreview } from '@forepeak/domain/table/encodings';
import { assertWithinLimit, REQUISITION_LIMITS } from '@forepeak/domain/table/limits';
import { TableError } from '@forepeak/domain/table/tableError';

import type { FileSystem, PickedDocument } from '@app/services/types';
import { readPickedFile } from '@app/transfer/files';

/** A parsed file or pasted text. Its cells stay in closures, because the store would freeze each one. */
export interface OpenedSource {
  /** Null for a pasted list. */
  fileName: string | null;
  readRequisition(options: ReadOptions): Reader.ReadResult;
  previewTables(options: ReadOptions): TablePreview[];
}

/** A text file that is not UTF-8, and has no byte order mark. */
export interface EncodingQuestion {
  previews: EncodingPreview[];
  openSource(encoding: string): OpenedSource;
}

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

function createSource(
  reader: typeof Reader,
  document: RequisitionDocument,
  fileName: string | null,
): OpenedSource {
  return {
    fileName,
    readRequisition: options => reader.readRequisition(document, options),
    previewTables: options => reader.previewTables(document, options),
  };
}

export async function openPickedDocument(
  pickedDocument: PickedDocument,
  fileSystem: FileSystem,
): Promise<OpenedSource | EncodingQuestion> {
  const { fileName } = pickedDocument;
  const bytes = await readPickedFile(fileSystem, pickedDocument, assertReadableSize, path =>
    fileSystem.readBytes(path),
  );
  const reader = await loadReader();
  const result = reader.openRequisitionFile(bytes);
  if (result.status === 'opened') return createSource(reader, result.document, fileName);

  return {
    previews: result.previews,
    openSource(encoding) {
      // A preview covers only the start of the file.
      const decodedResult = reader.openRequisitionFile(bytes, encoding);
      if (decodedResult.status === 'opened')
        return createSource(reader, decodedResult.document, fileName);
      throw new TableError('Part of the file is not in this alphabet. Choose another.');
    },
  };
}

export async function openPastedText(text: string): Promise<OpenedSource> {
  const reader = await loadReader();
  return createSource(reader, reader.openRequisitionText(text), null);
}
