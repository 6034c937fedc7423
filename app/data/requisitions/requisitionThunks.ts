import { v4 as createUuid } from 'uuid';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import { addLines, getLineWarning, listItemCodes } from '@forepeak/domain/requisition/lines';
import { applyExport } from '@forepeak/domain/requisition/orders';
import {
  applyDefaultVessel,
  createRepeatOrder,
  createRequisition,
  EMPTY_HEADER,
  type RequisitionDraft,
} from '@forepeak/domain/requisition/requisition';
import type { Requisition, RequisitionHeader } from '@forepeak/domain/requisition/schema';
import { getOriginalId, recordDeletedReorder } from '@forepeak/domain/requisition/shortages';

import { loadItemLookup } from '@app/data/catalogue/queries';
import { selectHasFailedWrites } from '@app/data/persistence/slice';
import { flushWrites } from '@app/data/persistence/thunks';
import { selectSettings } from '@app/data/preferences/settings';
import { LoggableError } from '@app/log/describeError';
import { catchAndLog } from '@app/log/errorLog';
import type { AppThunk, RootState } from '@app/store/types';

import { createCartLines } from './lineThunks';
import { readRequisition, updateRequisition } from './requisitionAccess';
import { completeIndex } from './requisitionIndex';
import { getRequisitionEntry, loadRequisition } from './requisitionStorage';
import { selectAllSummaries, selectCart, selectHeader, selectOtherSummaries } from './selectors';
import { activateRequisition, changeCart, removeOtherRequisition } from './slice';

export function createEmptyRequisition(
  state: RootState,
  header: Partial<RequisitionHeader> = {},
): Requisition {
  const filledHeader = applyDefaultVessel({ ...EMPTY_HEADER, ...header }, selectSettings(state));
  return createRequisition(createUuid(), filledHeader, new Date().toISOString());
}

/** Makes `requisition` the cart. It replaces an unused one, unless that names another vessel. */
export function activateNewRequisition(requisition: Requisition): AppThunk {
  return (dispatch, getState) => {
    const replaceableHeaders = [
      EMPTY_HEADER,
      createEmptyRequisition(getState()).header,
      requisition.header,
    ];
    const unusedSummary = selectAllSummaries(getState()).find(
      ({ isUnused, header }) =>
        isUnused &&
        replaceableHeaders.some(
          ({ vesselName, imoNumber }) =>
            vesselName === header.vesselName && imoNumber === header.imoNumber,
        ),
    );
    dispatch(activateRequisition({ ...requisition, id: unusedSummary?.id ?? requisition.id }));
  };
}

/** Makes a new requisition the cart. Throws `LineRuleError` if the draft's lines break a rule. */
export function startRequisition({ header, lines }: RequisitionDraft): AppThunk {
  return (dispatch, getState) => {
    const requisition = createEmptyRequisition(getState(), header);
    dispatch(
      activateNewRequisition({ ...requisition, lines: addLines([], createCartLines(lines)) }),
    );
  };
}

/** Starts a requisition for the default vessel or, without one, for the vessel last used. */
export function startEmptyRequisition(): AppThunk {
  return (dispatch, getState) => {
    const lastSummary = selectSettings(getState()).defaultVesselName
      ? undefined
      : selectAllSummaries(getState()).find(({ header }) => header.vesselName !== '');
    const { vesselName, imoNumber } = lastSummary?.header ?? EMPTY_HEADER;
    dispatch(startRequisition({ header: { vesselName, imoNumber }, lines: [] }));
  };
}

/** Starts a copy of a requisition. Returns the number of lines whose item has changed or gone. */
export function repeatRequisition(id: string, catalogueDb: CatalogueDb): AppThunk<Promise<number>> {
  return async dispatch => {
    const requisition = await dispatch(readRequisition(id));
    const itemLookup = await loadItemLookup(catalogueDb, listItemCodes(requisition.lines));
    const draft = createRepeatOrder(requisition, itemLookup);
    dispatch(startRequisition(draft));
    return draft.lines.filter(line => getLineWarning(line, itemLookup)).length;
  };
}

/** Makes a stored requisition the cart, and returns whether it could be read. */
export function openRequisition(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistence }) => {
    const requisition = await catchAndLog('loadRequisition', loadRequisition(persistence, id));
    if (selectCart(getState()).id === id) return true;
    if (requisition) dispatch(activateRequisition(requisition));
    return Boolean(requisition);
  };
}

/** If `id` is an exported reorder, its source remembers that those shortages were ordered. */
function preserveReorder(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const summaries = selectAllSummaries(getState());
    const summary = summaries.find(candidate => candidate.id === id);
    if (!summary?.shortageSourceId || summary.status === 'draft') return;

    const reorder = await dispatch(readRequisition(id));
    const sources = summaries.filter(source => getOriginalId(source) === summary.shortageSourceId);
    for (const { id: sourceId } of sources) {
      await dispatch(updateRequisition(sourceId, source => recordDeletedReorder(source, reorder)));
    }
    await dispatch(flushWrites());
    if (selectHasFailedWrites(getState()))
      throw new LoggableError(`the source of reorder ${id} is not stored`);
  };
}

/** If `id` is the cart, the most recently changed other requisition, or a new one, replaces it. */
export function deleteRequisition(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    await dispatch(completeIndex());
    await dispatch(preserveReorder(id));
    if (selectCart(getState()).id === id) {
      const [nextSummary] = selectOtherSummaries(getState());
      const isOpened = nextSummary && (await dispatch(openRequisition(nextSummary.id)));
      if (!isOpened) dispatch(activateRequisition(createEmptyRequisition(getState())));
    }
    dispatch(removeOtherRequisition(id));
    persistence.enqueueRemoval(getRequisitionEntry(id).key);
  };
}

export function fillDefaultVessel(): AppThunk {
  return (dispatch, getState) => {
    const header = selectHeader(getState());
    const filledHeader = applyDefaultVessel(header, selectSettings(getState()));
    if (filledHeader !== header) dispatch(changeCart({ header: filledHeader }));
  };
}

/** Building the workbook takes seconds, in which the user can edit the cart or open another. */
export function recordExport(
  exportedRequisition: Requisition,
  exportedAt: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(completeIndex());
    const lastSequence = Math.max(
      ...selectAllSummaries(getState()).map(summary => summary.exportSequence),
    );
    await dispatch(
      updateRequisition(exportedRequisition.id, requisition =>
        applyExport(requisition, { exportedRequisition, exportedAt, lastSequence }),
      ),
    );
  };
}
