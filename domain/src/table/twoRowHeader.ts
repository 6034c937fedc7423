import {
  getLabelKey,
  isExactHeading,
  isGenericHeading,
  isOtherNumberLabel,
  isQuantityLabel,
  matchHeading,
} from './headings';
import { hasNumberCell, listOwnTexts, type Row } from './sheet';
import { isUnitValue } from './tableChecks';

interface ColumnHeadings {
  heading: string;
  /** The nearest heading at or before the column, as a merged cell shows it. */
  groupHeading: string;
  subheading: string;
}

function listColumnHeadings(upperRow: Row, lowerRow: Row): ColumnHeadings[] {
  const subheadings = listOwnTexts(lowerRow);
  const columnCount = Math.max(upperRow.cells.length, subheadings.length);
  let groupHeading = '';
  return Array.from({ length: columnCount }, (_, index) => {
    const heading = upperRow.cells[index]?.text ?? '';
    groupHeading = heading || groupHeading;
    return { heading, groupHeading, subheading: subheadings[index] ?? '' };
  });
}

function hasSubheading({ heading, groupHeading, subheading }: ColumnHeadings): boolean {
  if (getLabelKey(groupHeading) === '' || getLabelKey(subheading) === '') return false;
  if (isExactHeading(`${groupHeading} ${subheading}`)) return true;
  return (
    isQuantityLabel(subheading) &&
    (isGenericHeading(heading) || isQuantityLabel(heading) || !matchHeading(heading))
  );
}

/** Recognises "On board" and "Required" under "Quantity", or "Measure" under "Unit of". */
export function isTwoRowHeader(upperRow: Row, lowerRow: Row): boolean {
  const isUpperRowTitle = upperRow.cells.slice(1).every(cell => cell.text === '');
  const columns = listColumnHeadings(upperRow, lowerRow);
  const isLowerRowItem =
    hasNumberCell(lowerRow) ||
    columns.some(
      ({ heading, subheading }) =>
        matchHeading(heading)?.field === 'unit' && isUnitValue(subheading),
    );
  return (
    lowerRow.rowNumber === upperRow.rowNumber + 1 &&
    !isUpperRowTitle &&
    !isLowerRowItem &&
    columns.some(hasSubheading)
  );
}

function joinColumnHeadings({ heading, groupHeading, subheading }: ColumnHeadings): string {
  if (subheading === '') return heading;
  const joinedHeading = `${groupHeading} ${subheading}`.trim();
  // "Qty" under "Approved" is not the requested quantity, and "Unit" under "Price" is no unit.
  const isQualified = isGenericHeading(subheading) && isOtherNumberLabel(groupHeading);
  if (isQualified || isExactHeading(joinedHeading)) return joinedHeading;
  if (matchHeading(subheading) || !matchHeading(heading)) return subheading;
  return isQuantityLabel(heading) || isOtherNumberLabel(subheading) ? joinedHeading : heading;
}

/** Returns one heading for each column of a two-row header. */
export function joinHeaderRows(upperRow: Row, lowerRow: Row): string[] {
  return listColumnHeadings(upperRow, lowerRow).map(joinColumnHeadings);
}
