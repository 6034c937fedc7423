import Database from 'better-sqlite3';

import { buildDatabase } from '@forepeak/publisher/database/buildDatabase';
import { openNodeSqlConnection } from '@forepeak/publisher/database/nodeSqlConnection';

import { formatCode } from '../codes';
import { openCatalogueDb } from './catalogueDb';

const LEEKS = { code: '000101', name: 'Leeks', unit: 'KG', description: '', imageKeys: [] };
const BOW_SHACKLE = {
  code: '230101',
  name: 'Bow shackle 1/2"',
  unit: 'PCS',
  description: 'Forged.',
  imageKeys: ['b.webp', 'a.svg'],
};
const LARGE_BOW_SHACKLE = { ...BOW_SHACKLE, code: '230105', name: 'Bow shackle 1"' };
const DEE_SHACKLE = {
  ...BOW_SHACKLE,
  code: '230110',
  name: 'Dee shackle',
  description: '["Cast"]',
};

const CONTENT = {
  notice: 'For tests only',
  categories: [
    { id: '00', name: 'Provisions', sortOrder: 1, sectionCount: 1, itemCount: 1 },
    { id: '23', name: 'Rigging', sortOrder: 0, sectionCount: 1, itemCount: 3 },
  ],
  sections: [
    { id: '0001', categoryId: '00', name: 'Vegetables', subsectionCount: 1, itemCount: 1 },
    { id: '2301', categoryId: '23', name: 'Shackles', subsectionCount: 2, itemCount: 3 },
  ],
  subsections: [
    { id: '000101', lastCode: '000101', sectionId: '0001', name: 'Leeks', itemCount: 1 },
    { id: '230101', lastCode: '230105', sectionId: '2301', name: 'Bow shackles', itemCount: 2 },
    { id: '230110', lastCode: '230110', sectionId: '2301', name: 'Dee shackles', itemCount: 1 },
  ],
  items: [LEEKS, BOW_SHACKLE, LARGE_BOW_SHACKLE, DEE_SHACKLE],
};

function openTestCatalogue() {
  return openCatalogueDb(openNodeSqlConnection(buildDatabase(CONTENT)));
}

function buildDatabaseWithPragma(pragma: string) {
  const database = new Database(buildDatabase(CONTENT));
  database.pragma(pragma);
  return database.serialize();
}

describe('opening', () => {
  it.each([
    [
      'another schema version',
      buildDatabaseWithPragma('user_version = 99'),
      /user_version \d+, got 99/,
    ],
    [
      'a database of another application',
      buildDatabaseWithPragma('application_id = 0'),
      /not a catalogue/,
    ],
    [
      'a file that is not a database',
      Buffer.from('<html>Log in</html>'.repeat(100)),
      /not a database/,
    ],
  ])('rejects %s', async (_, bytes, expectedMessage) => {
    await expect(openCatalogueDb(openNodeSqlConnection(bytes))).rejects.toMatchObject({
      message: expect.stringMatching(expectedMessage),
    });
  });

  it('closes the connection that it rejects', async () => {
    const connection = openNodeSqlConnection(buildDatabaseWithPragma('user_version = 99'));
    const closeSpy = jest.spyOn(connection, 'close');

    await expect(openCatalogueDb(connection)).rejects.toThrow();

    expect(closeSpy).toHaveBeenCalledTimes(1);
  });

  it('reads the item count and the notice', async () => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.getInfo()).toEqual({ itemCount: 4, notice: 'For tests only' });
  });
});

describe('browsing', () => {
  it('lists the categories in their sort order', async () => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.listCategories()).toEqual([
      CONTENT.categories[1],
      CONTENT.categories[0],
    ]);
  });

  it("lists a category's sections", async () => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.listSections('00')).toEqual([{ ...CONTENT.sections[0], imageKeys: [] }]);
  });

  it("lists a section's subsections", async () => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.listSubsections('2301')).toMatchObject(CONTENT.subsections.slice(1));
  });

  it.each([
    ['listSections', '23'],
    ['listSubsections', '2301'],
  ] as const)("returns the items' distinct first images from %s", async (method, parentId) => {
    const catalogue = await openTestCatalogue();

    const [group] = await catalogue[method](parentId);

    expect(group.imageKeys).toEqual(['b.webp']);
  });

  it("lists a subsection's items without their descriptions", async () => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.listItems('230101')).toEqual(
      [BOW_SHACKLE, LARGE_BOW_SHACKLE].map(({ description, ...summary }) => summary),
    );
  });

  it.each([
    ['23', ['b.webp', 'a.svg']],
    ['00', []],
  ])('lists each image key of category %s once', async (categoryId, expectedKeys) => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.listImageKeys(categoryId)).toEqual(expectedKeys);
  });
});

describe('getItemDetail', () => {
  it('returns the item with its category, section and subsection', async () => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.getItemDetail('230105')).toEqual({
      ...LARGE_BOW_SHACKLE,
      category: CONTENT.categories[1],
      section: CONTENT.sections[1],
      subsection: CONTENT.subsections[1],
    });
  });

  it.each(['230102', '101', '', 'rope'])('returns null for %j', async code => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.getItemDetail(code)).toBeNull();
  });
});

describe('getItems', () => {
  it('returns the existing items in the order of the codes', async () => {
    const catalogue = await openTestCatalogue();

    expect(await catalogue.getItems(['230110', '999999', '101', '000101'])).toEqual([
      DEE_SHACKLE,
      LEEKS,
    ]);
  });

  it("takes more codes than SQLite's limit on parameters", async () => {
    const catalogue = await openTestCatalogue();
    const codes = Array.from({ length: 40_000 }, (_, index) => formatCode(index));

    expect(await catalogue.getItems(codes)).toEqual([LEEKS]);
  });
});
