import type { ImportDraft } from '@forepeak/domain/check/importDraft';
import { groupLinesByStatus } from '@forepeak/domain/check/report';
import type { CheckedLine, CheckReport, LineStatus } from '@forepeak/domain/check/types';
import { formatRowLocation } from '@forepeak/domain/table/sheet';

import type { Tone } from '@app/theme/colors';

export type ReportRow =
  | { kind: 'line' | 'omittedLine'; id: number; line: CheckedLine }
  | { kind: 'note'; id: number; text: string; location?: string };

export interface ReportGroup {
  key: string;
  title: string;
  footer?: string;
  /** Null for rows that are listed only for completeness. */
  tone: Tone | null;
  rows: ReportRow[];
  /** Present if the rows are lines of the report. */
  status?: LineStatus;
}

const GROUP_TEXTS: Partial<
  Record<`${LineStatus}:${Tone}`, { title: string } | { footer: string }>
> = {
  'noCode:danger': { title: 'No code, incomplete' },
  'noCode:warning': { footer: 'These lines are imported as non-catalogue items.' },
  'duplicate:warning': { footer: 'Lines with the same code are imported as one.' },
};

export function getLineTone({ reason, isImportable }: CheckedLine): Tone {
  if (!isImportable) return 'danger';
  return reason === '' ? 'success' : 'warning';
}

function createLineGroups(lines: CheckedLine[], tone: Tone): ReportGroup[] {
  const statusGroups = groupLinesByStatus(lines.filter(line => getLineTone(line) === tone));
  return statusGroups.map(({ status, title, lines: groupLines }) => ({
    key: `${status}:${tone}`,
    title,
    ...GROUP_TEXTS[`${status}:${tone}`],
    tone,
    rows: groupLines.map(line => ({ kind: 'line', id: line.id, line })),
    status,
  }));
}

/** Returns the groups that have rows, with what needs attention first. */
export function createReportGroups(
  report: CheckReport,
  draft: ImportDraft,
  omittedLines: CheckedLine[],
): ReportGroup[] {
  const groups: ReportGroup[] = [
    {
      key: 'warning',
      title: 'Warning',
      tone: 'warning',
      rows: [...report.warnings, ...draft.warnings].map((text, id) => ({ kind: 'note', id, text })),
    },
    ...createLineGroups(report.lines, 'danger'),
    ...createLineGroups(report.lines, 'warning'),
    ...createLineGroups(report.lines, 'success'),
    {
      key: 'omitted',
      title: 'Left out',
      tone: null,
      rows: omittedLines.map(line => ({ kind: 'omittedLine', id: line.id, line })),
    },
    {
      key: 'skipped',
      title: 'Not an item',
      footer: 'These rows look like titles, totals or signatures, and are not imported.',
      tone: null,
      rows: report.skippedRows.map((row, id) => ({
        kind: 'note',
        id,
        text: row.text,
        location: formatRowLocation(row),
      })),
    },
  ];
  return groups.filter(group => group.rows.length > 0);
}
