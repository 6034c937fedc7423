import { isKnownUnit } from '../units';
import { readCodeCell } from './codeCell';
import { type Field, matchHeading } from './headings';
import { hasNumberCell, listFilledTexts, type Row } from './sheet';
import { formatHeaderLocation, getCell, quoteHeadings, type Table } from './table';
import { TableError } from './tableError';

const COMPARED_ROW_COUNT = 20;

/** Excludes the spellings that are more often a label or a size: "No.", "Unit", "L" and "M". */
export function isUnitValue(text: string): boolean {
  return text.length > 1 && isKnownUnit(text) && !matchHeading(text);
}

/** Recognises an item row without knowing its columns. */
export function hasCodeAndUnit(row: Row): boolean {
  const texts = listFilledTexts(row);
  return texts.some(isUnitValue) && texts.some(text => readCodeCell(text).code !== null);
}

/** Recognises the header or footer of a printed page. */
export function hasPageNumber(row: Row): boolean {
  return row.cells.some(cell => /^page:? \d+ ?(?:of|\/) ?\d+$/i.test(cell.text));
}

/** Returns a sentence for users about the first of `fields` that has several columns, or null. */
export function describeAmbiguousField(table: Table, fields: readonly Field[]): string | null {
  for (const field of fields) {
    const indexes = table.columnIndexes[field] ?? [];
    if (indexes.length < 2) continue;
    const headings = quoteHeadings(indexes.map(index => table.headings[index] ?? ''));
    return `${formatHeaderLocation(table)} has more than one ${field} column: ${headings}.`;
  }
  return null;
}

/** Returns whether the unit or the stock holds words, as it does after a split description. */
function hasMisplacedText(table: Table, row: Row): boolean {
  const unit = getCell(table, row, 'unit').text;
  const stock = getCell(table, row, 'remainingOnBoard').text;
  return (unit !== '' && !isKnownUnit(unit)) || /[a-z]/i.test(stock);
}

/** Rejects a CSV row whose cells an unquoted separator has moved into the wrong columns. */
export function assertAlignedRow(table: Table, row: Row): void {
  if (table.sheetName !== null || row.cells.length <= table.headings.length) return;
  // An empty surplus cell is either a trailing separator or an empty last cell that was moved.
  const hasSurplusText = row.cells.slice(table.headings.length).some(cell => cell.text !== '');
  const otherRow = table.rows
    .slice(0, COMPARED_ROW_COUNT)
    .find(candidate => candidate !== row && hasNumberCell(candidate));
  const hasUsualLength = row.cells.length === otherRow?.cells.length;
  if (!hasSurplusText && (hasUsualLength || !hasMisplacedText(table, row))) return;
  throw new TableError(
    `Row ${row.rowNumber} has ${row.cells.length} cells, but the header row has ${table.headings.length}. Put quotation marks around text that contains the separator, or give every column a heading.`,
  );
}
