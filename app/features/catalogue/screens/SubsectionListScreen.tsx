import type { ReactNode } from 'react';

import { formatCount } from '@forepeak/domain/counts';

import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadSectionContents } from '@app/data/catalogue/queries';
import type { TabScreenProps } from '@app/navigation/types';

import { LevelHeading } from '../components/LevelHeading';
import { LevelList } from '../components/LevelList';
import { listSubsectionDetails } from '../subsectionDetails';

export function SubsectionListScreen({
  navigation,
  route,
}: TabScreenProps<'SubsectionList'>): ReactNode {
  const query = useCatalogueQuery(loadSectionContents, route.params.id);
  const { category, section, subsections = [] } = query.data ?? {};

  return (
    <Screen title={`Section ${route.params.id}`}>
      <LevelList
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
        levels={subsections}
        listDetails={listSubsectionDetails}
        onOpen={id => navigation.navigate('ItemList', { id })}
      />
    </Screen>
  );
}
