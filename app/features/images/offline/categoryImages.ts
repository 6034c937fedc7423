import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import type { ImageArchive } from '@forepeak/domain/release';

import type { ImageServices } from '../imageServices';

export interface ArchiveSource {
  archives: ImageArchive[];
  /** If false, the archives may hold other images, and serve only to estimate sizes. */
  isInstalledCatalogue: boolean;
}

interface CategoryKeys {
  id: string;
  name: string;
  imageKeys: string[];
}

export interface CategoryImages extends CategoryKeys {
  /** The size of all its images: exact with `archive`, else an estimate, or null if unknown. */
  imageBytes: number | null;
  archive: ImageArchive | null;
  /** The bytes of `archive` that an interrupted download left on disk. */
  partialBytes: number;
}

/** Listing the keys scans every item, and a download asks again after each category. */
const categoryKeysByDatabase = new WeakMap<CatalogueDb, CategoryKeys[]>();

async function queryCategoryKeys(database: CatalogueDb): Promise<CategoryKeys[]> {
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
  source: ArchiveSource | null,
): Promise<CategoryImages[]> {
  async function addSizes(category: CategoryKeys): Promise<CategoryImages> {
    const listedArchive =
      source?.archives.find(archive => archive.categoryId === category.id) ?? null;
    const archive = source?.isInstalledCatalogue ? listedArchive : null;
    const imageBytes =
      listedArchive &&
      (listedArchive.extractedBytes * category.imageKeys.length) / listedArchive.imageCount;
    const partialBytes = archive ? await archiveDownloads.getDownloadedBytes(archive) : 0;
    return { ...category, imageBytes, archive, partialBytes };
  }

  const [categories] = await Promise.all([
    categoryKeysByDatabase.get(database) ?? queryCategoryKeys(database),
    cache.loadEntries(),
  ]);
  categoryKeysByDatabase.set(database, categories);
  return Promise.all(categories.map(addSizes));
}
