import { useCallback, useEffect, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useCatalogueDb } from '@app/features/catalogue/CatalogueDbContext';
import { type AsyncResult, useAsyncResult } from '@app/hooks/useAsyncResult';
import { useAppSelector } from '@app/store/hooks';

import { useImageServices } from '../ImagesContext';
import { loadCategoryImages } from '../offline/categoryImages';
import { type CategoryPlan, planCategory, sumValues } from '../offline/downloadPlan';
import { selectArchiveSource, selectImageJob } from '../selectors';
import { selectJobFailure, selectJobProgress } from '../slice';

export interface OfflineImages {
  plans: CategoryPlan[];
  cachedImageCount: number;
  /** The cache and the partial archives. */
  storedBytes: number;
}

/**
 * Returns what each category lacks. It refreshes at each stage of a job and on focus, and not after
 * each change of the cache, because one archive adds hundreds of images.
 */
export function useOfflineImages(): AsyncResult<OfflineImages> {
  const imageServices = useImageServices();
  const database = useCatalogueDb();
  const source = useAppSelector(selectArchiveSource);
  const isFocused = useIsFocused();
  const refreshKey = useAppSelector(state =>
    [
      isFocused,
      selectImageJob(state)?.isPaused,
      selectJobProgress(state)?.categoryId,
      selectJobFailure(state)?.reason,
    ].join(),
  );

  const loadOfflineImages = useCallback(async () => {
    const { cache } = imageServices;
    const categories = await loadCategoryImages(imageServices, database, source);
    return {
      plans: categories.map(category => planCategory(category, cache)),
      cachedImageCount: cache.getImageCount(),
      storedBytes:
        cache.getTotalBytes() + sumValues(categories.map(category => category.partialBytes)),
    };
  }, [imageServices, database, source]);

  const result = useAsyncResult(loadOfflineImages);
  const { reloadData } = result;
  const loadedKey = useRef(refreshKey);
  useEffect(() => {
    if (loadedKey.current !== refreshKey) reloadData();
    loadedKey.current = refreshKey;
  }, [refreshKey, reloadData]);
  return result;
}
