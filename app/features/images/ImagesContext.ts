import { createContext } from 'react';

import { useRequiredContext } from '@app/hooks/useRequiredContext';

import type { ImageCache } from './cache/imageCache';

export interface ImageServices {
  cache: ImageCache;
}

export const ImagesContext = createContext<ImageServices | null>(null);

export function useImageServices(): ImageServices {
  return useRequiredContext(ImagesContext, 'ImagesContext');
}
