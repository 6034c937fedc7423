import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { formatCount } from '@forepeak/domain/counts';
import { getLineWarning } from '@forepeak/domain/requisition/lines';
import { filterLines } from '@forepeak/domain/requisition/requisition';

import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { GroupedList, type RowGroup } from '@app/components/GroupedList/GroupedList';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { Screen } from '@app/components/Screen/Screen';
import { SearchField } from '@app/components/SearchField/SearchField';
import { useItemLookup } from '@app/data/catalogue/hooks';
import {
  selectItemCodes,
  selectLineCount,
  selectLineOrder,
  selectLines,
  selectSortedLines,
} from '@app/data/requisitions/selectors';
import { ExportButton } from '@app/features/export/components/ExportButton';
import { createOpenTabAction } from '@app/navigation/tabRoutes';
import type { TabScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';

import { CartLineRow } from '../components/CartLineRow';
import { CartNoticeBanner } from '../components/CartNoticeBanner';
import { HeaderSummary } from '../components/HeaderSummary';
import { useCartCommands } from '../hooks/useCartCommands';
import { useLineFilter } from '../hooks/useLineFilter';

const MIN_FILTERABLE_LINE_COUNT = 8;
const LINE_ORDER_LABELS = { added: 'Sort: as added', code: 'Sort: by code' };

export function CartScreen({ navigation }: TabScreenProps<'Cart'>): ReactNode {
  const [filterText, setFilterText] = useLineFilter();
  const { commands, showCartMenu, showSortMenu } = useCartCommands();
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
  const isFiltering = filterText !== '';

  const lineGroup: RowGroup<string> = {
    key: 'lines',
    title: isFiltering
      ? `${lineIds.length} of ${formatCount(lineCount, 'line')}`
      : formatCount(lineCount, 'line'),
    subtitle:
      warningCount > 0
        ? `The catalogue has changed for ${formatCount(warningCount, 'line')}.`
        : undefined,
    hasLargeTitle: true,
    action:
      lineCount > 1 ? { label: LINE_ORDER_LABELS[lineOrder], onPress: showSortMenu } : undefined,
    rows: lineIds,
    footer: isFiltering
      ? 'The export includes every line, whatever the filter.'
      : 'Tap a line to edit it. Swipe left to delete it.',
  };

  const header = (
    <>
      <CartNoticeBanner />
      {(lineCount >= MIN_FILTERABLE_LINE_COUNT || isFiltering) && (
        <SearchField label="Filter lines" value={filterText} onChangeText={setFilterText} />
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
      {lineCount > 0 && !isFiltering && <HeaderSummary />}
    </>
  );

  const footer = (
    <>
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
      {lineCount === 0 && <HeaderSummary />}
    </>
  );

  return (
    <Screen
      title="Cart"
      hasLargeTitle
      actions={[
        { label: 'Requisitions', onPress: () => navigation.navigate('Requisitions') },
        { label: 'More actions', icon: 'dots-horizontal-circle-outline', onPress: showCartMenu },
      ]}
      footer={<ExportButton />}
    >
      <GroupedList
        header={header}
        groups={[lineGroup]}
        getRowKey={lineId => lineId}
        renderRow={lineId => <CartLineRow lineId={lineId} itemLookup={itemLookup} />}
        footer={isFiltering ? null : footer}
      />
    </Screen>
  );
}
