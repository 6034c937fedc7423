import type { ItemSummary } from '../catalogue/types';
import { type QuantityError, validateQuantity } from '../quantities';
import { areUnitsEqual } from '../units';
import { hasOverlongText, mergeLines } from './mergeLines';
import { type CartLine, type ItemText, type LineContent, MAX_LINE_COUNT } from './schema';

export type LineRule = QuantityError | 'tooManyLines' | 'differentUnit' | 'textTooLong';

/** Thrown when a change would break a rule. The change is then not applied at all. */
export class LineRuleError extends Error {
  readonly rule: LineRule;
  readonly lineContent: LineContent;

  constructor(rule: LineRule, lineContent: LineContent) {
    super(`line with itemCode ${lineContent.itemCode} breaks rule ${rule}`);
    this.rule = rule;
    this.lineContent = lineContent;
  }
}

export const EMPTY_LINE_DETAILS = { remark: '', remainingOnBoard: null, maker: '', partNumber: '' };

export function createItemLine(
  item: Omit<ItemSummary, 'imageKeys'>,
  quantity: number,
): LineContent {
  return {
    itemCode: item.code,
    nameSnapshot: item.name,
    unitSnapshot: item.unit,
    quantity,
    ...EMPTY_LINE_DETAILS,
  };
}

function assertValidQuantity(line: LineContent): void {
  const error = validateQuantity(line.quantity, line.unitSnapshot);
  if (error) throw new LineRuleError(error, line);
}

function addToLine(existingLine: CartLine, addedLine: CartLine): CartLine {
  if (!areUnitsEqual(existingLine.unitSnapshot, addedLine.unitSnapshot)) {
    throw new LineRuleError('differentUnit', existingLine);
  }
  const mergedLine = mergeLines(existingLine, addedLine);
  if (hasOverlongText(mergedLine)) throw new LineRuleError('textTooLong', existingLine);
  assertValidQuantity(mergedLine);
  return mergedLine;
}

/** Appends `addedLines`. A line whose code is already present is merged into the existing line. */
export function addLines(lines: CartLine[], addedLines: CartLine[]): CartLine[] {
  const getMergeKey = (line: CartLine): string => line.itemCode ?? line.id;
  const linesByKey = new Map(lines.map(line => [getMergeKey(line), line]));

  for (const addedLine of addedLines) {
    assertValidQuantity(addedLine);
    const existingLine = linesByKey.get(getMergeKey(addedLine));
    linesByKey.set(
      getMergeKey(addedLine),
      existingLine ? addToLine(existingLine, addedLine) : addedLine,
    );
    if (linesByKey.size > MAX_LINE_COUNT) throw new LineRuleError('tooManyLines', addedLine);
  }
  return [...linesByKey.values()];
}

/** A change of unit clears the stock figure, which was counted in the old unit, unless it sets one. */
export function updateLine(
  lines: CartLine[],
  lineId: string,
  changes: Partial<Omit<LineContent, 'itemCode'>>,
): CartLine[] {
  return lines.map(line => {
    if (line.id !== lineId) return line;
    const isSameUnit = areUnitsEqual(changes.unitSnapshot ?? line.unitSnapshot, line.unitSnapshot);
    const remainingOnBoard = isSameUnit ? line.remainingOnBoard : null;
    const updatedLine = { ...line, remainingOnBoard, ...changes };
    assertValidQuantity(updatedLine);
    return updatedLine;
  });
}

/** Puts a deleted line back at `index`, or merges it if its item has been added again. */
export function restoreLine(lines: CartLine[], deletedLine: CartLine, index: number): CartLine[] {
  const mergedLines = addLines(lines, [deletedLine]);
  if (mergedLines.length === lines.length) return mergedLines;
  return [...lines.slice(0, index), deletedLine, ...lines.slice(index)];
}

/**
 * Gives a line another item, or merges it into that item's line. Its stock figure counted the old
 * item, and is cleared.
 */
export function replaceLineItem(
  lines: CartLine[],
  lineId: string,
  replacement: Pick<CartLine, 'id' | 'itemCode' | 'nameSnapshot' | 'unitSnapshot' | 'quantity'>,
): CartLine[] {
  const index = lines.findIndex(({ id }) => id === lineId);
  const line = lines[index];
  if (!line) return lines;
  const otherLines = lines.filter(otherLine => otherLine !== line);
  return restoreLine(otherLines, { ...line, ...replacement, remainingOnBoard: null }, index);
}

export function listItemCodes(lines: ItemText[]): string[] {
  return lines.flatMap(line => line.itemCode ?? []);
}

export type LineWarning =
  { kind: 'missingItem' } | { kind: 'changedUnit'; catalogueItem: ItemSummary };

/** Catalogue items by code. Null means not in the catalogue; no entry means not looked up yet. */
export type ItemLookup = ReadonlyMap<string, ItemSummary | null>;

export function getLineWarning(
  line: Pick<LineContent, 'itemCode' | 'unitSnapshot'>,
  itemLookup: ItemLookup,
): LineWarning | null {
  const item = line.itemCode === null ? undefined : itemLookup.get(line.itemCode);
  if (item === null) return { kind: 'missingItem' };
  if (item === undefined || areUnitsEqual(item.unit, line.unitSnapshot)) return null;
  return { kind: 'changedUnit', catalogueItem: item };
}
