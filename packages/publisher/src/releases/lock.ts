import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { lock } from 'proper-lockfile';

import { PublishError } from '../publishError';

const LOCK_NAME = '.publish.lock';

/** A running publisher renews its lock, so only that of a killed one reaches this age. */
const LOCK_EXPIRY_SECONDS = 30;

/**
 * Returns the function that releases the lock. A timer renews it, so the caller must not block the
 * event loop meanwhile. If another process takes the lock over, the library ends this process.
 */
export async function lockReleasesDirectory(
  releasesDirectory: string,
): Promise<() => Promise<void>> {
  await mkdir(releasesDirectory, { recursive: true });
  try {
    return await lock(releasesDirectory, {
      lockfilePath: path.join(releasesDirectory, LOCK_NAME),
      stale: LOCK_EXPIRY_SECONDS * 1000,
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new PublishError(
      `Another publisher is writing to ${releasesDirectory}, so nothing was published. Run the ` +
        `command again. The lock of a killed publisher expires after ${LOCK_EXPIRY_SECONDS} seconds.`,
      { cause: error },
    );
  }
}
