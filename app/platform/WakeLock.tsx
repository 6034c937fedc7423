import type { ReactNode } from 'react';
import { useKeepAwake } from 'expo-keep-awake';

export function WakeLock(): ReactNode {
  // On Android, releasing the lock rejects if the activity is already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
