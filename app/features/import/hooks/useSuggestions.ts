import type { CatalogueDb, ItemSummary } from '@forepeak/domain/catalogue/types';
import { findItemMatches } from '@forepeak/domain/check/itemMatches';

import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { useDebouncedValue } from '@app/hooks/useDebouncedValue';

/** A recycled row that only scrolls past runs no search. */
const SUGGESTION_DELAY_MS = 150;

async function loadSuggestions(
  catalogueDb: CatalogueDb,
  description: string,
): Promise<{ description: string; items: ItemSummary[] }> {
  return { description, items: (await findItemMatches({ description }, catalogueDb)).candidates };
}

/** Returns undefined while loading, and never the items of a recycled row's previous line. */
export function useSuggestions(description: string): ItemSummary[] | undefined {
  const { data, hasFailed } = useCatalogueQuery(
    loadSuggestions,
    useDebouncedValue(description, SUGGESTION_DELAY_MS),
  );
  if (hasFailed || description === '') return [];
  return data?.description === description ? data.items : undefined;
}
