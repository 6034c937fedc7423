import type { CatalogueDb } from '../catalogue/types';
import { addItemReadings } from './itemReadings';
import { assignOutcomes } from './lineOutcomes';
import { compareDescription, type Comparison, findMismatches, hasSharedWord } from './mismatches';
import type {
  CheckedLine,
  CheckReport,
  LineStatus,
  MatchedLine,
  SourceLine,
  SourceRequisition,
} from './types';

export interface StatusGroup {
  status: LineStatus;
  title: string;
  lines: CheckedLine[];
}

/** In report order: what needs attention comes first. */
const STATUS_TITLES: [LineStatus, string][] = [
  ['unknownCode', 'Unknown code'],
  ['descriptionMismatch', 'Code and description differ'],
  ['itemWarning', 'Warning from the office'],
  ['unitMismatch', 'Different unit'],
  ['invalidQuantity', 'Invalid quantity'],
  ['noCode', 'No code'],
  ['duplicate', 'Duplicate'],
  ['ok', 'OK'],
];

async function matchLines(
  sourceLines: SourceLine[],
  catalogue: CatalogueDb,
): Promise<MatchedLine[]> {
  const codes = new Set(sourceLines.flatMap(line => line.code ?? []));
  const items = await catalogue.getItems([...codes]);
  const itemsByCode = new Map(items.map(item => [item.code, item]));

  const comparisonsByLine = new Map<MatchedLine, Comparison>();
  const lines = sourceLines.map((sourceLine, id): MatchedLine => {
    const item = itemsByCode.get(sourceLine.code ?? '') ?? null;
    const comparison = item && compareDescription(sourceLine.description, item);
    // A section number such as 3724 looks like a code that lost its zeros, so the words must agree.
    if (comparison && sourceLine.hasRestoredZeros && !hasSharedWord(comparison)) {
      return { ...sourceLine, id, item: null, mismatch: null };
    }
    const line = addItemReadings({ ...sourceLine, id, item, mismatch: null });
    if (comparison) comparisonsByLine.set(line, comparison);
    return line;
  });

  const mismatches = await findMismatches([...comparisonsByLine.values()], catalogue);
  [...comparisonsByLine.keys()].forEach((line, index) => {
    line.mismatch = mismatches[index] ?? null;
  });
  return lines;
}

/** Runs three queries, whatever the number of lines. */
export async function checkRequisition(
  source: SourceRequisition,
  catalogue: CatalogueDb,
): Promise<CheckReport> {
  const skippedLines = source.skippedRows.flatMap(row => row.line ?? []);
  const lines = await matchLines([...source.lines, ...skippedLines], catalogue);
  return {
    ...source,
    lines: assignOutcomes(lines.slice(0, source.lines.length)),
    possibleLines: lines.slice(source.lines.length).flatMap(line => assignOutcomes([line])),
    omittedLines: [],
    skippedRows: source.skippedRows.filter(row => !row.line),
  };
}

/** Returns the groups that have lines. */
export function groupLinesByStatus(lines: CheckedLine[]): StatusGroup[] {
  return STATUS_TITLES.map(([status, title]) => ({
    status,
    title,
    lines: lines.filter(line => line.status === status),
  })).filter(group => group.lines.length > 0);
}

/** Returns the line as its sender wrote it. */
export function formatOriginalText({ originalCells }: SourceLine): string {
  return originalCells.filter(text => text !== '').join(' · ');
}

/** Returns a sentence for users that says why one of a report's `possibleLines` was left out. */
export function getSkipReason(line: SourceLine): string {
  return line.skipReason ?? 'It is not clear whether this row orders an item.';
}
