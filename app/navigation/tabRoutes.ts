import { CommonActions, type NavigationAction } from '@react-navigation/native';

import type { TabParamList, TabStackParamList } from './types';

export const FIRST_SCREEN_NAMES = {
  CatalogueTab: 'Home',
  SearchTab: 'Search',
  CartTab: 'Cart',
} as const satisfies Record<keyof TabParamList, keyof TabStackParamList>;

/** Returns the action that closes any modal, selects a tab and goes back to its first screen. */
export function createOpenTabAction<TabName extends keyof TabParamList>(
  tabName: TabName,
  params?: TabStackParamList[(typeof FIRST_SCREEN_NAMES)[TabName]],
): NavigationAction {
  const stackParams = { screen: FIRST_SCREEN_NAMES[tabName], params, pop: true };
  return CommonActions.navigate('Tabs', { screen: tabName, params: stackParams }, { pop: true });
}

/** Returns the id of the category, section or subsection that a list route shows, or null. */
export function getBrowsedId({ params }: { params?: object }): string | null {
  return params && 'id' in params ? String(params.id) : null;
}
