import type { SqlConnection } from '../catalogue/sqlConnection';
import { DESCRIPTION_MARKER, MAX_RARE_POSTING_COUNT, PREFIX_MARKER } from './indexFormat';
import { splitUnspacedText } from './localNameTerms';
import { getQueryReadings, WHOLE_TERM_MARKER } from './queryTerms';

/** FTS5 expressions for the items that have every token of a query. */
export interface MatchExpressions {
  name: string;
  /** Each token may be in the name or in the description. */
  description: string;
}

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

/** Returns null if `query` has no token. */
export async function readMatchExpressions(
  connection: SqlConnection,
  query: string,
): Promise<MatchExpressions | null> {
  const readings = [...new Set([query, splitUnspacedText(query)])].flatMap(getQueryReadings);
  if (readings.length === 0) return null;

  const prefixes = [...new Set(readings.flat())].flatMap(term => [term, DESCRIPTION_MARKER + term]);
  const rows = await connection.queryRows<{ prefix: string; expression: string }>(
    PREFIX_EXPRESSIONS_SQL,
    [JSON.stringify(prefixes)],
  );
  const expressions = new Map(rows.map(row => [row.prefix, row.expression]));
  const getExpression = (term: string): string | undefined =>
    term.endsWith(WHOLE_TERM_MARKER) ? `"${term.slice(0, -1)}"` : expressions.get(term);
  const formatReadings = (formatTerm: (term: string) => string): string =>
    readings.map(terms => terms.map(formatTerm).join(' AND ')).join(' OR ');
  return {
    name: formatReadings(term => `(${getExpression(term)})`),
    description: formatReadings(
      term => `(${getExpression(term)} OR ${getExpression(DESCRIPTION_MARKER + term)})`,
    ),
  };
}
