import type { ReactNode } from 'react';

import { selectJobFailure, selectStoredState } from '@app/features/images/slice';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';

import { isDownloadRunning } from '../catalogueMeta';
import { selectCatalogueMeta, selectIsRetryScheduled } from '../slice';

/** Keeps the screen on during a download, because iOS suspends transfers when the phone locks. */
export function DownloadWakeLock(): ReactNode {
  const { WakeLock } = useServices();
  const meta = useAppSelector(selectCatalogueMeta);
  const isRetryScheduled = useAppSelector(selectIsRetryScheduled) && meta.state === 'failed';
  const isDownloadingImages = useAppSelector(
    state => selectStoredState(state).job?.isPaused === false && selectJobFailure(state) === null,
  );
  return (isDownloadRunning(meta) || isRetryScheduled || isDownloadingImages) && <WakeLock />;
}
