import { type ReactNode, useMemo } from 'react';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadSubsectionContents } from '@app/data/catalogue/queries';
import { useOrderHistory } from '@app/data/requisitions/orderHistory';
import type { TabScreenProps } from '@app/navigation/types';

import { getItemRowKey, renderItemRow } from '../components/ItemRow';
import { LevelHeading } from '../components/LevelHeading';
import { createItemGroups } from '../itemGroups';
import { listSubsectionDetails } from '../subsectionDetails';

export function ItemListScreen({ navigation, route }: TabScreenProps<'ItemList'>): ReactNode {
  const query = useCatalogueQuery(loadSubsectionContents, route.params.id);
  const { category, section, subsection, items } = query.data ?? {};
  const groups = useMemo(() => createItemGroups(items ?? []), [items]);
  // The rows show when they were last ordered.
  useOrderHistory();
  const sheetAction = {
    label: 'Add several',
    onPress: () => navigation.navigate('OrderSizes', { subsectionId: route.params.id }),
  };

  return (
    <Screen title="Items" actions={items && items.length > 1 ? [sheetAction] : undefined}>
      <GroupedList
        header={
          subsection ? (
            <LevelHeading
              category={category}
              section={section}
              name={subsection.name}
              details={listSubsectionDetails(subsection)}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        groups={groups}
        getRowKey={getItemRowKey}
        renderRow={renderItemRow}
      />
    </Screen>
  );
}
