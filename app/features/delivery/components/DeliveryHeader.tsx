import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '@forepeak/domain/counts';
import { getShortQuantity, getUncheckedQuantities } from '@forepeak/domain/requisition/deliveries';
import { MAX_DELIVERY_COUNT, type Requisition } from '@forepeak/domain/requisition/schema';
import { listShortageLines } from '@forepeak/domain/requisition/shortages';

import { ActionRow } from '@app/components/ActionRow/ActionRow';
import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { Banner } from '@app/components/Banner/Banner';
import { Icon } from '@app/components/Icon/Icon';
import { IconTile } from '@app/components/IconTile/IconTile';
import { GroupHeader } from '@app/components/ListGroup/GroupHeader';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { reorderShortages } from '@app/data/requisitions/reorderThunks';
import { exportReceipt } from '@app/features/export/thunks';
import { useExport } from '@app/features/export/useExport';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { createOpenTabAction } from '@app/navigation/tabRoutes';
import { useAppDispatch } from '@app/store/hooks';
import { formatDate, joinDetails } from '@app/text/format';
import { getRequisitionName } from '@app/text/requisitionName';

import { saveDelivery, undoDelivery } from '../thunks';

export interface DeliveryProps {
  requisition: Requisition;
  reorders: Requisition[];
  /** The index after the last delivery stands for a new one. */
  deliveryIndex: number;
  onChooseDelivery: (deliveryIndex: number) => void;
}

export function DeliveryHeader({
  requisition,
  reorders,
  deliveryIndex,
  onChooseDelivery,
  hasUnsavedText,
}: DeliveryProps & { hasUnsavedText: boolean }): ReactNode {
  const { id, header, orders, deliveryTimes } = requisition;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { showMenu } = useActionSheets();
  const { guardTap } = useTapGuard();
  const receiptExport = useExport(catalogueDb => exportReceipt(requisition, catalogueDb));
  const shortageCount = listShortageLines(requisition, reorders).length;
  const uncheckedQuantities = getUncheckedQuantities(orders, deliveryIndex);
  const completeCount = orders.filter(order => getShortQuantity(order) === 0).length;
  const isDeliveryEmpty = orders.every(
    order => typeof order.receivedQuantities[deliveryIndex] !== 'number',
  );
  const canReport = deliveryTimes.length > 0 && !hasUnsavedText;

  function getDeliveryName(index: number): string {
    const time = deliveryTimes[index];
    return joinDetails([`Delivery ${index + 1}`, time ? formatDate(time) : 'New']);
  }

  function showDeliveryMenu(): void {
    showMenu({
      title: 'Deliveries',
      message: 'Open an earlier delivery to correct it.',
      options: Array.from(
        { length: Math.min(deliveryTimes.length + 1, MAX_DELIVERY_COUNT) },
        (_, index) => ({
          label: getDeliveryName(index),
          onSelect: () => onChooseDelivery(index),
        }),
      ),
    });
  }

  function receiveUncheckedLines(): void {
    dispatch(saveDelivery(id, deliveryIndex, uncheckedQuantities));
    showSnackbar({
      text: `${formatCount(uncheckedQuantities.size, 'line')} received in full`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(undoDelivery(id, deliveryIndex, uncheckedQuantities)),
      },
    });
  }

  function startReorder(): void {
    dispatch(reorderShortages(requisition, reorders));
    showSnackbar({ text: 'The shortages are in a new requisition' });
    navigation.dispatch(createOpenTabAction('CartTab'));
  }

  function confirmReorder(): void {
    const uncheckedCount = orders.filter(
      order => order.quantity > 0 && order.receivedQuantities.length === 0,
    ).length;
    showMenu({
      title: 'Start a requisition for the shortages?',
      message:
        uncheckedCount > 0
          ? `You have not checked ${formatCount(uncheckedCount, 'line')}. An unchecked line counts as not delivered.`
          : undefined,
      options: [
        {
          label: `Reorder ${formatCount(shortageCount, 'line')}`,
          onSelect: () => guardTap(startReorder),
        },
      ],
    });
  }

  return (
    <>
      {receiptExport.errorMessage && <Banner tone="danger" title={receiptExport.errorMessage} />}
      {requisition.isChangedSinceExport && (
        <Banner
          tone="warning"
          title="Changed since its export"
          message="These are the lines as they were exported."
        />
      )}
      <ListGroup>
        <ListRow
          leading={<IconTile icon="truck-delivery" color="navy" />}
          title={getRequisitionName(header)}
          subtitle={getDeliveryName(deliveryIndex)}
          trailing={<Icon name="unfold-more-horizontal" size={20} />}
          isDisabled={hasUnsavedText}
          onPress={showDeliveryMenu}
        />
        <ActionRow
          tile={{ icon: 'cart-arrow-down', color: 'orange' }}
          title="Reorder shortages"
          isDisabled={!canReport || shortageCount === 0}
          onPress={confirmReorder}
        />
        <ActionRow
          tile={{ icon: 'file-table', color: 'green' }}
          title="Export receipt"
          isBusy={receiptExport.isRunning}
          isDisabled={!canReport}
          onPress={receiptExport.startExport}
        />
      </ListGroup>
      <GroupHeader
        hasLargeTitle
        title={`${completeCount} of ${orders.length} in full`}
        subtitle={
          hasUnsavedText
            ? 'Correct the number that is marked in red.'
            : 'Tick or type what came. Tap a name for a note.'
        }
        action={{
          label: isDeliveryEmpty ? 'Receive all' : 'Receive the rest',
          isDisabled: hasUnsavedText || uncheckedQuantities.size === 0,
          onPress: receiveUncheckedLines,
        }}
      />
    </>
  );
}
