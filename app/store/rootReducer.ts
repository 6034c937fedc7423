import { combineSlices } from '@reduxjs/toolkit';

import { cartSlice } from '@app/features/cart/slice';
import { downloadSlice } from '@app/features/download/slice';
import { imagesSlice } from '@app/features/images/slice';
import { importSlice } from '@app/features/import/slice';
import { searchSlice } from '@app/features/search/slice';
import { settingsSlice } from '@app/features/settings/slice';
import { storageSlice } from '@app/features/storage/slice';

export const rootReducer = combineSlices(
  cartSlice,
  downloadSlice,
  imagesSlice,
  importSlice,
  searchSlice,
  settingsSlice,
  storageSlice,
);
