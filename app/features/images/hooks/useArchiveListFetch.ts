import { useCallback } from 'react';

import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useIsConnected } from '@app/hooks/useIsConnected';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { createCatalogueApi } from '@app/transfer/catalogueApi';

import { selectArchiveSource } from '../selectors';
import { setFetchedArchiveList } from '../slice';

/** Asks the backend for its image archives, if the catalogue came from a file that lists none. */
export function useArchiveListFetch(): { hasFailed: boolean; retryFetch: () => void } {
  const services = useServices();
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  const isListKnown = useAppSelector(selectArchiveSource)?.isInstalledCatalogue ?? false;

  const fetchArchiveList = useCallback(async () => {
    if (isListKnown || !isConnected) return;
    dispatch(setFetchedArchiveList(await createCatalogueApi(services).getLatestRelease()));
  }, [services, dispatch, isListKnown, isConnected]);

  const { hasFailed, reloadData } = useAsyncResult(fetchArchiveList);
  return { hasFailed, retryFetch: reloadData };
}
