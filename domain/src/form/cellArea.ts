import { parseXmlBoolean } from '../table/formats/scanXml';
import { findColumn, findMerge, type FormCell, type FormRow, type FormSheet } from './formSheet';
import type { CellRange } from './references';
import { findChild } from './xml';

/** The cells in which the value of one cell is shown. */
export interface CellArea {
  /** In column width units. */
  width: number;
  /** In points. */
  height: number;
  /** Set if the area includes empty cells that must be merged before text can wrap across them. */
  overflowRange: CellRange | null;
}

const DEFAULT_COLUMN_WIDTH = 8.43;
const DEFAULT_ROW_HEIGHT_POINTS = 15;

function getColumnWidth(sheet: FormSheet, columnNumber: number): number {
  const { width, hidden } = findColumn(sheet, columnNumber)?.attribs ?? {};
  const defaultWidth = findChild(sheet.root, 'sheetFormatPr')?.attribs.defaultColWidth;
  return parseXmlBoolean(hidden) ? 0 : Number(width ?? defaultWidth ?? DEFAULT_COLUMN_WIDTH);
}

export function getRowHeight(sheet: FormSheet, rowNumber: number): number {
  const height = sheet.rows.find(row => row.rowNumber === rowNumber)?.element.attribs.ht;
  const defaultHeight = findChild(sheet.root, 'sheetFormatPr')?.attribs.defaultRowHeight;
  return Number(height ?? defaultHeight ?? DEFAULT_ROW_HEIGHT_POINTS);
}

function sumSizes(first: number, last: number, getSize: (number: number) => number): number {
  let sum = 0;
  for (let number = first; number <= last; number++) sum += getSize(number);
  return sum;
}

function isFilledCell({ element }: FormCell): boolean {
  return element.children.length > 0;
}

/** Text overflows up to the next filled or merged cell, and at most to the form's right edge. */
function findLastOverflowColumn(sheet: FormSheet, row: FormRow, cell: FormCell): number {
  const lastFormColumn = sheet.rows.reduce(
    (maximum, { cells }) => Math.max(maximum, cells.findLast(isFilledCell)?.columnNumber ?? 0),
    0,
  );
  const filledColumns = row.cells.filter(isFilledCell).map(({ columnNumber }) => columnNumber);
  const isEmptyColumn = (column: number): boolean =>
    !filledColumns.includes(column) && !findMerge(sheet, column, row.rowNumber);

  let lastColumn = cell.columnNumber;
  while (lastColumn < lastFormColumn && isEmptyColumn(lastColumn + 1)) lastColumn += 1;
  return lastColumn;
}

export function measureCellArea(
  sheet: FormSheet,
  row: FormRow,
  cell: FormCell,
  canOverflow: boolean,
): CellArea {
  const { columnNumber, rowNumber } = cell;
  const merge = findMerge(sheet, columnNumber, rowNumber);
  // Excel allows no merged cells in a table.
  const isExtensible = canOverflow && !findChild(sheet.root, 'tableParts');
  const range = merge ?? {
    firstColumn: columnNumber,
    lastColumn: isExtensible ? findLastOverflowColumn(sheet, row, cell) : columnNumber,
    firstRow: rowNumber,
    lastRow: rowNumber,
  };
  return {
    width: sumSizes(range.firstColumn, range.lastColumn, number => getColumnWidth(sheet, number)),
    height: sumSizes(range.firstRow, range.lastRow, number => getRowHeight(sheet, number)),
    overflowRange: !merge && range.lastColumn > columnNumber ? range : null,
  };
}
