import { expect } from '@jest/globals';
import { strToU8, zipSync } from 'fflate';

import { DOCUMENT_PREFIX_BYTES, getDocumentKind } from './documentKind';

const createZip = (entryName: string) => zipSync({ [entryName]: strToU8('content') });

it.each([
  ['an archive that starts with its manifest', createZip('manifest.json'), 'catalogue'],
  ['an archive that starts with its database', createZip('catalogue.sqlite'), 'catalogue'],
  ['an archive that starts with an image', createZip('images/0a.webp'), 'catalogue'],
  ['a workbook', createZip('[Content_Types].xml'), 'list'],
  ['JSON', strToU8('{"format":"forepeak-backup"}'), 'backup'],
  ['indented JSON with a byte order mark', strToU8('\ufeff\n{\n  "id": 1 }'), 'backup'],
  ['CSV', strToU8('IMPA,Qty'), 'list'],
  ['an empty file', new Uint8Array(), 'list'],
])('classifies %s', (_name, bytes, expectedKind) => {
  expect(getDocumentKind(bytes.subarray(0, DOCUMENT_PREFIX_BYTES))).toBe(expectedKind);
});
