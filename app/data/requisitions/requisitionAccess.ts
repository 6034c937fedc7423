import type { Requisition } from '@forepeak/domain/requisition/schema';

import { LoggableError } from '@app/log/describeError';
import type { AppThunk } from '@app/store/types';

import { getRequisitionEntry, loadRequisition } from './requisitionStorage';
import { selectOtherRequisitionIds, selectRequisitionById } from './selectors';
import { replaceRequisition, setViewedRequisition } from './slice';

// These thunks read and change any requisition without making it the cart.

/** Rejects if the requisition is missing or cannot be read. */
export function readRequisition(id: string): AppThunk<Promise<Requisition>> {
  return async (_dispatch, getState, { persistence }) => {
    const requisition =
      selectRequisitionById(getState(), id) ?? (await loadRequisition(persistence, id));
    if (!requisition) throw new LoggableError(`requisition ${id} is missing or invalid`);
    return requisition;
  };
}

/** Loads a requisition for `selectRequisitionById`. */
export function viewRequisition(id: string): AppThunk<Promise<Requisition>> {
  return async dispatch => {
    const requisition = await dispatch(readRequisition(id));
    dispatch(setViewedRequisition(requisition));
    return requisition;
  };
}

/** Changes and stores a requisition. One that is in the store changes before this returns. */
export function updateRequisition(
  id: string,
  applyChange: (requisition: Requisition) => Requisition,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const findInStore = (): Requisition | null => selectRequisitionById(getState(), id);
    const loadedRequisition = findInStore() ?? (await dispatch(readRequisition(id)));
    // It may have been opened and edited while it was read.
    const requisition = applyChange(findInStore() ?? loadedRequisition);
    dispatch(replaceRequisition(requisition));
    if (selectOtherRequisitionIds(getState()).includes(id)) {
      persistence.enqueueWrite(getRequisitionEntry(id), requisition);
    }
  };
}
