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
  /** True if the row is hidden or filtered out. */
  isHidden?: boolean;
  /** True if most of the row's filled cells are struck through. */
  isStruck?: boolean;
}

export interface Sheet {
  /** Null for CSV and pasted text. */
  name: string | null;
  /** The rows that are not empty. */
  rows: Row[];
  isHidden?: boolean;
  hiddenColumnIndexes?: Set<number>;
}

export interface RowLocation {
  sheetName: string | null;
  rowNumber: number;
}

export const EMPTY_CELL: Cell = { text: '' };

/** A workbook's escape for a carriage return stays as text when some programs convert the file. */
const LINE_BREAK = /(?:\r|_x000D_)(?:\r?\n|_x000A_)?|_x000A_/gi;

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** Enough of a column's texts to tell what it holds. */
const SAMPLE_TEXT_COUNT = 200;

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

/** Returns the filled texts of each column, in time linear in the number of cells. */
export function listColumnTexts(rows: Row[]): string[][] {
  const columns: string[][] = [];
  for (const row of rows) {
    row.cells.forEach(({ text }, index) => {
      columns[index] ??= [];
      if (text !== '') columns[index].push(text);
    });
  }
  return columns;
}

export function matchesMostTexts(texts: string[], isMatch: (text: string) => boolean): boolean {
  const sample = texts.slice(0, SAMPLE_TEXT_COUNT);
  return sample.filter(isMatch).length * 2 > sample.length;
}

/** Returns `A` for 0 and `AA` for 26. */
export function formatColumnLetters(columnIndex: number): string {
  if (columnIndex < 0) return '';
  const prefix = formatColumnLetters(Math.floor(columnIndex / ALPHABET.length) - 1);
  return prefix + ALPHABET.charAt(columnIndex % ALPHABET.length);
}

/** Returns the column index of `letters`, or null if they are not one to three capitals. */
export function parseColumnLetters(letters: string): number | null {
  if (!/^[A-Z]{1,3}$/.test(letters)) return null;
  let columnNumber = 0;
  for (const letter of letters) {
    columnNumber = columnNumber * ALPHABET.length + ALPHABET.indexOf(letter) + 1;
  }
  return columnNumber - 1;
}

export function isExcludedRow(row: Row): boolean {
  return row.isHidden === true || row.isStruck === true;
}

export function formatRowText(row: Row): string {
  return listFilledTexts(row).join(' · ');
}
