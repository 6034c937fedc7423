import { mergeLines } from '../requisition/mergeLines';
import type { RequisitionDraft } from '../requisition/requisition';
import { type LineContent, MAX_LINE_COUNT } from '../requisition/schema';
import { formatRowLocation } from '../table/sheet';
import { createLineContent, createTextLimiter } from './lineContent';
import type { CheckedLine, CheckReport } from './types';

/** Show `excludedLines` and `warnings` to the user before saving `header` and `lines`. */
export interface ImportDraft extends RequisitionDraft {
  /** The report's lines that are not in `lines`: unfixed ones, and those past the line limit. */
  excludedLines: CheckedLine[];
  /** The rows that may be items, and that the user has neither put back nor left out. */
  possibleItemCount: number;
  /** Sentences for users about shortened text and the line limit. */
  warnings: string[];
}

type LineGroup = [CheckedLine, ...CheckedLine[]];

const HEADER_TEXT_FIELDS = [
  'vesselName',
  'reference',
  'note',
  'deliveryPort',
  'requestedBy',
  'approvedBy',
] as const;

function mergeGroup(lines: LineGroup, warnings: string[]): LineContent {
  const content = lines
    .map(line => createLineContent(line, lines.length > 1, warnings))
    .reduce(mergeLines);
  if (new Set(lines.flatMap(line => line.remainingOnBoard ?? [])).size > 1) {
    warnings.push(
      `The lines of ${content.itemCode} differ in their stock on board. The last figure, ${content.remainingOnBoard}, is kept.`,
    );
  }
  return content;
}

function groupDuplicates(lines: CheckedLine[]): LineGroup[] {
  const groups = new Map<string | number, LineGroup>();
  for (const line of lines) {
    const groupKey = line.item?.code ?? line.id;
    const group = groups.get(groupKey);
    if (group) group.push(line);
    else groups.set(groupKey, [line]);
  }
  return [...groups.values()];
}

/** Converts the importable lines and the header to values that satisfy the requisition schema. */
export function createImportDraft(report: CheckReport): ImportDraft {
  const warnings: string[] = [];
  const header = { ...report.header };
  const limitHeaderText = createTextLimiter('Header', warnings);
  for (const field of HEADER_TEXT_FIELDS) {
    if (header[field] !== undefined) header[field] = limitHeaderText(field, header[field]);
  }

  const groups = groupDuplicates(report.lines.filter(line => line.isImportable));
  const surplusLines = groups.slice(MAX_LINE_COUNT).flat();
  if (surplusLines[0]) {
    warnings.push(
      `A requisition holds at most ${MAX_LINE_COUNT} lines. ${formatRowLocation(surplusLines[0])} and the new items after it are left out.`,
    );
  }
  return {
    header,
    lines: groups.slice(0, MAX_LINE_COUNT).map(group => mergeGroup(group, warnings)),
    excludedLines: [...report.lines.filter(line => !line.isImportable), ...surplusLines],
    possibleItemCount: report.possibleLines.length,
    warnings,
  };
}
