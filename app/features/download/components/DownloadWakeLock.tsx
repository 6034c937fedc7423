import type { ReactNode } from 'react';

import { selectIsTransferring } from '@app/data/downloads/slice';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';

/** Keeps the screen on during a download, because iOS suspends transfers when the phone locks. */
export function DownloadWakeLock(): ReactNode {
  const { WakeLock } = useServices();
  return useAppSelector(selectIsTransferring) && <WakeLock />;
}
