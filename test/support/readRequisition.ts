import { readRequisition } from '@forepeak/domain/check/readRequisition';
import {
  openRequisitionFile,
  openRequisitionText,
  type RequisitionDocument,
} from '@forepeak/domain/check/requisitionDocument';
import type { SourceRequisition } from '@forepeak/domain/check/types';
import { TableError } from '@forepeak/domain/table/tableError';

function readDocument(document: RequisitionDocument): SourceRequisition {
  const result = readRequisition(document);
  if (result.status === 'needsColumns') throw new TableError(result.reason);
  return result.source;
}

/** Throws `TableError` where the app would ask the user. */
export function readRequisitionText(text: string): SourceRequisition {
  return readDocument(openRequisitionText(text));
}

/** Rejects with `TableError` where the app would ask the user. */
export async function readRequisitionFile(bytes: Uint8Array): Promise<SourceRequisition> {
  const result = openRequisitionFile(bytes);
  if (result.status === 'needsEncoding') throw new TableError(result.reason);
  return readDocument(result.document);
}
