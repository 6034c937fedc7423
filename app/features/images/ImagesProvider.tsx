import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@app/services/ServicesContext';

import { ImageCache } from './cache/imageCache';
import { ImagesContext } from './ImagesContext';

export function ImagesProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [imageServices] = useState(() => ({ cache: new ImageCache(services.fileSystem) }));

  useEffect(() => {
    imageServices.cache.loadEntries().catch(() => undefined);
  }, [imageServices]);

  return <ImagesContext value={imageServices}>{children}</ImagesContext>;
}
