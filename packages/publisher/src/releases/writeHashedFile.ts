import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { rename, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { RELEASE_FILES_DIRECTORY_NAME, type RemoteFile } from '@forepeak/domain/release';

import { ignoreMissingPath, runWithTemporaryPath } from './files';

const FILE_NAME_HASH_LENGTH = 16;

async function computeFileSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

/**
 * Writes a served file atomically, and adds its hash to `fileName`, so that a URL never changes its
 * content. An intact file is not replaced, so it keeps its modification time and its ETag.
 */
export function writeHashedFile(
  releasesDirectory: string,
  fileName: string,
  content: Uint8Array | AsyncIterable<Uint8Array>,
): Promise<RemoteFile> {
  const directory = path.join(releasesDirectory, RELEASE_FILES_DIRECTORY_NAME);
  const { name, ext: extension } = path.parse(fileName);

  return runWithTemporaryPath(directory, async temporaryPath => {
    await writeFile(temporaryPath, content, { flush: true });
    const { size: sizeBytes } = await stat(temporaryPath);
    const sha256 = await computeFileSha256(temporaryPath);
    const url = `${name}-${sha256.slice(0, FILE_NAME_HASH_LENGTH)}${extension}`;
    const filePath = path.join(directory, url);
    const existingSha256 = await ignoreMissingPath(computeFileSha256(filePath));
    if (existingSha256 !== sha256) await rename(temporaryPath, filePath);
    return { url, sizeBytes, sha256 };
  });
}
