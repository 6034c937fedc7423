import path from 'node:path';

import type { CellValue, Style, Worksheet } from 'exceljs';
import { unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';

import { loadExcelJs } from '@forepeak/domain/table/loadExcelJs';

const LOGO_FILE = path.join(__dirname, 'formLogo.svg');
const REVISION_DATE = new Date(2027, 0, 1);

const BRAND_COLOR = { argb: 'FF14405C' };
const FONT = { name: 'Arial', size: 10 };
const LINE = { style: 'thin', color: BRAND_COLOR } as const;
const VALUE_STYLE: Partial<Style> = {
  font: FONT,
  border: { top: LINE, left: LINE, bottom: LINE, right: LINE },
  alignment: { horizontal: 'left', vertical: 'middle' },
};
const CENTRED_STYLE: Partial<Style> = {
  ...VALUE_STYLE,
  alignment: { horizontal: 'center', vertical: 'middle' },
};
const DATE_STYLE: Partial<Style> = { ...VALUE_STYLE, numFmt: 'd mmm yyyy' };
const LABEL_STYLE: Partial<Style> = {
  ...VALUE_STYLE,
  font: { ...FONT, bold: true },
  fill: { type: 'pattern', pattern: 'solid', fgColor: { argb: 'FFE4EDF3' } },
};
const HEADING_STYLE: Partial<Style> = {
  ...CENTRED_STYLE,
  font: { ...FONT, bold: true, color: { argb: 'FFFFFFFF' } },
  fill: { type: 'pattern', pattern: 'solid', fgColor: BRAND_COLOR },
};
const TITLE_STYLE: Partial<Style> = { font: { ...FONT, size: 16, bold: true, color: BRAND_COLOR } };

const COLUMN_WIDTHS = [5, 11, 44, 8, 10, 10, 24];
const ROW_HEIGHTS = [28, 26, 8, 19, 19, 19, 19, 19, 8, 21, 19, 19, 12, 34, 20];

/** A range is merged. */
const CELLS: [range: string, value: CellValue, style: Partial<Style>][] = [
  ['C1:G1', 'Grey Petrel Shipping', TITLE_STYLE],
  [
    'C2:G2',
    'Stores requisition, form PUR-04, revision 3',
    { font: FONT, alignment: { vertical: 'top' } },
  ],
  ['A4:B4', 'Vessel', LABEL_STYLE],
  ['C4', '{{vesselName}}', VALUE_STYLE],
  ['D4:E4', 'Requisition no.', LABEL_STYLE],
  ['F4:G4', '{{reference}}', VALUE_STYLE],
  ['A5:B5', 'IMO number', LABEL_STYLE],
  ['C5', '{{imoNumber}}', VALUE_STYLE],
  ['D5:E5', 'Date', LABEL_STYLE],
  ['F5:G5', '{{date}}', DATE_STYLE],
  ['A6:B6', 'Department', LABEL_STYLE],
  ['C6', '{{department}}', VALUE_STYLE],
  ['D6:E6', 'Priority', LABEL_STYLE],
  ['F6:G6', '{{priority}}', VALUE_STYLE],
  ['A7:B7', 'Delivery port', LABEL_STYLE],
  ['C7', '{{deliveryPort}}', VALUE_STYLE],
  ['D7:E7', 'Required by', LABEL_STYLE],
  ['F7:G7', '{{requiredByDate}}', DATE_STYLE],
  ['A8:B8', 'Note', LABEL_STYLE],
  ['C8:G8', '{{note}}', VALUE_STYLE],
  ['A10', 'No', HEADING_STYLE],
  ['B10', 'IMPA code', HEADING_STYLE],
  ['C10', 'Description', HEADING_STYLE],
  ['D10', 'Unit', HEADING_STYLE],
  ['E10', 'On board', HEADING_STYLE],
  ['F10', 'Quantity', HEADING_STYLE],
  ['G10', 'Remark', HEADING_STYLE],
  ['A11', '{{line.number}}', CENTRED_STYLE],
  ['B11', '{{line.code}}', CENTRED_STYLE],
  ['C11', '{{line.description}}', VALUE_STYLE],
  ['D11', '{{line.unit}}', CENTRED_STYLE],
  ['E11', '{{line.remainingOnBoard}}', CENTRED_STYLE],
  ['F11', '{{line.quantity}}', CENTRED_STYLE],
  ['G11', '{{line.remark}}', VALUE_STYLE],
  ['A12:G12', 'Total lines: {{lineCount}}', LABEL_STYLE],
  ['A14:B14', 'Requested by', LABEL_STYLE],
  ['C14', '{{requestedBy}}', VALUE_STYLE],
  ['D14:E14', 'Approved by', LABEL_STYLE],
  ['F14:G14', '{{approvedBy}}', VALUE_STYLE],
  ['A15:G15', '{{notice}}', { font: { ...FONT, size: 8, italic: true } }],
];

function writeCells(sheet: Worksheet): void {
  sheet.columns = COLUMN_WIDTHS.map(width => ({ width }));
  for (const [range, value, style] of CELLS) {
    const [address = range, lastAddress] = range.split(':');
    Object.assign(sheet.getCell(address), { value, style });
    if (lastAddress) sheet.mergeCells(range);
  }
  ROW_HEIGHTS.forEach((height, index) => {
    sheet.getRow(index + 1).height = height;
  });
}

/** Returns the .xlsx form of an invented company. Every call gives the same bytes. */
export async function createSampleForm(): Promise<Uint8Array> {
  const workbook = new (loadExcelJs().Workbook)();
  workbook.created = REVISION_DATE;
  workbook.modified = REVISION_DATE;
  const sheet = workbook.addWorksheet('PUR-04', {
    views: [{ showGridLines: false }],
    headerFooter: { oddFooter: '&LPUR-04, revision 3&RPage &P of &N' },
    pageSetup: { paperSize: 9, fitToPage: true, fitToHeight: 0, printTitlesRow: '10:10' },
  });
  writeCells(sheet);

  const logo = await sharp(LOGO_FILE).png({ palette: true }).toBuffer();
  sheet.addImage(workbook.addImage({ base64: logo.toString('base64'), extension: 'png' }), {
    tl: { col: 0.5, row: 0.1 },
    ext: { width: 64, height: 64 },
  });
  // exceljs dates each zip entry with the current time.
  const parts = unzipSync(new Uint8Array(await workbook.xlsx.writeBuffer()));
  return zipSync(parts, { mtime: REVISION_DATE });
}
