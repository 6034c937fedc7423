import type { ImportDraft } from '@forepeak/domain/check/importDraft';
import { groupLinesByStatus, type StatusGroup } from '@forepeak/domain/check/report';
import type { CheckedLine, CheckReport, LineStatus } from '@forepeak/domain/check/types';
import { formatRowLocation } from '@forepeak/domain/table/sheet';

import type { Tone } from '@app/theme/colors';

export type ReportRow =
  | { kind: 'line' | 'omittedLine'; id: number; line: CheckedLine }
  | { kind: 'note'; id: number; text: string; location?: string };

export interface ReportGroup {
  key: string;
  title: string;
  subtitle?: string;
  /** Null for rows that are listed only for completeness. */
  tone: Tone | null;
  rows: ReportRow[];
}

const STATUS_SUBTITLES: Partial<Record<LineStatus, string>> = {
  noCode: 'Complete lines are imported as non-catalogue items.',
  duplicate: 'Lines with the same code are imported as one.',
};

export function getLineTone({ status, isImportable }: CheckedLine): Tone {
  if (!isImportable) return 'danger';
  return status === 'ok' ? 'success' : 'warning';
}

function createLineGroup({ status, title, lines }: StatusGroup): ReportGroup {
  // Only `noCode` has both kinds of line. Those that need a fix come first, and give the tone.
  const sortedLines = [
    ...lines.filter(line => !line.isImportable),
    ...lines.filter(line => line.isImportable),
  ];
  return {
    key: status,
    title,
    subtitle: STATUS_SUBTITLES[status],
    tone: sortedLines[0] ? getLineTone(sortedLines[0]) : null,
    rows: sortedLines.map(line => ({ kind: 'line', id: line.id, line })),
  };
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
    ...groupLinesByStatus(report.lines).map(createLineGroup),
    {
      key: 'omitted',
      title: 'Left out',
      tone: null,
      rows: omittedLines.map(line => ({ kind: 'omittedLine', id: line.id, line })),
    },
    {
      key: 'skipped',
      title: 'Not an item',
      subtitle: 'These rows look like titles, totals or signatures, and are not imported.',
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
