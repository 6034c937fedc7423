import { getSectionId, parseCode } from '../codes';
import { isKnownUnit, normalizeUnit } from '../units';
import { readCodeCell } from './codeCell';
import { parseDelimitedText } from './delimitedText';
import { ENCODING_OPTION_HINT } from './encodings';
import { readFileContent } from './fileContent';
import { findTables } from './findTables';
import {
  type Field,
  type HeadingMatch,
  type HeadingMatcher,
  matchHeading,
  normalizeHeading,
} from './headings';
import { assertWithinLimit, ITEM_LIST_LIMITS } from './limits';
import { formatRowLocation, type Row, type RowLocation, type Sheet } from './sheet';
import {
  countRows,
  formatHeaderLocation,
  getCell,
  hasColumn,
  ITEM_TEXT_FIELDS,
  quoteHeadings,
  type Table,
} from './table';
import {
  assertAlignedRow,
  describeAmbiguousField,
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
  'localName',
  'warning',
  'replacedBy',
] as const;
export type ItemField = (typeof ITEM_FIELDS)[number];

type ColumnHeadings = Partial<Record<ItemField, string>>;

export interface ItemListOptions {
  /** The heading of each column that the reader cannot know. */
  columns?: ColumnHeadings;
  encoding?: string;
  /** Receives a sentence if the file's format conceals which text is hidden or struck through. */
  onWarning?: (warning: string) => void;
  /** Receives the heading of each filled column that no field takes. */
  onUnreadColumn?: (heading: string) => void;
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
  localName: string;
  warning: string;
  /** A code, or the cell's text if that spells none. */
  replacedBy: string;
  /** True if the row is hidden, filtered out or on a hidden sheet. */
  isHidden: boolean;
  /** True if most of the row is struck through. In other rows, struck text counts as empty. */
  isStruck: boolean;
}

const NO_BREAK_SPACE = /[\xa0\u202f]/g;
/** What a failed formula or a database export leaves in place of a value. */
const MISSING_VALUE = /^(?:#N\/A|#[A-Z/0]+[!?]|NULL)$/;
const COLUMN_OPTION_HINT = 'Name other headings with --column FIELD=HEADER.';

/** The normalised headings that only an item list has. */
const ANNOTATION_HEADINGS = new Map<string, HeadingMatch>([
  ['localname', { field: 'localName', rank: 0 }],
  ['warning', { field: 'warning', rank: 0 }],
  ['warnings', { field: 'warning', rank: 0 }],
  ['replacedby', { field: 'replacedBy', rank: 0 }],
]);

function createHeadingMatcher(columns: ColumnHeadings): HeadingMatcher {
  const namedFields = new Map<string, ItemField>();
  for (const field of ITEM_FIELDS) {
    if (columns[field]) namedFields.set(normalizeHeading(columns[field]), field);
  }
  return heading => {
    const normalizedHeading = normalizeHeading(heading);
    const field = namedFields.get(normalizedHeading);
    if (field) return { field, rank: -1 };
    return ANNOTATION_HEADINGS.get(normalizedHeading) ?? matchHeading(heading);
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

function assertNoItemAboveHeader(sheet: Sheet, headerRowNumber: number): void {
  const itemRow = sheet.rows.find(row => row.rowNumber < headerRowNumber && hasCodeAndUnit(row));
  if (!itemRow) return;
  const location = formatRowLocation({ sheetName: sheet.name, rowNumber: itemRow.rowNumber });
  throw new TableError(
    `${location} holds an item, but no row above it has known headings. ${COLUMN_OPTION_HINT}`,
  );
}

/** Returns a sheet's tables, after checking that no item lies outside those with all columns. */
function findCheckedTables(sheet: Sheet, matchItemHeading: HeadingMatcher): Table[] {
  const tables = findTables(sheet, matchItemHeading);
  assertNoItemAboveHeader(sheet, tables[0]?.headerRowNumber ?? Infinity);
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

function splitImageNames(text: string): string[] {
  // `filter` over-allocates its result, which would cost 150 bytes a row.
  return (text.match(/[^,;|\s][^,;|\n]*/g) ?? []).map(imageName => imageName.trim());
}

function readItemRow(table: Table, row: Row, isSheetHidden: boolean): ItemListRow {
  const getText = (field: Field): string => normalizeItemText(getCell(table, row, field).text);
  // A "Group" or "Section" column often holds the number instead of the name.
  const getGroupName = (field: ItemField): string => getText(field).replace(/^[\d .-]+$/, '');
  const replacedBy = getText('replacedBy');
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
    imageNames: splitImageNames(getText('image')),
    localName: getText('localName'),
    warning: getText('warning'),
    replacedBy: replacedBy && (readCodeCell(replacedBy).code ?? replacedBy),
    isHidden: isSheetHidden || row.isHidden === true,
    isStruck: row.isStruck === true,
  };
}

function readItemRows(table: Table, isSheetHidden: boolean): ItemListRow[] {
  const ambiguity = describeAmbiguousField(table, ITEM_FIELDS);
  if (ambiguity) throw new TableError(`${ambiguity} Rename or delete all but one.`);

  const itemRows = table.rows.map(row => readItemRow(table, row, isSheetHidden));
  return table.rows.flatMap((row, index) => {
    const itemRow = itemRows[index];
    if (!itemRow || !isItemRow(itemRow) || isSectionTitle(itemRow, itemRows[index + 1])) return [];
    if (itemRow.code === null && !isKnownUnit(itemRow.unit) && hasPageNumber(row)) return [];
    assertAlignedRow(table, row);
    return itemRow;
  });
}

function listUnreadHeadings({ headings, columnIndexes, rows }: Table): string[] {
  const readIndexes = [...ITEM_FIELDS, ...ITEM_TEXT_FIELDS].map(field => columnIndexes[field]?.[0]);
  return headings.filter(
    (heading, index) =>
      heading !== '' && !readIndexes.includes(index) && rows.some(row => row.cells[index]?.text),
  );
}

function readSheets(
  bytes: Uint8Array,
  { encoding, onWarning }: ItemListOptions,
  matchItemHeading: HeadingMatcher,
): Sheet[] {
  const limits = ITEM_LIST_LIMITS;
  const content = readFileContent(bytes, { limits, encoding, includesHiddenSheets: true });
  switch (content.kind) {
    case 'undecodable':
      throw new TableError(`${content.reason} ${ENCODING_OPTION_HINT}`);
    case 'text':
      return [parseDelimitedText(content.text, limits, matchItemHeading)];
    case 'workbook':
      content.warnings.forEach(warning => onWarning?.(warning));
      return content.sheets;
  }
}

/** Returns the item rows of every sheet, valid or not, in file order. Throws `TableError`. */
export async function readItemList(
  bytes: Uint8Array,
  options: ItemListOptions = {},
): Promise<ItemListRow[]> {
  const { columns = {} } = options;
  const matchItemHeading = createHeadingMatcher(columns);
  const sheets = readSheets(bytes, options, matchItemHeading);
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
  assertWithinLimit(ITEM_LIST_LIMITS, 'rowCount', countRows(itemTables));
  for (const heading of new Set(itemTables.flatMap(listUnreadHeadings))) {
    options.onUnreadColumn?.(heading);
  }
  const hiddenSheetNames = new Set(sheets.filter(sheet => sheet.isHidden).map(sheet => sheet.name));
  return itemTables.flatMap(table => readItemRows(table, hiddenSheetNames.has(table.sheetName)));
}
