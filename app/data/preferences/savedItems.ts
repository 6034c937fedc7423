import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { createPersistedState } from '@app/data/persistence/persistedState';

const MAX_RECENT_COUNT = 8;

/** Both lists hold item codes, newest first. */
const savedItemsSchema = z.object({
  recentCodes: z.array(z.string()),
  favouriteCodes: z.array(z.string()),
});
export type SavedItems = z.infer<typeof savedItemsSchema>;

const initialState: SavedItems = { recentCodes: [], favouriteCodes: [] };

export const savedItemsSlice = createSlice({
  name: 'savedItems',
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
    addFavourites(state, action: PayloadAction<string[]>) {
      state.favouriteCodes = [...new Set([...state.favouriteCodes, ...action.payload])];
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

export const { addFavourites, clearRecentItems, recordViewedItem, toggleFavourite } =
  savedItemsSlice.actions;
export const { selectIsFavourite, selectSavedItems } = savedItemsSlice.selectors;

export const persistedSavedItems = createPersistedState({
  entry: { key: 'savedItems', formatVersion: 1, schema: savedItemsSchema },
  selectValue: selectSavedItems,
  restoreValue: savedItemsSlice.actions.restoreSavedItems,
});
