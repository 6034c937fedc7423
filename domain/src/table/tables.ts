import type { Field, HeadingMatch } from './headings';
import { type Cell, EMPTY_CELL, formatRowLocation, type Row, type Sheet } from './sheet';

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

function listTexts(row: Row): string[] {
  return row.cells.map(cell => (cell.isInherited ? '' : cell.text));
}

function hasNumberCell(row: Row): boolean {
  return row.cells.some(cell => /^\d/.test(cell.text));
}

function mapColumns(headings: string[], matchHeading: HeadingMatcher): Table['columnIndexes'] {
  const columnIndexes: Table['columnIndexes'] = {};
  const bestRanks = new Map<Field, number>();
  headings.forEach((heading, index) => {
    const match = matchHeading(heading);
    if (!match) return;
    const bestRank = bestRanks.get(match.field) ?? Infinity;
    if (match.rank === bestRank) columnIndexes[match.field]?.push(index);
    if (match.rank < bestRank) {
      bestRanks.set(match.field, match.rank);
      columnIndexes[match.field] = [index];
    }
  });
  return columnIndexes;
}

/**
 * Returns the headings of a two-row header, such as "Quantity" above "On board" and "Required", or
 * null if `nextRow` is not part of the header.
 */
function joinSubheadings(
  headings: string[],
  nextRow: Row,
  matchHeading: HeadingMatcher,
): string[] | null {
  if (hasNumberCell(nextRow)) return null;
  const subheadings = listTexts(nextRow);
  const isSectionTitle = subheadings.filter(text => text !== '').length === 1;
  const columnCount = Math.max(headings.length, subheadings.length);
  let groupHeading = '';
  let hasQuantitySubheading = false;

  const joinedHeadings = Array.from({ length: columnCount }, (_, index) => {
    const heading = headings[index] ?? '';
    const subheading = subheadings[index] ?? '';
    groupHeading = heading || groupHeading;
    if (subheading === '') return heading;

    const joinedHeading = `${groupHeading} ${subheading}`;
    const candidates = isSectionTitle ? [joinedHeading] : [joinedHeading, subheading];
    const knownHeading = candidates.find(candidate => matchHeading(candidate));
    const field = matchHeading(knownHeading ?? heading)?.field;
    const isQuantity = field === 'quantity' || field === 'remainingOnBoard';
    if (knownHeading && isQuantity) hasQuantitySubheading = true;
    // An unknown word under "Quantity", such as "Approved", makes it another quantity.
    return knownHeading ?? (field && !isQuantity ? heading : joinedHeading);
  });
  return hasQuantitySubheading ? joinedHeadings : null;
}

/** Splits a sheet at its header rows. Rows above the first header row belong to no table. */
export function findTables(sheet: Sheet, matchHeading: HeadingMatcher): Table[] {
  const hasScore = (row: Row, score: number): boolean =>
    getHeaderScore(listTexts(row), matchHeading) >= score;
  const leadingRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const firstHeaderRow =
    leadingRows.find(row => hasScore(row, CERTAIN_HEADER_SCORE)) ??
    leadingRows.find(row => !hasNumberCell(row) && hasScore(row, POSSIBLE_HEADER_SCORE));
  if (!firstHeaderRow) return [];

  const blocks: { headerRow: Row; rows: Row[] }[] = [];
  for (const row of sheet.rows.slice(sheet.rows.indexOf(firstHeaderRow))) {
    if (row === firstHeaderRow || (!hasNumberCell(row) && hasScore(row, CERTAIN_HEADER_SCORE))) {
      blocks.push({ headerRow: row, rows: [] });
    } else {
      blocks[blocks.length - 1]?.rows.push(row);
    }
  }

  return blocks.map(({ headerRow, rows }) => {
    const ownHeadings = headerRow.cells.map(cell => cell.text);
    const joinedHeadings = rows[0] && joinSubheadings(ownHeadings, rows[0], matchHeading);
    const headings = joinedHeadings ?? ownHeadings;
    return {
      sheetName: sheet.name,
      headerRowNumber: headerRow.rowNumber,
      headings,
      columnIndexes: mapColumns(headings, matchHeading),
      rows: joinedHeadings ? rows.slice(1) : rows,
    };
  });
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
