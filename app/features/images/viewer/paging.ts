import { clampValue } from './zoom';

const OVERSCROLL_FACTOR = 0.25;
const MIN_SWIPE_FRACTION = 0.35;

/**
 * Returns the fractional page index during a drag of `dragFraction` page widths to the right. A
 * drag past the first or last page is damped.
 */
export function getDraggedPosition(
  pageIndex: number,
  dragFraction: number,
  pageCount: number,
): number {
  'worklet';
  const position = pageIndex - dragFraction;
  const clampedPosition = clampValue(position, 0, pageCount - 1);
  return clampedPosition + (position - clampedPosition) * OVERSCROLL_FACTOR;
}

/** Returns the page to show after a swipe of `dragFraction` page widths to the right. */
export function getSwipedIndex(pageIndex: number, dragFraction: number, pageCount: number): number {
  'worklet';
  if (Math.abs(dragFraction) < MIN_SWIPE_FRACTION) return pageIndex;
  return clampValue(pageIndex - Math.sign(dragFraction), 0, pageCount - 1);
}
