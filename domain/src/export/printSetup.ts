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

export function getPageSetup(sheetWidth: number, headingRowNumber: number): Partial<PageSetup> {
  return {
    paperSize: A4_PAPER_SIZE,
    orientation: sheetWidth > MAX_PORTRAIT_WIDTH ? 'landscape' : 'portrait',
    fitToPage: true,
    fitToWidth: 1,
    fitToHeight: 0,
    horizontalCentered: true,
    printTitlesRow: `${headingRowNumber}:${headingRowNumber}`,
    margins: { left: 0.4, right: 0.4, top: 0.75, bottom: 0.85, header: 0.4, footer: 0.35 },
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
  header: RequisitionHeader,
  notice: string | null,
): Partial<HeaderFooter> {
  const title = ['Requisition', header.vesselName, header.reference]
    .map(escapeMarginText)
    .filter(text => text !== '')
    .join(' · ');
  return {
    oddHeader: `&L${FONT_CODES}${title}&R${FONT_CODES}Page &P of &N`,
    oddFooter: notice ? formatFooter(notice) : undefined,
  };
}
