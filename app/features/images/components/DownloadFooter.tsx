import type { ReactNode } from 'react';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@forepeak/domain/counts';

import { AppText } from '@app/components/AppText/AppText';
import { Button } from '@app/components/Button/Button';
import { selectInstalledRelease } from '@app/data/catalogue/slice';
import { selectImageDownload } from '@app/data/downloads/slice';
import { type CategoryPlan, sumDownloadSizes } from '@app/data/images/downloadPlan';
import { useImageServices } from '@app/data/images/ImagesContext';
import { selectImageArchives } from '@app/data/images/selectors';
import type { ImageJob } from '@app/data/images/slice';
import { fetchImageArchives, startImageJob } from '@app/data/images/thunks';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useIsConnected } from '@app/hooks/useIsConnected';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { describeOverflow, formatPlannedBytes } from '../downloadText';

interface DownloadFooterProps {
  plans: CategoryPlan[];
  /** Empty means every incomplete category. */
  selectedIds: string[];
  /** The paused job, unless the user has changed its selection. */
  resumableJob: ImageJob | null;
  onStart: () => void;
}

/** The size of the selection or the reason why it cannot start, and the button that starts it. */
export function DownloadFooter({
  plans,
  selectedIds,
  resumableJob,
  onStart,
}: DownloadFooterProps): ReactNode {
  const { cache } = useImageServices();
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  const isOffline = isConnected === false;
  const catalogueSha256 = useAppSelector(selectInstalledRelease)?.sha256 ?? '';
  const hasArchiveList = useAppSelector(selectImageArchives) !== null;
  const hasJobFailed = useAppSelector(state => selectImageDownload(state).state === 'failed');
  const archiveListFetch = useAsyncResult(
    useCallback(async () => isConnected && dispatch(fetchImageArchives()), [dispatch, isConnected]),
  );

  const isAllSelected = selectedIds.length === 0;
  const pendingPlans = plans.filter(
    plan => plan.imageCount > 0 && (isAllSelected || selectedIds.includes(plan.category.id)),
  );
  const categoryIds = pendingPlans.map(plan => plan.category.id);
  const distinctImageCount = new Set(pendingPlans.flatMap(plan => plan.missingKeys)).size;
  const overflowText = describeOverflow(plans, categoryIds, cache);

  function getSizeText(): string {
    if (hasArchiveList) return formatPlannedBytes(pendingPlans) ?? 'size not known';
    if (isOffline) return 'size not known yet';
    return archiveListFetch.hasFailed ? 'could not get the size' : 'getting the size…';
  }

  function getButtonLabel(): string {
    if (resumableJob) return hasJobFailed ? 'Retry' : 'Resume';
    return isAllSelected ? 'Download all' : 'Download';
  }

  function startJob(): void {
    const totalSize = sumDownloadSizes(pendingPlans);
    const job = resumableJob ?? { catalogueSha256, categoryIds, totalSize, isPaused: false };
    void dispatch(startImageJob(job));
    onStart();
  }

  return (
    <>
      <AppText
        aria-live="polite"
        variant="subhead"
        color={overflowText ? 'danger' : 'secondaryText'}
        style={styles.summary}
      >
        {overflowText ??
          joinDetails([
            formatCount(distinctImageCount, 'image'),
            getSizeText(),
            isOffline && 'needs a connection',
          ])}
      </AppText>
      {!hasArchiveList && archiveListFetch.hasFailed ? (
        <Button label="Try again" onPress={archiveListFetch.reloadData} />
      ) : (
        <Button
          icon="download"
          label={getButtonLabel()}
          isDisabled={isOffline || !hasArchiveList || overflowText !== null}
          onPress={startJob}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
