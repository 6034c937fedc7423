import type { ComponentType } from 'react';

import type { SqlConnection } from '@forepeak/domain/catalogue/sqlConnection';
import type { DecimalSeparator } from '@forepeak/domain/quantities';

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/**
 * Paths are absolute and use `/`. They change when iOS upgrades the app, so store only file names.
 * A method that writes a file requires the parent directory to exist.
 */
export interface FileSystem {
  /** Exists, is private to the app, and is excluded from backups. */
  readonly dataDirectory: string;
  /** Exists, and is visible in the Files app on iOS. On Android it contains `dataDirectory`. */
  readonly documentDirectory: string;
  /** Exists. The system may delete its files at any time. */
  readonly cacheDirectory: string;
  /** Returns null if the file does not exist. */
  getFileSize(filePath: string): Promise<number | null>;
  /** Returns an empty array if the directory does not exist. */
  listDirectory(directoryPath: string): Promise<DirectoryEntry[]>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(directoryPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  removePath(path: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Appends the bytes of one file to another, which is created if absent. It is not atomic. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  readText(filePath: string): Promise<string>;
  writeText(filePath: string, text: string): Promise<void>;
  /** Converting bytes blocks JavaScript, so read a large file with `readRange`. */
  readBytes(filePath: string): Promise<Uint8Array>;
  /** Rejects if the range extends past the end of the file. */
  readRange(filePath: string, offset: number, length: number): Promise<Uint8Array>;
  writeBytes(filePath: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is absent. */
  appendBytes(filePath: string, bytes: Uint8Array): Promise<void>;
  /** Returns lower-case hexadecimal. */
  computeSha256(filePath: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Returns a URI from which an image component can load the file. */
  getFileUri(filePath: string): string;
}

export interface TransferResponse {
  status: number;
  /** Names are lower-case. */
  headers: Record<string, string>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  destinationPath: string;
  signal: AbortSignal;
  /** Called when the headers arrive. Body bytes may already be on disk. */
  onResponse(response: TransferResponse): void;
  /** `receivedBytes` counts the body of this response only. */
  onProgress(receivedBytes: number): void;
}

export interface FileTransfer {
  /**
   * Sends a GET request and writes the body to `destinationPath`, whatever the status. It has no
   * timeout, and it may resolve after a short body or a failed write. When it rejects, the bytes
   * received stay in the file. After an abort it rejects at once and calls no callback, but the
   * file may still grow.
   */
  downloadToFile(request: TransferRequest): Promise<void>;
}

export interface SqlDriver {
  /** A missing or corrupt file rejects either here or at the first query. */
  openReadOnly(filePath: string): Promise<SqlConnection>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface ZipArchiver {
  /** Returns the sum of the entries' declared sizes. Rejects if the file is not a zip. */
  getUncompressedSize(archivePath: string): Promise<number>;
  /** `outputDirectory` must exist. */
  extractArchive(archivePath: string, outputDirectory: string): Promise<void>;
  /** Zips the contents of `sourceDirectory`. `archivePath` must not exist: Android would add to it. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
}

export interface ShareSheet {
  /**
   * Resolves whether the user shares the file or dismisses the sheet. A file in the cache directory
   * is shared in place and must stay there, because the receiving app may read it later.
   */
  shareFile(file: { filePath: string; mimeType: string }): Promise<void>;
}

export interface PickedDocument {
  fileName: string;
  /** Null if the document's provider does not report it. */
  sizeBytes: number | null;
  /** Copies the document into the cache directory and returns the path. The caller removes it. */
  copyToCache(): Promise<string>;
}

export interface DocumentPicker {
  /** Offers files of every type, because providers mislabel them. Returns null on Cancel. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface OpenedDocuments {
  /**
   * Calls `listener` once for each document that another app opens with this one, also the one that
   * launched it. Returns the unsubscribe function.
   */
  subscribe(listener: (openedDocument: PickedDocument) => void): () => void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface Haptics {
  playTick(): void;
}

export interface Connectivity {
  /**
   * Calls `listener` with the current state, possibly asynchronously, and after each change. The
   * state is that of the local network, not of the link ashore. Returns the unsubscribe function.
   */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface AppStateSource {
  /** `status` is `active` while the app is in the foreground. */
  addEventListener(type: 'change', listener: (status: string) => void): { remove(): void };
}

export interface DatePickerProps {
  value: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

export interface AppConfig {
  /** The backend's base URL, without a trailing slash. */
  catalogueUrl: string;
  appVersion: string;
  decimalSeparator: DecimalSeparator;
}

/** Everything that `App` needs from the device. */
export interface Services {
  config: AppConfig;
  appState: AppStateSource;
  clipboard: Clipboard;
  connectivity: Connectivity;
  /** Shown while mounted: an inline calendar on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  documentPicker: DocumentPicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  openedDocuments: OpenedDocuments;
  shareSheet: ShareSheet;
  sqlDriver: SqlDriver;
  /** Keeps the screen on while mounted. */
  WakeLock: ComponentType;
  zipArchiver: ZipArchiver;
}
