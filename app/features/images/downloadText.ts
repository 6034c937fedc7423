import type { ImageCache } from '@app/data/images/cache/imageCache';
import {
  type CategoryPlan,
  getRequiredCacheBytes,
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

/** Returns why the categories of `plans` do not fit the cache, or null if they do. */
export function describeOverflow(plans: CategoryPlan[], cache: ImageCache): string | null {
  const requiredBytes = getRequiredCacheBytes(plans, cache);
  if (requiredBytes <= cache.capacityBytes) return null;
  return `These categories take ${formatBytes(requiredBytes)}, and Forepeak keeps at most ${formatCapacity(cache)}. Choose fewer.`;
}
