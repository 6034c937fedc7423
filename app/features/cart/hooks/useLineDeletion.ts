import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useAppDispatch } from '@app/store/hooks';

import { deleteCartLine } from '../lineThunks';
import { describeLineRuleError } from '../messages';

interface LineDeletion {
  /** Deletes at once and offers Undo. */
  deleteLine: (lineId: string) => void;
  /** For a quantity of 0. Resolves to whether the user confirmed. */
  confirmAndDeleteLine: (lineId: string) => Promise<boolean>;
}

export function useLineDeletion(): LineDeletion {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { requestConfirmation } = useActionSheets();

  function deleteLine(lineId: string): void {
    const restoreDeletedLine = dispatch(deleteCartLine(lineId));

    function undoDeletion(): void {
      const error = dispatch(restoreDeletedLine);
      if (error) showSnackbar({ text: describeLineRuleError(error) });
    }

    showSnackbar({ text: 'Line deleted', action: { label: 'Undo', onPress: undoDeletion } });
  }

  async function confirmAndDeleteLine(lineId: string): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this line?',
      message: 'A quantity of 0 removes the line from the cart.',
      confirmLabel: 'Remove line',
    });
    if (isConfirmed) deleteLine(lineId);
    return isConfirmed;
  }

  return { deleteLine, confirmAndDeleteLine };
}
