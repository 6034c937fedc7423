import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { describeItemWarning } from '@forepeak/domain/catalogue/itemWarning';
import { formatCount } from '@forepeak/domain/counts';
import { getLineWarning } from '@forepeak/domain/requisition/lines';
import { filterLines } from '@forepeak/domain/requisition/requisition';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList, type RowGroup } from '@app/components/GroupedList/GroupedList';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { PageNote } from '@app/components/PageNote/PageNote';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { useItemLookup } from '@app/data/catalogue/hooks';
import {
  selectCart,
  selectItemCodes,
  selectLineCount,
  selectLineOrder,
  selectLines,
  selectSortedLines,
} from '@app/data/requisitions/selectors';
import { createOpenTabAction } from '@app/navigation/tabRoutes';
import type { TabScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';

import { CartFooter } from '../components/CartFooter';
import { CartLineRow } from '../components/CartLineRow';
import { CartNoticeBanner } from '../components/CartNoticeBanner';
import { HeaderSummary } from '../components/HeaderSummary';
import { useBulkEdits } from '../hooks/useBulkEdits';
import { useCartCommands } from '../hooks/useCartCommands';
import { useLineFilter } from '../hooks/useLineFilter';

const MIN_FILTERABLE_LINE_COUNT = 8;
const LINE_ORDER_LABELS = { added: 'Sort: as added', code: 'Sort: by code' };

export function CartScreen({ navigation }: TabScreenProps<'Cart'>): ReactNode {
  const [filterText, setFilterText] = useLineFilter();
  const { commands, showCartMenu, showSortMenu } = useCartCommands();
  const { editQuantities } = useBulkEdits();
  const cartId = useAppSelector(state => selectCart(state).id);
  const lineCount = useAppSelector(selectLineCount);
  const lineOrder = useAppSelector(selectLineOrder);
  const lineIds = useAppSelector(
    state => filterLines(selectSortedLines(state), filterText).map(line => line.id),
    shallowEqual,
  );
  const itemLookup = useItemLookup(useAppSelector(selectItemCodes, shallowEqual));
  const warningCount = useAppSelector(
    state => selectLines(state).filter(line => getLineWarning(line, itemLookup)).length,
  );
  const itemWarningCount = [...itemLookup.values()].filter(describeItemWarning).length;

  const isFiltering = filterText !== '';

  const hasFilterField = lineCount >= MIN_FILTERABLE_LINE_COUNT || isFiltering;
  const sortAction =
    lineCount > 1 ? { label: LINE_ORDER_LABELS[lineOrder], onPress: showSortMenu } : undefined;
  const lineCountText = formatCount(lineCount, 'line');

  // The filter field holds the count and the sort button, which saves a row.
  const unfilteredTitle = hasFilterField ? undefined : lineCountText;
  const lineGroup: RowGroup<string> = {
    key: 'lines',
    title: isFiltering ? `${lineIds.length} of ${lineCountText}` : unfilteredTitle,
    hasLargeTitle: true,
    action: hasFilterField ? undefined : sortAction,
    rows: lineIds,
    footer: isFiltering
      ? 'The export includes every line, whatever the filter.'
      : 'Tap a line to edit it. Swipe left to delete it.',
  };

  const header = (
    <>
      <CartNoticeBanner />
      <HeaderSummary />
      {hasFilterField && (
        <SearchField
          label="Filter lines"
          placeholder={`Filter ${lineCountText}`}
          value={filterText}
          onChangeText={setFilterText}
          action={sortAction}
        />
      )}
      {itemWarningCount > 0 && (
        <Banner
          tone="danger"
          title={`Your office warns about ${formatCount(itemWarningCount, 'line')}`}
        />
      )}
      {warningCount > 0 && (
        <PageNote text={`The catalogue has changed for ${formatCount(warningCount, 'line')}.`} />
      )}
      {lineCount === 0 && (
        <EmptyState
          icon="cart-outline"
          title="The cart is empty"
          message="Add items from the catalogue"
        >
          <Button
            variant="tonal"
            icon="magnify"
            label="Find items"
            onPress={() =>
              navigation.dispatch(createOpenTabAction('SearchTab', { shouldFocus: true }))
            }
          />
        </EmptyState>
      )}
      {isFiltering && lineIds.length === 0 && (
        <EmptyState
          icon="filter-remove-outline"
          title="No line matches"
          message="Clear the filter to see every line."
        />
      )}
    </>
  );

  const footer = (
    <ListGroup>
      {commands.map(({ label, tile, onSelect }) => (
        <ListRow
          key={label}
          hasChevron
          title={label}
          leading={<IconTile {...tile} />}
          onPress={onSelect}
        />
      ))}
    </ListGroup>
  );

  return (
    <Screen
      title="Cart"
      actions={[
        { label: 'Requisitions', onPress: () => navigation.navigate('Requisitions') },
        { label: 'More actions', icon: 'dots-horizontal-circle-outline', onPress: showCartMenu },
      ]}
      // The key drops the export error of the previous requisition.
      footer={<CartFooter key={cartId} onEditQuantities={editQuantities} />}
    >
      <GroupedList
        header={header}
        scrollResetKey={cartId}
        groups={[lineGroup]}
        getRowKey={lineId => lineId}
        renderRow={lineId => <CartLineRow lineId={lineId} itemLookup={itemLookup} />}
        footer={isFiltering ? null : footer}
      />
    </Screen>
  );
}
