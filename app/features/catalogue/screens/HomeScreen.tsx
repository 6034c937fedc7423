import type { ReactNode } from 'react';

import { formatCount } from '@forepeak/domain/counts';

import { CategoryTile } from '@app/components/CategoryTile/CategoryTile';
import { GroupedList } from '@app/components/GroupedList/GroupedList';
import { ListRow } from '@app/components/ListRow/ListRow';
import { PageNote } from '@app/components/PageNote/PageNote';
import { QueryFallback } from '@app/components/QueryFallback/QueryFallback';
import { Screen } from '@app/components/Screen/Screen';
import { SearchFieldButton } from '@app/components/SearchField/SearchField';
import { useCatalogueQuery } from '@app/data/catalogue/hooks';
import { loadHome } from '@app/data/catalogue/queries';
import { selectInstalledRelease } from '@app/data/catalogue/slice';
import { OpenRequisitionGroup } from '@app/features/cart/components/OpenRequisitionGroup';
import { BackgroundDownloadBar } from '@app/features/download/components/BackgroundDownloadBar';
import { createOpenTabAction } from '@app/navigation/tabRoutes';
import type { TabScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { formatDate, joinDetails } from '@app/text/format';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactNode {
  const release = useAppSelector(selectInstalledRelease);
  const query = useCatalogueQuery(loadHome, undefined);
  const home = query.data;

  const header = (
    <>
      <SearchFieldButton
        label="Search by code or name"
        onPress={() => navigation.dispatch(createOpenTabAction('SearchTab', { shouldFocus: true }))}
      />
      {home && release ? (
        <>
          <PageNote
            text={joinDetails([
              `Version ${release.version}`,
              formatDate(release.publishedAt),
              formatCount(home.itemCount, 'item'),
            ])}
          />
          {home.notice ? <PageNote text={home.notice} /> : null}
        </>
      ) : (
        <QueryFallback query={query} />
      )}
      <OpenRequisitionGroup />
    </>
  );

  return (
    <Screen
      title="Catalogue"
      hasLargeTitle
      actions={[
        { label: 'Settings', icon: 'cog-outline', onPress: () => navigation.navigate('Settings') },
      ]}
    >
      <GroupedList
        header={header}
        groups={[
          {
            key: 'categories',
            title: 'Categories',
            hasLargeTitle: true,
            rows: home?.categories ?? [],
          },
        ]}
        getRowKey={category => category.id}
        renderRow={({ id, name, itemCount }) => (
          <ListRow
            hasChevron
            leading={<CategoryTile categoryId={id} />}
            title={name}
            subtitle={joinDetails([id, formatCount(itemCount, 'item')])}
            onPress={() => navigation.navigate('SectionList', { id })}
          />
        )}
      />
      <BackgroundDownloadBar />
    </Screen>
  );
}
