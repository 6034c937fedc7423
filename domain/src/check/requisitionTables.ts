import { mapColumns } from '../table/columns';
import { findTables, replaceDittoMarks } from '../table/findTables';
import { isQuantityLabel, matchHeading } from '../table/headings';
import { hasNumberCell, listFilledTexts, type Row, type Sheet } from '../table/sheet';
import { getFirstRowNumber, hasColumn, type Table } from '../table/table';
import { hasCodeAndUnit, isUnitValue } from '../table/tableChecks';
import type { ColumnChoice, ReadOptions } from './columnChoice';
import { listHeaderEntries } from './headerFields';
import { getHeadingsKey, guessColumns, hasItemColumn, resolveColumns } from './tableColumns';

export interface ResolvedTable extends Table {
  choice: Partial<ColumnChoice>;
  isSelected: boolean;
}

const HEADER_SEARCH_ROW_COUNT = 100;
/** A header row has a heading for at least this share of the cells of a typical item row. */
const MIN_HEADED_CELL_SHARE = 0.75;

/** Where each quantity is followed by its own unit column, the line's unit is the quantity's. */
function chooseQuantityUnitColumn(table: Table): Table {
  const unitIndexes = table.columnIndexes.unit ?? [];
  const [quantityIndex = NaN, otherQuantityIndex] = table.columnIndexes.quantity ?? [];
  const isCertain =
    otherQuantityIndex === undefined &&
    unitIndexes.includes(quantityIndex + 1) &&
    unitIndexes.every(index => isQuantityLabel(table.headings[index - 1] ?? ''));
  if (!isCertain) return table;
  return { ...table, columnIndexes: { ...table.columnIndexes, unit: [quantityIndex + 1] } };
}

/** The user is not asked about the stock, so two stock columns are both reported as not read. */
function omitAmbiguousStock(table: Table): Table {
  const { remainingOnBoard = [], ...columnIndexes } = table.columnIndexes;
  return remainingOnBoard.length > 1 ? { ...table, columnIndexes } : table;
}

/** Returns a sheet's tables if one of them has a known heading for codes or descriptions. */
export function findHeadedTables(sheet: Sheet): Table[] {
  const tables = findTables(sheet, matchHeading);
  if (!tables.some(table => hasItemColumn(table) && table.headings.length > 1)) return [];
  return tables.map(chooseQuantityUnitColumn).map(omitAmbiguousStock);
}

/** Returns a text that is equal for rows with numbers, words and empty cells in the same columns. */
function getRowShape(row: Row): string {
  return row.cells.map(({ text }) => text && /^\d+(?:[.,]\d+)?$/.test(text)).join();
}

/** Finds headings in any language: the fullest row of words that has items only below it. */
export function findUnknownHeaderRow(rows: Row[]): Row | undefined {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const countTexts = (row: Row): number => listFilledTexts(row).length;
  const numberRows = leadingRows.filter(row => hasNumberCell(row) && countTexts(row) > 1);
  const shapes = numberRows.map(getRowShape);
  const shapeCounts = shapes.map(shape => shapes.filter(other => other === shape).length);
  const typicalShape = shapes[shapeCounts.lastIndexOf(Math.max(...shapeCounts))];
  const itemRow = numberRows.find(
    (row, index) => shapes[index] === typicalShape || hasCodeAndUnit(row),
  );
  if (!itemRow) return undefined;

  const candidates = leadingRows.filter(
    row =>
      row.rowNumber < itemRow.rowNumber &&
      countTexts(row) >= countTexts(itemRow) * MIN_HEADED_CELL_SHARE &&
      !hasNumberCell(row) &&
      !listFilledTexts(row).some(isUnitValue) &&
      listHeaderEntries(row).length === 0,
  );
  const textCounts = candidates.map(countTexts);
  return candidates[textCounts.lastIndexOf(Math.max(...textCounts))];
}

/** Returns a table whose headings are missing or unknown, for the user to choose its columns. */
function createUnknownTable(sheetName: string | null, sheetRows: Row[]): Table {
  const headerRow = findUnknownHeaderRow(sheetRows);
  const rows = sheetRows.filter(row => row.rowNumber > (headerRow?.rowNumber ?? 0));
  const columnCount = rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  const headings = headerRow?.cells.map(cell => cell.text) ?? Array<string>(columnCount).fill('');
  const columns = headings.map(heading => ({ heading, isHidden: false }));
  return replaceDittoMarks({
    sheetName,
    headerRowNumber: headerRow?.rowNumber ?? null,
    firstColumnIndex: 0,
    headings,
    columnIndexes: mapColumns(columns, rows, matchHeading),
    rows,
  });
}

/** Returns every part of a sheet that could be read as a table. */
export function listCandidateTables(sheet: Sheet): Table[] {
  const tables = findHeadedTables(sheet);
  if (!tables[0]) return [createUnknownTable(sheet.name, sheet.rows)];

  const firstRowNumber = getFirstRowNumber(tables[0]);
  const rowsAbove = sheet.rows.filter(row => row.rowNumber < firstRowNumber);
  return rowsAbove.some(hasCodeAndUnit)
    ? [createUnknownTable(sheet.name, rowsAbove), ...tables]
    : tables;
}

function hasOrderedItems(table: Table): boolean {
  if (hasColumn(table, 'quantity')) return true;
  const { code, unit, quantity } = guessColumns(table);
  return quantity !== null && (code !== null || unit !== null);
}

/** Returns the names of the sheets that are most like an order, and not a cover or look-up sheet. */
function findItemSheetNames(tables: Table[]): Set<string | null> {
  const criteria = [
    hasOrderedItems,
    hasItemColumn,
    (table: Table) => guessColumns(table).quantity !== null,
  ];
  const criterion = criteria.find(candidate => tables.some(candidate));
  const itemTables = criterion ? tables.filter(criterion) : tables.slice(0, 1);
  return new Set(itemTables.map(table => table.sheetName));
}

function getSavedChoice(table: Table, { savedChoices }: ReadOptions): Partial<ColumnChoice> {
  const choice = savedChoices?.[getHeadingsKey(table) ?? ''];
  // The earlier file may have had no units, and this file's must not be ignored.
  return choice ? { ...choice, unit: choice.unit ?? undefined } : {};
}

/** Applies the user's choices to the candidate tables, and marks those that are read. */
export function resolveTables(candidates: Table[], options: ReadOptions): ResolvedTable[] {
  const choices = new Map(options.tables?.map(({ tableIndex, choice }) => [tableIndex, choice]));
  const tables = candidates.map((table, index) => {
    const choice = choices.get(index) ?? getSavedChoice(table, options);
    return { ...resolveColumns(table, choice), choice };
  });
  const sheetNames = findItemSheetNames(tables);
  return tables.map((table, index) => ({
    ...table,
    isSelected: options.tables ? choices.has(index) : sheetNames.has(table.sheetName),
  }));
}
