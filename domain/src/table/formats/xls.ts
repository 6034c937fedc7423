import type { WorkBook } from '@e965/xlsx';

import { loadSheetJs, PARSING_OPTIONS } from './sheetJs';
import { createSheetStyles, getCellKey, hideColumns, type SheetStyles } from './sheetStyles';
import type { WorkbookContent, WorkbookOptions } from './types';
import { convertWorkbook } from './worksheet';

/** A record of the workbook stream. Types, offsets and flags are those of [MS-XLS], section 2.4. */
interface BiffRecord {
  type: number;
  byteCount: number;
  readUint16(offset: number): number;
}

interface SharedString {
  /** SheetJS leaves this unset if the string has several fonts. */
  r?: string;
}

const RECORD_TYPES = {
  bof: 0x809,
  eof: 0x0a,
  font: 0x31,
  xf: 0xe0,
  row: 0x208,
  colInfo: 0x7d,
  mulRk: 0xbd,
  labelSst: 0xfd,
};
/** Formula, RString, LabelSst, Number, Label, BoolErr and RK start with a row, a column and an XF. */
const CELL_RECORD_TYPES = new Set([0x06, 0xd6, 0xfd, 0x203, 0x204, 0x205, 0x27e]);
const MUL_RK_CELL_BYTES = 6;
const STRUCK_FONT_FLAG = 0x08;
const HIDDEN_ROW_FLAG = 0x20;
const HIDDEN_COLUMN_FLAG = 0x01;
/** No font has this index. */
const UNUSED_FONT_INDEX = 4;

function* iterateRecords(stream: ArrayLike<number>): Generator<BiffRecord> {
  const readUint16 = (offset: number): number =>
    (stream[offset] ?? 0) + (stream[offset + 1] ?? 0) * 0x100;
  for (let start = 4; start <= stream.length; start += readUint16(start - 2) + 4) {
    const dataOffset = start;
    yield {
      type: readUint16(start - 4),
      byteCount: readUint16(start - 2),
      readUint16: offset => readUint16(dataOffset + offset),
    };
  }
}

function hasFlag(flags: number, flag: number): boolean {
  return (flags & flag) !== 0;
}

function scanSheetRecord(record: BiffRecord, styles: SheetStyles, isXfStruck: boolean[]): void {
  const { type, byteCount, readUint16 } = record;
  if (type === RECORD_TYPES.row && hasFlag(readUint16(12), HIDDEN_ROW_FLAG)) {
    styles.hiddenRowIndexes.add(readUint16(0));
  } else if (type === RECORD_TYPES.colInfo && hasFlag(readUint16(8), HIDDEN_COLUMN_FLAG)) {
    hideColumns(styles, readUint16(0), readUint16(2));
  } else if (type === RECORD_TYPES.mulRk || CELL_RECORD_TYPES.has(type)) {
    const cellCount = type === RECORD_TYPES.mulRk ? (byteCount - 6) / MUL_RK_CELL_BYTES : 1;
    for (let index = 0; index < cellCount; index++) {
      if (!isXfStruck[readUint16(4 + index * MUL_RK_CELL_BYTES)]) continue;
      styles.struckCellKeys.add(getCellKey(readUint16(0), readUint16(2) + index));
    }
  }
}

function isRichTextCell({ type, readUint16 }: BiffRecord, sharedStrings: SharedString[]): boolean {
  const stringIndex = readUint16(6) + readUint16(8) * 0x1_0000;
  return type === RECORD_TYPES.labelSst && sharedStrings[stringIndex]?.r === undefined;
}

function scanStream(stream: ArrayLike<number>, sharedStrings: SharedString[]): SheetStyles[] {
  let hasStruckFont = false;
  const isFontStruck: boolean[] = [];
  const isXfStruck: boolean[] = [];
  const substreams: SheetStyles[] = [];
  // A chart is a substream within its sheet's.
  let depth = 0;
  for (const record of iterateRecords(stream)) {
    const styles = substreams[substreams.length - 1];
    if (record.type === RECORD_TYPES.bof) {
      if (depth === 0) substreams.push(createSheetStyles());
      depth += 1;
    } else if (record.type === RECORD_TYPES.eof) {
      depth -= 1;
    } else if (record.type === RECORD_TYPES.font) {
      if (isFontStruck.length === UNUSED_FONT_INDEX) isFontStruck.push(false);
      const isStruck = hasFlag(record.readUint16(2), STRUCK_FONT_FLAG);
      isFontStruck.push(isStruck);
      hasStruckFont ||= isStruck;
    } else if (record.type === RECORD_TYPES.xf) {
      isXfStruck.push(isFontStruck[record.readUint16(0)] ?? false);
    } else if (styles && depth === 1) {
      scanSheetRecord(record, styles, isXfStruck);
      if (hasStruckFont && isRichTextCell(record, sharedStrings)) {
        styles.partlyStruckCellKeys.add(getCellKey(record.readUint16(0), record.readUint16(2)));
      }
    }
  }
  // The first substream holds the fonts and formats.
  return substreams.slice(1);
}

/** Reads a workbook of Excel 95 to 2003. */
export function readXls(bytes: Uint8Array, options: WorkbookOptions): WorkbookContent {
  const { CFB, read } = loadSheetJs();
  const workbook: WorkBook & { Strings?: SharedString[] } = read(bytes, {
    ...PARSING_OPTIONS,
    type: 'array',
  });
  const container = CFB.read(bytes, { type: 'array' });
  const stream = CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book');
  return convertWorkbook(workbook, scanStream(stream.content, workbook.Strings ?? []), options);
}

/** Reads the XML format of Excel 2003, which some purchasing systems export as .xls. */
export function readXmlSpreadsheet(xml: string, options: WorkbookOptions): WorkbookContent {
  const workbook = loadSheetJs().read(xml, { ...PARSING_OPTIONS, type: 'string' });
  const warning =
    'In this kind of file, hidden and struck-through rows are read like any other. Check the lines.';
  return {
    ...convertWorkbook(workbook, [], options),
    warnings: /(?:Hidden|StrikeThrough)="1"/.test(xml) ? [warning] : [],
  };
}
