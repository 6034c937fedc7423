import type { ReactNode } from 'react';

import { LoadingState } from '@app/components/LoadingState/LoadingState';
import { Screen } from '@app/components/Screen/Screen';

export function OfflineImagesScreen(): ReactNode {
  return (
    <Screen title="Offline images">
      <LoadingState />
    </Screen>
  );
}
