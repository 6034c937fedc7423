// Unlike Hermes's decoder, this one has the Chinese, Japanese and Korean encodings.
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import { TableError } from './tableError';

export interface EncodingPreview {
  encoding: string;
  /** The languages that use the encoding, for users. */
  title: string;
  /** The file's first lines that differ between encodings. */
  lines: string[];
}

export const ENCODING_OPTION_HINT =
  'Name its encoding, as in --encoding windows-1252, or save it as "CSV UTF-8".';

const ENCODING_TITLES = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  gbk: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  'windows-1256': 'Arabic',
  'windows-1255': 'Hebrew',
  macintosh: 'Western European (Mac)',
};
const PREVIEW_BYTES = 16_384;
const PREVIEW_LINE_COUNT = 3;
const PREVIEW_LINE_LENGTH = 80;
const PREVIEW_CONTEXT_LENGTH = 24;
const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

function createDecoder(encoding: string): InstanceType<typeof TextDecoder> {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch (error) {
    throw new TableError(`"${encoding}" is not an encoding, as windows-1252 and utf-16le are.`, {
      cause: error,
    });
  }
}

/** Returns null if `bytes` is not text in `encoding`. A byte order mark overrides `encoding`. */
export function decodeText(
  bytes: Uint8Array,
  encoding: string,
  options?: { stream: boolean },
): string | null {
  const decoder = createDecoder(getBOMEncoding(bytes) ?? encoding);
  try {
    return decoder.decode(bytes, options);
  } catch (error) {
    // The name is compared because an engine's own decoder can throw an error of another realm.
    if ((error as Error).name === 'TypeError') return null;
    throw error;
  }
}

function excerptLine(line: string): string {
  const start = Math.max(0, line.search(NON_ASCII_CHARACTER) - PREVIEW_CONTEXT_LENGTH);
  return line.slice(start, start + PREVIEW_LINE_LENGTH).trim();
}

/** Returns how a file reads in each of the offered encodings in which its first text is valid. */
export function previewEncodings(bytes: Uint8Array): EncodingPreview[] {
  const start = Math.max(0, bytes.findIndex(byte => byte >= 0x80) - PREVIEW_CONTEXT_LENGTH);
  const sample = bytes.subarray(start, start + PREVIEW_BYTES);
  // The sample can end within a character.
  const stream = start + PREVIEW_BYTES < bytes.length;
  return Object.entries(ENCODING_TITLES).flatMap(([encoding, title]) => {
    const text = decodeText(sample, encoding, { stream });
    if (text === null) return [];
    const lines = text.split(/[\r\n]+/).filter(line => NON_ASCII_CHARACTER.test(line));
    return { encoding, title, lines: lines.slice(0, PREVIEW_LINE_COUNT).map(excerptLine) };
  });
}
