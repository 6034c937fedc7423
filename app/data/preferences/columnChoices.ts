import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { COLUMN_FIELDS, type SavedChoices } from '@forepeak/domain/check/columnChoice';

import { createPersistedState } from '@app/data/persistence/persistedState';

const MAX_CHOICE_COUNT = 50;

/** The oldest choice comes first. */
const columnChoicesSchema = z.record(
  z.string(),
  z.record(z.enum(COLUMN_FIELDS), z.int().nonnegative().nullable()),
);

const initialState: SavedChoices = {};

export const columnChoicesSlice = createSlice({
  name: 'columnChoices',
  initialState,
  reducers: {
    restoreColumnChoices: (_state, action: PayloadAction<SavedChoices>) => action.payload,
    saveColumnChoices(state, { payload: choices }: PayloadAction<SavedChoices>) {
      const otherEntries = Object.entries(state).filter(([headingsKey]) => !choices[headingsKey]);
      return Object.fromEntries(
        [...otherEntries, ...Object.entries(choices)].slice(-MAX_CHOICE_COUNT),
      );
    },
  },
  selectors: {
    selectColumnChoices: state => state,
  },
});

export const { saveColumnChoices } = columnChoicesSlice.actions;
export const { selectColumnChoices } = columnChoicesSlice.selectors;

export const persistedColumnChoices = createPersistedState({
  entry: { key: 'columnChoices', formatVersion: 1, schema: columnChoicesSchema },
  selectValue: selectColumnChoices,
  restoreValue: columnChoicesSlice.actions.restoreColumnChoices,
});
