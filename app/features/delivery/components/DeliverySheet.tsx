import { type ReactNode, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';

import { addQuantities } from '@forepeak/domain/quantities';
import {
  getDifference,
  getDueQuantity,
  getReceivedQuantity,
} from '@forepeak/domain/requisition/deliveries';
import { listOrderedLines, type OrderedLine } from '@forepeak/domain/requisition/orders';
import { createReorderLookup } from '@forepeak/domain/requisition/shortages';

import { QuantitySheet } from '@app/components/QuantitySheet/QuantitySheet';
import type { SheetRowContent } from '@app/components/QuantitySheet/types';
import { describeItemText } from '@app/features/cart/messages';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import type { RootNavigation } from '@app/navigation/types';
import { useAppDispatch } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { saveDelivery } from '../thunks';
import { DeliveryHeader, type DeliveryProps } from './DeliveryHeader';

interface DeliveryRow {
  line: OrderedLine;
  orderIndex: number;
}

export function DeliverySheet(props: DeliveryProps): ReactNode {
  const { requisition, reorders, deliveryIndex } = props;
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const formatWithUnit = useQuantityFormatter();
  const getReorderedQuantity = useMemo(() => createReorderLookup(reorders), [reorders]);
  const rows = listOrderedLines(requisition).map((line, orderIndex) => ({ line, orderIndex }));

  function describeDifference(line: OrderedLine): SheetRowContent['badge'] {
    const difference = line.receivedQuantities.length > 0 ? getDifference(line) : 0;
    const reorderedQuantity = getReorderedQuantity(line);
    const label = joinDetails([
      difference !== 0 &&
        `${formatWithUnit(Math.abs(difference), line.unitSnapshot)} ${difference < 0 ? 'short' : 'over'}`,
      reorderedQuantity > 0 && `${formatWithUnit(reorderedQuantity, line.unitSnapshot)} reordered`,
    ]);
    const isSettled = addQuantities(getDifference(line), reorderedQuantity) === 0;
    return label === '' ? undefined : { label, tone: isSettled ? 'primary' : 'warning' };
  }

  function describeRow({ line }: DeliveryRow): SheetRowContent {
    const unit = line.unitSnapshot;
    const value = line.receivedQuantities[deliveryIndex] ?? null;
    const otherQuantity = addQuantities(getReceivedQuantity(line), -(value ?? 0));
    const detailLines = [
      joinDetails([`Ordered ${formatWithUnit(line.quantity, unit)}`, describeItemText(line)]),
      otherQuantity > 0 && `${formatWithUnit(otherQuantity, unit)} in other deliveries`,
      line.note && `Note: ${line.note}`,
    ];
    return {
      title: line.nameSnapshot,
      detail: detailLines.filter(Boolean).join('\n'),
      badge: describeDifference(line),
      unit,
      fields: [{ label: 'Received', kind: 'received', value }],
      checkbox: { label: 'Received in full', quantity: getDueQuantity(line, deliveryIndex) },
    };
  }

  function saveQuantity({ orderIndex }: DeliveryRow, quantity: number | null): null {
    dispatch(saveDelivery(requisition.id, deliveryIndex, new Map([[orderIndex, quantity]])));
    return null;
  }

  function openNote({ line, orderIndex }: DeliveryRow): void {
    navigation.navigate('DeliveryNote', {
      requisitionId: requisition.id,
      orderIndex,
      lineName: line.nameSnapshot,
      note: line.note,
    });
  }

  return (
    <QuantitySheet
      title="Receive stores"
      renderHeader={hasUnsavedText => <DeliveryHeader {...props} hasUnsavedText={hasUnsavedText} />}
      groups={[{ key: 'lines', rows }]}
      getRowKey={row => String(row.orderIndex)}
      describeRow={describeRow}
      onChange={saveQuantity}
      rowAction={{ hint: 'Adds a note', onPress: openNote }}
    />
  );
}
