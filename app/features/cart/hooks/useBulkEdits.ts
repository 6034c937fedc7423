import { useNavigation } from '@react-navigation/native';

import { formatCount } from '@forepeak/domain/counts';
import { getReusableFields } from '@forepeak/domain/requisition/requisition';

import { type MenuOption, useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { startRequisition } from '@app/data/requisitions/requisitionThunks';
import { selectCart, selectHeader, selectLineCount } from '@app/data/requisitions/selectors';
import { changeCart } from '@app/data/requisitions/slice';
import type { TabNavigation } from '@app/navigation/types';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { useRepeatOrder } from './useRepeatOrder';

interface BulkEdits {
  clearCart: () => void;
  editQuantities: () => void;
  orderFromHistory: () => void;
}

/** Commands that change many lines. For an exported cart, each first offers a new requisition. */
export function useBulkEdits(): BulkEdits {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<TabNavigation>();
  const { showMenu } = useActionSheets();
  const repeatOrder = useRepeatOrder();
  const cartId = useAppSelector(state => selectCart(state).id);
  const isExported = useAppSelector(state => selectCart(state).exportedAt !== null);
  const header = useAppSelector(selectHeader);
  const lineCount = useAppSelector(selectLineCount);

  const startNextRequisition = (): void =>
    dispatch(startRequisition({ header: getReusableFields(header), lines: [] }));

  function offerNewRequisition(onStart: () => void, editOption: MenuOption): void {
    showMenu({
      title: 'This requisition was exported',
      message: 'For your next order, start a new one. This one then stays in your history.',
      options: [{ label: 'Start a new requisition', onSelect: onStart }, editOption],
    });
  }

  function clearCart(): void {
    const clearOption = {
      label: `Remove ${formatCount(lineCount, 'line')}`,
      isDestructive: true,
      onSelect: () => dispatch(changeCart({ lines: [] })),
    };
    if (isExported) return offerNewRequisition(startNextRequisition, clearOption);
    showMenu({
      title: 'Clear the cart?',
      message: 'Only the lines are removed. To keep them, start a new requisition instead.',
      options: [clearOption],
    });
  }

  function editQuantities(): void {
    const openSheet = (): void => navigation.navigate('CartQuantities');
    if (!isExported) return openSheet();
    offerNewRequisition(() => repeatOrder(cartId, openSheet), {
      label: 'Change this one',
      onSelect: openSheet,
    });
  }

  function orderFromHistory(): void {
    const openSheet = (): void => navigation.navigate('OrderFromHistory');
    if (!isExported) return openSheet();
    offerNewRequisition(
      () => {
        startNextRequisition();
        openSheet();
      },
      { label: 'Add to this one', onSelect: openSheet },
    );
  }

  return { clearCart, editQuantities, orderFromHistory };
}
