import type {
  CatalogueContent,
  Category,
  Item,
  Section,
  Subsection,
} from '@forepeak/domain/catalogue/types';
import { STANDARD_CATEGORY_NAMES } from '@forepeak/domain/categories';
import { getCategoryId, getSectionId } from '@forepeak/domain/codes';
import { groupBy, sortBySize, splitIntoRuns } from '@forepeak/domain/collections';

import { findCorrections } from './correctSpelling';
import { addImpliedNouns } from './impliedNouns';
import { nameSiblings } from './nameSiblings';
import { createNameTokenizer } from './nameTokens';
import { type ParsedName, parseName } from './parseName';
import { splitIntoFamilies } from './splitIntoFamilies';

/** An item with the hierarchy names that its list gives. An empty name counts as absent. */
export interface SourceItem extends Item {
  category?: string;
  section?: string;
  subsection?: string;
}

type Level = 'category' | 'section' | 'subsection';

interface ParsedItem {
  source: SourceItem;
  parsedName: ParsedName;
}

interface NamedGroup {
  name: string;
  firstCode: string;
  lastCode: string;
  items: ParsedItem[];
}

/** Returns the name that the list gives to most of `items` at `level`. */
function findSourceName(items: ParsedItem[], level: Level): string | undefined {
  const names = items.map(item => item.source[level]).filter(Boolean);
  return sortBySize([...groupBy(names, name => name).values()])[0]?.[0];
}

/** Names sibling groups: as the list does, else by the standard title, else from the item names. */
function nameGroups(itemGroups: ParsedItem[][], level: Level): NamedGroup[] {
  const groups = itemGroups.map(items => {
    const firstCode = items[0]?.source.code ?? '';
    const lastCode = items.at(-1)?.source.code ?? '';
    const standardName =
      level === 'category' ? STANDARD_CATEGORY_NAMES.get(getCategoryId(firstCode)) : undefined;
    return { name: findSourceName(items, level) ?? standardName ?? '', firstCode, lastCode, items };
  });

  const unnamedGroups = groups.filter(group => group.name === '');
  const derivedNames = nameSiblings(
    unnamedGroups.map(group => group.items.map(item => item.parsedName)),
  );
  return groups.map(group => ({
    ...group,
    name: derivedNames[unnamedGroups.indexOf(group)] ?? group.name,
  }));
}

function hasEveryLevelName({ code, category, section, subsection }: SourceItem): boolean {
  const categoryName = category || STANDARD_CATEGORY_NAMES.get(getCategoryId(code));
  return Boolean(categoryName && section && subsection);
}

/** `categoryItems` are in code order. Parsing is slow, and is skipped if no name has to be derived. */
function parseItems(categoryItems: SourceItem[]): ParsedItem[] {
  if (categoryItems.every(hasEveryLevelName)) {
    const parsedName = parseName([]);
    return categoryItems.map(source => ({ source, parsedName }));
  }

  const tokenizeName = createNameTokenizer();
  const sections = groupBy(categoryItems, item => getSectionId(item.code));
  const names = [...sections.values()].flatMap(items =>
    addImpliedNouns(items.map(item => tokenizeName(item.name))),
  );
  const corrections = findCorrections(names);
  return categoryItems.map((source, index) => ({
    source,
    parsedName: parseName((names[index] ?? []).map(token => corrections.get(token) ?? token)),
  }));
}

function getSubsectionKey(item: ParsedItem): string {
  return item.source.subsection?.toLowerCase() ?? '';
}

function splitIntoSubsections(sectionItems: ParsedItem[]): ParsedItem[][] {
  return splitIntoRuns(
    sectionItems,
    (previous, next) => getSubsectionKey(previous) === getSubsectionKey(next),
  ).flatMap(run => (run[0].source.subsection ? [run] : splitIntoFamilies(run)));
}

/** Arranges `sourceItems`, whose codes are distinct, in categories, sections and subsections. */
export function buildCatalogueContent(
  sourceItems: SourceItem[],
  notice: string | null,
): CatalogueContent {
  const sortedItems = [...sourceItems].sort(
    (first, second) => Number(first.code) - Number(second.code),
  );
  const itemsByCategory = groupBy(sortedItems, item => getCategoryId(item.code));
  const categories: Category[] = [];
  const sections: Section[] = [];
  const subsections: Subsection[] = [];

  for (const category of nameGroups([...itemsByCategory.values()].map(parseItems), 'category')) {
    const categoryId = getCategoryId(category.firstCode);
    const itemsBySection = groupBy(category.items, item => getSectionId(item.source.code));
    const sectionGroups = nameGroups([...itemsBySection.values()], 'section');
    categories.push({
      id: categoryId,
      name: category.name,
      sortOrder: categories.length,
      sectionCount: sectionGroups.length,
      itemCount: category.items.length,
    });

    for (const section of sectionGroups) {
      const sectionId = getSectionId(section.firstCode);
      const subsectionGroups = nameGroups(splitIntoSubsections(section.items), 'subsection');
      sections.push({
        id: sectionId,
        categoryId,
        name: section.name,
        subsectionCount: subsectionGroups.length,
        itemCount: section.items.length,
      });
      for (const { firstCode, lastCode, name, items } of subsectionGroups) {
        subsections.push({ id: firstCode, lastCode, sectionId, name, itemCount: items.length });
      }
    }
  }

  return { notice, categories, sections, subsections, items: sortedItems };
}
