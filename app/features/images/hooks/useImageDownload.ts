import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useImageServices } from '@app/data/images/ImagesContext';
import { useIsConnected } from '@app/hooks/useIsConnected';
import { logError } from '@app/log/errorLog';
import { runWithRetry } from '@app/transfer/retry';
import { createRetryTrigger } from '@app/transfer/retryTrigger';

export type ImageRequestStatus = 'loading' | 'offline' | 'failed';

interface ImageDownload {
  status: ImageRequestStatus;
  retryDownload: () => void;
}

/**
 * Downloads an image into the cache, unless `imageKey` is null, and retries after network failures.
 * A screen that is not focused sends no request.
 */
export function useImageDownload(imageKey: string | null): ImageDownload {
  const { services, cache, loadImage } = useImageServices();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<ImageRequestStatus>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (imageKey === null || isConnected === null || !isFocused) return undefined;
    const controller = new AbortController();
    const { signal } = controller;

    function reportStatus(newStatus: ImageRequestStatus): void {
      if (!signal.aborted) setStatus(newStatus);
    }

    async function downloadImage(missingKey: string): Promise<void> {
      // Until the cache has loaded, the image may turn out to be there.
      await cache.loadEntries();
      reportStatus(isConnected ? 'loading' : 'offline');
      if (!isConnected || signal.aborted) return;
      await runWithRetry(() => loadImage(missingKey), {
        signal,
        retryTrigger: createRetryTrigger(services),
        getProgress: () => 0,
        onFailure: () => reportStatus('offline'),
      });
    }

    downloadImage(imageKey).catch((error: unknown) => {
      if (signal.aborted) return;
      logError('downloadImage', error);
      setStatus('failed');
    });
    return () => controller.abort();
  }, [services, cache, loadImage, imageKey, isConnected, isFocused, retryCount]);

  return { status, retryDownload: () => setRetryCount(count => count + 1) };
}
