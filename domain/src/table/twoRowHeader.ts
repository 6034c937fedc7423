import { isQuantityLabel, matchHeading } from './headings';
import { listOwnTexts, type Row } from './sheet';

/** Returns whether `row` continues the header, as "On board" and "Required" do under "Quantity". */
export function isSubheadingRow(headerRow: Row, row: Row): boolean {
  return listOwnTexts(row).some((text, index) => {
    const heading = headerRow.cells[index]?.text ?? '';
    return isQuantityLabel(text) && (isQuantityLabel(heading) || !matchHeading(heading));
  });
}

export function joinSubheadings(headerRow: Row, subheadingRow: Row): string[] {
  const subheadings = listOwnTexts(subheadingRow);
  const columnCount = Math.max(headerRow.cells.length, subheadings.length);
  let groupHeading = '';

  return Array.from({ length: columnCount }, (_, index) => {
    const heading = headerRow.cells[index]?.text ?? '';
    const subheading = subheadings[index] ?? '';
    groupHeading = heading || groupHeading;
    if (subheading === '') return heading;

    const joinedHeading = `${groupHeading} ${subheading}`;
    // An unknown word under "Quantity", such as "Approved", makes it another quantity.
    const candidates = [joinedHeading, subheading, isQuantityLabel(heading) ? '' : heading];
    return candidates.find(matchHeading) ?? joinedHeading;
  });
}

/** Returns a row's headings, with "Qty" directly below "Approved" as "Approved Qty". */
export function qualifyQuantityHeadings(headerRow: Row, rowAbove: Row | undefined): string[] {
  const cellsAbove = rowAbove?.rowNumber === headerRow.rowNumber - 1 ? rowAbove.cells : [];
  return headerRow.cells.map(({ text, isInherited }, index) => {
    const textAbove = cellsAbove[index]?.text ?? '';
    const isQualified = !isInherited && isQuantityLabel(text) && isQuantityLabel(textAbove);
    return isQualified ? `${textAbove} ${text}` : text;
  });
}
