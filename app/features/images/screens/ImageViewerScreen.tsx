import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from '@app/components/IconButton/IconButton';
import type { RootScreenProps } from '@app/navigation/types';

export function ImageViewerScreen({ navigation }: RootScreenProps<'ImageViewer'>): ReactNode {
  return (
    <SafeAreaView>
      <IconButton icon="close" label="Close" onPress={navigation.goBack} />
    </SafeAreaView>
  );
}
