import type { ImportDraft } from '@forepeak/domain/check/importDraft';
import type { MatchesByDescription } from '@forepeak/domain/check/itemMatches';
import { type LineAnswer, listAnswers } from '@forepeak/domain/check/lineAnswers';
import { groupLinesByStatus } from '@forepeak/domain/check/report';
import type {
  CheckedLine,
  CheckReport,
  LineChange,
  LineStatus,
} from '@forepeak/domain/check/types';
import { formatRowLocation } from '@forepeak/domain/table/sheet';

import type { Tone } from '@app/theme/colors';

export type ReportRow =
  | { kind: 'line' | 'possibleLine' | 'omittedLine'; id: number; line: CheckedLine }
  | { kind: 'note'; id: number; text: string; location?: string };

/** A button that fixes every line of a group. */
export interface BulkFix {
  label: string;
  accessibilityLabel: string;
  /** Follows the line count in the confirmation. */
  resultText: string;
  changes: LineChange[];
}

export interface ReportGroup {
  key: string;
  title: string;
  subtitle?: string;
  /** Null for rows that are listed only for completeness. */
  tone: Tone | null;
  rows: ReportRow[];
  bulkFix?: BulkFix;
}

const STATUS_TEXTS: Partial<Record<`${LineStatus}:${Tone}`, Partial<ReportGroup>>> = {
  'noCode:danger': { title: 'No code, incomplete' },
  'noCode:warning': { subtitle: 'Choose an item, or the line is imported without a code.' },
  'duplicate:warning': { subtitle: 'Lines with the same code are imported as one.' },
};

/** The answers that the user can accept for many lines at once. */
const ANSWER_TEXTS = {
  sureMatch: {
    title: 'Sure match',
    label: 'Accept all',
    accessibilityLabel: 'Accept all sure matches',
    resultText: 'given a code',
  },
  conversion: {
    title: 'Unit to convert',
    label: 'Convert all',
    accessibilityLabel: 'Convert all units',
    resultText: 'converted',
  },
} satisfies Partial<Record<LineAnswer['kind'], object>>;

export function getLineTone({ reason, isImportable }: CheckedLine): Tone {
  if (!isImportable) return 'danger';
  return reason === '' ? 'success' : 'warning';
}

function createLineRows(
  kind: Exclude<ReportRow['kind'], 'note'>,
  lines: CheckedLine[],
): ReportRow[] {
  return lines.map(line => ({ kind, id: line.id, line }));
}

/** Returns the group of those `lines` whose answer is of `kind`. */
function createAnswerGroup(
  kind: keyof typeof ANSWER_TEXTS,
  lines: CheckedLine[],
  matches: MatchesByDescription,
): ReportGroup {
  const { title, ...bulkTexts } = ANSWER_TEXTS[kind];
  const answeredLines = lines.flatMap(line => {
    const [answer] = listAnswers(line, matches);
    return answer?.kind === kind ? { line, fix: answer.fix } : [];
  });
  return {
    key: kind,
    title,
    tone: 'primary',
    rows: answeredLines.map(({ line }) => ({ kind: 'line', id: line.id, line })),
    bulkFix: {
      ...bulkTexts,
      changes: answeredLines.map(({ line, fix }) => ({ lineId: line.id, fix })),
    },
  };
}

function createKeepAllFix(lines: CheckedLine[]): BulkFix {
  return {
    label: 'Keep without codes',
    accessibilityLabel: 'Keep all as non-catalogue items',
    resultText: 'kept without a code',
    changes: lines.map(line => ({ lineId: line.id, fix: { item: null } })),
  };
}

function createStatusGroups(lines: CheckedLine[], tone: Tone): ReportGroup[] {
  const statusGroups = groupLinesByStatus(lines.filter(line => getLineTone(line) === tone));
  return statusGroups.map(({ status, title, lines: groupLines }) => ({
    key: `${status}:${tone}`,
    title,
    ...STATUS_TEXTS[`${status}:${tone}`],
    tone,
    rows: createLineRows('line', groupLines),
    bulkFix: status === 'unknownCode' ? createKeepAllFix(groupLines) : undefined,
  }));
}

/** Returns the groups that have rows, with what needs attention first. */
export function createReportGroups(
  report: CheckReport,
  draft: ImportDraft,
  matches: MatchesByDescription,
): ReportGroup[] {
  const sureLines = report.lines.filter(
    line => line.status === 'noCode' && matches.get(line.description)?.isSure,
  );
  const otherUnitLines = report.lines.filter(line => line.status === 'unitMismatch');
  const answerGroups = [
    createAnswerGroup('sureMatch', sureLines, matches),
    createAnswerGroup('conversion', otherUnitLines, matches),
  ];
  const answeredIds = new Set(answerGroups.flatMap(group => group.rows).map(row => row.id));
  const otherLines = report.lines.filter(line => !answeredIds.has(line.id));

  const groups: ReportGroup[] = [
    {
      key: 'warning',
      title: 'Warning',
      tone: 'warning',
      rows: [...report.warnings, ...draft.warnings].map((text, id) => ({ kind: 'note', id, text })),
    },
    ...answerGroups,
    ...createStatusGroups(otherLines, 'danger'),
    {
      key: 'possible',
      title: 'May be an item',
      subtitle: 'These rows are imported only if you put them back.',
      tone: 'warning',
      rows: createLineRows('possibleLine', report.possibleLines),
    },
    ...createStatusGroups(otherLines, 'warning'),
    ...createStatusGroups(otherLines, 'success'),
    {
      key: 'omitted',
      title: 'Left out',
      tone: null,
      rows: createLineRows('omittedLine', report.omittedLines),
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
