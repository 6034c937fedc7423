import { isNewerRelease, type Release } from '@forepeak/domain/release';

import { CATALOGUE_META_ENTRY, type CatalogueMeta } from './catalogueMeta';
import type { DownloadDependencies } from './dependencies';
import { getBytesDone } from './downloadDatabase';
import { selectCatalogueMeta, selectInstalledRelease, updateMeta } from './slice';

/** Keeps `CatalogueMeta` in the Redux store, and each of its state changes in storage. */
export interface MetaStore {
  getMeta(): CatalogueMeta;
  saveMeta(changes: Partial<CatalogueMeta>): void;
  /** Sets `release` and counts its bytes on disk, or clears both if the release is not newer. */
  setRelease(release: Release | null): Promise<void>;
  /** Repeats `setRelease`, because progress events are throttled and are not stored. */
  refreshRelease(): Promise<void>;
}

export function createMetaStore({ store, persistence, services }: DownloadDependencies): MetaStore {
  const { dispatch, getState } = store;
  const getMeta = (): CatalogueMeta => selectCatalogueMeta(getState());

  async function setRelease(release: Release | null): Promise<void> {
    const installedRelease = selectInstalledRelease(getState());
    if (!release || (installedRelease && !isNewerRelease(release, installedRelease))) {
      dispatch(updateMeta({ release: null, bytesDone: 0 }));
      return;
    }
    // A download resumes from its files, so a wrong figure here costs nothing.
    const bytesDone = await getBytesDone(services, release).catch(() => 0);
    dispatch(updateMeta({ release, bytesDone }));
  }

  return {
    getMeta,
    saveMeta(changes) {
      dispatch(updateMeta(changes));
      persistence.enqueueWrite(CATALOGUE_META_ENTRY, getMeta());
    },
    setRelease,
    refreshRelease: () => setRelease(getMeta().release),
  };
}
