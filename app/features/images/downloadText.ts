import type { ImageCache } from '@app/data/images/cache/imageCache';
import {
  type CategoryPlan,
  getRequiredCacheBytes,
  getRetainedPlans,
  sumDownloadSizes,
} from '@app/data/images/downloadPlan';
import { BYTES_PER_MEGABYTE, formatBytes } from '@app/text/format';

export function formatCapacity({ capacityBytes }: ImageCache): string {
  return `${capacityBytes / BYTES_PER_MEGABYTE} MB`;
}

/** Returns the bytes that `plans` will transfer, or null if they are unknown. */
export function formatPlannedBytes(plans: CategoryPlan[]): string | null {
  const { sizeBytes } = sumDownloadSizes(plans);
  return sizeBytes === null ? null : formatBytes(sizeBytes);
}

/** Returns why the selected categories do not fit the cache, or null if they do. */
export function describeOverflow(
  plans: CategoryPlan[],
  selectedIds: string[],
  cache: ImageCache,
): string | null {
  const requiredBytes = getRequiredCacheBytes(getRetainedPlans(plans, selectedIds), cache);
  if (requiredBytes <= cache.capacityBytes) return null;
  const sizes = `take ${formatBytes(requiredBytes)}, and Forepeak keeps at most ${formatCapacity(cache)}`;
  return plans.some(plan => plan.imageCount === 0)
    ? `These and the saved categories ${sizes}. Choose fewer, or clear the saved images.`
    : `These categories ${sizes}. Choose fewer.`;
}
