import type { CatalogueDb } from '@forepeak/domain/catalogue/types';
import type { ImageArchive } from '@forepeak/domain/release';

import type { ImageServices } from '../imageServices';

export interface ArchiveSource {
  archives: ImageArchive[];
  /** If false, the archives may hold other images, and serve only to estimate sizes. */
  isInstalledCatalogue: boolean;
}

export interface CategoryImages {
  id: string;
  name: string;
  imageKeys: string[];
  /** The size of all its images: exact with `archive`, else an estimate, or null if unknown. */
  imageBytes: number | null;
  archive: ImageArchive | null;
  /** The bytes of `archive` that an interrupted download left on disk. */
  partialBytes: number;
}

/** Returns the categories that have images, once the cache is ready for lookups. */
export async function loadCategoryImages(
  { cache, archiveDownloads }: ImageServices,
  database: CatalogueDb,
  source: ArchiveSource | null,
): Promise<CategoryImages[]> {
  async function loadCategory(id: string, name: string): Promise<CategoryImages> {
    const imageKeys = await database.listImageKeys(id);
    const listedArchive = source?.archives.find(archive => archive.categoryId === id) ?? null;
    const archive = source?.isInstalledCatalogue ? listedArchive : null;
    const imageBytes =
      listedArchive && (listedArchive.extractedBytes * imageKeys.length) / listedArchive.imageCount;
    const partialBytes = archive ? await archiveDownloads.getDownloadedBytes(archive) : 0;
    return { id, name, imageKeys, imageBytes, archive, partialBytes };
  }

  const [categories] = await Promise.all([database.listCategories(), cache.loadEntries()]);
  const loadedCategories = await Promise.all(
    categories.map(({ id, name }) => loadCategory(id, name)),
  );
  return loadedCategories.filter(category => category.imageKeys.length > 0);
}
