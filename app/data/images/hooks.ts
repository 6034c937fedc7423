import { useCallback } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { type AsyncResult, useAsyncResult } from '@app/hooks/useAsyncResult';
import { useAppDispatch } from '@app/store/hooks';

import { refreshImageInventory } from './inventory';

/** Refreshes the inventory whenever the screen gains focus, because opening items adds images. */
export function useInventoryRefresh(): AsyncResult<unknown> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  return useAsyncResult(
    useCallback(async () => isFocused && dispatch(refreshImageInventory()), [dispatch, isFocused]),
  );
}
