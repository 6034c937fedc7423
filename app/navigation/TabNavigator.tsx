import type { ReactElement, ReactNode } from 'react';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '@forepeak/domain/counts';

import { Icon, type IconName } from '@app/components/Icon/Icon';
import { selectLineCount } from '@app/data/requisitions/selectors';
import { useAppSelector } from '@app/store/hooks';
import { useThemeColors } from '@app/theme/colors';

import { DoubleTapBlocker } from './DoubleTapBlocker';
import { TabStack } from './TabStack';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;
const BADGE_START = 19;
const BADGE_PADDING = 10;
const BADGE_DIGIT_WIDTH = 8;

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: IconName,
  selectedIcon: IconName,
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: `${title} tab`,
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? selectedIcon : icon}
        size={size}
        color={focused ? 'primary' : 'secondaryText'}
      />
    ),
  };
}

function renderLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <DoubleTapBlocker />
    </>
  );
}

export function TabNavigator(): ReactNode {
  const colors = useThemeColors();
  const bottomInset = useSafeAreaInsets().bottom;
  const lineCount = useAppSelector(selectLineCount);

  return (
    <Tabs.Navigator
      layout={renderLayout}
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: { fontSize: 12 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset },
      }}
    >
      <Tabs.Screen
        name="CatalogueTab"
        component={TabStack}
        options={createTabOptions('Catalogue', 'view-grid-outline', 'view-grid')}
      />
      <Tabs.Screen
        name="SearchTab"
        component={TabStack}
        options={createTabOptions('Search', 'text-box-search-outline', 'text-box-search')}
      />
      <Tabs.Screen
        name="CartTab"
        component={TabStack}
        options={{
          ...createTabOptions('Cart', 'cart-outline', 'cart'),
          tabBarAccessibilityLabel: `Cart tab, ${formatCount(lineCount, 'line')}`,
          tabBarBadge: lineCount > 0 ? lineCount : undefined,
          // By default the badge grows over the icon, and is cut off at the icon's width.
          tabBarBadgeStyle: {
            color: colors.onPrimary,
            fontWeight: '600',
            start: BADGE_START,
            width: BADGE_PADDING + BADGE_DIGIT_WIDTH * String(lineCount).length,
            maxWidth: 48,
            paddingHorizontal: 0,
          },
        }}
      />
    </Tabs.Navigator>
  );
}
