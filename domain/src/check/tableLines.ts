import { CODE_LABEL } from '../codes';
import { joinTexts } from '../joinTexts';
import { type DecimalSeparator, MAX_QUANTITY } from '../quantities';
import { readCodeCell } from '../table/codeCell';
import { type Field, getHeadingUnit, getLabelKey } from '../table/headings';
import { type Cell, EMPTY_CELL, listFilledTexts, type Row } from '../table/sheet';
import { getCell, hasColumn, ITEM_TEXT_FIELDS, type Table } from '../table/table';
import { assertAlignedRow, assertUnambiguousColumns, hasPageNumber } from '../table/tableChecks';
import { isKnownUnit } from '../units';
import { isFormLabel } from './headerFields';
import { inferDecimalSeparator, readQuantityCell } from './quantityCell';
import { describeExcludedRow, listTableWarnings } from './requisitionTables';
import type { ClassifiedRows, SourceLine } from './types';

type ColumnSeparators = Record<'quantity' | 'remainingOnBoard', DecimalSeparator | null>;

const TOTAL_LABEL = /^(?:sub|grand)?(?:totals?|sum)(?:items|lines|qty|quantity)?$/;
/** Also occurs in names such as "Total hardness test", so it marks only a row that lacks its unit. */
const TOTAL_WORD = /total\b|\b(?:carried|brought) (?:forward|fwd|over)\b|^[bc]\/f$/i;
const SIGNATORY_LABEL =
  /^(?:master|captain|(?:chief|ch|c)(?:engineer|eng|officer|off|mate|cook)|superintendent|name)$/;
