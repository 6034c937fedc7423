import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { Connectivity } from '@app/services/types';

export function createConnectivity(): Connectivity {
  // By default, the library requests a Google address every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is also false for an unknown type, where a request is still worth attempting.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.type !== NetInfoStateType.none)),
  };
}
