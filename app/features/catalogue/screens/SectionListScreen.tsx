import type { ReactNode } from 'react';

import { formatCount } from '@forepeak/domain/counts';

import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadCategoryContents } from '@app/data/catalogue/queries';
import type { TabScreenProps } from '@app/navigation/types';

import { LevelHeading } from '../components/LevelHeading';
import { LevelList } from '../components/LevelList';

export function SectionListScreen({ navigation, route }: TabScreenProps<'SectionList'>): ReactNode {
  const query = useCatalogueQuery(loadCategoryContents, route.params.id);
  const { category, sections = [] } = query.data ?? {};

  return (
    <Screen title={`Category ${route.params.id}`}>
      <LevelList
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
        levels={sections}
        listDetails={({ id, subsectionCount, itemCount }) => [
          id,
          formatCount(subsectionCount, 'subsection'),
          formatCount(itemCount, 'item'),
        ]}
        onOpen={id => navigation.navigate('SubsectionList', { id })}
      />
    </Screen>
  );
}
