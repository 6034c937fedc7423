import type { Field, HeadingMatch, HeadingMatcher } from './headings';
import { hasNumberCell, listColumnTexts, matchesMostTexts, type Row } from './sheet';
import type { Table } from './table';

export interface Column {
  heading: string;
  isHidden: boolean;
}

/** Both exceed the rank of every heading pattern. */
const INFERRED_FIELD_RANK = 10;
const HIDDEN_COLUMN_RANK_PENALTY = 100;
/** Only breaks a tie, as between the units of a requested and an offered quantity. */
const EMPTY_COLUMN_RANK_PENALTY = 0.25;
/** All columns of these fields are read, so they have no tie to break. */
const JOINED_FIELDS: Field[] = ['detail', 'maker', 'partNumber', 'remark'];

/** A column headed "Item" can hold names, codes or line numbers. Its values tell which. */
function refineNameMatch(match: HeadingMatch, texts: string[]): HeadingMatch {
  if (matchesMostTexts(texts, text => /^(?:\d[ .-]?){6}$/.test(text))) {
    return { field: 'code', rank: INFERRED_FIELD_RANK };
  }
  return matchesMostTexts(texts, text => /^\d[\d.]*$/.test(text))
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
  const columnTexts = listColumnTexts(rows.filter(hasNumberCell));
  columns.forEach(({ heading, isHidden }, index) => {
    const headingMatch = matchHeading(heading);
    if (!headingMatch) return;
    const texts = columnTexts[index] ?? [];
    const match =
      headingMatch.field === 'name' ? refineNameMatch(headingMatch, texts) : headingMatch;
    const isEmpty = texts.length === 0 && !JOINED_FIELDS.includes(match.field);
    const rank =
      match.rank +
      (isHidden ? HIDDEN_COLUMN_RANK_PENALTY : 0) +
      (isEmpty ? EMPTY_COLUMN_RANK_PENALTY : 0);
    const bestRank = bestRanks.get(match.field) ?? Infinity;
    if (rank === bestRank) columnIndexes[match.field]?.push(index);
    if (rank < bestRank) {
      bestRanks.set(match.field, rank);
      columnIndexes[match.field] = [index];
    }
  });
  return columnIndexes;
}
