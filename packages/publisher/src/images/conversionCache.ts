import path from 'node:path';

import { z } from 'zod';

import { IMAGE_KEY_PATTERN, IMAGES_DIRECTORY_NAME } from '@forepeak/domain/release';

import {
  computeSha256,
  encodeJson,
  type OutputFile,
  readOptionalFile,
  readOptionalJson,
} from '../releases/files';
import { CONVERSION_VERSION, convertImage } from './convertImage';

const CACHE_FILE_NAME = 'conversions.json';
const IMAGE_KEY_HASH_LENGTH = 16;

/** Maps the conversion version and the hash of a source image to its image key. */
const cacheSchema = z.record(z.string(), z.string().regex(IMAGE_KEY_PATTERN));

export interface PublishedImage {
  imageKey: string;
  bytes: Buffer;
  isReused: boolean;
}

interface ConversionCache {
  /** Returns the image that an earlier release made from `source`, or else converts it. */
  getOrConvertImage(source: Buffer): Promise<PublishedImage>;
  createCacheFile(): OutputFile;
}

function computeImageHash(bytes: Buffer): string {
  return computeSha256(bytes).slice(0, IMAGE_KEY_HASH_LENGTH);
}

export async function loadConversionCache(releasesDirectory: string): Promise<ConversionCache> {
  const imageKeys =
    (await readOptionalJson(path.join(releasesDirectory, CACHE_FILE_NAME), cacheSchema)) ?? {};

  async function readIntactImage(imageKey: string): Promise<PublishedImage | null> {
    const imagePath = path.join(releasesDirectory, IMAGES_DIRECTORY_NAME, imageKey);
    const bytes = await readOptionalFile(imagePath);
    const isIntact = bytes !== null && imageKey.startsWith(computeImageHash(bytes));
    return isIntact ? { imageKey, bytes, isReused: true } : null;
  }

  return {
    async getOrConvertImage(source) {
      const cacheKey = `${CONVERSION_VERSION}:${computeSha256(source)}`;
      const cachedImageKey = imageKeys[cacheKey];
      const cachedImage = cachedImageKey && (await readIntactImage(cachedImageKey));
      if (cachedImage) return cachedImage;

      const { bytes, extension } = await convertImage(source);
      const imageKey = `${computeImageHash(bytes)}.${extension}`;
      imageKeys[cacheKey] = imageKey;
      return { imageKey, bytes, isReused: false };
    },
    createCacheFile: () => ({ relativePath: CACHE_FILE_NAME, bytes: encodeJson(imageKeys) }),
  };
}
