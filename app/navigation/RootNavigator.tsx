import type { ReactNode } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { HAS_NATIVE_HEADER } from '@app/components/Screen/ScreenHeader';
import { selectCatalogueStatus } from '@app/data/catalogue/slice';
import { RestoreScreen } from '@app/features/backup/screens/RestoreScreen';
import { AddQuantityScreen } from '@app/features/cart/screens/AddQuantityScreen';
import { CartQuantitiesScreen } from '@app/features/cart/screens/CartQuantitiesScreen';
import { HeaderEditorScreen } from '@app/features/cart/screens/HeaderEditorScreen';
import { LineEditorScreen } from '@app/features/cart/screens/LineEditorScreen';
import { OrderFromHistoryScreen } from '@app/features/cart/screens/OrderFromHistoryScreen';
import { ReplacementQuantityScreen } from '@app/features/cart/screens/ReplacementQuantityScreen';
import { OrderSizesScreen } from '@app/features/catalogue/screens/OrderSizesScreen';
import { DeliveryNoteScreen } from '@app/features/delivery/screens/DeliveryNoteScreen';
import { DeliveryScreen } from '@app/features/delivery/screens/DeliveryScreen';
import { DownloadScreen } from '@app/features/download/screens/DownloadScreen';
import { InstallFileScreen } from '@app/features/download/screens/InstallFileScreen';
import { ImageViewerScreen } from '@app/features/images/screens/ImageViewerScreen';
import { ImportColumnsScreen } from '@app/features/import/screens/ImportColumnsScreen';
import { ImportFileScreen } from '@app/features/import/screens/ImportFileScreen';
import { ImportItemSearchScreen } from '@app/features/import/screens/ImportItemSearchScreen';
import { ImportLineScreen } from '@app/features/import/screens/ImportLineScreen';
import { ImportReportScreen } from '@app/features/import/screens/ImportReportScreen';
import { PasteListScreen } from '@app/features/import/screens/PasteListScreen';
import { VesselEditorScreen } from '@app/features/settings/screens/VesselEditorScreen';
import { useAppSelector } from '@app/store/hooks';
import { useLibraryThemes } from '@app/theme/libraryThemes';

import { OpenedDocumentRouter } from './OpenedDocumentRouter';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const PUSHED_SCREEN_OPTIONS = {
  headerBackButtonDisplayMode: 'minimal',
  // On iOS, this menu would skip the question about unsaved changes.
  headerBackButtonMenuEnabled: false,
} as const;

/** Without a catalogue, the download screen replaces the tabs. */
export function RootNavigator(): ReactNode {
  const theme = useLibraryThemes().navigation;
  const catalogueStatus = useAppSelector(selectCatalogueStatus);
  if (catalogueStatus === 'loading') return null;
  const hasCatalogue = catalogueStatus === 'open';

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: HAS_NATIVE_HEADER }}
        layout={props => <OpenedDocumentRouter {...props} />}
      >
        {hasCatalogue ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
            <Stack.Group screenOptions={PUSHED_SCREEN_OPTIONS}>
              <Stack.Screen name="CartQuantities" component={CartQuantitiesScreen} />
              <Stack.Screen name="OrderFromHistory" component={OrderFromHistoryScreen} />
              <Stack.Screen name="OrderSizes" component={OrderSizesScreen} />
              <Stack.Screen name="Delivery" component={DeliveryScreen} />
              <Stack.Screen name="ImportFile" component={ImportFileScreen} />
              <Stack.Screen name="PasteList" component={PasteListScreen} />
              <Stack.Screen name="ImportColumns" component={ImportColumnsScreen} />
              <Stack.Screen name="ImportReport" component={ImportReportScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={{ presentation: 'modal' }}>
              <Stack.Screen name="HeaderEditor" component={HeaderEditorScreen} />
              <Stack.Screen name="LineEditor" component={LineEditorScreen} />
              <Stack.Screen name="ReplacementQuantity" component={ReplacementQuantityScreen} />
              <Stack.Screen name="DeliveryNote" component={DeliveryNoteScreen} />
              <Stack.Screen name="VesselEditor" component={VesselEditorScreen} />
              <Stack.Screen name="ImportLine" component={ImportLineScreen} />
              <Stack.Screen name="ImportItemSearch" component={ImportItemSearchScreen} />
            </Stack.Group>
            <Stack.Group screenOptions={{ headerShown: false, animation: 'fade' }}>
              <Stack.Screen
                name="AddQuantity"
                component={AddQuantityScreen}
                options={{ presentation: 'transparentModal' }}
              />
              <Stack.Screen
                name="ImageViewer"
                component={ImageViewerScreen}
                options={{ presentation: 'fullScreenModal' }}
              />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name="Download" component={DownloadScreen} />
        )}
        {/* The key closes these when a catalogue is installed, so that the tabs open. */}
        <Stack.Group navigationKey={String(hasCatalogue)} screenOptions={PUSHED_SCREEN_OPTIONS}>
          <Stack.Screen name="InstallFile" component={InstallFileScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
