import type { ReactNode } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { selectImageDownload } from '@app/data/downloads/slice';
import { createChoice } from '@app/data/images/categoryChoice';
import { type CategoryPlan, getChosenPlans } from '@app/data/images/downloadPlan';
import { useInventoryRefresh } from '@app/data/images/hooks';
import { selectCategoryChoice, selectImageInventory, selectImageJob } from '@app/data/images/slice';
import { chooseCategories, deselectIncompleteCategories } from '@app/data/images/thunks';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { isDownloadRunning } from '@app/transfer/downloadStatus';

import { CategoryRow } from '../components/CategoryRow';
import { DownloadFooter } from '../components/DownloadFooter';
import { JobStatus } from '../components/JobStatus';
import { StorageGroup } from '../components/StorageGroup';

function isComplete(plan: CategoryPlan): boolean {
  return plan.imageCount === 0;
}

function getPlanKey(plan: CategoryPlan): string {
  return plan.category.id;
}

function describeSavedChoice(chosenPlans: CategoryPlan[]): string {
  return chosenPlans.length === 1
    ? `Saved: ${chosenPlans[0]?.category.name}`
    : `Saved: the ${chosenPlans.length} chosen categories`;
}

function Overview({ plans }: { plans: CategoryPlan[] }): ReactNode {
  const job = useAppSelector(selectImageJob);
  const chosenPlans = getChosenPlans(plans, useAppSelector(selectCategoryChoice));
  if (plans.length === 0) {
    return (
      <EmptyState
        icon="image-off-outline"
        title="This catalogue has no images"
        message="Your office can add them in a catalogue update."
      />
    );
  }
  if (job) return <JobStatus job={job} />;
  if (chosenPlans.length === 0 || !chosenPlans.every(isComplete)) return null;
  return (
    <Banner
      tone="success"
      title={plans.every(isComplete) ? 'All images are saved' : describeSavedChoice(chosenPlans)}
      message="The images open without a connection. Updates bring the new ones."
    />
  );
}

export function OfflineImagesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const query = useInventoryRefresh();
  const inventory = useAppSelector(selectImageInventory);
  const choice = useAppSelector(selectCategoryChoice);
  const isJobRunning = useAppSelector(selectImageJob)?.isPaused === false;
  const isTransferring = useAppSelector(state => isDownloadRunning(selectImageDownload(state)));

  const plans = inventory?.plans ?? [];
  const incompletePlans = plans.filter(plan => !isComplete(plan));
  const chosenIds = getChosenPlans(plans, choice).map(getPlanKey);
  const [nextPlan] = getChosenPlans(incompletePlans, choice);

  function renderCategoryRow(plan: CategoryPlan): ReactNode {
    const categoryId = plan.category.id;
    const isSelected = chosenIds.includes(categoryId);
    const toggledIds = isSelected
      ? chosenIds.filter(id => id !== categoryId)
      : [...chosenIds, categoryId];
    return (
      <CategoryRow
        plan={plan}
        isSelected={isSelected}
        isJobRunning={isJobRunning}
        isDownloading={isTransferring && plan === nextPlan}
        onToggle={() => dispatch(chooseCategories(createChoice(toggledIds, plans.length)))}
      />
    );
  }

  const selectionAction =
    chosenIds.length < plans.length
      ? { label: 'Select all', onPress: () => dispatch(chooseCategories('all')) }
      : { label: 'Deselect all', onPress: () => dispatch(deselectIncompleteCategories()) };

  const header = inventory ? (
    <>
      <Overview plans={plans} />
      <StorageGroup inventory={inventory} />
    </>
  ) : (
    <QueryFallback query={query} />
  );

  const footer = incompletePlans.length > 0 && !isTransferring && <DownloadFooter plans={plans} />;

  return (
    <Screen title="Offline images" footer={footer}>
      <GroupedList
        header={header}
        groups={[
          {
            key: 'incomplete',
            title: 'To download',
            hasLargeTitle: true,
            action: isJobRunning ? undefined : selectionAction,
            rows: incompletePlans,
          },
          {
            key: 'complete',
            title: 'Available offline',
            hasLargeTitle: true,
            rows: plans.filter(isComplete),
            footer: 'Updates bring new images for the ticked categories only.',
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
