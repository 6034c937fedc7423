import type { CellObject, Range } from '@e965/xlsx';
import { Parser } from 'htmlparser2';

import { assertWithinLimit, type TableLimits } from '../limits';
import { createSheetStyles, getCellKey } from './sheetStyles';
import type { WorkbookContent, WorkbookOptions } from './types';
import { convertWorkbook } from './worksheet';

interface HtmlCell {
  attributes: Record<string, string>;
  text: string;
  unstruckText: string;
}

interface HtmlRow {
  cells: HtmlCell[];
  isHidden?: boolean;
}

/** What an element inherits from those around it. */
interface ElementContext {
  row?: HtmlRow;
  cell?: HtmlCell;
  isStruck?: boolean;
  isHidden?: boolean;
}

const STRIKE_ELEMENTS = ['s', 'strike', 'del'];
const LINE_BREAK_ELEMENTS = ['br', 'p', 'div', 'li'];
/** LibreOffice writes a cell's note as `comment`. */
const INVISIBLE_ELEMENTS = ['script', 'style', 'comment'];
const EXCLUDING_CLASS_RULE = /\.[\w-]{1,40}\s{0,9}\{[^{}]*(?:line-through|display: ?none)/;
const STYLE_SHEET_WARNING =
  'In this file, hidden and struck-through rows may be read like any other. Check the lines.';

function parseRows(html: string, limits: TableLimits): HtmlRow[] {
  const rows: HtmlRow[] = [];
  const outerContexts: ElementContext[] = [];
  let context: ElementContext = {};
  let elementCount = 0;

  function appendText(text: string): void {
    const { cell, row, isHidden, isStruck } = context;
    if (!cell || (isHidden && !row?.isHidden)) return;
    cell.text += text;
    if (!isStruck) cell.unstruckText += text;
  }

  new Parser({
    onopentag(name, attributes) {
      const style = attributes.style ?? '';
      outerContexts.push(context);
      context = { ...context };
      context.isStruck ||= STRIKE_ELEMENTS.includes(name) || style.includes('line-through');
      context.isHidden ||= 'hidden' in attributes || /display: ?none/i.test(style);
      if (INVISIBLE_ELEMENTS.includes(name)) context.cell = undefined;
      if (LINE_BREAK_ELEMENTS.includes(name)) appendText('\n');
      if (name === 'tr') {
        context.row = { cells: [], isHidden: context.isHidden };
        rows.push(context.row);
        elementCount += 1;
      } else if (name === 'td' || name === 'th') {
        context.cell = { attributes, text: '', unstruckText: '' };
        context.row?.cells.push(context.cell);
        elementCount += 1;
      }
      assertWithinLimit(limits, 'cellCount', elementCount);
    },
    ontext: text => appendText(text.replace(/\s+/g, ' ')),
    onclosetag() {
      context = outerContexts.pop() ?? {};
    },
  }).end(html);
  return rows;
}

/** LibreOffice keeps the value and the format of a number or a date in attributes. */
function createCell(text: string, { sdval, sdnum }: HtmlCell['attributes']): CellObject {
  return sdval ? { t: 'n', v: Number(sdval), z: sdnum?.split(';')[2] } : { t: 's', v: text };
}

function parseSpan(value: string | undefined): number {
  return Math.max(parseInt(value ?? '', 10) || 1, 1);
}

/**
 * Reads the tables of a web page as one sheet, as Excel does. SheetJS is not used, because it leaves
 * most character references undecoded and reads `<s>5</s> 100` as 5100.
 */
export function readHtml(html: string, options: WorkbookOptions): WorkbookContent {
  const styles = createSheetStyles();
  const merges: Range[] = [];
  const mergesByColumnIndex = new Map<number, Range>();

  const cellMatrix = parseRows(html, options.limits).map((row, rowIndex) => {
    if (row.isHidden) styles.hiddenRowIndexes.add(rowIndex);
    const cells: CellObject[] = [];
    let columnIndex = 0;
    for (const { attributes, text, unstruckText } of row.cells) {
      let merge = mergesByColumnIndex.get(columnIndex);
      while (merge && merge.e.r >= rowIndex) {
        columnIndex = merge.e.c + 1;
        merge = mergesByColumnIndex.get(columnIndex);
      }
      const isStruck = unstruckText.trim() === '' && text.trim() !== '';
      if (isStruck) styles.struckCellKeys.add(getCellKey(rowIndex, columnIndex));
      cells[columnIndex] = createCell(isStruck ? text : unstruckText, attributes);

      const end = {
        r: rowIndex + parseSpan(attributes.rowspan) - 1,
        c: columnIndex + parseSpan(attributes.colspan) - 1,
      };
      if (end.r > rowIndex) {
        const range = { s: { r: rowIndex, c: columnIndex }, e: end };
        merges.push(range);
        mergesByColumnIndex.set(columnIndex, range);
      }
      columnIndex = end.c + 1;
    }
    return cells;
  });

  const worksheet = { '!data': cellMatrix, '!merges': merges };
  const workbook = { SheetNames: ['Sheet1'], Sheets: { Sheet1: worksheet } };
  return {
    ...convertWorkbook(workbook, [styles], options),
    warnings: EXCLUDING_CLASS_RULE.test(html) ? [STYLE_SHEET_WARNING] : [],
  };
}
