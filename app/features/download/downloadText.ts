import { formatCount } from '@forepeak/domain/counts';

import { selectHasAllBytes, selectPendingFile } from '@app/data/catalogue/pendingRelease';
import { selectPendingRelease } from '@app/data/catalogue/slice';
import { selectCatalogueDownload } from '@app/data/downloads/slice';
import { selectUpdateImages } from '@app/data/images/selectors';
import type { UpdateImages } from '@app/data/images/updateImages';
import type { RootState } from '@app/store/types';
import { formatBytes, formatDate, joinDetails } from '@app/text/format';
import { isDownloadRunning } from '@app/transfer/downloadStatus';
import type { FailureReason } from '@app/transfer/transferError';

/** After these, the next download is of another file, so it is not a retry. */
const NEW_OFFER_REASONS: FailureReason[] = ['releaseChanged', 'unusablePatch'];

/** Returns the label of the button that starts the download; `firstLabel` if nothing has begun. */
export function selectStartLabel(state: RootState, firstLabel: string): string {
  const status = selectCatalogueDownload(state);
  if (isDownloadRunning(status)) return 'Please wait';
  if (status.lastError && !NEW_OFFER_REASONS.includes(status.lastError.reason)) return 'Retry';
  if (selectHasAllBytes(state)) return 'Install';
  return status.progress > 0 ? 'Resume' : firstLabel;
}

function describeUpdateImages(images: UpdateImages | null): string | null {
  if (!images) return 'any new images';
  if (images.imageCount === 0) return null;
  const sizeText = formatBytes(images.sizeBytes);
  return images.isUpperBound
    ? `up to ${sizeText} for images`
    : `${sizeText} for ${formatCount(images.imageCount, 'image')}`;
}

/** Returns the pending update's version and date, and all that it has yet to download. */
export function selectOfferText(state: RootState): string {
  const release = selectPendingRelease(state);
  const file = selectPendingFile(state);
  if (!release || !file) return '';

  const remainingBytes = file.sizeBytes - selectCatalogueDownload(state).progress;
  const sizeTexts = [
    remainingBytes > 0 && formatBytes(remainingBytes),
    describeUpdateImages(selectUpdateImages(state)),
  ];
  return joinDetails([
    `Version ${release.version}`,
    formatDate(release.publishedAt),
    sizeTexts.filter(Boolean).join(' + ') || 'Nothing to download',
  ]);
}

export function describeInstallStep(imagePercent: number | null): string {
  return imagePercent === null ? 'Checking the file' : `Saving images: ${imagePercent}%`;
}
