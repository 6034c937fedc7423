import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemSummary } from '@forepeak/domain/catalogue/types';

import { AppText } from '@app/components/AppText/AppText';
import { HighlightedText } from '@app/components/HighlightedText/HighlightedText';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { ItemNotes, listItemNotes } from '@app/features/cart/components/ItemNotes';
import { joinDetails, joinLabelParts } from '@app/text/format';

interface ItemChoiceRowProps {
  item: ItemSummary;
  /** The search terms to show in bold. */
  terms?: string[];
  onSelect: (item: ItemSummary) => void;
}

/** A catalogue item that one tap gives to a line. */
export function ItemChoiceRow({ item, terms, onSelect }: ItemChoiceRowProps): ReactNode {
  return (
    <RowFrame
      aria-label={joinLabelParts([
        `Use ${item.code}`,
        item.name,
        item.unit,
        ...listItemNotes(item),
      ])}
      onPress={() => onSelect(item)}
    >
      <HighlightedText text={item.name} terms={terms} />
      <ItemNotes item={item} terms={terms} />
      <View style={styles.lastLine}>
        <AppText variant="code" color="secondaryText">
          {joinDetails([item.code, item.unit])}
        </AppText>
        <AppText variant="strong" color="primary" style={styles.action}>
          Use this
        </AppText>
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  lastLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 12 },
  action: { marginLeft: 'auto' },
});
