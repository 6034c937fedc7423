import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type DownloadStatus, isDownloadRunning } from '@app/transfer/downloadStatus';

export type DownloadName = 'catalogue' | 'images';

const NO_FAILURE = { lastError: null, isRetryScheduled: false };
const IDLE_STATUS: DownloadStatus = { state: 'none', progress: 0, ...NO_FAILURE };

const initialState: Record<DownloadName, DownloadStatus> = {
  catalogue: IDLE_STATUS,
  images: IDLE_STATUS,
};

type StatusAction<Field extends keyof DownloadStatus> = PayloadAction<
  { name: DownloadName } & Pick<DownloadStatus, Field>
>;

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    setDownloadState(downloads, { payload: { name, state } }: StatusAction<'state'>) {
      Object.assign(downloads[name], { state, ...NO_FAILURE });
    },
    setDownloadProgress(downloads, { payload: { name, progress } }: StatusAction<'progress'>) {
      downloads[name].progress = progress;
    },
    setDownloadFailure(
      downloads,
      { payload: { name, ...failure } }: StatusAction<'lastError' | 'isRetryScheduled'>,
    ) {
      Object.assign(downloads[name], { state: 'failed', ...failure });
    },
  },
  selectors: {
    selectCatalogueDownload: downloads => downloads.catalogue,
    selectImageDownload: downloads => downloads.images,
    selectIsTransferring: downloads =>
      Object.values(downloads).some(status => isDownloadRunning(status) || status.isRetryScheduled),
  },
});

export const { setDownloadFailure, setDownloadProgress, setDownloadState } = downloadsSlice.actions;
export const { selectCatalogueDownload, selectImageDownload, selectIsTransferring } =
  downloadsSlice.selectors;
