import { OPTION_NOTES } from './optionNotes';
import type { ProductFamily, SampleRow, SectionDefinition } from './types';

/** Item numbers within a section run from 01 to 99. */
export const MAX_SECTION_ITEMS = 99;
export const MAX_SUBSECTION_ITEMS = 40;

/** Matches labels such as `25 mm`, `M12` and `DN50`, whose neighbours can be named as a range. */
const SIZE_LABEL_PATTERN = /^(?:M|DN|NU|NJ)?\d/;

export type SectionRow = Omit<SampleRow, 'code' | 'category'>;

/** One value from each of a family's option lists. */
type Variant = string[];

interface VariantGroup {
  /** What sets the group apart from its siblings. */
  labels: string[];
  variants: Variant[];
}

function listVariants(family: ProductFamily): Variant[] {
  return family.options.reduce<Variant[]>(
    (variants, values) => variants.flatMap(variant => values.map(value => [...variant, value])),
    [[]],
  );
}

/** Returns what an option shares with its neighbours: `M12` for a bolt, `6200 series` for a bearing. */
function getGroupLabel(option: string): string {
  return option.replace(/ x .*/, '').replace(/\d\d \(\d+ mm bore\)$/, '00 series');
}

function groupByOption(variants: Variant[], optionIndex: number): Map<string, Variant[]> {
  const variantsByLabel = new Map<string, Variant[]>();
  for (const variant of variants) {
    const label = getGroupLabel(variant[optionIndex] ?? '');
    const group = variantsByLabel.get(label) ?? [];
    group.push(variant);
    variantsByLabel.set(label, group);
  }
  return variantsByLabel;
}

/** Joins neighbouring sizes into ranges of similar length, each within `maxCount` variants. */
function joinSizeRanges(variantsBySize: Map<string, Variant[]>, maxCount: number): VariantGroup[] {
  const totalCount = [...variantsBySize.values()].flat().length;
  const targetCount = totalCount / Math.ceil(totalCount / maxCount);
  const ranges: { firstSize: string; lastSize: string; variants: Variant[] }[] = [];
  for (const [size, variants] of variantsBySize) {
    const range = ranges.at(-1);
    const rangeCount = range?.variants.length ?? 0;
    if (range && rangeCount < targetCount && rangeCount + variants.length <= maxCount) {
      range.lastSize = size;
      range.variants.push(...variants);
    } else {
      ranges.push({ firstSize: size, lastSize: size, variants: [...variants] });
    }
  }
  return ranges.map(({ firstSize, lastSize, variants }) => ({
    labels: [firstSize === lastSize ? firstSize : `${firstSize} to ${lastSize}`],
    variants,
  }));
}

/** Splits `variants` by one option after another until no group exceeds `maxCount`. */
function splitVariants(variants: Variant[], maxCount: number, optionIndex = 0): VariantGroup[] {
  if (variants.length <= maxCount) {
    return [{ labels: [], variants }];
  }
  const variantsByLabel = groupByOption(variants, optionIndex);
  if (variantsByLabel.size === 1) {
    return splitVariants(variants, maxCount, optionIndex + 1);
  }
  const entries = [...variantsByLabel];
  if (
    entries.every(([label, group]) => SIZE_LABEL_PATTERN.test(label) && group.length <= maxCount)
  ) {
    return joinSizeRanges(variantsByLabel, maxCount);
  }
  return entries.flatMap(([label, group]) =>
    splitVariants(group, maxCount, optionIndex + 1).map(subgroup => ({
      labels: [label, ...subgroup.labels],
      variants: subgroup.variants,
    })),
  );
}

function createRows(family: ProductFamily, variants: Variant[], section: string): SectionRow[] {
  return splitVariants(variants, MAX_SUBSECTION_ITEMS).flatMap(group =>
    group.variants.map(variant => ({
      name: [family.name, ...variant].join(', '),
      description: [
        family.description,
        ...variant.flatMap(value => OPTION_NOTES[value] ?? []),
      ].join(' '),
      unit: family.unit,
      section,
      subsection: [family.title, ...group.labels].join(', '),
      images: family.images ?? [],
    })),
  );
}

/** Names the section that `families` share after the definition's larger ones have moved out. */
function getSharedSectionName(definition: SectionDefinition, families: ProductFamily[]): string {
  if (families.length === definition.families.length) {
    return definition.name;
  }
  const onlyFamily = families.length === 1 ? families[0] : undefined;
  return onlyFamily?.title ?? `Other ${definition.name.toLowerCase()}`;
}

/**
 * Returns the rows of each section that `definition` fills. While its families exceed one section,
 * the largest moves to sections of its own, which are named after it.
 */
export function expandSections(definition: SectionDefinition): SectionRow[][] {
  const entries = definition.families.map(family => ({ family, variants: listVariants(family) }));
  const sharedEntries = entries.toSorted((a, b) => a.variants.length - b.variants.length);
  while (sharedEntries.flatMap(entry => entry.variants).length > MAX_SECTION_ITEMS) {
    sharedEntries.pop();
  }
  const sharedName = getSharedSectionName(
    definition,
    sharedEntries.map(entry => entry.family),
  );
  const sharedSection = entries
    .filter(entry => sharedEntries.includes(entry))
    .flatMap(({ family, variants }) => createRows(family, variants, sharedName));
  const familySections = entries
    .filter(entry => !sharedEntries.includes(entry))
    .flatMap(({ family, variants }) =>
      splitVariants(variants, MAX_SECTION_ITEMS).map(group =>
        createRows(family, group.variants, [family.title, ...group.labels].join(', ')),
      ),
    );
  return [...familySections, sharedSection].filter(rows => rows.length > 0);
}
