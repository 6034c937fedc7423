import type { CatalogueDb, Item, ItemSummary } from '../catalogue/types';
import { joinTexts } from '../joinTexts';
import { hasSharedWord } from '../search/sharedWord';
import { areUnitsEqual } from '../units';
import { assignOutcomes, hasCodeText } from './lineOutcomes';
import type {
  CheckedLine,
  CheckReport,
  LineStatus,
  MatchedLine,
  SourceLine,
  SourceRequisition,
} from './types';

/** Absent fields stay as they are. */
export interface LineFix {
  /** Another catalogue item, or null to keep the line as a non-catalogue line. */
  item?: ItemSummary | null;
  quantity?: number;
  /** Choosing an item never changes a stated unit: only this field does. */
  unit?: string;
  description?: string;
}

export interface StatusGroup {
  status: LineStatus;
  title: string;
  lines: CheckedLine[];
}

/** In report order: what needs attention comes first. */
const STATUS_TITLES: [LineStatus, string][] = [
  ['unknownCode', 'Unknown code'],
  ['unitMismatch', 'Different unit'],
  ['invalidQuantity', 'Invalid quantity'],
  ['noCode', 'No code'],
  ['duplicate', 'Duplicate'],
  ['ok', 'OK'],
];
const DEFAULT_SUGGESTION_COUNT = 3;

const WORD = /[a-z]{3}/i;

function isUnrelated({ description, hasRestoredZeros }: SourceLine, item: Item): boolean {
  const isComparable = hasRestoredZeros ? description !== '' : WORD.test(description);
  if (!isComparable || description === item.name) return false;
  return !hasSharedWord(description, item.name) && !hasSharedWord(description, item.description);
}

/** Looks up every code in one query. */
export async function checkRequisition(
  source: SourceRequisition,
  catalogue: CatalogueDb,
): Promise<CheckReport> {
  const codes = new Set(source.lines.flatMap(line => line.code ?? []));
  const items = await catalogue.getItems([...codes]);
  const itemsByCode = new Map(items.map(item => [item.code, item]));

  const matchedLines = source.lines.map((line, index): MatchedLine => {
    const item = itemsByCode.get(line.code ?? '');
    const isItemUnrelated = item !== undefined && isUnrelated(line, item);
    // A section number such as 3724 looks like a code that lost its zeros, so the words must agree.
    const isSectionNumber = line.hasRestoredZeros && isItemUnrelated;
    return { ...line, id: index, item: item && !isSectionNumber ? item : null, isItemUnrelated };
  });
  return { ...source, lines: assignOutcomes(matchedLines) };
}

/** Returns the groups that have lines. */
export function groupLinesByStatus(lines: CheckedLine[]): StatusGroup[] {
  return STATUS_TITLES.map(([status, title]) => ({
    status,
    title,
    lines: lines.filter(line => line.status === status),
  })).filter(group => group.lines.length > 0);
}

/** Runs one fuzzy search for the line's description, so call it only for lines that are shown. */
export async function suggestItems(
  line: Pick<SourceLine, 'description'>,
  catalogue: CatalogueDb,
  limit = DEFAULT_SUGGESTION_COUNT,
): Promise<ItemSummary[]> {
  return (await catalogue.findFuzzyMatches(line.description, { limit })).items;
}

function replaceItem(line: MatchedLine, item: ItemSummary | null): MatchedLine {
  const codeFields = {
    item,
    code: item?.code ?? null,
    codeText: item?.code ?? '',
    hasRestoredZeros: false,
    isItemUnrelated: false,
  };
  if (item) return { ...line, ...codeFields };
  return {
    ...line,
    ...codeFields,
    description: line.description || (line.item?.name ?? ''),
    unit: line.unit || (line.item?.unit ?? ''),
    // The supplier may know a code that this catalogue lacks.
    remark: joinTexts([line.remark, hasCodeText(line) ? `Listed as ${line.codeText}` : '']),
  };
}

/** The stock on board was counted in the earlier unit, so it becomes a remark. */
function replaceUnit(line: MatchedLine, unit: string): MatchedLine {
  if (
    line.remainingOnBoard === null ||
    line.remainingOnBoard === 0 ||
    line.unit === '' ||
    areUnitsEqual(line.unit, unit)
  ) {
    return { ...line, unit };
  }
  const remark = joinTexts([line.remark, `On board: ${line.remainingOnBoard} ${line.unit}`]);
  return { ...line, unit, remark, remainingOnBoard: null };
}

function applyFix(line: MatchedLine, { item, quantity, unit, description }: LineFix): MatchedLine {
  let fixedLine = item === undefined ? line : replaceItem(line, item);
  if (unit !== undefined) fixedLine = replaceUnit(fixedLine, unit.trim());
  if (description !== undefined) fixedLine = { ...fixedLine, description: description.trim() };
  if (quantity === undefined) return fixedLine;
  return { ...fixedLine, quantity, quantityText: String(quantity), quantityError: null };
}

/** Returns the report with one line changed and every status brought up to date, without a query. */
export function fixLine(report: CheckReport, lineId: number, fix: LineFix): CheckReport {
  const lines = report.lines.map(line => (line.id === lineId ? applyFix(line, fix) : line));
  return { ...report, lines: assignOutcomes(lines) };
}

export function removeLine(report: CheckReport, lineId: number): CheckReport {
  return { ...report, lines: assignOutcomes(report.lines.filter(line => line.id !== lineId)) };
}
