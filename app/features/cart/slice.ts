import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NIL as NIL_UUID } from 'uuid';

import { createRequisition, getReusableFields } from '@forepeak/domain/requisition/requisition';
import type { Requisition } from '@forepeak/domain/requisition/schema';

interface CartState {
  /** The active requisition. The others stay in storage until they are opened. */
  requisition: Requisition;
  otherRequisitionIds: string[];
  /** Whether the requisition that was active at the last launch could not be read. */
  hasUnreadableCart: boolean;
}

type CartChanges = Partial<Pick<Requisition, 'header' | 'lines'>>;

export type ExportStatus = Pick<Requisition, 'exportedAt' | 'isChangedSinceExport'>;

/** `persistedCart` replaces this before anything is rendered. */
const initialState: CartState = {
  requisition: createRequisition(NIL_UUID, {}, new Date(0).toISOString()),
  otherRequisitionIds: [],
  hasUnreadableCart: false,
};

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    restoreCart: (_state, action: PayloadAction<CartState>) => action.payload,
    changeCart: {
      prepare: (changes: CartChanges) => ({
        payload: { ...changes, updatedAt: new Date().toISOString() },
      }),
      reducer(state, action: PayloadAction<CartChanges>) {
        Object.assign(state.requisition, action.payload);
        state.requisition.isChangedSinceExport = state.requisition.exportedAt !== null;
      },
    },
    /** An approval, a priority and delivery details belong to the lines, and go with them. */
    clearCart: {
      prepare: () => ({ payload: new Date().toISOString() }),
      reducer(state, { payload: updatedAt }: PayloadAction<string>) {
        const { id, header } = state.requisition;
        state.requisition = createRequisition(
          id,
          { ...getReusableFields(header), reference: header.reference },
          updatedAt,
        );
      },
    },
    setLineOrder(state, action: PayloadAction<Requisition['lineOrder']>) {
      state.requisition.lineOrder = action.payload;
    },
    setExportStatus(state, action: PayloadAction<ExportStatus>) {
      Object.assign(state.requisition, action.payload);
    },
    activateRequisition(state, { payload: requisition }: PayloadAction<Requisition>) {
      const allIds = [...state.otherRequisitionIds, state.requisition.id];
      state.otherRequisitionIds = allIds.filter(id => id !== requisition.id);
      state.requisition = requisition;
    },
    removeOtherRequisition(state, { payload: removedId }: PayloadAction<string>) {
      state.otherRequisitionIds = state.otherRequisitionIds.filter(id => id !== removedId);
    },
    dismissUnreadableCart(state) {
      state.hasUnreadableCart = false;
    },
  },
});

export const {
  activateRequisition,
  changeCart,
  clearCart,
  dismissUnreadableCart,
  removeOtherRequisition,
  restoreCart,
  setExportStatus,
  setLineOrder,
} = cartSlice.actions;
