import { useEffect } from 'react';

import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { selectHasFailedWrites } from './slice';
import { flushWrites } from './thunks';

const RETRY_INTERVAL_MS = 5_000;

/** Retries failed writes periodically, and when the app leaves or enters the foreground. */
export function useWriteRetry(): void {
  const dispatch = useAppDispatch();
  const { appState } = useServices();
  const hasFailedWrites = useAppSelector(selectHasFailedWrites);

  useEffect(() => {
    if (!hasFailedWrites) return undefined;

    const retryWrites = (): void => void dispatch(flushWrites());
    const timer = setInterval(retryWrites, RETRY_INTERVAL_MS);
    const subscription = appState.addEventListener('change', retryWrites);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [appState, dispatch, hasFailedWrites]);
}
