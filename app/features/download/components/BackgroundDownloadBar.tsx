import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { DownloadBar } from '@app/components/DownloadProgress/DownloadBar';
import type { TextButtonProps } from '@app/components/TextButton/TextButton';
import { selectPendingFile } from '@app/data/catalogue/pendingRelease';
import { cancelCatalogueDownload, startCatalogueDownload } from '@app/data/catalogue/thunks';
import { selectCatalogueDownload, selectImageDownload } from '@app/data/downloads/slice';
import { selectImageJob } from '@app/data/images/slice';
import { cancelImageJob, startImageJob } from '@app/data/images/thunks';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import {
  type DownloadStatus,
  isDownloadActive,
  isDownloadRunning,
} from '@app/transfer/downloadStatus';

import { selectOfferText, selectStartLabel } from '../downloadText';

function isRunningOrFailed(status: DownloadStatus): boolean {
  return isDownloadRunning(status) || status.state === 'failed';
}

function listActions(
  status: DownloadStatus,
  startAction: TextButtonProps | null,
  onStop: () => void,
): TextButtonProps[] {
  const stopAction = { label: isDownloadActive(status) ? 'Cancel' : 'Close', onPress: onStop };
  return startAction && !isDownloadRunning(status)
    ? [{ ...startAction, isEmphasized: true }, stopAction]
    : [stopAction];
}

function UpdateBar(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectCatalogueDownload);
  const file = useAppSelector(selectPendingFile);
  const offerText = useAppSelector(selectOfferText);
  const label = useAppSelector(state => selectStartLabel(state, 'Download'));
  const startAction = file && { label, onPress: () => dispatch(startCatalogueDownload()) };

  return (
    <DownloadBar
      status={status}
      runningLabel="Downloading update"
      total={file}
      stoppedDetail={offerText}
      actions={listActions(status, startAction, () => dispatch(cancelCatalogueDownload()))}
    />
  );
}

function ImagesBar(): ReactNode {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectImageDownload);
  const total = useAppSelector(selectImageJob)?.total;
  // The job that follows an update often finds nothing to download.
  if (!total?.imageCount) return null;
  const startAction = { label: 'Retry', onPress: () => dispatch(startImageJob()) };

  return (
    <DownloadBar
      status={status}
      runningLabel="Downloading images"
      total={total}
      actions={listActions(status, startAction, () => dispatch(cancelImageJob()))}
    />
  );
}

/** Keeps an update, or else an image download, in view while it runs and after it has failed. */
export function BackgroundDownloadBar(): ReactNode {
  const hasUpdate = useAppSelector(state => isRunningOrFailed(selectCatalogueDownload(state)));
  const hasImageJob = useAppSelector(state => isRunningOrFailed(selectImageDownload(state)));
  if (!useIsFocused()) return null;
  return hasUpdate ? <UpdateBar /> : hasImageJob && <ImagesBar />;
}
