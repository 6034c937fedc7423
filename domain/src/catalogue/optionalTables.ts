import { queryJsonValues } from './queries';
import type { SqlConnection } from './sqlConnection';
import type { CatalogueDb, CompanyForm, ItemAnnotations, ItemSummary } from './types';

/** The table of each annotation. Like `FORM_TABLE`, it exists only in a catalogue that fills it. */
export const ANNOTATION_TABLES: Record<keyof ItemAnnotations, string> = {
  localName: 'local_names',
  warning: 'warnings',
  replacedBy: 'replacements',
};
export const ANNOTATION_FIELDS = Object.keys(ANNOTATION_TABLES) as (keyof ItemAnnotations)[];
export const ANNOTATION_COLUMNS_SQL = '(code INTEGER PRIMARY KEY, text TEXT NOT NULL)';

export const FORM_TABLE = 'company_form';
export const FORM_COLUMNS_SQL = '(file_name TEXT NOT NULL, content BLOB NOT NULL)';

const TABLE_NAMES_SQL = `SELECT json_group_array(name) AS json FROM sqlite_master WHERE type = 'table'`;

/** What the tables of every catalogue can answer. */
export type BaseCatalogueDb = Omit<CatalogueDb, 'getCompanyForm'>;

async function readCompanyForm(connection: SqlConnection): Promise<CompanyForm | null> {
  const [row] = await connection.queryRows<{ fileName: string; content: ArrayBuffer | Uint8Array }>(
    `SELECT file_name AS fileName, content FROM ${FORM_TABLE}`,
  );
  return row ? { fileName: row.fileName, bytes: new Uint8Array(row.content) } : null;
}

/** Sets `field` on those of `items` that have a value for it. */
async function annotateItems(
  connection: SqlConnection,
  field: keyof ItemAnnotations,
  items: ItemSummary[],
): Promise<void> {
  const rows = await queryJsonValues<[index: number, text: string]>(
    connection,
    `SELECT json_group_array(json_array(key, text)) AS json
    FROM json_each(?) CROSS JOIN ${ANNOTATION_TABLES[field]} ON code = CAST(value AS INTEGER)`,
    [JSON.stringify(items.map(item => item.code))],
  );
  for (const [index, text] of rows) {
    const item = items[index];
    if (item) item[field] = text;
  }
}

/** Extends `base` with the optional tables that its database has. An absent table costs no query. */
export async function addOptionalTables(
  connection: SqlConnection,
  base: BaseCatalogueDb,
): Promise<CatalogueDb> {
  const tableNames = await queryJsonValues<string>(connection, TABLE_NAMES_SQL);
  const fields = ANNOTATION_FIELDS.filter(field => tableNames.includes(ANNOTATION_TABLES[field]));

  async function addAnnotations(items: ItemSummary[]): Promise<void> {
    for (const field of fields) await annotateItems(connection, field, items);
    const replacedItems = items.filter(item => item.replacedBy);
    if (replacedItems.length === 0) return;
    const replacements = await base.getItems(replacedItems.map(item => item.replacedBy ?? ''));
    for (const field of fields) await annotateItems(connection, field, replacements);
    const replacementsByCode = new Map(replacements.map(item => [item.code, item]));
    for (const item of replacedItems)
      item.replacement = replacementsByCode.get(item.replacedBy ?? '');
  }

  function annotateQuery<Parameters extends unknown[], Result>(
    runQuery: (...parameters: Parameters) => Promise<Result>,
    listItems: (result: Result) => ItemSummary[],
  ): typeof runQuery {
    if (fields.length === 0) return runQuery;
    return async (...parameters) => {
      const result = await runQuery(...parameters);
      await addAnnotations(listItems(result));
      return result;
    };
  }

  return {
    ...base,
    listItems: annotateQuery(base.listItems, items => items),
    getItems: annotateQuery(base.getItems, items => items),
    getItemDetail: annotateQuery(base.getItemDetail, item => (item ? [item] : [])),
    findItemsInRanges: annotateQuery(base.findItemsInRanges, itemLists => itemLists.flat()),
    findMatches: annotateQuery(base.findMatches, result => result.matches),
    findFuzzyMatches: annotateQuery(base.findFuzzyMatches, result => result.items),
    searchItems: annotateQuery(base.searchItems, ({ matches, bestMatches, closeMatches }) => [
      ...matches,
      ...bestMatches,
      ...closeMatches.items,
    ]),
    getCompanyForm: async () =>
      tableNames.includes(FORM_TABLE) ? readCompanyForm(connection) : null,
  };
}
