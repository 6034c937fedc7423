import { CODE_RANGE_SQL, getCodeRange, queryJsonValues } from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import type { CategoryCount } from '../catalogue/types';
import { formatCode, getCategoryId } from '../codes';
import type { MatchCriteria } from './findMatches';
import { findFloorIndex } from './sortedCodes';

const PREFIX_CODES_SQL = `SELECT code FROM items WHERE code ${CODE_RANGE_SQL}`;
const TEXT_CODES_SQL = 'SELECT rowid AS code FROM item_search(?)';

/** Returns the numeric code of every match in the catalogue, in ascending order. */
export async function readMatchCodes(
  connection: SqlConnection,
  { codePrefix, expressions }: MatchCriteria,
): Promise<number[]> {
  const selections = [
    ...(codePrefix ? [{ sql: PREFIX_CODES_SQL, parameters: getCodeRange(codePrefix) }] : []),
    ...(expressions ? [{ sql: TEXT_CODES_SQL, parameters: [expressions.description] }] : []),
  ];
  if (selections.length === 0) return [];
  const codesSql = selections.map(({ sql }) => sql).join(' UNION ');
  return queryJsonValues(
    connection,
    `SELECT json_group_array(code) AS json FROM (${codesSql} ORDER BY code)`,
    selections.flatMap<string | number>(({ parameters }) => parameters),
  );
}

/** Returns the highest count first. It skips from category to category by binary search. */
export function countByCategory(sortedCodes: number[]): CategoryCount[] {
  const counts: CategoryCount[] = [];
  let startIndex = 0;
  while (startIndex < sortedCodes.length) {
    const categoryId = getCategoryId(formatCode(sortedCodes[startIndex] ?? 0));
    const [, lastCode] = getCodeRange(categoryId);
    const endIndex = findFloorIndex(sortedCodes, lastCode) + 1;
    counts.push({ categoryId, matchCount: endIndex - startIndex });
    startIndex = endIndex;
  }
  return counts.sort((first, second) => second.matchCount - first.matchCount);
}
