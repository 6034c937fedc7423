import { type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@app/services/ServicesContext';

import { useImageJobRunner } from './hooks/useImageJobRunner';
import { ImagesContext } from './ImagesContext';
import { createImageServices } from './imageServices';

/** Launch reads nothing from the cache: it loads when the first row or image asks for it. */
export function ImagesProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [imageServices] = useState(() => createImageServices(services));
  const { cache } = imageServices;
  useImageJobRunner(imageServices);

  useEffect(() => {
    // Timers stop in the background, where the system may end the app.
    const subscription = AppState.addEventListener('change', () => void cache.flushIndex());
    return () => {
      subscription.remove();
      void cache.flushIndex();
    };
  }, [cache]);

  return <ImagesContext value={imageServices}>{children}</ImagesContext>;
}
