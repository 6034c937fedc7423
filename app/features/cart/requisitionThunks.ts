import { shallowEqual } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import { addLines } from '@forepeak/domain/requisition/lines';
import {
  applyDefaultVessel,
  createRequisition,
  EMPTY_HEADER,
  type RequisitionDraft,
} from '@forepeak/domain/requisition/requisition';
import type { Requisition, RequisitionHeader } from '@forepeak/domain/requisition/schema';

import { selectSettings } from '@app/features/settings/slice';
import type { AppThunk, RootState } from '@app/store/types';

import { createCartLines } from './lineThunks';
import { getRequisitionEntry, loadRequisition } from './requisitionStorage';
import { selectCart, selectHeader, selectOtherRequisitionIds } from './selectors';
import {
  activateRequisition,
  changeCart,
  type ExportStatus,
  removeOtherRequisition,
  setExportStatus,
} from './slice';

interface OtherRequisitions {
  /** The most recently changed first. */
  requisitions: Requisition[];
  unreadableCount: number;
}

export function createEmptyRequisition(
  state: RootState,
  header: Partial<RequisitionHeader> = {},
): Requisition {
  const filledHeader = applyDefaultVessel({ ...EMPTY_HEADER, ...header }, selectSettings(state));
  return createRequisition(createUuid(), filledHeader, new Date().toISOString());
}

function removeRequisition(id: string): AppThunk {
  return (dispatch, _getState, { persistence }) => {
    dispatch(removeOtherRequisition(id));
    persistence.enqueueRemoval(getRequisitionEntry(id).key);
  };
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
    dispatch(activateRequisition({ ...requisition, lines: addLines([], createCartLines(lines)) }));
    if (isCartUnused && lines.length > 0) dispatch(removeRequisition(cart.id));
  };
}

export function loadOtherRequisitions(ids: string[]): AppThunk<Promise<OtherRequisitions>> {
  return async (_dispatch, _getState, { persistence }) => {
    const results = await Promise.all(ids.map(id => loadRequisition(persistence, id)));
    const requisitions = results.filter(requisition => requisition !== null);
    requisitions.sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    );
    return { requisitions, unreadableCount: results.length - requisitions.length };
  };
}

/** Makes a stored requisition the cart, and returns whether it could be read. */
export function openRequisition(id: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { persistence }) => {
    const requisition = await loadRequisition(persistence, id);
    if (selectCart(getState()).id === id) return true;
    if (requisition) dispatch(activateRequisition(requisition));
    return requisition !== null;
  };
}

/** If `id` is the cart, the most recently changed other requisition, or a new one, replaces it. */
export function deleteRequisition(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectCart(getState()).id === id) {
      const { requisitions } = await dispatch(
        loadOtherRequisitions(selectOtherRequisitionIds(getState())),
      );
      dispatch(activateRequisition(requisitions[0] ?? createEmptyRequisition(getState())));
    }
    dispatch(removeRequisition(id));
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
    const storedRequisition = isCart() ? null : await loadRequisition(persistence, id);

    if (isCart()) {
      dispatch(setExportStatus(getExportStatus(selectCart(getState()))));
    } else if (storedRequisition) {
      persistence.enqueueWrite(getRequisitionEntry(id), {
        ...storedRequisition,
        ...getExportStatus(storedRequisition),
      });
    }
  };
}
