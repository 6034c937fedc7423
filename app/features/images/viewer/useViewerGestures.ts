import {
  type ComposedGesture,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { getDraggedPosition, getSwipedIndex } from './paging';
import type { Viewer } from './useViewer';
import { getRestingZoom, INITIAL_ZOOM, MIN_SCALE, panByOffset, zoomAboutPoint } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
/** Android measures it from the first tap, so it also limits the distance between the two. */
const MAX_TAP_DISTANCE = 40;
const MAX_TAP_DELAY_MS = 300;
/** A released drag continues as far as its velocity would take it in this time. */
const FLING_SECONDS = 0.15;

/** Pinch and double tap zoom. A drag pans a zoomed image, and otherwise changes the page. */
export function useViewerGestures({
  page,
  pageCount,
  zoom,
  bounds,
  isZoomable,
}: Viewer): ComposedGesture {
  const isPaging = useSharedValue(false);
  const pageWidth = bounds.viewportSize.width;

  const pinch = usePinchGesture({
    testID: 'viewer-pinch',
    enabled: isZoomable,
    onActivate: () => {
      if (isPaging.get()) page.animateTo(page.target);
      isPaging.set(false);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focalPoint = { x: focalX, y: focalY };
      zoom.animated.set(zoomAboutPoint(zoom.animated.get(), scaleChange, focalPoint, bounds));
    },
    onDeactivate: () => {
      zoom.animateTo(getRestingZoom(zoom.animated.get()));
    },
  });

  const pan = usePanGesture({
    testID: 'viewer-pan',
    // Android otherwise follows one finger of a pinch, not the point between the two.
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      isPaging.set(numberOfPointers === 1 && zoom.animated.get().scale === MIN_SCALE);
    },
    onUpdate: ({ changeX, changeY, translationX }) => {
      if (isPaging.get()) {
        page.animated.set(getDraggedPosition(page.target, translationX / pageWidth, pageCount));
      } else {
        zoom.animated.set(panByOffset(zoom.animated.get(), { x: changeX, y: changeY }, bounds));
      }
    },
    onDeactivate: ({ translationX, velocityX, velocityY }) => {
      const fling = { x: velocityX * FLING_SECONDS, y: velocityY * FLING_SECONDS };
      if (isPaging.get()) {
        page.animateTo(
          getSwipedIndex(page.target, (translationX + fling.x) / pageWidth, pageCount),
        );
      } else {
        zoom.animateTo(getRestingZoom(panByOffset(zoom.animated.get(), fling, bounds)));
      }
      isPaging.set(false);
    },
  });

  const doubleTap = useTapGesture({
    testID: 'viewer-double-tap',
    enabled: isZoomable,
    numberOfTaps: 2,
    maxDelay: MAX_TAP_DELAY_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const isZoomed = zoom.animated.get().scale > MIN_SCALE;
      zoom.animateTo(
        isZoomed ? INITIAL_ZOOM : zoomAboutPoint(INITIAL_ZOOM, DOUBLE_TAP_SCALE, { x, y }, bounds),
      );
    },
  });

  // A tap tracks the centre of all fingers, so two quick pinches would also be a double tap.
  return useCompetingGestures(useSimultaneousGestures(pinch, pan), doubleTap);
}
