import type { Document, Element } from 'domhandler';
import { strToU8, unzipSync, type Zippable, zipSync } from 'fflate';

import { decodeXml, scanXml } from '../table/formats/scanXml';
import { normalizePartPath } from '../table/formats/zipParts';
import { FormError } from './formError';
import { getAttribute, listChildren, parseXml, removeChildren, serializeXml } from './xml';

export interface Relationship {
  id: string;
  /** The last segment of the type's URI, such as `worksheet`. */
  type: string;
  path: string;
}

/** The parts of an .xlsx file. Every path is normalised by `normalizePartPath`. */
export interface WorkbookPackage {
  paths: string[];
  readText(path: string): string;
  /** Returns the root element of an XML part. Changes to it are saved. */
  openPart(path: string): Element;
  /** The empty `ownerPath` stands for the package itself. */
  listRelationships(ownerPath: string): Relationship[];
  removePart(ownerPath: string, relationship: Relationship): void;
  /** A part that was not changed keeps its bytes. */
  saveFile(): Uint8Array;
}

/** Every ship downloads the form, and a phone parses it for each export. */
const MAX_FILE_MEGABYTES = 2;
const MAX_UNCOMPRESSED_MEGABYTES = 5;
const MEGABYTE = 1_000_000;
const SIZE_HINT = 'Use smaller pictures, and delete unused sheets, rows and columns.';

export const CONTENT_TYPES_PATH = '[content_types].xml';
export const FILE_TYPE_HINT = 'Save it as "Excel Workbook (.xlsx)", without a password to open.';
const COMPRESSED_IMAGE_PATH = /\.(?:png|jpe?g|gif)$/;

export function assertFormFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_MEGABYTES * MEGABYTE) return;
  throw new FormError(`The form is larger than ${MAX_FILE_MEGABYTES} MB. ${SIZE_HINT}`);
}

function createUnreadableError(cause: unknown): FormError {
  return new FormError(`The form is not a readable .xlsx file. ${FILE_TYPE_HINT}`, { cause });
}

function inflateEntries(bytes: Uint8Array): Record<string, Uint8Array> {
  assertFormFileSize(bytes.length);
  let uncompressedBytes = 0;
  try {
    return unzipSync(bytes, {
      filter({ name, originalSize }) {
        uncompressedBytes += originalSize;
        if (uncompressedBytes <= MAX_UNCOMPRESSED_MEGABYTES * MEGABYTE) return !name.endsWith('/');
        throw new FormError(
          `The form is larger than ${MAX_UNCOMPRESSED_MEGABYTES} MB once uncompressed. ${SIZE_HINT}`,
        );
      },
    });
  } catch (error) {
    throw error instanceof FormError ? error : createUnreadableError(error);
  }
}

/** The tree parser repairs malformed XML silently, so the strict scanner reads it first. */
function parseWellFormedXml(xml: string): Document {
  try {
    scanXml(xml, { onElement() {} });
  } catch (error) {
    throw createUnreadableError(error);
  }
  return parseXml(xml);
}

function getRelationshipsPath(ownerPath: string): string {
  return ownerPath.replace(/[^/]*$/, '_rels/$&.rels');
}

function resolveTargetPath(ownerPath: string, target: string): string {
  const segments = target.startsWith('/') ? [] : ownerPath.split('/').slice(0, -1);
  for (const segment of normalizePartPath(target).split('/')) {
    if (segment === '..') segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  return segments.join('/');
}

export function openWorkbookPackage(fileBytes: Uint8Array): WorkbookPackage {
  const entries = new Map(
    Object.entries(inflateEntries(fileBytes)).map(([name, bytes]) => [
      normalizePartPath(name),
      { name, bytes },
    ]),
  );
  const openParts = new Map<string, { tree: Document; originalXml: string }>();
  const readText = (path: string): string => decodeXml(entries.get(path)?.bytes);

  function openPart(path: string): Element {
    if (!openParts.has(path)) {
      const tree = parseWellFormedXml(readText(path));
      openParts.set(path, { tree, originalXml: serializeXml(tree) });
    }
    const [root] = listChildren(openParts.get(path)?.tree);
    if (!root) throw createUnreadableError(new Error(`part "${path}" is missing or empty`));
    return root;
  }

  return {
    paths: [...entries.keys()],
    readText,
    openPart,
    listRelationships(ownerPath) {
      const path = getRelationshipsPath(ownerPath);
      return (entries.has(path) ? listChildren(openPart(path)) : []).map(element => ({
        id: getAttribute(element, 'Id'),
        type: getAttribute(element, 'Type').replace(/^.*\//, ''),
        path: resolveTargetPath(ownerPath, getAttribute(element, 'Target')),
      }));
    },
    removePart(ownerPath, { id, path }) {
      entries.delete(path);
      removeChildren(openPart(getRelationshipsPath(ownerPath)), child => child.attribs.Id === id);
      removeChildren(
        openPart(CONTENT_TYPES_PATH),
        child => normalizePartPath(getAttribute(child, 'PartName')) === path,
      );
    },
    saveFile() {
      const files: Zippable = {};
      for (const [path, { name, bytes }] of entries) {
        const part = openParts.get(path);
        const xml = part && serializeXml(part.tree);
        files[name] = [
          xml && xml !== part.originalXml ? strToU8(xml) : bytes,
          { level: COMPRESSED_IMAGE_PATH.test(path) ? 0 : 2 },
        ];
      }
      return zipSync(files);
    },
  };
}
