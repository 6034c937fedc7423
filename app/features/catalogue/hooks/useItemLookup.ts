import type { ItemLookup } from '@forepeak/domain/requisition/lines';

import { loadItemLookup } from '../queries';
import { useCatalogueQuery } from './useCatalogueQuery';

const EMPTY_LOOKUP: ItemLookup = new Map();

/** `codes` must be memoised. */
export function useItemLookup(codes: string[]): ItemLookup {
  return useCatalogueQuery(loadItemLookup, codes).data ?? EMPTY_LOOKUP;
}
