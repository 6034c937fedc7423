import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import { persistedCart } from '@app/features/cart/persistedCart';
import { persistedImages } from '@app/features/images/slice';
import { persistedSavedItems } from '@app/features/search/slice';
import { persistedSettings } from '@app/features/settings/slice';
import { setHasFailedWrites } from '@app/features/storage/slice';
import type { Services } from '@app/services/types';

import { createPersistence } from './persistence';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState, ThunkDependencies } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** In load order: a new cart takes its vessel from the settings. */
const PERSISTED_STATES = [persistedSettings, persistedSavedItems, persistedImages, persistedCart];

/**
 * Creates the store and loads the user's data into it. It rejects if the storage cannot be read,
 * because a store that started empty would overwrite that data.
 */
export async function createStore(services: Services): Promise<AppStore> {
  const persistence = createPersistence(services.keyValueStorage, hasFailedWrites =>
    store.dispatch(setHasFailedWrites(hasFailedWrites)),
  );
  const dependencies: ThunkDependencies = { services, persistence };
  const listener = createListenerMiddleware<RootState, AppDispatch, ThunkDependencies>({
    extra: dependencies,
  });

  const store: AppStore = configureStore({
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
  return store;
}
