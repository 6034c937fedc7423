import { type ReactNode, useMemo } from 'react';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import { getCategoryId } from '@forepeak/domain/codes';
import { getItemKey, type HistoryEntry } from '@forepeak/domain/requisition/history';
import { getLineWarning, type ItemLookup, listItemCodes } from '@forepeak/domain/requisition/lines';
import { getItemText } from '@forepeak/domain/requisition/orders';
import { DEPARTMENT_LABELS } from '@forepeak/domain/requisition/schema';

import { EmptyState } from '@app/components/EmptyState/EmptyState';
import type { RowGroup } from '@app/components/GroupedList/GroupedList';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { PickerRow } from '@app/components/PickerRow/PickerRow';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadItemLookup } from '@app/data/catalogue/queries';
import { useOrderHistory } from '@app/data/requisitions/orderHistory';
import { selectHeader } from '@app/data/requisitions/selectors';
import { changeCart } from '@app/data/requisitions/slice';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { type OrderableItem, OrderSheet } from '../components/OrderSheet';
import { DEPARTMENT_OPTIONS } from '../departments';
import { describeLineWarning } from '../messages';

/** The item takes the catalogue's current name and unit. The last order keeps its own unit. */
function createOrderableItem(lastOrder: HistoryEntry, itemLookup: ItemLookup): OrderableItem {
  const item = lastOrder.itemCode === null ? null : itemLookup.get(lastOrder.itemCode);
  const warning = getLineWarning(lastOrder, itemLookup);
  return {
    key: getItemKey(lastOrder),
    text: {
      ...getItemText(lastOrder),
      ...(item && { nameSnapshot: item.name, unitSnapshot: item.unit }),
    },
    annotations: item,
    lastOrder,
    badge: warning ? { tone: 'warning', label: describeLineWarning(warning) } : undefined,
  };
}

/** Returns a group for each category, in code order, and one for the non-catalogue items. */
async function loadHistoryGroups(
  catalogueDb: CatalogueDb,
  entries: HistoryEntry[] | undefined,
): Promise<RowGroup<OrderableItem>[] | undefined> {
  if (!entries) return undefined;
  const [categories, itemLookup] = await Promise.all([
    catalogueDb.listCategories(),
    loadItemLookup(catalogueDb, listItemCodes(entries)),
  ]);
  const items = entries.map(entry => createOrderableItem(entry, itemLookup));

  const groupsByKey = new Map<string, RowGroup<OrderableItem>>();
  for (const item of items.sort((first, second) => (first.key < second.key ? -1 : 1))) {
    const { itemCode } = item.text;
    const key = itemCode === null ? 'No IMPA code' : getCategoryId(itemCode);
    const group = groupsByKey.get(key) ?? {
      key,
      title: categories.find(({ id }) => id === key)?.name ?? key,
      rows: [],
    };
    group.rows.push(item);
    groupsByKey.set(key, group);
  }
  return [...groupsByKey.values()];
}

export function OrderFromHistoryScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const header = useAppSelector(selectHeader);
  const { department } = header;
  const history = useOrderHistory();
  const query = useCatalogueQuery(
    loadHistoryGroups,
    useMemo(
      () => history?.entries.filter(entry => entry.department === department),
      [history, department],
    ),
  );

  const sheetHeader = (
    <>
      <ListGroup footer="What you type goes into the cart. A line left empty is not ordered, and stays on this list.">
        <PickerRow
          label="Order for"
          options={DEPARTMENT_OPTIONS}
          value={department}
          onChange={value => dispatch(changeCart({ header: { ...header, department: value } }))}
        />
      </ListGroup>
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState
          icon="history"
          title={`No history for ${DEPARTMENT_LABELS[department]}`}
          message="Export a requisition, and its items are listed here next time. Or choose another department."
        />
      )}
    </>
  );

  return <OrderSheet title="Order from history" header={sheetHeader} groups={query.data ?? []} />;
}
