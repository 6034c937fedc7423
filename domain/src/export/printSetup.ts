import type { HeaderFooter, PageSetup } from 'exceljs';

import type { RequisitionHeader } from '../requisition/schema';
import { normalizeCellText } from './cellText';

const A4_PAPER_SIZE = 9;
/** In column width units. A wider sheet would print too small on an upright page. */
const MAX_PORTRAIT_WIDTH = 125;
/** Excel reports a workbook as corrupt if a header or footer is longer, format codes included. */
const MAX_FOOTER_LENGTH = 255;
/** The size comes first, so that a digit at the start of the text is not read as part of it. */
const FONT_CODES = '&9&"Arial,Regular"';

const MARGIN_INCHES = { left: 0.4, right: 0.4, top: 0.75, bottom: 0.85, header: 0.4, footer: 0.35 };
const A4_INCHES = { shortSide: 8.27, longSide: 11.69 };
const POINTS_PER_INCH = 72;
/** The narrowest that a column width unit prints. Wider columns scale down, so more rows fit. */
const POINTS_PER_WIDTH_UNIT = 5.25;
/** Leaves room for printers' rounding of row heights, so that no automatic break comes first. */
const PAGE_FILL_RATIO = 0.95;

/** Returns a lower estimate of the sum of row heights that one page holds, in points. */
export function getPageCapacity(sheetWidth: number): number {
  const { shortSide, longSide } = A4_INCHES;
  const { left, right, top, bottom } = MARGIN_INCHES;
  const isLandscape = sheetWidth > MAX_PORTRAIT_WIDTH;
  const width = ((isLandscape ? longSide : shortSide) - left - right) * POINTS_PER_INCH;
  const height = ((isLandscape ? shortSide : longSide) - top - bottom) * POINTS_PER_INCH;
  const scale = Math.min(1, width / (sheetWidth * POINTS_PER_WIDTH_UNIT));
  return (height / scale) * PAGE_FILL_RATIO;
}

interface Pagination {
  rowHeights: number[];
  /** The height of the heading row, which every later page repeats. */
  headingHeight: number;
  /** The number of rows at the end that must share a page. */
  keptRowCount: number;
  pageCapacity: number;
}

/** Returns the numbers of the rows that end a page. A workbook cannot say "keep together". */
export function listPageBreaks({
  rowHeights,
  headingHeight,
  keptRowCount,
  pageCapacity,
}: Pagination): number[] {
  const keptHeight = rowHeights.slice(-keptRowCount).reduce((sum, height) => sum + height, 0);
  const rowNumbers: number[] = [];
  let pageHeight = 0;
  [...rowHeights.slice(0, -keptRowCount), keptHeight].forEach((height, index) => {
    if (pageHeight + height > pageCapacity) {
      rowNumbers.push(index);
      pageHeight = headingHeight;
    }
    pageHeight += height;
  });
  return rowNumbers;
}

export function getPageSetup(sheetWidth: number, headingRowNumber: number): Partial<PageSetup> {
  return {
    paperSize: A4_PAPER_SIZE,
    orientation: sheetWidth > MAX_PORTRAIT_WIDTH ? 'landscape' : 'portrait',
    fitToPage: true,
    fitToWidth: 1,
    fitToHeight: 0,
    horizontalCentered: true,
    printTitlesRow: `${headingRowNumber}:${headingRowNumber}`,
    margins: MARGIN_INCHES,
  };
}

/** An ampersand starts a format code unless it is doubled. */
function escapeMarginText(text: string): string {
  return normalizeCellText(text).replace(/\s+/g, ' ').replace(/&/g, '&&');
}

function formatFooter(notice: string): string {
  const footer = `&C${FONT_CODES}${escapeMarginText(notice)}`;
  if (footer.length <= MAX_FOOTER_LENGTH) return footer;
  return `${normalizeCellText(footer.slice(0, MAX_FOOTER_LENGTH - 1)).replace(/&+$/, '')}…`;
}

/** Every printed page names its requisition and its number, and carries the catalogue's notice. */
export function getHeaderFooter(
  sheetTitle: string,
  header: RequisitionHeader,
  notice: string | null,
): Partial<HeaderFooter> {
  const title = [sheetTitle, header.vesselName, header.reference]
    .map(escapeMarginText)
    .filter(text => text !== '')
    .join(' · ');
  return {
    oddHeader: `&L${FONT_CODES}${title}&R${FONT_CODES}Page &P of &N`,
    oddFooter: notice ? formatFooter(notice) : undefined,
  };
}
