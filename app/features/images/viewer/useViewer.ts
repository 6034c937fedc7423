import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { type AnimatedState, useAnimatedState } from './useAnimatedState';
import { getZoomBounds, INITIAL_ZOOM, type Size, type Zoom, type ZoomBounds } from './zoom';

/** The state that the viewer's pages, gestures and buttons share. */
export interface Viewer {
  /** The index of the current page. It is fractional during a swipe. */
  page: AnimatedState<number>;
  pageCount: number;
  /** Applies to the current page. */
  zoom: AnimatedState<Zoom>;
  bounds: ZoomBounds;
  /** False until the current page shows its image. */
  isZoomable: boolean;
  viewportSize: Size;
  resizeViewport: (size: Size) => void;
  /** The intrinsic size of each loaded image, by image key. */
  imageSizes: Partial<Record<string, Size>>;
  setImageSize: (imageKey: string, size: Size) => void;
}

export function useViewer(imageKeys: string[], initialIndex: number): Viewer {
  const page = useAnimatedState(initialIndex);
  const zoom = useAnimatedState(INITIAL_ZOOM);
  const { width, height } = useWindowDimensions();
  const [viewportSize, setViewportSize] = useState({ width, height });
  const [imageSizes, setImageSizes] = useState<Viewer['imageSizes']>({});
  const imageSize = imageSizes[imageKeys[page.target] ?? ''];

  const setImageSize = useCallback((imageKey: string, size: Size) => {
    setImageSizes(sizes => ({ ...sizes, [imageKey]: size }));
  }, []);

  function resizeViewport(size: Size): void {
    setViewportSize({ width: size.width, height: size.height });
    // The old offsets may be outside the new bounds.
    zoom.animateTo(INITIAL_ZOOM);
  }

  return {
    page,
    pageCount: imageKeys.length,
    zoom,
    bounds: getZoomBounds(imageSize ?? viewportSize, viewportSize),
    isZoomable: imageSize !== undefined,
    viewportSize,
    resizeViewport,
    imageSizes,
    setImageSize,
  };
}
