import { parseCode } from '../codes';
import { MAX_QUANTITY } from '../quantities';
import { type Field, isOtherNumberLabel, matchHeading, normalizeHeading } from '../table/headings';
import {
  formatColumnLetters,
  hasNumberCell,
  listColumnTexts,
  matchesMostTexts,
} from '../table/sheet';
import {
  formatHeaderLocation,
  getCell,
  hasColumn,
  ITEM_TEXT_FIELDS,
  quoteHeadings,
  type Table,
} from '../table/table';
import { describeAmbiguousField, isUnitValue } from '../table/tableChecks';
import { COLUMN_FIELDS, type ColumnChoice, type ColumnField } from './columnChoice';
import { readQuantityCell } from './quantityCell';

interface ColumnValues {
  index: number;
  heading: string;
  texts: string[];
}

const READ_FIELDS: Field[] = [
  'lineNumber',
  'code',
  'companyCode',
  ...ITEM_TEXT_FIELDS,
  'detail',
  'unit',
  'quantity',
  'remainingOnBoard',
  'maker',
  'partNumber',
  'remark',
];
const MAX_HEADINGS_KEY_LENGTH = 2000;
const SHORT_DATE = /^\d\d[.-]\d\d[.-]\d\d$/;
const PRICE_HEADING = /price|cost|amount|total/i;

export function hasItemColumn(table: Table): boolean {
  return hasColumn(table, 'code') || ITEM_TEXT_FIELDS.some(field => hasColumn(table, field));
}

/** Stored as the key of a saved choice, so its format must not change. */
export function getHeadingsKey(table: Table): string | null {
  const key = table.headings.map(normalizeHeading).join('\t').trimEnd();
  return key.includes('\t') && key.length <= MAX_HEADINGS_KEY_LENGTH ? key : null;
}

/** Returns the columns that have values in item rows, but no field. */
export function listUnreadColumns(table: Table): ColumnValues[] {
  const readIndexes = new Set(READ_FIELDS.flatMap(field => table.columnIndexes[field] ?? []));
  return listColumnTexts(table.rows.filter(hasNumberCell))
    .map((texts, index) => ({ index, heading: table.headings[index] ?? '', texts }))
    .filter(({ index, texts }) => !readIndexes.has(index) && texts.length > 0);
}

function getColumnIndex(table: Table, field: ColumnField): number | undefined {
  const fields = field === 'description' ? ITEM_TEXT_FIELDS : [field];
  return fields.flatMap(name => table.columnIndexes[name] ?? [])[0];
}

/** Gives the fields of `choice` their columns, and takes those columns from any other field. */
function applyChoice(table: Table, choice: Partial<ColumnChoice>): Table {
  const columnIndexes: Table['columnIndexes'] = {};
  const chosenIndexes = Object.values(choice);
  for (const field of READ_FIELDS) {
    const indexes = table.columnIndexes[field]?.filter(index => !chosenIndexes.includes(index));
    if (indexes?.length) columnIndexes[field] = indexes;
  }
  for (const field of COLUMN_FIELDS) {
    const index = choice[field];
    if (index === undefined) continue;
    // Other text columns, such as a specification, still follow the chosen description.
    columnIndexes[field === 'description' ? 'name' : field] = index === null ? undefined : [index];
  }
  if (choice.description === null) {
    for (const field of ITEM_TEXT_FIELDS) columnIndexes[field] = undefined;
  }
  return { ...table, columnIndexes };
}

/** Returns `table` with the columns that are read: those of `choice`, then those that are certain. */
export function resolveColumns(table: Table, choice: Partial<ColumnChoice>): Table {
  const chosenTable = applyChoice(table, choice);
  const columnIndexes = { ...chosenTable.columnIndexes };
  const unreadColumns = listUnreadColumns(chosenTable);

  // Units under an unknown heading are found by their values, so that the catalogue's are not assumed.
  const unitColumns = unreadColumns.filter(({ texts }) => matchesMostTexts(texts, isUnitValue));
  if (choice.unit === undefined && unitColumns.length > 0) {
    columnIndexes.unit ??= unitColumns.map(column => column.index);
  }
  const codeColumn = unreadColumns.find(({ heading }) => matchHeading(heading)?.field === 'code');
  if (codeColumn) columnIndexes.companyCode = [codeColumn.index];
  return { ...table, columnIndexes };
}

