import type { Services } from '@app/services/types';

import type { RetryTrigger } from './retry';

/**
 * Triggers when the device joins a network, and when the app returns to the foreground. In the
 * background timers are suspended and iOS ends connections, and the user may have left the app to
 * sign in to the Wi-Fi.
 */
export function createRetryTrigger({ appState, connectivity }: Services): RetryTrigger {
  return onTrigger => {
    let wasConnected = true;
    const unsubscribe = connectivity.subscribe(isConnected => {
      if (isConnected && !wasConnected) onTrigger();
      wasConnected = isConnected;
    });
    const appStateSubscription = appState.addEventListener('change', status => {
      if (status === 'active') onTrigger();
    });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  };
}
