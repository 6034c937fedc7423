import { useCallback } from 'react';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import { type AsyncResult, useAsyncResult } from '@app/hooks/useAsyncResult';

import { useCatalogueDb } from '../CatalogueDbContext';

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
