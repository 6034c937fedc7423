import { current } from '@reduxjs/toolkit';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NIL as NIL_UUID } from 'uuid';

import type { HistoryEntry } from '@forepeak/domain/requisition/history';
import { editRequisition, type RequisitionChanges } from '@forepeak/domain/requisition/orders';
import { createRequisition } from '@forepeak/domain/requisition/requisition';
import type { Requisition } from '@forepeak/domain/requisition/schema';
import type { RequisitionSummary } from '@forepeak/domain/requisition/summary';

/** Why the cart is not the requisition that was active when the app last ran. */
export type CartNotice = 'unreadable' | 'reverted';

/** The merged history of the exports that `exportKeys` name. */
export interface HistoryCache {
  exportKeys: string[];
  entries: HistoryEntry[];
}

interface RequisitionsState {
  /** The active requisition. The others stay in storage until they are opened. */
  cart: Requisition;
  /** The most recently active first. */
  otherIds: string[];
  /** Summaries for some or all of `otherIds`. */
  index: RequisitionSummary[];
  /** Null until a screen needs the history. */
  historyCache: HistoryCache | null;
  /** The requisition whose deliveries were last opened. Read it with `selectRequisitionById`. */
  viewedRequisition: Requisition | null;
  cartNotice: CartNotice | null;
}

/** `persistedCart` replaces this before anything is rendered. */
const initialState: RequisitionsState = {
  cart: createRequisition(NIL_UUID, {}, new Date(0).toISOString()),
  otherIds: [],
  index: [],
  historyCache: null,
  viewedRequisition: null,
  cartNotice: null,
};

export function listUnindexedIds({ otherIds, index }: RequisitionsState): string[] {
  const indexedIds = new Set(index.map(({ id }) => id));
  return otherIds.filter(id => !indexedIds.has(id));
}

export const requisitionsSlice = createSlice({
  name: 'requisitions',
  initialState,
  reducers: {
    restoreCart(state, { payload }: PayloadAction<Pick<RequisitionsState, 'cart' | 'otherIds'>>) {
      const otherIds = new Set(payload.otherIds);
      const index = current(state).index.filter(({ id }) => otherIds.has(id));
      Object.assign(state, payload);
      if (index.length < state.index.length) state.index = index;
    },
    changeCart: {
      prepare: (changes: RequisitionChanges) => ({
        payload: { changes, updatedAt: new Date().toISOString() },
      }),
      reducer(
        state,
        { payload }: PayloadAction<{ changes: RequisitionChanges; updatedAt: string }>,
      ) {
        state.cart = editRequisition(current(state.cart), payload.changes, payload.updatedAt);
      },
    },
    setLineOrder(state, action: PayloadAction<Requisition['lineOrder']>) {
      state.cart.lineOrder = action.payload;
    },
    /** The caller stores a requisition that is not the cart. */
    replaceRequisition(state, { payload: requisition }: PayloadAction<Requisition>) {
      const { id } = requisition;
      if (state.cart.id === id) state.cart = requisition;
      if (state.viewedRequisition?.id === id) state.viewedRequisition = requisition;
      const summaryIndex = current(state.index).findIndex(summary => summary.id === id);
      if (summaryIndex >= 0) state.index.splice(summaryIndex, 1);
    },
    setViewedRequisition(state, action: PayloadAction<Requisition>) {
      state.viewedRequisition = action.payload;
    },
    addOtherRequisition(state, action: PayloadAction<string>) {
      state.otherIds.push(action.payload);
    },
    activateRequisition(state, { payload: requisition }: PayloadAction<Requisition>) {
      const allIds = [state.cart.id, ...state.otherIds];
      state.otherIds = allIds.filter(id => id !== requisition.id);
      state.index = state.index.filter(({ id }) => id !== requisition.id);
      if (state.viewedRequisition?.id === state.cart.id) state.viewedRequisition = state.cart;
      state.cart = requisition;
      state.cartNotice = null;
    },
    removeOtherRequisition(state, { payload: removedId }: PayloadAction<string>) {
      state.otherIds = state.otherIds.filter(id => id !== removedId);
      state.index = state.index.filter(({ id }) => id !== removedId);
    },
    setCartNotice(state, action: PayloadAction<CartNotice | null>) {
      state.cartNotice = action.payload;
    },
    restoreIndex(state, action: PayloadAction<RequisitionSummary[]>) {
      state.index = action.payload;
    },
    /** Skips a requisition that was opened, deleted or indexed while its summary was read. */
    addToIndex(state, { payload: summaries }: PayloadAction<RequisitionSummary[]>) {
      const missingIds = new Set(listUnindexedIds(current(state)));
      state.index.push(...summaries.filter(({ id }) => missingIds.has(id)));
    },
    setHistoryCache(state, action: PayloadAction<HistoryCache>) {
      state.historyCache = action.payload;
    },
  },
});

export const {
  activateRequisition,
  addOtherRequisition,
  addToIndex,
  changeCart,
  removeOtherRequisition,
  replaceRequisition,
  restoreCart,
  restoreIndex,
  setCartNotice,
  setHistoryCache,
  setLineOrder,
  setViewedRequisition,
} = requisitionsSlice.actions;
