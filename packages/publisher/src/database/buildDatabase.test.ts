import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { TEST_ITEMS } from '@test/factories/items';
import { addCleanupTask, createTemporaryDirectory } from '@test/support/cleanup';

import { buildCatalogueContent } from '../hierarchy/buildCatalogueContent';
import { buildDatabase } from './buildDatabase';
import { openNodeSqlConnection } from './nodeSqlConnection';

const ITEMS = TEST_ITEMS.map(item => ({ description: '', imageKeys: [], ...item }));
const CONTENT = buildCatalogueContent(ITEMS, null);

function openDatabaseFile() {
  const databaseFile = path.join(createTemporaryDirectory(), 'catalogue.sqlite');
  writeFileSync(databaseFile, buildDatabase(CONTENT));
  const connection = openNodeSqlConnection(databaseFile);
  addCleanupTask(() => connection.close());
  return connection;
}

it('gives the same bytes for the same content', () => {
  expect(buildDatabase(CONTENT).equals(buildDatabase(CONTENT))).toBe(true);
});

it.each([
  ['integrity_check', 'ok'],
  ['journal_mode', 'delete'],
  ['freelist_count', 0],
])('writes a file whose %s is %s', async (pragma, expectedValue) => {
  const rows = await openDatabaseFile().queryRows(`PRAGMA ${pragma}`);

  expect(rows).toEqual([{ [pragma]: expectedValue }]);
});

it('stores a repeated description once', async () => {
  const rows = await openDatabaseFile().queryRows('SELECT text FROM descriptions');

  expect(rows).toHaveLength(new Set(ITEMS.map(item => item.description)).size);
});

it('identifies a description by the first code that has it', async () => {
  const rows = await openDatabaseFile().queryRows(
    'SELECT description_id AS id, min(code) AS firstCode FROM items GROUP BY description_id',
  );

  expect(rows.map(row => row.id)).toEqual(rows.map(row => row.firstCode));
});
