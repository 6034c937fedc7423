import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { releaseSchema } from '@forepeak/domain/release';

import { createPersistedState } from '@app/store/persistedState';
import type { TransferFailure } from '@app/transfer/transferError';

const downloadSizeSchema = z.object({
  imageCount: z.int().nonnegative(),
  /** Null if the backend lists no sizes. */
  sizeBytes: z.number().nonnegative().nullable(),
});
export type DownloadSize = z.infer<typeof downloadSizeSchema>;

const imageJobSchema = z.object({
  catalogueSha256: z.string(),
  categoryIds: z.array(z.string()),
  /** The size that the user saw before starting. */
  totalSize: downloadSizeSchema,
  isPaused: z.boolean(),
});
/** An unfinished download of some categories' images. */
export type ImageJob = z.infer<typeof imageJobSchema>;

const archiveListSchema = releaseSchema.pick({ sha256: true, imageArchives: true });
/** The image archives of the catalogue whose database has `sha256`. */
export type ArchiveList = z.infer<typeof archiveListSchema>;

const storedStateSchema = z.object({
  job: imageJobSchema.nullable(),
  /** From the backend's latest release, for a catalogue that was installed from a file. */
  fetchedArchiveList: archiveListSchema.nullable(),
});
type StoredState = z.infer<typeof storedStateSchema>;

export interface JobProgress {
  categoryId: string;
  remainingSize: DownloadSize;
}

export type JobFailure = TransferFailure | { reason: 'cacheFull' };

interface ImagesState {
  stored: StoredState;
  progress: JobProgress | null;
  failure: JobFailure | null;
}

const initialState: ImagesState = {
  stored: { job: null, fetchedArchiveList: null },
  progress: null,
  failure: null,
};

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    restoreStoredState(state, action: PayloadAction<StoredState>) {
      state.stored = action.payload;
    },
    setFetchedArchiveList(state, { payload }: PayloadAction<ArchiveList>) {
      state.stored.fetchedArchiveList = archiveListSchema.parse(payload);
    },
    setJob(state, action: PayloadAction<ImageJob | null>) {
      state.stored.job = action.payload;
      state.progress = null;
      state.failure = null;
    },
    pauseJob(state, action: PayloadAction<JobFailure | null>) {
      if (state.stored.job) state.stored.job.isPaused = true;
      state.failure = action.payload;
    },
    setJobProgress(state, action: PayloadAction<JobProgress>) {
      state.progress = action.payload;
      state.failure = null;
    },
    /** The job goes on, and retries by itself. */
    setNetworkFailure(state, action: PayloadAction<TransferFailure>) {
      state.failure = action.payload;
    },
  },
  selectors: {
    selectStoredState: state => state.stored,
    selectJobProgress: state => state.progress,
    selectJobFailure: state => state.failure,
  },
});

export const { pauseJob, setFetchedArchiveList, setJob, setJobProgress, setNetworkFailure } =
  imagesSlice.actions;
export const { selectJobFailure, selectJobProgress, selectStoredState } = imagesSlice.selectors;

export const persistedImages = createPersistedState(
  { key: 'images', formatVersion: 1, schema: storedStateSchema },
  selectStoredState,
  imagesSlice.actions.restoreStoredState,
);
