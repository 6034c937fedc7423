import { LABELLED_CODE } from '../codes';
import { splitAppendedDetails } from '../form/appendedDetails';
import { joinTexts } from '../joinTexts';
import { type DecimalSeparator, MAX_QUANTITY } from '../quantities';
import { readCodeCell } from '../table/codeCell';
import { type Field, getHeadingUnit } from '../table/headings';
import { type Cell, EMPTY_CELL, matchesMostTexts, type Row } from '../table/sheet';
import { getCell, ITEM_TEXT_FIELDS, type Table } from '../table/table';
import { isKnownUnit } from '../units';
import { inferDecimalSeparator, readQuantityCell } from './quantityCell';
import type { SourceLine } from './types';

/** What a table's headings and whole columns say about how to read each row. */
interface TableContext {
  table: Table;
  quantitySeparator: DecimalSeparator | null;
  stockSeparator: DecimalSeparator | null;
  headingUnit: string;
  /** The column after the stock, unless a field has it. */
  stockUnitIndex: number | null;
  hasCompanyCodes: boolean;
}

/** What the formulas of a blank form show. */
export const BLANK_VALUE = /^(?:|0|-+|#[A-Z/]+[!?]?)$/;
/** `F10.02.004` or `ENG-0042`, which no typing error makes of an IMPA code. */
const LETTERED_CODE = /^(?!impa)(?:[a-z]{2,}[ ./-]?\d|[a-z](?:[ ./-]?\d){7})/i;
const DATE_VALUE = /^\d{4}-\d\d-\d\d$/;

/** Returns the filled cells of every column of `field`, so that a second remark column is kept. */
function listFilledIndexes(table: Table, row: Row, field: Field): number[] {
  const indexes = table.columnIndexes[field];
  // The indexes ascend, so a short row needs only the first of them.
  return indexes?.slice(0, row.cells.length).filter(index => row.cells[index]?.text) ?? [];
}

function getJoinedText(table: Table, row: Row, field: Field): string {
  if ((table.columnIndexes[field]?.length ?? 0) < 2) return getCell(table, row, field).text;
  return joinTexts(listFilledIndexes(table, row, field).map(index => row.cells[index]?.text ?? ''));
}

function appendText(text: string, otherText: string): string {
  return text === '' || otherText === '' ? text + otherText : joinTexts([text, otherText]);
}

/** Returns the text that names the item, without its size and colour columns. */
export function readItemName(table: Table, row: Row): string {
  return ITEM_TEXT_FIELDS.reduce(
    (text, field) => appendText(text, getJoinedText(table, row, field)),
    '',
  );
}

function readDescription(table: Table, row: Row): string {
  return listFilledIndexes(table, row, 'detail').reduce(
    (description, index) => {
      const text = row.cells[index]?.text ?? '';
      const detail = `${table.headings[index]?.replace(/:$/, '')}: ${text}`;
      return BLANK_VALUE.test(text) ? description : appendText(description, detail);
    },
    readItemName(table, row),
  );
}

/** Returns the text of a row's IMPA code and of its company's own code. Either can be empty. */
function readCodeTexts(
  { table, hasCompanyCodes }: TableContext,
  row: Row,
  description: string,
): { codeText: string; companyCode: string } {
  const cellText = getCell(table, row, 'code').text;
  const { code, hasRestoredZeros } = readCodeCell(cellText);
  if (code !== null && !(hasRestoredZeros && hasCompanyCodes)) {
    return { codeText: cellText, companyCode: '' };
  }

  const hasDigits = /[1-9]/.test(cellText);
  const isCompanyCode =
    hasDigits && description !== '' && (hasCompanyCodes || LETTERED_CODE.test(cellText));
  const labelledCode = isCompanyCode || !hasDigits ? LABELLED_CODE.exec(description)?.[0] : null;
  return {
    codeText: labelledCode ?? (isCompanyCode ? '' : cellText),
    companyCode: appendText(isCompanyCode ? cellText : '', getCell(table, row, 'companyCode').text),
  };
}

/** Returns the stock on board, with its unit if the next column gives it one of its own. */
function getStockCell({ table, stockUnitIndex }: TableContext, row: Row): Cell {
  const cell = getCell(table, row, 'remainingOnBoard');
  if (stockUnitIndex === null || !/\d$/.test(cell.text)) return cell;
  const unit = row.cells[stockUnitIndex]?.text ?? '';
  return isKnownUnit(unit) ? { ...cell, text: `${cell.text} ${unit}` } : cell;
}

/** A stock that is not a number in the line's unit becomes a remark. */
function readStock(
  context: TableContext,
  row: Row,
  unit: string,
): Pick<SourceLine, 'remainingOnBoard' | 'remark'> {
  const cell = getStockCell(context, row);
  if (/^(?:0|nil|none)$/i.test(cell.text)) return { remainingOnBoard: 0, remark: '' };
  if (BLANK_VALUE.test(cell.text)) return { remainingOnBoard: null, remark: '' };
  const { quantity } = readQuantityCell(cell, unit, context.stockSeparator);
  return quantity !== null && quantity >= 0 && quantity <= MAX_QUANTITY
    ? { remainingOnBoard: quantity, remark: '' }
    : { remainingOnBoard: null, remark: `On board: ${cell.text}` };
}

function readLine(context: TableContext, row: Row): SourceLine {
  const { table } = context;
  const { description, ...appended } = splitAppendedDetails(readDescription(table, row));
  const { codeText, companyCode } = readCodeTexts(context, row, description);
  const { code, hasRestoredZeros } = readCodeCell(codeText);
  const quantityCell = getCell(table, row, 'quantity');
  const { quantity, quantityError, unit } = readQuantityCell(
    // One quantity merged over several items does not say how many of each.
    quantityCell.isInherited ? EMPTY_CELL : quantityCell,
    getCell(table, row, 'unit').text || context.headingUnit,
    context.quantitySeparator,
  );
  const stock = readStock(context, row, unit);

  return {
    sheetName: table.sheetName,
    rowNumber: row.rowNumber,
    originalCells: row.cells.map(cell => cell.text),
    codeText,
    code,
    hasRestoredZeros,
    description,
    quantityText: quantityCell.text,
    quantity,
    quantityError,
    unit,
    remark: [getJoinedText(table, row, 'remark'), appended.remark, stock.remark].reduce(appendText),
    remainingOnBoard: stock.remainingOnBoard ?? appended.remainingOnBoard,
    maker: appendText(getJoinedText(table, row, 'maker'), appended.maker),
    partNumber: [getJoinedText(table, row, 'partNumber'), appended.partNumber, companyCode].reduce(
      appendText,
    ),
  };
}

function getHeading(table: Table, field: Field): string {
  return table.headings[table.columnIndexes[field]?.[0] ?? -1] ?? '';
}

/** Recognises a code column that is not headed "IMPA", and most of whose codes have another form. */
function isCompanyCodeColumn(table: Table): boolean {
  if (/impa/i.test(getHeading(table, 'code'))) return false;
  const texts = table.rows
    .map(row => getCell(table, row, 'code').text)
    .filter(text => text.length > 2 && /\d/.test(text) && !DATE_VALUE.test(text));
  // A single five-digit code is more likely a typing error.
  if (texts.length === 1 && /^\d{5}$/.test(texts[0] ?? '')) return false;
  return matchesMostTexts(texts, text => readCodeCell(text).code === null);
}

/** Returns a function that reads any row of `table` as a line, whether or not it is an item. */
export function createLineReader(table: Table): (row: Row) => SourceLine {
  const inferSeparator = (field: Field): DecimalSeparator | null =>
    inferDecimalSeparator(table.rows.map(row => getCell(table, row, field)));
  const indexAfterStock = (table.columnIndexes.remainingOnBoard?.[0] ?? NaN) + 1;
  const isIndexRead = Object.values(table.columnIndexes).flat().includes(indexAfterStock);
  const context: TableContext = {
    table,
    quantitySeparator: inferSeparator('quantity'),
    stockSeparator: inferSeparator('remainingOnBoard'),
    headingUnit: getHeadingUnit(getHeading(table, 'quantity')),
    stockUnitIndex: isIndexRead || Number.isNaN(indexAfterStock) ? null : indexAfterStock,
    hasCompanyCodes: isCompanyCodeColumn(table),
  };
  return row => readLine(context, row);
}
