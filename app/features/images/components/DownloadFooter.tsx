import type { ReactNode } from 'react';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@forepeak/domain/counts';

import { AppText } from '@app/components/AppText/AppText';
import { Button } from '@app/components/Button/Button';
import { selectImageDownload } from '@app/data/downloads/slice';
import { type CategoryPlan, countImages, getChosenPlans } from '@app/data/images/downloadPlan';
import { useImageServices } from '@app/data/images/ImagesContext';
import { selectImageArchives } from '@app/data/images/selectors';
import { selectCategoryChoice, selectImageJob } from '@app/data/images/slice';
import { chooseCategories, fetchImageArchives, startImageJob } from '@app/data/images/thunks';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useIsConnected } from '@app/hooks/useIsConnected';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { describeOverflow, formatPlannedBytes } from '../downloadText';

/** The size of the chosen images or the reason why they cannot download, and the button that starts. */
export function DownloadFooter({ plans }: { plans: CategoryPlan[] }): ReactNode {
  const { cache } = useImageServices();
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  const isOffline = isConnected === false;
  const choice = useAppSelector(selectCategoryChoice);
  const hasJob = useAppSelector(selectImageJob) !== null;
  const hasArchiveList = useAppSelector(selectImageArchives) !== null;
  const hasJobFailed = useAppSelector(state => selectImageDownload(state).state === 'failed');
  const archiveListFetch = useAsyncResult(
    useCallback(async () => isConnected && dispatch(fetchImageArchives()), [dispatch, isConnected]),
  );

  const chosenPlans = getChosenPlans(plans, choice);
  // The choice outlasts its download, so the second tap of a double tap never finds this offer.
  const isOfferingAll = chosenPlans.length === 0;
  const offeredPlans = isOfferingAll ? plans : chosenPlans;
  const { missingCount } = countImages(offeredPlans);
  const overflowText = describeOverflow(offeredPlans, cache);

  function getSizeText(): string {
    if (hasArchiveList) return formatPlannedBytes(offeredPlans) ?? 'size not known';
    if (isOffline) return 'size not known yet';
    return archiveListFetch.hasFailed ? 'could not get the size' : 'getting the size…';
  }

  function getSummaryText(): string {
    if (missingCount === 0) return 'Tick more categories to download them';
    return joinDetails([
      formatCount(missingCount, 'image'),
      getSizeText(),
      isOffline && 'needs a connection',
    ]);
  }

  function getButtonLabel(): string {
    if (hasJob) return hasJobFailed ? 'Retry' : 'Resume';
    return isOfferingAll ? 'Download all' : 'Download';
  }

  function startJob(): void {
    if (isOfferingAll) dispatch(chooseCategories('all'));
    void dispatch(startImageJob());
  }

  return (
    <>
      <AppText
        aria-live="polite"
        variant="subhead"
        color={overflowText ? 'danger' : 'secondaryText'}
        style={styles.summary}
      >
        {overflowText ?? getSummaryText()}
      </AppText>
      {!hasArchiveList && archiveListFetch.hasFailed ? (
        <Button label="Try again" onPress={archiveListFetch.reloadData} />
      ) : (
        <Button
          icon="download"
          label={getButtonLabel()}
          isDisabled={isOffline || !hasArchiveList || overflowText !== null || missingCount === 0}
          onPress={startJob}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
