import {
  type DecimalSeparator,
  formatQuantity,
  parseQuantity,
  type QuantityError,
} from '@forepeak/domain/quantities';
import { describeQuantityError } from '@forepeak/domain/quantityErrors';
import type { LineContent } from '@forepeak/domain/requisition/schema';

type EditableLine = Omit<LineContent, 'itemCode'>;

/** A line as the text of its form's fields. */
export type LineFormValues = Record<keyof EditableLine, string>;

export function formatLineValues(
  line: EditableLine,
  decimalSeparator: DecimalSeparator,
): LineFormValues {
  const { nameSnapshot, unitSnapshot, quantity, remainingOnBoard, remark, maker, partNumber } =
    line;
  return {
    nameSnapshot,
    unitSnapshot,
    quantity: formatQuantity(quantity, decimalSeparator),
    remainingOnBoard:
      remainingOnBoard === null ? '' : formatQuantity(remainingOnBoard, decimalSeparator),
    remark,
    maker,
    partNumber,
  };
}

/** Parses values that have passed validation, which lets a quantity of 0 through. */
export function parseLineValues(
  values: LineFormValues,
  decimalSeparator: DecimalSeparator,
): EditableLine {
  const parseNumber = (text: string): number =>
    parseQuantity(text, '', decimalSeparator).quantity ?? 0;
  return {
    nameSnapshot: values.nameSnapshot.trim(),
    unitSnapshot: values.unitSnapshot.trim(),
    quantity: parseNumber(values.quantity),
    remainingOnBoard:
      values.remainingOnBoard.trim() === '' ? null : parseNumber(values.remainingOnBoard),
    remark: values.remark.trim(),
    maker: values.maker.trim(),
    partNumber: values.partNumber.trim(),
  };
}

/** Returns the error message for a typed quantity, unless its error is one of `allowedErrors`. */
export function validateQuantityText(
  text: string,
  unit: string,
  decimalSeparator: DecimalSeparator,
  allowedErrors: QuantityError[] = [],
): string | undefined {
  const { error } = parseQuantity(text, unit, decimalSeparator);
  return error && !allowedErrors.includes(error) ? describeQuantityError(error, unit) : undefined;
}
