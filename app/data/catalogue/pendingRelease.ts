import { shallowEqual } from 'react-redux';

import {
  isNewerRelease,
  type PatchArchive,
  type Release,
  type RemoteFile,
} from '@forepeak/domain/release';

import {
  selectCatalogueDownload,
  setDownloadProgress,
  setDownloadState,
} from '@app/data/downloads/slice';
import { createPersistedState } from '@app/data/persistence/persistedState';
import { catchAndLog } from '@app/log/errorLog';
import type { AppThunk, RootState } from '@app/store/types';
import { isDownloadActive } from '@app/transfer/downloadStatus';

import { CATALOGUE_META_ENTRY, type CatalogueMeta, getFullDownload } from './catalogueMeta';
import { findPatch } from './cataloguePatch';
import { getBytesDone } from './downloadDatabase';
import {
  selectAcceptedUpdate,
  selectInstalledRelease,
  selectPendingRelease,
  selectUnusablePatchSha256,
  setAcceptedUpdate,
  setPendingRelease,
  setUnusablePatchSha256,
} from './slice';

/** Returns the patch from the installed database to `release`, unless it has proved unusable. */
export function selectPatch(state: RootState, release: Release): PatchArchive | null {
  const installedRelease = selectInstalledRelease(state);
  const patch = installedRelease && findPatch(release, installedRelease);
  return patch?.sha256 === selectUnusablePatchSha256(state) ? null : patch;
}

/** Returns the file to transfer for the pending release. */
export function selectPendingFile(state: RootState): RemoteFile | null {
  const release = selectPendingRelease(state);
  return release && (selectPatch(state, release) ?? getFullDownload(release));
}

export function selectHasAllBytes(state: RootState): boolean {
  const file = selectPendingFile(state);
  return file !== null && selectCatalogueDownload(state).progress >= file.sizeBytes;
}

/** Returns whether the download is active, or has stopped before its last byte. */
export function selectIsDownloadUnfinished(state: RootState): boolean {
  const status = selectCatalogueDownload(state);
  return isDownloadActive(status) || (status.progress > 0 && !selectHasAllBytes(state));
}

/** Makes `release` pending and counts its bytes on disk, or clears both if it is not newer. */
export function offerRelease(release: Release | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const installedRelease = selectInstalledRelease(getState());
    const isNewer = release && (!installedRelease || isNewerRelease(release, installedRelease));
    // A download resumes from its files, so this figure is only displayed.
    const bytesDone = isNewer
      ? await catchAndLog(
          'getBytesDone',
          getBytesDone(services, release, selectPatch(getState(), release)),
        )
      : 0;
    dispatch(setDownloadProgress({ name: 'catalogue', progress: bytesDone ?? 0 }));
    dispatch(setPendingRelease(isNewer ? release : null));
  };
}

/** Repeats `offerRelease`, because progress events are throttled and are not stored. */
export function refreshPendingRelease(): AppThunk<Promise<void>> {
  return (dispatch, getState) => dispatch(offerRelease(selectPendingRelease(getState())));
}

function selectCatalogueMeta(rootState: RootState): CatalogueMeta {
  const { state, progress, lastError } = selectCatalogueDownload(rootState);
  return {
    release: selectPendingRelease(rootState),
    state,
    bytesDone: progress,
    lastError,
    acceptedUpdate: selectAcceptedUpdate(rootState),
    unusablePatchSha256: selectUnusablePatchSha256(rootState),
  };
}

function restoreCatalogueMeta(meta: CatalogueMeta): AppThunk {
  return dispatch => {
    const state = meta.release && isDownloadActive(meta) ? 'downloading' : 'none';
    dispatch(setPendingRelease(meta.release));
    dispatch(setAcceptedUpdate(meta.acceptedUpdate));
    dispatch(setUnusablePatchSha256(meta.unusablePatchSha256));
    dispatch(setDownloadState({ name: 'catalogue', state }));
  };
}

export const persistedCatalogueMeta = createPersistedState({
  entry: CATALOGUE_META_ENTRY,
  selectValue: selectCatalogueMeta,
  restoreValue: restoreCatalogueMeta,
  // A progress event alone causes no write.
  isEqual: (first, second) => shallowEqual(first, { ...second, bytesDone: first.bytesDone }),
});
