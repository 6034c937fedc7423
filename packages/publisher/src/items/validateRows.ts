import { MAX_TEXT_LENGTHS } from '@forepeak/domain/requisition/schema';
import type { ItemListRow } from '@forepeak/domain/table/itemList';
import { formatRowLocation } from '@forepeak/domain/table/sheet';
import { areUnitsEqual } from '@forepeak/domain/units';

import type { RowError } from './rowErrors';

export interface ValidRow extends ItemListRow {
  code: string;
}

interface ValidationResult {
  /** The first valid row of each code, in file order. */
  validRows: ValidRow[];
  invalidRows: RowError[];
  struckRows: ItemListRow[];
  mergedDuplicateCount: number;
}

/** A cart line stores the name and the unit, so they have the limits of its snapshots. */
const MAX_FIELD_LENGTHS = {
  name: MAX_TEXT_LENGTHS.description,
  unit: MAX_TEXT_LENGTHS.unit,
  description: 20_000,
  category: 200,
  section: 200,
  subsection: 200,
  localName: MAX_TEXT_LENGTHS.description,
  warning: 200,
  replacedBy: 200,
};

type TextField = keyof typeof MAX_FIELD_LENGTHS;

const TEXT_FIELDS = Object.keys(MAX_FIELD_LENGTHS) as TextField[];
const REQUIRED_FIELDS: TextField[] = ['name', 'unit'];

/** Any white space other than a single space. */
const IRREGULAR_WHITE_SPACE = /[^\S ]| {2}/;

/** Only a description is shown on several lines. Copies `row` only if it has something to replace. */
function removeLineBreaks(row: ItemListRow): ItemListRow {
  let updatedRow = row;
  for (const field of TEXT_FIELDS) {
    if (field !== 'description' && IRREGULAR_WHITE_SPACE.test(row[field])) {
      updatedRow = { ...updatedRow, [field]: row[field].replace(/\s+/g, ' ') };
    }
  }
  return updatedRow;
}

function hasCode(row: ItemListRow): row is ValidRow {
  return row.code !== null;
}

function describeInvalidCode({ codeText }: ItemListRow): string {
  return codeText === '' ? 'the code is empty' : `code "${codeText}" is not a six-digit IMPA code`;
}

function findFieldError(row: ValidRow): string | undefined {
  const emptyFields = REQUIRED_FIELDS.filter(field => row[field] === '');
  if (emptyFields.length > 0) return `item ${row.code} has no ${emptyFields.join(' and no ')}`;

  const longField = TEXT_FIELDS.find(field => row[field].length > MAX_FIELD_LENGTHS[field]);
  return (
    longField &&
    `the ${longField} of item ${row.code} has ${row[longField].length} characters; ` +
      `the limit is ${MAX_FIELD_LENGTHS[longField]}`
  );
}

function findConflict(row: ValidRow, firstRow: ValidRow): string | undefined {
  const differingFields: string[] = TEXT_FIELDS.filter(field =>
    field === 'unit' ? !areUnitsEqual(row.unit, firstRow.unit) : row[field] !== firstRow[field],
  );
  if (row.imageNames.join().toLowerCase() !== firstRow.imageNames.join().toLowerCase()) {
    differingFields.push('image');
  }
  if (differingFields.length === 0) return undefined;

  const firstLocation = formatRowLocation(firstRow);
  return `code ${row.code} is already listed with a different ${differingFields.join(' and ')} (${firstLocation})`;
}

/** One tap must lead to an item that can be ordered, so a replacement is not replaced in turn. */
function findReplacementError(
  { code, replacedBy }: ValidRow,
  rowsByCode: Map<string, ValidRow>,
): string | undefined {
  if (replacedBy === '') return undefined;
  if (replacedBy === code) return `item ${code} is replaced by itself`;
  const replacement = rowsByCode.get(replacedBy);
  if (!replacement)
    return `item ${code} is replaced by "${replacedBy}", which is not a code in the list`;
  if (replacement.replacedBy === '') return undefined;
  return `item ${code} is replaced by ${replacedBy}, which is itself replaced by ${replacement.replacedBy}`;
}

export function validateRows(rows: ItemListRow[]): ValidationResult {
  const rowsByCode = new Map<string, ValidRow>();
  const invalidRows: RowError[] = [];
  let mergedDuplicateCount = 0;

  for (const row of rows.map(removeLineBreaks)) {
    if (row.isStruck) continue;
    if (!hasCode(row)) {
      invalidRows.push({ row, message: describeInvalidCode(row) });
      continue;
    }

    const firstRow = rowsByCode.get(row.code);
    const message = findFieldError(row) ?? (firstRow && findConflict(row, firstRow));
    if (message) invalidRows.push({ row, message });
    else if (firstRow) mergedDuplicateCount += 1;
    else rowsByCode.set(row.code, row);
  }

  const replacementErrors = [...rowsByCode.values()].flatMap(row => {
    const message = findReplacementError(row, rowsByCode);
    return message ? { row, message } : [];
  });
  for (const error of replacementErrors) {
    invalidRows.push(error);
    rowsByCode.delete(error.row.code);
  }

  const struckRows = rows.filter(row => row.isStruck);
  return { validRows: [...rowsByCode.values()], invalidRows, struckRows, mergedDuplicateCount };
}
