import { type RefObject, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';

import { useStableCallback } from '@app/hooks/useStableCallback';

/** Room below the cell, for its error text or the start of the next row. */
const BOTTOM_MARGIN = 56;

/**
 * Scrolls a cell into view when `request` changes, and when the keyboard shrinks the list. Returns
 * the list's `onLayout` handler.
 */
export function useRevealedCell<Cell>(
  listRef: RefObject<FlashListRef<Cell> | null>,
  request: object | undefined,
  findCellIndex: () => number,
): (event: LayoutChangeEvent) => void {
  const listHeightRef = useRef(Infinity);

  const revealCell = useStableCallback(() => {
    const list = listRef.current;
    const cellIndex = request ? findCellIndex() : -1;
    const layout = cellIndex < 0 ? undefined : list?.getLayout(cellIndex);
    if (!list || !layout) return;

    const top = list.getFirstItemOffset() + layout.y;
    const minOffset = top + layout.height + BOTTOM_MARGIN - listHeightRef.current;
    const currentOffset = list.getAbsoluteLastScrollOffset();
    const offset = Math.min(top, Math.max(minOffset, currentOffset));
    if (offset !== currentOffset) list.scrollToOffset({ offset, animated: false });
  });
  useEffect(revealCell, [revealCell, request]);

  return ({ nativeEvent: { layout } }) => {
    const hasShrunk = layout.height < listHeightRef.current;
    listHeightRef.current = layout.height;
    if (hasShrunk) revealCell();
  };
}
