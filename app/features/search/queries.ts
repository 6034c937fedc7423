import type {
  CatalogueDb,
  FuzzyMatchResult,
  Item,
  MatchResult,
} from '@forepeak/domain/catalogue/types';
import { getQueryTerms } from '@forepeak/domain/search/highlight';

import type { SavedItems } from '@app/data/preferences/savedItems';

export const SEARCH_DELAY_MS = 250;

export interface SearchRequest {
  query: string;
  categoryId?: string;
  /** Fuzzy matches are also loaded, whatever this says, when there is no match. */
  includesFuzzyMatches: boolean;
}

export interface SearchResults extends MatchResult {
  request: SearchRequest;
  terms: string[];
  /** The descriptions of the description-only matches, by code. */
  descriptions: Map<string, string>;
  fuzzyResult: FuzzyMatchResult | null;
}

/** Returns null for an empty query. */
export async function loadSearchResults(
  catalogueDb: CatalogueDb,
  request: SearchRequest,
): Promise<SearchResults | null> {
  const { query, categoryId, includesFuzzyMatches } = request;
  if (query === '') return null;

  const { matches, isTruncated } = await catalogueDb.findMatches(query, { categoryId });
  const descriptionCodes = matches
    .filter(match => match.kind === 'description')
    .map(match => match.code);
  const [describedItems, fuzzyResult] = await Promise.all([
    catalogueDb.getItems(descriptionCodes),
    includesFuzzyMatches || matches.length === 0
      ? catalogueDb.findFuzzyMatches(query, {
          categoryId,
          excludedCodes: matches.map(match => match.code),
        })
      : null,
  ]);

  const descriptions = new Map(describedItems.map(item => [item.code, item.description]));
  return { request, matches, isTruncated, terms: getQueryTerms(query), descriptions, fuzzyResult };
}

export async function loadSavedItems(
  catalogueDb: CatalogueDb,
  { recentCodes, favouriteCodes }: SavedItems,
): Promise<{ recentItems: Item[]; favouriteItems: Item[] }> {
  const [recentItems, favouriteItems] = await Promise.all([
    catalogueDb.getItems(recentCodes),
    catalogueDb.getItems(favouriteCodes),
  ]);
  return { recentItems, favouriteItems };
}
