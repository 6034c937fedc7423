import type { ColumnField, TableChoice, TablePreview } from '@forepeak/domain/check/columnChoice';
import {
  openRequisitionFile,
  previewTables,
  readRequisition,
} from '@forepeak/domain/check/readRequisition';
import type { SourceRequisition } from '@forepeak/domain/check/types';
import { ENCODING_OPTION_HINT } from '@forepeak/domain/table/encodings';
import { normalizeHeading } from '@forepeak/domain/table/headings';
import { quoteHeadings } from '@forepeak/domain/table/table';
import { TableError } from '@forepeak/domain/table/tableError';

/** The heading or letters of each named field's column. */
export type ColumnNames = Partial<Record<ColumnField, string>>;

interface SourceOptions {
  encoding?: string;
  column?: ColumnNames;
  sheet?: string;
}

const NO_COLUMN_NAME = 'none';
const COLUMN_OPTION_HINT = `Name each column by its heading or letter, as in --column quantity=K, or as ${NO_COLUMN_NAME}.`;

/** Returns null for `none`, and undefined if the table has no such column. A heading wins over letters. */
function findColumnIndex({ columns }: TablePreview, name: string): number | null | undefined {
  if (name === NO_COLUMN_NAME) return null;
  const matches = columns.filter(
    ({ heading }) => heading !== '' && normalizeHeading(heading) === normalizeHeading(name),
  );
  if (matches.length > 1) {
    const letters = matches.map(column => column.letters).join(' and ');
    throw new TableError(`Columns ${letters} have the heading "${name}". Name one by its letter.`);
  }
  return (matches[0] ?? columns.find(column => column.letters === name.toUpperCase()))?.index;
}

function selectTables(previews: TablePreview[], sheet: string | undefined): TablePreview[] {
  if (sheet === undefined) return previews.filter(preview => preview.isSelected);
  const sheetPreviews = previews.filter(preview => preview.sheetName === sheet);
  if (sheetPreviews.length > 0) return sheetPreviews;
  throw new TableError(`--sheet ${sheet} matches no visible sheet that has rows.`);
}

function createTableChoices(
  previews: TablePreview[],
  columnNames: ColumnNames = {},
): TableChoice[] {
  const entries = Object.entries(columnNames);
  for (const [field, name] of entries) {
    if (previews.some(preview => findColumnIndex(preview, name) !== undefined)) continue;
    const names = previews.flatMap(({ columns }) =>
      columns.map(column => column.heading || column.letters),
    );
    throw new TableError(
      `--column ${field}=${name} matches none of the columns ${quoteHeadings([...new Set(names)])}.`,
    );
  }
  return previews.map(preview => ({
    tableIndex: preview.tableIndex,
    choice: Object.fromEntries(
      entries.map(([field, name]) => [field, findColumnIndex(preview, name)]),
    ),
  }));
}

/** Reads a requisition file. Where the app would ask, throws a `TableError` that names the option. */
export function readCheckSource(bytes: Uint8Array, options: SourceOptions): SourceRequisition {
  const openResult = openRequisitionFile(bytes, options.encoding);
  if (openResult.status === 'needsEncoding') {
    throw new TableError(`${openResult.reason} ${ENCODING_OPTION_HINT}`);
  }

  const { document } = openResult;
  const tables =
    options.column || options.sheet !== undefined
      ? createTableChoices(selectTables(previewTables(document), options.sheet), options.column)
      : undefined;
  const result = readRequisition(document, { tables });
  if (result.status === 'needsColumns') {
    throw new TableError(`${result.reason} ${COLUMN_OPTION_HINT}`);
  }
  return result.source;
}
