import { formatColumnLetters, parseColumnLetters } from '../table/sheet';

export interface Coordinate {
  /** One-based, for rows and columns alike. */
  number: number;
  isAbsolute: boolean;
}

/** `A:C` has corners without a row, and `1:3` has corners without a column. */
export interface Corner {
  column: Coordinate | null;
  row: Coordinate | null;
}

export interface Reference {
  /** Null if the reference names no sheet. */
  sheetName: string | null;
  start: Corner;
  /** Null for a single cell. */
  end: Corner | null;
  text: string;
  /** The index of `text` in the formula. */
  offset: number;
}

export interface CellRange {
  firstColumn: number;
  firstRow: number;
  lastColumn: number;
  lastRow: number;
}

const NAME_CHARACTER = String.raw`[\w.\\\u0080-\uffff]`;
const NAME = `${NAME_CHARACTER}+`;
const SHEET = String.raw`'(?:[^']|'')+'|(?:\[\d+\])?${NAME}(?::${NAME})?`;
const COLUMN = String.raw`\$?[A-Za-z]{1,3}`;
const ROW = String.raw`\$?\d+`;
const AREA = `${COLUMN}${ROW}(?::${COLUMN}${ROW})?|${COLUMN}:${COLUMN}|${ROW}:${ROW}`;
const REFERENCE = `(?:(${SHEET})!)?(${AREA})(?!${NAME_CHARACTER}|[(![])`;
/** Strings, sheet names, table columns and names, inside which `A1` is not a reference. */
const OPAQUE_TOKEN = String.raw`"[^"]*"|'[^']*'|\[(?:'.|[^[\]'])*\]|${NAME}`;
const FORMULA_TOKEN = new RegExp(`${REFERENCE}|${OPAQUE_TOKEN}`, 'g');
const CORNER = /^(?:(\$?)([A-Z]+))?(?:(\$?)(\d+))?$/;

function parseCorner(text: string): Corner {
  const [, columnMark, letters, rowMark, digits] = CORNER.exec(text.toUpperCase()) ?? [];
  const columnIndex = parseColumnLetters(letters ?? '');
  return {
    column: columnIndex === null ? null : { number: columnIndex + 1, isAbsolute: !!columnMark },
    row: digits ? { number: Number(digits), isAbsolute: !!rowMark } : null,
  };
}

function formatCorner({ column, row }: Corner): string {
  const getMark = ({ isAbsolute }: Coordinate): string => (isAbsolute ? '$' : '');
  const columnText = column ? getMark(column) + formatColumnLetters(column.number - 1) : '';
  return row ? columnText + getMark(row) + row.number : columnText;
}

export function formatAddress(columnNumber: number, rowNumber: number): string {
  return formatColumnLetters(columnNumber - 1) + rowNumber;
}

/** Parses `B2` or `B2:D4`. */
export function parseRange(text: string): CellRange {
  const [start, end = start] = text.split(':').map(parseCorner);
  return {
    firstColumn: start?.column?.number ?? 1,
    firstRow: start?.row?.number ?? 1,
    lastColumn: end?.column?.number ?? Infinity,
    lastRow: end?.row?.number ?? Infinity,
  };
}

export function formatRange({ firstColumn, firstRow, lastColumn, lastRow }: CellRange): string {
  return `${formatAddress(firstColumn, firstRow)}:${formatAddress(lastColumn, lastRow)}`;
}

export function offsetRows(range: CellRange, rowOffset: number): CellRange {
  return { ...range, firstRow: range.firstRow + rowOffset, lastRow: range.lastRow + rowOffset };
}

/** Replaces the corners of each reference in `formula`. A null second corner gives a single cell. */
export function rewriteReferences(
  formula: string,
  getCorners: (reference: Reference) => [Corner, Corner | null],
): string {
  return formula.replace(
    FORMULA_TOKEN,
    (text, sheet: string | undefined, area: string | undefined, offset: number) => {
      if (!area) return text;
      const [startText = '', endText] = area.split(':');
      const [start, end] = getCorners({
        sheetName: sheet?.replace(/^'|'$/g, '').replace(/''/g, "'") ?? null,
        start: parseCorner(startText),
        end: endText ? parseCorner(endText) : null,
        text,
        offset,
      });
      return (
        (sheet ? `${sheet}!` : '') + formatCorner(start) + (end ? `:${formatCorner(end)}` : '')
      );
    },
  );
}

/** Returns `formula` as it reads after being copied to a cell that many columns and rows away. */
export function copyFormula(formula: string, columnOffset: number, rowOffset: number): string {
  const addOffset = (coordinate: Coordinate | null, offset: number): Coordinate | null =>
    coordinate?.isAbsolute === false
      ? { ...coordinate, number: coordinate.number + offset }
      : coordinate;
  const copyCorner = ({ column, row }: Corner): Corner => ({
    column: addOffset(column, columnOffset),
    row: addOffset(row, rowOffset),
  });
  return rewriteReferences(formula, ({ start, end }) => [
    copyCorner(start),
    end && copyCorner(end),
  ]);
}
