import { parseDelimitedText } from '../table/delimitedText';
import { readFileContent } from '../table/fileContent';
import { matchHeading } from '../table/headings';
import { assertWithinLimit, REQUISITION_LIMITS } from '../table/limits';
import { formatRowLocation, formatRowText, listFilledTexts, type Sheet } from '../table/sheet';
import { quoteHeadings, type Table } from '../table/table';
import { assertNoItemAboveHeader } from '../table/tableChecks';
import { TableError } from '../table/tableError';
import { parseAlignedText } from './alignedText';
import { type HeaderEntry, listHeaderEntries, parseHeaderEntries } from './headerFields';
import { splitMessageRows } from './messageRows';
import { findRequisitionTables } from './requisitionTables';
import { readTableLines } from './tableLines';
import { HEADER_ROW_HINT, readTypedLines } from './typedList';
import type { ClassifiedRows, SkippedRow, SourceRequisition } from './types';

function assembleRequisition(blocks: ClassifiedRows[], sheetWarnings: string[]): SourceRequisition {
  const lines = blocks.flatMap(block => block.lines);
  const sourceWarnings = [
    ...new Set([...sheetWarnings, ...blocks.flatMap(block => block.warnings)]),
  ];
  if (lines.length === 0) {
    const hint = `Write one item a line, as in "190210 x 24", or use a table. ${HEADER_ROW_HINT}`;
    throw new TableError(`No items were found. ${sourceWarnings.pop() ?? hint}`);
  }

  const entries: HeaderEntry[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const { sheetName, otherRows } of blocks) {
    for (const row of otherRows) {
      const rowEntries = listHeaderEntries(row);
      entries.push(...rowEntries);
      if (rowEntries.length > 0) continue;
      skippedRows.push({
        sheetName,
        rowNumber: row.rowNumber,
        text: formatRowText(row),
        line: null,
      });
    }
  }
  const { header, warnings } = parseHeaderEntries(entries);
  return { header, lines, skippedRows, warnings: [...sourceWarnings, ...warnings] };
}

/** Returns those rows above a sheet's first table that hold a header value or perhaps a code. */
function readTitleRows(sheet: Sheet): ClassifiedRows {
  const tables = findRequisitionTables([sheet]);
  assertNoItemAboveHeader(sheet, tables, HEADER_ROW_HINT);
  const otherRows = sheet.rows
    .filter(row => row.rowNumber < (tables[0]?.headerRowNumber ?? Infinity))
    .filter(
      row =>
        listHeaderEntries(row).length > 0 ||
        listFilledTexts(row).some(text => /(?:\d ?){6}/.test(text)),
    );
  return { sheetName: sheet.name, lines: [], otherRows, warnings: [] };
}

function readTables(sheets: Sheet[], tables: Table[], sheetWarnings: string[]): SourceRequisition {
  const unreadSheetWarnings = sheets
    .filter(sheet => !tables.some(table => table.sheetName === sheet.name))
    .map(
      ({ name }) =>
        `No lines were read from sheet "${name}", which has no table of items and quantities.`,
    );
  return assembleRequisition(
    [...sheets.map(readTitleRows), ...tables.map(readTableLines)],
    [...sheetWarnings, ...unreadSheetWarnings],
  );
}

/** Unknown headings may name stock or prices, so the numbers below them are not taken as quantities. */
function assertNoUnknownHeader({ sheetName, lines, otherRows }: ClassifiedRows): void {
  const row = otherRows.filter(({ rowNumber }) => rowNumber < (lines[0]?.rowNumber ?? 0)).pop();
  if (!row || listHeaderEntries(row).length > 0) return;
  const headings = listFilledTexts(row).flatMap(text => text.split(/[,;|](?=\S)/));
  if (headings.length < 2 || headings.some(heading => /\d/.test(heading))) return;
  const location = formatRowLocation({ sheetName, rowNumber: row.rowNumber });
  throw new TableError(
    `${location} has no known heading for codes or descriptions among ${quoteHeadings(headings)}. ${HEADER_ROW_HINT}`,
  );
}

function readTypedSheets(sheets: Sheet[], sheetWarnings: string[]): SourceRequisition {
  const blocks = sheets.map(readTypedLines);
  blocks.forEach(assertNoUnknownHeader);
  return assembleRequisition(blocks, sheetWarnings);
}

/** Reads pasted text: a table with a header row, or one item a line. Throws `TableError`. */
export function readRequisitionText(text: string): SourceRequisition {
  assertWithinLimit(REQUISITION_LIMITS, 'fileBytes', text.length);
  const sheets = [parseDelimitedText(text, REQUISITION_LIMITS, matchHeading)];
  const tables = findRequisitionTables(sheets);
  if (tables.length > 0) return readTables(sheets, tables, []);

  const alignedSheet = parseAlignedText(text);
  if (alignedSheet) return readTables([alignedSheet], findRequisitionTables([alignedSheet]), []);
  return readTypedSheets([{ name: null, rows: splitMessageRows(text) }], []);
}

/** Reads an .xlsx, CSV, TSV or plain text file. Rejects with `TableError`. */
export async function readRequisitionFile(
  bytes: Uint8Array,
  { encoding }: { encoding?: string } = {},
): Promise<SourceRequisition> {
  const content = await readFileContent(bytes, REQUISITION_LIMITS, encoding);
  if (typeof content === 'string') return readRequisitionText(content);

  const filledSheets = content.filter(sheet => sheet.rows.length > 0);
  const sheets = filledSheets.filter(sheet => !sheet.isHidden);
  const warnings = filledSheets
    .filter(sheet => sheet.isHidden)
    .map(sheet => `No lines were read from sheet "${sheet.name}", which is hidden.`);
  const tables = findRequisitionTables(sheets);
  return tables.length > 0
    ? readTables(sheets, tables, warnings)
    : readTypedSheets(sheets, warnings);
}
