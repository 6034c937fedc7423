import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ActionSheetHost } from '@app/components/ActionSheet/ActionSheetHost';
import { SnackbarProvider } from '@app/components/Snackbar/Snackbar';
import { useLibraryThemes } from '@app/theme/libraryThemes';

/** The providers that the shared components need. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useLibraryThemes().paper;
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaperProvider theme={theme}>
          <ActionSheetHost>
            <SnackbarProvider>{children}</SnackbarProvider>
          </ActionSheetHost>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
