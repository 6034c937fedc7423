import type { ImageArchive } from '@forepeak/domain/release';

import { selectInstalledRelease } from '@app/data/catalogue/slice';
import type { RootState } from '@app/store/types';

import { type ImageJob, selectStoredState } from './slice';

const NO_ARCHIVES: ImageArchive[] = [];

/** A job ends with its catalogue, because the user agreed to that catalogue's sizes. */
export function selectImageJob(state: RootState): ImageJob | null {
  const { job } = selectStoredState(state);
  return job?.catalogueSha256 === selectInstalledRelease(state)?.sha256 ? job : null;
}

/** Returns null if the catalogue came from a file and the backend has not been asked yet. */
export function selectImageArchives(state: RootState): ImageArchive[] | null {
  const release = selectInstalledRelease(state);
  const archiveList = release?.url ? release : selectStoredState(state).fetchedArchiveList;
  if (!archiveList) return null;
  return (archiveList.sha256 === release?.sha256 && archiveList.imageArchives) || NO_ARCHIVES;
}
