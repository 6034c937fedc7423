import { z } from 'zod';

/** The database's `PRAGMA user_version`. It covers the tables and the tokenizer's output. */
export const CATALOGUE_SCHEMA_VERSION = 1;

/** The file in a releases directory that describes the latest release. */
export const LATEST_MANIFEST_FILE_NAME = 'latest.json';

/** The served subdirectories of a releases directory. Each name is also the files' URL path. */
export const RELEASE_FILES_DIRECTORY_NAME = 'catalogue';
export const IMAGES_DIRECTORY_NAME = 'images';

/** The name of a database, an archive or a patch in a releases directory. */
export const RELEASE_FILE_NAME_PATTERN = /^[a-z][\w.-]*\.(?:sqlite|zip)$/;

/** The two entries of a catalogue archive. */
export const ARCHIVE_DATABASE_NAME = 'catalogue.sqlite';
export const ARCHIVE_MANIFEST_NAME = 'manifest.json';

/**
 * An archive with images is a catalogue archive that also has an entry `images/<imageKey>` for each
 * image. The publisher's has every image, and a phone's has those that the phone stores. Entry order
 * and directory entries have no meaning. The manifest lists no images, because each key is a checksum.
 */
export const ARCHIVE_IMAGES_DIRECTORY_NAME = 'images';

/** The one entry of a patch archive. `applyPatch` takes its content. */
export const ARCHIVE_PATCH_NAME = 'catalogue.delta';

export const MAX_DATABASE_BYTES = 500_000_000;
export const MAX_VERSION_LENGTH = 40;

/** A content hash and an extension. A key is safe as a file name and as a URL path segment. */
export const IMAGE_KEY_PATTERN = /^[0-9a-f]{16,64}\.(?:webp|jpg|png|gif|svg)$/;

const fileDigestSchema = z.object({
  sizeBytes: z.int().positive(),
  sha256: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
});

/** `url` is absolute, or relative to the URL of `GET /catalogue/latest`. */
const remoteFileSchema = fileDigestSchema.extend({ url: z.string().min(1) });
export type RemoteFile = z.infer<typeof remoteFileSchema>;

/** A zip of every image in one category. Each entry is named by its image key. */
const imageArchiveSchema = remoteFileSchema.extend({
  categoryId: z.string().regex(/^\d\d$/),
  imageCount: z.int().positive(),
  extractedBytes: z.int().positive(),
});
export type ImageArchive = z.infer<typeof imageArchiveSchema>;

/** The images that one category has gained since an earlier release. */
const addedImagesSchema = imageArchiveSchema.pick({
  categoryId: true,
  imageCount: true,
  sizeBytes: true,
});
export type AddedImages = z.infer<typeof addedImagesSchema>;

/** A zip that turns the database with `baseSha256` into the release's. `sha256` is that of the zip. */
const patchArchiveSchema = remoteFileSchema.extend({
  baseSha256: fileDigestSchema.shape.sha256,
  /** Lets a phone state an update's images before it has the database that names them. */
  addedImages: z.array(addedImagesSchema).optional(),
});
export type PatchArchive = z.infer<typeof patchArchiveSchema>;

/** `sizeBytes` and `sha256` describe the uncompressed database. */
export const archiveManifestSchema = fileDigestSchema.extend({
  version: z.string().min(1).max(MAX_VERSION_LENGTH),
  publishedAt: z.union([z.iso.datetime({ offset: true }), z.iso.date()]),
  schemaVersion: z.int().positive(),
});
export type ArchiveManifest = z.infer<typeof archiveManifestSchema>;

/** The response of `GET /catalogue/latest`. */
export const releaseSchema = archiveManifestSchema.partial({ schemaVersion: true }).extend({
  url: remoteFileSchema.shape.url,
  archive: remoteFileSchema.optional(),
  imageArchives: z.array(imageArchiveSchema).optional(),
  patches: z.array(patchArchiveSchema).optional(),
});
export type Release = z.infer<typeof releaseSchema>;

/** Returns a form of `version` that is safe in a file name and in a URL. It is not unique. */
export function getVersionSlug(version: string): string {
  return version.replace(/[^\w.]+|\.{2,}/g, '-');
}

type ReleaseIdentity = Pick<Release, 'version' | 'publishedAt'>;

export function isNewerRelease(candidate: ReleaseIdentity, installed: ReleaseIdentity): boolean {
  return (
    candidate.version !== installed.version &&
    Date.parse(candidate.publishedAt) > Date.parse(installed.publishedAt)
  );
}
