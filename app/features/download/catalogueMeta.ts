import { z } from 'zod';

import { type Release, releaseSchema, type RemoteFile } from '@forepeak/domain/release';

import type { StoredEntry } from '@app/store/storedEntry';
import { isNetworkFailure, transferFailureSchema } from '@app/transfer/transferError';

/** A catalogue that was installed from a file has no `url`, `archive` or `imageArchives`. */
const installedReleaseSchema = releaseSchema.partial({ url: true });
export type InstalledRelease = z.infer<typeof installedReleaseSchema>;

const catalogueMetaSchema = z.object({
  /** The release that is on offer or in progress. Null until the backend has named one. */
  release: releaseSchema.nullable(),
  /** `none` with `bytesDone` above 0 is a cancelled download. `ready` means nothing is newer. */
  state: z.enum(['none', 'downloading', 'verifying', 'ready', 'failed']),
  bytesDone: z.int().nonnegative(),
  lastError: transferFailureSchema.nullable(),
});

/** The progress of a first download or an update. It never affects the installed catalogue. */
export type CatalogueMeta = z.infer<typeof catalogueMetaSchema>;

export const EMPTY_META: CatalogueMeta = {
  release: null,
  state: 'none',
  bytesDone: 0,
  lastError: null,
};

/** One write of this entry swaps the catalogue, because each database is named by its sha256. */
export const INSTALLED_RELEASE_ENTRY: StoredEntry<InstalledRelease | null> = {
  key: 'catalogue/installed',
  formatVersion: 1,
  schema: installedReleaseSchema.nullable(),
};

export const CATALOGUE_META_ENTRY: StoredEntry<CatalogueMeta> = {
  key: 'catalogue/meta',
  formatVersion: 1,
  schema: catalogueMetaSchema,
};

/** Returns the file to transfer: the archive if the release has one, or else the database. */
export function getTransferredFile(release: Release): RemoteFile {
  return release.archive ?? release;
}

export function hasAllBytes({ release, bytesDone }: CatalogueMeta): boolean {
  return release !== null && bytesDone >= getTransferredFile(release).sizeBytes;
}

export function isDownloadRunning({ state }: CatalogueMeta): boolean {
  return state === 'downloading' || state === 'verifying';
}

/** Returns whether the download is running, or will continue by itself when the link returns. */
export function isDownloadActive(meta: CatalogueMeta): boolean {
  return isDownloadRunning(meta) || (meta.lastError !== null && isNetworkFailure(meta.lastError));
}

/** Returns whether a download is active, or has stopped part of the way. */
export function isDownloadUnfinished(meta: CatalogueMeta): boolean {
  return isDownloadActive(meta) || (meta.bytesDone > 0 && !hasAllBytes(meta));
}
