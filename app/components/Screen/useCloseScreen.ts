import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';

import { useTapGuard } from '@app/hooks/useTapGuard';

/** Returns a `goBack` that ignores a second tap, which would also close the screen below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { guardTap } = useTapGuard();
  return useCallback(() => guardTap(navigation.goBack), [guardTap, navigation]);
}
