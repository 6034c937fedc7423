import type { Element } from 'domhandler';

import { assertNoPlaceholder } from './cellTemplate';
import { formatCellLocation, FormError } from './formError';
import { formatAddress } from './references';
import { type FormulaContext, moveRanges } from './rowExpansion';
import {
  createElement,
  findChild,
  findElements,
  getText,
  listChildren,
  parseXml,
  updateText,
} from './xml';

const ANCHOR_ELEMENTS = ['twoCellAnchor', 'oneCellAnchor', 'absoluteAnchor'];

/** Drawings count rows and columns from zero. */
function readOneBasedNumber(parent: Element | undefined, localName: string): number {
  return Number(getText(findChild(parent, localName))) + 1;
}

/** A corner on the upper edge of a row covers nothing of that row. */
function readLastRow(lowerCorner: Element): number {
  const isOnUpperEdge = Number(getText(findChild(lowerCorner, 'rowOff'))) === 0;
  return readOneBasedNumber(lowerCorner, 'row') - (isOnUpperEdge ? 1 : 0);
}

/** Replaces a picture's lower corner with its size, so that an enlarged row does not stretch it. */
function fixPictureSize(anchor: Element, lowerCorner: Element): void {
  const [transform] = findElements(listChildren(anchor, 'pic'), ['xfrm']);
  const { cx = '0', cy = '0' } = findChild(transform, 'ext')?.attribs ?? {};
  if (cy === '0') return;
  const size = createElement(anchor, 'ext', { cx, cy });
  anchor.children = anchor.children.map(child => (child === lowerCorner ? size : child));
  anchor.name = anchor.name.replace('twoCellAnchor', 'oneCellAnchor');
  delete anchor.attribs.editAs;
}

function moveAnchor(
  anchor: Element,
  enlargedRowNumbers: Set<number>,
  { sheetName, lineSheetName, lineRowNumber, lineCount }: FormulaContext,
): void {
  const upperCorner = findChild(anchor, 'from');
  const lowerCorner = findChild(anchor, 'to');
  const firstRow = readOneBasedNumber(upperCorner, 'row');
  const lastRow = lowerCorner ? Math.max(firstRow, readLastRow(lowerCorner)) : firstRow;
  const address = formatAddress(readOneBasedNumber(upperCorner, 'col'), firstRow);
  const location = formatCellLocation(sheetName, address);
  assertNoPlaceholder(getText(anchor), location, 'a text box');

  const isStretched = [...enlargedRowNumbers].some(row => firstRow <= row && row <= lastRow);
  if (lowerCorner && isStretched) fixPictureSize(anchor, lowerCorner);
  if (sheetName !== lineSheetName) return;
  if (!upperCorner) {
    throw new FormError(
      `Sheet "${sheetName}": a picture or shape is anchored to the page, so it cannot be moved. Anchor it to a cell.`,
    );
  }
  if (lastRow < lineRowNumber) return;
  if (firstRow <= lineRowNumber) {
    throw new FormError(
      `${location}: a picture or shape overlaps the line row. Move it above or below row ${lineRowNumber}.`,
    );
  }
  for (const row of [upperCorner, lowerCorner].flatMap(corner => listChildren(corner, 'row'))) {
    updateText(row, index => String(Number(index) + lineCount - 1));
  }
}

/** Moves the pictures, shapes and text boxes that are below the line row. */
export function moveDrawing(
  drawing: Element,
  enlargedRowNumbers: Set<number>,
  context: FormulaContext,
): void {
  for (const anchor of findElements([drawing], ANCHOR_ELEMENTS)) {
    moveAnchor(anchor, enlargedRowNumbers, context);
  }
}

/** Returns the cell of a comment, or the cell under the lower right corner of a control. */
function readLegacyPosition(shape: Element): { column: number; row: number } {
  if (findChild(shape, 'Row')) {
    return { column: readOneBasedNumber(shape, 'Column'), row: readOneBasedNumber(shape, 'Row') };
  }
  // Each corner has four numbers: column, offset, row, offset.
  const [columnIndex, , rowIndex] = getText(findChild(shape, 'Anchor')).split(',').slice(4);
  return { column: Number(columnIndex) + 1, row: Number(rowIndex) + 1 };
}

/** Comments and controls are VML, which need not be well-formed XML, so it is never rewritten. */
export function assertLegacyDrawingUnaffected(vml: string, context: FormulaContext): void {
  const { sheetName, lineSheetName, lineRowNumber } = context;
  for (const shape of findElements(listChildren(parseXml(vml)), ['ClientData'])) {
    const { column, row } = readLegacyPosition(shape);
    const links = findElements([shape], ['FmlaLink', 'FmlaRange']).map(getText);
    const isMoved = sheetName === lineSheetName && row >= lineRowNumber;
    if (isMoved || links.some(link => moveRanges(link, context) !== link)) {
      throw new FormError(
        `${formatCellLocation(sheetName, formatAddress(column, row))}: a comment or control cannot be moved. Keep it and its linked cells above row ${lineRowNumber}, or delete it.`,
      );
    }
  }
}
