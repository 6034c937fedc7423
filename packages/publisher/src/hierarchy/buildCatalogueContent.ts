import type { CatalogueContent, Item } from '@forepeak/domain/catalogue/types';
import { STANDARD_CATEGORY_NAMES } from '@forepeak/domain/categories';
import { getCategoryId, getSectionId } from '@forepeak/domain/codes';

import { groupBy } from '../collections';

/** An item with the hierarchy names that its list gives. An empty name counts as absent. */
export interface SourceItem extends Item {
  category?: string;
  section?: string;
  subsection?: string;
}

function getLeadingWords(item: SourceItem | undefined): string {
  return item?.name.split(/[\s,]+/, 2).join(' ') ?? '';
}

export function buildCatalogueContent(
  sourceItems: SourceItem[],
  notice: string | null,
): CatalogueContent {
  const sortedItems = [...sourceItems].sort(
    (first, second) => Number(first.code) - Number(second.code),
  );
  const items = sortedItems.map(({ code, name, description, unit, imageKeys }) => ({
    code,
    name,
    description,
    unit,
    imageKeys,
  }));
  const content: CatalogueContent = {
    notice,
    categories: [],
    sections: [],
    subsections: [],
    items,
  };
  for (const [categoryId, categoryItems] of groupBy(sortedItems, item =>
    getCategoryId(item.code),
  )) {
    const itemsBySection = groupBy(categoryItems, item => getSectionId(item.code));
    for (const [sectionId, sectionItems] of itemsBySection) {
      const firstIndex = content.subsections.length;
      for (const item of sectionItems) {
        const name = item.subsection || getLeadingWords(item);
        const subsection = content.subsections.at(-1);
        if (subsection?.sectionId === sectionId && subsection.name === name) {
          subsection.lastCode = item.code;
          subsection.itemCount += 1;
        } else {
          content.subsections.push({
            id: item.code,
            lastCode: item.code,
            sectionId,
            name,
            itemCount: 1,
          });
        }
      }
      content.sections.push({
        id: sectionId,
        categoryId,
        name: sectionItems[0]?.section || getLeadingWords(sectionItems[0]),
        subsectionCount: content.subsections.length - firstIndex,
        itemCount: sectionItems.length,
      });
    }
    content.categories.push({
      id: categoryId,
      name:
        categoryItems[0]?.category ||
        STANDARD_CATEGORY_NAMES.get(categoryId) ||
        getLeadingWords(categoryItems[0]),
      sortOrder: content.categories.length,
      sectionCount: itemsBySection.size,
      itemCount: categoryItems.length,
    });
  }
  return content;
}
