import path from 'node:path';

import pMap from 'p-map';

import {
  ARCHIVE_IMAGES_DIRECTORY_NAME,
  ARCHIVE_MANIFEST_NAME,
  type ArchiveManifest,
  getVersionSlug,
  type ImageArchive,
  IMAGES_DIRECTORY_NAME,
  LATEST_MANIFEST_FILE_NAME,
  type PatchArchive,
  type Release,
  RELEASE_FILES_DIRECTORY_NAME,
  releaseSchema,
  type RemoteFile,
} from '@forepeak/domain/release';

import type { ReleaseImages } from './addedImages';
import type { CompressedDatabase } from './compressDatabase';
import { encodeJson, type OutputFile, removeStaleTemporaryFiles, writeOutputFile } from './files';
import { streamZip, type ZipEntry } from './streamZip';
import { getVersionRecordPath, VERSIONS_DIRECTORY_NAME } from './versions';
import { writeHashedFile } from './writeHashedFile';

const WRITE_CONCURRENCY = 16;
const OUTPUT_DIRECTORIES = [
  '.',
  RELEASE_FILES_DIRECTORY_NAME,
  IMAGES_DIRECTORY_NAME,
  VERSIONS_DIRECTORY_NAME,
];

export interface ReleaseContent extends ReleaseImages {
  manifest: ArchiveManifest;
  database: Uint8Array;
  conversionCacheFile: OutputFile | null;
}

export interface WrittenRelease {
  release: Release;
  /** The catalogue and every image in one file. Null if the release has no images. */
  archiveWithImages: RemoteFile | null;
}

/** Returns an entry for each image, named by its key and in key order. */
function listImageEntries({ imagesByKey }: ReleaseContent): ZipEntry[] {
  return [...imagesByKey]
    .map(([name, content]) => ({ name, content }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

/** Writes each image as a file of its own, and in the archive of each category that uses it. */
async function writeImages(
  releasesDirectory: string,
  content: ReleaseContent,
): Promise<ImageArchive[]> {
  const files = [...content.imagesByKey].map(([imageKey, bytes]) => ({
    relativePath: `${IMAGES_DIRECTORY_NAME}/${imageKey}`,
    bytes,
  }));
  if (content.conversionCacheFile) files.push(content.conversionCacheFile);
  await pMap(files, file => writeOutputFile(releasesDirectory, file), {
    concurrency: WRITE_CONCURRENCY,
  });

  const imageEntries = listImageEntries(content);
  return pMap(
    content.imageKeysByCategory,
    async ([categoryId, imageKeys]) => {
      const entries = imageEntries.filter(entry => imageKeys.has(entry.name));
      const extractedBytes = entries.reduce((sum, entry) => sum + entry.content.length, 0);
      const fileName = `images-${categoryId}.zip`;
      const file = await writeHashedFile(releasesDirectory, fileName, streamZip(entries));
      return { ...file, categoryId, imageCount: entries.length, extractedBytes };
    },
    { concurrency: WRITE_CONCURRENCY },
  );
}

async function writeServedFiles(
  releasesDirectory: string,
  content: ReleaseContent,
  compressedDatabase: CompressedDatabase,
): Promise<WrittenRelease> {
  const { manifest, database } = content;
  const slug = getVersionSlug(manifest.version);
  const writeZip = (prefix: string, entries: ZipEntry[]): Promise<RemoteFile> =>
    writeHashedFile(releasesDirectory, `${prefix}-${slug}.zip`, streamZip(entries));

  const catalogueEntries = [
    { name: ARCHIVE_MANIFEST_NAME, content: encodeJson(manifest) },
    compressedDatabase.databaseEntry,
  ];
  const imageEntries = listImageEntries(content).map(entry => ({
    ...entry,
    name: `${ARCHIVE_IMAGES_DIRECTORY_NAME}/${entry.name}`,
  }));

  const { url } = await writeHashedFile(releasesDirectory, `forepeak-${slug}.sqlite`, database);
  const archive = await writeZip('forepeak', catalogueEntries);
  const imageArchives = await writeImages(releasesDirectory, content);
  const archiveWithImages =
    imageEntries.length > 0
      ? await writeZip('forepeak-with-images', [...catalogueEntries, ...imageEntries])
      : null;
  const patches: PatchArchive[] = [];
  for (const { entry, ...baseFields } of compressedDatabase.patches) {
    patches.push({ ...(await writeZip('patch', [entry])), ...baseFields });
  }

  const release = releaseSchema.parse({ ...manifest, url, archive, imageArchives, patches });
  return { release, archiveWithImages };
}

/**
 * Writes the manifest last, so that it never refers to a missing file. No file of an earlier
 * release is removed. The caller holds the lock.
 */
export async function writeRelease(
  releasesDirectory: string,
  content: ReleaseContent,
  compressedDatabase: CompressedDatabase,
): Promise<WrittenRelease> {
  for (const directory of OUTPUT_DIRECTORIES) {
    await removeStaleTemporaryFiles(path.join(releasesDirectory, directory));
  }
  const writtenRelease = await writeServedFiles(releasesDirectory, content, compressedDatabase);

  const { release } = writtenRelease;
  for (const relativePath of [getVersionRecordPath(release.version), LATEST_MANIFEST_FILE_NAME]) {
    await writeOutputFile(releasesDirectory, { relativePath, bytes: encodeJson(release) });
  }
  return writtenRelease;
}
