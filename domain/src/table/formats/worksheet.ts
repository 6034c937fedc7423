import type { CellObject, Range, WorkBook, WorkSheet } from '@e965/xlsx';

import { isKnownUnit } from '../../units';
import { assertCellLengths, assertWithinLimit } from '../limits';
import { type Cell, createTextCell, EMPTY_CELL, type Row } from '../sheet';
import { loadSheetJs } from './sheetJs';
import {
  createSheetStyles,
  getCellKey,
  MAX_COLUMN_COUNT,
  PARTLY_STRUCK_WARNING,
  type SheetStyles,
} from './sheetStyles';
import type { WorkbookContent, WorkbookOptions } from './types';

/** Excel's precision. Rounding to it removes a formula's binary error, as in 0.1 + 0.2. */
const SIGNIFICANT_DIGITS = 15;
/** The text after the digits of a number format. */
const FORMAT_SUFFIX = /(?:[0#]|General)([^0#.,;_]+)/;
const ERROR_CELL: Cell = { text: '#N/A' };

function convertNumber(value: number, numberFormat: string, date1904: boolean): Cell {
  if (!Number.isFinite(value)) return ERROR_CELL;
  const number = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  if (numberFormat === 'General') return { text: String(number), number };
  if (numberFormat.endsWith('%')) return { text: `${number * 100}%` };

  // A format such as 0 "doz" shows a unit that the value lacks.
  const unit = FORMAT_SUFFIX.exec(numberFormat)?.[1]?.replace(/["\\]/g, '').trim();
  if (unit && isKnownUnit(unit)) return { text: `${number} ${unit}`, number };

  // Formats such as 000000 and 00.0000 show zeros of a code that the value lacks.
  if (/^0+\.0000$/.test(numberFormat)) return { text: number.toFixed(4).padStart(7, '0'), number };
  if (/^0+$/.test(numberFormat)) {
    return { text: String(number).padStart(numberFormat.length, '0'), number };
  }

  const { SSF } = loadSheetJs();
  if (!SSF.is_date(numberFormat)) return { text: String(number), number };
  return { text: SSF.format('yyyy-mm-dd', value, { date1904 }) || ERROR_CELL.text };
}

function convertCell({ t: type, v: value, z: format }: CellObject, date1904: boolean): Cell {
  if (type === 'e') return ERROR_CELL;
  if (typeof value === 'number') return convertNumber(value, String(format ?? 'General'), date1904);
  return createTextCell(String(value ?? ''));
}

/** A row that is mostly struck through keeps its text. In any other row, struck cells are empty. */
function applyStyles(cells: Cell[], rowIndex: number, styles: SheetStyles): Row {
  const row = { rowNumber: rowIndex + 1, cells, isHidden: styles.hiddenRowIndexes.has(rowIndex) };
  if (styles.struckCellKeys.size + styles.partlyStruckCellKeys.size === 0) return row;

  const unstruckCells = cells.map((cell, columnIndex) => {
    const cellKey = getCellKey(rowIndex, columnIndex);
    // A struck 5 that is followed by 100 must not be read as 5100.
    const isIgnored = styles.partlyStruckCellKeys.has(cellKey)
      ? /^\d/.test(cell.text)
      : styles.struckCellKeys.has(cellKey);
    return isIgnored ? EMPTY_CELL : cell;
  });
  const countFilled = (list: Cell[]): number => list.filter(cell => cell.text !== '').length;
  const isStruck = countFilled(unstruckCells) * 2 < countFilled(cells);
  return isStruck ? { ...row, isStruck } : { ...row, cells: unstruckCells };
}

/** Returns the cells up to the last filled one. `sourceCells` is sparse. */
function convertCells(sourceCells: CellObject[], date1904: boolean): Cell[] {
  const cells: Cell[] = [];
  sourceCells.forEach((sourceCell, columnIndex) => {
    const cell = convertCell(sourceCell, date1904);
    if (cell.text === '') return;
    while (cells.length < columnIndex) cells.push(EMPTY_CELL);
    cells.push(cell);
  });
  return cells;
}

/** Repeats the value of each merged range in those of its later rows that have other content. */
function fillMergedCells(rows: Row[], merges: Range[]): void {
  const rowIndexes = new Map(rows.map((row, index) => [row.rowNumber, index]));
  for (const { s: start, e: end } of merges) {
    const firstRowIndex = rowIndexes.get(start.r + 1) ?? -1;
    const mergedCell = rows[firstRowIndex]?.cells[start.c];
    if (!mergedCell?.text) continue;

    for (let rowIndex = firstRowIndex + 1; ; rowIndex++) {
      const row = rows[rowIndex];
      if (!row || row.rowNumber > end.r + 1 || row.cells[start.c]?.isInherited) break;
      while (row.cells.length < start.c) row.cells.push(EMPTY_CELL);
      row.cells[start.c] = { ...mergedCell, isInherited: true };
    }
  }
}

/** Returns the cells by row index and column index. Both arrays are sparse. */
export function getCellMatrix(worksheet: WorkSheet | undefined): CellObject[][] {
  return worksheet?.['!data'] ?? [];
}

/** Converts a SheetJS workbook. `sheetStyles` is in the order of its sheets. */
export function convertWorkbook(
  workbook: WorkBook,
  sheetStyles: (SheetStyles | undefined)[],
  { limits, includesHiddenSheets }: WorkbookOptions,
): WorkbookContent {
  const date1904 = workbook.Workbook?.WBProps?.date1904 ?? false;
  let cellCount = 0;
  const sheets = workbook.SheetNames.map((name, sheetIndex) => {
    const isHidden = Boolean(workbook.Workbook?.Sheets?.[sheetIndex]?.Hidden);
    const worksheet = isHidden && !includesHiddenSheets ? undefined : workbook.Sheets[name];
    const styles = sheetStyles[sheetIndex] ?? createSheetStyles();
    const rows: Row[] = [];
    getCellMatrix(worksheet).forEach((sourceCells, rowIndex) => {
      if (sourceCells.length > MAX_COLUMN_COUNT) {
        throw new Error(`row index ${rowIndex} has ${sourceCells.length} columns`);
      }
      const cells = convertCells(sourceCells, date1904);
      cellCount += cells.length;
      assertWithinLimit(limits, 'cellCount', cellCount);
      if (cells.length > 0) rows.push(applyStyles(cells, rowIndex, styles));
    });
    if (worksheet?.['!merges']) fillMergedCells(rows, worksheet['!merges']);

    const sheet = { name, rows, isHidden, hiddenColumnIndexes: styles.hiddenColumnIndexes };
    assertCellLengths(sheet);
    return sheet;
  });
  const hasPartlyStruckCell = sheetStyles.some(styles => styles?.partlyStruckCellKeys.size);
  return { sheets, warnings: hasPartlyStruckCell ? [PARTLY_STRUCK_WARNING] : [] };
}
