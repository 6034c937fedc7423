import { decodeText } from './encodings';
import { readHtml } from './formats/html';
import { ODS_CONTENT_PATH, readOds } from './formats/ods';
import type { WorkbookContent, WorkbookOptions } from './formats/types';
import { readXls, readXmlSpreadsheet } from './formats/xls';
import { readXlsx } from './formats/xlsx';
import { openZipArchive } from './formats/zipParts';
import { assertWithinLimit } from './limits';
import { TableError } from './tableError';

export type FileContent =
  | ({ kind: 'workbook' } & WorkbookContent)
  | { kind: 'text'; text: string }
  | { kind: 'undecodable'; reason: string };

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** The container of .xls files and of password-protected .xlsx files. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const PDF_SIGNATURE = [0x25, 0x50, 0x44, 0x46];
const SAVE_HINT = 'Open it and save it as "Excel Workbook (.xlsx)"';

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

/** Converts the errors that the format libraries throw on bad input to `TableError`. */
function readWorkbook(readFormat: () => WorkbookContent): FileContent {
  try {
    return { kind: 'workbook', ...readFormat() };
  } catch (error) {
    if (error instanceof TableError) throw error;
    const message = /password|encrypt/i.test(String(error))
      ? `The file has a password. ${SAVE_HINT} without one.`
      : `The file is damaged or is not a spreadsheet. ${SAVE_HINT}.`;
    throw new TableError(message, { cause: error });
  }
}

function readZippedWorkbook(bytes: Uint8Array, options: WorkbookOptions): WorkbookContent {
  const archive = openZipArchive(bytes, options.limits);
  return archive.paths.includes(ODS_CONTENT_PATH)
    ? readOds(archive, options)
    : readXlsx(archive, options);
}

/**
 * Returns the sheets of a workbook, or the text of any other file. The bytes decide which, not the
 * file's name. `encoding` is a `TextDecoder` label. Throws `TableError`.
 */
export function readFileContent(
  bytes: Uint8Array,
  { encoding = 'UTF-8', ...options }: WorkbookOptions & { encoding?: string },
): FileContent {
  assertWithinLimit(options.limits, 'fileBytes', bytes.length);
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return readWorkbook(() => readZippedWorkbook(bytes, options));
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    return readWorkbook(() => readXls(bytes, options));
  }

  const text = decodeText(bytes, encoding);
  const isBinary = text === null ? bytes.includes(0) : text.includes('\0');
  if (isBinary || hasSignature(bytes, PDF_SIGNATURE)) {
    throw new TableError(
      `The file is neither a spreadsheet nor ${encoding} text. ${SAVE_HINT} or "CSV UTF-8".`,
    );
  }
  if (text === null) return { kind: 'undecodable', reason: `The file is not ${encoding} text.` };

  const isMarkup = /^\s*</.test(text);
  if (isMarkup && /<(?:ss:)?Workbook[\s>]/.test(text)) {
    return readWorkbook(() => readXmlSpreadsheet(text.trimStart(), options));
  }
  if (isMarkup && /<(?:table|html)[\s>]/i.test(text)) {
    return readWorkbook(() => readHtml(text, options));
  }
  return { kind: 'text', text };
}
