import { createSelector } from '@reduxjs/toolkit';

import type { ImageArchive } from '@forepeak/domain/release';

import { selectInstalledRelease, selectPendingRelease } from '@app/data/catalogue/slice';
import type { RootState } from '@app/store/types';

import { isChoiceEmpty } from './categoryChoice';
import { selectImageInventory, selectStoredState } from './slice';
import { estimateUpdateImages, type UpdateImages } from './updateImages';

const NO_ARCHIVES: ImageArchive[] = [];
const NO_IMAGES: UpdateImages = { imageCount: 0, sizeBytes: 0, isUpperBound: false };

/** Returns null if the catalogue came from a file and the backend has not been asked yet. */
export function selectImageArchives(state: RootState): ImageArchive[] | null {
  const release = selectInstalledRelease(state);
  const archiveList = release?.url ? release : selectStoredState(state).fetchedArchiveList;
  if (!archiveList) return null;
  return (archiveList.sha256 === release?.sha256 && archiveList.imageArchives) || NO_ARCHIVES;
}

/** Returns the images that download after the pending update, or null if their size is unknown. */
export const selectUpdateImages = createSelector(
  [selectPendingRelease, selectInstalledRelease, selectImageInventory, selectStoredState],
  (release, installedRelease, inventory, { choice, job }): UpdateImages | null => {
    if (!release || !installedRelease || isChoiceEmpty(choice) || job?.isPaused) return NO_IMAGES;
    if (!inventory) return null;
    const installed = { sha256: installedRelease.sha256, plans: inventory.plans };
    return estimateUpdateImages(release, installed, choice);
  },
);
