import { type Column, mapColumns } from './columns';
import type { Field, HeadingMatcher } from './headings';
import { EMPTY_CELL, hasNumberCell, listOwnTexts, type Row, type Sheet } from './sheet';
import { getCell, quoteHeadings, type Table } from './table';
import { isTwoRowHeader, joinHeaderRows } from './twoRowHeader';

/** A header and the rows below it, before their columns have fields. */
interface RowBlock {
  headerRowNumber: number;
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
const POSSIBLE_HEADER_SCORE = 2;
const DITTO_MARK = /^-? ?(?:["”〃]|''|do|ditto)\.? ?-?$/i;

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
    rowAbove && isTwoRowHeader(rowAbove, headerRow)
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
      isHidden: sheet.hiddenColumnIndexes?.includes(index) ?? false,
    }));
    blocks.push({ headerRowNumber: row.rowNumber, columns, rows: [] });
    nextRowNumber = header.lastRowNumber + 1;
  });
  return blocks;
}

/** Splits a form that repeats all of its headings side by side, to fit more items on a page. */
function splitRepeatedColumns(block: RowBlock): RowBlock[] {
  const headings = block.columns.map(column => column.heading);
  const distinctHeadings = [...new Set(headings)].filter(heading => heading !== '');
  const ranges = [...headings.keys()]
    .filter(index => headings[index] === distinctHeadings[0])
    .map((start, index, starts) => ({ start, end: starts[index + 1] }));
  const layouts = new Set(
    ranges.map(({ start, end }) => quoteHeadings(headings.slice(start, end))),
  );
  if (distinctHeadings.length < 2 || ranges.length < 2 || layouts.size > 1) return [block];

  return ranges.map(({ start, end }) => ({
    ...block,
    columns: block.columns.slice(start, end),
    rows: block.rows.map(row => ({ ...row, cells: row.cells.slice(start, end) })),
  }));
}

/** On a line without a code, `"` stays: there it can be a unit that the user typed. */
function replaceDittoUnits(table: Table): Table {
  let previousUnitCell = EMPTY_CELL;
  const rows = table.rows.map(row => {
    const unitCell = getCell(table, row, 'unit');
    const isDitto = DITTO_MARK.test(unitCell.text);
    if (!isDitto && unitCell.text !== '') previousUnitCell = unitCell;
    if (!isDitto || previousUnitCell.text === '' || getCell(table, row, 'code').text === '')
      return row;
    return { ...row, cells: row.cells.map(cell => (cell === unitCell ? previousUnitCell : cell)) };
  });
  return { ...table, rows };
}

/** Returns a sheet's tables. Rows above the first header row belong to no table. */
export function findTables(sheet: Sheet, matchHeading: HeadingMatcher): Table[] {
  return splitAtHeaders(sheet, matchHeading)
    .flatMap(splitRepeatedColumns)
    .map(({ headerRowNumber, columns, rows }) => ({
      sheetName: sheet.name,
      headerRowNumber,
      headings: columns.map(column => column.heading),
      columnIndexes: mapColumns(columns, rows, matchHeading),
      rows,
    }))
    .map(replaceDittoUnits);
}
