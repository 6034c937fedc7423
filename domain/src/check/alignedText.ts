import { matchHeading } from '../table/headings';
import { createTextCell, hasNumberCell, type Sheet } from '../table/sheet';
import { hasColumn } from '../table/table';
import { TableError } from '../table/tableError';
import { findRequisitionTables } from './requisitionTables';
import { listFilledLines } from './textLines';

/**
 * Returns the table of a plain-text mail, whose columns are aligned with spaces. Returns null if
 * `text` is no such table, or if a row has an empty cell, because its column is then unknown.
 */
export function parseAlignedText(text: string): Sheet | null {
  const rows = listFilledLines(text).map(({ rowNumber, lineText }) => ({
    rowNumber,
    cells: lineText.split(/\s{2,}/).map(createTextCell),
  }));
  const sheet = { name: null, rows };
  const tables = findRequisitionTables([sheet]);

  for (const table of tables) {
    const irregularRow = table.rows.find(
      row => row.cells.length !== table.headings.length && hasNumberCell(row),
    );
    if (!irregularRow) continue;
    // Without other number columns, the rows can still be read as a typed list.
    if (!hasColumn(table, 'remainingOnBoard') && table.headings.every(matchHeading)) return null;
    throw new TableError(
      `Row ${irregularRow.rowNumber} does not have a value under each heading, so its quantity is not certain. Write "-" in the empty columns, with two spaces between columns.`,
    );
  }
  return tables.length > 0 ? sheet : null;
}
