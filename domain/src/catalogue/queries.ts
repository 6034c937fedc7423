import { CODE_LENGTH } from '../codes';
import type { SqlConnection, SqlValue } from './sqlConnection';

/** Returns the SQL for the text, with leading zeros, of the numeric code in `columnName`. */
export function formatCodeSql(columnName: string): string {
  return `format('%0${CODE_LENGTH}d', ${columnName})`;
}

/** The `json_object` arguments that make an `ItemSummary` from a row of `items`. */
export const ITEM_SUMMARY_FIELDS = `
  'code', ${formatCodeSql('items.code')}, 'name', items.name, 'unit', items.unit,
  'imageKeys', json(items.image_keys)`;

/** Takes the result of `getCodeRange`. A driver may bind numbers as reals, which FTS5 cannot seek to. */
export const CODE_RANGE_SQL = 'BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)';

/** Returns the first and last numeric code that start with `codePrefix`, which may be empty. */
export function getCodeRange(codePrefix: string): [number, number] {
  return [Number(codePrefix.padEnd(CODE_LENGTH, '0')), Number(codePrefix.padEnd(CODE_LENGTH, '9'))];
}

/**
 * Runs a statement whose one row has a JSON array in the column `json`. One string crosses the
 * native boundary, and no JavaScript runs per row.
 */
export async function queryJsonValues<Value>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value[]> {
  const [row] = await connection.queryRows<{ json: string }>(sql, parameters);
  return row ? (JSON.parse(row.json) as Value[]) : [];
}
