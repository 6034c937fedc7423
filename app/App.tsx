import type { ReactNode } from 'react';

import { ErrorBoundary } from '@app/components/ErrorBoundary/ErrorBoundary';
import { UiProvider } from '@app/components/UiProvider/UiProvider';
import { DownloadWakeLock } from '@app/features/download/components/DownloadWakeLock';
import { WriteFailureProvider } from '@app/features/storage/WriteFailureProvider';
import { RootNavigator } from '@app/navigation/RootNavigator';
import { ServicesContext } from '@app/services/ServicesContext';
import type { Services } from '@app/services/types';
import { StoreProvider } from '@app/store/StoreProvider';

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <UiProvider>
        <StoreProvider>
          <WriteFailureProvider>
            <DownloadWakeLock />
            {/* Below the providers, so that the cart and any download outlive an error. */}
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
          </WriteFailureProvider>
        </StoreProvider>
      </UiProvider>
    </ServicesContext>
  );
}
