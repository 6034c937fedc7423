import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { type Release, releaseSchema } from '@forepeak/domain/release';

import { createPersistedState } from '@app/data/persistence/persistedState';

import type { CategoryPlan } from './downloadPlan';

const downloadSizeSchema = z.object({
  imageCount: z.int().nonnegative(),
  /** Null if the backend lists no sizes. */
  sizeBytes: z.number().nonnegative().nullable(),
});

const imageJobSchema = z.object({
  catalogueSha256: z.string(),
  categoryIds: z.array(z.string()),
  /** The size that the user saw before starting. */
  totalSize: downloadSizeSchema,
  isPaused: z.boolean(),
});
/** An unfinished download of some categories' images. */
export type ImageJob = z.infer<typeof imageJobSchema>;

/** The image archives of the catalogue whose database has `sha256`. */
const archiveListSchema = releaseSchema.pick({ sha256: true, imageArchives: true });

const storedStateSchema = z.object({
  job: imageJobSchema.nullable(),
  /** From the backend's latest release, for a catalogue that was installed from a file. */
  fetchedArchiveList: archiveListSchema.nullable(),
});
type StoredState = z.infer<typeof storedStateSchema>;

/** What the cache held, and each category lacked, at the last `refreshImageInventory`. */
export interface ImageInventory {
  plans: CategoryPlan[];
  cachedImageCount: number;
  /** The cache and the partial archives. */
  storedBytes: number;
}

interface ImagesState {
  stored: StoredState;
  inventory: ImageInventory | null;
}

const initialState: ImagesState = {
  stored: { job: null, fetchedArchiveList: null },
  inventory: null,
};

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    restoreStoredState(state, action: PayloadAction<StoredState>) {
      state.stored = action.payload;
    },
    setFetchedArchiveList(state, { payload: { sha256, imageArchives } }: PayloadAction<Release>) {
      state.stored.fetchedArchiveList = { sha256, imageArchives };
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
    selectImageInventory: state => state.inventory,
  },
});

export const { pauseJob, setFetchedArchiveList, setInventory, setJob } = imagesSlice.actions;
export const { selectImageInventory, selectStoredState } = imagesSlice.selectors;

export const persistedImages = createPersistedState({
  entry: { key: 'images', formatVersion: 1, schema: storedStateSchema },
  selectValue: selectStoredState,
  restoreValue: imagesSlice.actions.restoreStoredState,
});
