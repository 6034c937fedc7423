import { getReusableFields } from '@forepeak/domain/requisition/requisition';
import type { Requisition } from '@forepeak/domain/requisition/schema';
import { getOriginalId, listShortageLines } from '@forepeak/domain/requisition/shortages';

import type { AppThunk } from '@app/store/types';
import { getRequisitionName } from '@app/text/requisitionName';

import { completeIndex } from './requisitionIndex';
import { loadRequisition } from './requisitionStorage';
import { activateNewRequisition, createEmptyRequisition } from './requisitionThunks';
import { selectAllSummaries } from './selectors';
import { listUnindexedIds } from './slice';

/** Returns the requisitions that order shortages of `source`. Rejects if storage cannot be read. */
export function loadReorders(source: Requisition): AppThunk<Promise<Requisition[]>> {
  const isReorder = ({ shortageSourceId }: Pick<Requisition, 'shortageSourceId'>): boolean =>
    shortageSourceId === getOriginalId(source);

  return async (dispatch, getState, { persistence }) => {
    await dispatch(completeIndex());
    // A requisition that could not be indexed may be a reorder too.
    const ids = [
      ...selectAllSummaries(getState())
        .filter(isReorder)
        .map(({ id }) => id),
      ...listUnindexedIds(getState().requisitions),
    ];
    const requisitions = await Promise.all(ids.map(id => loadRequisition(persistence, id)));
    return requisitions.filter(requisition => requisition !== null).filter(isReorder);
  };
}

/** Starts a requisition with the shortages of `source` that `reorders` do not hold. */
export function reorderShortages(source: Requisition, reorders: Requisition[]): AppThunk {
  return (dispatch, getState) => {
    const reorder = createEmptyRequisition(getState(), {
      ...getReusableFields(source.header),
      note: `Shortages of ${getRequisitionName(source.header)}`,
    });
    const lines = listShortageLines(source, reorders).map(line => ({
      ...line,
      addedAt: reorder.updatedAt,
    }));
    dispatch(
      activateNewRequisition({ ...reorder, lines, shortageSourceId: getOriginalId(source) }),
    );
  };
}
