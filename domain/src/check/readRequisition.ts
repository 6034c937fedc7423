import { assertWithinLimit, REQUISITION_LIMITS } from '../table/limits';
import {
  formatRowLocation,
  formatRowText,
  isExcludedRow,
  listFilledTexts,
  type Row,
  type Sheet,
} from '../table/sheet';
import { countRows, getCell, getFirstRowNumber, type Table } from '../table/table';
import { TableError } from '../table/tableError';
import { getChoiceError, type ReadOptions } from './columnChoice';
import { type HeaderEntry, listHeaderEntries, parseHeaderEntries } from './headerFields';
import { readMessage } from './message/readMessage';
import type { RequisitionDocument } from './requisitionDocument';
import { type ResolvedTable, resolveTables } from './requisitionTables';
import { describeUncertainColumns, hasItemColumn } from './tableColumns';
import { readTableLines } from './tableLines';
import type { ClassifiedRows, SourceRequisition } from './types';

// The app loads the whole reader on first use, through this module.
export { openRequisitionFile, openRequisitionText } from './requisitionDocument';
export { previewTables } from './tablePreview';

export type ReadResult =
  { status: 'read'; source: SourceRequisition } | { status: 'needsColumns'; reason: string };

const MAX_TITLE_ROW_COUNT = 100;

function createNoItemsError(blocks: ClassifiedRows[], warnings: string[]): TableError {
  const [skippedRow] = blocks.flatMap(block => block.skippedRows ?? []);
  const hint = 'Write one item a line, as in "190210 x 24", or use a table.';
  const cause = skippedRow
    ? `${formatRowLocation(skippedRow)} was left out: "${skippedRow.text}". ${skippedRow.line?.skipReason ?? hint}`
    : (warnings[warnings.length - 1] ?? hint);
  return new TableError(`No items were found. ${cause}`);
}

function assembleRequisition(blocks: ClassifiedRows[], sheetWarnings: string[]): SourceRequisition {
  const lines = blocks.flatMap(block => block.lines);
  const sourceWarnings = [
    ...new Set([...sheetWarnings, ...blocks.flatMap(block => block.warnings)]),
  ];
  if (lines.length === 0) throw createNoItemsError(blocks, sourceWarnings);

  const entries: HeaderEntry[] = [];
  const skippedRows = blocks.flatMap(block => block.skippedRows ?? []);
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

/** Returns those rows above a sheet's first table that hold a header value, a code or a quantity. */
function readTitleRows(sheet: Sheet, tables: ResolvedTable[]): ClassifiedRows {
  const table = tables.find(
    candidate => candidate.sheetName === sheet.name && hasItemColumn(candidate),
  );
  const isNotable = (row: Row): boolean =>
    listHeaderEntries(row).length > 0 || (table?.isSelected === true && mayBeItemRow(table, row));
  const otherRows = sheet.rows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .filter(row => !table || row.rowNumber < getFirstRowNumber(table))
    .filter(row => !isExcludedRow(row) && isNotable(row));
  return { sheetName: sheet.name, lines: [], otherRows, warnings: [] };
}

function mayBeItemRow(table: Table, row: Row): boolean {
  return (
    /^\d+(?:[.,]\d+)?$/.test(getCell(table, row, 'quantity').text) ||
    listFilledTexts(row).some(text => /(?:\d ?){6}/.test(text))
  );
}

function readTables(document: RequisitionDocument, options: ReadOptions): ReadResult {
  const tables = resolveTables(document.tables, options);
  const selectedTables = tables.filter(table => table.isSelected);
  for (const table of selectedTables) {
    const reason = getChoiceError(table.choice) ?? describeUncertainColumns(table, table.choice);
    if (reason) return { status: 'needsColumns', reason };
  }
  assertWithinLimit(REQUISITION_LIMITS, 'rowCount', countRows(selectedTables));

  const sheetNames = new Set(selectedTables.map(table => table.sheetName));
  const readSheets = document.sheets.filter(sheet => sheetNames.has(sheet.name));
  const unreadSheets = document.sheets.filter(sheet => !sheetNames.has(sheet.name));
  const cause = options.tables ? 'was not chosen' : 'has no table of items and quantities';
  const source = assembleRequisition(
    [
      ...[...readSheets, ...unreadSheets].map(sheet => readTitleRows(sheet, tables)),
      ...selectedTables.map(readTableLines),
    ],
    [
      ...document.warnings,
      ...unreadSheets.map(({ name }) => `No lines were read from sheet "${name}", which ${cause}.`),
    ],
  );
  return { status: 'read', source: { ...source, formatNote: document.formatNote } };
}

/** Reads the lines of a document. It can be called again with other options. Throws `TableError`. */
export function readRequisition(
  document: RequisitionDocument,
  options: ReadOptions = {},
): ReadResult {
  if (document.typedText === null || options.tables) return readTables(document, options);
  const typedRows = readMessage(document.typedText);
  return { status: 'read', source: assembleRequisition([typedRows], document.warnings) };
}
