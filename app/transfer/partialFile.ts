import { nanoid } from '@reduxjs/toolkit';

import type { DirectoryEntry, FileSystem } from '@app/services/types';

import { removeEntriesExcept } from './files';

/*
 * The directory of a partial file holds:
 *
 *   <id>.segment                  the body of one response, which may be an error page
 *   <id>.segment.<startByte>      an empty marker: that body is the file from startByte on
 *   <startByte>.chunk             an accepted body that can no longer grow
 *
 * No step changes a file in place, so a failure or a kill at any point loses no accepted byte.
 */
const MARKER_NAME_PATTERN = /^(.+\.segment)\.(\d+)$/;

interface FilePart {
  name: string;
  startByte: number;
  endByte: number;
}

export interface PartialFile {
  /** Changes nothing on disk. */
  getSize(): Promise<number>;
  /** Each request needs its own path, because an aborted transfer may go on writing. */
  createSegmentPath(): string;
  acceptSegment(segmentPath: string, startByte: number): Promise<void>;
  /** Turns the accepted segments into chunks, removes all other files and returns the size. */
  commitSegments(): Promise<number>;
  /** Returns the path of one file that holds all chunks. */
  joinChunks(): Promise<string>;
}

function getChunkName(startByte: number): string {
  return `${startByte}.chunk`;
}

/** Returns undefined if the file is absent or empty. */
function findPart(
  entries: DirectoryEntry[],
  name: string,
  startByte: number,
): FilePart | undefined {
  const sizeBytes = entries.find(entry => entry.name === name)?.sizeBytes;
  return sizeBytes ? { name, startByte, endByte: startByte + sizeBytes } : undefined;
}

/** Returns the chunks that are contiguous from byte 0, in order. */
function findChunks(entries: DirectoryEntry[]): FilePart[] {
  const chunks: FilePart[] = [];
  let chunk = findPart(entries, getChunkName(0), 0);
  while (chunk) {
    chunks.push(chunk);
    chunk = findPart(entries, getChunkName(chunk.endByte), chunk.endByte);
  }
  return chunks;
}

function getEndByte(parts: FilePart[]): number {
  return parts[parts.length - 1]?.endByte ?? 0;
}

/** Returns the accepted segment that extends the chunks, if there is one. */
function findNextSegment(entries: DirectoryEntry[]): FilePart | undefined {
  const chunkBytes = getEndByte(findChunks(entries));
  return entries
    .map(({ name }) => {
      const [, segmentName, startByte] = MARKER_NAME_PATTERN.exec(name) ?? [];
      return segmentName ? findPart(entries, segmentName, Number(startByte)) : undefined;
    })
    .find(part => part && [0, chunkBytes].includes(part.startByte) && part.endByte > chunkBytes);
}

export function createPartialFile(
  fileSystem: FileSystem,
  directory: string,
  totalBytes: number,
): PartialFile {
  const getPath = (name: string): string => `${directory}/${name}`;
  const listEntries = (): Promise<DirectoryEntry[]> => fileSystem.listDirectory(directory);

  /** Copies `parts` into one new file, and returns its path. */
  async function concatenateParts(parts: FilePart[]): Promise<string> {
    const outputPath = getPath(`${nanoid()}.copy`);
    let expectedBytes = 0;
    for (const { name, startByte, endByte } of parts) {
      await fileSystem.appendFile(getPath(name), outputPath);
      expectedBytes += endByte - startByte;
    }
    // iOS does not report failed writes.
    const sizeBytes = (await fileSystem.getFileSize(outputPath)) ?? 0;
    if (sizeBytes < expectedBytes) {
      throw new Error(`expected ${expectedBytes} bytes in ${outputPath}, got ${sizeBytes}`);
    }
    return outputPath;
  }

  async function commitSegment(segment: FilePart, chunks: FilePart[]): Promise<void> {
    const canGrow = segment.endByte < totalBytes;
    const sourcePath = canGrow ? await concatenateParts([segment]) : getPath(segment.name);
    const replacedChunks = chunks.filter(chunk => chunk.startByte >= segment.startByte);
    for (const { name } of replacedChunks) await fileSystem.removePath(getPath(name));
    await fileSystem.moveFile(sourcePath, getPath(getChunkName(segment.startByte)));
  }

  return {
    async getSize() {
      const entries = await listEntries();
      return findNextSegment(entries)?.endByte ?? getEndByte(findChunks(entries));
    },
    createSegmentPath: () => getPath(`${nanoid()}.segment`),
    acceptSegment: (segmentPath, startByte) =>
      fileSystem.writeText(`${segmentPath}.${startByte}`, ''),
    async commitSegments() {
      const entries = await listEntries();
      const segment = findNextSegment(entries);
      if (segment) await commitSegment(segment, findChunks(entries));

      const chunks = findChunks(segment ? await listEntries() : entries);
      const chunkNames = chunks.map(chunk => chunk.name);
      await removeEntriesExcept(fileSystem, directory, chunkNames);
      return getEndByte(chunks);
    },
    async joinChunks() {
      const chunks = findChunks(await listEntries());
      return chunks.length === 1 ? getPath(getChunkName(0)) : concatenateParts(chunks);
    },
  };
}
