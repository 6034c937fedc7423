import { useNavigation } from '@react-navigation/native';

import { formatCount } from '@forepeak/domain/counts';
import { getLineWarning, listItemCodes } from '@forepeak/domain/requisition/lines';
import { createRepeatOrder } from '@forepeak/domain/requisition/requisition';
import type { Requisition } from '@forepeak/domain/requisition/schema';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useCatalogueDb } from '@app/features/catalogue/CatalogueDbContext';
import { loadItemLookup } from '@app/features/catalogue/queries';
import { useAppDispatch } from '@app/store/hooks';

import { getRequisitionName } from '../messages';
import { deleteRequisition, openRequisition, startRequisition } from '../requisitionThunks';

interface RequisitionCommands {
  startEmptyRequisition: () => void;
  switchToRequisition: (requisition: Requisition) => Promise<void>;
  showRequisitionMenu: (requisition: Requisition) => void;
}

/** The actions of the Requisitions screen. Those that change the cart go back to it. */
export function useRequisitionCommands(): RequisitionCommands {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const catalogueDb = useCatalogueDb();
  const closeScreen = useCloseScreen();
  const showSnackbar = useSnackbar();
  const { showMenu, requestConfirmation } = useActionSheets();

  function returnToCart(text: string): void {
    showSnackbar({ text });
    closeScreen();
  }

  function startEmptyRequisition(): void {
    if (!navigation.isFocused()) return;
    dispatch(startRequisition({ header: {}, lines: [] }));
    returnToCart('New requisition started');
  }

  async function switchToRequisition({ id, header }: Requisition): Promise<void> {
    if (await dispatch(openRequisition(id))) returnToCart(`Opened ${getRequisitionName(header)}`);
    else showSnackbar({ text: 'This requisition could not be read. Try again.' });
  }

  async function repeatOrder(requisition: Requisition): Promise<void> {
    try {
      const itemLookup = await loadItemLookup(catalogueDb, listItemCodes(requisition.lines));
      const draft = createRepeatOrder(requisition, itemLookup);
      const warningCount = draft.lines.filter(line => getLineWarning(line, itemLookup)).length;
      dispatch(startRequisition(draft));
      returnToCart(
        warningCount === 0
          ? 'Copied to a new requisition'
          : `Copied. The catalogue has changed for ${formatCount(warningCount, 'line')}.`,
      );
    } catch {
      showSnackbar({ text: 'The requisition could not be copied. Try again.' });
    }
  }

  async function confirmAndDelete({ id, header, lines }: Requisition): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${getRequisitionName(header)}?`,
      message: `It has ${formatCount(lines.length, 'line')}. This cannot be undone. Exported files are kept.`,
      confirmLabel: 'Delete requisition',
    });
    if (!isConfirmed) return;
    await dispatch(deleteRequisition(id));
    showSnackbar({ text: 'Requisition deleted' });
  }

  function showRequisitionMenu(requisition: Requisition): void {
    showMenu({
      title: getRequisitionName(requisition.header),
      options: [
        { label: 'Order again', onSelect: () => repeatOrder(requisition) },
        { label: 'Delete', isDestructive: true, onSelect: () => confirmAndDelete(requisition) },
      ],
    });
  }

  return { startEmptyRequisition, switchToRequisition, showRequisitionMenu };
}
