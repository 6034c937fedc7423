import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Button } from '@app/components/Button/Button';
import { useThemeColors } from '@app/theme/colors';
import { PAGE_MARGIN } from '@app/theme/metrics';

import { ImageContent } from '../components/ImageContent';
import { ImagePlaceholder } from '../components/ImagePlaceholder';
import { useCatalogueImage } from '../hooks/useCatalogueImage';
import { DiagramDetail } from './DiagramDetail';
import type { Viewer } from './useViewer';
import { getZoomBounds, INITIAL_ZOOM, MIN_SCALE, panByOffset } from './zoom';

/** `x` and `y` move the image, as fractions of the viewport. */
const PAN_ACTIONS = [
  { name: 'panLeft', label: 'Show more on the left', x: 0.5, y: 0 },
  { name: 'panRight', label: 'Show more on the right', x: -0.5, y: 0 },
  { name: 'panUp', label: 'Show more above', x: 0, y: 0.5 },
  { name: 'panDown', label: 'Show more below', x: 0, y: -0.5 },
];

interface ViewerPageProps {
  viewer: Viewer;
  pageIndex: number;
  imageKey: string;
  label: string;
}

export function ViewerPage({ viewer, pageIndex, imageKey, label }: ViewerPageProps): ReactNode {
  const colors = useThemeColors();
  const image = useCatalogueImage(imageKey);
  const { diagram } = image;
  const { page, zoom, viewportSize, setImageSize } = viewer;
  const imageSize = viewer.imageSizes[imageKey];
  const bounds = getZoomBounds(imageSize ?? viewportSize, viewportSize);
  const isCurrent = pageIndex === page.target;
  const isZoomed = isCurrent && zoom.target.scale > MIN_SCALE;

  useEffect(() => {
    if (diagram) setImageSize(imageKey, diagram.viewBox);
  }, [diagram, imageKey, setImageSize]);

  const animatedPosition = page.animated;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (pageIndex - animatedPosition.get()) * (viewportSize.width + PAGE_MARGIN) },
    ],
  }));

  const animatedZoom = zoom.animated;
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = isCurrent ? animatedZoom.get() : INITIAL_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function runPanAction(actionName: string): void {
    const action = PAN_ACTIONS.find(({ name }) => name === actionName);
    if (!action) return;
    const offset = { x: action.x * viewportSize.width, y: action.y * viewportSize.height };
    zoom.animateTo(panByOffset(zoom.target, offset, bounds));
  }

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      {image.status === 'ready' ? (
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={
            isZoomed ? PAN_ACTIONS.map(({ name, label }) => ({ name, label })) : []
          }
          onAccessibilityAction={event => runPanAction(event.nativeEvent.actionName)}
          style={[bounds.fittedSize, zoomStyle]}
        >
          <View style={[styles.frame, imageSize && { backgroundColor: colors.imageBackground }]}>
            <ImageContent
              image={image}
              allowDownscaling={false}
              onLoad={({ source }) => setImageSize(imageKey, source)}
            />
            {diagram && isZoomed && (
              <DiagramDetail diagram={diagram} zoom={zoom.target} bounds={bounds} />
            )}
          </View>
        </Animated.View>
      ) : (
        <ImagePlaceholder status={image.status} />
      )}
      {image.status === 'failed' && (
        <Button variant="tonal" label="Retry" onPress={image.retryDownload} />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  frame: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
