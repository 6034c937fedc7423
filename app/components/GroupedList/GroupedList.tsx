import { type ReactElement, type ReactNode, useCallback, useEffect, useMemo, useRef } from 'react';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';

import { GroupCard } from '@app/components/ListGroup/GroupCard';
import { GroupFooter } from '@app/components/ListGroup/GroupFooter';
import { GroupHeader, type GroupHeaderProps } from '@app/components/ListGroup/GroupHeader';
import { SCREEN_SCROLL_PROPS } from '@app/components/Screen/scrollProps';

import { useRevealedCell } from './useRevealedCell';

export interface RowGroup<Row> extends GroupHeaderProps {
  key: string;
  rows: Row[];
  footer?: string;
}

type Cell<Row> =
  | { type: 'header'; key: string; headerProps: GroupHeaderProps }
  | { type: 'row'; key: string; row: Row; isFirst: boolean; isLast: boolean }
  | { type: 'footer'; key: string; text?: string };

interface GroupedListProps<Row> {
  /** A group without rows is left out. */
  groups: RowGroup<Row>[];
  getRowKey: (row: Row) => string;
  /** Rows are recycled, so a row component must not keep state that belongs to one row. */
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onScroll?: FlashListProps<Row>['onScroll'];
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
  /** The list scrolls this row into view when the object changes, and when the list shrinks. */
  revealedRow?: { rowKey: string };
}

function createCells<Row>(
  { key, rows, footer, ...headerProps }: RowGroup<Row>,
  getRowKey: (row: Row) => string,
): Cell<Row>[] {
  if (rows.length === 0) return [];

  const headerCells: Cell<Row>[] = headerProps.title
    ? [{ type: 'header', key: `${key}:header`, headerProps }]
    : [];
  const rowCells = rows.map((row, index): Cell<Row> => ({
    type: 'row',
    key: `${key}:row:${getRowKey(row)}`,
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return [...headerCells, ...rowCells, { type: 'footer', key: `${key}:footer`, text: footer }];
}

/** A virtualised list with the look of `ListGroup`. */
export function GroupedList<Row>({
  groups,
  getRowKey,
  renderRow,
  header,
  footer,
  onScroll,
  scrollResetKey,
  revealedRow,
}: GroupedListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Cell<Row>>>(null);
  const cells = useMemo(
    () => groups.flatMap(group => createCells(group, getRowKey)),
    [groups, getRowKey],
  );

  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToTop({ animated: false });
  }, [scrollResetKey]);

  const handleLayout = useRevealedCell(listRef, revealedRow, () =>
    cells.findIndex(cell => cell.type === 'row' && getRowKey(cell.row) === revealedRow?.rowKey),
  );

  const renderCell = useCallback(
    ({ item: cell }: { item: Cell<Row> }): ReactElement => {
      if (cell.type === 'header') return <GroupHeader {...cell.headerProps} />;
      if (cell.type === 'footer') return <GroupFooter text={cell.text} />;
      return (
        <GroupCard isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderRow(cell.row)}
        </GroupCard>
      );
    },
    [renderRow],
  );

  return (
    <FlashList
      {...SCREEN_SCROLL_PROPS}
      ref={listRef}
      onScroll={onScroll}
      data={cells}
      renderItem={renderCell}
      keyExtractor={cell => cell.key}
      getItemType={cell => cell.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onLayout={handleLayout}
      // A revealed row holds the focused field, which scrolling must not blur.
      keyboardDismissMode={revealedRow ? 'none' : 'on-drag'}
      // Otherwise the list follows a row that stays in new results, and hides the rows above it.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
