import type { RemoteFile } from '@forepeak/domain/release';

import { catchAndLog } from '@app/log/errorLog';

import { createCatalogueApi, type TransferServices } from './catalogueApi';
import { assertFreeSpace, removeEntriesExcept, verifyFile } from './files';
import { createPartialFile, type PartialFile } from './partialFile';
import { getFailure, TransferError } from './transferError';

export interface DownloadOptions {
  signal: AbortSignal;
  /** Called while bytes arrive, and after the last. `bytesDone` includes the bytes of earlier attempts. */
  onProgress(bytesDone: number): void;
  /** Called when every byte is on disk, before the checksum is computed. */
  onVerify?(): void;
}

export interface ResumableDownloads {
  /** Returns how many bytes of `file` are on disk. It is safe to call at any time. */
  getDownloadedBytes(file: RemoteFile): Promise<number>;
  /**
   * Requests the missing bytes of `file` once, verifies its sha256 and returns its path. The bytes
   * stay on disk until they are removed, except after a checksum mismatch. It needs free space for
   * twice the file's size. Run only one call at a time for a file.
   */
  downloadFile(file: RemoteFile, options: DownloadOptions): Promise<string>;
  removeDownload(file: RemoteFile): Promise<void>;
  removeDownloadsExcept(keptFiles: RemoteFile[]): Promise<void>;
}

/** `directory` is created when needed, and must hold nothing but these downloads. */
export function createResumableDownloads(
  services: TransferServices,
  directory: string,
): ResumableDownloads {
  const { fileSystem } = services;
  const api = createCatalogueApi(services);
  const getFileDirectory = (file: RemoteFile): string => `${directory}/${file.sha256}`;
  const getPartialFile = (file: RemoteFile): PartialFile =>
    createPartialFile(fileSystem, getFileDirectory(file), file.sizeBytes);
  const removeDownload = (file: RemoteFile): Promise<void> =>
    fileSystem.removePath(getFileDirectory(file));

  async function downloadRemainder(
    file: RemoteFile,
    startByte: number,
    { signal, onProgress }: DownloadOptions,
  ): Promise<void> {
    const partialFile = getPartialFile(file);
    const destinationPath = partialFile.createSegmentPath();
    let acceptedStartByte: number | undefined;
    let acceptance: Promise<unknown> | undefined;

    // Acceptance is recorded at once, to survive a kill, and again afterwards in case that failed.
    function onAccept(bodyStartByte: number): void {
      acceptedStartByte = bodyStartByte;
      acceptance = catchAndLog(
        'acceptSegment',
        partialFile.acceptSegment(destinationPath, bodyStartByte),
      );
    }
    try {
      await api.downloadRange({ file, startByte, destinationPath, signal, onAccept, onProgress });
    } finally {
      await acceptance;
      if (acceptedStartByte !== undefined) {
        await partialFile.acceptSegment(destinationPath, acceptedStartByte);
      }
    }

    const receivedBytes = (await fileSystem.getFileSize(destinationPath)) ?? 0;
    const sizeBytes = await partialFile.commitSegments();
    if (sizeBytes < file.sizeBytes) {
      const error = new TransferError(
        'noConnection',
        `expected ${file.sizeBytes} bytes of ${file.url}, got ${sizeBytes}`,
      );
      error.receivedBytes = receivedBytes;
      throw error;
    }
  }

  async function downloadFile(file: RemoteFile, options: DownloadOptions): Promise<string> {
    const partialFile = getPartialFile(file);
    try {
      await fileSystem.createDirectory(getFileDirectory(file));
      const startByte = await partialFile.commitSegments();
      if (startByte < file.sizeBytes) await downloadRemainder(file, startByte, options);

      options.signal.throwIfAborted();
      // The platforms throttle progress events, and may drop the last one.
      options.onProgress(file.sizeBytes);
      options.onVerify?.();
      const filePath = await partialFile.joinChunks();
      await verifyFile(fileSystem, filePath, file);
      return filePath;
    } catch (error) {
      const { reason } = getFailure(error);
      if (reason === 'checksumMismatch') await removeDownload(file);
      options.signal.throwIfAborted();
      // Both platforms report a full disk as an interrupted or short transfer.
      if (reason === 'noConnection' || reason === 'unknown') {
        await assertFreeSpace(fileSystem, file.sizeBytes - (await partialFile.getSize()));
      }
      throw error;
    }
  }

  return {
    getDownloadedBytes: file => getPartialFile(file).getSize(),
    downloadFile,
    removeDownload,
    removeDownloadsExcept(keptFiles) {
      const keptNames = keptFiles.map(file => file.sha256);
      return removeEntriesExcept(fileSystem, directory, keptNames);
    },
  };
}
