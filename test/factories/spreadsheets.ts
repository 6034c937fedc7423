import type { BookType, WorkBook } from '@e965/xlsx';
import type { CellValue, Workbook } from 'exceljs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { loadSheetJs } from '@forepeak/domain/table/formats/sheetJs';
import { loadExcelJs } from '@forepeak/domain/table/loadExcelJs';

export const FIRST_SHEET_PATH = 'xl/worksheets/sheet1.xml';

export function createTextFile(...lines: string[]): Uint8Array {
  return strToU8(lines.join('\n'));
}

export async function createWorkbookFile(
  rowsBySheetName: Record<string, CellValue[][]>,
  editWorkbook?: (workbook: Workbook) => void,
): Promise<Uint8Array> {
  const workbook = new (loadExcelJs().Workbook)();
  for (const [sheetName, rows] of Object.entries(rowsBySheetName)) {
    workbook.addWorksheet(sheetName).addRows(rows);
  }
  editWorkbook?.(workbook);
  return new Uint8Array(await workbook.xlsx.writeBuffer());
}

/** Writes one sheet, named Stores, in a format that exceljs lacks. */
export function createSheetJsFile(
  bookType: BookType,
  rows: unknown[][],
  editWorkbook?: (workbook: WorkBook) => void,
): Uint8Array {
  const { utils, write } = loadSheetJs();
  const workbook = utils.book_new(utils.aoa_to_sheet(rows, { UTC: true }), 'Stores');
  editWorkbook?.(workbook);
  return new Uint8Array(write(workbook, { bookType, type: 'buffer' }));
}

export function readWorkbookPart(bytes: Uint8Array, partPath: string): string {
  return strFromU8(unzipSync(bytes)[partPath] ?? new Uint8Array());
}

/** Returns a copy of a workbook with the XML of one part changed. */
export function editWorkbookPart(
  bytes: Uint8Array,
  partPath: string,
  editXml: (xml: string) => string,
): Uint8Array {
  const editedPart = strToU8(editXml(readWorkbookPart(bytes, partPath)));
  return zipSync({ ...unzipSync(bytes), [partPath]: editedPart }, { level: 1 });
}
