import type { ReactNode } from 'react';

import { formatCount } from '@forepeak/domain/counts';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { ListRow } from '@app/components/ListRow/ListRow';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadSectionContents } from '@app/data/catalogue/queries';
import type { TabScreenProps } from '@app/navigation/types';
import { joinDetails } from '@app/text/format';

import { LevelHeading } from '../components/LevelHeading';
import { listSubsectionDetails } from '../subsectionDetails';

export function SubsectionListScreen({
  navigation,
  route,
}: TabScreenProps<'SubsectionList'>): ReactNode {
  const query = useCatalogueQuery(loadSectionContents, route.params.id);
  const { category, section, subsections = [] } = query.data ?? {};

  return (
    <Screen title={`Section ${route.params.id}`}>
      <GroupedList
        header={
          section ? (
            <LevelHeading
              category={category}
              name={section.name}
              details={[
                formatCount(section.subsectionCount, 'subsection'),
                formatCount(section.itemCount, 'item'),
              ]}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        groups={[{ key: 'subsections', rows: subsections }]}
        getRowKey={subsection => subsection.id}
        renderRow={subsection => (
          <ListRow
            hasChevron
            title={subsection.name}
            subtitle={joinDetails(listSubsectionDetails(subsection))}
            onPress={() => navigation.navigate('ItemList', { id: subsection.id })}
          />
        )}
      />
    </Screen>
  );
}
