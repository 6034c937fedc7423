import type { Element } from 'domhandler';

import { parseXmlBoolean } from '../table/formats/scanXml';
import { assertNoPlaceholder, type CellTemplate, parseCellTemplate } from './cellTemplate';
import { formatCellLocation, FormError } from './formError';
import { type CellRange, copyFormula, formatAddress, parseRange } from './references';
import { findChild, getAttribute, getText, listChildren } from './xml';

export interface FormCell {
  element: Element;
  columnNumber: number;
  rowNumber: number;
  /** Starts an error message. */
  location: string;
  /** A shared formula is resolved to this cell's own. */
  formula: string | null;
  template: CellTemplate | null;
}

export interface FormRow {
  element: Element;
  rowNumber: number;
  cells: FormCell[];
}

export interface SheetPart {
  name: string;
  path: string;
  root: Element;
  isHidden: boolean;
}

/** A worksheet, with the row numbers that it has before filling. */
export interface FormSheet extends SheetPart {
  rows: FormRow[];
  merges: CellRange[];
}

export function findColumn({ root }: SheetPart, columnNumber: number): Element | undefined {
  return listChildren(findChild(root, 'cols')).find(
    ({ attribs }) => Number(attribs.min) <= columnNumber && columnNumber <= Number(attribs.max),
  );
}

export function findMerge(sheet: FormSheet, column: number, row: number): CellRange | undefined {
  return sheet.merges.find(
    ({ firstColumn, lastColumn, firstRow, lastRow }) =>
      firstColumn <= column && column <= lastColumn && firstRow <= row && row <= lastRow,
  );
}

/** Returns whether printing shrinks the sheet to a fixed number of pages, however long it is. */
export function hasPageCountLimit({ root }: SheetPart): boolean {
  const { fitToPage } = findChild(findChild(root, 'sheetPr'), 'pageSetUpPr')?.attribs ?? {};
  return parseXmlBoolean(fitToPage) && findChild(root, 'pageSetup')?.attribs.fitToHeight !== '0';
}

function readCells(
  rowElement: Element,
  rowNumber: number,
  sheetName: string,
  sharedStrings: Element[],
): FormCell[] {
  let columnNumber = 0;
  return listChildren(rowElement, 'c').map(element => {
    const { r: address, t: type } = element.attribs;
    columnNumber = address ? parseRange(address).firstColumn : columnNumber + 1;
    const location = formatCellLocation(sheetName, formatAddress(columnNumber, rowNumber));
    const formulaElement = findChild(element, 'f');
    const richText =
      type === 's'
        ? sharedStrings[parseInt(getText(findChild(element, 'v')), 10)]
        : findChild(element, 'is');
    return {
      element,
      columnNumber,
      rowNumber,
      location,
      formula: formulaElement ? getText(formulaElement) : null,
      template: richText && !formulaElement ? parseCellTemplate(richText, location) : null,
    };
  });
}

/** Only the first cell of a shared formula has its text. The others are offset from that cell. */
function resolveSharedFormulas(cells: FormCell[]): void {
  const firstCellsById = new Map<string | undefined, FormCell>();
  for (const cell of cells) {
    const { t: type, si: id } = findChild(cell.element, 'f')?.attribs ?? {};
    if (type !== 'shared') continue;
    if (cell.formula) firstCellsById.set(id, cell);
    const firstCell = firstCellsById.get(id);
    if (!firstCell?.formula) {
      throw new FormError(`${cell.location}: the formula cannot be read. Type it again.`);
    }
    cell.formula = copyFormula(
      firstCell.formula,
      cell.columnNumber - firstCell.columnNumber,
      cell.rowNumber - firstCell.rowNumber,
    );
  }
}

/** A value in a hidden cell would count as placed, though no reader sees it. */
function assertFillableCells(sheet: FormSheet, row: FormRow): void {
  for (const { formula, template, columnNumber, location } of row.cells) {
    if (formula) assertNoPlaceholder(formula, location, 'a formula');
    if (!template) continue;
    const isHidden = [row.element, findColumn(sheet, columnNumber)].some(element =>
      parseXmlBoolean(element?.attribs.hidden),
    );
    const merge = findMerge(sheet, columnNumber, row.rowNumber);
    const isCovered = merge && (merge.firstColumn < columnNumber || merge.firstRow < row.rowNumber);
    if (isHidden || isCovered || sheet.isHidden) {
      throw new FormError(
        `${location}: the placeholder is not visible. Unhide or unmerge the cell, or delete its text.`,
      );
    }
  }
}

export function readFormSheet(sheet: SheetPart, sharedStrings: Element[]): FormSheet {
  let rowNumber = 0;
  const rows = listChildren(findChild(sheet.root, 'sheetData'), 'row').map(element => {
    rowNumber = Number(element.attribs.r ?? rowNumber + 1);
    return { element, rowNumber, cells: readCells(element, rowNumber, sheet.name, sharedStrings) };
  });
  resolveSharedFormulas(rows.flatMap(row => row.cells).filter(cell => cell.formula !== null));
  const merges = listChildren(findChild(sheet.root, 'mergeCells')).map(merge =>
    parseRange(getAttribute(merge, 'ref')),
  );
  const formSheet = { ...sheet, rows, merges };
  for (const row of rows) assertFillableCells(formSheet, row);
  return formSheet;
}
