import type { ItemSummary } from '../catalogue/types';
import { joinTexts } from '../joinTexts';
import { MAX_QUANTITY } from '../quantities';
import { areUnitsEqual, isWholeCountUnit } from '../units';
import { addItemReadings } from './itemReadings';
import { assignOutcomes, hasCodeText } from './lineOutcomes';
import type { CheckedLine, CheckReport, LineChange, LineFix, MatchedLine } from './types';
import { type Conversion, convertQuantity } from './unitConversion';

function replaceItem(line: MatchedLine, item: ItemSummary | null): MatchedLine {
  const codeFields = {
    item,
    code: item?.code ?? null,
    codeText: item?.code ?? '',
    hasRestoredZeros: false,
    mismatch: null,
  };
  if (item) {
    // A line without a unit was counted in its item's, so an item with another unit must ask again.
    const unit = line.unit || (line.mismatch ? '' : (line.item?.unit ?? ''));
    return addItemReadings({ ...line, ...codeFields, unit });
  }
  return {
    ...line,
    ...codeFields,
    description: line.description || (line.item?.name ?? ''),
    unit: line.unit || (line.item?.unit ?? ''),
    // The supplier may know a code that this catalogue lacks.
    remark: joinTexts([line.remark, hasCodeText(line) ? `Listed as ${line.codeText}` : '']),
  };
}

/** A stock figure that does not convert exactly becomes a remark, in the unit that it was counted in. */
function replaceUnit(line: MatchedLine, unit: string): MatchedLine {
  const { item, quantity, remainingOnBoard } = line;
  if (line.unit === '' || areUnitsEqual(line.unit, unit)) return { ...line, unit };
  const convertToUnit = (value: number): Conversion | null =>
    item && areUnitsEqual(item.unit, unit) ? convertQuantity(value, line.unit, item) : null;

  // The `25 m` of an extension cord that is ordered in pieces was its size.
  const isPossibleSize =
    item && quantity && !isWholeCountUnit(line.unit) && !convertToUnit(quantity);
  const remark = joinTexts([
    line.remark,
    isPossibleSize ? `Listed as ${quantity} ${line.unit}` : '',
  ]);
  if (!remainingOnBoard) return { ...line, unit, remark };

  const stock = convertToUnit(remainingOnBoard);
  if (stock && !stock.isRoundedUp && stock.quantity <= MAX_QUANTITY) {
    return { ...line, unit, remark, remainingOnBoard: stock.quantity };
  }
  const stockRemark = `On board: ${remainingOnBoard} ${line.unit}`;
  return { ...line, unit, remark: joinTexts([remark, stockRemark]), remainingOnBoard: null };
}

function applyFix(
  line: MatchedLine,
  { item, acceptedCode, quantity, unit, description }: LineFix,
): MatchedLine {
  let fixedLine = item === undefined ? line : replaceItem(line, item);
  if (acceptedCode) fixedLine = { ...fixedLine, acceptedCode };
  if (unit !== undefined) fixedLine = replaceUnit(fixedLine, unit.trim());
  if (description !== undefined) fixedLine = { ...fixedLine, description: description.trim() };
  if (quantity === undefined) return fixedLine;
  return {
    ...fixedLine,
    quantity,
    quantityText: String(quantity),
    quantityError: null,
    readings: [],
  };
}

/** Returns the report with the lines changed and every status brought up to date, without a query. */
export function fixLines(report: CheckReport, changes: LineChange[]): CheckReport {
  const fixesByLineId = new Map(changes.map(({ lineId, fix }) => [lineId, fix]));
  const lines = report.lines.map(line => {
    const fix = fixesByLineId.get(line.id);
    return fix ? applyFix(line, fix) : line;
  });
  return { ...report, lines: assignOutcomes(lines) };
}

function excludeLines(lines: CheckedLine[], excludedLines: CheckedLine[]): CheckedLine[] {
  const excludedIds = new Set(excludedLines.map(line => line.id));
  return lines.filter(line => !excludedIds.has(line.id));
}

/** Replaces the lines that have the same ids, and inserts the others in id order. */
function upsertLines(lines: CheckedLine[], newLines: CheckedLine[]): CheckedLine[] {
  return [...excludeLines(lines, newLines), ...newLines].sort(
    (first, second) => first.id - second.id,
  );
}

/** Moves lines, or possible lines, to `omittedLines`. */
export function omitLines(report: CheckReport, lines: CheckedLine[]): CheckReport {
  return {
    ...report,
    lines: assignOutcomes(excludeLines(report.lines, lines)),
    possibleLines: excludeLines(report.possibleLines, lines),
    omittedLines: upsertLines(report.omittedLines, lines),
  };
}

/** Puts back omitted or possible lines, and replaces other lines with their versions in `lines`. */
export function restoreLines(report: CheckReport, lines: CheckedLine[]): CheckReport {
  return {
    ...report,
    lines: assignOutcomes(upsertLines(report.lines, lines)),
    possibleLines: excludeLines(report.possibleLines, lines),
    omittedLines: excludeLines(report.omittedLines, lines),
  };
}

/** Returns the line that `fix` would make of `line`, which may be newer than the report's version. */
export function previewFix(report: CheckReport, line: CheckedLine, fix: LineFix): CheckedLine {
  const { lines } = restoreLines(report, [{ ...line, ...applyFix(line, fix) }]);
  return lines.find(({ id }) => id === line.id) ?? line;
}
