import type { SectionRow } from './sections';
import type { SampleRow } from './types';

/** Section numbers within a category run from 01 to 99. */
export const MAX_CATEGORY_SECTIONS = 99;

export function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Gives consecutive codes to the `sections` of one category. */
export function assignCodes(
  categoryId: string,
  category: string,
  sections: SectionRow[][],
): SampleRow[] {
  if (sections.length > MAX_CATEGORY_SECTIONS) {
    throw new RangeError(
      `category ${categoryId} has ${sections.length} sections, expected at most ${MAX_CATEGORY_SECTIONS}`,
    );
  }
  return sections.flatMap((rows, sectionIndex) =>
    rows.map((row, rowIndex) => ({
      ...row,
      category,
      code: categoryId + formatTwoDigits(sectionIndex + 1) + formatTwoDigits(rowIndex + 1),
    })),
  );
}
