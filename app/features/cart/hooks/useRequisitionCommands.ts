import { useNavigation } from '@react-navigation/native';

import { formatCount } from '@forepeak/domain/counts';
import type { RequisitionSummary } from '@forepeak/domain/requisition/summary';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import {
  deleteRequisition,
  openRequisition,
  startEmptyRequisition,
} from '@app/data/requisitions/requisitionThunks';
import { useTapGuard } from '@app/hooks/useTapGuard';
import { logError } from '@app/log/errorLog';
import type { TabNavigation } from '@app/navigation/types';
import { useAppDispatch } from '@app/store/hooks';
import { getRequisitionName } from '@app/text/requisitionName';

import { useRepeatOrder } from './useRepeatOrder';

interface RequisitionCommands {
  startNewRequisition: () => void;
  switchToRequisition: (requisition: RequisitionSummary) => void;
  showRequisitionMenu: (requisition: RequisitionSummary) => void;
}

/** The actions of the Requisitions screen. Those that change the cart go back to it. */
export function useRequisitionCommands(): RequisitionCommands {
  const dispatch = useAppDispatch();
  const { guardTap } = useTapGuard();
  const navigation = useNavigation<TabNavigation>();
  const repeatOrder = useRepeatOrder();
  const closeScreen = useCloseScreen();
  const showSnackbar = useSnackbar();
  const { showMenu, requestConfirmation } = useActionSheets();

  function returnToCart(text: string): void {
    showSnackbar({ text });
    closeScreen();
  }

  function startNewRequisition(): void {
    dispatch(startEmptyRequisition());
    returnToCart('New requisition started');
  }

  async function switchToRequisition({ id, header }: RequisitionSummary): Promise<void> {
    if (await dispatch(openRequisition(id))) returnToCart(`Opened ${getRequisitionName(header)}`);
    else showSnackbar({ text: 'This requisition could not be read. Try again.' });
  }

  async function confirmAndDelete({
    id,
    header,
    lineCount,
    status,
  }: RequisitionSummary): Promise<void> {
    const historyNote = status === 'draft' ? '' : ' Its deliveries and order history go with it.';
    const isConfirmed = await requestConfirmation({
      title: `Delete ${getRequisitionName(header)}?`,
      message: `It has ${formatCount(lineCount, 'line')}.${historyNote} This cannot be undone. Exported files are kept.`,
      confirmLabel: 'Delete requisition',
    });
    if (!isConfirmed) return;
    try {
      await dispatch(deleteRequisition(id));
      showSnackbar({ text: 'Requisition deleted' });
    } catch (error) {
      logError('deleteRequisition', error);
      showSnackbar({ text: 'The requisition could not be deleted. Try again.' });
    }
  }

  function showRequisitionMenu(requisition: RequisitionSummary): void {
    const receiveOption = {
      label: 'Receive stores',
      onSelect: () => navigation.navigate('Delivery', { requisitionId: requisition.id }),
    };
    showMenu({
      title: getRequisitionName(requisition.header),
      options: [
        ...(requisition.status === 'draft' ? [] : [receiveOption]),
        { label: 'Order again', onSelect: () => repeatOrder(requisition.id, closeScreen) },
        { label: 'Delete', isDestructive: true, onSelect: () => confirmAndDelete(requisition) },
      ],
    });
  }

  return {
    startNewRequisition: () => guardTap(startNewRequisition),
    switchToRequisition: requisition => guardTap(() => switchToRequisition(requisition)),
    showRequisitionMenu,
  };
}
