import { createStore, delMany, entries, set } from 'idb-keyval';

import type { DirectoryEntry, FileSystem } from '@app/services/types';

import { concatenateBytes, copyRange, type FileBytes } from './bytes';

const DIRECTORY = 'directory';
const ROOT_DIRECTORIES = {
  dataDirectory: '/data',
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
};

type FileNode = FileBytes | typeof DIRECTORY;

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** A file system in memory that writes through to IndexedDB, so that it survives a reload. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const store = createStore('forepeak-files', 'files');
  const nodes = new Map(await entries<string, FileNode>(store));
  const objectUrls = new WeakMap<FileBytes, string>();
  Object.values(ROOT_DIRECTORIES).forEach(path => nodes.set(path, DIRECTORY));

  function findFile(path: string): FileBytes | undefined {
    const node = nodes.get(path);
    return node === DIRECTORY ? undefined : node;
  }

  function getFile(path: string): FileBytes {
    const bytes = findFile(path);
    if (!bytes) throw new Error(`no file at ${path}`);
    return bytes;
  }

  async function writeNode(path: string, node: FileNode): Promise<void> {
    if (nodes.get(getParentPath(path)) !== DIRECTORY)
      throw new Error(`no parent directory for ${path}`);
    nodes.set(path, node);
    await set(path, node, store);
  }

  async function createDirectory(path: string): Promise<void> {
    if (nodes.has(path)) return;
    await createDirectory(getParentPath(path));
    await writeNode(path, DIRECTORY);
  }

  async function removePath(removedPath: string): Promise<void> {
    const paths = [...nodes.keys()].filter(
      path => path === removedPath || path.startsWith(`${removedPath}/`),
    );
    paths.forEach(path => nodes.delete(path));
    await delMany(paths, store);
  }

  async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (nodes.has(destinationPath)) throw new Error(`destinationPath exists: ${destinationPath}`);
    await writeNode(destinationPath, getFile(sourcePath));
  }

  function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
    return writeNode(path, concatenateBytes(findFile(path) ?? new Uint8Array(), bytes));
  }

  function createEntry(path: string): DirectoryEntry {
    const bytes = findFile(path);
    return {
      name: path.slice(path.lastIndexOf('/') + 1),
      isDirectory: !bytes,
      sizeBytes: bytes?.length ?? 0,
    };
  }

  return {
    ...ROOT_DIRECTORIES,
    createDirectory,
    removePath,
    copyFile,
    getFileSize: async path => findFile(path)?.length ?? null,
    listDirectory: async directoryPath =>
      [...nodes.keys()].filter(path => getParentPath(path) === directoryPath).map(createEntry),
    async moveFile(sourcePath, destinationPath) {
      await copyFile(sourcePath, destinationPath);
      await removePath(sourcePath);
    },
    appendFile: async (sourcePath, destinationPath) =>
      appendBytes(destinationPath, getFile(sourcePath)),
    readText: async path => new TextDecoder().decode(getFile(path)),
    writeText: (path, text) => writeNode(path, new TextEncoder().encode(text)),
    readBytes: async path => getFile(path),
    readRange: async (path, offset, length) => copyRange(getFile(path), offset, length),
    appendBytes,
    writeBytes: (path, bytes) => writeNode(path, new Uint8Array(bytes)),
    async computeSha256(path) {
      const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', getFile(path)));
      return Array.from(digest, byte => byte.toString(16).padStart(2, '0')).join('');
    },
    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    getFileUri(path) {
      const bytes = findFile(path) ?? new Uint8Array();
      // Browsers recognise raster formats by their bytes, but SVG only by its type.
      const type = path.endsWith('.svg') ? 'image/svg+xml' : '';
      const objectUrl = objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes], { type }));
      objectUrls.set(bytes, objectUrl);
      return objectUrl;
    },
  };
}
