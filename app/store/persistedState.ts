import type { ActionCreatorWithPayload } from '@reduxjs/toolkit';

import type { StoredEntry } from './storedEntry';
import type { AppStartListening, AppThunk, RootState } from './types';

/** A part of the store that survives restarts. */
export interface PersistedState {
  /** Rejects if the storage cannot be read. */
  loadState: AppThunk<Promise<void>>;
  /** Called after `loadState`, so that loading writes nothing. */
  startSaving(startListening: AppStartListening): void;
}

/** Persists the state that `selectValue` returns as one stored value. */
export function createPersistedState<Value>(
  entry: StoredEntry<Value>,
  selectValue: (state: RootState) => Value,
  restoreValue: ActionCreatorWithPayload<Value>,
): PersistedState {
  return {
    async loadState(dispatch, _getState, { persistence }) {
      const result = await persistence.loadValue(entry);
      if (result.status === 'loaded') dispatch(restoreValue(result.value));
    },
    startSaving(startListening) {
      startListening({
        predicate: (_action, state, previousState) =>
          selectValue(state) !== selectValue(previousState),
        effect: (_action, { getState, extra }) =>
          extra.persistence.enqueueWrite(entry, selectValue(getState())),
      });
    },
  };
}
