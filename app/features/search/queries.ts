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

  const { matches, isTruncated, descriptions, closeMatches } = await catalogueDb.searchItems(
    query,
    { categoryId },
  );
  const fuzzyResult = includesFuzzyMatches || matches.length === 0 ? closeMatches : null;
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
