import { combineSlices } from '@reduxjs/toolkit';

import { catalogueSlice } from '@app/data/catalogue/slice';
import { downloadsSlice } from '@app/data/downloads/slice';
import { imagesSlice } from '@app/data/images/slice';
import { persistenceSlice } from '@app/data/persistence/slice';
import { columnChoicesSlice } from '@app/data/preferences/columnChoices';
import { savedItemsSlice } from '@app/data/preferences/savedItems';
import { settingsSlice } from '@app/data/preferences/settings';
import { requisitionsSlice } from '@app/data/requisitions/slice';
import { importSlice } from '@app/features/import/slice';

export const rootReducer = combineSlices(
  catalogueSlice,
  columnChoicesSlice,
  downloadsSlice,
  imagesSlice,
  importSlice,
  persistenceSlice,
  requisitionsSlice,
  savedItemsSlice,
  settingsSlice,
);
