import type { CatalogueDb, Category, Item, SearchResult } from '@forepeak/domain/catalogue/types';
import { getQueryTerms } from '@forepeak/domain/search/highlight';

import type { SavedItems } from '@app/data/preferences/savedItems';

export const SEARCH_DELAY_MS = 250;

interface SearchRequest {
  query: string;
  categoryId?: string;
}

export interface SearchResults extends SearchResult {
  request: SearchRequest;
  terms: string[];
  categories: Category[];
}

/** Returns null for an empty query. */
export async function loadSearchResults(
  catalogueDb: CatalogueDb,
  request: SearchRequest,
): Promise<SearchResults | null> {
  const { query, categoryId } = request;
  if (query === '') return null;

  const [result, categories] = await Promise.all([
    catalogueDb.searchItems(query, { categoryId }),
    catalogueDb.listCategories(),
  ]);
  return { ...result, request, terms: getQueryTerms(query), categories };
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
