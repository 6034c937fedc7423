import { nanoid } from '@reduxjs/toolkit';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FS } from 'react-native-blob-util';

import { catchAndLog } from '@app/log/errorLog';
import type { FileSystem } from '@app/services/types';

export type NativeFiles = Pick<FS, 'appendFile' | 'readFile' | 'slice' | 'unlink' | 'writeFile'>;
type ByteAccess = Pick<FileSystem, 'appendBytes' | 'readBytes' | 'readRange' | 'writeBytes'>;

/** Bytes enter and leave JavaScript as base64. The update benchmark passes its own `fs`. */
export function createByteAccess(fs: NativeFiles, cacheDirectory: string): ByteAccess {
  async function readBytes(filePath: string): Promise<Uint8Array> {
    return toByteArray(await fs.readFile(filePath, 'base64'));
  }

  // The library has no ranged read, and its read stream cannot be paused.
  async function readRange(filePath: string, offset: number, length: number): Promise<Uint8Array> {
    const slicePath = `${cacheDirectory}/${nanoid()}.slice`;
    try {
      await fs.slice(filePath, slicePath, offset, offset + length);
      const bytes = await readBytes(slicePath);
      // iOS resolves after a failed write of the slice.
      if (bytes.length === length) return bytes;
      throw new Error(`Expected ${length} bytes at ${offset} of ${filePath}, got ${bytes.length}`);
    } finally {
      await catchAndLog('removeSlice', fs.unlink(slicePath));
    }
  }

  return {
    readBytes,
    readRange,
    writeBytes: (filePath, bytes) => fs.writeFile(filePath, fromByteArray(bytes), 'base64'),
    async appendBytes(filePath, bytes) {
      await fs.appendFile(filePath, fromByteArray(bytes), 'base64');
    },
  };
}
