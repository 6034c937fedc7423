import { CODE_RANGE_SQL, queryJsonValues } from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import type { Alternative, Clause } from './clauses';
import { DESCRIPTION_MARKER } from './indexFormat';
import { type ScoredCodes, sumTopScores } from './topScores';

/** An alternative, and the numeric codes of the items that have it. */
interface Postings {
  alternative: Alternative;
  codes: number[];
}

/** A description term that is in more items than both limits says little about any of them. */
const MAX_DESCRIPTION_SHARE = 0.02;
const MAX_DESCRIPTION_ITEM_COUNT = 200;
/** Weaker alternatives do not count towards how common a clause is. */
const MIN_EQUIVALENT_WEIGHT = 0.7;

const USEFUL_TERMS_SQL = `
  SELECT json_group_array(term) AS json FROM json_each(?) CROSS JOIN terms ON term = value
  WHERE term NOT GLOB '${DESCRIPTION_MARKER}*' OR item_count <= (
    SELECT max(${MAX_DESCRIPTION_ITEM_COUNT}, item_count * ${MAX_DESCRIPTION_SHARE}) FROM info
  )`;

const POSTINGS_SQL = `
  SELECT value AS expression,
    (SELECT json_group_array(rowid) FROM item_search(value) WHERE rowid ${CODE_RANGE_SQL}) AS codes
  FROM json_each(?)`;

function formatExpression({ terms }: Alternative): string {
  return `"${terms.join('" AND "')}"`;
}

/** Keeps the alternatives whose terms are in the index, each once, ordered by descending weight. */
export async function pruneClauses(
  connection: SqlConnection,
  clauses: Clause[],
): Promise<Clause[]> {
  const terms = clauses.flatMap(clause =>
    clause.alternatives.flatMap(alternative => alternative.terms),
  );
  const usefulTerms = new Set(
    await queryJsonValues<string>(connection, USEFUL_TERMS_SQL, [JSON.stringify(terms)]),
  );
  return clauses.map(clause => {
    const alternatives = clause.alternatives
      .filter(alternative => alternative.terms.every(term => usefulTerms.has(term)))
      .sort((first, second) => second.weight - first.weight);
    const expressions = alternatives.map(formatExpression);
    return {
      ...clause,
      alternatives: alternatives.filter(
        (alternative, index) => expressions.indexOf(formatExpression(alternative)) === index,
      ),
    };
  });
}

/**
 * Returns each alternative's score, highest first. Equivalent alternatives share one inverse
 * document frequency, so that a rare misspelling does not outrank the usual spelling.
 */
function scorePostings(
  postingLists: Postings[],
  clauseWeight: number,
  itemCount: number,
): ScoredCodes[] {
  const clauseFrequency = Math.max(
    ...postingLists.map(({ alternative, codes }) =>
      alternative.weight >= MIN_EQUIVALENT_WEIGHT ? codes.length : 0,
    ),
  );
  return postingLists
    .map(({ alternative, codes }) => {
      const inverseFrequency = Math.log(1 + itemCount / Math.max(clauseFrequency, codes.length, 1));
      return { codes, score: clauseWeight * alternative.weight * inverseFrequency };
    })
    .sort((first, second) => second.score - first.score);
}

/** Returns the scores of the best `limit` items by numeric code. */
export async function scoreClauses(
  connection: SqlConnection,
  clauses: Clause[],
  options: {
    codeRange: [number, number];
    itemCount: number;
    limit: number;
    excludedCodes: string[];
  },
): Promise<Map<number, number>> {
  const { codeRange, itemCount, limit, excludedCodes } = options;
  const expressions = new Set(clauses.flatMap(clause => clause.alternatives.map(formatExpression)));
  const rows = await connection.queryRows<{ expression: string; codes: string }>(POSTINGS_SQL, [
    ...codeRange,
    JSON.stringify([...expressions]),
  ]);
  const codesByExpression = new Map(
    rows.map(row => [row.expression, JSON.parse(row.codes) as number[]]),
  );

  const scoredClauses = clauses.map(({ alternatives, weight }) => {
    const postingLists = alternatives.map(alternative => ({
      alternative,
      codes: codesByExpression.get(formatExpression(alternative)) ?? [],
    }));
    return scorePostings(postingLists, weight, itemCount);
  });
  return sumTopScores(scoredClauses, limit, excludedCodes.map(Number));
}
