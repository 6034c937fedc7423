import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { z } from 'zod';

import { PublishError } from '../publishError';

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

export async function readOptionalFile(filePath: string): Promise<Buffer | null> {
  try {
    return await readFile(filePath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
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

/**
 * Writes a file unless it already has this content. A reader sees the old file or the whole new
 * one, also after a crash.
 */
export async function writeOutputFile(releasesDirectory: string, file: OutputFile): Promise<void> {
  const filePath = path.join(releasesDirectory, file.relativePath);
  if ((await readOptionalFile(filePath))?.equals(file.bytes)) return;

  const temporaryPath = path.join(path.dirname(filePath), `.${randomUUID()}.tmp`);
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, file.bytes, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}
