import { useCallback } from 'react';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import type { ItemLookup } from '@forepeak/domain/requisition/lines';

import { type AsyncResult, useAsyncResult } from '@app/hooks/useAsyncResult';
import { useAppSelector } from '@app/store/hooks';

import { loadItemLookup } from './queries';
import { selectCatalogueDb } from './slice';

const EMPTY_LOOKUP: ItemLookup = new Map();

/** Returns the installed catalogue. An update replaces the object. */
export function useCatalogueDb(): CatalogueDb {
  const catalogueDb = useAppSelector(selectCatalogueDb);
  if (!catalogueDb) throw new Error('useCatalogueDb requires an installed catalogue');
  return catalogueDb;
}

/**
 * Runs `runQuery`, and runs it again when `parameter` or the installed catalogue changes. Both
 * arguments must keep their identity between renders.
 */
export function useCatalogueQuery<Parameter, Data>(
  runQuery: (catalogueDb: CatalogueDb, parameter: Parameter) => Promise<Data>,
  parameter: Parameter,
): AsyncResult<Data> {
  const catalogueDb = useCatalogueDb();
  return useAsyncResult(
    useCallback(() => runQuery(catalogueDb, parameter), [runQuery, catalogueDb, parameter]),
  );
}

/** `codes` must be memoised. */
export function useItemLookup(codes: string[]): ItemLookup {
  return useCatalogueQuery(loadItemLookup, codes).data ?? EMPTY_LOOKUP;
}
