import type { ReactNode } from 'react';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HAS_NATIVE_HEADER } from '@app/components/Screen/ScreenHeader';
import { CartScreen } from '@app/features/cart/screens/CartScreen';
import { RequisitionsScreen } from '@app/features/cart/screens/RequisitionsScreen';
import { HomeScreen } from '@app/features/catalogue/screens/HomeScreen';
import { ItemDetailScreen } from '@app/features/catalogue/screens/ItemDetailScreen';
import { ItemListScreen } from '@app/features/catalogue/screens/ItemListScreen';
import { SectionListScreen } from '@app/features/catalogue/screens/SectionListScreen';
import { SubsectionListScreen } from '@app/features/catalogue/screens/SubsectionListScreen';
import { ExportedFilesScreen } from '@app/features/export/screens/ExportedFilesScreen';
import { OfflineImagesScreen } from '@app/features/images/screens/OfflineImagesScreen';
import { SearchScreen } from '@app/features/search/screens/SearchScreen';
import { SettingsScreen } from '@app/features/settings/screens/SettingsScreen';

import { FIRST_SCREEN_NAMES } from './tabRoutes';
import type { TabParamList, TabStackParamList } from './types';

const Stack = createNativeStackNavigator<TabStackParamList>();

/** Every tab can show every screen, so that an item or a breadcrumb opens inside the current tab. */
export function TabStack({ route }: BottomTabScreenProps<TabParamList>): ReactNode {
  return (
    <Stack.Navigator
      initialRouteName={FIRST_SCREEN_NAMES[route.name]}
      screenOptions={{ headerShown: HAS_NATIVE_HEADER, headerBackButtonDisplayMode: 'minimal' }}
    >
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="SectionList" component={SectionListScreen} />
      <Stack.Screen name="SubsectionList" component={SubsectionListScreen} />
      <Stack.Screen name="ItemList" component={ItemListScreen} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="OfflineImages" component={OfflineImagesScreen} />
      <Stack.Screen name="Requisitions" component={RequisitionsScreen} />
      <Stack.Screen name="ExportedFiles" component={ExportedFilesScreen} />
    </Stack.Navigator>
  );
}
