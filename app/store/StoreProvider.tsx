import { type ReactNode, useCallback } from 'react';
import { Provider } from 'react-redux';

import { FailureView } from '@app/components/ErrorBoundary/FailureView';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useServices } from '@app/services/ServicesContext';

import { createStore } from './createStore';

/** Renders its children once the user's data is loaded. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const store = useAsyncResult(useCallback(() => createStore(services), [services]));

  if (store.hasFailed) {
    return (
      <FailureView
        title="Your saved data could not be read"
        message="Nothing has been changed or deleted. If this happens again, restart the device."
        onRetry={store.reloadData}
      />
    );
  }
  return store.data && <Provider store={store.data}>{children}</Provider>;
}
