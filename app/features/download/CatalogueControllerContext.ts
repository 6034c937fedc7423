import { createContext } from 'react';

import { useRequiredContext } from '@app/hooks/useRequiredContext';

import type { CatalogueController } from './catalogueController';

export const CatalogueControllerContext = createContext<CatalogueController | null>(null);

export function useCatalogueController(): CatalogueController {
  return useRequiredContext(CatalogueControllerContext, 'CatalogueProvider');
}
