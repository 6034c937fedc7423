export const MIN_SCALE = 1;
export const MAX_SCALE = 4;
const MIN_RESTING_SCALE = 1.1;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** The image is scaled about its centre, which is `x` and `y` points from the viewport's centre. */
export type Zoom = { x: number; y: number; scale: number };

export interface ZoomBounds {
  viewportSize: Size;
  /** The size of the image on screen at `MIN_SCALE`. */
  fittedSize: Size;
}

export const INITIAL_ZOOM: Zoom = { scale: MIN_SCALE, x: 0, y: 0 };

export function getZoomBounds(imageSize: Size, viewportSize: Size): ZoomBounds {
  const aspectRatio = imageSize.width / imageSize.height;
  const width = Math.min(viewportSize.width, viewportSize.height * aspectRatio);
  return { viewportSize, fittedSize: { width, height: width / aspectRatio } };
}

// A worklet captures the functions that it calls when it is defined, so callees come first.

export function clampValue(value: number, minValue: number, maxValue: number): number {
  'worklet';
  return Math.min(Math.max(value, minValue), maxValue);
}

function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (imageLength - viewportLength) / 2;
  return maxOffset > 0 ? clampValue(offset, -maxOffset, maxOffset) : 0;
}

/** Moves the image by `offset`, as far as its edges allow. An axis that fits stays centred. */
export function panByOffset(zoom: Zoom, offset: Point, bounds: ZoomBounds): Zoom {
  'worklet';
  const { fittedSize, viewportSize } = bounds;
  return {
    scale: zoom.scale,
    x: clampOffset(zoom.x + offset.x, fittedSize.width * zoom.scale, viewportSize.width),
    y: clampOffset(zoom.y + offset.y, fittedSize.height * zoom.scale, viewportSize.height),
  };
}

/**
 * Multiplies the scale by `factor`, within its limits, and keeps the same part of the image under
 * `focalPoint`, which is measured from the top left corner of the viewport.
 */
export function zoomAboutPoint(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  bounds: ZoomBounds,
): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, MIN_SCALE, MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (bounds.viewportSize.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (bounds.viewportSize.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panByOffset({ scale, x: zoom.x, y: zoom.y }, offset, bounds);
}

/** An image that is barely zoomed looks unzoomed, so it must not stay so and block swiping. */
export function getRestingZoom(zoom: Zoom): Zoom {
  'worklet';
  return zoom.scale < MIN_RESTING_SCALE ? INITIAL_ZOOM : zoom;
}
