import type {
  CatalogueDb,
  Category,
  Item,
  ItemSummary,
  SearchResult,
} from '@forepeak/domain/catalogue/types';
import type { HistoryEntry, OrderHistory } from '@forepeak/domain/requisition/history';
import { listItemCodes } from '@forepeak/domain/requisition/lines';
import { filterLines } from '@forepeak/domain/requisition/requisition';
import { getQueryTerms } from '@forepeak/domain/search/highlight';

import { loadItemLookup } from '@app/data/catalogue/queries';
import type { SavedItems } from '@app/data/preferences/savedItems';

export const SEARCH_DELAY_MS = 250;

const MAX_LISTED_ORDER_COUNT = 30;
const MAX_PAST_LINE_COUNT = 10;

interface SearchRequest {
  query: string;
  categoryId?: string;
  history?: OrderHistory | null;
}

export interface SearchResults extends SearchResult {
  request: SearchRequest;
  terms: string[];
  categories: Category[];
  /** The matching non-catalogue lines of earlier orders. */
  pastLines: HistoryEntry[];
}

/** Returns null for an empty query. */
export async function loadSearchResults(
  catalogueDb: CatalogueDb,
  request: SearchRequest,
): Promise<SearchResults | null> {
  const { query, categoryId, history } = request;
  if (query === '') return null;

  const [result, categories] = await Promise.all([
    catalogueDb.searchItems(query, { categoryId, orderedCodes: history?.orderedCodes }),
    catalogueDb.listCategories(),
  ]);
  const pastLines = filterLines(categoryId ? [] : (history?.nonCatalogueEntries ?? []), query);
  return {
    ...result,
    request,
    terms: getQueryTerms(query),
    categories,
    pastLines: pastLines.slice(0, MAX_PAST_LINE_COUNT),
  };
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

/** Returns the latest orders: an item that is still in the catalogue, or a non-catalogue line. */
export async function loadLatestOrders(
  catalogueDb: CatalogueDb,
  history: OrderHistory | null,
): Promise<({ item: ItemSummary } | { pastLine: HistoryEntry })[] | null> {
  if (!history) return null;
  const entries = [...history.entriesByCode.values()]
    .slice(0, MAX_LISTED_ORDER_COUNT)
    .concat(history.nonCatalogueEntries.slice(0, MAX_PAST_LINE_COUNT));
  const itemLookup = await loadItemLookup(catalogueDb, listItemCodes(entries));
  return entries.flatMap(entry => {
    const item = itemLookup.get(entry.itemCode ?? '');
    if (item === null) return [];
    return item ? { item } : { pastLine: entry };
  });
}
