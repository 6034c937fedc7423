import { CODE_RANGE_SQL, formatCodeSql, getCodeRange } from '../catalogue/queries';
import type { SqlConnection, SqlValue } from '../catalogue/sqlConnection';
import type { Match, MatchKind, MatchResult, SearchOptions } from '../catalogue/types';
import { CODE_LENGTH, normalizeCodeText, parseCodePrefix } from '../codes';
import { MAX_MATCH_COUNT } from './limits';
import { type MatchExpressions, readMatchExpressions } from './matchExpressions';

/** An item matches if it satisfies either criterion. */
export interface MatchCriteria {
  codePrefix: string | null;
  expressions: MatchExpressions | null;
}

/** The additional row shows whether the result is truncated. */
const ROW_LIMIT = MAX_MATCH_COUNT + 1;

/** One JSON array for each field costs half as much as one row or JSON object for each item. */
type MatchColumns = [codes: string[], names: string[], units: string[], imageKeyLists: string[][]];

/** The aggregates read rows in the order of the LIMITed subquery, which CROSS JOIN keeps outermost. */
const SELECT_MATCH_COLUMNS = `
  SELECT format('[%s,%s,%s,[%s]]',
    json_group_array(${formatCodeSql('code')}), json_group_array(name), json_group_array(unit),
    group_concat(image_keys)
  ) AS json`;

const CODE_MATCHES_SQL = `${SELECT_MATCH_COLUMNS}
  FROM (SELECT * FROM items WHERE code ${CODE_RANGE_SQL} ORDER BY code LIMIT ${ROW_LIMIT})`;

const TEXT_MATCHES_SQL = `${SELECT_MATCH_COLUMNS}
  FROM (
    SELECT rowid AS code FROM item_search(?)
    WHERE rowid ${CODE_RANGE_SQL} AND rowid NOT IN (SELECT CAST(value AS INTEGER) FROM json_each(?))
    ORDER BY rowid LIMIT CAST(? AS INTEGER)
  ) CROSS JOIN items USING (code)`;

async function queryMatches(
  connection: SqlConnection,
  kind: MatchKind,
  sql: string,
  parameters: SqlValue[],
): Promise<Match[]> {
  const [row] = await connection.queryRows<{ json: string }>(sql, parameters);
  if (!row) return [];
  const [codes, names, units, imageKeyLists] = JSON.parse(row.json) as MatchColumns;
  return codes.map((code, index) => ({
    code,
    name: names[index] ?? '',
    unit: units[index] ?? '',
    imageKeys: imageKeyLists[index] ?? [],
    kind,
  }));
}

async function findCodeMatches(
  connection: SqlConnection,
  codePrefix: string,
  categoryId: string,
): Promise<Match[]> {
  const longerPrefix = codePrefix.length > categoryId.length ? codePrefix : categoryId;
  if (!longerPrefix.startsWith(codePrefix) || !longerPrefix.startsWith(categoryId)) return [];
  const kind = codePrefix.length === CODE_LENGTH ? 'exactCode' : 'codePrefix';
  return queryMatches(connection, kind, CODE_MATCHES_SQL, getCodeRange(longerPrefix));
}

export async function readMatchCriteria(
  connection: SqlConnection,
  query: string,
): Promise<MatchCriteria> {
  const codePrefix = parseCodePrefix(query);
  // Digits with punctuation (`22-32`, `#4005`) may be a size or a model too.
  const isOnlyCode = normalizeCodeText(query) === codePrefix;
  const expressions = isOnlyCode ? null : await readMatchExpressions(connection, query);
  return { codePrefix, expressions };
}

/** Ranks exact code, code prefix, name and description matches in that order, each by code. */
export async function findMatches(
  connection: SqlConnection,
  { codePrefix, expressions }: MatchCriteria,
  { categoryId = '' }: SearchOptions = {},
): Promise<MatchResult> {
  let matches = codePrefix ? await findCodeMatches(connection, codePrefix, categoryId) : [];
  for (const kind of ['name', 'description'] as const) {
    if (!expressions || matches.length === ROW_LIMIT) break;
    const furtherMatches = await queryMatches(connection, kind, TEXT_MATCHES_SQL, [
      expressions[kind],
      ...getCodeRange(categoryId),
      JSON.stringify(matches.map(match => match.code)),
      ROW_LIMIT - matches.length,
    ]);
    matches = matches.concat(furtherMatches);
  }
  return {
    matches: matches.slice(0, MAX_MATCH_COUNT),
    isTruncated: matches.length > MAX_MATCH_COUNT,
  };
}
