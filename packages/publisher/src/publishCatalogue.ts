import { assertRemovalsAllowed, planRelease, type ReleaseReport } from './planRelease';
import type { PublishOptions } from './publishOptions';
import { compressDatabase } from './releases/compressDatabase';
import { lockReleasesDirectory } from './releases/lock';
import { assertPreviousReleaseUnchanged } from './releases/previousRelease';
import { writeRelease, type WrittenRelease } from './releases/writeRelease';

export type PublishResult = ReleaseReport & WrittenRelease;

/**
 * Publishes an item list. Every check and every long computation runs before the first write to
 * `releasesDirectory`, so the lock is held only while files are written.
 */
export async function publishCatalogue(options: PublishOptions): Promise<PublishResult> {
  const { releasesDirectory } = options;
  const { content, report } = await planRelease(options);
  assertRemovalsAllowed(report, options);

  options.onProgress?.({ stage: 'writing' });
  const { database, manifest } = content;
  const compressedDatabase = await compressDatabase(
    releasesDirectory,
    database,
    manifest.sha256,
    content,
  );
  const unlockDirectory = await lockReleasesDirectory(releasesDirectory);
  try {
    await assertPreviousReleaseUnchanged(releasesDirectory, report.previousRelease);
    return { ...report, ...(await writeRelease(releasesDirectory, content, compressedDatabase)) };
  } finally {
    await unlockDirectory();
  }
}
