import { openCatalogueDb } from '@forepeak/domain/catalogue/catalogueDb';
import type { Item } from '@forepeak/domain/catalogue/types';
import { CATALOGUE_SCHEMA_VERSION, type Release } from '@forepeak/domain/release';

import { openNodeSqlConnection } from '../database/nodeSqlConnection';
import { listAllItems } from '../items/compareItems';
import { PublishError } from '../publishError';
import { type CarriedOptions, readCarriedOptions } from './carriedOptions';
import { readLatestRelease, readReleaseDatabase } from './latestCatalogue';
import { listReleases } from './versions';

interface PublishedContent {
  items: Item[];
  carriedOptions: CarriedOptions;
}

/** Returns the release that a new one replaces. Phones still have it if the manifest was deleted. */
export async function readPreviousRelease(releasesDirectory: string): Promise<Release | null> {
  const latestRelease = await readLatestRelease(releasesDirectory);
  return latestRelease ?? (await listReleases(releasesDirectory))[0] ?? null;
}

/** A release is checked against `expectedRelease` before the lock is taken. */
export async function assertPreviousReleaseUnchanged(
  releasesDirectory: string,
  expectedRelease: Release | null,
): Promise<void> {
  const release = await readPreviousRelease(releasesDirectory);
  if (JSON.stringify(release) !== JSON.stringify(expectedRelease)) {
    throw new PublishError(
      `Another publisher changed ${releasesDirectory} during this run, so nothing was published. ` +
        'Run the command again.',
    );
  }
}

/** Returns null if the database of `release` is missing, corrupt or of another schema version. */
export async function readPublishedContent(
  releasesDirectory: string,
  release: Release,
): Promise<PublishedContent | null> {
  const database = await readReleaseDatabase(releasesDirectory, release);
  if (!database || release.schemaVersion !== CATALOGUE_SCHEMA_VERSION) return null;

  const catalogue = await openCatalogueDb(openNodeSqlConnection(database));
  try {
    return {
      items: await listAllItems(catalogue),
      carriedOptions: await readCarriedOptions(catalogue),
    };
  } finally {
    await catalogue.close();
  }
}
