import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@app/services/ServicesContext';
import { createRetryTrigger } from '@app/transfer/retryTrigger';

/** Calls `onTrigger` when the device joins a network, and when the app returns to the foreground. */
export function useRetryTrigger(onTrigger: () => void): void {
  const services = useServices();
  const handleTrigger = useEffectEvent(onTrigger);
  useEffect(() => createRetryTrigger(services)(() => handleTrigger()), [services]);
}
