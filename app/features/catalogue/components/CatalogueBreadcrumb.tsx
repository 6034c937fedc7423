import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Category, Section, Subsection } from '@forepeak/domain/catalogue/types';

import { Breadcrumb, type BreadcrumbLink } from '@app/components/Breadcrumb/Breadcrumb';
import { createOpenTabAction, getBrowsedId } from '@app/navigation/tabRoutes';
import type { TabNavigation } from '@app/navigation/types';

/** More do not fit a narrow phone, so an item's path starts at its category. */
const MAX_LINK_COUNT = 3;

type ListScreenName = 'SectionList' | 'SubsectionList' | 'ItemList';

/** The levels above the current screen. */
export interface CatalogueBreadcrumbProps {
  category?: Category;
  section?: Section;
  subsection?: Subsection;
}

export function CatalogueBreadcrumb({
  category,
  section,
  subsection,
}: CatalogueBreadcrumbProps): ReactNode {
  const navigation = useNavigation<TabNavigation>();

  /** Goes back to the list if the user came through it, which keeps its scroll position. */
  function openList(screenName: ListScreenName, id: string): void {
    const { routes, index: currentIndex } = navigation.getState();
    const listIndex = routes.findIndex(
      route => route.name === screenName && getBrowsedId(route) === id,
    );
    if (listIndex === -1) navigation.navigate(screenName, { id });
    else if (listIndex < currentIndex) navigation.pop(currentIndex - listIndex);
  }

  function createLinks(
    screenName: ListScreenName,
    level?: { id: string; name: string },
  ): BreadcrumbLink[] {
    return level ? [{ label: level.name, onPress: () => openList(screenName, level.id) }] : [];
  }

  return (
    <Breadcrumb
      links={[
        {
          label: 'Catalogue',
          onPress: () => navigation.dispatch(createOpenTabAction('CatalogueTab')),
        },
        ...createLinks('SectionList', category),
        ...createLinks('SubsectionList', section),
        ...createLinks('ItemList', subsection),
      ].slice(-MAX_LINK_COUNT)}
    />
  );
}
