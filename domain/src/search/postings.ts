import { CODE_RANGE_SQL, getCodeRange, queryJsonValues } from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import { type Alternative, type Clause, listClauseTerms } from './clauses';
import { DESCRIPTION_MARKER, isNameWord, MAX_RARE_POSTING_COUNT } from './indexFormat';

/** A clause with only the alternatives that some item has, ordered by descending weight. */
export interface ResolvedClause extends Clause {
  alternatives: (Alternative & { codes: number[] })[];
}

/** A common description term in more than this share of the items says little about any of them. */
const MAX_DESCRIPTION_SHARE = 0.02;

const ITEM_COUNTS_SQL = `
  SELECT json_group_array(json_array(term, item_count)) AS json
  FROM json_each(?) CROSS JOIN terms ON term = value`;

const POSTINGS_SQL = `
  SELECT value AS expression,
    (SELECT json_group_array(rowid) FROM item_search(value) WHERE rowid ${CODE_RANGE_SQL}) AS codes
  FROM json_each(?)`;

/** Returns the number of items that have each of `terms` that the table `terms` lists. */
export async function readItemCounts(
  connection: SqlConnection,
  terms: string[],
): Promise<Map<string, number>> {
  return new Map(
    await queryJsonValues<[string, number]>(connection, ITEM_COUNTS_SQL, [JSON.stringify(terms)]),
  );
}

function formatExpression({ terms }: Alternative): string {
  return `"${terms.join('" AND "')}"`;
}

/** Keeps the highest weight of each expression, and orders by descending weight. */
function removeDuplicates(alternatives: Alternative[]): Alternative[] {
  const sortedAlternatives = [...alternatives].sort(
    (first, second) => second.weight - first.weight,
  );
  const expressions = sortedAlternatives.map(formatExpression);
  return sortedAlternatives.filter(
    (alternative, index) => expressions.indexOf(formatExpression(alternative)) === index,
  );
}

/** Drops the alternatives with a word that no name has, or with too common a description term. */
async function pruneClauses(
  connection: SqlConnection,
  clauses: Clause[],
  itemCount: number,
): Promise<Clause[]> {
  const itemCountsByTerm = await readItemCounts(connection, listClauseTerms(clauses));
  const maxDescriptionItemCount = Math.max(
    MAX_RARE_POSTING_COUNT,
    itemCount * MAX_DESCRIPTION_SHARE,
  );
  const isUsefulTerm = (term: string): boolean =>
    term.startsWith(DESCRIPTION_MARKER)
      ? (itemCountsByTerm.get(term) ?? 0) <= maxDescriptionItemCount
      : itemCountsByTerm.has(term) || !isNameWord(term);
  return clauses.map(({ kind, alternatives, weight }) => ({
    kind,
    alternatives: removeDuplicates(alternatives.filter(({ terms }) => terms.every(isUsefulTerm))),
    weight,
  }));
}

/** Reads the numeric codes of the items that have each alternative. `categoryId` may be empty. */
export async function resolveClauses(
  connection: SqlConnection,
  clauses: Clause[],
  itemCount: number,
  categoryId: string,
): Promise<ResolvedClause[]> {
  const prunedClauses = await pruneClauses(connection, clauses, itemCount);
  const expressions = prunedClauses.flatMap(clause => clause.alternatives.map(formatExpression));
  const rows = await connection.queryRows<{ expression: string; codes: string }>(POSTINGS_SQL, [
    ...getCodeRange(categoryId),
    JSON.stringify([...new Set(expressions)]),
  ]);
  const codesByExpression = new Map(
    rows.map(row => [row.expression, JSON.parse(row.codes) as number[]]),
  );

  return prunedClauses.map(({ kind, alternatives, weight }) => ({
    kind,
    alternatives: alternatives
      .map(alternative => ({
        ...alternative,
        codes: codesByExpression.get(formatExpression(alternative)) ?? [],
      }))
      .filter(({ codes }) => codes.length > 0),
    weight,
  }));
}