const LABELLED_CODE = new RegExp(String.raw`${CODE_LABEL.source}\d\d[ .-]?\d\d[ .-]?\d\d\b`, 'i');
const MISTYPED_CODE = /^[a-z]{0,3}(?:\d[ .-]?){3}[\w.-]*$/i;
/** What the formulas of a blank form show. */
const BLANK_VALUE = /^(?:|0|-+|#[A-Z/]+[!?]?)$/;

function isUnusedRow(table: Table, row: Row): boolean {
  const lineNumberCell = getCell(table, row, 'lineNumber');
  return row.cells.every(
    cell => BLANK_VALUE.test(cell.text) || (cell === lineNumberCell && /^\d+\.?$/.test(cell.text)),
  );
}

function isLineRow(table: Table, row: Row, line: SourceLine): boolean {
  const [firstText = ''] = listFilledTexts(row);
  const hasQuantity = line.quantity !== null;
  if (line.code !== null && hasQuantity) return true;
  if (TOTAL_LABEL.test(getLabelKey(firstText))) return false;
  const hasUnit = isKnownUnit(getCell(table, row, 'unit').text);
  if (hasQuantity && hasUnit) return true;
  if (isFormLabel(firstText) || SIGNATORY_LABEL.test(getLabelKey(firstText))) return false;
  if (line.code !== null || MISTYPED_CODE.test(line.codeText)) return true;

  const isNumbered = /^\d/.test(getCell(table, row, 'lineNumber').text);
  const lacksUnit = hasColumn(table, 'unit') && line.unit === '';
  if (!isNumbered && (hasPageNumber(row) || (lacksUnit && TOTAL_WORD.test(firstText))))
    return false;
  if (line.description !== '') return hasUnit || isNumbered || line.quantityText !== '';
  return hasQuantity && (line.codeText !== '' || line.partNumber !== '');
}

/** Returns the joined text of every column of `fields`, so that a second remark column is kept. */
function getJoinedText(table: Table, row: Row, fields: Field[]): string {
  const columnIndexes = fields.flatMap(field => table.columnIndexes[field] ?? []);
  return joinTexts(columnIndexes.map(index => row.cells[index]?.text ?? ''));
}

/** Returns the stock on board, with its unit if the next column gives it one of its own. */
function getStockCell(table: Table, row: Row): Cell {
  const cell = getCell(table, row, 'remainingOnBoard');
  if (!/\d$/.test(cell.text)) return cell;
  const nextIndex = row.cells.indexOf(cell) + 1;
  const nextText = row.cells[nextIndex]?.text ?? '';
  const isRead = Object.values(table.columnIndexes).some(indexes => indexes.includes(nextIndex));
  return !isRead && isKnownUnit(nextText) ? { ...cell, text: `${cell.text} ${nextText}` } : cell;
}

function readLine(table: Table, row: Row, separators: ColumnSeparators): SourceLine {
  const description = getJoinedText(table, row, ITEM_TEXT_FIELDS);
  const codeText = hasColumn(table, 'code')
    ? getCell(table, row, 'code').text
    : (LABELLED_CODE.exec(description)?.[0] ?? '');
  const quantityCell = getCell(table, row, 'quantity');
  const quantityHeading = table.headings[table.columnIndexes.quantity?.[0] ?? -1] ?? '';
  const quantityReading = readQuantityCell(
    // One quantity merged over several items does not say how many of each.
    quantityCell.isInherited ? EMPTY_CELL : quantityCell,
    getCell(table, row, 'unit').text || getHeadingUnit(quantityHeading),
    separators.quantity,
  );

  const stockCell = getStockCell(table, row);
  const remainingOnBoard = /^(?:nil|none)$/i.test(stockCell.text)
    ? 0
    : readQuantityCell(stockCell, quantityReading.unit, separators.remainingOnBoard).quantity;
  const isStockValid =
    remainingOnBoard !== null && remainingOnBoard >= 0 && remainingOnBoard <= MAX_QUANTITY;
  const stockRemark =
    isStockValid || BLANK_VALUE.test(stockCell.text) ? '' : `On board: ${stockCell.text}`;

  return {
    sheetName: table.sheetName,
    rowNumber: row.rowNumber,
    originalCells: row.cells.map(cell => cell.text),
    codeText,
    ...readCodeCell(codeText),
    description,
    quantityText: quantityCell.text,
    ...quantityReading,
    remark: joinTexts([getJoinedText(table, row, ['remark']), stockRemark]),
    remainingOnBoard: isStockValid ? remainingOnBoard : null,
    maker: getJoinedText(table, row, ['maker']),
    partNumber: getJoinedText(table, row, ['partNumber']),
  };
}

/** A row that shares its merged quantity and its code with the row above is the same line. */
function isContinuationRow(table: Table, row: Row): boolean {
  const codeCell = getCell(table, row, 'code');
  const hasOwnCode = codeCell.text !== '' && !codeCell.isInherited;
  return !hasOwnCode && getCell(table, row, 'quantity').isInherited === true;
}

export function readTableLines(table: Table): ClassifiedRows {
  assertUnambiguousColumns(table, ['code', 'unit', 'quantity', 'remainingOnBoard']);
  const inferSeparator = (field: Field): DecimalSeparator | null =>
    inferDecimalSeparator(table.rows.map(row => getCell(table, row, field)));
  const separators = {
    quantity: inferSeparator('quantity'),
    remainingOnBoard: inferSeparator('remainingOnBoard'),
  };

  const lines: SourceLine[] = [];
  const otherRows: Row[] = [];
  const excludedRows: Row[] = [];
  let previousLine: SourceLine | undefined;
  for (const row of table.rows) {
    if (isUnusedRow(table, row)) continue;
    const line = readLine(table, row, separators);
    if (row.isExcluded) {
      // A form is often filtered to its ordered items, and the other rows need no mention.
      if (!BLANK_VALUE.test(line.quantityText)) excludedRows.push(row);
      previousLine = undefined;
    } else if (previousLine && isContinuationRow(table, row)) {
      for (const field of ['description', 'remark', 'maker', 'partNumber'] as const) {
        if (previousLine[field].includes(line[field])) continue;
        previousLine[field] = joinTexts([previousLine[field], line[field]]);
      }
    } else if (isLineRow(table, row, line)) {
      assertAlignedRow(table, row);
      lines.push(line);
      previousLine = line;
    } else {
      otherRows.push(row);
    }
  }
  return {
    sheetName: table.sheetName,
    lines,
    otherRows,
    warnings: [
      ...listTableWarnings(table),
      ...excludedRows.map(row => describeExcludedRow(table.sheetName, row)),
    ],
  };
}
