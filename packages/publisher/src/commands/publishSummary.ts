import { formatCount } from '@forepeak/domain/counts';

import type { ImageReport } from '../images/prepareImages';
import type { ReleaseReport } from '../planRelease';
import type { PublishResult } from '../publishCatalogue';
import { getReleaseFilePath } from '../releases/latestCatalogue';

const LABEL_WIDTH = 'Download: '.length;

function formatSize(sizeBytes: number): string {
  return sizeBytes < 1_000_000
    ? `${Math.ceil(sizeBytes / 1000)} kB`
    : `${(sizeBytes / 1_000_000).toFixed(1)} MB`;
}

function formatChangeCounts({ previousRelease, changes }: ReleaseReport): string {
  if (!previousRelease) return 'This is the first release in the directory.';
  if (!changes) return `Version ${previousRelease.version} cannot be read for comparison.`;

  const { added, changed, removed } = changes;
  return (
    `Since version ${previousRelease.version}: ` +
    `${added.length} added, ${changed.length} changed, ${removed.length} removed.`
  );
}

function formatImageTotals(report: ImageReport): string {
  return (
    `${formatCount(report.imageCount, 'file')}, ${formatSize(report.outputBytes)} ` +
    `from ${formatSize(report.sourceBytes)} (${report.convertedCount} converted in this run)`
  );
}

function formatCounts(countsByNoun: Record<string, number>): string {
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(', ');
}

/** Repeats the counts of the warnings, which themselves go to standard error. */
function formatWarningCounts(report: ReleaseReport): string {
  return formatCounts({
    'form warning': report.formWarnings.length,
    'unread column': report.unreadHeadings.length,
    'file format warning': report.fileWarnings.length,
    'struck-through row': report.struckRows.length,
    'skipped row': report.skippedRows.length,
    'missing image': report.images?.errors.length ?? 0,
    'ignored image cell': report.ignoredImageItemCount,
    'unknown unit': report.itemCountsByUnknownUnit.size,
  });
}

function formatPatchSize({ release, previousRelease }: PublishResult): string | undefined {
  const patch = release.patches?.find(({ baseSha256 }) => baseSha256 === previousRelease?.sha256);
  return patch && `${formatSize(patch.sizeBytes)} from version ${previousRelease?.version}`;
}

/** Omits the labels that have no value. */
function listLabelledLines(valuesByLabel: Record<string, string | null | undefined>): string[] {
  return Object.entries(valuesByLabel)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: `.padEnd(LABEL_WIDTH) + value);
}

function listContentLines(report: ReleaseReport): string[] {
  return [
    formatChangeCounts(report),
    ...listLabelledLines({
      Warnings: formatWarningCounts(report),
      Notice: report.notice,
      Form: report.form && `${report.form.fileName}, ${formatSize(report.form.bytes.length)}`,
      Items: formatCounts({
        'local name': report.annotationCounts.localName,
        warning: report.annotationCounts.warning,
        replacement: report.annotationCounts.replacedBy,
      }),
      Images: report.images && formatImageTotals(report.images),
    }),
  ];
}

export function listDryRunSummaryLines(report: ReleaseReport): string[] {
  return [
    `Dry run of version ${report.version} with ${formatCount(report.itemCount, 'item')}. Nothing was written.`,
    ...listContentLines(report),
  ];
}

export function listSummaryLines(result: PublishResult, releasesDirectory: string): string[] {
  const { release, itemCount, archiveWithImages } = result;
  const archive = release.archive ?? release;
  return [
    `Published version ${release.version} with ${formatCount(itemCount, 'item')}.`,
    ...listContentLines(result),
    ...listLabelledLines({
      Download: `${formatSize(archive.sizeBytes)} (${formatSize(release.sizeBytes)} installed)`,
      Update: formatPatchSize(result),
      Archive: getReleaseFilePath(releasesDirectory, archive.url),
      'Archive with images':
        archiveWithImages && getReleaseFilePath(releasesDirectory, archiveWithImages.url),
    }),
  ];
}
