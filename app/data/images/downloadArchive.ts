import type { ImageArchive } from '@forepeak/domain/release';

import { assertFreeSpace, runInEmptyDirectory } from '@app/transfer/files';
import type { DownloadOptions } from '@app/transfer/resumableDownload';

import type { ImageServices } from './imageServices';

/**
 * Downloads `archive`, or the rest of it, and moves those of `imageKeys` that it holds into the
 * cache. The archive stays on disk until then, so an interrupted extraction downloads nothing again.
 */
export async function downloadArchive(
  { services: { fileSystem, zipArchiver }, cache, archiveDownloads }: ImageServices,
  archive: ImageArchive,
  imageKeys: string[],
  options: DownloadOptions,
): Promise<void> {
  const archivePath = await archiveDownloads.downloadFile(archive, options);

  const outputDirectory = `${fileSystem.dataDirectory}/image-extraction`;
  await runInEmptyDirectory(fileSystem, outputDirectory, async () => {
    await assertFreeSpace(fileSystem, archive.extractedBytes);
    await zipArchiver.extractArchive(archivePath, outputDirectory);
    const expectedKeys = new Set(imageKeys);
    for (const { name } of await fileSystem.listDirectory(outputDirectory)) {
      options.signal.throwIfAborted();
      if (expectedKeys.has(name)) await cache.addFile(name, `${outputDirectory}/${name}`);
    }
  });
  await archiveDownloads.removeDownload(archive);
}
