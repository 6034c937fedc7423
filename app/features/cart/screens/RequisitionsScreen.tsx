import { type ReactNode, useCallback, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { formatCount } from '@forepeak/domain/counts';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { LoadingState } from '@app/components/LoadingState/LoadingState';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { completeIndex } from '@app/data/requisitions/requisitionIndex';
import { selectCartSummary, selectOtherSummaries } from '@app/data/requisitions/selectors';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { RequisitionRow } from '../components/RequisitionRow';
import { useRequisitionCommands } from '../hooks/useRequisitionCommands';
import { ALL_STATUSES, matchesText, STATUS_FILTERS } from '../requisitionFilters';

export function RequisitionsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { startNewRequisition, switchToRequisition, showRequisitionMenu } =
    useRequisitionCommands();
  const { showMenu } = useActionSheets();
  const [filterText, setFilterText] = useState('');
  const [statusFilter, setStatusFilter] = useState(ALL_STATUSES);
  const cart = useAppSelector(selectCartSummary);
  const otherSummaries = useAppSelector(selectOtherSummaries);
  const isFocused = useIsFocused();
  // A delivery, which is entered on a screen above this one, removes its requisition from the index.
  const indexing = useAsyncResult(
    useCallback(async () => (isFocused ? dispatch(completeIndex()) : 0), [dispatch, isFocused]),
  );
  const unreadableCount = indexing.data ?? 0;

  const unreadableBanner = (
    <Banner
      tone="warning"
      title={`${formatCount(unreadableCount, 'requisition')} could not be read`}
      message="Nothing has been deleted, and the others are not affected."
      action={{ label: 'Try again', onPress: indexing.reloadData }}
    />
  );

  const summaries = [cart, ...otherSummaries].filter(summary => matchesText(summary, filterText));
  const shownSummaries = summaries.filter(statusFilter.isIncluded);

  function showFilterMenu(): void {
    showMenu({
      title: 'Show requisitions',
      options: STATUS_FILTERS.map(filter => ({
        label: `${filter.label} (${summaries.filter(filter.isIncluded).length})`,
        onSelect: () => setStatusFilter(filter),
      })),
    });
  }

  const header = (
    <>
      {unreadableCount > 0 && unreadableBanner}
      <SearchField
        label="Filter requisitions"
        placeholder="Filter"
        value={filterText}
        onChangeText={setFilterText}
        action={{ label: `Show: ${statusFilter.label.toLowerCase()}`, onPress: showFilterMenu }}
      />
      {shownSummaries.length === 0 && (
        <EmptyState
          icon="filter-remove-outline"
          title="No requisition matches"
          message="Filter by reference, vessel or department, or show all."
        />
      )}
    </>
  );

  return (
    <Screen
      title="Requisitions"
      hasLargeTitle
      footer={<Button icon="plus" label="New requisition" onPress={startNewRequisition} />}
    >
      <GroupedList
        header={header}
        groups={[
          {
            key: 'cart',
            title: 'Open now',
            rows: shownSummaries.filter(summary => summary === cart),
            footer: 'Items that you add go here. Starting a new requisition keeps this one.',
          },
          {
            key: 'others',
            title: 'Other requisitions',
            rows: shownSummaries.filter(summary => summary !== cart),
            footer: 'Tap one to open it. Its menu receives stores or orders it again.',
          },
        ]}
        getRowKey={requisition => requisition.id}
        renderRow={requisition => (
          <RequisitionRow
            requisition={requisition}
            onOpen={() => switchToRequisition(requisition)}
            onShowMenu={() => showRequisitionMenu(requisition)}
          />
        )}
        footer={indexing.data === undefined ? <LoadingState /> : null}
      />
    </Screen>
  );
}
