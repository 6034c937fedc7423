import Database from 'better-sqlite3';

import type { SqlConnection, SqlValue } from '@forepeak/domain/catalogue/sqlConnection';

/** Opens a database read-only. `source` is the path of an existing file, or the file's bytes. */
export function openNodeSqlConnection(source: string | Buffer): SqlConnection {
  const database = new Database(source, { readonly: true });
  const statements = new Map<string, Database.Statement<SqlValue[]>>();

  return {
    async queryRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const statement = statements.get(sql) ?? database.prepare<SqlValue[]>(sql);
      statements.set(sql, statement);
      return statement.all(...parameters) as Row[];
    },
    async close(): Promise<void> {
      database.close();
    },
  };
}
