import type { ImageArchive } from '@forepeak/domain/release';

import type { ImageCache } from './cache/imageCache';
import { type CategoryChoice, isChosen } from './categoryChoice';
import type { CategoryImages } from './categoryImages';

/** The headers and the TLS and TCP framing of one request and its response. */
export const REQUEST_OVERHEAD_BYTES = 700;

type CacheLookup = Pick<ImageCache, 'hasImage' | 'getImageBytes'>;

export interface DownloadSize {
  imageCount: number;
  /** Null if the backend lists no sizes. */
  sizeBytes: number | null;
}

/** The download that completes a category. `imageCount` is 0 if it is complete. */
export interface CategoryPlan extends DownloadSize {
  category: CategoryImages;
  missingKeys: string[];
  /** The size of the missing images on disk, or 0 if unknown. */
  missingBytes: number;
  /** Null if the missing images are downloaded one by one. */
  archive: ImageArchive | null;
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Chooses between the archive and single images, whichever transfers fewer bytes. */
export function planCategory(category: CategoryImages, cache: CacheLookup): CategoryPlan {
  const { imageKeys, archive, partialBytes } = category;
  const missingKeys = imageKeys.filter(imageKey => !cache.hasImage(imageKey));
  const imageCount = missingKeys.length;
  const plan = { category, missingKeys, imageCount, missingBytes: 0, archive: null };
  if (imageCount === 0) return { ...plan, sizeBytes: 0 };
  if (!archive) return { ...plan, sizeBytes: null };

  const cachedBytes = sumValues(imageKeys.map(imageKey => cache.getImageBytes(imageKey)));
  const missingBytes = archive.extractedBytes - cachedBytes;
  const singleImageBytes = missingBytes + imageCount * REQUEST_OVERHEAD_BYTES;
  const archiveBytes = archive.sizeBytes - partialBytes;
  return archiveBytes <= singleImageBytes
    ? { ...plan, missingBytes, sizeBytes: archiveBytes, archive }
    : { ...plan, missingBytes, sizeBytes: singleImageBytes };
}

export function sumDownloadSizes(sizes: DownloadSize[]): DownloadSize {
  const isKnown = sizes.every(size => size.sizeBytes !== null);
  return {
    imageCount: sumValues(sizes.map(size => size.imageCount)),
    sizeBytes: isKnown ? sumValues(sizes.map(size => size.sizeBytes ?? 0)) : null,
  };
}

export function getChosenPlans(plans: CategoryPlan[], choice: CategoryChoice): CategoryPlan[] {
  return plans.filter(plan => isChosen(choice, plan.category.id));
}

/** An image that categories share counts once. */
export function countImages(plans: CategoryPlan[]): { totalCount: number; missingCount: number } {
  return {
    totalCount: new Set(plans.flatMap(plan => plan.category.imageKeys)).size,
    missingCount: new Set(plans.flatMap(plan => plan.missingKeys)).size,
  };
}

/** Returns the cache size that holds every image of `plans`. A shared image counts once. */
export function getRequiredCacheBytes(plans: CategoryPlan[], cache: CacheLookup): number {
  const sizesByKey = new Map<string, number>();
  for (const { category, missingBytes, imageCount } of plans) {
    for (const imageKey of category.imageKeys) {
      const isCached = cache.hasImage(imageKey);
      sizesByKey.set(
        imageKey,
        isCached ? cache.getImageBytes(imageKey) : missingBytes / imageCount,
      );
    }
  }
  return Math.round(sumValues([...sizesByKey.values()]));
}
