/** What a worksheet hides or strikes through, which SheetJS does not report. Indexes are zero-based. */
export interface SheetStyles {
  hiddenRowIndexes: Set<number>;
  hiddenColumnIndexes: Set<number>;
  /** Keys from `getCellKey`. */
  struckCellKeys: Set<number>;
  /** The cells of which an unknown part may be struck through. */
  partlyStruckCellKeys: Set<number>;
}

/** The same as Excel's. */
export const MAX_COLUMN_COUNT = 16_384;

export const PARTLY_STRUCK_WARNING =
  'In this kind of file, text that is partly struck through is read whole, and such a number is not read. Check the corrected lines.';

export function createSheetStyles(): SheetStyles {
  return {
    hiddenRowIndexes: new Set(),
    hiddenColumnIndexes: new Set(),
    struckCellKeys: new Set(),
    partlyStruckCellKeys: new Set(),
  };
}

export function getCellKey(rowIndex: number, columnIndex: number): number {
  return rowIndex * MAX_COLUMN_COUNT + columnIndex;
}

export function hideColumns(styles: SheetStyles, firstIndex: number, lastIndex: number): void {
  const endIndex = Math.min(lastIndex + 1, MAX_COLUMN_COUNT);
  for (let index = Math.max(firstIndex, 0); index < endIndex; index++) {
    styles.hiddenColumnIndexes.add(index);
  }
}
