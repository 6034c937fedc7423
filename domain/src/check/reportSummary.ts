import { formatCount, formatInteger, inflectNoun } from '../counts';
import { MAX_LINE_COUNT } from '../requisition/schema';
import type { CheckedLine, CheckReport } from './types';

/** No line is in two of `unfixedCount`, `reviewCount` and `uncodedCount`. */
export interface ReportSummary {
  lineCount: number;
  /** Lines that cannot be imported until they are changed. */
  unfixedCount: number;
  /** Lines that may be right as they are: description mismatches, warnings, and duplicates that merge. */
  reviewCount: number;
  /** Lines that would be imported as non-catalogue items. */
  uncodedCount: number;
  /** Items beyond `MAX_LINE_COUNT`. */
  surplusCount: number;
  omittedCount: number;
  possibleItemCount: number;
  warningCount: number;
  /** True if a line is not `ok`, or a skipped row may be an item. */
  needsAttention: boolean;
}

function needsReview({ status, isImportable }: CheckedLine): boolean {
  return (
    status === 'descriptionMismatch' ||
    status === 'itemWarning' ||
    (status === 'duplicate' && isImportable)
  );
}

export function summarizeReport({
  lines,
  omittedLines,
  possibleLines,
  warnings,
}: CheckReport): ReportSummary {
  const okCount = lines.filter(line => line.status === 'ok').length;
  const uncodedCount = lines.filter(line => line.status === 'noCode' && line.isImportable).length;
  const reviewCount = lines.filter(needsReview).length;
  return {
    lineCount: lines.length,
    unfixedCount: lines.length - okCount - uncodedCount - reviewCount,
    reviewCount,
    uncodedCount,
    surplusCount: Math.max(0, okCount + uncodedCount - MAX_LINE_COUNT),
    omittedCount: omittedLines.length,
    possibleItemCount: possibleLines.length,
    warningCount: warnings.length,
    needsAttention: okCount < lines.length || possibleLines.length > 0,
  };
}

/** Returns the report's headline: `12 lines: 2 to fix, 3 without a code`. */
export function describeSummary(summary: ReportSummary): string {
  const counts: [number, string][] = [
    [summary.unfixedCount, 'to fix'],
    [summary.reviewCount, 'to check'],
    [summary.uncodedCount, 'without a code'],
    [summary.surplusCount, 'too many for one requisition'],
    [summary.omittedCount, 'more left out'],
    [
      summary.possibleItemCount,
      summary.possibleItemCount === 1 ? 'more may be an item' : 'more may be items',
    ],
    [summary.warningCount, inflectNoun(summary.warningCount, 'warning')],
  ];
  const findings = counts
    .filter(([count]) => count > 0)
    .map(([count, text]) => `${formatInteger(count)} ${text}`);
  const total = formatCount(summary.lineCount, 'line');
  return findings.length > 0 ? `${total}: ${findings.join(', ')}` : `${total}, nothing to fix`;
}
