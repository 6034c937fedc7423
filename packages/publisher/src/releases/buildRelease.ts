import type { Item } from '@forepeak/domain/catalogue/types';
import { getCategoryId } from '@forepeak/domain/codes';
import {
  ARCHIVE_DATABASE_NAME,
  ARCHIVE_MANIFEST_NAME,
  type ArchiveManifest,
  type ImageArchive,
  IMAGES_DIRECTORY_NAME,
  type Release,
  RELEASE_FILES_DIRECTORY_NAME,
  releaseSchema,
  type RemoteFile,
} from '@forepeak/domain/release';

import { groupBy } from '../collections';
import { buildZip } from './buildZip';
import { computeSha256, encodeJson, type OutputFile } from './files';
import { getVersionSlug } from './versions';

const FILE_NAME_HASH_LENGTH = 16;

interface ReleaseFile<Descriptor> extends OutputFile {
  descriptor: Descriptor;
}

interface ReleaseContent {
  manifest: ArchiveManifest;
  database: Uint8Array;
  /** In code order. */
  items: Item[];
  imagesByKey: Map<string, Uint8Array>;
}

/** Names a file by its hash, so that a URL never changes its content. */
function createReleaseFile(
  baseName: string,
  extension: string,
  bytes: Uint8Array,
): ReleaseFile<RemoteFile> {
  const sha256 = computeSha256(bytes);
  const fileName = `${baseName}-${sha256.slice(0, FILE_NAME_HASH_LENGTH)}.${extension}`;
  return {
    relativePath: `${RELEASE_FILES_DIRECTORY_NAME}/${fileName}`,
    bytes,
    descriptor: { url: fileName, sizeBytes: bytes.length, sha256 },
  };
}

function createImageArchives({
  items,
  imagesByKey,
}: ReleaseContent): Promise<ReleaseFile<ImageArchive>[]> {
  const sortedImages = [...imagesByKey].sort(([firstKey], [secondKey]) =>
    firstKey < secondKey ? -1 : 1,
  );
  const illustratedItems = items.filter(item => item.imageKeys.length > 0);
  const itemsByCategory = groupBy(illustratedItems, item => getCategoryId(item.code));

  const archives = [...itemsByCategory].map(async ([categoryId, categoryItems]) => {
    const imageKeys = new Set(categoryItems.flatMap(item => item.imageKeys));
    const images = sortedImages.filter(([imageKey]) => imageKeys.has(imageKey));
    const extractedBytes = images.reduce((sum, [, bytes]) => sum + bytes.length, 0);
    const file = createReleaseFile(`images-${categoryId}`, 'zip', await buildZip(images));
    return {
      ...file,
      descriptor: { ...file.descriptor, categoryId, imageCount: images.length, extractedBytes },
    };
  });
  return Promise.all(archives);
}

/** Builds every file of a release in memory, and the manifest that describes them. */
export async function buildRelease(
  content: ReleaseContent,
): Promise<{ release: Release; files: OutputFile[] }> {
  const { manifest, database, imagesByKey } = content;
  const baseName = `forepeak-${getVersionSlug(manifest.version)}`;
  const databaseFile = createReleaseFile(baseName, 'sqlite', database);
  const archive = await buildZip([
    [ARCHIVE_MANIFEST_NAME, encodeJson(manifest)],
    [ARCHIVE_DATABASE_NAME, database],
  ]);
  const archiveFile = createReleaseFile(baseName, 'zip', archive);
  const imageArchiveFiles = await createImageArchives(content);
  const imageFiles = [...imagesByKey].map(([imageKey, bytes]) => ({
    relativePath: `${IMAGES_DIRECTORY_NAME}/${imageKey}`,
    bytes,
  }));

  const release = releaseSchema.parse({
    ...manifest,
    url: databaseFile.descriptor.url,
    archive: archiveFile.descriptor,
    imageArchives: imageArchiveFiles.map(file => file.descriptor),
  });
  return { release, files: [databaseFile, archiveFile, ...imageArchiveFiles, ...imageFiles] };
}
