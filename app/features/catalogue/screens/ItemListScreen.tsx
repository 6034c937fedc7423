import type { ReactNode } from 'react';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { Screen } from '@app/components/Screen/Screen';
import type { TabScreenProps } from '@app/navigation/types';

import { getItemKey, renderItemRow } from '../components/ItemRow';
import { LevelHeading } from '../components/LevelHeading';
import { QueryFallback } from '../components/QueryFallback';
import { useCatalogueQuery } from '../hooks/useCatalogueQuery';
import { loadSubsectionContents } from '../queries';
import { listSubsectionDetails } from '../subsectionDetails';

export function ItemListScreen({ route }: TabScreenProps<'ItemList'>): ReactNode {
  const query = useCatalogueQuery(loadSubsectionContents, route.params.id);
  const { category, section, subsection, items = [] } = query.data ?? {};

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
        groups={[{ key: 'items', rows: items }]}
        getRowKey={getItemKey}
        renderRow={renderItemRow}
      />
    </Screen>
  );
}
