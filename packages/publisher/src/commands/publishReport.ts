import type { Item } from '@forepeak/domain/catalogue/types';
import { formatCount } from '@forepeak/domain/counts';

import type { ImageReport } from '../images/prepareImages';
import type { ChangedItem } from '../items/compareItems';
import { formatRowError, formatRowRanges } from '../items/rowErrors';
import type { PublishResult } from '../publishCatalogue';
import { getReleaseFilePath } from '../releases/latestCatalogue';

function formatSize(sizeBytes: number): string {
  return sizeBytes < 1_000_000
    ? `${Math.ceil(sizeBytes / 1000)} kB`
    : `${(sizeBytes / 1_000_000).toFixed(1)} MB`;
}

function formatItem({ code, name }: Item): string {
  return `${code}  ${name}`;
}

function formatChangedItem({ previousItem, item, fields }: ChangedItem): string {
  const fieldChanges = {
    name: `name was "${previousItem.name}"`,
    unit: `unit ${previousItem.unit} -> ${item.unit}`,
    description: 'description',
    imageKeys: 'images',
  };
  return `${formatItem(item)} (${fields.map(field => fieldChanges[field]).join('; ')})`;
}

function listChangeLines({ previousRelease, changes }: PublishResult): string[] {
  if (!previousRelease) return ['This is the first release in the directory.'];
  if (!changes) return [`Version ${previousRelease.version} cannot be read for comparison.`];

  const { added, changed, removed } = changes;
  return [
    `Since version ${previousRelease.version}: ` +
      `${added.length} added, ${changed.length} changed, ${removed.length} removed.`,
    ...added.map(item => `  added    ${formatItem(item)}`),
    ...changed.map(changedItem => `  changed  ${formatChangedItem(changedItem)}`),
    ...removed.map(item => `  removed  ${formatItem(item)}`),
  ];
}

function formatImageTotals(report: ImageReport): string {
  return (
    `${formatCount(report.imageCount, 'file')}, ${formatSize(report.outputBytes)} ` +
    `from ${formatSize(report.sourceBytes)} (${report.convertedCount} converted in this run)`
  );
}

/** Describes the release and its changes, for standard output. */
export function listSummaryLines(result: PublishResult, releasesDirectory: string): string[] {
  const { release, itemCount, images } = result;
  const archive = release.archive ?? release;
  return [
    `Published version ${release.version} with ${formatCount(itemCount, 'item')}.`,
    `Download: ${formatSize(archive.sizeBytes)} (${formatSize(release.sizeBytes)} installed)`,
    `Archive:  ${getReleaseFilePath(releasesDirectory, archive.url)}`,
    ...(images ? [`Images:   ${formatImageTotals(images)}`] : []),
    ...listChangeLines(result),
  ];
}

function addHeading(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [heading, ...lines] : [];
}

/** Describes what was left out of the release or needs a look, for standard error. */
export function listWarningLines(result: PublishResult): string[] {
  const { skippedRows, mergedDuplicateCount, ignoredImageItemCount, itemCountsByUnknownUnit } =
    result;
  const imageErrors = result.images?.errors ?? [];
  return [
    ...addHeading(
      `Left out ${formatCount(imageErrors.length, 'image')}:`,
      imageErrors.map(
        ({ imageName, message, rows }) => `  ${formatRowRanges(rows)}: ${imageName}: ${message}`,
      ),
    ),
    ...(ignoredImageItemCount > 0
      ? [
          `The list names images for ${formatCount(ignoredImageItemCount, 'item')}. ` +
            'Pass --images-directory to publish them.',
        ]
      : []),
    ...addHeading(
      `Skipped ${formatCount(skippedRows.length, 'invalid row')}:`,
      skippedRows.map(formatRowError),
    ),
    ...(mergedDuplicateCount > 0
      ? [`Merged ${formatCount(mergedDuplicateCount, 'identical duplicate row')}.`]
      : []),
    ...addHeading(
      'Unknown units, for which the app accepts decimal quantities:',
      [...itemCountsByUnknownUnit].map(
        ([unit, count]) => `  ${unit}: ${formatCount(count, 'item')}`,
      ),
    ),
  ];
}
