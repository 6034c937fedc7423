import { isWholeCountUnit } from './units';

export const MAX_QUANTITY = 999_999;
export const MAX_DECIMAL_PLACES = 3;
const SCALE = 10 ** MAX_DECIMAL_PLACES;

export type DecimalSeparator = '.' | ',';

export type QuantityError =
  | 'empty'
  | 'notANumber'
  | 'thousandsSeparator'
  | 'negative'
  | 'zero'
  | 'tooLarge'
  | 'tooManyDecimals'
  | 'notWholeNumber';

export type QuantityResult =
  { quantity: number; error: null } | { quantity: null; error: QuantityError };

const DECIMAL_NUMBER = /^-?(?:\d+[.,]?|\d*[.,]\d+)$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}(?:[.,\s]\d{3})+(?:[.,]\d+)?$/;

export function roundQuantity(quantity: number): number {
  return Math.round(quantity * SCALE) / SCALE;
}

/** Converts full-width digits and marks to ASCII. NFKC on the whole text would read "5²" as 52. */
export function normalizeDigits(text: string): string {
  return text.replace(/[０-９．，]/g, character => character.normalize('NFKC'));
}

/** Returns the rule that `quantity` breaks for `unit`, or null if it is valid. */
export function validateQuantity(quantity: number, unit: string): QuantityError | null {
  if (Number.isNaN(quantity)) return 'notANumber';
  if (quantity < 0) return 'negative';
  if (quantity === 0) return 'zero';
  if (quantity > MAX_QUANTITY) return 'tooLarge';
  if (isWholeCountUnit(unit) && !Number.isInteger(quantity)) return 'notWholeNumber';
  if (roundQuantity(quantity) !== quantity) return 'tooManyDecimals';
  return null;
}

/**
 * Parses and validates typed text. Both marks are accepted as the decimal separator, except where
 * the text also reads as grouped thousands (`1,000`): there only `decimalSeparator` is accepted.
 */
export function parseQuantity(
  text: string,
  unit: string,
  decimalSeparator: DecimalSeparator,
): QuantityResult {
  const numberText = normalizeDigits(text).trim();
  if (numberText === '') return { quantity: null, error: 'empty' };

  const isDecimalNumber = DECIMAL_NUMBER.test(numberText);
  if (
    GROUPED_THOUSANDS.test(numberText) &&
    !(isDecimalNumber && numberText.includes(decimalSeparator))
  ) {
    return { quantity: null, error: 'thousandsSeparator' };
  }
  if (!isDecimalNumber) return { quantity: null, error: 'notANumber' };

  const quantity = Number(numberText.replace(',', '.'));
  const error = validateQuantity(quantity, unit);
  return error ? { quantity: null, error } : { quantity, error: null };
}

/** Adds without floating-point error, so that 0.1 + 0.2 is 0.3. */
export function addQuantities(firstQuantity: number, secondQuantity: number): number {
  return roundQuantity(firstQuantity + secondQuantity);
}

/** Formats `quantity` without grouping, so that `parseQuantity` reads it back unchanged. */
export function formatQuantity(quantity: number, decimalSeparator: DecimalSeparator): string {
  return String(quantity).replace('.', decimalSeparator);
}
