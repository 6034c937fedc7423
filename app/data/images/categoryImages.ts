import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import type { ImageArchive } from '@forepeak/domain/release';

import type { ImageServices } from './imageServices';

export interface CategoryKeys {
  id: string;
  name: string;
  imageKeys: string[];
}

export interface CategoryImages extends CategoryKeys {
  /** Without one, the images' sizes are unknown. */
  archive: ImageArchive | null;
  /** The bytes of `archive` that an interrupted download left on disk. */
  partialBytes: number;
}

/** Listing the keys scans every item, and a download asks again after each category. */
const categoryKeysByDatabase = new WeakMap<CatalogueDb, CategoryKeys[]>();

/** Returns the categories that have images. */
export async function queryCategoryKeys(database: CatalogueDb): Promise<CategoryKeys[]> {
  const categories = await database.listCategories();
  const categoryKeys = await Promise.all(
    categories.map(async ({ id, name }) => ({
      id,
      name,
      imageKeys: await database.listImageKeys(id),
    })),
  );
  return categoryKeys.filter(category => category.imageKeys.length > 0);
}

/** Returns the categories that have images, once the cache is ready for lookups. */
export async function loadCategoryImages(
  { cache, archiveDownloads }: ImageServices,
  database: CatalogueDb,
  archives: ImageArchive[],
): Promise<CategoryImages[]> {
  async function addArchive(category: CategoryKeys): Promise<CategoryImages> {
    const archive = archives.find(({ categoryId }) => categoryId === category.id) ?? null;
    const partialBytes = archive ? await archiveDownloads.getDownloadedBytes(archive) : 0;
    return { ...category, archive, partialBytes };
  }

  const [categories] = await Promise.all([
    categoryKeysByDatabase.get(database) ?? queryCategoryKeys(database),
    cache.loadEntries(),
  ]);
  categoryKeysByDatabase.set(database, categories);
  return Promise.all(categories.map(addArchive));
}
