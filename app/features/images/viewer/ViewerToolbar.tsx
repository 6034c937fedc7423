import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText/AppText';
import { IconButton } from '@app/components/IconButton/IconButton';
import { useThemeColors } from '@app/theme/colors';
import { MIN_TOUCH_SIZE } from '@app/theme/metrics';

import type { Viewer } from './useViewer';
import { getRestingZoom, INITIAL_ZOOM, MAX_SCALE, MIN_SCALE, zoomAboutPoint } from './zoom';

/** The position indicator, and a button for each gesture. */
export function ViewerToolbar({ viewer }: { viewer: Viewer }): ReactNode {
  const colors = useThemeColors();
  const { page, pageCount, zoom, bounds, viewportSize, isZoomable } = viewer;
  const shownScale = Number(zoom.target.scale.toFixed(1));
  const groupStyle = [styles.group, { backgroundColor: colors.surface }];

  function showPage(pageIndex: number): void {
    // Without this, the next page would start at the zoom of the current one.
    zoom.animated.set(INITIAL_ZOOM);
    zoom.animateTo(INITIAL_ZOOM);
    page.animateTo(pageIndex);
  }

  function zoomToScale(scale: number): void {
    const centre = { x: viewportSize.width / 2, y: viewportSize.height / 2 };
    const newZoom = zoomAboutPoint(zoom.target, scale / zoom.target.scale, centre, bounds);
    zoom.animateTo(getRestingZoom(newZoom));
  }

  return (
    <View style={styles.toolbar}>
      {pageCount > 1 && (
        <View style={groupStyle}>
          <IconButton
            icon="chevron-left"
            label="Previous image"
            isDisabled={page.target === 0}
            onPress={() => showPage(page.target - 1)}
          />
          <AppText variant="code" aria-live="polite" style={styles.value}>
            {`${page.target + 1} of ${pageCount}`}
          </AppText>
          <IconButton
            icon="chevron-right"
            label="Next image"
            isDisabled={page.target === pageCount - 1}
            onPress={() => showPage(page.target + 1)}
          />
        </View>
      )}
      <View style={groupStyle}>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          isDisabled={shownScale === MIN_SCALE}
          onPress={() => zoomToScale(Math.ceil(shownScale) - 1)}
        />
        <AppText variant="code" aria-live="polite" style={styles.value}>
          {`${shownScale}×`}
        </AppText>
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          isDisabled={!isZoomable || shownScale === MAX_SCALE}
          onPress={() => zoomToScale(Math.floor(shownScale) + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
    padding: 12,
  },
  group: { flexDirection: 'row', alignItems: 'center', borderRadius: MIN_TOUCH_SIZE / 2 },
  value: { minWidth: 40, textAlign: 'center' },
});
