import { assertWithinLimit, type TableLimits } from './limits';
import type { Sheet } from './sheet';
import { TableError } from './tableError';
import { readWorkbookSheets } from './workbookSheets';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function createDecoder(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch (error) {
    throw new TableError(`"${encoding}" is not an encoding, as windows-1252 and utf-16le are.`, {
      cause: error,
    });
  }
}

function decodeText(bytes: Uint8Array, encoding: string): string {
  const decoder = createDecoder(encoding);
  try {
    // Without `stream`, Node 20 decodes windows-1252 as ISO-8859-1 and loses € and curly quotes.
    const text = decoder.decode(bytes, { stream: true }) + decoder.decode();
    if (text.includes('\0')) throw new Error('decoded text contains U+0000');
    return text;
  } catch (error) {
    throw new TableError(
      `The file cannot be read as an Excel workbook or as ${encoding} text. Open it and save it as "Excel Workbook (.xlsx)" or "CSV UTF-8".`,
      { cause: error },
    );
  }
}

/**
 * Returns the sheets of a workbook, or the text of any other file. The bytes decide which, not the
 * file's name. `encoding` is a `TextDecoder` label.
 */
export async function readFileContent(
  bytes: Uint8Array,
  limits: TableLimits,
  encoding = 'UTF-8',
): Promise<Sheet[] | string> {
  assertWithinLimit(limits, 'fileBytes', bytes.length);
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbookSheets(bytes, limits);
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    throw new TableError(
      'The file is an old Excel file (.xls) or has a password. Open it and save it as "Excel Workbook (.xlsx)" without a password.',
    );
  }
  return decodeText(bytes, encoding);
}
