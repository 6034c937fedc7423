import { assertFreeSpace } from '@app/transfer/files';
import { getFailure } from '@app/transfer/transferError';

import type { ImageServices } from '../imageServices';
import type { DownloadSize, JobProgress } from '../slice';
import type { CategoryImages } from './categoryImages';
import { downloadArchive } from './downloadArchive';
import {
  type CategoryPlan,
  getRetainedPlans,
  planCategory,
  sumDownloadSizes,
  sumValues,
} from './downloadPlan';
import { runWorkerPool } from './runWorkerPool';

/** Hides the latency of a satellite link. */
const CONCURRENT_REQUEST_COUNT = 4;
/** A few unavailable images must not block the rest, and many must not cost a request each. */
const MAX_UNAVAILABLE_COUNT = 20;

/** Images whose sizes were not known in advance turned out not to fit the cache. */
export class CacheFullError extends Error {}

interface CategoryDownloadOptions {
  /** Every category that has images. */
  categories: CategoryImages[];
  selectedIds: string[];
  signal: AbortSignal;
  /** Called only when data has arrived. */
  onProgress(progress: JobProgress): void;
}

function isNotFound(error: unknown): boolean {
  return getFailure(error).status === 404;
}

/** An archive is on disk twice while its parts are joined, and then beside its extracted files. */
function getRequiredFreeBytes(plans: CategoryPlan[]): number {
  const temporaryBytes = plans.map(({ archive }) =>
    archive ? 2 * archive.sizeBytes + archive.extractedBytes : 0,
  );
  return sumValues(plans.map(plan => plan.missingBytes)) + Math.max(0, ...temporaryBytes);
}

/** Makes one attempt to cache every image of the selected categories. A later one continues it. */
export async function downloadCategories(
  imageServices: ImageServices,
  { categories, selectedIds, signal, onProgress }: CategoryDownloadOptions,
): Promise<void> {
  const { services, cache, archiveDownloads, loadImage } = imageServices;
  const plans = categories.map(category => planCategory(category, cache));
  const retainedPlans = getRetainedPlans(plans, selectedIds);
  const pendingPlans = retainedPlans.filter(plan => plan.imageCount > 0);
  const unavailableErrors: unknown[] = [];
  const retainedKeys = new Set<string>();
  let retainedBytes = 0;

  /** Counts cached images as used, so that the download evicts every other image before them. */
  function retainImages(imageKeys: string[]): void {
    for (const imageKey of imageKeys) {
      if (retainedKeys.has(imageKey) || !cache.hasImage(imageKey)) continue;
      cache.markUsed(imageKey);
      retainedKeys.add(imageKey);
      retainedBytes += cache.getImageBytes(imageKey);
    }
    if (retainedBytes > cache.capacityBytes) {
      throw new CacheFullError(`retainedBytes ${retainedBytes} exceeds ${cache.capacityBytes}`);
    }
  }

  async function downloadSingleImages(
    { missingKeys, sizeBytes }: CategoryPlan,
    reportRemainder: (size: DownloadSize) => void,
  ): Promise<void> {
    let imageCount = missingKeys.length;
    await runWorkerPool(missingKeys, CONCURRENT_REQUEST_COUNT, signal, async imageKey => {
      try {
        await loadImage(imageKey);
      } catch (error) {
        const isUnavailable = isNotFound(error) || getFailure(error).reason === 'checksumMismatch';
        if (!isUnavailable || unavailableErrors.length >= MAX_UNAVAILABLE_COUNT) throw error;
        unavailableErrors.push(error);
        return;
      }
      retainImages([imageKey]);
      imageCount -= 1;
      reportRemainder({
        imageCount,
        sizeBytes: sizeBytes && (sizeBytes * imageCount) / missingKeys.length,
      });
    });
  }

  async function downloadCategory(
    category: CategoryImages,
    laterSize: DownloadSize,
  ): Promise<void> {
    function reportRemainder(size: DownloadSize): void {
      if (signal.aborted) return;
      onProgress({ categoryId: category.id, remainingSize: sumDownloadSizes([size, laterSize]) });
    }

    // Earlier categories may have brought images that this one shares.
    const { archive, missingKeys, imageCount } = planCategory(category, cache);
    if (archive) {
      await downloadArchive(imageServices, archive, missingKeys, {
        signal,
        onProgress: bytesDone =>
          reportRemainder({ imageCount, sizeBytes: archive.sizeBytes - bytesDone }),
      }).catch((error: unknown) => {
        // A backend that has dropped an old release's archives may still have its images.
        if (!isNotFound(error)) throw error;
      });
    }
    retainImages(category.imageKeys);

    const remainingPlan = planCategory(category, cache);
    if (archive) reportRemainder(remainingPlan);
    await downloadSingleImages(remainingPlan, reportRemainder);
  }

  await archiveDownloads.removeDownloadsExcept(plans.flatMap(plan => plan.archive ?? []));
  await assertFreeSpace(services.fileSystem, getRequiredFreeBytes(pendingPlans));
  for (const { category } of retainedPlans) retainImages(category.imageKeys);
  for (const [index, { category }] of pendingPlans.entries()) {
    await downloadCategory(category, sumDownloadSizes(pendingPlans.slice(index + 1)));
  }
  if (unavailableErrors.length > 0) throw unavailableErrors[0];
}
