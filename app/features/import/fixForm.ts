import type { CheckedLine, LineFix } from '@forepeak/domain/check/types';
import { type DecimalSeparator, formatQuantity, parseQuantity } from '@forepeak/domain/quantities';
import { EMPTY_LINE_DETAILS } from '@forepeak/domain/requisition/lines';

import type { LineFormValues } from '@app/features/cart/lineForm';

/** The quantity starts empty if it was counted in a unit other than the form's. */
export function formatFixValues(
  { description, item, quantity, status, unit }: CheckedLine,
  decimalSeparator: DecimalSeparator,
): LineFormValues {
  const hasUsableQuantity = quantity !== null && status !== 'unitMismatch';
  return {
    ...EMPTY_LINE_DETAILS,
    remainingOnBoard: '',
    nameSnapshot: description,
    unitSnapshot: item?.unit ?? unit,
    quantity: hasUsableQuantity ? formatQuantity(quantity, decimalSeparator) : '',
  };
}

/** A catalogue line takes the form's unit only together with a valid quantity. */
export function parseFixValues(
  line: CheckedLine,
  { nameSnapshot: description, unitSnapshot: unit, quantity: quantityText }: LineFormValues,
  decimalSeparator: DecimalSeparator,
): LineFix {
  const { quantity } = parseQuantity(quantityText, unit, decimalSeparator);
  const quantityFix = quantity === null ? {} : { quantity, unit };
  return line.item ? quantityFix : { description, unit, ...quantityFix };
}
