import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import type { CellValue, Workbook, Worksheet } from 'exceljs';
import { zipSync } from 'fflate';

import { fillForm } from '@forepeak/domain/form/fillForm';
import { EMPTY_HEADER } from '@forepeak/domain/requisition/requisition';
import type { LineContent, RequisitionHeader } from '@forepeak/domain/requisition/schema';
import { loadExcelJs } from '@forepeak/domain/table/loadExcelJs';

import { createWorkbookFile } from './spreadsheets';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures/forms');
const EXPORTED_AT = new Date(2027, 0, 8, 14, 30);

export const HEADING_ROW = ['Description', 'Unit', 'Quantity', 'IMPA code'];
export const LINE_ROW = [
  '{{line.description}}',
  '{{line.unit}}',
  '{{line.quantity}}',
  '{{line.code}}',
];

/**
 * XML in Excel's manner, with the lines in row 7: rich text, shared formulas, a calculation chain,
 * conditional formats, validations, two pictures, print titles and three sheets.
 */
export function createExcelForm(): Uint8Array {
  const directory = path.join(FIXTURES_DIRECTORY, 'excel');
  const parts = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(name => statSync(path.join(directory, name)).isFile())
    .map(name => [
      name.replaceAll(path.sep, '/'),
      new Uint8Array(readFileSync(path.join(directory, name))),
    ]);
  return zipSync(Object.fromEntries(parts));
}

/** Saved by LibreOffice, with the lines in row 6. It has no column for the code or the remark. */
export function readLibreOfficeForm(): Uint8Array {
  return new Uint8Array(readFileSync(path.join(FIXTURES_DIRECTORY, 'libreOffice.xlsx')));
}

/** Returns a form of one sheet, named Order. */
export function createForm(
  rows: CellValue[][] = [HEADING_ROW, LINE_ROW],
  editSheet?: (sheet: Worksheet) => void,
): Promise<Uint8Array> {
  return createWorkbookFile({ Order: rows }, workbook =>
    workbook.eachSheet(sheet => editSheet?.(sheet)),
  );
}

/** Fills `form` on 8 January 2027. */
export function fillTestForm(
  form: Uint8Array,
  lines: LineContent[],
  header: Partial<RequisitionHeader> = {},
): Uint8Array {
  const content = { header: { ...EMPTY_HEADER, ...header }, lines, exportedAt: EXPORTED_AT };
  return fillForm(form, { ...content, notice: null }).bytes;
}

/** Reads a filled form with exceljs, which has no part in filling it. */
export function loadWorkbook(bytes: Uint8Array): Promise<Workbook> {
  return new (loadExcelJs().Workbook)().xlsx.load(bytes.slice().buffer);
}
