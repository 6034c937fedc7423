import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import pLimit from 'p-limit';

import { persistedCatalogueMeta } from '@app/data/catalogue/pendingRelease';
import { createImageServices, type ImageServices } from '@app/data/images/imageServices';
import { persistedImages } from '@app/data/images/slice';
import { watchInstalledCatalogue } from '@app/data/images/thunks';
import { createPersistence } from '@app/data/persistence/persistence';
import { setHasFailedWrites } from '@app/data/persistence/slice';
import { persistedColumnChoices } from '@app/data/preferences/columnChoices';
import { persistedSavedItems } from '@app/data/preferences/savedItems';
import { persistedSettings } from '@app/data/preferences/settings';
import { persistedCart } from '@app/data/requisitions/persistedCart';
import { persistedRequisitionIndex } from '@app/data/requisitions/requisitionIndex';
import { logError, openErrorLog } from '@app/log/errorLog';
import type { Services } from '@app/services/types';
import { createTaskRunner } from '@app/transfer/taskRunner';

import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkDependencies } from './types';

export interface AppData {
  store: Store<RootState> & { dispatch: AppDispatch };
  imageServices: ImageServices;
}

/** In load and write order: a new cart needs the settings, and the index precedes its sources. */
const PERSISTED_STATES = [
  persistedSettings,
  persistedSavedItems,
  persistedColumnChoices,
  persistedCatalogueMeta,
  persistedImages,
  persistedRequisitionIndex,
  persistedCart,
];

/**
 * Creates the store and loads the user's data into it. It rejects if the storage cannot be read,
 * because a store that started empty would overwrite that data.
 */
export async function createStore(services: Services): Promise<AppData> {
  openErrorLog(services.fileSystem);
  const imageServices = createImageServices(services);
  const dependencies: ThunkDependencies = {
    services,
    imageServices,
    persistence: createPersistence(services.keyValueStorage, hasFailedWrites =>
      store.dispatch(setHasFailedWrites(hasFailedWrites)),
    ),
    taskRunners: {
      catalogue: createTaskRunner(),
      images: createTaskRunner(),
      archives: createTaskRunner(),
    },
    historyQueue: pLimit(1),
  };
  const listener = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({
    extra: dependencies,
    onError: error => logError('storeListener', error),
  });
  const store: AppData['store'] = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // These development checks walk all 999 lines of a full cart on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listener.middleware),
  });

  for (const { loadState, startSaving } of PERSISTED_STATES) {
    await store.dispatch(loadState);
    startSaving(listener.startListening);
  }
  watchInstalledCatalogue(listener.startListening);
  return { store, imageServices };
}
