import { useCallback } from 'react';
import { type ReactNode, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { Banner } from '@app/components/Banner/Banner';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { selectImageDownload } from '@app/data/downloads/slice';
import type { CategoryPlan } from '@app/data/images/downloadPlan';
import { selectImageJob } from '@app/data/images/selectors';
import type { ImageJob } from '@app/data/images/slice';
import { selectImageInventory } from '@app/data/images/slice';
import { refreshImageInventory } from '@app/data/images/thunks';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { isDownloadRunning } from '@app/transfer/downloadStatus';

import { CategoryRow } from '../components/CategoryRow';
import { DownloadFooter } from '../components/DownloadFooter';
import { JobStatus } from '../components/JobStatus';
import { StorageGroup } from '../components/StorageGroup';

function getPlanKey(plan: CategoryPlan): string {
  return plan.category.id;
}

function Overview({ job, plans }: { job: ImageJob | null; plans: CategoryPlan[] }): ReactNode {
  if (plans.length === 0) {
    return (
      <EmptyState
        icon="image-off-outline"
        title="This catalogue has no images"
        message="Your office can add them in a catalogue update."
      />
    );
  }
  if (plans.every(plan => plan.imageCount === 0)) {
    return (
      <Banner
        tone="success"
        title="All images are saved"
        message="They open without a connection."
      />
    );
  }
  return job && <JobStatus job={job} />;
}

export function OfflineImagesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  // Opening items on another tab adds images to the cache.
  const isFocused = useIsFocused();
  const query = useAsyncResult(
    useCallback(async () => isFocused && dispatch(refreshImageInventory()), [dispatch, isFocused]),
  );
  const inventory = useAppSelector(selectImageInventory);
  const storedJob = useAppSelector(selectImageJob);
  const isTransferring = useAppSelector(state => isDownloadRunning(selectImageDownload(state)));
  /** Null until the user changes the selection of the stored job. */
  const [editedIds, setEditedIds] = useState<string[] | null>(null);

  const plans = inventory?.plans ?? [];
  const incompletePlans = plans.filter(plan => plan.imageCount > 0);
  const incompleteIds = incompletePlans.map(getPlanKey);
  // Opening items can complete the categories of a paused job.
  const job = storedJob?.categoryIds.some(id => incompleteIds.includes(id)) ? storedJob : null;
  const selectedIds = incompleteIds.filter(id => (editedIds ?? job?.categoryIds)?.includes(id));
  const isJobRunning = job !== null && !job.isPaused;
  const canDeselect = !isJobRunning && selectedIds.length > 0;

  function renderCategoryRow(plan: CategoryPlan): ReactNode {
    const categoryId = plan.category.id;
    const isSelected = selectedIds.includes(categoryId);
    const otherIds = selectedIds.filter(id => id !== categoryId);
    return (
      <CategoryRow
        plan={plan}
        isSelected={isSelected}
        isJobRunning={isJobRunning}
        isDownloading={isTransferring && categoryId === selectedIds[0]}
        onToggle={() => setEditedIds(isSelected ? otherIds : [...otherIds, categoryId])}
      />
    );
  }

  const header = inventory ? (
    <>
      <Overview job={job} plans={plans} />
      <StorageGroup inventory={inventory} />
    </>
  ) : (
    <QueryFallback query={query} />
  );

  const footer = incompletePlans.length > 0 && !isTransferring && (
    <DownloadFooter
      plans={plans}
      selectedIds={selectedIds}
      resumableJob={editedIds ? null : job}
      onStart={() => setEditedIds(null)}
    />
  );

  return (
    <Screen title="Offline images" footer={footer}>
      <GroupedList
        header={header}
        groups={[
          {
            key: 'incomplete',
            title: 'To download',
            hasLargeTitle: true,
            action: canDeselect
              ? { label: 'Deselect all', onPress: () => setEditedIds([]) }
              : undefined,
            rows: incompletePlans,
          },
          {
            key: 'complete',
            title: 'Available offline',
            hasLargeTitle: true,
            rows: plans.filter(plan => plan.imageCount === 0),
          },
        ]}
        getRowKey={getPlanKey}
        renderRow={renderCategoryRow}
        // The progress and any failure are at the top.
        scrollResetKey={String(isJobRunning)}
      />
    </Screen>
  );
}
