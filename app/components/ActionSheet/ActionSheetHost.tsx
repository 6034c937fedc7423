import { createContext, type ReactNode, type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheetProvider, type ActionSheetProviderRef } from '@expo/react-native-action-sheet';

export const ActionSheetContext = createContext<RefObject<ActionSheetProviderRef | null> | null>(
  null,
);

/**
 * The library's provider is a sibling of the app, not its parent. On Android it changes the view
 * around its children for every sheet, which would detach and reattach the native navigator.
 */
export function ActionSheetHost({ children }: { children: ReactNode }): ReactNode {
  const providerRef = useRef<ActionSheetProviderRef>(null);
  return (
    <ActionSheetContext value={providerRef}>
      {children}
      <View style={styles.host}>
        <ActionSheetProvider ref={providerRef}>
          <View />
        </ActionSheetProvider>
      </View>
    </ActionSheetContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', width: 0, height: 0 },
});
