import { z } from 'zod';

import { type Release, releaseSchema, type RemoteFile } from '@forepeak/domain/release';

import type { StoredEntry } from '@app/data/persistence/storedEntry';
import { DOWNLOAD_STATES } from '@app/transfer/downloadStatus';
import { transferFailureSchema } from '@app/transfer/transferError';

/** A catalogue that was installed from a file has no `url`, `archive` or `imageArchives`. */
const installedReleaseSchema = releaseSchema.partial({ url: true });
export type InstalledRelease = z.infer<typeof installedReleaseSchema>;

/** One write of this entry swaps the catalogue, because each database is named by its sha256. */
export const INSTALLED_RELEASE_ENTRY: StoredEntry<InstalledRelease | null> = {
  key: 'catalogue/installed',
  formatVersion: 1,
  schema: installedReleaseSchema.nullable(),
};

const catalogueMetaSchema = z.object({
  release: releaseSchema.nullable(),
  state: z.enum(DOWNLOAD_STATES),
  bytesDone: z.int().nonnegative(),
  lastError: transferFailureSchema.nullable(),
});

/** The pending release and the status of its download, as stored. */
export type CatalogueMeta = z.infer<typeof catalogueMetaSchema>;

export const CATALOGUE_META_ENTRY: StoredEntry<CatalogueMeta> = {
  key: 'catalogue/meta',
  formatVersion: 1,
  schema: catalogueMetaSchema,
};

/** Returns the file to transfer: the archive if the release has one, or else the database. */
export function getTransferredFile(release: Release): RemoteFile {
  return release.archive ?? release;
}
