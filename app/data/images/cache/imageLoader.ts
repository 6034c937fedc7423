import { nanoid } from '@reduxjs/toolkit';

import { createCatalogueApi, type TransferServices } from '@app/transfer/catalogueApi';
import { discardPath } from '@app/transfer/files';
import { TransferError } from '@app/transfer/transferError';

import type { ImageCache } from './imageCache';

/** Resolves once the image is cached. Concurrent calls for one key share a download. */
export type ImageLoader = (imageKey: string) => Promise<void>;

/** A download is never aborted: it cannot resume, so its bytes would be transferred again. */
export function createImageLoader(services: TransferServices, cache: ImageCache): ImageLoader {
  const { fileSystem } = services;
  const api = createCatalogueApi(services);
  const directory = `${fileSystem.dataDirectory}/image-responses`;
  const pendingDownloads = new Map<string, Promise<void>>();
  let staleFileRemoval: Promise<void> | undefined;

  async function downloadImage(imageKey: string): Promise<void> {
    staleFileRemoval ??= discardPath(fileSystem, directory);
    await staleFileRemoval;
    await fileSystem.createDirectory(directory);

    const responsePath = `${directory}/${nanoid()}`;
    try {
      await api.downloadImage(imageKey, responsePath);
      if (await cache.addFile(imageKey, responsePath)) return;
      throw new TransferError('checksumMismatch', `the response does not hash to ${imageKey}`);
    } catch (error) {
      await discardPath(fileSystem, responsePath);
      throw error;
    }
  }

  return async imageKey => {
    await cache.loadEntries();
    if (cache.hasImage(imageKey)) return;
    const download =
      pendingDownloads.get(imageKey) ??
      downloadImage(imageKey).finally(() => pendingDownloads.delete(imageKey));
    pendingDownloads.set(imageKey, download);
    await download;
  };
}
