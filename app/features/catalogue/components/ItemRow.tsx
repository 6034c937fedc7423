import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import { getExcerpt, splitHighlightedText } from '@forepeak/domain/search/highlight';

import { AppText } from '@app/components/AppText/AppText';
import { Badge } from '@app/components/Badge/Badge';
import { HighlightedText } from '@app/components/HighlightedText/HighlightedText';
import { IconButton } from '@app/components/IconButton/IconButton';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { selectLineByCode } from '@app/data/requisitions/selectors';
import { RowThumbnail } from '@app/features/images/components/RowThumbnail';
import { useCachedImageKey } from '@app/features/images/hooks/useCachedImageKey';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import type { TabNavigation } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { joinDetails, joinLabelParts } from '@app/text/format';

export interface ItemRowProps {
  item: ItemSummary;
  /** The search terms to show in bold. */
  terms?: string[];
  /** The description, if the item matched through it. The row shows an excerpt. */
  matchedDescription?: string;
}

/** The excerpt explains the match, so it shows the terms that `name` lacks. */
function listUnmatchedTerms(name: string, terms: string[]): string[] {
  return terms.filter(term => !splitHighlightedText(name, [term]).some(({ isMatch }) => isMatch));
}

export const ItemRow = memo(function ItemRow({
  item,
  terms,
  matchedDescription,
}: ItemRowProps): ReactNode {
  const { code, name, unit } = item;
  const navigation = useNavigation<TabNavigation>();
  const formatWithUnit = useQuantityFormatter();
  const cachedImageKey = useCachedImageKey(item.imageKeys);
  const cartLine = useAppSelector(state => selectLineByCode(state, code));
  const cartLabel =
    cartLine && `In cart: ${formatWithUnit(cartLine.quantity, cartLine.unitSnapshot)}`;

  function openItem(): void {
    Keyboard.dismiss();
    navigation.navigate('ItemDetail', { code });
  }

  return (
    <RowFrame
      aria-label={joinLabelParts([name, code, unit, cartLabel])}
      onPress={openItem}
      leading={cachedImageKey && <RowThumbnail imageKey={cachedImageKey} />}
      trailingButton={
        <IconButton
          icon="plus-circle-outline"
          iconSize={28}
          label={`Add ${code} to cart`}
          onPress={() => navigation.navigate('AddQuantity', { code, name, unit })}
        />
      }
    >
      <HighlightedText text={name} terms={terms} />
      {matchedDescription && terms ? (
        <HighlightedText
          variant="subhead"
          color="secondaryText"
          text={getExcerpt(matchedDescription, listUnmatchedTerms(name, terms))}
          terms={terms}
        />
      ) : null}
      <View style={styles.details}>
        <AppText variant="code" color="secondaryText">
          {joinDetails([code, unit])}
        </AppText>
        {cartLabel && <Badge tone="success" label={cartLabel} />}
      </View>
    </RowFrame>
  );
});

export function renderItemRow(item: ItemSummary): ReactNode {
  return <ItemRow item={item} />;
}

export function getItemKey(item: ItemSummary): string {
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
