import { formatCount } from '@forepeak/domain/counts';
import type { CartLine } from '@forepeak/domain/requisition/schema';

import { useActionSheets } from '@app/components/ActionSheet/useActionSheets';
import { type SnackbarMessage, useSnackbar } from '@app/components/Snackbar/Snackbar';
import {
  deleteCartLines,
  type DeletedLine,
  restoreCartLines,
} from '@app/data/requisitions/lineThunks';
import { useAppDispatch } from '@app/store/hooks';

import { describeLineRuleError } from '../messages';

interface LineDeletion {
  /** Deletes at once. Undo restores every line deleted since the message appeared. */
  deleteLines: (lines: CartLine[]) => void;
  /** For a quantity of 0. Resolves to whether the user confirmed. */
  confirmAndDeleteLine: (line: CartLine) => Promise<boolean>;
}

interface DeletionMessage extends SnackbarMessage {
  deletedLines?: DeletedLine[];
}

export function useLineDeletion(): LineDeletion {
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { requestConfirmation } = useActionSheets();

  function undoDeletion(deletedLines: DeletedLine[]): void {
    const error = dispatch(restoreCartLines(deletedLines));
    if (error) showSnackbar({ text: describeLineRuleError(error) });
  }

  function deleteLines(lines: CartLine[]): void {
    const newDeletedLines = dispatch(deleteCartLines(lines.map(line => line.id)));
    const [firstDeletion] = newDeletedLines;
    if (!firstDeletion) return;

    showSnackbar((shownMessage: DeletionMessage | null): DeletionMessage => {
      const deletedLines = [...(shownMessage?.deletedLines ?? []), ...newDeletedLines].filter(
        ({ requisitionId }) => requisitionId === firstDeletion.requisitionId,
      );
      return {
        text:
          deletedLines.length === 1
            ? `Deleted: ${firstDeletion.line.nameSnapshot}`
            : `Deleted ${formatCount(deletedLines.length, 'line')}`,
        action: { label: 'Undo', onPress: () => undoDeletion(deletedLines) },
        deletedLines,
      };
    });
  }

  async function confirmAndDeleteLine(line: CartLine): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this line?',
      message: 'A quantity of 0 removes the line from the cart.',
      confirmLabel: 'Remove line',
    });
    if (isConfirmed) deleteLines([line]);
    return isConfirmed;
  }

  return { deleteLines, confirmAndDeleteLine };
}
