import { formatCount } from '@forepeak/domain/counts';
import type { RequisitionSummary } from '@forepeak/domain/requisition/summary';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useCatalogueDb } from '@app/data/catalogue/hooks';
import {
  deleteRequisition,
  openRequisition,
  repeatRequisition,
  startRequisition,
} from '@app/data/requisitions/requisitionThunks';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { logError } from '@app/log/errorLog';
import { useAppDispatch } from '@app/store/hooks';
import { getRequisitionName } from '@app/text/requisitionName';

interface RequisitionCommands {
  startEmptyRequisition: () => void;
  switchToRequisition: (requisition: RequisitionSummary) => void;
  showRequisitionMenu: (requisition: RequisitionSummary) => void;
}

/** The actions of the Requisitions screen. Those that change the cart go back to it. */
export function useRequisitionCommands(): RequisitionCommands {
  const dispatch = useAppDispatch();
  const { guardTap } = useTapGuard();
  const catalogueDb = useCatalogueDb();
  const closeScreen = useCloseScreen();
  const showSnackbar = useSnackbar();
  const { showMenu, requestConfirmation } = useActionSheets();

  function returnToCart(text: string): void {
    showSnackbar({ text });
    closeScreen();
  }

  function startEmptyRequisition(): void {
    dispatch(startRequisition({ header: {}, lines: [] }));
    returnToCart('New requisition started');
  }

  async function switchToRequisition({ id, header }: RequisitionSummary): Promise<void> {
    if (await dispatch(openRequisition(id))) returnToCart(`Opened ${getRequisitionName(header)}`);
    else showSnackbar({ text: 'This requisition could not be read. Try again.' });
  }

  async function repeatOrder({ id }: RequisitionSummary): Promise<void> {
    try {
      const warningCount = await dispatch(repeatRequisition(id, catalogueDb));
      returnToCart(
        warningCount === 0
          ? 'Copied to a new requisition'
          : `Copied. The catalogue has changed for ${formatCount(warningCount, 'line')}.`,
      );
    } catch (error) {
      logError('repeatRequisition', error);
      showSnackbar({ text: 'The requisition could not be copied. Try again.' });
    }
  }

  async function confirmAndDelete({ id, header, lineCount }: RequisitionSummary): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${getRequisitionName(header)}?`,
      message: `It has ${formatCount(lineCount, 'line')}. This cannot be undone. Exported files are kept.`,
      confirmLabel: 'Delete requisition',
    });
    if (!isConfirmed) return;
    await dispatch(deleteRequisition(id));
    showSnackbar({ text: 'Requisition deleted' });
  }

  function showRequisitionMenu(requisition: RequisitionSummary): void {
    showMenu({
      title: getRequisitionName(requisition.header),
      options: [
        { label: 'Order again', onSelect: () => repeatOrder(requisition) },
        { label: 'Delete', isDestructive: true, onSelect: () => confirmAndDelete(requisition) },
      ],
    });
  }

  return {
    startEmptyRequisition: () => guardTap(startEmptyRequisition),
    switchToRequisition: requisition => guardTap(() => switchToRequisition(requisition)),
    showRequisitionMenu,
  };
}
