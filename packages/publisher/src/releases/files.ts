import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { z } from 'zod';

import { PublishError } from '../publishError';

const TEMPORARY_FILE_NAME_PATTERN = /^\.[0-9a-f-]{36}\.tmp$/;

/** A file to write. `relativePath` is relative to the releases directory. */
export interface OutputFile {
  relativePath: string;
  bytes: Uint8Array;
}

export function computeSha256(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

export function encodeJson(value: unknown): Buffer {
  return Buffer.from(`${JSON.stringify(value)}\n`);
}

/** Returns null if `operation` fails because its file or directory does not exist. */
export async function ignoreMissingPath<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function readOptionalFile(filePath: string): Promise<Buffer | null> {
  return ignoreMissingPath(readFile(filePath));
}

/** Returns the paths in `directory` whose names match `namePattern`. The directory need not exist. */
export async function listFiles(directory: string, namePattern: RegExp): Promise<string[]> {
  const names = (await ignoreMissingPath(readdir(directory))) ?? [];
  return names.filter(name => namePattern.test(name)).map(name => path.join(directory, name));
}

export async function readOptionalJson<Value>(
  filePath: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const bytes = await readOptionalFile(filePath);
  try {
    return bytes && schema.parse(JSON.parse(bytes.toString()));
  } catch (cause) {
    throw new PublishError(`${filePath} is corrupt. Restore it from a backup, or delete it.`, {
      cause,
    });
  }
}

/** Passes a new path in `directory` to `operation`, and removes any file that it leaves there. */
export async function runWithTemporaryPath<Result>(
  directory: string,
  operation: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
  await mkdir(directory, { recursive: true });
  try {
    return await operation(temporaryPath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Removes the temporary files of a killed publisher. The caller holds the lock. */
export async function removeStaleTemporaryFiles(directory: string): Promise<void> {
  for (const filePath of await listFiles(directory, TEMPORARY_FILE_NAME_PATTERN))
    await rm(filePath);
}

/**
 * Writes a file unless it already has this content. A reader sees the old file or the whole new
 * one, also after a crash.
 */
export async function writeOutputFile(releasesDirectory: string, file: OutputFile): Promise<void> {
  const filePath = path.join(releasesDirectory, file.relativePath);
  if ((await readOptionalFile(filePath))?.equals(file.bytes)) return;

  await runWithTemporaryPath(path.dirname(filePath), async temporaryPath => {
    await writeFile(temporaryPath, file.bytes, { flush: true });
    await rename(temporaryPath, filePath);
  });
}
