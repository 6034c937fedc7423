import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { requisitionHeaderSchema } from '@forepeak/domain/requisition/schema';

import { createPersistedState } from '@app/data/persistence/persistedState';

const settingsSchema = z.object({
  defaultVesselName: requisitionHeaderSchema.shape.vesselName,
  defaultImoNumber: requisitionHeaderSchema.shape.imoNumber,
  lastExportAt: z.iso.datetime().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = { defaultVesselName: '', defaultImoNumber: '', lastExportAt: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    restoreSettings: (_state, action: PayloadAction<Settings>) => action.payload,
    updateSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  selectors: {
    selectSettings: state => state,
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;

export const persistedSettings = createPersistedState({
  entry: { key: 'settings', formatVersion: 1, schema: settingsSchema },
  selectValue: selectSettings,
  restoreValue: settingsSlice.actions.restoreSettings,
});
