import { useCallback } from 'react';
import { useNavigation } from '@react-navigation/native';

/** Returns a `goBack` that ignores a second tap, which would also close the screen below. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
