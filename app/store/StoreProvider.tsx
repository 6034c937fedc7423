import { type ReactNode, useCallback, useEffect } from 'react';
import { Provider } from 'react-redux';

import { FailureView } from '@app/components/ErrorBoundary/FailureView';
import { removeStaleArchives } from '@app/data/archives/archiveDirectories';
import { closeCatalogue, loadCatalogue } from '@app/data/catalogue/thunks';
import { ImagesContext } from '@app/data/images/ImagesContext';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useServices } from '@app/services/ServicesContext';

import { type AppData, createStore } from './createStore';

/** Opens the catalogue and resumes any download. Returns the function that stops both. */
function startBackgroundWork({ store, imageServices: { cache, services } }: AppData): () => void {
  void store.dispatch(loadCatalogue());
  void store.dispatch(removeStaleArchives());
  // Timers stop in the background, where the system may end the app.
  const subscription = services.appState.addEventListener('change', () => void cache.flushIndex());
  return () => {
    subscription.remove();
    void cache.flushIndex();
    void store.dispatch(closeCatalogue());
  };
}

/** Renders its children once the user's data is loaded. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { data, hasFailed, reloadData } = useAsyncResult(
    useCallback(() => createStore(services), [services]),
  );
  useEffect(() => data && startBackgroundWork(data), [data]);

  if (hasFailed) {
    return (
      <FailureView
        title="Your saved data could not be read"
        message="Nothing has been changed or deleted. If this happens again, restart the device."
        onRetry={reloadData}
      />
    );
  }
  return (
    data && (
      <Provider store={data.store}>
        <ImagesContext value={data.imageServices}>{children}</ImagesContext>
      </Provider>
    )
  );
}
