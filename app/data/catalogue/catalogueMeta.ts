import { z } from 'zod';

import { type Release, releaseSchema, type RemoteFile } from '@forepeak/domain/release';

import type { StoredEntry } from '@app/data/persistence/storedEntry';
import { DOWNLOAD_STATES, isDownloadActive } from '@app/transfer/downloadStatus';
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

/** Returns the archive if the release has one, or else the database. */
export function getFullDownload(release: Release): RemoteFile {
  return release.archive ?? release;
}

/** The version and the transfer size that the user saw when starting an update. */
const acceptedUpdateSchema = releaseSchema.pick({ version: true, sizeBytes: true });
export type AcceptedUpdate = z.infer<typeof acceptedUpdateSchema>;

const version1MetaSchema = z.object({
  release: releaseSchema.nullable(),
  state: z.enum(DOWNLOAD_STATES),
  bytesDone: z.int().nonnegative(),
  lastError: transferFailureSchema.nullable(),
});

const catalogueMetaSchema = version1MetaSchema.extend({
  acceptedUpdate: acceptedUpdateSchema.nullable(),
  unusablePatchSha256: z.string().nullable(),
});

/** The pending release and the status of its download, as stored. */
export type CatalogueMeta = z.infer<typeof catalogueMetaSchema>;

function migrateVersion1Meta(value: unknown): CatalogueMeta {
  const meta = version1MetaSchema.parse(value);
  const release = isDownloadActive(meta) ? meta.release : null;
  const acceptedUpdate = release && {
    version: release.version,
    sizeBytes: getFullDownload(release).sizeBytes,
  };
  return { ...meta, acceptedUpdate, unusablePatchSha256: null };
}

export const CATALOGUE_META_ENTRY: StoredEntry<CatalogueMeta> = {
  key: 'catalogue/meta',
  formatVersion: 2,
  schema: catalogueMetaSchema,
  migrations: { 1: migrateVersion1Meta },
};
