import type { ReactNode } from 'react';

import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { clearRecentItems, selectSavedItems } from '@app/data/preferences/savedItems';
import { getItemKey, renderItemRow } from '@app/features/catalogue/components/ItemRow';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { loadSavedItems } from '../queries';

/** What Search shows while its field is empty. */
export function SavedItemList(): ReactNode {
  const dispatch = useAppDispatch();
  const query = useCatalogueQuery(loadSavedItems, useAppSelector(selectSavedItems));
  if (!query.data) return <QueryFallback query={query} />;

  const { recentItems, favouriteItems } = query.data;
  const introduction = (
    <EmptyState
      icon="magnify"
      title="Find any item"
      message="Type an IMPA code, or words and sizes such as “shackle 16mm”. Items that you open or star are listed here."
    />
  );

  return (
    <GroupedList
      header={recentItems.length + favouriteItems.length === 0 ? introduction : null}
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
      ]}
      getRowKey={getItemKey}
      renderRow={renderItemRow}
    />
  );
}
