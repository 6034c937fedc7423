import path from 'node:path';

import {
  getVersionSlug,
  MAX_VERSION_LENGTH,
  type Release,
  releaseSchema,
} from '@forepeak/domain/release';

import { PublishError } from '../publishError';
import { computeSha256, listFiles, readOptionalJson } from './files';

export const VERSIONS_DIRECTORY_NAME = 'versions';

const VERSION_RECORD_NAME_PATTERN = /^v.*-[0-9a-f]{8}\.json$/;

export function assertValidVersion(version: string): void {
  if (version === '' || version.length > MAX_VERSION_LENGTH || /\p{Cc}/u.test(version)) {
    throw new PublishError(
      `The version must be one line of 1 to ${MAX_VERSION_LENGTH} characters, got ${JSON.stringify(version)}.`,
    );
  }
}

/** Returns the path, in a releases directory, of the manifest copy that is kept for `version`. */
export function getVersionRecordPath(version: string): string {
  return `${VERSIONS_DIRECTORY_NAME}/v${getVersionSlug(version)}-${computeSha256(version).slice(0, 8)}.json`;
}

/** Returns the manifest of every published version, the most recent first. */
export async function listReleases(releasesDirectory: string): Promise<Release[]> {
  const versionsDirectory = path.join(releasesDirectory, VERSIONS_DIRECTORY_NAME);
  const releases: Release[] = [];
  for (const recordPath of await listFiles(versionsDirectory, VERSION_RECORD_NAME_PATTERN)) {
    const release = await readOptionalJson(recordPath, releaseSchema);
    if (release) releases.push(release);
  }
  return releases.sort(
    (first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
  );
}

/** Image keys are content hashes stored in the database, so `databaseSha256` covers images too. */
export async function assertVersionAvailable(
  releasesDirectory: string,
  version: string,
  databaseSha256: string,
): Promise<void> {
  const recordPath = path.join(releasesDirectory, getVersionRecordPath(version));
  const existingRelease = await readOptionalJson(recordPath, releaseSchema);
  if (existingRelease && existingRelease.sha256 !== databaseSha256) {
    throw new PublishError(
      `Version ${version} is already published with different content, and a phone that has it ` +
        'would never be offered the change. Publish under a new version.',
    );
  }
}

/**
 * The app offers only a release that is later than the installed one, so the time follows that of
 * `latestRelease` even if this machine's clock is behind. The latest version keeps its time.
 */
export function choosePublicationTime(version: string, latestRelease: Release | null): string {
  if (latestRelease?.version === version) return latestRelease.publishedAt;
  const earliestTime = latestRelease ? Date.parse(latestRelease.publishedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}
