import type { ReactNode } from 'react';

import { selectIsInstallingFile } from '@app/data/catalogue/slice';
import { selectIsTransferring } from '@app/data/downloads/slice';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';

/** Keeps the screen on during a download or an install, because iOS suspends the app when the phone locks. */
export function DownloadWakeLock(): ReactNode {
  const { WakeLock } = useServices();
  const isBusy = useAppSelector(
    state => selectIsTransferring(state) || selectIsInstallingFile(state),
  );
  return isBusy && <WakeLock />;
}
