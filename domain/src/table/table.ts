import type { Field } from './headings';
import { type Cell, EMPTY_CELL, formatRowLocation, type Row } from './sheet';

/** A header row and the rows below it, up to the next header row with other headings. */
export interface Table {
  sheetName: string | null;
  /** Null if the table has no header row. Its headings are then empty. */
  headerRowNumber: number | null;
  /** The index in the sheet of the table's first column. */
  firstColumnIndex: number;
  headings: string[];
  /** The indexes of each field's best-matching columns. More than one is ambiguous. */
  columnIndexes: Partial<Record<Field, number[]>>;
  rows: Row[];
}

/** The fields that say what an item is, from the most general to the most detailed. */
export const ITEM_TEXT_FIELDS: Field[] = ['name', 'description', 'specification'];

const MAX_QUOTED_HEADING_COUNT = 50;

export function hasColumn(table: Table, field: Field): boolean {
  return table.columnIndexes[field] !== undefined;
}

export function getCell(table: Table, row: Row, field: Field): Cell {
  const columnIndex = table.columnIndexes[field]?.[0];
  return columnIndex === undefined ? EMPTY_CELL : (row.cells[columnIndex] ?? EMPTY_CELL);
}

export function countRows(tables: Table[]): number {
  return tables.reduce((rowCount, table) => rowCount + table.rows.length, 0);
}

export function getFirstRowNumber(table: Table): number {
  return table.headerRowNumber ?? table.rows[0]?.rowNumber ?? 1;
}

export function formatHeaderLocation(table: Table): string {
  return formatRowLocation({ sheetName: table.sheetName, rowNumber: getFirstRowNumber(table) });
}

export function quoteHeadings(headings: string[]): string {
  return headings
    .filter(heading => heading !== '')
    .slice(0, MAX_QUOTED_HEADING_COUNT)
    .map(heading => `"${heading.replace(/\s+/g, ' ')}"`)
    .join(', ');
}
