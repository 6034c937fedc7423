import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Release } from '@forepeak/domain/release';

import { createPersistedState } from '@app/data/persistence/persistedState';

import type { CategoryChoice } from './categoryChoice';
import type { CategoryPlan } from './downloadPlan';
import { type ImageJob, IMAGES_ENTRY, type StoredImagesState } from './storedState';

/** What the cache held, and each category lacked, at the last `refreshImageInventory`. */
export interface ImageInventory {
  plans: CategoryPlan[];
  cachedImageCount: number;
  /** The cache and the partial archives. */
  storedBytes: number;
}

interface ImagesState {
  stored: StoredImagesState;
  inventory: ImageInventory | null;
}

const initialState: ImagesState = {
  stored: { choice: [], isMigrationPending: false, job: null, fetchedArchiveList: null },
  inventory: null,
};

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    restoreStoredState(state, action: PayloadAction<StoredImagesState>) {
      state.stored = action.payload;
    },
    setFetchedArchiveList(state, { payload: { sha256, imageArchives } }: PayloadAction<Release>) {
      state.stored.fetchedArchiveList = { sha256, imageArchives };
    },
    setChoice(state, action: PayloadAction<CategoryChoice>) {
      state.stored.choice = action.payload;
      state.stored.isMigrationPending = false;
    },
    setJob(state, action: PayloadAction<ImageJob | null>) {
      state.stored.job = action.payload;
    },
    pauseJob(state) {
      if (state.stored.job) state.stored.job.isPaused = true;
    },
    setInventory(state, action: PayloadAction<ImageInventory>) {
      state.inventory = action.payload;
    },
  },
  selectors: {
    selectStoredState: state => state.stored,
    selectCategoryChoice: state => state.stored.choice,
    selectImageJob: state => state.stored.job,
    selectImageInventory: state => state.inventory,
  },
});

export const { pauseJob, setChoice, setFetchedArchiveList, setInventory, setJob } =
  imagesSlice.actions;
export const { selectCategoryChoice, selectImageInventory, selectImageJob, selectStoredState } =
  imagesSlice.selectors;

export const persistedImages = createPersistedState({
  entry: IMAGES_ENTRY,
  selectValue: selectStoredState,
  restoreValue: imagesSlice.actions.restoreStoredState,
});
