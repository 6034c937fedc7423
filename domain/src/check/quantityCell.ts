import { type DecimalSeparator, normalizeDigits } from '../quantities';
import type { Cell } from '../table/sheet';
import { areUnitsEqual, isKnownUnit } from '../units';
import type { NumberError } from './types';

interface QuantityReading {
  quantity: number | null;
  quantityError: NumberError | null;
  unit: string;
}

const NUMBER_AND_SUFFIX = /^'?([+-]?[.,]?\d(?:[\d.,'’\s]{0,20}\d)?)[.,]?\s*(.*)$/;
const UNDECIDED_NUMBER = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_FORMATS: Record<DecimalSeparator, RegExp> = {
  '.': /^([+-]?(?:\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?:['’\s]\d{3})+)))(?:\.(\d+))?$/,
  ',': /^([+-]?(?:\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?:['’\s]\d{3})+)))(?:,(\d+))?$/,
};
const DECIMAL_SEPARATORS: DecimalSeparator[] = ['.', ','];
const MAX_QUANTITY_LENGTH = 60;

function splitCellText(text: string): { numberText: string; suffix: string } {
  if (text.length > MAX_QUANTITY_LENGTH) return { numberText: '', suffix: text };
  const [, numberText = '', suffix = ''] = NUMBER_AND_SUFFIX.exec(normalizeDigits(text)) ?? [];
  return { numberText, suffix };
}

function parseNumber(numberText: string, decimalSeparator: DecimalSeparator): number | null {
  const match = numberText === '' ? null : NUMBER_FORMATS[decimalSeparator].exec(numberText);
  if (!match) return null;
  const [, integerPart = '', fractionPart = '0'] = match;
  return Number(`${integerPart.replace(/[^\d-]/g, '')}.${fractionPart}`);
}

/** Returns the decimal separator that a column's text cells prove, or null if none or both. */
export function inferDecimalSeparator(cells: Cell[]): DecimalSeparator | null {
  const provenSeparators = cells
    .filter(cell => cell.number === undefined && /[.,]/.test(cell.text))
    .flatMap(cell => {
      const { numberText } = splitCellText(cell.text);
      const separators = DECIMAL_SEPARATORS.filter(mark => parseNumber(numberText, mark) !== null);
      return separators.length === 1 ? separators : [];
    });
  return new Set(provenSeparators).size === 1 ? (provenSeparators[0] ?? null) : null;
}

/**
 * Reads a cell such as `2,5`, `1 200` or `24 pairs`. `lineUnit` is the unit that the line states
 * elsewhere, if any. `1,000` and `1.000` are numbers only if the column has a `decimalSeparator`.
 */
export function readQuantityCell(
  cell: Cell,
  lineUnit: string,
  decimalSeparator: DecimalSeparator | null,
): QuantityReading {
  const { numberText, suffix } = splitCellText(cell.text);
  const cellUnit = suffix !== '' && isKnownUnit(suffix) ? suffix : '';
  const unit = lineUnit || cellUnit;
  const createErrorReading = (quantityError: NumberError): QuantityReading => ({
    quantity: null,
    quantityError,
    unit,
  });

  if (cell.text === '') return createErrorReading('empty');
  if (suffix !== cellUnit) return createErrorReading('notANumber');
  if (cellUnit !== '' && !areUnitsEqual(cellUnit, unit))
    return createErrorReading('conflictingUnit');
  if (cell.number !== undefined) return { quantity: cell.number, quantityError: null, unit };

  if (UNDECIDED_NUMBER.test(numberText)) {
    if (!decimalSeparator) return createErrorReading('thousandsSeparator');
    return { quantity: parseNumber(numberText, decimalSeparator), quantityError: null, unit };
  }
  const quantity = parseNumber(numberText, '.') ?? parseNumber(numberText, ',');
  return quantity === null
    ? createErrorReading('notANumber')
    : { quantity, quantityError: null, unit };
}
