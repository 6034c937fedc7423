import type { Token } from '../search/scanTokens';
import { areUnitsEqual, getUnitFactor, isKnownUnit, isUnitAmong, isWholeCountUnit } from '../units';
import { scanDescription } from './descriptionTerms';

/** What one pack holds. */
export interface PackSize {
  quantity: number;
  unit: string;
}

/** In a name these are widths, loads and pressures. */
const RATING_UNITS = ['CM', 'TON', 'BAR'];

function readPackSize(
  [number, suffix, nextToken]: Token[],
  packUnit: string | null,
): PackSize | null {
  if (number?.kind !== 'number' || suffix?.kind !== 'word') return null;
  // A range or a model number: `10-20KG`, `VR-31L`.
  if (number.separator === '-' || number.variants.length > 1) return null;
  const separator = suffix.separator.trim();
  const unit = separator + suffix.text === "'s" ? 'pcs' : separator + suffix.text;
  if (
    !/^[a-z]+$/.test(unit) ||
    unit === 'no' ||
    !isKnownUnit(unit) ||
    isUnitAmong(unit, RATING_UNITS)
  )
    return null;

  // `80GRM/M2` and `10'S/PKT` do not say what a box holds.
  const isPerOtherUnit =
    nextToken?.separator.trim() === '/' &&
    !(packUnit ? areUnitsEqual(nextToken.text, packUnit) : isWholeCountUnit(nextToken.text));
  const quantity = Number(number.variants[0] ?? number.text);
  return quantity > 0 && !isPerOtherUnit ? { quantity, unit } : null;
}

/**
 * Returns what one `packUnit` holds according to `text` (`X220MTR`, `100'S`, `25 kg`), in a unit that
 * converts to `contentUnit`. Returns null unless the text has exactly one such size. A null
 * `packUnit` stands for any pack.
 */
export function findPackSize(
  text: string,
  packUnit: string | null,
  contentUnit: string,
): PackSize | null {
  if (!/\d/.test(text)) return null;
  const tokens = scanDescription(text);
  const sizes = tokens.flatMap(
    (_, index) => readPackSize(tokens.slice(index, index + 3), packUnit) ?? [],
  );
  const [size, otherSize] = sizes.filter(({ unit }) => getUnitFactor(unit, contentUnit) !== null);
  // In `330ML X 24 BTL` the volume is that of one bottle.
  const isMultipack =
    !isWholeCountUnit(contentUnit) &&
    sizes.some(({ quantity, unit }) => quantity > 1 && isWholeCountUnit(unit));
  return size && !otherSize && !isMultipack ? size : null;
}
