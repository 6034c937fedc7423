import { SECTION_ID_LENGTH } from '../codes';
import { CATALOGUE_SCHEMA_VERSION } from '../release';
import { findFuzzyMatches } from '../search/findFuzzyMatches';
import { findMatches, readMatchCriteria } from '../search/findMatches';
import type { SearchContext } from '../search/searchContext';
import { searchItems } from '../search/searchItems';
import { addOptionalTables, type BaseCatalogueDb } from './optionalTables';
import {
  CODE_RANGE_SQL,
  formatCodeSql,
  getCodeRange,
  ITEM_SUMMARY_FIELDS,
  queryJsonValues,
} from './queries';
import { CATALOGUE_APPLICATION_ID } from './schema';
import type { SqlConnection } from './sqlConnection';
import type { CatalogueDb, CatalogueInfo, ItemDetail } from './types';

const CODE_PATTERN = /^\d{6}$/;
const MAX_GROUP_IMAGE_COUNT = 8;

const CATEGORY_JSON = `json_object(
  'id', categories.id, 'name', categories.name, 'sortOrder', sort_order,
  'sectionCount', section_count, 'itemCount', categories.item_count)`;

const SECTION_JSON = `json_object(
  'id', sections.id, 'categoryId', category_id, 'name', sections.name,
  'subsectionCount', subsection_count, 'itemCount', sections.item_count)`;

const SUBSECTION_ID = formatCodeSql('first_code');
const SUBSECTION_SECTION_ID = `substr(${SUBSECTION_ID}, 1, ${SECTION_ID_LENGTH})`;
const SUBSECTION_JSON = `json_object(
  'id', ${SUBSECTION_ID}, 'lastCode', ${formatCodeSql('last_code')},
  'sectionId', ${SUBSECTION_SECTION_ID}, 'name', subsections.name,
  'itemCount', subsections.item_count)`;

const ITEM_FIELDS = `${ITEM_SUMMARY_FIELDS},
  'description', (SELECT text FROM descriptions WHERE descriptions.id = description_id)`;

const HEADER_SQL = `
  SELECT application_id AS applicationId, user_version AS schemaVersion
  FROM pragma_application_id, pragma_user_version`;

const INFO_SQL = 'SELECT item_count AS itemCount, notice FROM info';

const CATEGORIES_SQL = `
  SELECT json_group_array(${CATEGORY_JSON} ORDER BY sort_order, id) AS json FROM categories`;

const FAMILY_CODES_SQL = `
  SELECT json_group_array(first_code) AS json
  FROM (SELECT first_code FROM subsections ORDER BY first_code)`;

/** Returns the SQL that adds `imageKeys` to `groupJson`. The arguments are SQL expressions. */
function formatIllustratedSql(groupJson: string, firstCode: string, lastCode: string): string {
  return `json_set(${groupJson}, '$.imageKeys', json((
    SELECT json_group_array(image_key) FROM (
      SELECT DISTINCT image_keys ->> 0 AS image_key FROM items
      WHERE code BETWEEN ${firstCode} AND ${lastCode} AND image_keys <> '[]'
      LIMIT ${MAX_GROUP_IMAGE_COUNT}
    )
  )))`;
}

const SECTIONS_SQL = `
  SELECT json_group_array(
    ${formatIllustratedSql(SECTION_JSON, 'id * 100', 'id * 100 + 99')} ORDER BY id
  ) AS json
  FROM sections WHERE category_id = ?`;

const SUBSECTIONS_SQL = `
  SELECT json_group_array(
    ${formatIllustratedSql(SUBSECTION_JSON, 'first_code', 'last_code')} ORDER BY first_code
  ) AS json
  FROM subsections WHERE first_code ${CODE_RANGE_SQL}`;

const SUBSECTION_ITEMS_SQL = `
  SELECT json_group_array(json_object(${ITEM_SUMMARY_FIELDS}) ORDER BY code) AS json
  FROM subsections JOIN items ON code BETWEEN first_code AND last_code WHERE first_code = ?`;

const ITEMS_SQL = `
  SELECT json_group_array(json_object(${ITEM_FIELDS}) ORDER BY codes.key) AS json
  FROM json_each(?) AS codes CROSS JOIN items ON code = CAST(codes.value AS INTEGER)`;

