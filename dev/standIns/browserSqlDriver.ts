import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';

import type { SqlValue } from '@forepeak/domain/catalogue/sqlConnection';

import type { FileSystem, SqlDriver } from '@app/services/types';

/** Runs the real SQL on the downloaded file, in SQLite's WebAssembly build. */
export function createBrowserSqlDriver(
  { capi, oo1, wasm }: Sqlite3Static,
  fileSystem: FileSystem,
): SqlDriver {
  return {
    async openReadOnly(filePath) {
      const bytes = await fileSystem.readBytes(filePath);
      const database = new oo1.DB();
      const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_READONLY;
      database.checkRc(
        capi.sqlite3_deserialize(
          database,
          'main',
          wasm.allocFromTypedArray(bytes),
          bytes.length,
          bytes.length,
          flags,
        ),
      );

      return {
        queryRows: async <Row>(sql: string, parameters: SqlValue[] = []) =>
          // The library rejects an empty array for a statement without parameters.
          database.selectObjects(sql, parameters.length > 0 ? parameters : undefined) as Row[],
        close: async () => database.close(),
      };
    },
  };
}
