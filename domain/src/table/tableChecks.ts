import { isKnownUnit } from '../units';
import { readCodeCell } from './codeCell';
import { type Field, matchHeading } from './headings';
import { formatRowLocation, listFilledTexts, type Row, type Sheet } from './sheet';
import { TableError } from './tableError';
import { formatHeaderLocation, quoteHeadings, type Table } from './tables';

/** Excludes the spellings that are more often a label or a size: "No.", "Unit", "L" and "M". */
export function isUnitValue(text: string): boolean {
  return text.length > 1 && isKnownUnit(text) && !matchHeading(text);
}

/** Recognises an item row without knowing its columns. */
export function hasCodeAndUnit(row: Row): boolean {
  const texts = listFilledTexts(row);
  return texts.some(isUnitValue) && texts.some(text => readCodeCell(text).code !== null);
}

export function assertNoItemAboveHeader(sheet: Sheet, tables: Table[], remedy: string): void {
  const headerRowNumber = tables[0]?.headerRowNumber ?? Infinity;
  const itemRow = sheet.rows.find(row => row.rowNumber < headerRowNumber && hasCodeAndUnit(row));
  if (!itemRow) return;
  const location = formatRowLocation({ sheetName: sheet.name, rowNumber: itemRow.rowNumber });
  throw new TableError(
    `${location} holds an item, but no row above it has known headings. ${remedy}`,
  );
}

export function assertUnambiguousColumns(table: Table, fields: readonly Field[]): void {
  for (const field of fields) {
    const indexes = table.columnIndexes[field] ?? [];
    if (indexes.length < 2) continue;
    const headings = quoteHeadings(indexes.map(index => table.headings[index] ?? ''));
    throw new TableError(
      `${formatHeaderLocation(table)} has more than one ${field} column: ${headings}. Rename or delete all but one.`,
    );
  }
}

/** Refuses a CSV row whose cells an unquoted separator has moved into the wrong columns. */
export function assertAlignedRow(table: Table, row: Row): void {
  if (table.sheetName !== null) return;
  if (row.cells.slice(table.headings.length).every(cell => cell.text === '')) return;
  throw new TableError(
    `Row ${row.rowNumber} has ${row.cells.length} cells, but the header row has ${table.headings.length}. Put quotation marks around text that contains the separator, or give every column a heading.`,
  );
}
