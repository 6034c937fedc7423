import { writeFile } from 'node:fs/promises';

import Papa from 'papaparse';

import { ANNOTATION_FIELDS } from '@forepeak/domain/catalogue/optionalTables';
import { STANDARD_CATEGORY_NAMES } from '@forepeak/domain/categories';

import { annotateRows } from './annotations';
import { assignCodes } from './numbering';
import { createScaledRows } from './scaledRows';
import { expandSections } from './sections';
import { SECTIONS_BY_CATEGORY } from './sectionsByCategory';
import type { SampleRow } from './types';

const MAX_SCALE = 10;
const COLUMNS = [
  'code',
  'name',
  'description',
  'unit',
  'category',
  'section',
  'subsection',
  'image',
  ...ANNOTATION_FIELDS,
];

/** Returns the sample's rows in code order, followed by `scale - 1` renamed copies of them. */
export function createSampleRows(scale = 1): SampleRow[] {
  if (!Number.isInteger(scale) || scale < 1 || scale > MAX_SCALE) {
    throw new RangeError(`scale must be an integer from 1 to ${MAX_SCALE}, got ${scale}`);
  }
  const baseRows = [...STANDARD_CATEGORY_NAMES].flatMap(([categoryId, category]) =>
    assignCodes(
      categoryId,
      category,
      (SECTIONS_BY_CATEGORY.get(categoryId) ?? []).flatMap(expandSections),
    ),
  );
  return [...baseRows, ...createScaledRows(baseRows, scale - 1)];
}

/** Writes the sample as a CSV for the publisher. The same `scale` always gives the same bytes. */
export async function writeSampleItemList(
  outputFile: string,
  options: { scale?: number } = {},
): Promise<void> {
  const records = annotateRows(createSampleRows(options.scale)).map(row => ({
    ...row,
    image: row.images.join(';'),
  }));
  await writeFile(outputFile, Papa.unparse(records, { columns: COLUMNS }));
}
