import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText/AppText';
import { IconButton } from '@app/components/IconButton/IconButton';
import type { RootScreenProps } from '@app/navigation/types';
import { useThemeColors } from '@app/theme/colors';
import { PAGE_MARGIN } from '@app/theme/metrics';

import { useViewer } from '../viewer/useViewer';
import { useViewerGestures } from '../viewer/useViewerGestures';
import { ViewerPage } from '../viewer/ViewerPage';
import { ViewerToolbar } from '../viewer/ViewerToolbar';

export function ImageViewerScreen({
  navigation,
  route,
}: RootScreenProps<'ImageViewer'>): ReactNode {
  const { title, imageKeys, initialIndex } = route.params;
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const viewer = useViewer(imageKeys, initialIndex);
  const gesture = useViewerGestures(viewer);
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <GestureHandlerRootView
      style={[styles.screen, screenStyle]}
      onAccessibilityEscape={navigation.goBack}
    >
      <View style={styles.header}>
        <IconButton icon="close" label="Close" color="text" onPress={navigation.goBack} />
        <AppText role="heading" variant="subhead" numberOfLines={3} style={styles.title}>
          {title}
        </AppText>
      </View>
      <View
        style={styles.viewport}
        onLayout={event => viewer.resizeViewport(event.nativeEvent.layout)}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false} style={styles.screen}>
            {imageKeys.map(
              (imageKey, pageIndex) =>
                Math.abs(pageIndex - viewer.page.target) <= 1 && (
                  <ViewerPage
                    key={imageKey}
                    viewer={viewer}
                    pageIndex={pageIndex}
                    imageKey={imageKey}
                    label={`${title}, image ${pageIndex + 1} of ${imageKeys.length}`}
                  />
                ),
            )}
          </View>
        </GestureDetector>
      </View>
      <ViewerToolbar viewer={viewer} />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    padding: 4,
    paddingRight: PAGE_MARGIN,
  },
  title: { flex: 1, fontWeight: '600' },
  viewport: { flex: 1, overflow: 'hidden' },
});
