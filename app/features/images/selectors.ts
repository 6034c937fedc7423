import { createSelector } from '@reduxjs/toolkit';

import { selectInstalledRelease } from '@app/features/download/slice';
import type { RootState } from '@app/store/types';

import type { ArchiveSource } from './offline/categoryImages';
import { type ImageJob, selectStoredState } from './slice';

/** A job ends with its catalogue, because the user agreed to that catalogue's sizes. */
export function selectImageJob(state: RootState): ImageJob | null {
  const { job } = selectStoredState(state);
  return job?.catalogueSha256 === selectInstalledRelease(state)?.sha256 ? job : null;
}

/** Returns null if the catalogue came from a file and the backend has not been asked yet. */
export const selectArchiveSource = createSelector(
  [selectInstalledRelease, (state: RootState) => selectStoredState(state).fetchedArchiveList],
  (installedRelease, fetchedArchiveList): ArchiveSource | null => {
    const archiveList = installedRelease?.url ? installedRelease : fetchedArchiveList;
    return (
      archiveList && {
        archives: archiveList.imageArchives ?? [],
        isInstalledCatalogue: archiveList.sha256 === installedRelease?.sha256,
      }
    );
  },
);
