import { STANDARD_CATEGORY_NAMES } from '@forepeak/domain/categories';

import { assignCodes, formatTwoDigits, MAX_CATEGORY_SECTIONS } from './numbering';
import { MAX_SECTION_ITEMS } from './sections';
import type { SampleRow } from './types';

const GROUP_COUNT = 100;
const TYPE_LETTERS = 'ABCDEFGHJKLMNPRSTVWZ';
const ROWS_PER_TYPE = 25;

/** A prime, so that consecutive type indexes give unrelated designations. */
const TYPE_STRIDE = 7919;

/** Returns a type designation such as `KDR-412`, distinct for each `typeIndex` below 72,000. */
function formatTypeDesignation(typeIndex: number): string {
  const seed = typeIndex * TYPE_STRIDE;
  const letters = [0, 1, 2].map(position =>
    TYPE_LETTERS.charAt(Math.floor(seed / TYPE_LETTERS.length ** position) % TYPE_LETTERS.length),
  );
  return `${letters.join('')}-${100 + (seed % 900)}`;
}

function splitIntoChunks<Value>(values: Value[], chunkLength: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / chunkLength) }, (_, index) =>
    values.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}

/**
 * Returns `copyCount` copies of `baseRows` for benchmarks. A type designation in each name keeps it
 * unique and grows the search vocabulary. The copies fill the group numbers that the standard
 * leaves free; each such group and section takes its name from its first row.
 */
export function createScaledRows(baseRows: SampleRow[], copyCount: number): SampleRow[] {
  const copiedRows = Array.from({ length: copyCount }, () => baseRows)
    .flat()
    .map((row, rowIndex) => {
      const designation = formatTypeDesignation(Math.floor(rowIndex / ROWS_PER_TYPE));
      const [productName, ...options] = row.name.split(', ');
      return { ...row, name: [productName, `type ${designation}`, ...options].join(', ') };
    });
  const sections = splitIntoChunks(copiedRows, MAX_SECTION_ITEMS).map(rows =>
    rows.map(row => ({ ...row, section: (rows[0] ?? row).section })),
  );
  const sectionsByGroup = splitIntoChunks(sections, MAX_CATEGORY_SECTIONS);
  return Array.from({ length: GROUP_COUNT }, (_, groupNumber) => formatTwoDigits(groupNumber))
    .filter(groupId => !STANDARD_CATEGORY_NAMES.has(groupId))
    .flatMap((groupId, groupIndex) => {
      const groupSections = sectionsByGroup[groupIndex] ?? [];
      const firstRow = groupSections[0]?.[0];
      return firstRow
        ? assignCodes(groupId, `${firstRow.category} (group ${groupId})`, groupSections)
        : [];
    });
}
