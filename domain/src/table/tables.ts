import type { Field, HeadingMatch } from './headings';
import {
  type Cell,
  EMPTY_CELL,
  formatRowLocation,
  listOwnTexts,
  type Row,
  type Sheet,
} from './sheet';
import { isSubheadingRow, joinSubheadings, qualifyQuantityHeadings } from './twoRowHeader';

export type HeadingMatcher = (heading: string) => HeadingMatch | null;

/** A header row and the rows below it, up to the next header row. */
export interface Table {
  sheetName: string | null;
  headerRowNumber: number;
  headings: string[];
  /** The indexes of each field's best-matching columns. More than one is ambiguous. */
  columnIndexes: Partial<Record<Field, number[]>>;
  rows: Row[];
}

type RowBlock = [headerRow: Row, ...rows: Row[]];

const LOWEST_RANK = Number.MAX_SAFE_INTEGER;
const HEADER_SEARCH_ROW_COUNT = 100;
const HEADER_WEIGHTS: Partial<Record<Field, number>> = {
  code: 2,
  quantity: 2,
  name: 1,
  description: 1,
  unit: 1,
};
/** Reached by a code or a quantity heading together with another weighted one. */
const CERTAIN_HEADER_SCORE = 3;
const POSSIBLE_HEADER_SCORE = 2;

export function getHeaderScore(texts: string[], matchHeading: HeadingMatcher): number {
  const fields = new Set(texts.map(text => matchHeading(text)?.field));
  return [...fields].reduce((score, field) => score + ((field && HEADER_WEIGHTS[field]) ?? 0), 0);
}

function hasNumberCell(row: Row): boolean {
  return row.cells.some(cell => /^\d/.test(cell.text));
}

/** A column headed "Item" can hold names, codes or line numbers. Its values tell which. */
function refineNameMatch(match: HeadingMatch, texts: string[]): HeadingMatch {
  const isMostly = (pattern: RegExp): boolean =>
    texts.filter(text => pattern.test(text)).length * 2 > texts.length;
  if (isMostly(/^(?:\d[ .-]?){6}$/)) return { field: 'code', rank: LOWEST_RANK };
  return isMostly(/^\d[\d.]*$/) ? { field: 'lineNumber', rank: LOWEST_RANK } : match;
}

function mapColumns(
  headings: string[],
  rows: Row[],
  matchHeading: HeadingMatcher,
): Table['columnIndexes'] {
  const columnIndexes: Table['columnIndexes'] = {};
  const bestRanks = new Map<Field, number>();
  headings.forEach((heading, index) => {
    let match = matchHeading(heading);
    if (!match) return;
    if (match.field === 'name') {
      const itemRows = rows.filter(hasNumberCell);
      match = refineNameMatch(
        match,
        itemRows.flatMap(row => row.cells[index]?.text || []),
      );
    }
    const bestRank = bestRanks.get(match.field) ?? Infinity;
    if (match.rank === bestRank) columnIndexes[match.field]?.push(index);
    if (match.rank < bestRank) {
      bestRanks.set(match.field, match.rank);
      columnIndexes[match.field] = [index];
    }
  });
  return columnIndexes;
}

function createTable(
  sheet: Sheet,
  [headerRow, ...rows]: RowBlock,
  matchHeading: HeadingMatcher,
): Table {
  const rowAbove = sheet.rows[sheet.rows.indexOf(headerRow) - 1];
  const [rowBelow] = rows;
  const hasSubheadings =
    rowBelow !== undefined && !hasNumberCell(rowBelow) && isSubheadingRow(headerRow, rowBelow);
  const headings = hasSubheadings
    ? joinSubheadings(headerRow, rowBelow)
    : qualifyQuantityHeadings(headerRow, rowAbove);
  return {
    sheetName: sheet.name,
    headerRowNumber: headerRow.rowNumber,
    headings,
    columnIndexes: mapColumns(headings, rows, matchHeading),
    rows: hasSubheadings ? rows.slice(1) : rows,
  };
}

/** Splits a sheet at its header rows. Rows above the first header row belong to no table. */
export function findTables(sheet: Sheet, matchHeading: HeadingMatcher): Table[] {
  const hasScore = (row: Row, score: number): boolean =>
    getHeaderScore(listOwnTexts(row), matchHeading) >= score;
  const leadingRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstHeaderRow =
    leadingRows.find(row => hasScore(row, CERTAIN_HEADER_SCORE)) ??
    leadingRows.find(row => !hasNumberCell(row) && hasScore(row, POSSIBLE_HEADER_SCORE));
  if (!firstHeaderRow) return [];

  const blocks: RowBlock[] = [];
  for (const row of sheet.rows.slice(sheet.rows.indexOf(firstHeaderRow))) {
    if (row === firstHeaderRow || (!hasNumberCell(row) && hasScore(row, CERTAIN_HEADER_SCORE))) {
      blocks.push([row]);
    } else {
      blocks[blocks.length - 1]?.push(row);
    }
  }
  return blocks.map(block => createTable(sheet, block, matchHeading));
}

export function hasColumn(table: Table, field: Field): boolean {
  return table.columnIndexes[field] !== undefined;
}

export function getCell(table: Table, row: Row, field: Field): Cell {
  const columnIndex = table.columnIndexes[field]?.[0];
  return columnIndex === undefined ? EMPTY_CELL : (row.cells[columnIndex] ?? EMPTY_CELL);
}

export function formatHeaderLocation(table: Table): string {
  return formatRowLocation({ sheetName: table.sheetName, rowNumber: table.headerRowNumber });
}

export function quoteHeadings(headings: string[]): string {
  return headings
    .filter(heading => heading !== '')
    .map(heading => `"${heading.replace(/\s+/g, ' ')}"`)
    .join(', ');
}
