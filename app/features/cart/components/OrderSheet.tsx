import { type ReactElement, type ReactNode, useState } from 'react';

import { describeItemWarning } from '@forepeak/domain/catalogue/itemWarning';
import type { ItemAnnotations } from '@forepeak/domain/catalogue/types';
import type { HistoryEntry } from '@forepeak/domain/requisition/history';
import type { CartLine, ItemText } from '@forepeak/domain/requisition/schema';

import type { RowGroup } from '@app/components/GroupedList/GroupedList';
import { QuantitySheet } from '@app/components/QuantitySheet/QuantitySheet';
import type { SheetRowContent } from '@app/components/QuantitySheet/types';
import { addCartLines, deleteCartLines, updateCartLine } from '@app/data/requisitions/lineThunks';
import { selectLinesByItemKey } from '@app/data/requisitions/selectors';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useLastOrderFormatter } from '../hooks/useLastOrderFormatter';
import { useLineDeletion } from '../hooks/useLineDeletion';
import { describeItemText, describeLineRuleError, getRemarkBadge } from '../messages';

export interface OrderableItem extends Pick<SheetRowContent, 'shortTitle' | 'badge'> {
  /** The result of `getItemKey`. */
  key: string;
  text: ItemText;
  annotations?: ItemAnnotations | null;
  lastOrder?: HistoryEntry;
}

interface OrderSheetProps {
  title: string;
  header: ReactElement;
  groups: RowGroup<OrderableItem>[];
}

const getRowKey = (item: OrderableItem): string => item.key;

/** A quantity sheet of items that may be ordered. Each field is the item's quantity in the cart. */
export function OrderSheet({ title, header, groups }: OrderSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const { deleteLines } = useLineDeletion();
  const formatLastOrder = useLastOrderFormatter();
  const linesByKey = useAppSelector(selectLinesByItemKey);
  // Such a line may hold a remark or a count, so it is removed only by a confirmed 0.
  const [initialLinesByKey] = useState<ReadonlyMap<string, CartLine>>(linesByKey);

  function describeItem({
    key,
    text,
    annotations,
    lastOrder,
    shortTitle,
    badge,
  }: OrderableItem): SheetRowContent {
    const line = linesByKey.get(key);
    const shownText = line ?? text;
    const warningText = describeItemWarning(annotations);
    const kind = initialLinesByKey.has(key) ? 'required' : 'optional';
    return {
      title: shownText.nameSnapshot,
      shortTitle,
      detail: [
        annotations?.localName,
        describeItemText(shownText),
        lastOrder && formatLastOrder(lastOrder),
      ]
        .filter(Boolean)
        .join('\n'),
      badge: warningText ? { tone: 'danger', label: warningText } : (badge ?? getRemarkBadge(line)),
      unit: shownText.unitSnapshot,
      fields: [{ label: 'Order', kind, value: line?.quantity ?? null }],
    };
  }

  function saveQuantity({ key, text }: OrderableItem, quantity: number | null): string | null {
    const line = linesByKey.get(key);
    if (quantity === null) {
      if (line) dispatch(deleteCartLines([line.id]));
      return null;
    }
    const error = dispatch(
      line
        ? updateCartLine(line.id, { quantity })
        : addCartLines([{ ...text, quantity, remainingOnBoard: null }]),
    );
    return error && describeLineRuleError(error);
  }

  return (
    <QuantitySheet
      title={title}
      renderHeader={() => header}
      groups={groups}
      getRowKey={getRowKey}
      describeRow={describeItem}
      onChange={saveQuantity}
      onRemove={items => deleteLines(items.flatMap(item => linesByKey.get(item.key) ?? []))}
    />
  );
}
