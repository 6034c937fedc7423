import { parseDelimitedText } from '../table/delimitedText';
import { type EncodingPreview, previewEncodings } from '../table/encodings';
import { readFileContent } from '../table/fileContent';
import type { WorkbookContent } from '../table/formats/types';
import { matchHeading } from '../table/headings';
import { assertWithinLimit, REQUISITION_LIMITS } from '../table/limits';
import { countOccurrences } from '../table/quotedCells';
import {
  formatRowLocation,
  formatRowText,
  hasNumberCell,
  isExcludedRow,
  listFilledTexts,
  type Sheet,
} from '../table/sheet';
import type { Table } from '../table/table';
import { parseAlignedText } from './alignedText';
import { findHeadedTables, findUnknownHeaderRow, listCandidateTables } from './requisitionTables';

/** A parsed file or pasted text. */
export interface RequisitionDocument {
  /** The visible sheets that have rows. */
  sheets: Sheet[];
  tables: Table[];
  /** The text of a typed list, which is read as such unless the user chooses columns. */
  typedText: string | null;
  warnings: string[];
  formatNote?: string;
}

export type OpenResult =
  | { status: 'opened'; document: RequisitionDocument }
  | { status: 'needsEncoding'; reason: string; previews: EncodingPreview[] };

/** Without headings, two columns are an item and its quantity, as in a typed list. */
const MIN_UNHEADED_COLUMN_COUNT = 3;
const CODE_WITH_TEXT = /^\d{6} \S/;
const MIN_SENTENCE_WORD_COUNT = 3;
const TEXT_FORMAT_NOTE = 'Text cannot show hidden or struck-through rows, so every row was read.';

function createDocument(
  sheets: Sheet[],
  typedText: string | null = null,
  warnings: string[] = [],
): RequisitionDocument {
  const filledSheets = sheets.filter(sheet => sheet.rows.length > 0);
  const tables = filledSheets.flatMap(listCandidateTables);
  return { sheets: filledSheets, tables, typedText, warnings };
}

/** Recognises "Below is the list with IMPA, description, qty" above typed lines. */
function hasSentenceAsHeader({ headings, rows }: Table, text: string): boolean {
  const [firstHeading = ''] = headings;
  const words = firstHeading.split(' ');
  const startsAsSentence =
    words.length >= MIN_SENTENCE_WORD_COUNT &&
    !matchHeading(firstHeading) &&
    words.slice(-2).some(matchHeading) &&
    text.includes(`${firstHeading}, `);
  const itemRows = rows.filter(row => row.cells.some(cell => /\d/.test(cell.text)));
  const undividedRows = itemRows.filter(
    ({ cells }) => cells.length === 1 && /\D/.test(cells[0]?.text ?? ''),
  );
  return startsAsSentence || undividedRows.length * 2 > itemRows.length;
}

/** Returns whether text without known headings is a spreadsheet's cells, and not a typed list. */
function isCellGrid({ rows, delimiter }: Sheet & { delimiter: string }, text: string): boolean {
  // People type a space after a comma or semicolon, and spreadsheets do not.
  const isTyped =
    ',;'.includes(delimiter) &&
    countOccurrences(text, `${delimiter} `) * 2 > countOccurrences(text, delimiter);
  const rowLengths = rows.filter(hasNumberCell).map(row => row.cells.length);
  const wideRowCount = rowLengths.filter(length => length >= MIN_UNHEADED_COLUMN_COUNT).length;
  const dividedRowCount = rows.filter(row => row.cells.length > 1).length;
  const typedRows = rows.filter(row => CODE_WITH_TEXT.test(row.cells[0]?.text ?? ''));
  if (isTyped || typedRows.length * 2 > rowLengths.length) return false;
  if (dividedRowCount * 2 <= rowLengths.length) return false;
  if (wideRowCount > 1 && wideRowCount * 2 > rowLengths.length) return true;
  return findUnknownHeaderRow(rows) !== undefined;
}

/** A typed list is split again, so its empty cells and its lines of only delimiters count too. */
function assertTypedTextLimits(text: string): void {
  assertWithinLimit(REQUISITION_LIMITS, 'cellCount', countOccurrences(text, '\t'));
  const filledLine = /\S[^\r\n]*/g;
  for (let lineCount = 1; filledLine.test(text); lineCount++) {
    assertWithinLimit(REQUISITION_LIMITS, 'rowCount', lineCount);
  }
}

/** Parses pasted text: cells, an aligned table or a typed list. Throws `TableError`. */
export function openRequisitionText(text: string): RequisitionDocument {
  assertWithinLimit(REQUISITION_LIMITS, 'fileBytes', text.length);
  const sheet = parseDelimitedText(text, REQUISITION_LIMITS, matchHeading);
  const tables = findHeadedTables(sheet);
  const isTable =
    tables.length > 0
      ? tables.some(table => !hasSentenceAsHeader(table, text))
      : isCellGrid(sheet, text);
  if (isTable) return { ...createDocument([sheet]), formatNote: TEXT_FORMAT_NOTE };

  assertTypedTextLimits(text);
  const alignedSheet = parseAlignedText(text);
  return alignedSheet ? createDocument([alignedSheet]) : createDocument([sheet], text);
}

/** A sheet with one cell in each row has no columns to choose: its cells are typed lines. */
function openTypedSheet(sheet: Sheet, warnings: string[]): RequisitionDocument {
  assertWithinLimit(
    REQUISITION_LIMITS,
    'rowCount',
    sheet.rows[sheet.rows.length - 1]?.rowNumber ?? 0,
  );
  const lines: string[] = [];
  const rowWarnings: string[] = [];
  for (const row of sheet.rows) {
    const location = formatRowLocation({ sheetName: sheet.name, rowNumber: row.rowNumber });
    const text = formatRowText(row).replace(/\n/g, ' ');
    if (!isExcludedRow(row)) lines[row.rowNumber - 1] = text;
    else rowWarnings.push(`${location} is hidden or struck through, and was left out: ${text}`);
  }
  return createDocument([sheet], lines.join('\n'), [...warnings, ...rowWarnings]);
}

function openWorkbook({ sheets, warnings }: WorkbookContent): RequisitionDocument {
  const allWarnings = sheets
    .filter(sheet => sheet.isHidden)
    .map(sheet => `No lines were read from sheet "${sheet.name}", which is hidden.`)
    .concat(warnings);
  const [sheet, otherSheet] = sheets.filter(({ rows }) => rows.length > 0);
  return !otherSheet && sheet?.rows.every(row => listFilledTexts(row).length <= 1)
    ? openTypedSheet(sheet, allWarnings)
    : createDocument(sheets, null, allWarnings);
}

/** Parses a workbook or a text file. `encoding` is UTF-8 by default. Throws `TableError`. */
export function openRequisitionFile(bytes: Uint8Array, encoding?: string): OpenResult {
  const content = readFileContent(bytes, { limits: REQUISITION_LIMITS, encoding });
  switch (content.kind) {
    case 'undecodable':
      return { status: 'needsEncoding', reason: content.reason, previews: previewEncodings(bytes) };
    case 'text':
      return { status: 'opened', document: openRequisitionText(content.text) };
    case 'workbook':
      return { status: 'opened', document: openWorkbook(content) };
  }
}
