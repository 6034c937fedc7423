import type { Item } from '@forepeak/domain/catalogue/types';
import { formatCount } from '@forepeak/domain/counts';
import { quoteHeadings } from '@forepeak/domain/table/table';

import type { ChangedItem } from '../items/compareItems';
import { formatRowError, formatRowRanges } from '../items/rowErrors';
import type { ReleaseReport } from '../planRelease';

function formatItem({ code, name }: Item): string {
  return `${code}  ${name}`;
}

function formatChangedItem({ previousItem, item, fields }: ChangedItem): string {
  const fieldChanges = {
    name: `name was "${previousItem.name}"`,
    unit: `unit ${previousItem.unit} -> ${item.unit}`,
    description: 'description',
    imageKeys: 'images',
    localName: 'local name',
    warning: item.warning ? `warning "${item.warning}"` : 'warning removed',
    replacedBy: item.replacedBy ? `replaced by ${item.replacedBy}` : 'no longer replaced',
  };
  return `${formatItem(item)} (${fields.map(field => fieldChanges[field]).join('; ')})`;
}

/** Describes each item that differs from the previous release, for standard output. */
export function listChangeLines({ changes }: ReleaseReport): string[] {
  if (!changes) return [];
  return [
    ...changes.added.map(item => `  added    ${formatItem(item)}`),
    ...changes.changed.map(changedItem => `  changed  ${formatChangedItem(changedItem)}`),
    ...changes.removed.map(item => `  removed  ${formatItem(item)}`),
  ];
}

function addHeading(heading: string, lines: string[]): string[] {
  return lines.length > 0 ? [heading, ...lines] : [];
}

/** Describes what was omitted from the release or needs review, for standard error. */
export function listWarningLines(report: ReleaseReport): string[] {
  const { skippedRows, mergedDuplicateCount, ignoredImageItemCount, itemCountsByUnknownUnit } =
    report;
  const imageErrors = report.images?.errors ?? [];
  return [
    ...report.formWarnings,
    ...report.fileWarnings,
    ...(report.unreadHeadings.length > 0
      ? [
          `Columns that were not read: ${quoteHeadings(report.unreadHeadings)}. ` +
            'To read one, pass --column FIELD=HEADER.',
        ]
      : []),
    ...(report.struckRows.length > 0
      ? [
          `Left out ${formatCount(report.struckRows.length, 'struck-through row')}:`,
          `  ${formatRowRanges(report.struckRows)}`,
        ]
      : []),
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
