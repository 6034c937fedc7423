import { groupBy } from '@forepeak/domain/collections';
import { createPatch } from '@forepeak/domain/patch/createPatch';
import {
  type AddedImages,
  ARCHIVE_DATABASE_NAME,
  ARCHIVE_PATCH_NAME,
  CATALOGUE_SCHEMA_VERSION,
  type Release,
} from '@forepeak/domain/release';

import { listAddedImages, type ReleaseImages } from './addedImages';
import { deflateInParallel } from './deflate';
import { readReleaseDatabase } from './latestCatalogue';
import type { ZipEntry } from './streamZip';
import { listReleases } from './versions';

const MAX_PATCH_BASE_COUNT = 5;

export interface CompressedDatabase {
  databaseEntry: ZipEntry;
  /** The most recent base is first. */
  patches: { baseSha256: string; addedImages: AddedImages[]; entry: ZipEntry }[];
}

async function createDeflatedEntry(name: string, content: Uint8Array): Promise<Required<ZipEntry>> {
  return { name, content, deflatedContent: await deflateInParallel(content) };
}

/** Versions with the same database count once. */
async function listPatchBases(releasesDirectory: string, targetSha256: string): Promise<Release[]> {
  const releasesBySha256 = groupBy(
    await listReleases(releasesDirectory),
    release => release.sha256,
  );
  releasesBySha256.delete(targetSha256);
  return [...releasesBySha256.values()].map(([release]) => release).slice(0, MAX_PATCH_BASE_COUNT);
}

/** Compresses `database` whole and, where that is smaller, as a patch from each recent release. */
export async function compressDatabase(
  releasesDirectory: string,
  database: Uint8Array,
  sha256: string,
  images: ReleaseImages,
): Promise<CompressedDatabase> {
  const databaseEntry = await createDeflatedEntry(ARCHIVE_DATABASE_NAME, database);
  const patches: CompressedDatabase['patches'] = [];
  for (const baseRelease of await listPatchBases(releasesDirectory, sha256)) {
    const base = await readReleaseDatabase(releasesDirectory, baseRelease);
    if (!base || baseRelease.schemaVersion !== CATALOGUE_SCHEMA_VERSION) continue;

    const entry = await createDeflatedEntry(ARCHIVE_PATCH_NAME, createPatch(base, database));
    if (entry.deflatedContent.length < databaseEntry.deflatedContent.length) {
      const addedImages = await listAddedImages(base, images);
      patches.push({ baseSha256: baseRelease.sha256, addedImages, entry });
    }
  }
  return { databaseEntry, patches };
}
