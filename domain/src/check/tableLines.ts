import { joinTexts } from '../joinTexts';
import { type Field, getLabelKey, matchHeading } from '../table/headings';
import {
  createTextCell,
  formatRowText,
  isExcludedRow,
  listFilledTexts,
  type Row,
} from '../table/sheet';
import { getCell, hasColumn, type Table } from '../table/table';
import { assertAlignedRow, hasPageNumber, isUnitValue } from '../table/tableChecks';
import { isKnownUnit } from '../units';
import { isFormLabel } from './headerFields';
import { BLANK_VALUE, createLineReader, readItemName } from './rowLine';
import { listTableWarnings } from './tableColumns';
import type { ClassifiedRows, SkippedRow, SourceLine } from './types';

/** An item's line, followed by those of its continuation rows. */
type LineGroup = [SourceLine, ...SourceLine[]];

const TOTAL_LABEL = /^(?:sub|grand)?(?:totals?|sum)(?:items|lines|qty|quantity)?$/;
/** Also occurs in names such as "Total hardness test", so it marks only a row that lacks its unit. */
const TOTAL_WORD = /total\b|\b(?:carried|brought) (?:forward|fwd|over)\b|^[bc]\/f$/i;
const SIGNATORY_LABEL =
  /^(?:master|captain|(?:chief|ch|c)(?:engineer|eng|officer|off|mate|cook)|superintendent|name)$/;
