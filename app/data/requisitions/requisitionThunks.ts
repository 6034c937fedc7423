import { shallowEqual } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import { addLines, getLineWarning, listItemCodes } from '@forepeak/domain/requisition/lines';
import { createRepeatOrder } from '@forepeak/domain/requisition/requisition';
import {
  applyDefaultVessel,
  createRequisition,
  EMPTY_HEADER,
  type RequisitionDraft,
} from '@forepeak/domain/requisition/requisition';
import type { Requisition, RequisitionHeader } from '@forepeak/domain/requisition/schema';

import { loadItemLookup } from '@app/data/catalogue/queries';
import { selectSettings } from '@app/data/preferences/settings';
import { LoggableError } from '@app/log/describeError';
import { catchAndLog } from '@app/log/errorLog';
import type { AppThunk, RootState } from '@app/store/types';

import { createCartLines } from './lineThunks';
import { completeIndex } from './requisitionIndex';
import { getRequisitionEntry, loadRequisition } from './requisitionStorage';
import { selectCart, selectHeader, selectOtherSummaries } from './selectors';
import { removeFromIndex } from './slice';
import {
  activateRequisition,
  changeCart,
  type ExportStatus,
  removeOtherRequisition,
  setExportStatus,
} from './slice';

export function createEmptyRequisition(
  state: RootState,
  header: Partial<RequisitionHeader> = {},
): Requisition {
  const filledHeader = applyDefaultVessel({ ...EMPTY_HEADER, ...header }, selectSettings(state));
  return createRequisition(createUuid(), filledHeader, new Date().toISOString());
}

/**
 * Makes a new requisition the cart. One with lines replaces a cart that was never used. Throws
 * `LineRuleError` if the draft's lines break a rule.
 */
export function startRequisition({ header, lines }: RequisitionDraft): AppThunk {
  return (dispatch, getState) => {
    const cart = selectCart(getState());
    const isCartUnused =
      cart.lines.length === 0 &&
      shallowEqual(cart.header, createEmptyRequisition(getState()).header);
    const requisition = createEmptyRequisition(getState(), header);
    const id = isCartUnused && lines.length > 0 ? cart.id : requisition.id;
    dispatch(
      activateRequisition({ ...requisition, id, lines: addLines([], createCartLines(lines)) }),
    );
  };
}

/** Starts a copy of a requisition. Returns the number of lines whose item has changed or gone. */
export function repeatRequisition(id: string, catalogueDb: CatalogueDb): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { persistence }) => {
    const requisition = await loadRequisition(persistence, id);
    if (!requisition) throw new LoggableError(`requisition ${id} is missing or invalid`);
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

/** If `id` is the cart, the most recently changed other requisition, or a new one, replaces it. */
export function deleteRequisition(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    if (selectCart(getState()).id === id) {
      await dispatch(completeIndex());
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
  function getExportStatus(requisition: Requisition): ExportStatus {
    return {
      exportedAt,
      isChangedSinceExport: requisition.updatedAt !== exportedRequisition.updatedAt,
    };
  }

  return async (dispatch, getState, { persistence }) => {
    const { id } = exportedRequisition;
    const isCart = (): boolean => selectCart(getState()).id === id;
    const storedRequisition = isCart()
      ? null
      : await catchAndLog('recordExport', loadRequisition(persistence, id));

    if (isCart()) {
      dispatch(setExportStatus(getExportStatus(selectCart(getState()))));
    } else if (storedRequisition) {
      dispatch(removeFromIndex(id));
      persistence.enqueueWrite(getRequisitionEntry(id), {
        ...storedRequisition,
        ...getExportStatus(storedRequisition),
      });
    }
  };
}
