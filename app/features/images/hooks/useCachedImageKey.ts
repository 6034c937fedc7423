import { useSyncExternalStore } from 'react';

import { useImageServices } from '@app/data/images/ImagesContext';

/** Returns the first of `imageKeys` that is cached. It sends no request and counts as no use. */
export function useCachedImageKey(imageKeys: readonly string[]): string | null {
  const { cache } = useImageServices();
  return useSyncExternalStore(
    cache.subscribe,
    () => imageKeys.find(imageKey => cache.hasImage(imageKey)) ?? null,
  );
}
