import { type Run, splitFamilyNames } from '@forepeak/domain/catalogue/families';
import type { SearchMatch } from '@forepeak/domain/catalogue/types';

import type { ItemRowProps } from '@app/features/catalogue/components/ItemRow';

import type { PastLineRowProps } from './components/PastLineRow';
import type { SizesRowProps } from './components/SizesRow';
import type { SearchResults } from './queries';
import { createMatchRow } from './resultGroups';

export type ResultRow = ItemRowProps | SizesRowProps | PastLineRowProps;

/** This many matches fit on the screen, so folding them would only cost a tap. */
const MAX_UNFOLDED_MATCH_COUNT = 6;

/** `toggledCodes` holds the first code of each run that the user has expanded or collapsed. */
export function createSizeRows(
  sizes: Run<SearchMatch>,
  results: SearchResults,
  toggledCodes: string[],
): ResultRow[] {
  const { matches, terms, descriptions } = results;
  if (sizes.length === 1 || matches.length <= MAX_UNFOLDED_MATCH_COUNT) {
    return sizes.map(item => createMatchRow(item, results));
  }

  const [{ code, name }] = sizes;
  const { sharedText, differingTexts } = splitFamilyNames(sizes.map(item => item.name));
  const isOnlyProduct = sizes.length === matches.length;
  const isExpanded = toggledCodes.includes(code) ? !isOnlyProduct : isOnlyProduct;
  const title = sharedText || name;
  const sizesRow = { title, sizes, terms, matchedDescription: descriptions.get(code), isExpanded };
  if (!isExpanded) return [sizesRow];
  return [
    sizesRow,
    ...sizes.map((item, index) => ({ item, differingText: differingTexts[index] })),
  ];
}
