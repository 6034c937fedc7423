import type { Element } from 'domhandler';

import { formatPlaceholders, type FormField, isLineField } from './fields';
import { FormError } from './formError';
import { type FormCell, type FormSheet, readFormSheet, type SheetPart } from './formSheet';
import {
  CONTENT_TYPES_PATH,
  FILE_TYPE_HINT,
  openWorkbookPackage,
  type WorkbookPackage,
} from './workbookPackage';
import { findChild, getAttribute, listChildren } from './xml';

/** An opened form. Filling changes its elements, so it is filled only once. */
export interface Form {
  parts: WorkbookPackage;
  workbookPath: string;
  workbook: Element;
  styleSheet: Element;
  /** Undefined if the workbook has only inline strings. */
  stringTable: Element | undefined;
  sheets: FormSheet[];
  lineSheet: FormSheet;
  lineRowNumber: number;
  /** The fields that have a placeholder. */
  fields: Set<FormField>;
}

const REQUIRED_FIELDS: FormField[] = ['line.description', 'line.unit', 'line.quantity'];
/** Excel does not open a template or a workbook with macros under the extension .xlsx. */
const WORKBOOK_CONTENT_TYPE = 'spreadsheetml.sheet.main+xml';
const UNSUPPORTED_FEATURES_BY_DIRECTORY = {
  'xl/charts/': 'a chart',
  'xl/pivottables/': 'a pivot table',
  'xl/revisions/': 'tracked changes',
  '_xmlsignatures/': 'a digital signature',
};

function assertSupportedPackage(parts: WorkbookPackage): void {
  if (!parts.readText(CONTENT_TYPES_PATH).includes(WORKBOOK_CONTENT_TYPE)) {
    throw new FormError(`The form is not a plain .xlsx file. ${FILE_TYPE_HINT}`);
  }
  for (const [directory, feature] of Object.entries(UNSUPPORTED_FEATURES_BY_DIRECTORY)) {
    if (!parts.paths.some(path => path.startsWith(directory))) continue;
    throw new FormError(
      `A form cannot have ${feature}, which would be wrong once lines are added.`,
    );
  }
}

function listSheetParts(parts: WorkbookPackage, workbookPath: string): SheetPart[] {
  const relationships = parts.listRelationships(workbookPath);
  return listChildren(findChild(parts.openPart(workbookPath), 'sheets')).flatMap(sheet => {
    const sheetId = Object.entries(sheet.attribs).find(([name]) => name.endsWith(':id'))?.[1];
    const path = relationships.find(({ id, type }) => id === sheetId && type === 'worksheet')?.path;
    if (!path) return [];
    const isHidden = (sheet.attribs.state ?? 'visible') !== 'visible';
    return { name: getAttribute(sheet, 'name'), path, root: parts.openPart(path), isHidden };
  });
}

function listTemplateCells(sheet: FormSheet): FormCell[] {
  return sheet.rows.flatMap(row => row.cells.filter(cell => cell.template));
}

function findLineRow(
  sheets: FormSheet[],
  fields: Set<FormField>,
): Pick<Form, 'lineSheet' | 'lineRowNumber'> {
  const [first, ...others] = sheets.flatMap(sheet =>
    listTemplateCells(sheet)
      .filter(cell => cell.template?.fields.some(isLineField))
      .map(cell => ({ sheet, ...cell })),
  );
  const missingFields = REQUIRED_FIELDS.filter(field => !fields.has(field));
  if (!first || missingFields.length > 0) {
    throw new FormError(
      `The form lacks ${formatPlaceholders(missingFields)} in the row that is repeated for each line.`,
    );
  }
  const outlier = others.find(
    ({ sheet, rowNumber }) => sheet !== first.sheet || rowNumber !== first.rowNumber,
  );
  if (outlier) {
    throw new FormError(
      `${outlier.location}: line placeholders must all be in one row, and row ${first.rowNumber} of sheet "${first.sheet.name}" already has some.`,
    );
  }
  return { lineSheet: first.sheet, lineRowNumber: first.rowNumber };
}

/** Opens an .xlsx file and finds its placeholders. Throws `FormError`. */
export function readForm(fileBytes: Uint8Array): Form {
  const parts = openWorkbookPackage(fileBytes);
  assertSupportedPackage(parts);
  const findPath = (ownerPath: string, type: string): string =>
    parts.listRelationships(ownerPath).find(relationship => relationship.type === type)?.path ?? '';

  const workbookPath = findPath('', 'officeDocument');
  const stringTablePath = findPath(workbookPath, 'sharedStrings');
  const stringTable = parts.paths.includes(stringTablePath)
    ? parts.openPart(stringTablePath)
    : undefined;
  const sharedStrings = listChildren(stringTable, 'si');
  const sheets = listSheetParts(parts, workbookPath).map(part =>
    readFormSheet(part, sharedStrings),
  );
  const fields = new Set(
    sheets.flatMap(listTemplateCells).flatMap(cell => cell.template?.fields ?? []),
  );
  return {
    parts,
    workbookPath,
    workbook: parts.openPart(workbookPath),
    styleSheet: parts.openPart(findPath(workbookPath, 'styles')),
    stringTable,
    sheets,
    fields,
    ...findLineRow(sheets, fields),
  };
}
