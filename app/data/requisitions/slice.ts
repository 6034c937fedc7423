import { current } from '@reduxjs/toolkit';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NIL as NIL_UUID } from 'uuid';

import { createRequisition, getReusableFields } from '@forepeak/domain/requisition/requisition';
import type { Requisition } from '@forepeak/domain/requisition/schema';
import type { RequisitionSummary } from '@forepeak/domain/requisition/summary';

/** Why the cart is not the requisition that was active when the app last ran. */
export type CartNotice = 'unreadable' | 'reverted';

interface RequisitionsState {
  /** The active requisition. The others stay in storage until they are opened. */
  cart: Requisition;
  /** The most recently active first. */
  otherIds: string[];
  /** Summaries for some or all of `otherIds`. */
  index: RequisitionSummary[];
  cartNotice: CartNotice | null;
}

type CartChanges = Partial<Pick<Requisition, 'header' | 'lines'>>;

export type ExportStatus = Pick<Requisition, 'exportedAt' | 'isChangedSinceExport'>;

/** `persistedCart` replaces this before anything is rendered. */
const initialState: RequisitionsState = {
  cart: createRequisition(NIL_UUID, {}, new Date(0).toISOString()),
  otherIds: [],
  index: [],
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
      prepare: (changes: CartChanges) => ({
        payload: { ...changes, updatedAt: new Date().toISOString() },
      }),
      reducer(state, action: PayloadAction<CartChanges>) {
        Object.assign(state.cart, action.payload);
        state.cart.isChangedSinceExport = state.cart.exportedAt !== null;
      },
    },
    /** An approval, a priority and delivery details belong to the lines, and go with them. */
    clearCart: {
      prepare: () => ({ payload: new Date().toISOString() }),
      reducer(state, { payload: updatedAt }: PayloadAction<string>) {
        const { id, header } = state.cart;
        state.cart = createRequisition(
          id,
          { ...getReusableFields(header), reference: header.reference },
          updatedAt,
        );
      },
    },
    setLineOrder(state, action: PayloadAction<Requisition['lineOrder']>) {
      state.cart.lineOrder = action.payload;
    },
    setExportStatus(state, action: PayloadAction<ExportStatus>) {
      Object.assign(state.cart, action.payload);
    },
    activateRequisition(state, { payload: requisition }: PayloadAction<Requisition>) {
      const allIds = [state.cart.id, ...state.otherIds];
      state.otherIds = allIds.filter(id => id !== requisition.id);
      state.index = state.index.filter(({ id }) => id !== requisition.id);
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
    removeFromIndex(state, { payload: removedId }: PayloadAction<string>) {
      state.index = state.index.filter(({ id }) => id !== removedId);
    },
  },
});

export const {
  activateRequisition,
  addToIndex,
  changeCart,
  clearCart,
  removeFromIndex,
  removeOtherRequisition,
  restoreCart,
  restoreIndex,
  setCartNotice,
  setExportStatus,
  setLineOrder,
} = requisitionsSlice.actions;
