import { findTables } from '../table/findTables';
import { type Field, isQuantityLabel, matchHeading } from '../table/headings';
import { formatRowLocation, formatRowText, type Row, type Sheet } from '../table/sheet';
import {
  formatHeaderLocation,
  hasColumn,
  ITEM_TEXT_FIELDS,
  quoteHeadings,
  type Table,
} from '../table/table';
import { isUnitValue } from '../table/tableChecks';

const READ_FIELDS: Field[] = [
  'lineNumber',
  'code',
  ...ITEM_TEXT_FIELDS,
  'unit',
  'quantity',
  'remainingOnBoard',
  'maker',
  'partNumber',
  'remark',
];

function isItemTable(table: Table): boolean {
  const hasItemColumn =
    hasColumn(table, 'code') || ITEM_TEXT_FIELDS.some(field => hasColumn(table, field));
  return hasItemColumn && table.headings.length > 1;
}

function listUnreadColumnIndexes(table: Table): number[] {
  const readIndexes = new Set(READ_FIELDS.flatMap(field => table.columnIndexes[field] ?? []));
  return [...table.headings.keys()].filter(index => !readIndexes.has(index));
}

/** Finds units under an unknown heading by their values, so that the catalogue's are not assumed. */
function addUnnamedUnitColumn(table: Table): Table {
  if (hasColumn(table, 'unit')) return table;
  const unitIndex = listUnreadColumnIndexes(table).find(index => {
    const texts = table.rows.flatMap(row => row.cells[index]?.text || []);
    return texts.filter(isUnitValue).length * 2 > texts.length;
  });
  if (unitIndex === undefined) return table;
  return { ...table, columnIndexes: { ...table.columnIndexes, unit: [unitIndex] } };
}

/** Where each quantity is followed by its own unit column, the line's unit is the quantity's. */
function chooseQuantityUnitColumn(table: Table): Table {
  const unitIndexes = table.columnIndexes.unit ?? [];
  const unitIndex = unitIndexes.find(index => table.columnIndexes.quantity?.includes(index - 1));
  const followQuantities = unitIndexes.every(index =>
    isQuantityLabel(table.headings[index - 1] ?? ''),
  );
  if (unitIndex === undefined || !followQuantities) return table;
  return { ...table, columnIndexes: { ...table.columnIndexes, unit: [unitIndex] } };
}

/** Keeps the tables of the sheets that have a table with one of `fields`, if any sheet does. */
function preferSheetsWith(tables: Table[], fields: Field[]): Table[] {
  const sheetNames = new Set(
    tables
      .filter(table => fields.some(field => hasColumn(table, field)))
      .map(table => table.sheetName),
  );
  return sheetNames.size > 0 ? tables.filter(table => sheetNames.has(table.sheetName)) : tables;
}

/** Leaves out a form's look-up sheet, which has no quantities, and its summary, which has no units. */
export function findRequisitionTables(sheets: Sheet[]): Table[] {
  const tables = sheets
    .map(sheet => findTables(sheet, matchHeading))
    .filter(sheetTables => sheetTables.some(isItemTable))
    .flat()
    .map(addUnnamedUnitColumn)
    .map(chooseQuantityUnitColumn);
  return preferSheetsWith(preferSheetsWith(tables, ['code', 'unit', 'partNumber']), ['quantity']);
}

/** Returns sentences for users about what a table lacks, or has in columns that are not read. */
export function listTableWarnings(table: Table): string[] {
  const warnings: string[] = [];
  if (!hasColumn(table, 'quantity')) {
    warnings.push(
      `${formatHeaderLocation(table)} has no column for the requested quantity. Head it "Quantity".`,
    );
  }

  const unreadHeadings = listUnreadColumnIndexes(table)
    .filter(index => table.rows.some(row => row.cells[index]?.text))
    .flatMap(index => table.headings[index] || []);
  if (unreadHeadings.length > 0)
    warnings.push(`Columns that were not read: ${quoteHeadings(unreadHeadings)}.`);
  return warnings;
}

export function describeExcludedRow(sheetName: string | null, row: Row): string {
  const location = formatRowLocation({ sheetName, rowNumber: row.rowNumber });
  return `${location} is hidden or struck through, and was left out: ${formatRowText(row)}`;
}
