import { FormError } from './formError';
import { type CellRange, type Corner, type Reference, rewriteReferences } from './references';

/** The line row becomes `lineCount` rows, which moves every row below it. */
export interface RowExpansion {
  lineSheetName: string;
  lineRowNumber: number;
  lineCount: number;
}

export interface FormulaContext extends RowExpansion {
  /** The sheet of the references that name none. */
  sheetName: string;
  /** Starts an error message. */
  location: string;
}

const MAX_ROW_NUMBER = 1_048_576;
/** Ends the text before the argument in `SUM(G10)`, which AutoSum writes under a single row. */
const AGGREGATE_CALL = /\b(?:(?:SUM|COUNTA?|MIN|MAX|AVERAGE)\(|SUBTOTAL\(\d+,)\s*$/i;

/** The line row maps to the first line. */
export function moveFirstRow(rowNumber: number, expansion: RowExpansion): number {
  return rowNumber === expansion.lineRowNumber ? rowNumber : moveLastRow(rowNumber, expansion);
}

/** The line row maps to the last line. */
export function moveLastRow(rowNumber: number, { lineRowNumber, lineCount }: RowExpansion): number {
  if (rowNumber < lineRowNumber) return rowNumber;
  return Math.min(rowNumber + lineCount - 1, MAX_ROW_NUMBER);
}

/** Returns whether `range` has the line row and another, so that it can neither repeat nor move. */
export function spansLineRow(
  { firstRow, lastRow }: CellRange,
  { lineRowNumber }: RowExpansion,
): boolean {
  return firstRow < lastRow && firstRow <= lineRowNumber && lineRowNumber <= lastRow;
}

function moveCorner({ column, row }: Corner, moveRow: (rowNumber: number) => number): Corner {
  return { column, row: row && { ...row, number: moveRow(row.number) } };
}

function isOnLineSheet({ sheetName }: Reference, context: FormulaContext): boolean {
  return (sheetName ?? context.sheetName).toLowerCase() === context.lineSheetName.toLowerCase();
}

function isLineCell(reference: Reference, context: FormulaContext): boolean {
  const { start, end } = reference;
  return !end && start.row?.number === context.lineRowNumber && isOnLineSheet(reference, context);
}

function moveReference(reference: Reference, context: FormulaContext): [Corner, Corner | null] {
  const { start } = reference;
  if (!isOnLineSheet(reference, context)) return [start, reference.end];
  const end = isLineCell(reference, context) ? start : reference.end;
  return [
    moveCorner(start, rowNumber => moveFirstRow(rowNumber, context)),
    end && moveCorner(end, rowNumber => moveLastRow(rowNumber, context)),
  ];
}

/** Rejects the formulas whose targets are known only when they are calculated. */
function rewriteStaticReferences(
  formula: string,
  context: FormulaContext,
  getCorners: (reference: Reference) => [Corner, Corner | null],
): string {
  const createError = (feature: string): FormError =>
    new FormError(
      `${context.location}: ${feature} cannot be adjusted when lines are added. Refer to the cells directly.`,
    );
  if (/\bINDIRECT\(/i.test(formula)) throw createError('INDIRECT');
  return rewriteReferences(formula, reference => {
    if (reference.sheetName?.includes(':')) throw createError(reference.text);
    if (/\bOFFSET\(/i.test(formula) && isOnLineSheet(reference, context)) {
      throw createError('OFFSET');
    }
    return getCorners(reference);
  });
}

/** Moves a list of cells and ranges. Those that include the line row then include every line. */
export function moveRanges(ranges: string, context: FormulaContext): string {
  return rewriteStaticReferences(ranges, context, reference => moveReference(reference, context));
}

/** Moves the references of a formula outside the line row. */
export function moveFormula(formula: string, context: FormulaContext): string {
  return rewriteStaticReferences(formula, context, reference => {
    const { text, offset } = reference;
    const isAggregated =
      AGGREGATE_CALL.test(formula.slice(0, offset)) && formula[offset + text.length] === ')';
    if (isLineCell(reference, context) && !isAggregated) {
      throw new FormError(
        `${context.location}: the formula uses ${text}, which becomes one cell for each line. Use a total such as SUM(${text}), or delete the formula.`,
      );
    }
    return moveReference(reference, context);
  });
}

/**
 * Returns a formula of row `ownRowNumber` as it reads `lineIndex` rows further down. A relative
 * reference to its own row or the one above follows the line. Any other has two readings.
 */
export function repeatFormula(
  formula: string,
  ownRowNumber: number,
  lineIndex: number,
  context: FormulaContext,
): string {
  return rewriteStaticReferences(formula, context, reference => {
    const { start, end, text } = reference;
    const isRelative = (corner: Corner | null): boolean => corner?.row?.isAbsolute === false;
    if (!isRelative(start) && !isRelative(end)) {
      return isLineCell(reference, context) ? [start, null] : moveReference(reference, context);
    }

    const repeatCorner = (corner: Corner): Corner =>
      moveCorner(corner, rowNumber => {
        if (!isRelative(corner)) return moveFirstRow(rowNumber, context);
        const isAdjacent = rowNumber === ownRowNumber || rowNumber === ownRowNumber - 1;
        if (isAdjacent && isOnLineSheet(reference, context)) return rowNumber + lineIndex;
        throw new FormError(
          `${context.location}: ${text} would point to other cells on each line. Put $ before its row numbers.`,
        );
      });
    return [repeatCorner(start), end && repeatCorner(end)];
  });
}
