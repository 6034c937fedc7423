import type {
  CatalogueDb,
  CatalogueInfo,
  Category,
  Illustrated,
  ItemDetail,
  ItemSummary,
  Section,
  Subsection,
} from '@forepeak/domain/catalogue/types';
import { getCategoryId, getSectionId } from '@forepeak/domain/codes';
import type { ItemLookup } from '@forepeak/domain/requisition/lines';

// A query returns null if its subject is not in the catalogue, which an update can cause.

interface CategoryContents {
  category: Category;
  sections: Illustrated<Section>[];
}

interface SectionContents {
  category: Category;
  section: Section;
  subsections: Illustrated<Subsection>[];
}

interface SubsectionContents {
  category: Category;
  section: Section;
  subsection: Subsection;
  items: ItemSummary[];
}

export async function loadHome(
  catalogueDb: CatalogueDb,
): Promise<CatalogueInfo & { categories: Category[] }> {
  const [info, categories] = await Promise.all([
    catalogueDb.getInfo(),
    catalogueDb.listCategories(),
  ]);
  return { ...info, categories };
}

async function loadCategory(
  catalogueDb: CatalogueDb,
  categoryId: string,
): Promise<Category | null> {
  const categories = await catalogueDb.listCategories();
  return categories.find(({ id }) => id === categoryId) ?? null;
}

export async function loadCategoryContents(
  catalogueDb: CatalogueDb,
  categoryId: string,
): Promise<CategoryContents | null> {
  const [category, sections] = await Promise.all([
    loadCategory(catalogueDb, categoryId),
    catalogueDb.listSections(categoryId),
  ]);
  return category && { category, sections };
}

export async function loadSectionContents(
  catalogueDb: CatalogueDb,
  sectionId: string,
): Promise<SectionContents | null> {
  const [parent, subsections] = await Promise.all([
    loadCategoryContents(catalogueDb, getCategoryId(sectionId)),
    catalogueDb.listSubsections(sectionId),
  ]);
  const section = parent?.sections.find(({ id }) => id === sectionId);
  return parent && section ? { category: parent.category, section, subsections } : null;
}

export async function loadSubsectionContents(
  catalogueDb: CatalogueDb,
  subsectionId: string,
): Promise<SubsectionContents | null> {
  const [parent, items] = await Promise.all([
    loadSectionContents(catalogueDb, getSectionId(subsectionId)),
    catalogueDb.listItems(subsectionId),
  ]);
  const subsection = parent?.subsections.find(({ id }) => id === subsectionId);
  return parent && subsection
    ? { category: parent.category, section: parent.section, subsection, items }
    : null;
}

export async function loadItemWithSiblings(
  catalogueDb: CatalogueDb,
  code: string,
): Promise<{ item: ItemDetail; subsectionItems: ItemSummary[] } | null> {
  const item = await catalogueDb.getItemDetail(code);
  return item && { item, subsectionItems: await catalogueDb.listItems(item.subsection.id) };
}

export async function loadItemLookup(
  catalogueDb: CatalogueDb,
  codes: string[],
): Promise<ItemLookup> {
  const itemsByCode = new Map((await catalogueDb.getItems(codes)).map(item => [item.code, item]));
  return new Map(codes.map(code => [code, itemsByCode.get(code) ?? null]));
}
