import { type Column, mapColumns } from './columns';
import type { Field, HeadingMatcher } from './headings';
import { type Cell, hasNumberCell, listOwnTexts, type Row, type Sheet } from './sheet';
import type { Table } from './table';
import { isTwoRowHeader, joinHeaderRows } from './twoRowHeader';

/** A header and the rows below it, before their columns have fields. */
interface RowBlock {
  headerRowNumber: number;
  firstColumnIndex: number;
  columns: Column[];
  rows: Row[];
}

const HEADER_SEARCH_ROW_COUNT = 100;
const HEADER_WEIGHTS: Partial<Record<Field, number>> = {
  code: 2,
  quantity: 2,
  name: 1,
  description: 1,
  specification: 1,
  unit: 1,
};
/** Reached by a code or a quantity heading together with another weighted one. */
const CERTAIN_HEADER_SCORE = 3;
export const POSSIBLE_HEADER_SCORE = 2;
const DITTO_MARK = /^(?:-? ?(?:["“”〃]|''|ditto)\.? ?-?|- ?do ?-)$/i;
/** In another column, "DO" can be diesel oil. */
const UNIT_DITTO_MARK = /^-?do[.-]?$/i;
const MAX_DITTO_MARK_LENGTH = 10;

export function getHeaderScore(texts: string[], matchHeading: HeadingMatcher): number {
  const fields = new Set(texts.map(text => matchHeading(text)?.field));
  return [...fields].reduce((score, field) => score + ((field && HEADER_WEIGHTS[field]) ?? 0), 0);
}

/** The header can continue in the row below `headerRow`, or start in the row above it. */
function readHeader(
  headerRow: Row,
  rowAbove: Row | undefined,
  rowBelow: Row | undefined,
): { headings: string[]; lastRowNumber: number } {
  if (rowBelow && isTwoRowHeader(headerRow, rowBelow)) {
    return { headings: joinHeaderRows(headerRow, rowBelow), lastRowNumber: rowBelow.rowNumber };
  }
  const headings =
    rowAbove && !hasNumberCell(rowAbove) && isTwoRowHeader(rowAbove, headerRow)
      ? joinHeaderRows(rowAbove, headerRow)
      : headerRow.cells.map(cell => cell.text);
  return { headings, lastRowNumber: headerRow.rowNumber };
}

function splitAtHeaders(sheet: Sheet, matchHeading: HeadingMatcher): RowBlock[] {
  const hasScore = (row: Row, score: number): boolean =>
    getHeaderScore(listOwnTexts(row), matchHeading) >= score;
  const leadingRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstHeaderRow =
    leadingRows.find(row => hasScore(row, CERTAIN_HEADER_SCORE)) ??
    leadingRows.find(row => !hasNumberCell(row) && hasScore(row, POSSIBLE_HEADER_SCORE));
  if (!firstHeaderRow) return [];

  const blocks: RowBlock[] = [];
  let nextRowNumber = firstHeaderRow.rowNumber;
  sheet.rows.forEach((row, rowIndex) => {
    if (row.rowNumber < nextRowNumber) return;
    if (row !== firstHeaderRow && (hasNumberCell(row) || !hasScore(row, CERTAIN_HEADER_SCORE))) {
      blocks[blocks.length - 1]?.rows.push(row);
      return;
    }
    const header = readHeader(row, sheet.rows[rowIndex - 1], sheet.rows[rowIndex + 1]);
    const columns = header.headings.map((heading, index) => ({
      heading,
      isHidden: sheet.hiddenColumnIndexes?.has(index) ?? false,
    }));
    blocks.push({ headerRowNumber: row.rowNumber, firstColumnIndex: 0, columns, rows: [] });
    nextRowNumber = header.lastRowNumber + 1;
  });
  return blocks;
}

/** Stacks the parts of a form that repeats all of its headings side by side. */
function stackRepeatedColumns(block: RowBlock): RowBlock {
  const headings = block.columns.map(column => column.heading);
  const distinctHeadings = [...new Set(headings)].filter(heading => heading !== '');
  const ranges = [...headings.keys()]
    .filter(index => headings[index] === distinctHeadings[0])
    .map((start, index, starts) => ({ start, end: starts[index + 1] }));
  const layouts = new Set(
    ranges.map(({ start, end }) => headings.slice(start, end).join('\t').trimEnd()),
  );
  const [firstRange, secondRange] = ranges;
  if (distinctHeadings.length < 2 || !firstRange || !secondRange || layouts.size > 1) return block;

  let remainingRows = block.rows;
  const rows = ranges.flatMap(({ start, end }) => {
    remainingRows = remainingRows.filter(row => row.cells.length > start);
    return remainingRows.map(row => ({ ...row, cells: row.cells.slice(start, end) }));
  });
  const columns = block.columns.slice(firstRange.start, firstRange.end);
  return { ...block, firstColumnIndex: firstRange.start, columns, rows };
}

/** Joins the pages of a form that repeats its header row. */
function joinRepeatedBlocks(blocks: RowBlock[]): RowBlock[] {
  const joinedBlocks: RowBlock[] = [];
  let previousLayout = '';
  for (const block of blocks) {
    const layout = JSON.stringify(block.columns);
    if (layout !== previousLayout) joinedBlocks.push({ ...block, rows: [] });
    for (const row of block.rows) joinedBlocks[joinedBlocks.length - 1]?.rows.push(row);
    previousLayout = layout;
  }
  return joinedBlocks;
}

/** Replaces each ditto mark with the cell of the item above, if that is filled. */
export function replaceDittoMarks(table: Table): Table {
  const unitIndex = table.columnIndexes.unit?.[0];
  const isDittoMark = ({ text }: Cell, index: number): boolean =>
    text.length <= MAX_DITTO_MARK_LENGTH &&
    (DITTO_MARK.test(text) || (index === unitIndex && UNIT_DITTO_MARK.test(text)));

  let cellsAbove: Cell[] = [];
  const replaceCell = (cell: Cell, index: number): Cell => {
    const cellAbove = cellsAbove[index];
    return isDittoMark(cell, index) && cellAbove?.text
      ? { ...cellAbove, isInherited: false }
      : cell;
  };
  const rows = table.rows.map(row => {
    const newRow = row.cells.some(isDittoMark)
      ? { ...row, cells: row.cells.map(replaceCell) }
      : row;
    if (hasNumberCell(newRow)) cellsAbove = newRow.cells;
    return newRow;
  });
  return { ...table, rows };
}

/** Returns a sheet's tables. Rows above the first header row belong to no table. */
export function findTables(sheet: Sheet, matchHeading: HeadingMatcher): Table[] {
  return joinRepeatedBlocks(splitAtHeaders(sheet, matchHeading).map(stackRepeatedColumns))
    .map(({ columns, ...block }) => ({
      ...block,
      sheetName: sheet.name,
      headings: columns.map(column => column.heading),
      columnIndexes: mapColumns(columns, block.rows, matchHeading),
    }))
    .map(replaceDittoMarks);
}
