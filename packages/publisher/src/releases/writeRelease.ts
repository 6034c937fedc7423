import pMap from 'p-map';

import { LATEST_MANIFEST_FILE_NAME, type Release } from '@forepeak/domain/release';

import { encodeJson, type OutputFile, writeOutputFile } from './files';
import { getVersionRecordPath } from './versions';

const WRITE_CONCURRENCY = 16;

/** Writes the manifest last, so that it never refers to a missing file. No file is removed. */
export async function writeRelease(
  releasesDirectory: string,
  release: Release,
  files: OutputFile[],
): Promise<void> {
  await pMap(files, file => writeOutputFile(releasesDirectory, file), {
    concurrency: WRITE_CONCURRENCY,
  });

  for (const relativePath of [getVersionRecordPath(release.version), LATEST_MANIFEST_FILE_NAME]) {
    await writeOutputFile(releasesDirectory, { relativePath, bytes: encodeJson(release) });
  }
}
