import {
  ARCHIVE_DATABASE_NAME,
  ARCHIVE_IMAGES_DIRECTORY_NAME,
  ARCHIVE_MANIFEST_NAME,
} from './release';

export type DocumentKind = 'catalogue' | 'backup' | 'list';

/** Covers a zip's first header and the start of its entry's name. */
export const DOCUMENT_PREFIX_BYTES = 64;

const ZIP_SIGNATURE = 'PK\x03\x04';
const ZIP_ENTRY_NAME_OFFSET = 30;
const CATALOGUE_ENTRY_NAMES = [
  ARCHIVE_MANIFEST_NAME,
  ARCHIVE_DATABASE_NAME,
  `${ARCHIVE_IMAGES_DIRECTORY_NAME}/`,
];
/** A JSON object, after any byte order mark. */
const JSON_START = /^(?:\xef\xbb\xbf)?\s*\{/;

/** Tells from a file's first bytes which reader it is for, since Android may report no name. */
export function getDocumentKind(prefix: Uint8Array): DocumentKind {
  const text = String.fromCharCode(...prefix);
  if (!text.startsWith(ZIP_SIGNATURE)) return JSON_START.test(text) ? 'backup' : 'list';
  const isCatalogue = CATALOGUE_ENTRY_NAMES.some(name =>
    text.startsWith(name, ZIP_ENTRY_NAME_OFFSET),
  );
  return isCatalogue ? 'catalogue' : 'list';
}