const MISTYPED_CODE = /^[a-z]{0,3}(?:\d[ .-]?){3}[\w.-]*$/i;
/** Neither an item nor a section title starts with a bracket, a preposition or a measure. */
const CONTINUATION_START =
  /^(?:[(&+Ø]|(?:for|with|without) |c?\/?w\/|[\d./]{1,9} ?(?:mm|cm|kw|bar|v|w|x)\b)/i;
const NUMBER_AFTER_WORD = /[a-z][ ,:.-]{0,2}\d/i;
const DETAIL_FIELDS: (Field | undefined)[] = ['detail', 'specification', 'maker', 'partNumber'];
const JOINED_FIELDS = ['description', 'remark', 'maker', 'partNumber'] as const;
const VALUE_FIELDS: Field[] = ['lineNumber', 'code', 'unit', 'quantity'];

function isUnusedRow(table: Table, row: Row): boolean {
  const lineNumberIndex = table.columnIndexes.lineNumber?.[0] ?? 0;
  const lineNumber = hasColumn(table, 'lineNumber') ? /^\d+\.?$/ : /^\d\d?\.?$/;
  return row.cells.every(
    ({ text }, index) =>
      BLANK_VALUE.test(text) || (index === lineNumberIndex && lineNumber.test(text)),
  );
}

/** Recognises the headings in another language: a first row with words for its unit and quantity. */
function isTranslatedHeaderRow(table: Table, row: Row): boolean {
  const texts = listFilledTexts(row);
  return (
    !texts.some(text => /\d/.test(text) || isUnitValue(text)) &&
    hasColumn(table, 'quantity') &&
    (['code', 'unit', 'quantity'] as const).every(
      field => !hasColumn(table, field) || getCell(table, row, field).text !== '',
    )
  );
}

/** Returns the texts of the header rows that are not recognised where a later page repeats them. */
function listHeaderTexts(table: Table): string[] {
  if (table.headerRowNumber === null) return [];
  const headerRow = { rowNumber: table.headerRowNumber, cells: table.headings.map(createTextCell) };
  const translatedRows = table.rows.slice(0, 1).filter(row => isTranslatedHeaderRow(table, row));
  return [headerRow, ...translatedRows].map(formatRowText);
}

function isFormText(text: string): boolean {
  return isFormLabel(text) || SIGNATORY_LABEL.test(getLabelKey(text));
}

/** Recognises a label, a signature, a total or a page footer. */
function isFormRow(row: Row): boolean {
  const [firstText = ''] = listFilledTexts(row);
  return isFormText(firstText) || TOTAL_WORD.test(firstText) || hasPageNumber(row);
}

function isLineRow(table: Table, row: Row, line: SourceLine): boolean {
  const hasQuantity = line.quantity !== null;
  if (line.code !== null && hasQuantity) return true;
  const [firstText = ''] = listFilledTexts(row);
  if (TOTAL_LABEL.test(getLabelKey(firstText))) return false;
  const hasUnit = isKnownUnit(getCell(table, row, 'unit').text);
  if (hasQuantity && hasUnit) return true;
  if (isFormText(firstText)) return false;
  if (line.code !== null || MISTYPED_CODE.test(getCell(table, row, 'code').text)) return true;

  const isNumbered = /^\d/.test(getCell(table, row, 'lineNumber').text);
  const lacksUnit = hasColumn(table, 'unit') && line.unit === '';
  if (!isNumbered && (hasPageNumber(row) || (lacksUnit && TOTAL_WORD.test(firstText))))
    return false;
  if (line.description !== '') return hasUnit || isNumbered || line.quantityText !== '';
  return hasQuantity && (line.codeText !== '' || line.partNumber !== '');
}

/** Returns whether `row` can only add to the item of `group`, and is no item or title of its own. */
function isContinuationRow(table: Table, row: Row, group: LineGroup): boolean {
  const hasOwnValue = (field: Field): boolean => {
    const cell = getCell(table, row, field);
    return cell.text !== '' && !cell.isInherited;
  };
  if (getCell(table, row, 'quantity').isInherited) return !hasOwnValue('code');
  const isAdjacent = group[group.length - 1]?.rowNumber === row.rowNumber - 1;
  if (!isAdjacent || VALUE_FIELDS.some(hasOwnValue) || isFormRow(row)) return false;

  const text = readItemName(table, row);
  if (text === '') return true;
  const [label = '', value] = text.split(':', 2);
  return (
    CONTINUATION_START.test(text) ||
    (value !== undefined && DETAIL_FIELDS.includes(matchHeading(label)?.field)) ||
    (/^[a-z]\D*\d/.test(text) && !/^[a-z]/.test(group[0].description))
  );
}

/** Unlike a section title, an item that lacks its quantity can have a size or start in lower case. */
function mayBeItem(row: Row, { description }: SourceLine): boolean {
  return (NUMBER_AFTER_WORD.test(description) || /^[a-z]/.test(description)) && !isFormRow(row);
}

function mergeLines(group: LineGroup): SourceLine {
  if (group.length === 1) return group[0];
  const line = { ...group[0], originalCells: group.flatMap(part => part.originalCells) };
  for (const field of JOINED_FIELDS) line[field] = joinTexts(group.map(part => part[field]));
  return line;
}

function createSkippedRow(row: Row, line: SourceLine): SkippedRow {
  const { sheetName, rowNumber } = line;
  return { sheetName, rowNumber, text: formatRowText(row), line };
}

export function readTableLines(table: Table): ClassifiedRows {
  const readLine = createLineReader(table);
  const headerTexts = listHeaderTexts(table);
  const groups: LineGroup[] = [];
  const otherRows: Row[] = [];
  const skippedRows: SkippedRow[] = [];
  let openGroup: LineGroup | undefined;
  for (const row of table.rows) {
    if (isUnusedRow(table, row)) continue;
    const line = readLine(row);
    const hasText = JOINED_FIELDS.some(field => line[field] !== '');
    const isHeaderRow = line.quantity === null && headerTexts.includes(formatRowText(row));
    if (isExcludedRow(row)) {
      // A form is often filtered to its ordered items, and the other rows need no mention.
      if (!BLANK_VALUE.test(line.quantityText)) {
        const skipReason = row.isHidden ? 'The row is hidden.' : 'The row is struck through.';
        skippedRows.push(createSkippedRow(row, { ...line, skipReason }));
      }
      openGroup = undefined;
    } else if (openGroup && hasText && isContinuationRow(table, row, openGroup)) {
      openGroup.push(line);
    } else if (!isHeaderRow && isLineRow(table, row, line)) {
      assertAlignedRow(table, row);
      openGroup = [line];
      groups.push(openGroup);
    } else if (isHeaderRow ? !hasColumn(table, 'unit') : mayBeItem(row, line)) {
      // Without a unit column, "Rope, as required" looks like a header row.
      skippedRows.push(createSkippedRow(row, line));
    } else {
      otherRows.push(row);
    }
  }
  return {
    sheetName: table.sheetName,
    lines: groups.map(mergeLines),
    otherRows,
    skippedRows,
    warnings: listTableWarnings(table),
  };
}
