import path from 'node:path';

import type { CompanyForm } from '@forepeak/domain/catalogue/types';
import { openRequisitionFile, readRequisition } from '@forepeak/domain/check/readRequisition';
import { formatPlaceholders, HEADER_FIELDS, LINE_FIELDS } from '@forepeak/domain/form/fields';
import { fillForm } from '@forepeak/domain/form/fillForm';
import { hasPageCountLimit } from '@forepeak/domain/form/formSheet';
import { readForm } from '@forepeak/domain/form/readForm';
import { assertFormFileSize } from '@forepeak/domain/form/workbookPackage';
import type { LineContent } from '@forepeak/domain/requisition/schema';
import { TableError } from '@forepeak/domain/table/tableError';

import { readLimitedFile } from '../readInputFile';
import { createExampleContent } from './exampleContent';

interface LoadedForm {
  form: CompanyForm;
  /** Sentences about what works, but perhaps not as the form's author expects. */
  warnings: string[];
}

function canImportLines(filledBytes: Uint8Array, lines: LineContent[]): boolean {
  try {
    const file = openRequisitionFile(filledBytes);
    const result = file.status === 'opened' ? readRequisition(file.document) : null;
    return (
      result?.status === 'read' &&
      result.source.lines.map(line => [line.code, line.unit, line.quantity]).join() ===
        lines.map(line => [line.itemCode, line.unitSnapshot, line.quantity]).join()
    );
  } catch (error) {
    if (error instanceof TableError) return false;
    throw error;
  }
}

/** Reads a company form, and validates it by filling it as a phone would. Throws `FormError`. */
export async function loadForm(formFile: string): Promise<LoadedForm> {
  const bytes = await readLimitedFile(formFile, assertFormFileSize);
  const content = createExampleContent();
  const filledBytes = fillForm(bytes, content).bytes;

  const { fields, lineSheet } = readForm(bytes);
  const lineFields = LINE_FIELDS.filter(field => !fields.has(field) && field !== 'line.number');
  const headerFields = HEADER_FIELDS.filter(field => !fields.has(field));
  const headerOutcome = fields.has('note')
    ? 'Such values are appended to the note.'
    : 'The app asks before it exports without such values.';
  const warnings = [
    lineFields.length > 0 &&
      `The form lacks ${formatPlaceholders(lineFields)}. Such values are appended to the description.`,
    headerFields.length > 0 &&
      `The form lacks ${formatPlaceholders(headerFields)}. ${headerOutcome}`,
    hasPageCountLimit(lineSheet) &&
      'The form is scaled to a fixed number of pages, so a long requisition prints too small. In Page Layout, set Height to Automatic.',
    !canImportLines(filledBytes, content.lines) &&
      'The filled form does not import as it was written. Head its columns "IMPA code", "Description", "Unit" and "Quantity", and delete any spare line rows.',
  ];
  return {
    form: { fileName: path.basename(formFile), bytes },
    warnings: warnings.filter(warning => warning !== false),
  };
}
