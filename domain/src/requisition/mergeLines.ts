import { joinTexts } from '../joinTexts';
import { addQuantities } from '../quantities';
import { areUnitsEqual } from '../units';
import { type LineContent, MAX_TEXT_LENGTHS } from './schema';

/** A part of a line's quantity, and the remark that applies to it. */
interface Portion {
  quantity: number;
  remark: string;
}

const IDENTITY_FIELDS = ['maker', 'partNumber'] as const;
const PORTION_SEPARATOR = ' | ';
const PORTION = /^(\d+(?:\.\d+)?) ([^:]+): ([^]+)$/;
const EMPTY_REMARK_TEXT = 'as described';

function parsePortion(text: string, unit: string): Portion | null {
  const [, quantityText, portionUnit = '', remark = ''] = PORTION.exec(text) ?? [];
  if (!quantityText || !areUnitsEqual(portionUnit, unit)) return null;
  return { quantity: Number(quantityText), remark: remark === EMPTY_REMARK_TEXT ? '' : remark };
}

/** Reads back what `formatPortions` wrote. Any other remark has no portions. */
function parsePortions(remark: string, unit: string): Portion[] {
  const texts = remark.split(PORTION_SEPARATOR);
  const portions = texts.flatMap(text => parsePortion(text, unit) ?? []);
  return portions.length === texts.length ? portions : [];
}

function sumPortions(portions: Portion[]): number {
  return portions.reduce((sum, portion) => addQuantities(sum, portion.quantity), 0);
}

/** Returns whether a merged line's quantity has since changed, so that its remark contradicts it. */
export function hasStalePortions({ quantity, remark, unitSnapshot }: LineContent): boolean {
  const portions = remark.includes(PORTION_SEPARATOR) ? parsePortions(remark, unitSnapshot) : [];
  return portions.length > 0 && sumPortions(portions) !== quantity;
}

/** A remark without portions applies to the whole quantity. */
function listPortions({ quantity, remark, unitSnapshot }: LineContent): Portion[] {
  const portions = parsePortions(remark, unitSnapshot);
  const remainder = addQuantities(quantity, -sumPortions(portions));
  if (portions.length === 0 || remainder < 0)
    return [{ quantity, remark: remark.replaceAll(PORTION_SEPARATOR, '; ') }];
  return remainder > 0 ? [...portions, { quantity: remainder, remark: '' }] : portions;
}

/** Returns `10 PRS: size L | 24 PRS: size XL`, or only the remark if all portions share it. */
function formatPortions(portions: Portion[], unit: string): string {
  const quantitiesByRemark = new Map<string, number>();
  for (const { quantity, remark } of portions) {
    quantitiesByRemark.set(remark, addQuantities(quantitiesByRemark.get(remark) ?? 0, quantity));
  }
  if (quantitiesByRemark.size === 1) return portions[0]?.remark ?? '';
  return [...quantitiesByRemark]
    .map(([remark, quantity]) => `${quantity} ${unit}: ${remark || EMPTY_REMARK_TEXT}`)
    .join(PORTION_SEPARATOR);
}

function joinLists(lists: string[]): string {
  return joinTexts(lists.flatMap(list => list.split('; ')));
}

/**
 * Merges two lines of one code and unit. The remark says how many there are of each remark, maker
 * and part number, and the later stock figure wins. Nothing is cut: see `hasOverlongText`.
 */
export function mergeLines<Line extends LineContent>(
  firstLine: Line,
  secondLine: LineContent,
): Line {
  const conflictingFields = IDENTITY_FIELDS.filter(
    field => firstLine[field] && secondLine[field] && firstLine[field] !== secondLine[field],
  );
  const portions = [firstLine, secondLine].flatMap(line => {
    // A list of values comes from an earlier merge, whose portions already name them.
    const values = conflictingFields.map(field => line[field]).filter(text => !text.includes('; '));
    return listPortions(line).map(({ quantity, remark }) => ({
      quantity,
      remark: joinLists([remark, ...values]),
    }));
  });
  return {
    ...firstLine,
    quantity: addQuantities(firstLine.quantity, secondLine.quantity),
    remark: formatPortions(portions, firstLine.unitSnapshot),
    remainingOnBoard: secondLine.remainingOnBoard ?? firstLine.remainingOnBoard,
    maker: joinLists([firstLine.maker, secondLine.maker]),
    partNumber: joinLists([firstLine.partNumber, secondLine.partNumber]),
  };
}

/** Returns whether a result of `mergeLines` must be rejected, because a text exceeds its limit. */
export function hasOverlongText(line: LineContent): boolean {
  return (['remark', ...IDENTITY_FIELDS] as const).some(
    field => line[field].length > MAX_TEXT_LENGTHS[field],
  );
}
