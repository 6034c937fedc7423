import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { hasFailedWrites: false },
  reducers: {
    setHasFailedWrites(state, action: PayloadAction<boolean>) {
      state.hasFailedWrites = action.payload;
    },
  },
  selectors: {
    selectHasFailedWrites: state => state.hasFailedWrites,
  },
});

export const { setHasFailedWrites } = storageSlice.actions;
export const { selectHasFailedWrites } = storageSlice.selectors;
