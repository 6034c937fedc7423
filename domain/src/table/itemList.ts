import { getSectionId, parseCode } from '../codes';
import { isKnownUnit, normalizeUnit } from '../units';
import { readCodeCell } from './codeCell';
import { parseDelimitedText } from './delimitedText';
import { readFileContent } from './fileContent';
import { findTables } from './findTables';
import { type Field, type HeadingMatcher, matchHeading } from './headings';
import { ITEM_LIST_LIMITS } from './limits';
import type { Row, RowLocation, Sheet } from './sheet';
import {
  formatHeaderLocation,
  getCell,
  hasColumn,
  ITEM_TEXT_FIELDS,
  quoteHeadings,
  type Table,
} from './table';
import {
  assertAlignedRow,
  assertNoItemAboveHeader,
  assertUnambiguousColumns,
  hasCodeAndUnit,
  hasPageNumber,
} from './tableChecks';
import { TableError } from './tableError';

export const ITEM_FIELDS = [
  'code',
  'name',
  'description',
  'unit',
  'category',
  'section',
  'subsection',
  'image',
] as const;
export type ItemField = (typeof ITEM_FIELDS)[number];

type ColumnHeadings = Partial<Record<ItemField, string>>;

export interface ItemListOptions {
  /** The heading of each column that the reader cannot know. */
  columns?: ColumnHeadings;
  encoding?: string;
}

/** A text field is the empty string if its cell is empty or its column is absent. */
export interface ItemListRow extends RowLocation {
  codeText: string;
  /** Null if `codeText` spells no code. */
  code: string | null;
  name: string;
  description: string;
  unit: string;
  category: string;
  section: string;
  subsection: string;
  imageNames: string[];
}

const NO_BREAK_SPACE = /[\xa0\u202f]/g;
/** What a failed formula or a database export leaves in place of a value. */
const MISSING_VALUE = /^(?:#N\/A|#[A-Z/0]+[!?]|NULL)$/;
const COLUMN_OPTION_HINT = 'Name other headings with --column FIELD=HEADER.';

/** Unlike `getLabelKey`, keeps the letters of every script. */
function normalizeHeading(heading: string): string {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.:_-]/g, '');
}

function createHeadingMatcher(columns: ColumnHeadings): HeadingMatcher {
  const namedFields = new Map<string, ItemField>();
  for (const field of ITEM_FIELDS) {
    if (columns[field]) namedFields.set(normalizeHeading(columns[field]), field);
  }
  return heading => {
    const field = namedFields.get(normalizeHeading(heading));
    return field ? { field, rank: -1 } : matchHeading(heading);
  };
}

function findMissingField(table: Table): ItemField | undefined {
  if (!hasColumn(table, 'code')) return 'code';
  if (!ITEM_TEXT_FIELDS.some(field => hasColumn(table, field))) return 'name';
  return hasColumn(table, 'unit') ? undefined : 'unit';
}

function createMissingColumnError(table: Table): TableError {
  const field = findMissingField(table);
  return new TableError(
    `${formatHeaderLocation(table)} has no ${field} column among ${quoteHeadings(table.headings)}. Add one, or name it with --column ${field}=HEADER.`,
  );
}

/** Returns a sheet's tables, after checking that no item lies outside those with all columns. */
function findCheckedTables(sheet: Sheet, matchItemHeading: HeadingMatcher): Table[] {
  const tables = findTables(sheet, matchItemHeading);
  assertNoItemAboveHeader(sheet, tables, COLUMN_OPTION_HINT);
  for (const table of tables.filter(findMissingField)) {
    const hasItem = table.rows.some(
      row => parseCode(getCell(table, row, 'code').text) !== null || hasCodeAndUnit(row),
    );
    if (hasItem) throw createMissingColumnError(table);
  }
  return tables;
}

/** Section titles, totals and signatures have neither a unit nor anything like a code. */
function isItemRow({ code, codeText, name, unit }: ItemListRow): boolean {
  if (code !== null || isKnownUnit(unit)) return true;
  return name !== '' && (unit !== '' || /\d{3}/.test(codeText));
}

/** "1901 GLOVES" above item 190101 is a section's title, not item 001901. */
function isSectionTitle({ codeText, unit }: ItemListRow, nextRow?: ItemListRow): boolean {
  return (
    unit === '' && !!nextRow?.code && codeText.replace(/[ .-]/g, '') === getSectionId(nextRow.code)
  );
}

function normalizeItemText(text: string): string {
  if (text === '' || MISSING_VALUE.test(text)) return '';
  return text.normalize('NFC').replace(NO_BREAK_SPACE, ' ');
}

function readItemRow(table: Table, row: Row): ItemListRow {
  const getText = (field: Field): string => normalizeItemText(getCell(table, row, field).text);
  // A "Group" or "Section" column often holds the number instead of the name.
  const getGroupName = (field: ItemField): string => getText(field).replace(/^[\d .-]+$/, '');
  const [name = '', ...details] = ITEM_TEXT_FIELDS.filter(field => hasColumn(table, field)).map(
    getText,
  );
  return {
    sheetName: table.sheetName,
    rowNumber: row.rowNumber,
    codeText: getText('code'),
    code: readCodeCell(getText('code')).code,
    name,
    description: details.filter(detail => detail !== '').join('\n'),
    unit: normalizeUnit(getText('unit')),
    category: getGroupName('category'),
    section: getGroupName('section'),
    subsection: getGroupName('subsection'),
    imageNames: getText('image')
      .split(/[,;|\n]/)
      .map(imageName => imageName.trim())
      .filter(imageName => imageName !== ''),
  };
}

function readItemRows(table: Table): ItemListRow[] {
  assertUnambiguousColumns(table, ITEM_FIELDS);
  const readings = table.rows.map(row => ({ row, itemRow: readItemRow(table, row) }));
  return readings.flatMap(({ row, itemRow }, index) => {
    if (!isItemRow(itemRow) || isSectionTitle(itemRow, readings[index + 1]?.itemRow)) return [];
    if (itemRow.code === null && !isKnownUnit(itemRow.unit) && hasPageNumber(row)) return [];
    assertAlignedRow(table, row);
    return itemRow;
  });
}

/** Returns the item rows of every sheet, valid or not, in file order. Throws `TableError`. */
export async function readItemList(
  bytes: Uint8Array,
  { columns = {}, encoding }: ItemListOptions = {},
): Promise<ItemListRow[]> {
  const matchItemHeading = createHeadingMatcher(columns);
  const content = await readFileContent(bytes, ITEM_LIST_LIMITS, encoding);
  const sheets =
    typeof content === 'string'
      ? [parseDelimitedText(content, ITEM_LIST_LIMITS, matchItemHeading)]
      : content;
  const tables = sheets.flatMap(sheet => findCheckedTables(sheet, matchItemHeading));
  if (!tables[0]) {
    throw new TableError(
      `No header row names the code, name and unit columns. ${COLUMN_OPTION_HINT}`,
    );
  }

  const headings = [...new Set(tables.flatMap(table => table.headings))];
  for (const [field, heading] of Object.entries(columns)) {
    if (headings.map(normalizeHeading).includes(normalizeHeading(heading))) continue;
    throw new TableError(
      `--column ${field}=${heading} matches none of the headings ${quoteHeadings(headings)}.`,
    );
  }

  const itemTables = tables.filter(table => !findMissingField(table));
  if (itemTables.length === 0) throw createMissingColumnError(tables[0]);
  return itemTables.flatMap(readItemRows);
}
