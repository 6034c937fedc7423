import pMap from 'p-map';

import { assertFreeSpace } from '@app/transfer/files';
import { getFailure, TransferError } from '@app/transfer/transferError';

import type { CategoryChoice } from './categoryChoice';
import type { CategoryImages } from './categoryImages';
import { downloadArchive } from './downloadArchive';
import type { CategoryPlan, DownloadSize } from './downloadPlan';
import { getChosenPlans, planCategory, sumDownloadSizes, sumValues } from './downloadPlan';
import type { ImageServices } from './imageServices';

/** Hides the latency of a satellite link. */
const CONCURRENT_REQUEST_COUNT = 4;
/** A few unavailable images must not block the rest, and many must not cost a request each. */
const MAX_UNAVAILABLE_COUNT = 20;

interface CategoryDownloadOptions {
  /** One for every category that has images. */
  plans: CategoryPlan[];
  choice: CategoryChoice;
  signal: AbortSignal;
  /** Called only when data has arrived. */
  onProgress(remainingSize: DownloadSize): void;
  onCategoryEnd?(): Promise<unknown>;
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

/** Makes one attempt to cache every image of the chosen categories. A later one continues it. */
export async function downloadCategories(
  imageServices: ImageServices,
  { plans, choice, signal, onProgress, onCategoryEnd }: CategoryDownloadOptions,
): Promise<void> {
  const { services, cache, archiveDownloads, loadImage } = imageServices;
  const chosenPlans = getChosenPlans(plans, choice);
  const pendingPlans = chosenPlans.filter(plan => plan.imageCount > 0);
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
      throw new TransferError(
        'cacheFull',
        `retainedBytes ${retainedBytes} exceeds ${cache.capacityBytes}`,
      );
    }
  }

  async function downloadSingleImages(
    { missingKeys, sizeBytes }: CategoryPlan,
    reportRemainder: (size: DownloadSize) => void,
  ): Promise<void> {
    let imageCount = missingKeys.length;
    const errors: unknown[] = [];

    // A failure is thrown once the running requests have settled, so that no progress follows it.
    async function downloadImage(imageKey: string): Promise<void> {
      if (errors.length > 0) return;
      try {
        await loadImage(imageKey);
        retainImages([imageKey]);
        imageCount -= 1;
        reportRemainder({
          imageCount,
          sizeBytes: sizeBytes && (sizeBytes * imageCount) / missingKeys.length,
        });
      } catch (error) {
        const isUnavailable = isNotFound(error) || getFailure(error).reason === 'checksumMismatch';
        const canContinue = isUnavailable && unavailableErrors.length < MAX_UNAVAILABLE_COUNT;
        (canContinue ? unavailableErrors : errors).push(error);
      }
    }

    await pMap(missingKeys, downloadImage, { concurrency: CONCURRENT_REQUEST_COUNT, signal });
    if (errors.length > 0) throw errors[0];
  }

  async function downloadCategory(
    category: CategoryImages,
    laterSize: DownloadSize,
  ): Promise<void> {
    function reportRemainder(size: DownloadSize): void {
      if (!signal.aborted) onProgress(sumDownloadSizes([size, laterSize]));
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
  for (const { category } of chosenPlans) retainImages(category.imageKeys);
  for (const [index, { category }] of pendingPlans.entries()) {
    await downloadCategory(category, sumDownloadSizes(pendingPlans.slice(index + 1)));
    await onCategoryEnd?.();
  }
  if (unavailableErrors.length > 0) throw unavailableErrors[0];
}
