import { CODE_RANGE_SQL, formatCodeSql, getCodeRange } from '../catalogue/queries';
import type { SqlConnection, SqlValue } from '../catalogue/sqlConnection';
import type { Match, MatchKind, MatchResult, SearchOptions } from '../catalogue/types';
import { CODE_LENGTH, normalizeCodeText, parseCode } from '../codes';
import { DESCRIPTION_MARKER, MAX_RARE_POSTING_COUNT, PREFIX_MARKER } from './indexFormat';
import { MAX_MATCH_COUNT } from './limits';
import { getQueryReadings } from './queryTerms';

/** The additional row shows whether the result is truncated. */
const ROW_LIMIT = MAX_MATCH_COUNT + 1;
const CODE_PREFIX = /^\d{1,6}$/;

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

/**
 * Gives an FTS5 expression for each prefix. FTS5's own prefix query reads every posting before it
 * returns a row, so a common prefix has an expression of exact terms, which lets LIMIT stop early.
 */
const PREFIX_EXPRESSIONS_SQL = `
  SELECT value AS prefix, coalesce(
    (SELECT '"' || term || '"' FROM terms WHERE term = value || '${PREFIX_MARKER}'),
    (SELECT '"' || group_concat(term, '" OR "') || '"' FROM terms
      WHERE term >= value AND term < value || char(0x10ffff)
      HAVING sum(item_count) > ${MAX_RARE_POSTING_COUNT}),
    '"' || value || '"*'
  ) AS expression
  FROM json_each(?)`;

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

async function findTextMatches(
  connection: SqlConnection,
  query: string,
  categoryId: string,
): Promise<Match[]> {
  const readings = getQueryReadings(query);
  if (readings.length === 0) return [];

  const prefixes = [...new Set(readings.flat())].flatMap(term => [term, DESCRIPTION_MARKER + term]);
  const rows = await connection.queryRows<{ prefix: string; expression: string }>(
    PREFIX_EXPRESSIONS_SQL,
    [JSON.stringify(prefixes)],
  );
  const expressions = new Map(rows.map(row => [row.prefix, row.expression]));

  function queryFurtherMatches(kind: MatchKind, previousMatches: Match[]): Promise<Match[]> {
    const formatTerm = (term: string): string =>
      kind === 'name'
        ? `(${expressions.get(term)})`
        : `(${expressions.get(term)} OR ${expressions.get(DESCRIPTION_MARKER + term)})`;
    return queryMatches(connection, kind, TEXT_MATCHES_SQL, [
      readings.map(terms => terms.map(formatTerm).join(' AND ')).join(' OR '),
      ...getCodeRange(categoryId),
      JSON.stringify(previousMatches.map(match => match.code)),
      ROW_LIMIT - previousMatches.length,
    ]);
  }

  const nameMatches = await queryFurtherMatches('name', []);
  if (nameMatches.length === ROW_LIMIT) return nameMatches;
  return nameMatches.concat(await queryFurtherMatches('description', nameMatches));
}

async function listRankedMatches(
  connection: SqlConnection,
  query: string,
  categoryId: string,
): Promise<Match[]> {
  const codeText = normalizeCodeText(query);
  if (CODE_PREFIX.test(codeText)) return findCodeMatches(connection, codeText, categoryId);

  const textMatches = await findTextMatches(connection, query, categoryId);
  const code = parseCode(query);
  if (code === null) return textMatches;
  const codeMatches = await findCodeMatches(connection, code, categoryId);
  return [...codeMatches, ...textMatches.filter(match => match.code !== code)];
}

/** Ranks exact code, code prefix, name and description matches in that order, each by code. */
export async function findMatches(
  connection: SqlConnection,
  query: string,
  { categoryId = '' }: SearchOptions = {},
): Promise<MatchResult> {
  const matches = await listRankedMatches(connection, query, categoryId);
  return {
    matches: matches.slice(0, MAX_MATCH_COUNT),
    isTruncated: matches.length > MAX_MATCH_COUNT,
  };
}
