import type { AppThunk } from '@app/store/types';

import type { ImageCache } from './cache/imageCache';
import { createChoice, isChoiceEmpty, isChosen } from './categoryChoice';
import type { CategoryKeys } from './categoryImages';
import { selectCategoryChoice, setChoice } from './slice';

export interface ImageImportCounts {
  /** The catalogue's images that the directory held. */
  includedImageCount: number;
  /** Those of them that are cached now. The others were corrupt, or exceeded the cache. */
  savedImageCount: number;
}

/** Returns the longest prefix of `imageKeys` that fits the cache. */
function limitToCapacity(
  imageKeys: string[],
  fileSizes: Map<string, number>,
  cache: ImageCache,
): string[] {
  let totalBytes = 0;
  return imageKeys.filter(imageKey => {
    totalBytes += fileSizes.get(imageKey) ?? cache.getImageBytes(imageKey);
    return totalBytes <= cache.capacityBytes;
  });
}

/**
 * Moves the images of `categories` from `directory` into the cache, those of the chosen categories
 * first. If none is chosen yet, the categories that are complete afterwards become the choice.
 */
export function importImages(
  directory: string,
  categories: CategoryKeys[],
  onProgress: (percent: number) => void,
): AppThunk<Promise<ImageImportCounts>> {
  return async (dispatch, getState, { services: { fileSystem }, imageServices: { cache } }) => {
    const files = await fileSystem.listDirectory(directory);
    if (files.length === 0) return { includedImageCount: 0, savedImageCount: 0 };
    const fileSizes = new Map(files.map(file => [file.name, file.sizeBytes]));
    await cache.loadEntries();

    const choice = selectCategoryChoice(getState());
    const chosenCategories = categories.filter(({ id }) => isChosen(choice, id));
    const orderedKeys = [
      ...new Set([...chosenCategories, ...categories].flatMap(({ imageKeys }) => imageKeys)),
    ];
    const retainedKeys = limitToCapacity(orderedKeys, fileSizes, cache);
    // The additions then evict every other image before these.
    retainedKeys.forEach(imageKey => cache.markUsed(imageKey));

    const addedKeys = retainedKeys.filter(key => fileSizes.has(key) && !cache.hasImage(key));
    let reportedPercent: number | undefined;
    for (const [index, imageKey] of addedKeys.entries()) {
      const percent = Math.floor((100 * index) / addedKeys.length);
      if (percent !== reportedPercent) onProgress(percent);
      reportedPercent = percent;
      await cache.addFile(imageKey, `${directory}/${imageKey}`);
    }

    if (isChoiceEmpty(choice)) {
      const completeIds = categories
        .filter(({ imageKeys }) => imageKeys.every(imageKey => cache.hasImage(imageKey)))
        .map(({ id }) => id);
      dispatch(setChoice(createChoice(completeIds, categories.length)));
    }
    const includedKeys = orderedKeys.filter(imageKey => fileSizes.has(imageKey));
    return {
      includedImageCount: includedKeys.length,
      savedImageCount: includedKeys.filter(imageKey => cache.hasImage(imageKey)).length,
    };
  };
}
