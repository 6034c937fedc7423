import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { requisitionHeaderSchema } from '@forepeak/domain/requisition/schema';

import { createPersistedState } from '@app/data/persistence/persistedState';

const settingsSchema = z.object({
  defaultVesselName: requisitionHeaderSchema.shape.vesselName,
  defaultImoNumber: requisitionHeaderSchema.shape.imoNumber,
  lastExportAt: z.iso.datetime().nullable(),
  /** Applies only while the catalogue has a company form. */
  prefersStandardLayout: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  defaultVesselName: '',
  defaultImoNumber: '',
  lastExportAt: null,
  prefersStandardLayout: false,
};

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
  entry: {
    key: 'settings',
    formatVersion: 2,
    schema: settingsSchema,
    migrations: { 1: settings => ({ ...(settings as object), prefersStandardLayout: false }) },
  },
  selectValue: selectSettings,
  restoreValue: settingsSlice.actions.restoreSettings,
});
