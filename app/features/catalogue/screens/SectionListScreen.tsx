import type { ReactNode } from 'react';

import { formatCount } from '@forepeak/domain/counts';

import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { ListRow } from '@app/components/ListRow/ListRow';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadCategoryContents } from '@app/data/catalogue/queries';
import type { TabScreenProps } from '@app/navigation/types';
import { joinDetails } from '@app/text/format';

import { LevelHeading } from '../components/LevelHeading';

export function SectionListScreen({ navigation, route }: TabScreenProps<'SectionList'>): ReactNode {
  const query = useCatalogueQuery(loadCategoryContents, route.params.id);
  const { category, sections = [] } = query.data ?? {};

  return (
    <Screen title={`Category ${route.params.id}`}>
      <GroupedList
        header={
          category ? (
            <LevelHeading
              name={category.name}
              details={[
                formatCount(category.sectionCount, 'section'),
                formatCount(category.itemCount, 'item'),
              ]}
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
        groups={[{ key: 'sections', rows: sections }]}
        getRowKey={section => section.id}
        renderRow={({ id, name, subsectionCount, itemCount }) => (
          <ListRow
            hasChevron
            title={name}
            subtitle={joinDetails([
              id,
              formatCount(subsectionCount, 'subsection'),
              formatCount(itemCount, 'item'),
            ])}
            onPress={() => navigation.navigate('SubsectionList', { id })}
          />
        )}
      />
    </Screen>
  );
}
