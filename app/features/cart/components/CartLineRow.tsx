import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { getLineWarning, type ItemLookup } from '@forepeak/domain/requisition/lines';
import { areUnitsEqual } from '@forepeak/domain/units';

import { AnswerRow } from '@app/components/AnswerRow/AnswerRow';
import { AppText } from '@app/components/AppText/AppText';
import { Badge } from '@app/components/Badge/Badge';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { SwipeToDelete } from '@app/components/SwipeToDelete/SwipeToDelete';
import { selectLineById } from '@app/data/requisitions/selectors';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import type { TabNavigation } from '@app/navigation/types';
import { useAppSelector } from '@app/store/hooks';
import { joinLabelParts } from '@app/text/format';
import { useIsLargeText } from '@app/theme/metrics';

import { useItemReplacement } from '../hooks/useItemReplacement';
import { useLineDeletion } from '../hooks/useLineDeletion';
import { describeLineDetails, describeLineWarning, getRemarkBadge } from '../messages';
import { ItemNotes, listItemNotes } from './ItemNotes';
import { listReplacementAnswers } from './ItemWarningRow';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete line' }];

interface CartLineRowProps {
  lineId: string;
  itemLookup: ItemLookup;
}

/** The row selects its own line, so that editing one line renders one row. */
export const CartLineRow = memo(function CartLineRow({
  lineId,
  itemLookup,
}: CartLineRowProps): ReactNode {
  const navigation = useNavigation<TabNavigation>();
  const formatWithUnit = useQuantityFormatter();
  const { deleteLines } = useLineDeletion();
  const isLargeText = useIsLargeText();
  const line = useAppSelector(state => selectLineById(state, lineId));
  const showSnackbar = useSnackbar();
  const replaceItem = useItemReplacement();
  if (!line) return null;

  const item = itemLookup.get(line.itemCode ?? '');
  const warning = getLineWarning(line, itemLookup);
  const warningText = warning && describeLineWarning(warning);
  const remarkBadge = getRemarkBadge(line);
  const codeText = line.itemCode ?? 'No IMPA code';
  const quantityText = formatWithUnit(line.quantity, line.unitSnapshot);
  const detailsText = describeLineDetails(line, stock => formatWithUnit(stock, line.unitSnapshot));

  const answers = listReplacementAnswers(item, replacement => {
    if (!areUnitsEqual(replacement.unit, line.unitSnapshot)) {
      return navigation.navigate('ReplacementQuantity', { line, replacement });
    }
    const message = replaceItem(line, replacement, line.quantity);
    if (message) showSnackbar({ text: message });
  });

  return (
    <AnswerRow answers={answers}>
      <SwipeToDelete rowKey={lineId} onDelete={() => deleteLines([line])}>
        <RowFrame
          aria-label={joinLabelParts([
            line.nameSnapshot,
            codeText,
            quantityText,
            ...listItemNotes(item),
            detailsText,
            warningText,
            remarkBadge?.label,
          ])}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={event =>
            event.nativeEvent.actionName === 'delete' && deleteLines([line])
          }
          onPress={() => navigation.navigate('LineEditor', { lineId })}
        >
          <View style={!isLargeText && styles.columns}>
            <AppText variant="subhead" style={!isLargeText && styles.name}>
              <AppText variant="code" color="secondaryText">
                {codeText}
              </AppText>
              {'  '}
              <AppText variant="subhead">{line.nameSnapshot}</AppText>
            </AppText>
            <AppText variant="strong" color="primary" style={!isLargeText && styles.quantity}>
              {quantityText}
            </AppText>
          </View>
          <ItemNotes item={item} />
          {detailsText !== '' && (
            <AppText variant="footnote" color="secondaryText">
              {detailsText}
            </AppText>
          )}
          {warningText && <Badge tone="warning" label={warningText} />}
          {remarkBadge && <Badge {...remarkBadge} />}
        </RowFrame>
      </SwipeToDelete>
    </AnswerRow>
  );
});

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
  quantity: { maxWidth: '40%', textAlign: 'right' },
});
