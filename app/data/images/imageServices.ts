import type { Services } from '@app/services/types';
import { createResumableDownloads, type ResumableDownloads } from '@app/transfer/resumableDownload';

import { ImageCache } from './cache/imageCache';
import { createImageLoader, type ImageLoader } from './cache/imageLoader';

/** The objects that every screen with images shares for the lifetime of the app. */
export interface ImageServices {
  services: Services;
  cache: ImageCache;
  loadImage: ImageLoader;
  archiveDownloads: ResumableDownloads;
}

/** Does no I/O. */
export function createImageServices(services: Services, capacityBytes?: number): ImageServices {
  const { fileSystem } = services;
  const cache = new ImageCache(fileSystem, capacityBytes);
  return {
    services,
    cache,
    loadImage: createImageLoader(services, cache),
    archiveDownloads: createResumableDownloads(
      services,
      `${fileSystem.dataDirectory}/image-archives`,
    ),
  };
}
