import { createSelector } from '@reduxjs/toolkit';

import { getItemKey } from '@forepeak/domain/requisition/history';
import { listItemCodes } from '@forepeak/domain/requisition/lines';
import { sortLines } from '@forepeak/domain/requisition/requisition';
import type { CartLine, Requisition, RequisitionHeader } from '@forepeak/domain/requisition/schema';
import {
  compareByChangeTime,
  type RequisitionSummary,
  summarizeRequisition,
} from '@forepeak/domain/requisition/summary';

import type { RootState } from '@app/store/types';
import { getRequisitionName } from '@app/text/requisitionName';

import type { CartNotice } from './slice';

export const selectCart = (state: RootState): Requisition => state.requisitions.cart;
export const selectHeader = (state: RootState): RequisitionHeader => selectCart(state).header;
export const selectLines = (state: RootState): CartLine[] => selectCart(state).lines;
export const selectLineCount = (state: RootState): number => selectLines(state).length;
export const selectLineOrder = (state: RootState): Requisition['lineOrder'] =>
  selectCart(state).lineOrder;
export const selectOtherRequisitionIds = (state: RootState): string[] =>
  state.requisitions.otherIds;
export const selectCartNotice = (state: RootState): CartNotice | null =>
  state.requisitions.cartNotice;
export const selectIndex = (state: RootState): RequisitionSummary[] => state.requisitions.index;

export const selectCartSummary = createSelector([selectCart], summarizeRequisition);
/** The most recently changed first. It is whole once `completeIndex` has resolved. */
export const selectOtherSummaries = createSelector([selectIndex], index =>
  [...index].sort(compareByChangeTime),
);

/** The cart, then the others from the most recently active. It is whole like `selectOtherSummaries`. */
export const selectAllSummaries = createSelector(
  [selectCartSummary, selectOtherRequisitionIds, selectIndex],
  (cartSummary, otherIds, index) => {
    const summariesById = new Map(index.map(summary => [summary.id, summary]));
    return [cartSummary, ...otherIds.flatMap(id => summariesById.get(id) ?? [])];
  },
);

/** Returns the requisition if it is the cart or the one that `viewRequisition` last loaded. */
export function selectRequisitionById(state: RootState, id: string): Requisition | null {
  const { cart, viewedRequisition } = state.requisitions;
  return [cart, viewedRequisition].find(requisition => requisition?.id === id) ?? null;
}

export const selectSortedLines = createSelector([selectLines, selectLineOrder], sortLines);
export const selectItemCodes = createSelector([selectLines], listItemCodes);

const selectLinesById = createSelector(
  [selectLines],
  lines => new Map(lines.map(line => [line.id, line])),
);
export const selectLinesByItemKey = createSelector(
  [selectLines],
  lines => new Map(lines.map(line => [getItemKey(line), line])),
);

export function selectLineById(state: RootState, lineId: string): CartLine | undefined {
  return selectLinesById(state).get(lineId);
}

export function selectLineByCode(state: RootState, itemCode: string): CartLine | undefined {
  return selectLinesByItemKey(state).get(itemCode);
}

/** Returns the cart's name, or null while it is the only requisition. */
export function selectTargetName(state: RootState): string | null {
  return selectOtherRequisitionIds(state).length > 0
    ? getRequisitionName(selectHeader(state))
    : null;
}
