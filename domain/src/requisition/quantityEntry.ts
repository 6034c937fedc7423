import { type DecimalSeparator, parseQuantity } from '../quantities';
import { describeQuantityError } from '../quantityErrors';

/**
 * - `required`: the order of an existing line. It cannot be empty, and 0 asks to remove the line.
 * - `optional`: an order that need not be placed. Empty and 0 both mean none.
 * - `received`: empty means not checked, and 0 means that nothing came.
 * - `stock`: like `received`, but half a drum can remain although only whole drums are supplied.
 */
export type QuantityFieldKind = 'required' | 'optional' | 'received' | 'stock';

export type QuantityEntry =
  | { status: 'valid'; value: number | null }
  | { status: 'removal' }
  | { status: 'invalid'; message: string };

export function readQuantityEntry(
  text: string,
  kind: QuantityFieldKind,
  unit: string,
  decimalSeparator: DecimalSeparator,
): QuantityEntry {
  const { quantity, error } = parseQuantity(text, kind === 'stock' ? '' : unit, decimalSeparator);
  if (error === null || (error === 'empty' && kind !== 'required')) {
    return { status: 'valid', value: quantity };
  }
  if (error !== 'zero') return { status: 'invalid', message: describeQuantityError(error, unit) };
  if (kind === 'required') return { status: 'removal' };
  return { status: 'valid', value: kind === 'optional' ? null : 0 };
}
