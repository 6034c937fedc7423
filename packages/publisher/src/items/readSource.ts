import { ANNOTATION_FIELDS } from '@forepeak/domain/catalogue/optionalTables';
import type { ItemAnnotations } from '@forepeak/domain/catalogue/types';
import { countValues } from '@forepeak/domain/collections';
import { formatCount } from '@forepeak/domain/counts';
import { readItemList } from '@forepeak/domain/table/itemList';
import { ITEM_LIST_LIMITS } from '@forepeak/domain/table/limits';
import type { RowLocation } from '@forepeak/domain/table/sheet';
import { isKnownUnit } from '@forepeak/domain/units';

import type { SourceItem } from '../hierarchy/buildCatalogueContent';
import { type ImageReport, type PreparedImages, prepareImages } from '../images/prepareImages';
import { PublishError } from '../publishError';
import type { PublishOptions } from '../publishOptions';
import { readInputFile } from '../readInputFile';
import { formatRowError, type RowError } from './rowErrors';
import { validateRows } from './validateRows';

export interface SourceReport {
  itemCount: number;
  /** The number of items that have each annotation. */
  annotationCounts: Record<keyof ItemAnnotations, number>;
  fileWarnings: string[];
  unreadHeadings: string[];
  /** They are not published. Hidden rows are, because a filter is not a decision to withdraw them. */
  struckRows: RowLocation[];
  skippedRows: RowError[];
  mergedDuplicateCount: number;
  itemCountsByUnknownUnit: Map<string, number>;
  /** Null without `imagesDirectory`. */
  images: ImageReport | null;
  /** The number of items whose images were omitted because `imagesDirectory` is not set. */
  ignoredImageItemCount: number;
}

interface Source {
  items: SourceItem[];
  images: PreparedImages | null;
  report: SourceReport;
}

function describeInvalidRows(invalidRows: RowError[]): string {
  return [
    `The item list has ${formatCount(invalidRows.length, 'invalid row')}:`,
    ...invalidRows.map(formatRowError),
    'Nothing was published. Correct the list, or pass --skip-invalid to publish the other rows.',
  ].join('\n');
}

/** Reads and validates the item list, and converts its images. It writes nothing. */
export async function readSource(options: PublishOptions): Promise<Source> {
  const { itemsFile, releasesDirectory, imagesDirectory, columns, encoding, onProgress } = options;
  onProgress?.({ stage: 'reading' });
  const listBytes = await readInputFile(itemsFile, ITEM_LIST_LIMITS);
  const fileWarnings: string[] = [];
  const unreadHeadings: string[] = [];
  const rows = await readItemList(listBytes, {
    columns,
    encoding,
    onWarning: warning => fileWarnings.push(warning),
    onUnreadColumn: heading => unreadHeadings.push(heading),
  });
  const { validRows, invalidRows, struckRows, mergedDuplicateCount } = validateRows(rows);
  if (invalidRows.length > 0 && !options.skipInvalid) {
    throw new PublishError(describeInvalidRows(invalidRows));
  }
  if (validRows.length === 0) {
    const qualifier = struckRows.length > 0 ? ' that are not struck through' : '';
    throw new PublishError(`${itemsFile} has no valid items${qualifier}.`);
  }

  const images = imagesDirectory
    ? await prepareImages(validRows, {
        imagesDirectory,
        releasesDirectory,
        onProgress: counts => onProgress?.({ stage: 'images', ...counts }),
      })
    : null;

  const annotationCounts = { localName: 0, warning: 0, replacedBy: 0 };
  const items = validRows.map(row => {
    const { code, name, description, unit, category, section, subsection } = row;
    const imageKeys = images?.getImageKeys(row) ?? [];
    const item: SourceItem = {
      code,
      name,
      description,
      unit,
      imageKeys,
      category,
      section,
      subsection,
    };
    for (const field of ANNOTATION_FIELDS) {
      if (row[field] === '') continue;
      item[field] = row[field];
      annotationCounts[field] += 1;
    }
    return item;
  });
  const unitCounts = [...countValues(items.map(item => item.unit))];
  const report = {
    itemCount: items.length,
    annotationCounts,
    fileWarnings,
    unreadHeadings,
    struckRows,
    skippedRows: invalidRows,
    mergedDuplicateCount,
    itemCountsByUnknownUnit: new Map(unitCounts.filter(([unit]) => !isKnownUnit(unit))),
    images: images?.report ?? null,
    ignoredImageItemCount: images ? 0 : validRows.filter(row => row.imageNames.length > 0).length,
  };
  return { items, images, report };
}
