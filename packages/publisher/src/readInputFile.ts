import { readFile, stat } from 'node:fs/promises';

import { assertWithinLimit, type TableLimits } from '@forepeak/domain/table/limits';

import { PublishError } from './publishError';

/** `assertSize` can reject the file before it is read into memory. */
export async function readLimitedFile(
  filePath: string,
  assertSize: (sizeBytes: number) => void,
): Promise<Buffer> {
  const fileStats = await stat(filePath);
  if (fileStats.isDirectory()) throw new PublishError(`${filePath} is a directory, not a file.`);
  assertSize(fileStats.size);
  return readFile(filePath);
}

export function readInputFile(filePath: string, limits: TableLimits): Promise<Buffer> {
  return readLimitedFile(filePath, sizeBytes => assertWithinLimit(limits, 'fileBytes', sizeBytes));
}
