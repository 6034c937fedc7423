import { type ReactNode, useMemo } from 'react';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadSubsectionContents } from '@app/data/catalogue/queries';
import type { TabScreenProps } from '@app/navigation/types';

import { getItemKey, renderItemRow } from '../components/ItemRow';
import { LevelHeading } from '../components/LevelHeading';
import { createItemGroups } from '../itemGroups';
import { listSubsectionDetails } from '../subsectionDetails';

export function ItemListScreen({ route }: TabScreenProps<'ItemList'>): ReactNode {
  const query = useCatalogueQuery(loadSubsectionContents, route.params.id);
  const { category, section, subsection, items } = query.data ?? {};
  const groups = useMemo(() => createItemGroups(items ?? []), [items]);

  return (
    <Screen title="Items">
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
        getRowKey={getItemKey}
        renderRow={renderItemRow}
      />
    </Screen>
  );
}
