import { formatCount } from '@forepeak/domain/counts';

import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useCatalogueDb } from '@app/data/catalogue/hooks';
import { repeatRequisition } from '@app/data/requisitions/requisitionThunks';
import { logError } from '@app/log/errorLog';
import { useAppDispatch } from '@app/store/hooks';

/** Returns the function that makes a copy of a requisition the cart, and reports the result. */
export function useRepeatOrder(): (id: string, onCopied: () => void) => Promise<void> {
  const dispatch = useAppDispatch();
  const catalogueDb = useCatalogueDb();
  const showSnackbar = useSnackbar();

  return async (id, onCopied) => {
    try {
      const warningCount = await dispatch(repeatRequisition(id, catalogueDb));
      showSnackbar({
        text:
          warningCount === 0
            ? 'Copied to a new requisition'
            : `Copied. The catalogue has changed for ${formatCount(warningCount, 'line')}.`,
      });
      onCopied();
    } catch (error) {
      logError('repeatRequisition', error);
      showSnackbar({ text: 'The requisition could not be copied. Try again.' });
    }
  };
}
