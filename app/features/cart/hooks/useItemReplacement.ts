import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import type { CartLine } from '@forepeak/domain/requisition/schema';

import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { applyUndoableChange, replaceCartItem } from '@app/data/requisitions/lineThunks';
import { useAppDispatch } from '@app/store/hooks';

import { describeLineRuleError } from '../messages';

/** Returns the function that gives a line its item's replacement. That returns any error message. */
export function useItemReplacement(): (
  line: CartLine,
  replacement: ItemSummary,
  quantity: number,
) => string | null {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return (line, replacement, quantity) => {
    const { error, undoChange } = dispatch(
      applyUndoableChange(replaceCartItem(line.id, replacement, quantity)),
    );
    if (error) return describeLineRuleError(error);
    showSnackbar({
      text: `${line.itemCode} replaced by ${replacement.code}`,
      action: { label: 'Undo', onPress: () => dispatch(undoChange) },
    });
    return null;
  };
}
