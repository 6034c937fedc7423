import {
  CODE_RANGE_SQL,
  getCodeRange,
  ITEM_SUMMARY_FIELDS,
  queryJsonValues,
} from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import type { Match, MatchResult, SearchOptions } from '../catalogue/types';
import { CODE_LENGTH, normalizeCodeText, parseCode } from '../codes';
import { DESCRIPTION_MARKER, PREFIX_MARKER } from './indexFormat';
import { MAX_MATCH_COUNT } from './limits';
import { getQueryReadings } from './queryTerms';

/** The additional row shows whether the result is truncated. */
const ROW_LIMIT = MAX_MATCH_COUNT + 1;
const CODE_PREFIX = /^\d{1,6}$/;

const CODE_MATCHES_SQL = `
  SELECT json_group_array(json_object(${ITEM_SUMMARY_FIELDS}, 'kind', ?) ORDER BY code) AS json
  FROM (SELECT * FROM items WHERE code ${CODE_RANGE_SQL} ORDER BY code LIMIT ${ROW_LIMIT}) AS items`;

/**
 * Gives an FTS5 expression of exact terms for each prefix. FTS5's own prefix query reads every
 * posting before it returns a row, whereas exact terms let LIMIT stop early.
 */
const PREFIX_EXPRESSIONS_SQL = `
  SELECT value AS prefix, '"' || coalesce(
    (SELECT term FROM terms WHERE term = value || '${PREFIX_MARKER}'),
    (SELECT group_concat(term, '" OR "') FROM terms
      WHERE term >= value AND term < value || char(0x10ffff)),
    value
  ) || '"' AS expression
  FROM json_each(?)`;

const TEXT_MATCHES_SQL = `
  WITH name_matches AS MATERIALIZED (
    SELECT rowid AS code, 'name' AS kind FROM item_search(?)
    WHERE rowid ${CODE_RANGE_SQL}
    ORDER BY rowid LIMIT ${ROW_LIMIT}
  ), description_matches AS (
    SELECT rowid AS code, 'description' AS kind FROM item_search(?)
    WHERE rowid ${CODE_RANGE_SQL} AND rowid NOT IN (SELECT code FROM name_matches)
    ORDER BY rowid LIMIT ${ROW_LIMIT} - (SELECT count(*) FROM name_matches)
  )
  SELECT json_group_array(
    json_object(${ITEM_SUMMARY_FIELDS}, 'kind', kind) ORDER BY kind = 'description', code
  ) AS json
  FROM (SELECT * FROM name_matches UNION ALL SELECT * FROM description_matches)
  CROSS JOIN items USING (code)`;

async function findCodeMatches(
  connection: SqlConnection,
  codePrefix: string,
  categoryId: string,
): Promise<Match[]> {
  const longerPrefix = codePrefix.length > categoryId.length ? codePrefix : categoryId;
  if (!longerPrefix.startsWith(codePrefix) || !longerPrefix.startsWith(categoryId)) return [];
  const kind = codePrefix.length === CODE_LENGTH ? 'exactCode' : 'codePrefix';
  return queryJsonValues(connection, CODE_MATCHES_SQL, [kind, ...getCodeRange(longerPrefix)]);
}

function formatReadings(readings: string[][], formatTerm: (term: string) => string): string {
  return readings
    .map(terms => terms.map(term => `(${formatTerm(term)})`).join(' AND '))
    .join(' OR ');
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
  const formatPrefixes = (...alternatives: string[]): string =>
    alternatives.map(prefix => expressions.get(prefix)).join(' OR ');

  const codeRange = getCodeRange(categoryId);
  return queryJsonValues(connection, TEXT_MATCHES_SQL, [
    formatReadings(readings, term => formatPrefixes(term)),
    ...codeRange,
    formatReadings(readings, term => formatPrefixes(term, DESCRIPTION_MARKER + term)),
    ...codeRange,
  ]);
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
