import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import type { Release } from '@forepeak/domain/release';

import type { AcceptedUpdate, InstalledRelease } from './catalogueMeta';

export interface InstalledCatalogue {
  release: InstalledRelease;
  /** An open connection, and the only value in the store that is not plain data. */
  database: CatalogueDb;
}

export type CatalogueStatus = 'loading' | 'open' | 'absent' | 'corrupt' | 'outdated' | 'unreadable';

interface FileInstall {
  /** Null while the file is extracted and verified. */
  imagePercent: number | null;
}

interface CatalogueState {
  status: CatalogueStatus;
  /** Null unless `status` is `open`. */
  installed: InstalledCatalogue | null;
  /** The release that is on offer or in progress. It never affects the installed catalogue. */
  pendingRelease: Release | null;
  acceptedUpdate: AcceptedUpdate | null;
  unusablePatchSha256: string | null;
  /** The answer to the last update check. Null while a check runs, and after it has failed. */
  checkedRelease: Release | null;
  /** Null unless a file is being installed. */
  fileInstall: FileInstall | null;
}

const initialState: CatalogueState = {
  status: 'loading',
  installed: null,
  pendingRelease: null,
  acceptedUpdate: null,
  unusablePatchSha256: null,
  checkedRelease: null,
  fileInstall: null,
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
    setAcceptedUpdate(state, action: PayloadAction<AcceptedUpdate | null>) {
      state.acceptedUpdate = action.payload;
    },
    setUnusablePatchSha256(state, action: PayloadAction<string | null>) {
      state.unusablePatchSha256 = action.payload;
    },
    setCheckedRelease(state, action: PayloadAction<Release | null>) {
      state.checkedRelease = action.payload;
    },
    setFileInstall(state, action: PayloadAction<FileInstall | null>) {
      state.fileInstall = action.payload;
    },
  },
  selectors: {
    selectCatalogueStatus: state => state.status,
    selectCatalogueDb: state => state.installed?.database ?? null,
    selectInstalledRelease: state => state.installed?.release ?? null,
    selectPendingRelease: state => state.pendingRelease,
    selectAcceptedUpdate: state => state.acceptedUpdate,
    selectUnusablePatchSha256: state => state.unusablePatchSha256,
    selectCheckedRelease: state => state.checkedRelease,
    selectFileInstall: state => state.fileInstall,
    selectIsInstallingFile: state => state.fileInstall !== null,
  },
});

export const {
  setInstalledCatalogue,
  setPendingRelease,
  setAcceptedUpdate,
  setUnusablePatchSha256,
  setCheckedRelease,
  setFileInstall,
} = catalogueSlice.actions;
export const {
  selectAcceptedUpdate,
  selectCatalogueDb,
  selectCatalogueStatus,
  selectCheckedRelease,
  selectFileInstall,
  selectInstalledRelease,
  selectIsInstallingFile,
  selectPendingRelease,
  selectUnusablePatchSha256,
} = catalogueSlice.selectors;
