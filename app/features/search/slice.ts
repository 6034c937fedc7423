import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { createPersistedState } from '@app/store/persistedState';

const MAX_RECENT_COUNT = 8;

/** Both lists hold item codes, newest first. */
const savedItemsSchema = z.object({
  recentCodes: z.array(z.string()),
  favouriteCodes: z.array(z.string()),
});
export type SavedItems = z.infer<typeof savedItemsSchema>;

const initialState: SavedItems = { recentCodes: [], favouriteCodes: [] };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    restoreSavedItems: (_state, action: PayloadAction<SavedItems>) => action.payload,
    recordViewedItem(state, { payload: viewedCode }: PayloadAction<string>) {
      const otherCodes = state.recentCodes.filter(code => code !== viewedCode);
      state.recentCodes = [viewedCode, ...otherCodes].slice(0, MAX_RECENT_COUNT);
    },
    clearRecentItems(state) {
      state.recentCodes = [];
    },
    toggleFavourite(state, { payload: toggledCode }: PayloadAction<string>) {
      state.favouriteCodes = state.favouriteCodes.includes(toggledCode)
        ? state.favouriteCodes.filter(code => code !== toggledCode)
        : [toggledCode, ...state.favouriteCodes];
    },
  },
  selectors: {
    selectSavedItems: state => state,
    selectIsFavourite: (state, code: string) => state.favouriteCodes.includes(code),
  },
});

export const { clearRecentItems, recordViewedItem, toggleFavourite } = searchSlice.actions;
export const { selectIsFavourite, selectSavedItems } = searchSlice.selectors;

export const persistedSavedItems = createPersistedState(
  { key: 'savedItems', formatVersion: 1, schema: savedItemsSchema },
  selectSavedItems,
  searchSlice.actions.restoreSavedItems,
);
