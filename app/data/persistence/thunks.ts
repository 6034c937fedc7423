import type { AppThunk } from '@app/store/types';

export function flushWrites(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { persistence }) => persistence.flushWrites();
}
