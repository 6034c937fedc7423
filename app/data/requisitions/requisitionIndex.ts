import { z } from 'zod';

import {
  type RequisitionSummary,
  requisitionSummarySchema,
  summarizeRequisition,
} from '@forepeak/domain/requisition/summary';

import { createPersistedState } from '@app/data/persistence/persistedState';
import { catchAndLog } from '@app/log/errorLog';
import type { AppThunk } from '@app/store/types';

import { loadRequisition } from './requisitionStorage';
import { selectIndex, selectRequisitionById } from './selectors';
import { addToIndex, listUnindexedIds, restoreIndex } from './slice';

/*
 * The index caches a summary of each requisition other than the cart. An entry is removed before
 * its requisition changes, and `completeIndex` restores it, so a kill leaves no stale entry.
 */
export const persistedRequisitionIndex = createPersistedState({
  entry: {
    key: 'requisitionIndex',
    formatVersion: 2,
    schema: z.array(requisitionSummarySchema),
    migrations: { 1: () => [] },
  },
  selectValue: selectIndex,
  restoreValue: restoreIndex,
});

/** Reads the requisitions that the index lacks, one at a time. Returns how many are unreadable. */
export function completeIndex(): AppThunk<Promise<number>> {
  return async (dispatch, getState, { persistence }) => {
    const summaries: RequisitionSummary[] = [];
    const missingIds = listUnindexedIds(getState().requisitions);
    for (const id of missingIds) {
      const requisition = await catchAndLog('loadRequisition', loadRequisition(persistence, id));
      if (requisition) summaries.push(summarizeRequisition(requisition));
    }
    // The viewed requisition may have changed since it was read.
    const currentSummaries = summaries.map(summary => {
      const requisition = selectRequisitionById(getState(), summary.id);
      return requisition ? summarizeRequisition(requisition) : summary;
    });
    dispatch(addToIndex(currentSummaries));
    return missingIds.length - summaries.length;
  };
}
