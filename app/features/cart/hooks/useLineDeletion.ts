import type { CartLine } from '@forepeak/domain/requisition/schema';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import {
  deleteCartLine,
  type DeletedLine,
  restoreCartLine,
} from '@app/data/requisitions/lineThunks';
import { useAppDispatch } from '@app/store/hooks';

import { describeLineRuleError } from '../messages';

interface LineDeletion {
  /** Deletes at once and offers Undo. */
  deleteLine: (line: CartLine) => void;
  /** For a quantity of 0. Resolves to whether the user confirmed. */
  confirmAndDeleteLine: (line: CartLine) => Promise<boolean>;
}

export function useLineDeletion(): LineDeletion {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { requestConfirmation } = useActionSheets();

  function undoDeletion(deletedLine: DeletedLine): void {
    const error = dispatch(restoreCartLine(deletedLine));
    if (error) showSnackbar({ text: describeLineRuleError(error) });
  }

  function deleteLine(line: CartLine): void {
    const deletedLine = dispatch(deleteCartLine(line.id));
    if (!deletedLine) return;
    showSnackbar({
      text: `Deleted: ${line.nameSnapshot}`,
      action: { label: 'Undo', onPress: () => undoDeletion(deletedLine) },
    });
  }

  async function confirmAndDeleteLine(line: CartLine): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this line?',
      message: 'A quantity of 0 removes the line from the cart.',
      confirmLabel: 'Remove line',
    });
    if (isConfirmed) deleteLine(line);
    return isConfirmed;
  }

  return { deleteLine, confirmAndDeleteLine };
}
