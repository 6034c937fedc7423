import { useEffect, useState } from 'react';

import { useServices } from '@app/services/ServicesContext';

/** Returns whether the device is on a network, or null until the first state arrives. */
export function useIsConnected(): boolean | null {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState<boolean | null>(null);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
