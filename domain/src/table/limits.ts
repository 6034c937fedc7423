import { formatInteger } from '../counts';
import { formatRowLocation, type Sheet } from './sheet';
import { TableError } from './tableError';

export interface TableLimits {
  fileBytes: number;
  /** The inflated size of a workbook's strings, its styles and the sheets that are read. */
  uncompressedBytes: number;
  /** The rows that are not empty, in a text file or in the tables that are read from a workbook. */
  rowCount: number;
  /** The cells of each row up to its last filled one. */
  cellCount: number;
}

const MEGABYTE = 1_000_000;
/** The same as Excel's. */
const MAX_CELL_LENGTH = 32_767;

/** Sized for a phone's memory. */
export const REQUISITION_LIMITS: TableLimits = {
  fileBytes: 10 * MEGABYTE,
  uncompressedBytes: 64 * MEGABYTE,
  rowCount: 10_000,
  cellCount: 600_000,
};

export const ITEM_LIST_LIMITS: TableLimits = {
  fileBytes: 200 * MEGABYTE,
  uncompressedBytes: 120 * MEGABYTE,
  rowCount: 600_000,
  cellCount: 6_000_000,
};

const LIMIT_DESCRIPTIONS: Record<keyof TableLimits, (limit: number) => string> = {
  fileBytes: limit => `is larger than ${limit / MEGABYTE} MB`,
  uncompressedBytes: limit => `is larger than ${limit / MEGABYTE} MB once uncompressed`,
  rowCount: limit => `has more than ${formatInteger(limit)} rows`,
  cellCount: limit => `has more than ${formatInteger(limit)} cells`,
};

export function assertWithinLimit(
  limits: TableLimits,
  limitName: keyof TableLimits,
  value: number,
): void {
  if (value <= limits[limitName]) return;
  const description = LIMIT_DESCRIPTIONS[limitName](limits[limitName]);
  throw new TableError(
    `The list ${description}, which is the limit. Copy only the item rows into a new file.`,
  );
}

export function assertCellLengths({ name, rows }: Sheet): void {
  const row = rows.find(({ cells }) => cells.some(cell => cell.text.length > MAX_CELL_LENGTH));
  if (!row) return;
  const location = formatRowLocation({ sheetName: name, rowNumber: row.rowNumber });
  throw new TableError(
    `${location} has a cell of more than ${formatInteger(MAX_CELL_LENGTH)} characters, which is the limit. Shorten it.`,
  );
}
