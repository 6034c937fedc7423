import { type ReactNode, useEffect, useState } from 'react';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import { CatalogueDbContext } from '@app/features/catalogue/CatalogueDbContext';
import { useAppDispatch } from '@app/store/hooks';
import { createRetryTrigger } from '@app/transfer/retryTrigger';

import { type CatalogueController, createCatalogueController } from './catalogueController';
import { CatalogueControllerContext } from './CatalogueControllerContext';

interface LoadedCatalogue {
  controller: CatalogueController;
  database: CatalogueDb | null;
}

/** Renders its children once it is known whether a catalogue is installed. */
export function CatalogueProvider({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [catalogue, setCatalogue] = useState<LoadedCatalogue | null>(null);

  useEffect(() => {
    const controller: CatalogueController = dispatch(
      (_dispatch, getState, { services, persistence }) =>
        createCatalogueController(
          { store: { dispatch, getState }, persistence, services },
          {
            retryTrigger: createRetryTrigger(services.connectivity),
            onDatabaseChange: database => setCatalogue({ controller, database }),
          },
        ),
    );
    controller.loadCatalogue();
    return controller.closeController;
  }, [dispatch]);

  return (
    catalogue && (
      <CatalogueControllerContext value={catalogue.controller}>
        <CatalogueDbContext value={catalogue.database}>{children}</CatalogueDbContext>
      </CatalogueControllerContext>
    )
  );
}
