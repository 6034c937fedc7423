import { groupBy, splitIntoRuns } from '@forepeak/domain/collections';
import { inflectNoun } from '@forepeak/domain/counts';
import { formatRowLocation, type RowLocation } from '@forepeak/domain/table/sheet';

export interface RowError {
  row: RowLocation;
  message: string;
}

export function formatRowError({ row, message }: RowError): string {
  return `  ${formatRowLocation(row)}: ${message}`;
}

function formatSheetRows(sheetName: string | null, rowNumbers: number[]): string {
  const ranges = splitIntoRuns(rowNumbers, (previous, next) => next === previous + 1).map(run =>
    run.length === 1 ? run[0] : `${run[0]}-${run.at(-1)}`,
  );
  const label = sheetName === null ? 'Row' : `Sheet "${sheetName}", row`;
  return `${inflectNoun(rowNumbers.length, label)} ${ranges.join(', ')}`;
}

/** Formats `rows`, which are in file order, as "Rows 2-40, 57". */
export function formatRowRanges(rows: RowLocation[]): string {
  return [...groupBy(rows, row => row.sheetName)]
    .map(([sheetName, sheetRows]) =>
      formatSheetRows(sheetName, [...new Set(sheetRows.map(row => row.rowNumber))]),
    )
    .join('; ');
}