const ITEMS_IN_RANGES_SQL = `
  SELECT json_group_array(json((
    SELECT json_group_array(json_object(${ITEM_SUMMARY_FIELDS})) FROM items
    WHERE code IN (
      SELECT code FROM json_each(queries.value, '$.substrings') AS substrings CROSS JOIN items
      WHERE code BETWEEN queries.value ->> 'firstCodeNumber' AND queries.value ->> 'lastCodeNumber'
        AND name LIKE '%' || substrings.value || '%')
  )) ORDER BY queries.key) AS json
  FROM json_each(?) AS queries`;

const ITEM_DETAIL_SQL = `
  SELECT json_group_array(json_object(${ITEM_FIELDS},
    'category', ${CATEGORY_JSON}, 'section', ${SECTION_JSON}, 'subsection', ${SUBSECTION_JSON}
  )) AS json
  FROM items
  JOIN subsections ON first_code = (SELECT max(first_code) FROM subsections WHERE first_code <= code)
  JOIN sections ON sections.id = ${SUBSECTION_SECTION_ID}
  JOIN categories ON categories.id = category_id
  WHERE code = ?`;

const IMAGE_KEYS_SQL = `
  SELECT json_group_array(DISTINCT value) AS json
  FROM items, json_each(image_keys) WHERE code ${CODE_RANGE_SQL}`;

async function readVerifiedInfo(connection: SqlConnection): Promise<CatalogueInfo> {
  const [header] = await connection.queryRows<{ applicationId: number; schemaVersion: number }>(
    HEADER_SQL,
  );
  if (header?.applicationId !== CATALOGUE_APPLICATION_ID) {
    throw new Error(
      `The database is not a catalogue: expected application_id ${CATALOGUE_APPLICATION_ID}, got ${header?.applicationId}`,
    );
  }
  if (header.schemaVersion !== CATALOGUE_SCHEMA_VERSION) {
    throw new Error(
      `Unsupported catalogue schema: expected user_version ${CATALOGUE_SCHEMA_VERSION}, got ${header.schemaVersion}`,
    );
  }
  const [info] = await connection.queryRows<CatalogueInfo>(INFO_SQL);
  if (!info) throw new Error('The database is not a catalogue: table info has no row');
  return { itemCount: info.itemCount, notice: info.notice };
}

function createBaseCatalogueDb(info: CatalogueInfo, context: SearchContext): BaseCatalogueDb {
  const { connection } = context;
  return {
    getInfo: async () => info,
    listCategories: () => queryJsonValues(connection, CATEGORIES_SQL),
    listSections: categoryId => queryJsonValues(connection, SECTIONS_SQL, [categoryId]),
    listSubsections: sectionId =>
      queryJsonValues(connection, SUBSECTIONS_SQL, getCodeRange(sectionId)),
    listItems: subsectionId =>
      queryJsonValues(connection, SUBSECTION_ITEMS_SQL, [Number(subsectionId)]),
    async getItemDetail(code) {
      if (!CODE_PATTERN.test(code)) return null;
      const [item] = await queryJsonValues<ItemDetail>(connection, ITEM_DETAIL_SQL, [Number(code)]);
      return item ?? null;
    },
    getItems(codes) {
      const validCodes = codes.filter(code => CODE_PATTERN.test(code));
      return queryJsonValues(connection, ITEMS_SQL, [JSON.stringify(validCodes)]);
    },
    findItemsInRanges: queries =>
      queryJsonValues(connection, ITEMS_IN_RANGES_SQL, [JSON.stringify(queries)]),
    listImageKeys: categoryId =>
      queryJsonValues(connection, IMAGE_KEYS_SQL, getCodeRange(categoryId)),
    searchItems: (query, options) => searchItems(context, query, options),
    findMatches: async (query, options) =>
      findMatches(connection, await readMatchCriteria(connection, query), options),
    findFuzzyMatches: (query, options) => findFuzzyMatches(context, query, options),
    close: () => connection.close(),
  };
}

/**
 * Takes ownership of `connection`. Rejects and closes it if the database is not a catalogue of
 * `CATALOGUE_SCHEMA_VERSION`.
 */
export async function openCatalogueDb(connection: SqlConnection): Promise<CatalogueDb> {
  try {
    const info = await readVerifiedInfo(connection);
    const familyCodes = await queryJsonValues<number>(connection, FAMILY_CODES_SQL);
    const context = { connection, itemCount: info.itemCount, familyCodes };
    return await addOptionalTables(connection, createBaseCatalogueDb(info, context));
  } catch (error) {
    await connection.close();
    throw error;
  }
}
