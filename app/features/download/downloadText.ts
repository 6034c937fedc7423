import { selectHasAllBytes } from '@app/data/catalogue/pendingRelease';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import type { RootState } from '@app/store/types';
import { isDownloadRunning } from '@app/transfer/downloadStatus';

/** Returns the label of the button that starts the download; `firstLabel` if nothing has begun. */
export function selectStartLabel(state: RootState, firstLabel: string): string {
  const status = selectCatalogueDownload(state);
  if (isDownloadRunning(status)) return 'Please wait';
  if (status.state === 'failed') return 'Retry';
  if (selectHasAllBytes(state)) return 'Install';
  return status.progress > 0 ? 'Resume' : firstLabel;
}
