import { openCatalogueDb } from '@forepeak/domain/catalogue/catalogueDb';
import type { SqlValue } from '@forepeak/domain/catalogue/sqlConnection';
import type { CatalogueDb } from '@forepeak/domain/catalogue/types';

import type { SqlDriver } from '@app/services/types';
import { assertSupportedSchema } from '@app/transfer/catalogueApi';

const SCHEMA_VERSION_SQL = 'SELECT user_version AS schemaVersion FROM pragma_user_version';

/**
 * Rejects with `unsupportedSchema` if the database has another schema version, which a manifest
 * need not state. `onQueryError` is called whenever a later query fails.
 */
export async function openDatabase(
  sqlDriver: SqlDriver,
  databasePath: string,
  onQueryError?: () => void,
): Promise<CatalogueDb> {
  const connection = await sqlDriver.openReadOnly(databasePath);
  try {
    const [header] = await connection.queryRows(SCHEMA_VERSION_SQL);
    assertSupportedSchema(header);
  } catch (error) {
    await connection.close();
    throw error;
  }

  return openCatalogueDb({
    async queryRows<Row>(sql: string, parameters?: SqlValue[]) {
      try {
        return await connection.queryRows<Row>(sql, parameters);
      } catch (error) {
        onQueryError?.();
        throw error;
      }
    },
    close: () => connection.close(),
  });
}
