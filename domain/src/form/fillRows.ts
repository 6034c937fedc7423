import type { Element } from 'domhandler';

import { formatColumnLetters } from '../table/sheet';
import { getRowHeight, measureCellArea } from './cellArea';
import { readCellStyle } from './cellStyles';
import type { CellTemplate } from './cellTemplate';
import { fillCell, type FilledCell } from './fillCell';
import { FormError } from './formError';
import type { FormCell, FormRow, FormSheet } from './formSheet';
import type { FormValue, FormValues } from './formValues';
import type { Form } from './readForm';
import { type CellRange, formatRange, offsetRows, parseRange } from './references';
import {
  moveFirstRow,
  moveFormula,
  repeatFormula,
  type RowExpansion,
  spansLineRow,
} from './rowExpansion';
import { createElement, findChild } from './xml';

/** How filling changed a sheet's layout, by the row numbers that it had before. */
export interface LayoutChanges {
  addedMerges: CellRange[];
  enlargedRowNumbers: Set<number>;
}

interface RowContext {
  form: Form;
  sheet: FormSheet;
  row: FormRow;
  isLineRow: boolean;
  expansion: RowExpansion;
  changes: LayoutChanges;
}

interface WrittenCell {
  attributes: Record<string, string>;
  children: Element['children'];
  /** The points by which the row is too low for this cell. */
  missingHeight: number;
}

/** The line row's writers run once for each line, so each is prepared beforehand. */
type Writer<Result> = (rowNumber: number, values: FormValues) => Result;

const MAX_ROW_HEIGHT_POINTS = 409;

function createTemplateWriter(
  { form, sheet, row, isLineRow, changes }: RowContext,
  cell: FormCell,
  template: CellTemplate,
): Writer<WrittenCell> {
  const { element } = cell;
  const style = readCellStyle(form.styleSheet, element.attribs.s);
  const area = measureCellArea(sheet, row, cell, style.canOverflow && !isLineRow);
  const templateCell = { element, template, style, area };
  // Units, quantities and empty values repeat on many lines.
  const filledCells = new Map<FormValue | undefined, FilledCell>();
  return (_rowNumber, values) => {
    const soleValue = template.soleField && values[template.soleField];
    const filledCell = filledCells.get(soleValue) ?? fillCell(form, templateCell, values);
    if (soleValue !== undefined) filledCells.set(soleValue, filledCell);
    const { type, children, styleIndex, wrappedHeight } = filledCell;
    if (wrappedHeight > 0 && area.overflowRange) changes.addedMerges.push(area.overflowRange);
    return {
      attributes: { s: styleIndex, ...(type !== 'n' && { t: type }) },
      children,
      missingHeight: wrappedHeight - area.height,
    };
  };
}

/** Writes a formula without its cached result and that result's type, which are stale. */
function createFormulaWriter(
  { form, sheet, isLineRow, expansion }: RowContext,
  { element, location, rowNumber: ownRowNumber }: FormCell,
  formula: string,
): Writer<WrittenCell> {
  const { t: resultType, vm: resultMetadata, ...attributes } = element.attribs;
  const { t: type, ref = '' } = findChild(element, 'f')?.attribs ?? {};
  const range = type === 'array' ? parseRange(ref) : null;
  const crossesLineRow =
    range !== null && sheet === form.lineSheet && spansLineRow(range, expansion);
  if (type === 'dataTable' || crossesLineRow) {
    throw new FormError(
      `${location}: a formula that fills several rows cannot be moved. Delete it.`,
    );
  }

  const context = { ...expansion, sheetName: sheet.name, location };
  return rowNumber => {
    const rowOffset = rowNumber - ownRowNumber;
    const text = isLineRow
      ? repeatFormula(formula, ownRowNumber, rowOffset, context)
      : moveFormula(formula, context);
    const arrayAttributes = range
      ? { t: 'array', ref: formatRange(offsetRows(range, rowOffset)) }
      : undefined;
    const children = [createElement(element, 'f', arrayAttributes, text)];
    return { attributes, children, missingHeight: 0 };
  };
}

function createCellWriter(context: RowContext, cell: FormCell): Writer<WrittenCell> {
  const { element, template, formula } = cell;
  if (template) return createTemplateWriter(context, cell, template);
  if (formula !== null) return createFormulaWriter(context, cell, formula);
  return () => ({ attributes: element.attribs, children: element.children, missingHeight: 0 });
}

function createRowWriter(context: RowContext): Writer<Element> {
  const { sheet, row, changes } = context;
  const columns = row.cells.map(cell => ({
    letters: formatColumnLetters(cell.columnNumber - 1),
    writeCell: createCellWriter(context, cell),
  }));
  const height = row.cells.some(cell => cell.template) ? getRowHeight(sheet, row.rowNumber) : 0;

  return (rowNumber, values) => {
    let addedHeight = 0;
    const cells = columns.map(({ letters, writeCell }) => {
      const { attributes, children, missingHeight } = writeCell(rowNumber, values);
      addedHeight = Math.max(addedHeight, missingHeight);
      return createElement(row.element, 'c', { ...attributes, r: letters + rowNumber }, children);
    });
    const attributes: Record<string, string> = { ...row.element.attribs, r: String(rowNumber) };
    // The height is explicit, because Excel never fits a row to merged cells.
    if (addedHeight > 0) {
      attributes.ht = String(Math.min(Math.ceil(height + addedHeight), MAX_ROW_HEIGHT_POINTS));
      attributes.customHeight = '1';
      changes.enlargedRowNumbers.add(row.rowNumber);
    }
    return createElement(row.element, 'row', attributes, cells);
  };
}

/** Fills the placeholders of `sheet`, repeats its line row if it has it, and moves its formulas. */
export function fillRows(
  form: Form,
  sheet: FormSheet,
  expansion: RowExpansion,
  values: { document: FormValues; lines: FormValues[] },
): LayoutChanges {
  const changes: LayoutChanges = { addedMerges: [], enlargedRowNumbers: new Set() };
  const sheetData = findChild(sheet.root, 'sheetData');
  if (!sheetData) return changes;

  const isLineSheet = sheet === form.lineSheet;
  sheetData.children = sheet.rows.flatMap(row => {
    const isLineRow = isLineSheet && row.rowNumber === form.lineRowNumber;
    const writeRow = createRowWriter({ form, sheet, row, isLineRow, expansion, changes });
    const rowNumber = isLineSheet ? moveFirstRow(row.rowNumber, expansion) : row.rowNumber;
    return isLineRow
      ? values.lines.map((lineValues, index) => writeRow(rowNumber + index, lineValues))
      : writeRow(rowNumber, values.document);
  });
  return changes;
}
