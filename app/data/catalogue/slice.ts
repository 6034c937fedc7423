import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import type { Release } from '@forepeak/domain/release';

import type { InstalledRelease } from './catalogueMeta';

export interface InstalledCatalogue {
  release: InstalledRelease;
  /** An open connection, and the only value in the store that is not plain data. */
  database: CatalogueDb;
}

export type CatalogueStatus = 'loading' | 'open' | 'absent' | 'corrupt' | 'outdated' | 'unreadable';

interface CatalogueState {
  status: CatalogueStatus;
  /** Null unless `status` is `open`. */
  installed: InstalledCatalogue | null;
  /** The release that is on offer or in progress. It never affects the installed catalogue. */
  pendingRelease: Release | null;
  isInstallingFile: boolean;
}

const initialState: CatalogueState = {
  status: 'loading',
  installed: null,
  pendingRelease: null,
  isInstallingFile: false,
};

export const catalogueSlice = createSlice({
  name: 'catalogue',
  initialState,
  reducers: {
    setInstalledCatalogue: (
      state,
      action: PayloadAction<Pick<CatalogueState, 'status' | 'installed'>>,
    ) => ({
      ...state,
      ...action.payload,
    }),
    setPendingRelease(state, action: PayloadAction<Release | null>) {
      state.pendingRelease = action.payload;
    },
    setIsInstallingFile(state, action: PayloadAction<boolean>) {
      state.isInstallingFile = action.payload;
    },
  },
  selectors: {
    selectCatalogueStatus: state => state.status,
    selectCatalogueDb: state => state.installed?.database ?? null,
    selectInstalledRelease: state => state.installed?.release ?? null,
    selectPendingRelease: state => state.pendingRelease,
    selectIsInstallingFile: state => state.isInstallingFile,
  },
});

export const { setInstalledCatalogue, setIsInstallingFile, setPendingRelease } =
  catalogueSlice.actions;
export const {
  selectCatalogueDb,
  selectCatalogueStatus,
  selectInstalledRelease,
  selectIsInstallingFile,
  selectPendingRelease,
} = catalogueSlice.selectors;
