import { openCatalogueDb } from '@forepeak/domain/catalogue/catalogueDb';
import type { AddedImages } from '@forepeak/domain/release';

import { openNodeSqlConnection } from '../database/nodeSqlConnection';

export interface ReleaseImages {
  imagesByKey: Map<string, Uint8Array>;
  /** Only the categories that have images, in id order. */
  imageKeysByCategory: Map<string, Set<string>>;
}

/** Lists the categories that have images which the same category of `baseDatabase` lacks. */
export async function listAddedImages(
  baseDatabase: Buffer,
  { imagesByKey, imageKeysByCategory }: ReleaseImages,
): Promise<AddedImages[]> {
  if (imagesByKey.size === 0) return [];

  const baseCatalogue = await openCatalogueDb(openNodeSqlConnection(baseDatabase));
  try {
    const addedImages: AddedImages[] = [];
    for (const [categoryId, imageKeys] of imageKeysByCategory) {
      const baseKeys = new Set(await baseCatalogue.listImageKeys(categoryId));
      const addedKeys = [...imageKeys].filter(imageKey => !baseKeys.has(imageKey));
      if (addedKeys.length === 0) continue;
      const sizeBytes = addedKeys.reduce(
        (sum, key) => sum + (imagesByKey.get(key)?.length ?? 0),
        0,
      );
      addedImages.push({ categoryId, imageCount: addedKeys.length, sizeBytes });
    }
    return addedImages;
  } finally {
    await baseCatalogue.close();
  }
}
