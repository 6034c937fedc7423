import { readFile, stat } from 'node:fs/promises';

import { assertWithinLimit, type TableLimits } from '@forepeak/domain/table/limits';

import { PublishError } from './publishError';

/** Rejects a file over `limits.fileBytes` before reading it into memory. */
export async function readInputFile(filePath: string, limits: TableLimits): Promise<Buffer> {
  const fileStats = await stat(filePath);
  if (fileStats.isDirectory()) throw new PublishError(`${filePath} is a directory, not a file.`);
  assertWithinLimit(limits, 'fileBytes', fileStats.size);
  return readFile(filePath);
}
