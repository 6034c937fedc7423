import type { CatalogueDb, ItemSummary, SearchOptions } from '../catalogue/types';
import {
  isAccessoryName,
  listMissingTerms,
  listUnlistedTerms,
  parseTerms,
} from './descriptionTerms';
import type { CheckedLine, SourceLine } from './types';

export interface ItemMatches {
  /** At most three, the best first. */
  candidates: ItemSummary[];
  /** True if the first candidate agrees in product and size, and no other item does as well. */
  isSure: boolean;
}

export type MatchesByDescription = Map<string, ItemMatches>;

interface MatchOptions extends Pick<SearchOptions, 'orderedCodes'> {
  cache?: MatchesByDescription;
  signal?: { aborted: boolean };
}

const CANDIDATE_COUNT = 3;
const COMPARED_ITEM_COUNT = 20;

export function needsItemMatches({ item, description, mismatch }: CheckedLine): boolean {
  return description !== '' && (item === null || mismatch?.fittingItem === null);
}

/** The product is a name's first word, or the last before its first comma: `HASP PADLOCK` is no padlock. */
function isProductListed(name: string, description: string): boolean {
  const terms = parseTerms(name.split(/, | with | for /i)[0] ?? '');
  const productTerms = [...terms.slice(0, 1), ...(name.includes(', ') ? terms.slice(-1) : [])];
  return listMissingTerms(productTerms, description).length < productTerms.length;
}

/**
 * Among the items that have every term of `description`, returns the only one, or else the plain
 * one: each of the others has all its further words, and more.
 */
function findSureItem(description: string, items: ItemSummary[]): ItemSummary | undefined {
  const terms = parseTerms(description);
  const [winner, ...otherItems] = items
    .filter(
      ({ name }) =>
        listMissingTerms(terms, name).length === 0 && !isAccessoryName(name, description),
    )
    .map(item => ({ item, unlistedTerms: listUnlistedTerms(item.name, description) }))
    .sort((first, second) => first.unlistedTerms.length - second.unlistedTerms.length);
  if (!winner || !isProductListed(winner.item.name, description)) return undefined;

  const isPlainItem = otherItems.every(
    ({ item, unlistedTerms }) =>
      unlistedTerms.length > winner.unlistedTerms.length &&
      listMissingTerms(winner.unlistedTerms, item.name).length === 0,
  );
  return isPlainItem ? winner.item : undefined;
}

/** Runs one fuzzy search. */
export async function findItemMatches(
  { description }: Pick<SourceLine, 'description'>,
  catalogue: CatalogueDb,
  orderedCodes?: ReadonlySet<number>,
): Promise<ItemMatches> {
  const { items } = await catalogue.findFuzzyMatches(description, {
    limit: COMPARED_ITEM_COUNT,
    orderedCodes,
  });
  const sureItem = findSureItem(description, items);
  const rankedItems = sureItem ? [sureItem, ...items.filter(item => item !== sureItem)] : items;
  return { candidates: rankedItems.slice(0, CANDIDATE_COUNT), isSure: sureItem !== undefined };
}

/**
 * Runs one search for each description that lacks a fitting item and is not in `cache`, which it fills.
 * After an abort, it returns the matches found so far.
 */
export async function findLineMatches(
  lines: CheckedLine[],
  catalogue: CatalogueDb,
  { cache = new Map(), signal, orderedCodes }: MatchOptions = {},
): Promise<MatchesByDescription> {
  for (const line of lines) {
    if (signal?.aborted) break;
    if (needsItemMatches(line) && !cache.has(line.description)) {
      cache.set(line.description, await findItemMatches(line, catalogue, orderedCodes));
    }
  }
  return new Map(cache);
}
