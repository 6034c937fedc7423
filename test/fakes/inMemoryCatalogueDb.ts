import { openCatalogueDb } from '@forepeak/domain/catalogue/catalogueDb';
import type { CatalogueDb, Item } from '@forepeak/domain/catalogue/types';
import { buildDatabase } from '@forepeak/publisher/database/buildDatabase';
import { openNodeSqlConnection } from '@forepeak/publisher/database/nodeSqlConnection';
import { buildCatalogueContent } from '@forepeak/publisher/hierarchy/buildCatalogueContent';

type TestItem = Pick<Item, 'code' | 'name' | 'unit'> & Partial<Item>;

/** Returns the real `CatalogueDb` over an in-memory database that holds `items`. */
export function createInMemoryCatalogueDb(items: TestItem[]): Promise<CatalogueDb> {
  const sourceItems = items.map(item => ({ description: '', imageKeys: [], ...item }));
  const databaseBytes = buildDatabase(buildCatalogueContent(sourceItems, null));
  return openCatalogueDb(openNodeSqlConnection(databaseBytes));
}
