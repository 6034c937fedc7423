/// <reference types="expo/types/metro-require" />
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { start } from '@storybook/react-native';
import * as defaultAnnotations from '@storybook/react-native/preview';
import { registerRootComponent } from 'expo';

import { UiProvider } from '@app/components/UiProvider/UiProvider';
import { ServicesContext } from '@app/services/ServicesContext';
import type { Services } from '@app/services/types';
import { useLibraryThemes } from '@app/theme/libraryThemes';

import { createBrowserServices } from './standIns/browserServices';

const Stack = createNativeStackNavigator();

const STORY_ENTRY = {
  titlePrefix: '',
  directory: './app/components',
  files: '**/*.stories.tsx',
  importPathMatcher: /\.stories\.tsx$/,
  req: require.context('../app/components', true, /\.stories\.tsx$/),
};

function StoryFrame({ services, Story }: { services: Services; Story: ComponentType }): ReactNode {
  const theme = useLibraryThemes().navigation;
  return (
    <ServicesContext value={services}>
      <UiProvider>
        <NavigationContainer theme={theme}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Story">
              {() => (
                <View testID="story" style={styles.story}>
                  <Story />
                </View>
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </UiProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  story: { flex: 1, maxWidth: 422, padding: 16 },
});

async function startStorybook(): Promise<void> {
  const { services } = await createBrowserServices();
  const renderFrame = (Story: ComponentType): ReactNode => (
    <StoryFrame services={services} Story={Story} />
  );
  const view = start({
    annotations: [defaultAnnotations, { decorators: [renderFrame] }],
    storyEntries: [STORY_ENTRY],
  });
  registerRootComponent(view.getStorybookUI({ shouldPersistSelection: false }));
}

void startStorybook();
