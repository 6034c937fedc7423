import type { ReactNode } from 'react';

import { getItemKey } from '@forepeak/domain/requisition/history';

import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { clearRecentItems, selectSavedItems } from '@app/data/preferences/savedItems';
import { useOrderHistory } from '@app/data/requisitions/orderHistory';
import { ItemRow, type ItemRowProps } from '@app/features/catalogue/components/ItemRow';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { loadLatestOrders, loadSavedItems } from '../queries';
import { PastLineRow, type PastLineRowProps } from './PastLineRow';

type SavedRow = ItemRowProps | PastLineRowProps;

/** What Search shows while its field is empty. */
export function SavedItemList(): ReactNode {
  const dispatch = useAppDispatch();
  const query = useCatalogueQuery(loadSavedItems, useAppSelector(selectSavedItems));
  const orderedRows = useCatalogueQuery(loadLatestOrders, useOrderHistory()).data;
  if (!query.data) return <QueryFallback query={query} />;

  const { recentItems, favouriteItems } = query.data;
  const introduction = (
    <EmptyState
      icon="magnify"
      title="Find any item"
      message="Type an IMPA code, or words and sizes such as “shackle 16mm”. Items that you open, star or order are listed here."
    />
  );

  return (
    <GroupedList<SavedRow>
      header={
        recentItems.length + favouriteItems.length === 0 && orderedRows?.length === 0
          ? introduction
          : null
      }
      groups={[
        {
          key: 'recent',
          title: 'Recently viewed',
          hasLargeTitle: true,
          action: {
            label: 'Clear',
            accessibilityLabel: 'Clear recently viewed',
            onPress: () => dispatch(clearRecentItems()),
          },
          rows: recentItems.map(item => ({ item })),
        },
        {
          key: 'favourites',
          title: 'Favourites',
          hasLargeTitle: true,
          rows: favouriteItems.map(item => ({ item })),
        },
        {
          key: 'ordered',
          title: 'Ordered before',
          hasLargeTitle: true,
          rows: orderedRows ?? [],
          footer: 'For everything that you have ordered, choose Order from history in the Cart.',
        },
      ]}
      getRowKey={row => ('item' in row ? row.item.code : getItemKey(row.pastLine))}
      renderRow={row => ('item' in row ? <ItemRow {...row} /> : <PastLineRow {...row} />)}
    />
  );
}
