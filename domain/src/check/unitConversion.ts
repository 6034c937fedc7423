import type { ItemSummary } from '../catalogue/types';
import { MAX_DECIMAL_PLACES } from '../quantities';
import { areUnitsEqual, getUnitFactor, isUnitAmong, isWholeCountUnit } from '../units';
import { findPackSize } from './packSizes';

export interface Conversion {
  /** In the catalogue's unit. */
  quantity: number;
  isRoundedUp: boolean;
  /** For users: `450 pcs ÷ 100 pcs = 4.5, rounded up to 5 PKT`. */
  sum: string;
}

interface Rate {
  factor: number;
  /** What the sum shows between the listed quantity and the result. */
  operationText: string;
}

const DOZEN = 12;
/** A dozen is 12 of these. It is not 12 boxes, because one box may hold the dozen. */
const SINGLE_UNITS = ['PCS', 'PRS', 'BTL', 'CAN', 'JAR', 'RLS', 'SHT', 'TIN', 'TUB'];
/** A mass or length in the name of an item with such a unit is its rating, not its content. */
const ARTICLE_UNITS = ['PCS', 'PRS', 'DOZ', 'SET', 'KIT', 'SHT'];
/** These hold smaller packs, and a mass or volume in the name is that of the smaller pack. */
const OUTER_PACK_UNITS = ['CTN', 'C/S'];
/** Removes floating-point error before rounding up. */
const SIGNIFICANT_DIGITS = 12;

/** Returns how many `contentUnit` one `packUnit` holds according to `text`, and that size in words. */
function findContent(
  packUnit: string,
  contentUnit: string,
  text: string,
): { count: number; text: string } | null {
  if (areUnitsEqual(packUnit, 'DOZ')) {
    return isUnitAmong(contentUnit, SINGLE_UNITS) ? { count: DOZEN, text: String(DOZEN) } : null;
  }
  if (!isWholeCountUnit(packUnit) || isUnitAmong(packUnit, ARTICLE_UNITS)) return null;
  if (isUnitAmong(packUnit, OUTER_PACK_UNITS) && !isWholeCountUnit(contentUnit)) return null;

  const isDozen = areUnitsEqual(contentUnit, 'DOZ');
  const size = findPackSize(text, packUnit, isDozen ? 'PCS' : contentUnit);
  if (!size) return null;
  const factor = getUnitFactor(size.unit, contentUnit) ?? 1 / DOZEN;
  return { count: size.quantity * factor, text: `${size.quantity} ${size.unit}` };
}

function findRate(unit: string, item: ItemSummary): Rate | null {
  const factor = getUnitFactor(unit, item.unit);
  if (factor !== null) return { factor, operationText: '' };

  const cataloguePack = findContent(item.unit, unit, item.name);
  if (cataloguePack)
    return { factor: 1 / cataloguePack.count, operationText: ` ÷ ${cataloguePack.text}` };
  const listedPack = findContent(unit, item.unit, item.name);
  return listedPack && { factor: listedPack.count, operationText: ` × ${listedPack.text}` };
}

/** Converts `quantity` from `unit` to the item's. Returns null if no factor is known. */
export function convertQuantity(
  quantity: number,
  unit: string,
  item: ItemSummary,
): Conversion | null {
  const rate = findRate(unit, item);
  if (!rate) return null;

  const scale = 10 ** MAX_DECIMAL_PLACES;
  const scaledQuantity = Number((quantity * rate.factor * scale).toPrecision(SIGNIFICANT_DIGITS));
  const decimalQuantity = Math.ceil(scaledQuantity) / scale;
  const orderedQuantity = isWholeCountUnit(item.unit)
    ? Math.ceil(decimalQuantity)
    : decimalQuantity;
  const roundingText =
    orderedQuantity > decimalQuantity ? `, rounded up to ${orderedQuantity}` : '';
  const equalsSign = Number.isInteger(scaledQuantity) ? '=' : '≈';
  return {
    quantity: orderedQuantity,
    isRoundedUp: orderedQuantity > scaledQuantity / scale,
    sum: `${quantity} ${unit}${rate.operationText} ${equalsSign} ${decimalQuantity}${roundingText} ${item.unit}`,
  };
}
