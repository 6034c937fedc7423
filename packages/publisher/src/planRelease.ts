import type { Item } from '@forepeak/domain/catalogue/types';
import { getCategoryId } from '@forepeak/domain/codes';
import { groupBy } from '@forepeak/domain/collections';
import { CATALOGUE_SCHEMA_VERSION, type Release } from '@forepeak/domain/release';

import { buildDatabase } from './database/buildDatabase';
import { loadForm } from './form/loadForm';
import { buildCatalogueContent } from './hierarchy/buildCatalogueContent';
import { compareItems, type ItemChanges } from './items/compareItems';
import { readSource, type SourceReport } from './items/readSource';
import { listExcessiveRemovals, MAX_REMOVED_PERCENT } from './items/removals';
import { PublishError } from './publishError';
import { parsePublishOptions, type PublishOptions } from './publishOptions';
import {
  type CarriedOptions,
  listOmittedOptions,
  resolveCarriedOptions,
} from './releases/carriedOptions';
import { computeSha256 } from './releases/files';
import { readPreviousRelease, readPublishedContent } from './releases/previousRelease';
import { assertVersionAvailable, choosePublicationTime } from './releases/versions';
import type { ReleaseContent } from './releases/writeRelease';

export interface ReleaseReport extends SourceReport, CarriedOptions {
  version: string;
  previousRelease: Release | null;
  /** Null if there is no previous release, or if its database cannot be read. */
  changes: ItemChanges | null;
  /** The result of `listExcessiveRemovals`. */
  excessiveRemovals: string[];
  formWarnings: string[];
}

interface ReleasePlan {
  content: ReleaseContent;
  report: ReleaseReport;
}

function groupImageKeysByCategory(items: Item[]): Map<string, Set<string>> {
  const illustratedItems = items.filter(item => item.imageKeys.length > 0);
  return new Map(
    [...groupBy(illustratedItems, item => getCategoryId(item.code))].map(
      ([categoryId, categoryItems]) => [
        categoryId,
        new Set(categoryItems.flatMap(item => item.imageKeys)),
      ],
    ),
  );
}

/** An unreadable release can be replaced, but nothing can be compared with it or carried over. */
function assertIndependentOfRelease(
  unreadableRelease: Release,
  options: PublishOptions & Partial<CarriedOptions>,
): void {
  const requiredFlags = [
    ...(options.allowRemovals ? [] : ['--allow-removals']),
    ...listOmittedOptions(options).map(name => `--${name} or --no-${name}`),
  ];
  if (requiredFlags.length === 0) return;
  throw new PublishError(
    `The database of version ${unreadableRelease.version} cannot be read, so what this release ` +
      `would remove is unknown. Restore ${unreadableRelease.url}, or pass ${requiredFlags.join(', and ')}.`,
  );
}

export function assertRemovalsAllowed(report: ReleaseReport, options: PublishOptions): void {
  if (options.allowRemovals || report.excessiveRemovals.length === 0) return;
  throw new PublishError(
    [
      `Version ${report.version} would remove over ${MAX_REMOVED_PERCENT}% of the items, images, local names or warnings ` +
        `of version ${report.previousRelease?.version}:`,
      ...report.excessiveRemovals.map(removal => `  ${removal}`),
      'Nothing was published. Check the item list and --images-directory; --dry-run lists every ' +
        'change. If the removals are intended, pass --allow-removals.',
    ].join('\n'),
  );
}

/** Builds a release in memory and compares it with the previous one. It writes nothing. */
export async function planRelease(rawOptions: PublishOptions): Promise<ReleasePlan> {
  const { formFile, ...textOptions } = parsePublishOptions(rawOptions);
  const { form, warnings: formWarnings } =
    typeof formFile === 'string' ? await loadForm(formFile) : { form: formFile, warnings: [] };
  const options = { ...textOptions, form };
  const { releasesDirectory, version } = options;
  const previousRelease = await readPreviousRelease(releasesDirectory);
  const source = await readSource(options);

  options.onProgress?.({ stage: 'building' });
  const previous =
    previousRelease && (await readPublishedContent(releasesDirectory, previousRelease));
  const carriedOptions = resolveCarriedOptions(options, previous?.carriedOptions);
  const catalogue = buildCatalogueContent(source.items, carriedOptions.notice);
  const database = buildDatabase({ ...catalogue, form: carriedOptions.form });
  const sha256 = computeSha256(database);
  if (previousRelease && !previous && sha256 !== previousRelease.sha256) {
    assertIndependentOfRelease(previousRelease, options);
  }
  await assertVersionAvailable(releasesDirectory, version, sha256);

  const changes = previous && compareItems(previous.items, catalogue.items);
  return {
    content: {
      manifest: {
        version,
        publishedAt: options.publishedAt ?? choosePublicationTime(version, previousRelease),
        sizeBytes: database.length,
        sha256,
        schemaVersion: CATALOGUE_SCHEMA_VERSION,
      },
      database,
      imagesByKey: source.images?.imagesByKey ?? new Map(),
      imageKeysByCategory: groupImageKeysByCategory(catalogue.items),
      conversionCacheFile: source.images?.cacheFile ?? null,
    },
    report: {
      ...source.report,
      ...carriedOptions,
      version,
      previousRelease,
      changes,
      formWarnings,
      excessiveRemovals: changes
        ? listExcessiveRemovals(previous.items, catalogue.items, changes)
        : [],
    },
  };
}
