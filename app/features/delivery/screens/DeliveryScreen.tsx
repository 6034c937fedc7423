import { type ReactNode, useCallback, useState } from 'react';
import dayjs from 'dayjs';

import { getStatus } from '@forepeak/domain/requisition/deliveries';
import { MAX_DELIVERY_COUNT, type Requisition } from '@forepeak/domain/requisition/schema';

import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { LoadingState } from '@app/components/LoadingState/LoadingState';
import { Screen } from '@app/components/Screen/Screen';
import { loadReorders } from '@app/data/requisitions/reorderThunks';
import { viewRequisition } from '@app/data/requisitions/requisitionAccess';
import { selectRequisitionById } from '@app/data/requisitions/selectors';
import { useAsyncResult } from '@app/hooks/useAsyncResult';
import type { RootScreenProps } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { DeliverySheet } from '../components/DeliverySheet';

/** Continues today's delivery. On another day it starts a new one, if anything is still due. */
function getInitialDeliveryIndex(requisition: Requisition): number {
  const { deliveryTimes } = requisition;
  const lastTime = deliveryTimes.at(-1);
  if (lastTime === undefined) return 0;
  const isContinued =
    dayjs().isSame(lastTime, 'day') ||
    getStatus(requisition) === 'received' ||
    deliveryTimes.length === MAX_DELIVERY_COUNT;
  return deliveryTimes.length - (isContinued ? 1 : 0);
}

export function DeliveryScreen({ route }: RootScreenProps<'Delivery'>): ReactNode {
  const { requisitionId } = route.params;
  const dispatch = useAppDispatch();
  const requisition = useAppSelector(state => selectRequisitionById(state, requisitionId));
  const [chosenIndex, setChosenIndex] = useState<number>();
  const { data, hasFailed, reloadData } = useAsyncResult(
    useCallback(async () => {
      const source = await dispatch(viewRequisition(requisitionId));
      return {
        initialIndex: getInitialDeliveryIndex(source),
        reorders: await dispatch(loadReorders(source)),
      };
    }, [dispatch, requisitionId]),
  );

  if (requisition && data) {
    const deliveryIndex = Math.min(
      chosenIndex ?? data.initialIndex,
      requisition.deliveryTimes.length,
    );
    return (
      <DeliverySheet
        key={deliveryIndex}
        requisition={requisition}
        reorders={data.reorders}
        deliveryIndex={deliveryIndex}
        onChooseDelivery={setChosenIndex}
      />
    );
  }
  return (
    <Screen title="Receive stores">
      {hasFailed ? (
        <EmptyState
          icon="alert-circle-outline"
          title="The requisition could not be read"
          message="Nothing has been changed."
        >
          <Button variant="tonal" label="Try again" onPress={reloadData} />
        </EmptyState>
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
