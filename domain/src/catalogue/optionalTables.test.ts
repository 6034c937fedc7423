import { buildDatabase } from '@forepeak/publisher/database/buildDatabase';
import { buildCatalogueContent } from '@forepeak/publisher/hierarchy/buildCatalogueContent';

import { GLOVES, ROPE } from '@test/factories/items';
import { createInMemoryCatalogueDb } from '@test/fakes/inMemoryCatalogueDb';

import { ANNOTATION_TABLES, FORM_TABLE } from './optionalTables';

const ANNOTATIONS = { localName: '工作手套', warning: 'Not cut resistant', replacedBy: ROPE.code };

let catalogue;

beforeAll(async () => {
  catalogue = await createInMemoryCatalogueDb([{ ...GLOVES, ...ANNOTATIONS }, ROPE]);
});

afterAll(() => catalogue.close());

it.each([
  ['getItems', () => catalogue.getItems([GLOVES.code])],
  ['listItems', () => catalogue.listItems(GLOVES.code)],
  ['getItemDetail', async () => [await catalogue.getItemDetail(GLOVES.code)]],
  ['matches', async () => (await catalogue.searchItems('gloves')).matches],
  ['close matches', async () => (await catalogue.searchItems('glovs')).closeMatches.items],
  ['findFuzzyMatches', async () => (await catalogue.findFuzzyMatches('glovs')).items],
])('annotates the items of %s', async (_source, readItems) => {
  expect(await readItems()).toMatchObject([ANNOTATIONS]);
});

it('adds no field to an item without annotations', async () => {
  const [item] = await catalogue.getItems([ROPE.code]);

  expect(Object.keys(item)).toEqual(['code', 'name', 'unit', 'imageKeys', 'description']);
});

it('has no form if the table is absent', async () => {
  expect(await catalogue.getCompanyForm()).toBeNull();
});

it.each([...Object.values(ANNOTATION_TABLES), FORM_TABLE])(
  'does not create an empty table %s',
  tableName => {
    const database = buildDatabase(buildCatalogueContent([{ ...ROPE, imageKeys: [] }], null));

    expect(database.includes(tableName)).toBe(false);
  },
);