function isCodeValue(text: string): boolean {
  return !SHORT_DATE.test(text) && parseCode(text) !== null;
}

function isQuantityColumn({ heading, texts }: ColumnValues): boolean {
  if (isOtherNumberLabel(heading) || PRICE_HEADING.test(heading)) return false;
  const nonZeroTexts = texts.filter(text => text !== '0');
  return matchesMostTexts(nonZeroTexts, text => {
    const { quantity } = readQuantityCell({ text }, '', '.');
    return quantity !== null && quantity <= MAX_QUANTITY && parseCode(text) === null;
  });
}

function isLineNumberColumn({ index, texts }: ColumnValues): boolean {
  return index === 0 && texts.every((text, rowIndex) => parseFloat(text) === rowIndex + 1);
}

function findBestColumn(
  columns: ColumnValues[],
  getScore: (column: ColumnValues) => number,
): number | null {
  const scoredColumns = columns.map(column => ({ index: column.index, score: getScore(column) }));
  scoredColumns.sort((first, second) => second.score - first.score || first.index - second.index);
  return scoredColumns[0]?.index ?? null;
}

/** Returns the columns of a resolved table, with a guess from the values for each missing field. */
export function guessColumns(table: Table): ColumnChoice {
  const columns = listUnreadColumns(table);
  const codeColumns = columns.filter(({ texts }) => matchesMostTexts(texts, isCodeValue));
  const numberColumns = columns.filter(isQuantityColumn);
  const numericColumns = new Set([...codeColumns, ...numberColumns]);
  const textColumns = columns.filter(
    column =>
      !numericColumns.has(column) &&
      matchesMostTexts(column.texts, text => /[^\d\s.,/-]{2}/.test(text) && !isUnitValue(text)),
  );

  const code = getColumnIndex(table, 'code') ?? codeColumns[0]?.index ?? null;
  // A vessel's name or a department repeats in every row, and a description does not.
  const description =
    getColumnIndex(table, 'description') ??
    findBestColumn(textColumns, ({ texts }) => [...new Set(texts)].join('').length);
  const unit = getColumnIndex(table, 'unit') ?? null;
  // The quantity usually follows the unit, or else precedes it.
  const expectedIndex = (unit ?? description ?? code ?? 0) + 0.1;
  const quantity =
    getColumnIndex(table, 'quantity') ??
    findBestColumn(
      numberColumns.filter(column => !isLineNumberColumn(column)),
      ({ index }) => -Math.abs(index - expectedIndex),
    );
  return { code, description, unit, quantity };
}

/** Returns a sentence for users if the columns of a resolved table are not certain, or else null. */
export function describeUncertainColumns(
  table: Table,
  choice: Partial<ColumnChoice>,
): string | null {
  const openFields = COLUMN_FIELDS.filter(field => choice[field] === undefined);
  const ambiguity = describeAmbiguousField(
    table,
    openFields.filter(field => field !== 'description'),
  );
  if (ambiguity) return ambiguity;

  const guess = guessColumns(table);
  const missingFields = openFields
    .filter(field => guess[field] !== null && getColumnIndex(table, field) === undefined)
    .filter(
      field =>
        field !== 'description' ||
        table.rows.some(row => hasNumberCell(row) && !parseCode(getCell(table, row, 'code').text)),
    );
  if (missingFields.length === 0 && (hasItemColumn(table) || !table.rows.some(hasNumberCell))) {
    return null;
  }

  const location = formatHeaderLocation(table);
  const fieldNames =
    missingFields.join(', ').replace(/, (?=\w+$)/, ' or ') || 'code or description';
  return table.headerRowNumber === null
    ? `${location} has no headings above it to say which column is the ${fieldNames}.`
    : `${location} has no known heading for the ${fieldNames} among ${quoteHeadings(table.headings)}.`;
}

/** Returns sentences for users about what a table lacks, or has in columns that are not read. */
export function listTableWarnings(table: Table): string[] {
  const warnings: string[] = [];
  if (!hasColumn(table, 'quantity')) {
    warnings.push(`${formatHeaderLocation(table)} has no column for the requested quantity.`);
  }
  const names = listUnreadColumns(table).map(
    ({ index, heading }) => heading || formatColumnLetters(table.firstColumnIndex + index),
  );
  if (names.length > 0) warnings.push(`Columns that were not read: ${quoteHeadings(names)}.`);
  return warnings;
}
