import type {
  FuzzyMatchResult,
  FuzzySearchOptions,
  ItemSummary,
  SearchOptions,
  Substitution,
} from '../catalogue/types';
import { CODE_LENGTH, parseCodePrefix } from '../codes';
import { readCandidates } from './candidates';
import { type Clause, listClauseTerms } from './clauses';
import { CLOTHING_SIZES, createClothingClauses } from './clothingSizes';
import { getDocumentTerms } from './documentTerms';
import { DESCRIPTION_MARKER } from './indexFormat';
import { MAX_QUERY_LENGTH } from './limits';
import { splitUnspacedName } from './localNameTerms';
import { normalizeText } from './normalizeText';
import { resolveClauses } from './postings';
import { parseQuery, scanQuery } from './queryTerms';
import { type RankedItem, rerankItems } from './rerankItems';
import { promoteOrderedCodes, scoreClauses } from './scoreClauses';
import type { SearchContext } from './searchContext';
import { createSizeClauses } from './sizeClauses';
import { listSizeValues } from './sizeValues';
import { readSpellings } from './spelling';
import { getRatingUnit } from './tradeSizes';
import { createWordClauses } from './wordClauses';

interface Ranking {
  clauses: Clause[];
  /** Most relevant first. */
  rankedItems: RankedItem[];
}

const DEFAULT_LIMIT = 50;
/** Substitutions are reported only if they found one of this many first items. */
const EXPLAINED_ITEM_COUNT = 5;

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

/** Ranks items by how much of `query` they match. */
export async function rankItems(
  context: SearchContext,
  query: string,
  { categoryId = '', orderedCodes }: SearchOptions,
): Promise<Ranking> {
  const { connection, itemCount } = context;
  // The digit pairs of a spelled code are not sizes.
  const codePrefix = parseCodePrefix(query);
  const text =
    codePrefix?.length === CODE_LENGTH
      ? codePrefix
      : normalizeText(splitUnspacedName(query)).trim().slice(0, MAX_QUERY_LENGTH);
  const { words, sizes } = parseQuery(scanQuery(text.replace(CLOTHING_SIZES, ',')));
  const typedWords = words
    .filter(word => !sizes.some(size => size.suffix === word && getRatingUnit(size)))
    .map(word => word.text);
  const spellings = await readSpellings(connection, typedWords);
  const clauses = await resolveClauses(
    connection,
    [
      ...createWordClauses(typedWords, spellings),
      ...createSizeClauses(sizes, typedWords),
      ...createClothingClauses(text),
    ],
    itemCount,
    categoryId,
  );
  const scoredGroups = promoteOrderedCodes(scoreClauses(clauses, itemCount), orderedCodes);
  const candidates = await readCandidates(context, scoredGroups);
  const typedSizes = sizes.map(size => listSizeValues(size, typedWords));
  return { clauses, rankedItems: rerankItems(candidates, clauses, typedSizes) };
}

export function createFuzzyResult(
  { clauses, rankedItems }: Ranking,
  limit = DEFAULT_LIMIT,
): FuzzyMatchResult {
  const items = rankedItems.slice(0, limit).map(({ item }) => item);
  return {
    items,
    substitutions: listSubstitutions(clauses, items),
    // Highlighting matches prefixes, so one character would mark unrelated words.
    searchedTerms: [...getSearchedTerms(clauses)].filter(term => term.length > 1),
  };
}

export async function findFuzzyMatches(
  context: SearchContext,
  query: string,
  options: FuzzySearchOptions = {},
): Promise<FuzzyMatchResult> {
  return createFuzzyResult(await rankItems(context, query, options), options.limit);
}
