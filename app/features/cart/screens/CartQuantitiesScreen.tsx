import type { ReactNode } from 'react';

import type { CartLine } from '@forepeak/domain/requisition/schema';

import { PageNote } from '@app/components/PageNote/PageNote';
import { QuantitySheet } from '@app/components/QuantitySheet/QuantitySheet';
import type { SheetRowContent } from '@app/components/QuantitySheet/types';
import { updateCartLine } from '@app/data/requisitions/lineThunks';
import { selectSortedLines } from '@app/data/requisitions/selectors';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useLineDeletion } from '../hooks/useLineDeletion';
import { describeItemText, describeLineRuleError, getRemarkBadge } from '../messages';

const STOCK_FIELD_INDEX = 0;

function describeLine(line: CartLine): SheetRowContent {
  return {
    title: line.nameSnapshot,
    detail: describeItemText(line),
    badge: getRemarkBadge(line),
    unit: line.unitSnapshot,
    fields: [
      { label: 'On board', caption: 'On board', kind: 'stock', value: line.remainingOnBoard },
      { label: 'Order', kind: 'required', value: line.quantity },
    ],
  };
}

export function CartQuantitiesScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { deleteLines } = useLineDeletion();
  const lines = useAppSelector(selectSortedLines);

  function saveValue(line: CartLine, value: number | null, fieldIndex: number): string | null {
    const changes =
      fieldIndex === STOCK_FIELD_INDEX
        ? { remainingOnBoard: value }
        : { quantity: value ?? line.quantity };
    const error = dispatch(updateCartLine(line.id, changes));
    return error && describeLineRuleError(error);
  }

  return (
    <QuantitySheet
      title="Quantities"
      renderHeader={() => (
        <PageNote text="Count what is on board, and order in the right-hand field. An order of 0 removes the line." />
      )}
      groups={[{ key: 'lines', rows: lines }]}
      getRowKey={line => line.id}
      describeRow={describeLine}
      onChange={saveValue}
      onRemove={deleteLines}
    />
  );
}
