import { z } from 'zod';

import { IMAGE_KEY_PATTERN } from '@forepeak/domain/release';

import { catchAndLog } from '@app/log/errorLog';
import type { FileSystem } from '@app/services/types';

const INDEX_FILE_NAME = 'index.json';
const INDEX_VERSION = 1;

const indexSchema = z.object({ version: z.literal(INDEX_VERSION), imageKeys: z.array(z.string()) });

async function readIndex(fileSystem: FileSystem, directory: string): Promise<string[]> {
  const text = await fileSystem.readText(`${directory}/${INDEX_FILE_NAME}`);
  return indexSchema.parse(JSON.parse(text)).imageKeys;
}

/** `imageKeys` is ordered from least to most recently used. */
export function writeIndex(
  fileSystem: FileSystem,
  directory: string,
  imageKeys: string[],
): Promise<void> {
  const text = JSON.stringify({ version: INDEX_VERSION, imageKeys });
  return fileSystem.writeText(`${directory}/${INDEX_FILE_NAME}`, text);
}

/**
 * Returns the size of each image in `directory`, from least to most recently used. A file that the
 * index lacks was added after the last write of the index, so it comes last.
 */
export async function readCacheEntries(
  fileSystem: FileSystem,
  directory: string,
): Promise<Map<string, number>> {
  const files = await fileSystem.listDirectory(directory);
  // A missing or corrupt index loses only the order of use.
  const indexedKeys = files.some(file => file.name === INDEX_FILE_NAME)
    ? ((await catchAndLog('readImageIndex', readIndex(fileSystem, directory))) ?? [])
    : [];
  const imageFiles = files.filter(file => IMAGE_KEY_PATTERN.test(file.name));
  const existingKeys = new Set(imageFiles.map(file => file.name));

  // Setting an existing key of a Map keeps its position.
  const sizesByKey = new Map<string, number>();
  for (const imageKey of indexedKeys) if (existingKeys.has(imageKey)) sizesByKey.set(imageKey, 0);
  for (const file of imageFiles) sizesByKey.set(file.name, file.sizeBytes);
  return sizesByKey;
}
