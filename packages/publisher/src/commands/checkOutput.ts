import type { MatchesByDescription } from '@forepeak/domain/check/itemMatches';
import { listCorrections } from '@forepeak/domain/check/lineAnswers';
import {
  formatOriginalText,
  getSkipReason,
  groupLinesByStatus,
} from '@forepeak/domain/check/report';
import { summarizeReport } from '@forepeak/domain/check/reportSummary';
import type { CheckedLine, CheckReport } from '@forepeak/domain/check/types';
import { formatRowLocation } from '@forepeak/domain/table/sheet';

/** Keeps a file's line breaks and escape sequences from acting on the terminal. */
function replaceControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

function getShownCode(line: CheckedLine): string | null {
  return line.status === 'noCode' ? null : (line.code ?? line.codeText);
}

/** Returns what was not read. JSON has no field for the lines' reasons, so `isJson` adds them. */
export function listDiagnostics(report: CheckReport, isJson: boolean): string[] {
  const explainedLines = isJson ? report.lines.filter(line => line.reason !== '') : [];
  return [
    ...report.warnings,
    ...report.skippedRows.map(row => `${formatRowLocation(row)} is not an item: ${row.text}`),
    ...report.possibleLines.map(
      line =>
        `${formatRowLocation(line)} may be an item, and was left out: ${formatOriginalText(line)} (${getSkipReason(line)})`,
    ),
    ...explainedLines.map(line => `${formatRowLocation(line)}: ${line.reason}`),
  ].map(replaceControlCharacters);
}

export function formatJsonReport(report: CheckReport): string {
  const lines = report.lines.map(line => ({
    code: getShownCode(line),
    description: line.description,
    unit: line.unit,
    quantity: line.quantity,
    status: line.status,
  }));
  return JSON.stringify({ lines });
}

function describeLine(line: CheckedLine, matches: MatchesByDescription): string[] {
  const quantityText = `${line.quantity ?? '?'} ${line.unit}`.trim();
  const itemText = line.item
    ? `${line.item.code} ${line.item.name} (${line.item.unit})`
    : line.description || line.codeText;
  const details = [
    `Read as ${quantityText} of ${itemText}`,
    line.reason,
    ...listCorrections(line, matches),
  ];
  return [
    `  ${formatRowLocation(line)}: ${formatOriginalText(line)}`,
    ...details.filter(Boolean).map(detail => `      ${detail}`),
  ];
}

export function formatTextReport(report: CheckReport, matches: MatchesByDescription): string {
  const { vesselName, reference, department } = report.header;
  const title = [vesselName, reference, department].filter(Boolean).join(' | ');
  const outputLines = title === '' ? [] : [title, ''];
  for (const group of groupLinesByStatus(report.lines)) {
    outputLines.push(`${group.title} (${group.lines.length})`);
    for (const line of group.lines) outputLines.push(...describeLine(line, matches));
    outputLines.push('');
  }
  const { lineCount, unfixedCount, reviewCount, uncodedCount, possibleItemCount } =
    summarizeReport(report);
  const flaggedCount = unfixedCount + reviewCount + uncodedCount;
  if (report.formatNote) outputLines.push(report.formatNote);
  outputLines.push(`Lines that need attention: ${flaggedCount} of ${lineCount}.`);
  if (possibleItemCount > 0) outputLines.push(`Possible items left out: ${possibleItemCount}.`);
  return outputLines.map(replaceControlCharacters).join('\n');
}
