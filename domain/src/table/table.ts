import type { Field } from './headings';
import { type Cell, EMPTY_CELL, formatRowLocation, type Row } from './sheet';

/** A header row and the rows below it, up to the next header row. */
export interface Table {
  sheetName: string | null;
  headerRowNumber: number;
  headings: string[];
  /** The indexes of each field's best-matching columns. More than one is ambiguous. */
  columnIndexes: Partial<Record<Field, number[]>>;
  rows: Row[];
}

/** The fields that say what an item is, from the most general to the most detailed. */
export const ITEM_TEXT_FIELDS: Field[] = ['name', 'description', 'specification'];

export function hasColumn(table: Table, field: Field): boolean {
  return table.columnIndexes[field] !== undefined;
}

export function getCell(table: Table, row: Row, field: Field): Cell {
  const columnIndex = table.columnIndexes[field]?.[0];
  return columnIndex === undefined ? EMPTY_CELL : (row.cells[columnIndex] ?? EMPTY_CELL);
}

export function formatHeaderLocation(table: Table): string {
  return formatRowLocation({ sheetName: table.sheetName, rowNumber: table.headerRowNumber });
}

export function quoteHeadings(headings: string[]): string {
  return headings
    .filter(heading => heading !== '')
    .map(heading => `"${heading.replace(/\s+/g, ' ')}"`)
    .join(', ');
}
