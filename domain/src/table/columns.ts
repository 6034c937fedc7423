import type { Field, HeadingMatch, HeadingMatcher } from './headings';
import { hasNumberCell, type Row } from './sheet';
import type { Table } from './table';

export interface Column {
  heading: string;
  isHidden: boolean;
}

/** Both exceed the rank of every heading pattern. */
const INFERRED_FIELD_RANK = 10;
const HIDDEN_COLUMN_RANK_PENALTY = 100;

/** A column headed "Item" can hold names, codes or line numbers. Its values tell which. */
function refineNameMatch(match: HeadingMatch, rows: Row[], columnIndex: number): HeadingMatch {
  const texts = rows.filter(hasNumberCell).flatMap(row => row.cells[columnIndex]?.text || []);
  const matchesMostTexts = (pattern: RegExp): boolean =>
    texts.filter(text => pattern.test(text)).length * 2 > texts.length;
  if (matchesMostTexts(/^(?:\d[ .-]?){6}$/)) return { field: 'code', rank: INFERRED_FIELD_RANK };
  return matchesMostTexts(/^\d[\d.]*$/)
    ? { field: 'lineNumber', rank: INFERRED_FIELD_RANK }
    : match;
}

/** Finds each field's best columns. A hidden column is used only if no visible one has its field. */
export function mapColumns(
  columns: Column[],
  rows: Row[],
  matchHeading: HeadingMatcher,
): Table['columnIndexes'] {
  const columnIndexes: Table['columnIndexes'] = {};
  const bestRanks = new Map<Field, number>();
  columns.forEach(({ heading, isHidden }, index) => {
    const headingMatch = matchHeading(heading);
    if (!headingMatch) return;
    const match =
      headingMatch.field === 'name' ? refineNameMatch(headingMatch, rows, index) : headingMatch;
    const rank = match.rank + (isHidden ? HIDDEN_COLUMN_RANK_PENALTY : 0);
    const bestRank = bestRanks.get(match.field) ?? Infinity;
    if (rank === bestRank) columnIndexes[match.field]?.push(index);
    if (rank < bestRank) {
      bestRanks.set(match.field, rank);
      columnIndexes[match.field] = [index];
    }
  });
  return columnIndexes;
}
