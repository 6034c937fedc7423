import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const persistenceSlice = createSlice({
  name: 'persistence',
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

export const { setHasFailedWrites } = persistenceSlice.actions;
export const { selectHasFailedWrites } = persistenceSlice.selectors;
