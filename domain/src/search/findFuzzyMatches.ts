import { ITEM_SUMMARY_FIELDS, queryJsonValues } from '../catalogue/queries';
import type { SqlConnection } from '../catalogue/sqlConnection';
import type {
  FuzzyMatchResult,
  FuzzySearchOptions,
  ItemSummary,
  Substitution,
} from '../catalogue/types';
import { parseCode } from '../codes';
import { type Clause, listClauseTerms } from './clauses';
import { getDocumentTerms } from './documentTerms';
import { DESCRIPTION_MARKER } from './indexFormat';
import { resolveClauses } from './postings';
import { parseQuery, scanQuery } from './queryTerms';
import { rerankItems } from './rerankItems';
import { scoreClauses } from './scoreClauses';
import { createSizeClauses } from './sizeClauses';
import { listSizeValues } from './sizeValues';
import { readSpellings } from './spelling';
import { createWordClauses } from './wordClauses';

const DEFAULT_LIMIT = 50;
const CANDIDATE_COUNT = 150;
/** Substitutions are reported only if they found one of this many first items. */
const EXPLAINED_ITEM_COUNT = 5;

const ITEM_SUMMARIES_SQL = `
  SELECT json_group_array(json_object(${ITEM_SUMMARY_FIELDS}) ORDER BY code) AS json
  FROM json_each(?) CROSS JOIN items ON code = value`;

/** Returns, for each typed word or phrase, the substitution through which the best item matched. */
function listSubstitutions(clauses: Clause[], items: ItemSummary[]): Substitution[] {
  const termLists = items.slice(0, EXPLAINED_ITEM_COUNT).map(item => getDocumentTerms(item.name));
  const substitutions = new Map<string, Substitution>();
  for (const { alternatives } of clauses) {
    const substitution = termLists
      .map(itemTerms =>
        alternatives.find(({ terms }) => terms.every(term => itemTerms.includes(term))),
      )
      .find(alternative => alternative !== undefined)?.substitution;
    if (substitution) substitutions.set(substitution.typedText, substitution);
  }
  return [...substitutions.values()];
}

function getSearchedTerms(clauses: Clause[]): Set<string> {
  return new Set(listClauseTerms(clauses).map(term => term.replace(DESCRIPTION_MARKER, '')));
}

/** Ranks items by how much of `query` they match. `itemCount` is the size of the catalogue. */
export async function findFuzzyMatches(
  connection: SqlConnection,
  itemCount: number,
  query: string,
  { categoryId = '', excludedCodes = [], limit = DEFAULT_LIMIT }: FuzzySearchOptions = {},
): Promise<FuzzyMatchResult> {
  // The digit pairs of a spelled code are not sizes.
  const { words, sizes } = parseQuery(scanQuery(parseCode(query) ?? query));
  const typedWords = words.map(word => word.text);
  const spellings = await readSpellings(connection, typedWords);
  const clauses = await resolveClauses(
    connection,
    [...createWordClauses(typedWords, spellings), ...createSizeClauses(sizes)],
    itemCount,
    categoryId,
  );

  // The excluded items are scored too, so that a close match must be close to them.
  const candidateCount = Math.max(CANDIDATE_COUNT, limit) + excludedCodes.length;
  const scores = scoreClauses(clauses, itemCount, candidateCount);
  for (const code of excludedCodes) scores.delete(Number(code));
  const candidates = await queryJsonValues<ItemSummary>(connection, ITEM_SUMMARIES_SQL, [
    JSON.stringify([...scores.keys()]),
  ]);

  const searchedTerms = getSearchedTerms(clauses);
  const items = rerankItems(
    candidates.map(item => ({ item, score: scores.get(Number(item.code)) ?? 0 })),
    searchedTerms,
    sizes.map(listSizeValues),
  ).slice(0, limit);
  return {
    items,
    substitutions: listSubstitutions(clauses, items),
    // Highlighting matches prefixes, so one character would mark unrelated words.
    searchedTerms: [...searchedTerms].filter(term => term.length > 1),
  };
}
