import { type Field, matchHeading } from '../table/headings';
import type { Sheet } from '../table/sheet';
import { isUnitValue } from '../table/tableChecks';
import {
  findTables,
  formatHeaderLocation,
  hasColumn,
  quoteHeadings,
  type Table,
} from '../table/tables';

const READ_FIELDS: Field[] = [
  'lineNumber',
  'code',
  'name',
  'description',
  'unit',
  'quantity',
  'remainingOnBoard',
  'maker',
  'partNumber',
  'remark',
];

function isItemTable(table: Table): boolean {
  const hasItemColumn =
    hasColumn(table, 'code') || hasColumn(table, 'name') || hasColumn(table, 'description');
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
    .map(addUnnamedUnitColumn);
  return preferSheetsWith(preferSheetsWith(tables, ['code', 'unit', 'partNumber']), ['quantity']);
}

/** Returns sentences for users about what a table lacks, hides or has in columns that are not read. */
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

  if (table.rows.some(row => row.isHidden)) {
    warnings.push(`Sheet "${table.sheetName}" has hidden or filtered rows. They were read too.`);
  }
  return warnings;
}
