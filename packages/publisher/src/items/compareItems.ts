import { ANNOTATION_FIELDS } from '@forepeak/domain/catalogue/optionalTables';
import type { CatalogueDb, Item } from '@forepeak/domain/catalogue/types';
import { formatCode } from '@forepeak/domain/codes';

const CODES_PER_SECTION = 100;
const COMPARED_FIELDS = ['name', 'unit', 'description', 'imageKeys', ...ANNOTATION_FIELDS] as const;

export interface ChangedItem {
  previousItem: Item;
  item: Item;
  fields: (typeof COMPARED_FIELDS)[number][];
}

export interface ItemChanges {
  added: Item[];
  changed: ChangedItem[];
  removed: Item[];
}

export async function listAllItems(catalogue: CatalogueDb): Promise<Item[]> {
  const items: Item[] = [];
  for (const category of await catalogue.listCategories()) {
    for (const section of await catalogue.listSections(category.id)) {
      const possibleCodes = Array.from({ length: CODES_PER_SECTION }, (_, offset) =>
        formatCode(Number(section.id) * CODES_PER_SECTION + offset),
      );
      items.push(...(await catalogue.getItems(possibleCodes)));
    }
  }
  return items;
}

export function compareItems(previousItems: Item[], items: Item[]): ItemChanges {
  const previousItemsByCode = new Map(previousItems.map(item => [item.code, item]));
  const codes = new Set(items.map(item => item.code));

  return {
    added: items.filter(item => !previousItemsByCode.has(item.code)),
    changed: items.flatMap(item => {
      const previousItem = previousItemsByCode.get(item.code);
      if (!previousItem) return [];
      const fields = COMPARED_FIELDS.filter(
        field => String(item[field]) !== String(previousItem[field]),
      );
      return fields.length > 0 ? [{ previousItem, item, fields }] : [];
    }),
    removed: previousItems.filter(item => !codes.has(item.code)),
  };
}
