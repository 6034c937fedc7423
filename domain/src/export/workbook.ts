import type { Border, Row, Style, Worksheet } from 'exceljs';

import type { LineContent, RequisitionHeader } from '../requisition/schema';
import { loadExcelJs } from '../table/loadExcelJs';
import { countWrappedLines, escapeCellText, normalizeCellText } from './cellText';
import type { ExportTitle } from './fileName';
import { getHeaderFooter, getPageCapacity, getPageSetup, listPageBreaks } from './printSetup';
import {
  type LabelledValue,
  type LineColumn,
  listHeaderValues,
  listLineColumns,
  listSignatories,
  type SheetValue,
} from './sheetContent';

export interface WorkbookContent {
  header: RequisitionHeader;
  /** In the order to print. */
  lines: LineContent[];
  exportedAt: Date;
  /** The catalogue's notice, for the print footer. */
  notice: string | null;
}

interface CellContent {
  value: SheetValue;
  style: Partial<Style>;
  /** The number of columns to merge; 1 by default. */
  columnSpan?: number;
}

/** One level of indentation, in column width units. */
const INDENT_WIDTH = 1.3;
const LINE_HEIGHT_POINTS = 13.5;
const ROW_PADDING_POINTS = 5;
const SIGNATURE_HEIGHT_POINTS = 36;
/** What fits in Excel's tallest row, 409 points. */
const MAX_LINES_PER_ROW = 29;
/** Taller frozen rows would leave no room to scroll on a laptop's screen. */
const MAX_FROZEN_HEIGHT_POINTS = 330;
/** The extent of a page break. The default of exceljs is beyond Excel's last column. */
const MAX_COLUMN_COUNT = 16_384;

/** Keeps a cell as text even after someone edits it, so that `=1+1` and `000101` stay as typed. */
const TEXT_FORMAT = '@';
const DATE_FORMAT = 'dd mmm yyyy';
const FONT = { name: 'Arial', family: 2, size: 10 };
const BOLD_FONT = { ...FONT, bold: true };
const GRID_LINE: Border = { style: 'thin', color: { argb: 'FF9AA3AB' } };
const GRID_BORDER = { top: GRID_LINE, left: GRID_LINE, bottom: GRID_LINE, right: GRID_LINE };

/** Writes `cells` from the first column. The height is explicit: Excel never fits merged cells. */
function addRow(sheet: Worksheet, cells: CellContent[]): Row {
  const row = sheet.addRow([]);
  let columnNumber = 1;
  let rowLineCount = 1;
  for (const { value, style, columnSpan = 1 } of cells) {
    const lastColumnNumber = columnNumber + columnSpan - 1;
    const cell = row.getCell(columnNumber);
    cell.style = style;
    if (typeof value === 'string') {
      const indentWidth = (style.alignment?.indent ?? 0) * INDENT_WIDTH;
      const textWidth = getWidth(sheet, columnNumber, lastColumnNumber) - indentWidth;
      const { text, lineCount } = fitText(value, textWidth);
      cell.value = escapeCellText(text) || null;
      rowLineCount = Math.max(rowLineCount, lineCount);
    } else {
      cell.value = value;
    }
    if (columnSpan > 1) sheet.mergeCells(row.number, columnNumber, row.number, lastColumnNumber);
    columnNumber += columnSpan;
  }
  row.height = Math.min(rowLineCount, MAX_LINES_PER_ROW) * LINE_HEIGHT_POINTS + ROW_PADDING_POINTS;
  return row;
}

function getWidth(sheet: Worksheet, firstColumnNumber: number, lastColumnNumber: number): number {
  return sheet.columns
    .slice(firstColumnNumber - 1, lastColumnNumber)
    .reduce((width, column) => width + (column.width ?? 0), 0);
}

/** Line breaks become spaces if the text would otherwise be taller than a row can be. */
function fitText(typedText: string, width: number): { text: string; lineCount: number } {
  const text = normalizeCellText(typedText);
  const lineCount = countWrappedLines(text, width);
  if (lineCount <= MAX_LINES_PER_ROW) return { text, lineCount };
  const joinedText = text.replace(/\s+/g, ' ');
  return { text: joinedText, lineCount: countWrappedLines(joinedText, width) };
}

function addHeaderRow(sheet: Worksheet, { label, value }: LabelledValue): Row {
  const alignment = { horizontal: 'left', vertical: 'top', wrapText: true } as const;
  const numFmt = value instanceof Date ? DATE_FORMAT : TEXT_FORMAT;
  return addRow(sheet, [
    { value: label, style: { font: BOLD_FONT, alignment } },
    { value, style: { font: FONT, alignment, numFmt }, columnSpan: sheet.columns.length - 1 },
  ]);
}

