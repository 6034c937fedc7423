import type { CellRichTextValue, CellValue, Row as WorksheetRow, Worksheet } from 'exceljs';

import { isKnownUnit } from '../units';
import { assertCellLengths, type TableLimits } from './limits';
import { loadExcelJs } from './loadExcelJs';
import { reduceWorkbook, type VerticalMerge } from './reducedWorkbook';
import { type Cell, createTextCell, EMPTY_CELL, type Row, type Sheet } from './sheet';
import { TableError } from './tableError';

/** Excel's precision. Rounding to it removes a formula's binary error, as in 0.1 + 0.2. */
const SIGNIFICANT_DIGITS = 15;
/** The text after the digits of a number format. */
const FORMAT_SUFFIX = /(?:[0#]|General)([^0#.,;_]+)/;

function convertNumber(value: number, numberFormat: string): Cell {
  const number = Number(value.toPrecision(SIGNIFICANT_DIGITS));
  if (numberFormat.endsWith('%')) return { text: `${number * 100}%` };

  // A format such as 0 "doz" shows a unit that the value lacks.
  const unit = FORMAT_SUFFIX.exec(numberFormat)?.[1]?.replace(/"/g, '').trim();
  if (unit && isKnownUnit(unit)) return { text: `${number} ${unit}`, number };

  // Formats such as 000000 and 00.0000 show zeros of a code that the value lacks.
  if (/^0+\.0000$/.test(numberFormat)) return { text: number.toFixed(4).padStart(7, '0'), number };
  const digitCount = /^0+$/.test(numberFormat) ? numberFormat.length : 0;
  return { text: String(number).padStart(digitCount, '0'), number };
}

function isRichText(value: CellValue): value is CellRichTextValue {
  return typeof value === 'object' && value !== null && 'richText' in value;
}

function convertValue(value: CellValue, numberFormat: string): Cell {
  if (value === null || value === undefined) return EMPTY_CELL;
  if (typeof value === 'number') return convertNumber(value, numberFormat);
  if (typeof value !== 'object') return createTextCell(String(value));
  if (value instanceof Date) return { text: value.toJSON()?.slice(0, 10) ?? '#VALUE!' };
  if (isRichText(value)) {
    return createTextCell(value.richText.map(run => (run.font?.strike ? '' : run.text)).join(''));
  }
  return 'error' in value ? { text: value.error } : EMPTY_CELL;
}

/** A row that is mostly struck through is excluded. In any other row, only its struck cells are. */
function readRow(row: WorksheetRow): Row {
  const cells: Cell[] = new Array(row.cellCount).fill(EMPTY_CELL);
  const struckIndexes: number[] = [];
  row.eachCell((worksheetCell, columnNumber) => {
    const { formulaType, result, value, numFmt, font } = worksheetCell;
    const cell = convertValue(formulaType ? result : value, numFmt ?? '');
    cells[columnNumber - 1] = cell;
    // Rich text has a font for each run.
    if (font?.strike && cell.text !== '' && !isRichText(value))
      struckIndexes.push(columnNumber - 1);
  });

  const isStruck = struckIndexes.length * 2 > cells.filter(cell => cell.text !== '').length;
  if (!isStruck) for (const index of struckIndexes) cells[index] = EMPTY_CELL;
  return { rowNumber: row.number, cells, isExcluded: row.hidden || isStruck };
}

function readRows(worksheet: Worksheet): Row[] {
  const rows: Row[] = [];
  worksheet.eachRow(row => rows.push(readRow(row)));
  return rows.filter(row => row.cells.some(cell => cell.text !== ''));
}

function listHiddenColumnIndexes(worksheet: Worksheet): number[] {
  return Array.from({ length: worksheet.columnCount }, (_, index) => index).filter(
    index => worksheet.getColumn(index + 1).hidden,
  );
}

/** Repeats the value of each merged range in those of its later rows that have other content. */
function fillMergedCells(rows: Row[], merges: VerticalMerge[], worksheet: Worksheet): void {
  const rowIndexes = new Map(rows.map((row, index) => [row.rowNumber, index]));
  for (const { columnLetters, firstRowNumber, lastRowNumber } of merges) {
    const columnIndex = worksheet.getColumn(columnLetters).number - 1;
    const firstRowIndex = rowIndexes.get(firstRowNumber) ?? -1;
    const mergedCell = rows[firstRowIndex]?.cells[columnIndex];
    if (!mergedCell?.text) continue;

    for (let rowIndex = firstRowIndex + 1; ; rowIndex++) {
      const row = rows[rowIndex];
      if (!row || row.rowNumber > lastRowNumber || row.cells[columnIndex]?.isInherited) break;
      while (row.cells.length < columnIndex) row.cells.push(EMPTY_CELL);
      row.cells[columnIndex] = { ...mergedCell, isInherited: true };
    }
  }
}

export async function readWorkbookSheets(bytes: Uint8Array, limits: TableLimits): Promise<Sheet[]> {
  try {
    const reducedWorkbook = reduceWorkbook(bytes, limits);
    const { Workbook } = loadExcelJs();
    const workbook = await new Workbook().xlsx.load(reducedWorkbook.bytes.buffer as ArrayBuffer);
    return workbook.worksheets.map(worksheet => {
      const rows = readRows(worksheet);
      fillMergedCells(rows, reducedWorkbook.mergesBySheetId.get(worksheet.id) ?? [], worksheet);
      const sheet = {
        name: worksheet.name,
        rows,
        isHidden: worksheet.state !== 'visible',
        hiddenColumnIndexes: listHiddenColumnIndexes(worksheet),
      };
      assertCellLengths(sheet);
      return sheet;
    });
  } catch (error) {
    if (error instanceof TableError) throw error;
    throw new TableError(
      'The file is damaged or is not an Excel workbook. Open it and save it as "Excel Workbook (.xlsx)".',
      { cause: error },
    );
  }
}
