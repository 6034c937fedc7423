import { createPatch } from '@forepeak/domain/patch/createPatch';
import { ARCHIVE_DATABASE_NAME, ARCHIVE_PATCH_NAME, type Release } from '@forepeak/domain/release';

import { groupBy } from '../collections';
import { deflateInParallel } from './deflate';
import { readReleaseDatabase } from './latestCatalogue';
import type { ZipEntry } from './streamZip';
import { listReleases } from './versions';

const MAX_PATCH_BASE_COUNT = 5;

export interface CompressedDatabase {
  databaseEntry: ZipEntry;
  /** The most recent base is first. */
  patches: { baseSha256: string; entry: ZipEntry }[];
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
): Promise<CompressedDatabase> {
  const databaseEntry = await createDeflatedEntry(ARCHIVE_DATABASE_NAME, database);
  const patches: CompressedDatabase['patches'] = [];
  for (const baseRelease of await listPatchBases(releasesDirectory, sha256)) {
    const base = await readReleaseDatabase(releasesDirectory, baseRelease);
    if (!base) continue;

    const entry = await createDeflatedEntry(ARCHIVE_PATCH_NAME, createPatch(base, database));
    if (entry.deflatedContent.length < databaseEntry.deflatedContent.length) {
      patches.push({ baseSha256: baseRelease.sha256, entry });
    }
  }
  return { databaseEntry, patches };
}
