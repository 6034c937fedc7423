import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';

import { getItemKey, type HistoryEntry } from '@forepeak/domain/requisition/history';
import { getItemText } from '@forepeak/domain/requisition/orders';

import { Badge } from '@app/components/Badge/Badge';
import { HighlightedText } from '@app/components/HighlightedText/HighlightedText';
import { Icon } from '@app/components/Icon/Icon';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { selectLinesByItemKey } from '@app/data/requisitions/selectors';
import { useLastOrderFormatter } from '@app/features/cart/hooks/useLastOrderFormatter';
import { describeItemText } from '@app/features/cart/messages';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import type { TabNavigation } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { joinLabelParts } from '@app/text/format';

export interface PastLineRowProps {
  pastLine: HistoryEntry;
  terms?: string[];
}

/** A non-catalogue line of an earlier order. A tap orders it again, or opens its line in the cart. */
export function PastLineRow({ pastLine, terms }: PastLineRowProps): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  const formatLastOrder = useLastOrderFormatter();
  const formatWithUnit = useQuantityFormatter();
  const itemKey = getItemKey(pastLine);
  const cartLine = useAppSelector(state => selectLinesByItemKey(state).get(itemKey));
  const details = describeItemText(pastLine);
  const status = cartLine
    ? `In cart: ${formatWithUnit(cartLine.quantity, cartLine.unitSnapshot)}`
    : formatLastOrder(pastLine);

  return (
    <RowFrame
      aria-label={joinLabelParts([pastLine.nameSnapshot, details, status])}
      trailing={<Icon name="chevron-right" size={22} />}
      onPress={() =>
        navigation.navigate(
          'LineEditor',
          cartLine ? { lineId: cartLine.id } : { text: getItemText(pastLine) },
        )
      }
    >
      <HighlightedText
        variant={terms ? 'subhead' : 'body'}
        text={pastLine.nameSnapshot}
        terms={terms}
      />
      <HighlightedText variant="subhead" color="secondaryText" text={details} terms={terms} />
      <Badge tone={cartLine ? 'success' : 'neutral'} label={status} />
    </RowFrame>
  );
}
