import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useIsConnected } from '@app/hooks/useIsConnected';
import { runWithRetry } from '@app/transfer/retry';
import { createRetryTrigger } from '@app/transfer/retryTrigger';

import { useImageServices } from '../ImagesContext';

export type DownloadStatus = 'loading' | 'offline' | 'failed';

interface ImageDownload {
  status: DownloadStatus;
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
  const [status, setStatus] = useState<DownloadStatus>('loading');
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (imageKey === null || isConnected === null || !isFocused) return undefined;
    const controller = new AbortController();
    const { signal } = controller;

    function reportStatus(newStatus: DownloadStatus): void {
      if (!signal.aborted) setStatus(newStatus);
    }

    async function downloadImage(missingKey: string): Promise<void> {
      // Until the cache has loaded, the image may turn out to be there.
      await cache.loadEntries();
      reportStatus(isConnected ? 'loading' : 'offline');
      if (!isConnected || signal.aborted) return;
      await runWithRetry(() => loadImage(missingKey), {
        signal,
        retryTrigger: createRetryTrigger(services.connectivity),
        getBytesDone: () => 0,
        onFailure: () => reportStatus('offline'),
      });
    }

    downloadImage(imageKey).catch(() => reportStatus('failed'));
    return () => controller.abort();
  }, [services, cache, loadImage, imageKey, isConnected, isFocused, retryCount]);

  return { status, retryDownload: () => setRetryCount(count => count + 1) };
}
