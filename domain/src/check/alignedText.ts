import { matchHeading } from '../table/headings';
import { assertWithinLimit, REQUISITION_LIMITS } from '../table/limits';
import { createTextCell, hasNumberCell, type Sheet } from '../table/sheet';
import { hasColumn } from '../table/table';
import { TableError } from '../table/tableError';
import { findHeadedTables } from './requisitionTables';
import { listFilledLines } from './textLines';

/**
 * Returns the table of a plain-text mail, whose columns are aligned with spaces. Returns null if
 * `text` is no such table, or if a row has an empty cell, because its column is then unknown.
 */
export function parseAlignedText(text: string): Sheet | null {
  let cellCount = 0;
  const rows = listFilledLines(text).map(({ rowNumber, lineText }) => {
    const texts = lineText.split(/\s{2,}/);
    cellCount += texts.length;
    assertWithinLimit(REQUISITION_LIMITS, 'cellCount', cellCount);
    return { rowNumber, cells: texts.map(createTextCell) };
  });
  const sheet = { name: null, rows };
  const tables = findHeadedTables(sheet);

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
