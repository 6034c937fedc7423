import type { AddedImages, ImageArchive, Release } from '@forepeak/domain/release';

import { type CategoryChoice, isChosen } from './categoryChoice';
import { type CategoryPlan, REQUEST_OVERHEAD_BYTES, sumValues } from './downloadPlan';

export interface UpdateImages {
  imageCount: number;
  sizeBytes: number;
  /** Whether a whole category is counted because the release does not say what changed in it. */
  isUpperBound: boolean;
}

/** `addedImages` is undefined if the release does not list them. */
function estimateCategory(
  archive: ImageArchive,
  installedPlan: CategoryPlan | undefined,
  addedImages: AddedImages[] | undefined,
): UpdateImages {
  const wholeCategory = { imageCount: archive.imageCount, sizeBytes: archive.sizeBytes };
  if (!installedPlan) return { ...wholeCategory, isUpperBound: false };

  const isUnchanged = installedPlan.category.archive?.sha256 === archive.sha256;
  if (installedPlan.sizeBytes === null || (!addedImages && !isUnchanged)) {
    return { ...wholeCategory, isUpperBound: true };
  }

  const { imageCount = 0, sizeBytes = 0 } =
    addedImages?.find(({ categoryId }) => categoryId === archive.categoryId) ?? {};
  const addedBytes = sizeBytes + imageCount * REQUEST_OVERHEAD_BYTES;
  // A partial archive is of no use once the category has another.
  const missingBytes = isUnchanged
    ? installedPlan.sizeBytes
    : installedPlan.missingBytes + installedPlan.imageCount * REQUEST_OVERHEAD_BYTES;
  return {
    imageCount: Math.min(archive.imageCount, installedPlan.imageCount + imageCount),
    sizeBytes: Math.min(archive.sizeBytes, missingBytes + addedBytes),
    isUpperBound: false,
  };
}

/**
 * Returns what the chosen categories will lack once `release` is installed: its new images, and
 * those missing already. Returns null if the backend lists no sizes.
 */
export function estimateUpdateImages(
  release: Release,
  installed: { sha256: string; plans: CategoryPlan[] },
  choice: CategoryChoice,
): UpdateImages | null {
  if (!release.imageArchives) return null;
  const patch = release.patches?.find(({ baseSha256 }) => baseSha256 === installed.sha256);
  const addedImages = release.sha256 === installed.sha256 ? [] : patch?.addedImages;

  const estimates = release.imageArchives
    .filter(archive => isChosen(choice, archive.categoryId))
    .map(archive => {
      const plan = installed.plans.find(({ category }) => category.id === archive.categoryId);
      return estimateCategory(archive, plan, addedImages);
    });
  return {
    imageCount: sumValues(estimates.map(estimate => estimate.imageCount)),
    sizeBytes: sumValues(estimates.map(estimate => estimate.sizeBytes)),
    isUpperBound: estimates.some(estimate => estimate.isUpperBound),
  };
}
