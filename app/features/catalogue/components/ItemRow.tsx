import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { preventSizeBreaks } from '@forepeak/domain/catalogue/families';
import type { ItemSummary } from '@forepeak/domain/catalogue/types';

import { AppText } from '@app/components/AppText/AppText';
import { Badge } from '@app/components/Badge/Badge';
import { HighlightedText } from '@app/components/HighlightedText/HighlightedText';
import { IconButton } from '@app/components/IconButton/IconButton';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { selectOrderHistory } from '@app/data/requisitions/orderHistory';
import { selectLineByCode } from '@app/data/requisitions/selectors';
import { ItemNotes, listItemNotes } from '@app/features/cart/components/ItemNotes';
import { useLastOrderFormatter } from '@app/features/cart/hooks/useLastOrderFormatter';
import { RowThumbnail } from '@app/features/images/components/RowThumbnail';
import { useCachedImageKey } from '@app/features/images/hooks/useCachedImageKey';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import type { TabNavigation } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { joinDetails, joinLabelParts } from '@app/text/format';

import { MatchExcerpt } from './MatchExcerpt';

export interface ItemRowProps {
  item: ItemSummary;
  /** Replaces the name, if the rest of it is stated above the row. */
  differingText?: string;
  /** The search terms to show in bold. */
  terms?: string[];
  /** The description, if the item matched through it. The row shows an excerpt. */
  matchedDescription?: string;
  /** Labels an item that lacks a typed word. */
  isCloseMatch?: boolean;
}

const CLOSE_MATCH_LABEL = 'Close match';

export const ItemRow = memo(function ItemRow({
  item,
  differingText,
  terms,
  matchedDescription,
  isCloseMatch = false,
}: ItemRowProps): ReactNode {
  const { code, name, unit } = item;
  const navigation = useNavigation<TabNavigation>();
  const formatWithUnit = useQuantityFormatter();
  const cachedImageKey = useCachedImageKey(item.imageKeys);
  const cartLine = useAppSelector(state => selectLineByCode(state, code));
  const cartLabel =
    cartLine && `In cart: ${formatWithUnit(cartLine.quantity, cartLine.unitSnapshot)}`;
  const formatLastOrder = useLastOrderFormatter();
  const lastOrder = useAppSelector(state => selectOrderHistory(state)?.entriesByCode.get(code));
  const historyLabel = !cartLine && lastOrder && formatLastOrder(lastOrder);

  function openItem(): void {
    Keyboard.dismiss();
    navigation.navigate('ItemDetail', { code });
  }

  return (
    <RowFrame
      aria-label={joinLabelParts([
        name,
        code,
        unit,
        ...listItemNotes(item),
        isCloseMatch && CLOSE_MATCH_LABEL,
        cartLabel,
        historyLabel,
      ])}
      onPress={openItem}
      leading={cachedImageKey && <RowThumbnail imageKey={cachedImageKey} />}
      trailingButton={
        <IconButton
          icon="plus-circle-outline"
          iconSize={28}
          label={`Add ${code} to cart`}
          onPress={() => navigation.navigate('AddQuantity', { item })}
        />
      }
    >
      {differingText ? (
        <AppText variant="strong">{preventSizeBreaks(differingText)}</AppText>
      ) : (
        // Search results are smaller, so that six long names fit on the screen.
        <HighlightedText
          variant={terms ? 'subhead' : 'body'}
          text={preventSizeBreaks(name)}
          terms={terms}
        />
      )}
      <ItemNotes item={item} terms={terms} />
      <MatchExcerpt name={name} description={matchedDescription} terms={terms} />
      <View style={styles.details}>
        <AppText variant="code" color="secondaryText">
          {joinDetails([code, unit])}
        </AppText>
        {isCloseMatch && <Badge tone="warning" label={CLOSE_MATCH_LABEL} />}
        {cartLabel && <Badge tone="success" label={cartLabel} />}
        {historyLabel && <Badge tone="neutral" label={historyLabel} />}
      </View>
    </RowFrame>
  );
});

export function renderItemRow(row: ItemRowProps): ReactNode {
  return <ItemRow {...row} />;
}

export function getItemRowKey({ item }: ItemRowProps): string {
  return item.code;
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
});
