import type { UnknownAction } from '@reduxjs/toolkit';

import type { AppStartListening, AppThunk, RootState } from '@app/store/types';

import type { StoredEntry } from './storedEntry';

/** A part of the store that survives restarts. */
export interface PersistedState {
  /** Rejects if the storage cannot be read. */
  loadState: AppThunk<Promise<void>>;
  /** Called after `loadState`, so that loading writes nothing. */
  startSaving(startListening: AppStartListening): void;
}

interface PersistedStateOptions<Value> {
  entry: StoredEntry<Value>;
  selectValue: (state: RootState) => Value;
  restoreValue: (value: Value) => UnknownAction | AppThunk;
  /** A change between equal values is not written. The default compares identity. */
  isEqual?: (first: Value, second: Value) => boolean;
}

/** Persists the state that `selectValue` returns as one stored value. */
export function createPersistedState<Value>({
  entry,
  selectValue,
  restoreValue,
  isEqual = Object.is,
}: PersistedStateOptions<Value>): PersistedState {
  return {
    async loadState(dispatch, _getState, { persistence }) {
      const result = await persistence.loadValue(entry);
      if (result.status === 'loaded') dispatch(restoreValue(result.value));
    },
    startSaving(startListening) {
      startListening({
        predicate: (_action, state, previousState) =>
          !isEqual(selectValue(state), selectValue(previousState)),
        effect: (_action, { getState, extra }) =>
          extra.persistence.enqueueWrite(entry, selectValue(getState())),
      });
    },
  };
}
