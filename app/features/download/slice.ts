import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type CatalogueMeta, EMPTY_META, type InstalledRelease } from './catalogueMeta';

/** Why a catalogue that was installed cannot be used. */
export type CatalogueProblem = 'damaged' | 'outdated' | 'unreadable';

export interface DownloadState {
  installedRelease: InstalledRelease | null;
  problem: CatalogueProblem | null;
  meta: CatalogueMeta;
  /** Whether a timer will retry after the network failure in `meta.lastError`. */
  isRetryScheduled: boolean;
  isInstallingFile: boolean;
}

const initialState: DownloadState = {
  installedRelease: null,
  problem: null,
  meta: EMPTY_META,
  isRetryScheduled: false,
  isInstallingFile: false,
};

export const downloadSlice = createSlice({
  name: 'download',
  initialState,
  reducers: {
    setInstalledRelease(state, action: PayloadAction<InstalledRelease>) {
      state.installedRelease = action.payload;
      state.problem = null;
    },
    clearInstalledRelease(state, action: PayloadAction<CatalogueProblem | null>) {
      state.installedRelease = null;
      state.problem = action.payload;
    },
    updateMeta(state, action: PayloadAction<Partial<CatalogueMeta>>) {
      Object.assign(state.meta, action.payload);
    },
    setIsRetryScheduled(state, action: PayloadAction<boolean>) {
      state.isRetryScheduled = action.payload;
    },
    setIsInstallingFile(state, action: PayloadAction<boolean>) {
      state.isInstallingFile = action.payload;
    },
  },
  selectors: {
    selectInstalledRelease: state => state.installedRelease,
    selectCatalogueProblem: state => state.problem,
    selectCatalogueMeta: state => state.meta,
    selectIsRetryScheduled: state => state.isRetryScheduled,
    selectIsInstallingFile: state => state.isInstallingFile,
  },
});

export const {
  clearInstalledRelease,
  setInstalledRelease,
  setIsInstallingFile,
  setIsRetryScheduled,
  updateMeta,
} = downloadSlice.actions;
export const {
  selectCatalogueMeta,
  selectCatalogueProblem,
  selectInstalledRelease,
  selectIsInstallingFile,
  selectIsRetryScheduled,
} = downloadSlice.selectors;
