import { createContext } from 'react';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import { useRequiredContext } from '@app/hooks/useRequiredContext';

/** The installed catalogue, or null if there is none. An update replaces the object. */
export const CatalogueDbContext = createContext<CatalogueDb | null>(null);

export function useCatalogueDb(): CatalogueDb {
  return useRequiredContext(CatalogueDbContext, 'CatalogueDbContext');
}
