import pLimit from 'p-limit';

import { IMAGE_KEY_PATTERN } from '@forepeak/domain/release';

import { catchAndLog } from '@app/log/errorLog';
import type { FileSystem } from '@app/services/types';

import { readCacheEntries, writeIndex } from './cacheIndex';

const MAX_CACHE_BYTES = 200_000_000;
export const INDEX_WRITE_DELAY_MS = 2_000;

const CACHE_DIRECTORY_NAME = 'images';

/**
 * A file for each image key, with least-recently-used eviction. Lookups are synchronous and read
 * only memory; they find nothing until `loadEntries` has resolved.
 */
export class ImageCache {
  readonly capacityBytes: number;
  private readonly fileSystem: FileSystem;
  private readonly directory: string;
  private readonly listeners = new Set<() => void>();
  private readonly runInOrder = pLimit(1);
  /** Ordered from least to most recently used. */
  private sizesByKey = new Map<string, number>();
  private totalBytes = 0;
  private pendingLoad: Promise<void> | undefined;
  private indexWriteTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(fileSystem: FileSystem, capacityBytes = MAX_CACHE_BYTES) {
    this.fileSystem = fileSystem;
    this.capacityBytes = capacityBytes;
    this.directory = `${fileSystem.dataDirectory}/${CACHE_DIRECTORY_NAME}`;
  }

  /** Reads the directory once. After a failure, the next call tries again. */
  loadEntries(): Promise<void> {
    this.pendingLoad ??= this.readEntries().catch((error: unknown) => {
      this.pendingLoad = undefined;
      throw error;
    });
    return this.pendingLoad;
  }

  /** Starts the load, and calls `listener` after each change. Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    // The cache stays empty for subscribers. Callers that need an image get the error.
    void catchAndLog('loadImageCache', this.loadEntries());
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  hasImage(imageKey: string): boolean {
    return this.sizesByKey.has(imageKey);
  }

  /** Returns 0 if the image is not cached. */
  getImageBytes(imageKey: string): number {
    return this.sizesByKey.get(imageKey) ?? 0;
  }

  getImageCount(): number {
    return this.sizesByKey.size;
  }

  getTotalBytes(): number {
    return this.totalBytes;
  }

  getFilePath(imageKey: string): string {
    return `${this.directory}/${imageKey}`;
  }

  /** Makes the image the most recently used, if it is cached. */
  markUsed(imageKey: string): void {
    const sizeBytes = this.sizesByKey.get(imageKey);
    if (sizeBytes === undefined) return;
    this.sizesByKey.delete(imageKey);
    this.sizesByKey.set(imageKey, sizeBytes);
    this.scheduleIndexWrite();
  }

  /**
   * Moves the file at `sourcePath` into the cache as the most recently used image. Returns false,
   * and leaves the file, if its sha256 does not start with the hash in `imageKey`.
   */
  async addFile(imageKey: string, sourcePath: string): Promise<boolean> {
    // The key comes from the catalogue file, and becomes a path.
    if (!IMAGE_KEY_PATTERN.test(imageKey)) return false;
    const sizeBytes = await this.fileSystem.getFileSize(sourcePath);
    if (sizeBytes === null || !(await this.matchesKey(imageKey, sourcePath))) return false;

    await this.enqueueMutation(async () => {
      if (this.hasImage(imageKey)) return this.fileSystem.removePath(sourcePath);
      await this.evictImages(this.capacityBytes - sizeBytes);
      if (this.sizesByKey.size === 0) await this.fileSystem.createDirectory(this.directory);
      try {
        await this.fileSystem.moveFile(sourcePath, this.getFilePath(imageKey));
      } catch (error) {
        // A failed move can leave a file that would block the next attempt.
        await this.removeImage(imageKey);
        throw error;
      }
      this.sizesByKey.set(imageKey, sizeBytes);
      this.totalBytes += sizeBytes;
    });
    this.markUsed(imageKey);
    return true;
  }

  /** Removes a cached image that no longer matches its key, so that it can be downloaded again. */
  removeCorruptImage(imageKey: string): Promise<void> {
    return this.enqueueMutation(async () => {
      const filePath = this.getFilePath(imageKey);
      const isMissing = (await this.fileSystem.getFileSize(filePath)) === null;
      if (isMissing || !(await this.matchesKey(imageKey, filePath)))
        await this.removeImage(imageKey);
    });
  }

  removeAllImages(): Promise<void> {
    // A removal that fails may have removed some of the files.
    return this.enqueueMutation(() =>
      this.fileSystem.removePath(this.directory).finally(() => this.readEntries()),
    );
  }

  /** Writes a pending change of order now. After a failure, the next change writes it all. */
  async flushIndex(): Promise<void> {
    if (this.indexWriteTimer === undefined) return;
    clearTimeout(this.indexWriteTimer);
    this.indexWriteTimer = undefined;
    await catchAndLog(
      'writeImageIndex',
      this.enqueueMutation(() =>
        writeIndex(this.fileSystem, this.directory, [...this.sizesByKey.keys()]),
      ),
    );
  }

  private async readEntries(): Promise<void> {
    this.sizesByKey = await readCacheEntries(this.fileSystem, this.directory);
    this.totalBytes = 0;
    for (const sizeBytes of this.sizesByKey.values()) this.totalBytes += sizeBytes;
    this.notifyListeners();
  }

  private scheduleIndexWrite(): void {
    this.indexWriteTimer ??= setTimeout(() => void this.flushIndex(), INDEX_WRITE_DELAY_MS);
  }

  private async matchesKey(imageKey: string, filePath: string): Promise<boolean> {
    const sha256 = await this.fileSystem.computeSha256(filePath);
    return sha256.startsWith(imageKey.slice(0, imageKey.indexOf('.')));
  }

  private async removeImage(imageKey: string): Promise<void> {
    await this.fileSystem.removePath(this.getFilePath(imageKey));
    this.totalBytes -= this.getImageBytes(imageKey);
    this.sizesByKey.delete(imageKey);
  }

  private async evictImages(maxTotalBytes: number): Promise<void> {
    for (const imageKey of this.sizesByKey.keys()) {
      if (this.totalBytes <= maxTotalBytes) return;
      await this.removeImage(imageKey);
    }
  }

  /** Runs changes to the directory one at a time, so that `sizesByKey` always describes it. */
  private enqueueMutation(runMutation: () => Promise<void>): Promise<void> {
    return this.runInOrder(async () => {
      await this.loadEntries();
      await runMutation().finally(() => this.notifyListeners());
    });
  }

  private notifyListeners(): void {
    this.listeners.forEach(listener => listener());
  }
}
