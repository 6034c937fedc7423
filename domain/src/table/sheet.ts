export interface Cell {
  /** Trimmed. A workbook's date cell is written as YYYY-MM-DD. */
  text: string;
  /** The value of a workbook's numeric cell, whose decimal separator is never ambiguous. */
  number?: number;
  /** True if the value belongs to a merged range that starts in an earlier row. */
  isInherited?: boolean;
}

export interface Row {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cell[];
  /** True if the row is hidden, filtered out or struck through. */
  isExcluded?: boolean;
}

export interface Sheet {
  /** Null for CSV and pasted text. */
  name: string | null;
  /** The rows that are not empty. */
  rows: Row[];
  isHidden?: boolean;
  hiddenColumnIndexes?: number[];
}

export interface RowLocation {
  sheetName: string | null;
  rowNumber: number;
}

export const EMPTY_CELL: Cell = { text: '' };

/** A workbook's escape for a carriage return stays as text when some programs convert the file. */
const LINE_BREAK = /(?:\r|_x000D_)(?:\r?\n|_x000A_)?|_x000A_/gi;

export function createTextCell(text: string): Cell {
  return text === '' ? EMPTY_CELL : { text: text.replace(LINE_BREAK, '\n').trim() };
}

/** Returns `Row 7` or `Sheet "Deck", row 7`. */
export function formatRowLocation({ sheetName, rowNumber }: RowLocation): string {
  return sheetName === null ? `Row ${rowNumber}` : `Sheet "${sheetName}", row ${rowNumber}`;
}

export function listFilledTexts(row: Row): string[] {
  return row.cells.map(cell => cell.text).filter(text => text !== '');
}

/** Returns a text for each column, which is empty where the value comes from an earlier row. */
export function listOwnTexts(row: Row): string[] {
  return row.cells.map(cell => (cell.isInherited ? '' : cell.text));
}

/** Returns whether a cell starts with a digit, which an item row nearly always has and a header lacks. */
export function hasNumberCell(row: Row): boolean {
  return row.cells.some(cell => /^\d/.test(cell.text));
}

export function formatRowText(row: Row): string {
  return listFilledTexts(row).join(' · ');
}
