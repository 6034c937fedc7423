export type SqlValue = string | number | null;

/** A read-only connection to one SQLite database. */
export interface SqlConnection {
  /** Runs one statement with positional `?` parameters. Rows are keyed by column name. */
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}
