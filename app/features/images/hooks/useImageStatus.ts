import { useCachedImageKey } from './useCachedImageKey';

export type ImageStatus = 'loading' | 'ready' | 'offline' | 'failed';

export function useImageStatus(imageKey: string): ImageStatus {
  return useCachedImageKey([imageKey]) ? 'ready' : 'offline';
}
