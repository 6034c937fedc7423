import { type ReactNode, useCallback } from 'react';

import { formatCount } from '@forepeak/domain/counts';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { LoadingState } from '@app/components/LoadingState/LoadingState';
import { Screen } from '@app/components/Screen/Screen';
import { completeIndex } from '@app/data/requisitions/requisitionIndex';
import { selectCartSummary, selectOtherSummaries } from '@app/data/requisitions/selectors';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { RequisitionRow } from '../components/RequisitionRow';
import { useRequisitionCommands } from '../hooks/useRequisitionCommands';

export function RequisitionsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { startEmptyRequisition, switchToRequisition, showRequisitionMenu } =
    useRequisitionCommands();
  const cart = useAppSelector(selectCartSummary);
  const otherSummaries = useAppSelector(selectOtherSummaries);
  const indexing = useAsyncResult(useCallback(() => dispatch(completeIndex()), [dispatch]));
  const unreadableCount = indexing.data ?? 0;

  const unreadableBanner = (
    <Banner
      tone="warning"
      title={`${formatCount(unreadableCount, 'requisition')} could not be read`}
      message="Nothing has been deleted, and the others are not affected."
      action={{ label: 'Try again', onPress: indexing.reloadData }}
    />
  );

  return (
    <Screen
      title="Requisitions"
      hasLargeTitle
      footer={<Button icon="plus" label="New requisition" onPress={startEmptyRequisition} />}
    >
      <GroupedList
        header={unreadableCount > 0 ? unreadableBanner : null}
        groups={[
          {
            key: 'cart',
            title: 'Open now',
            rows: [cart],
            footer: 'Items that you add go here. Starting a new requisition keeps this one.',
          },
          {
            key: 'others',
            title: 'Other requisitions',
            rows: otherSummaries,
            footer: 'Tap one to open it.',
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
