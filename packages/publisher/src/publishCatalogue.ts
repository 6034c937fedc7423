import type { Item } from '@forepeak/domain/catalogue/types';
import { formatCount } from '@forepeak/domain/counts';
import { CATALOGUE_SCHEMA_VERSION, type Release } from '@forepeak/domain/release';
import { type ItemListOptions, readItemList } from '@forepeak/domain/table/itemList';
import { ITEM_LIST_LIMITS } from '@forepeak/domain/table/limits';
import { isKnownUnit } from '@forepeak/domain/units';

import { countValues } from './collections';
import { buildDatabase } from './database/buildDatabase';
import { buildCatalogueContent } from './hierarchy/buildCatalogueContent';
import { type ImageReport, prepareImages } from './images/prepareImages';
import { compareItems, type ItemChanges, listAllItems } from './items/compareItems';
import { formatRowError, type RowError } from './items/rowErrors';
import { validateRows } from './items/validateRows';
import { PublishError } from './publishError';
import { readInputFile } from './readInputFile';
import { buildRelease } from './releases/buildRelease';
import { computeSha256 } from './releases/files';
import { openLatestCatalogue, readLatestRelease } from './releases/latestCatalogue';
import {
  assertValidVersion,
  assertVersionAvailable,
  choosePublicationTime,
} from './releases/versions';
import { writeRelease } from './releases/writeRelease';

/** The notice must fit in the print footer of an exported workbook, which Excel limits. */
const MAX_NOTICE_LENGTH = 200;

export type PublishProgress =
  | { stage: 'reading' | 'building' | 'writing' }
  | { stage: 'images'; completedCount: number; totalCount: number };

export interface PublishOptions extends ItemListOptions {
  itemsFile: string;
  version: string;
  releasesDirectory: string;
  /** Without it, the list's image column is ignored. */
  imagesDirectory?: string;
  notice?: string;
  skipInvalid?: boolean;
  /** An ISO 8601 date or time. Defaults to now. */
  publishedAt?: string;
  onProgress?(progress: PublishProgress): void;
}

export interface PublishResult {
  release: Release;
  previousRelease: Release | null;
  itemCount: number;
  /** Null if there is no previous release, or if its database cannot be read. */
  changes: ItemChanges | null;
  skippedRows: RowError[];
  mergedDuplicateCount: number;
  itemCountsByUnknownUnit: Map<string, number>;
  /** Null without `imagesDirectory`. */
  images: ImageReport | null;
  /** The number of items whose images were left out for lack of `imagesDirectory`. */
  ignoredImageItemCount: number;
}

function parseNotice(text = ''): string | null {
  const notice = text.trim();
  if (notice.length > MAX_NOTICE_LENGTH) {
    throw new PublishError(
      `The notice has ${notice.length} characters; the limit is ${MAX_NOTICE_LENGTH}.`,
    );
  }
  return notice || null;
}

function describeInvalidRows(invalidRows: RowError[]): string {
  return [
    `The item list has ${formatCount(invalidRows.length, 'invalid row')}:`,
    ...invalidRows.map(formatRowError),
    'Nothing was published. Correct the list, or pass --skip-invalid to publish the other rows.',
  ].join('\n');
}

async function compareWithLatestRelease(
  releasesDirectory: string,
  items: Item[],
): Promise<ItemChanges | null> {
  try {
    const catalogue = await openLatestCatalogue(releasesDirectory);
    return compareItems(await listAllItems(catalogue).finally(() => catalogue.close()), items);
  } catch {
    // Publishing is how a corrupt or outdated release is replaced, so it must not depend on one.
    return null;
  }
}

/** Publishes an item list. Every check runs before the first write to `releasesDirectory`. */
export async function publishCatalogue(options: PublishOptions): Promise<PublishResult> {
  const { itemsFile, releasesDirectory, imagesDirectory, columns, encoding, onProgress } = options;
  const version = options.version.trim();
  assertValidVersion(version);
  const notice = parseNotice(options.notice);
  const previousRelease = await readLatestRelease(releasesDirectory);

  onProgress?.({ stage: 'reading' });
  const listBytes = await readInputFile(itemsFile, ITEM_LIST_LIMITS);
  const rows = await readItemList(listBytes, { columns, encoding });
  const { validRows, invalidRows, mergedDuplicateCount } = validateRows(rows);
  if (invalidRows.length > 0 && !options.skipInvalid) {
    throw new PublishError(describeInvalidRows(invalidRows));
  }
  if (validRows.length === 0) throw new PublishError(`${itemsFile} has no valid items.`);

  const images = imagesDirectory
    ? await prepareImages(validRows, {
        imagesDirectory,
        releasesDirectory,
        onProgress: counts => onProgress?.({ stage: 'images', ...counts }),
      })
    : null;

  onProgress?.({ stage: 'building' });
  const sourceItems = validRows.map(row => ({
    ...row,
    imageKeys: images?.getImageKeys(row) ?? [],
  }));
  const content = buildCatalogueContent(sourceItems, notice);
  const database = buildDatabase(content);
  const sha256 = computeSha256(database);
  await assertVersionAvailable(releasesDirectory, version, sha256);
  const changes = await compareWithLatestRelease(releasesDirectory, content.items);

  onProgress?.({ stage: 'writing' });
  const { release, files } = await buildRelease({
    manifest: {
      version,
      publishedAt: options.publishedAt ?? choosePublicationTime(version, previousRelease),
      sizeBytes: database.length,
      sha256,
      schemaVersion: CATALOGUE_SCHEMA_VERSION,
    },
    database,
    items: content.items,
    imagesByKey: images?.imagesByKey ?? new Map(),
  });
  await writeRelease(releasesDirectory, release, images ? [...files, images.cacheFile] : files);

  const unitCounts = [...countValues(content.items.map(item => item.unit))];
  return {
    release,
    previousRelease,
    itemCount: content.items.length,
    changes,
    skippedRows: invalidRows,
    mergedDuplicateCount,
    itemCountsByUnknownUnit: new Map(unitCounts.filter(([unit]) => !isKnownUnit(unit))),
    images: images?.report ?? null,
    ignoredImageItemCount: images ? 0 : validRows.filter(row => row.imageNames.length > 0).length,
  };
}
