import { createContext } from 'react';

import { useRequiredContext } from '@app/hooks/useRequiredContext';

import type { ImageServices } from './imageServices';

export const ImagesContext = createContext<ImageServices | null>(null);

export function useImageServices(): ImageServices {
  return useRequiredContext(ImagesContext, 'ImagesContext');
}