function getColumnStyle(column: Pick<LineColumn, 'alignment'>): Partial<Style> {
  return {
    font: FONT,
    border: GRID_BORDER,
    alignment: {
      horizontal: column.alignment,
      vertical: 'middle',
      wrapText: true,
      indent: column.alignment === 'center' ? 0 : 1,
    },
  };
}

export function addHeadingRow<Line>(sheet: Worksheet, columns: LineColumn<Line>[]): Row {
  const fill = { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFE3E8ED' } } as const;
  return addRow(
    sheet,
    columns.map(column => ({
      value: column.heading,
      style: { ...getColumnStyle(column), font: BOLD_FONT, fill },
    })),
  );
}

export function addLineRows<Line>(
  sheet: Worksheet,
  columns: LineColumn<Line>[],
  lines: Line[],
): void {
  // exceljs serialises each distinct style object once, so the rows share them.
  const styledColumns = columns.map(column => ({
    getValue: column.getValue,
    numberStyle: getColumnStyle(column),
    textStyle: { ...getColumnStyle(column), numFmt: TEXT_FORMAT },
  }));
  lines.forEach((line, index) => {
    const cells = styledColumns.map(({ getValue, numberStyle, textStyle }) => {
      const value = getValue(line, index);
      return { value, style: typeof value === 'string' ? textStyle : numberStyle };
    });
    addRow(sheet, cells);
  });
}

function addSignatureRow(sheet: Worksheet, { label, value }: LabelledValue): void {
  const row = addRow(sheet, [
    { value: label, style: { font: BOLD_FONT } },
    {
      value,
      style: { font: FONT, numFmt: TEXT_FORMAT, alignment: { wrapText: true } },
      columnSpan: 2,
    },
    {
      value: 'Signature',
      style: { font: BOLD_FONT, alignment: { horizontal: 'right', indent: 1 } },
      columnSpan: 2,
    },
    { value: null, style: { border: { bottom: { style: 'thin' } } } },
  ]);
  row.height = Math.max(row.height, SIGNATURE_HEIGHT_POINTS);
}

/** Sets every page break, so that the signatures share a page with the last line. */
function addPageBreaks(sheet: Worksheet, headingRow: Row, lastLineRowNumber: number): void {
  const rows = sheet.getRows(1, sheet.rowCount) ?? [];
  listPageBreaks({
    rowHeights: rows.map(row => row.height ?? sheet.properties.defaultRowHeight),
    headingHeight: headingRow.height,
    keptRowCount: sheet.rowCount - lastLineRowNumber + 1,
    pageCapacity: getPageCapacity(getWidth(sheet, 1, sheet.columns.length)),
  }).forEach(rowNumber => sheet.getRow(rowNumber).addPageBreak(0, MAX_COLUMN_COUNT));
}

interface FormContent<Line> extends Omit<WorkbookContent, 'lines'> {
  title: ExportTitle;
  headerValues: LabelledValue[];
  columns: LineColumn<Line>[];
  lines: Line[];
  signatories: LabelledValue[];
}

/** Builds a printable sheet of header rows, a table and signature rows. */
export async function buildFormWorkbook<Line>({
  title,
  header,
  headerValues,
  columns,
  lines,
  signatories,
  exportedAt,
  notice,
}: FormContent<Line>): Promise<Uint8Array> {
  const { Workbook } = loadExcelJs();
  const workbook = new Workbook();
  workbook.creator = 'Forepeak';
  workbook.lastModifiedBy = 'Forepeak';
  workbook.created = exportedAt;
  workbook.modified = exportedAt;

  const sheet = workbook.addWorksheet(title);
  sheet.columns = columns.map(({ width }) => ({ width }));

  const headerRows = headerValues.map(value => addHeaderRow(sheet, value));
  sheet.addRow([]);
  const headingRow = addHeadingRow(sheet, columns);
  addLineRows(sheet, columns, lines);
  const lastLineRowNumber = sheet.rowCount;
  sheet.addRow([]);
  signatories.forEach(signatory => addSignatureRow(sheet, signatory));
  if (signatories.length > 0) addPageBreaks(sheet, headingRow, lastLineRowNumber);

  const frozenHeight = headerRows.reduce((height, row) => height + row.height, headingRow.height);
  sheet.views = [
    frozenHeight <= MAX_FROZEN_HEIGHT_POINTS
      ? { state: 'frozen', ySplit: headingRow.number, showGridLines: false }
      : { state: 'normal', showGridLines: false },
  ];
  sheet.pageSetup = getPageSetup(getWidth(sheet, 1, columns.length), headingRow.number);
  sheet.headerFooter = getHeaderFooter(title, header, notice);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

/** Returns the bytes of the .xlsx file that goes to the purchasing office. */
export function buildWorkbook(content: WorkbookContent): Promise<Uint8Array> {
  return buildFormWorkbook({
    ...content,
    title: 'Requisition',
    headerValues: listHeaderValues(content.header, content.exportedAt),
    columns: listLineColumns(content.lines),
    signatories: listSignatories(content.header),
  });
}
