import type { ItemSummary } from '../catalogue/types';
import { roundQuantity, validateQuantity } from '../quantities';
import { areUnitsEqual, isWholeCountUnit } from '../units';
import { findPackSize } from './packSizes';
import type { CheckedLine, LineChange, LineFix, QuantityReading } from './types';
import { convertQuantity } from './unitConversion';

/** A fix that takes one tap. */
export interface LineAnswer {
  kind: 'fittingItem' | 'confirmItem' | 'conversion' | 'keepNumber' | 'reading' | 'separateLine';
  /** For users: `Order 240 PRS`. */
  title: string;
  /** For users: `20 doz × 12 = 240 PRS`. */
  detail: string;
  fix: LineFix;
}

/** Returns no answer if the quantity cannot be ordered. */
function createQuantityAnswers(
  kind: LineAnswer['kind'],
  fix: LineFix & { quantity: number; unit: string },
  detail: string,
): LineAnswer[] {
  if (validateQuantity(fix.quantity, fix.unit)) return [];
  return [{ kind, title: `Order ${fix.quantity} ${fix.unit}`.trim(), detail, fix }];
}

function createItemAnswer(kind: 'fittingItem' | 'confirmItem', item: ItemSummary): LineAnswer {
  const verb = kind === 'fittingItem' ? 'Use' : 'Keep';
  return { kind, title: `${verb} ${item.code}`, detail: item.name, fix: { item } };
}

/** A pair of gloves is two pieces and a pair of scissors is one, so this factor is only a reading. */
function getPairFactor(fromUnit: string, toUnit: string): number | null {
  if (areUnitsEqual(fromUnit, 'PRS') && areUnitsEqual(toUnit, 'PCS')) return 2;
  return areUnitsEqual(fromUnit, 'PCS') && areUnitsEqual(toUnit, 'PRS') ? 0.5 : null;
}

function listUnitAnswers(line: CheckedLine, quantity: number, item: ItemSummary): LineAnswer[] {
  const { unit } = item;
  const listedText = `${quantity} ${line.unit}`;
  // `2 bales 50 kg` does not say whether that is each bale or both.
  const size = isWholeCountUnit(line.unit) && findPackSize(line.description, line.unit, unit);
  if (size) {
    const sizeText = `${size.quantity} ${size.unit}`;
    return [
      ...createQuantityAnswers(
        'reading',
        { ...size, quantity: roundQuantity(quantity * size.quantity) },
        `${listedText} of ${sizeText} each`,
      ),
      ...(quantity === 1
        ? []
        : createQuantityAnswers('reading', size, `${listedText}, ${sizeText} in all`)),
    ];
  }

  const conversion = convertQuantity(quantity, line.unit, item);
  if (conversion)
    return createQuantityAnswers(
      'conversion',
      { quantity: conversion.quantity, unit },
      conversion.sum,
    );
  if (!isWholeCountUnit(line.unit) || !isWholeCountUnit(unit)) return [];

  const pairFactor = getPairFactor(line.unit, unit);
  return [
    ...createQuantityAnswers('keepNumber', { quantity, unit }, `Instead of ${listedText}`),
    ...(pairFactor
      ? createQuantityAnswers(
          'reading',
          { quantity: quantity * pairFactor, unit },
          `${listedText}, at 2 pieces a pair`,
        )
      : []),
  ];
}

/** `1,200` is 1200 or 1.2. */
function listSeparatorReadings({
  quantityText,
  unit,
  description,
}: CheckedLine): QuantityReading[] {
  const integer = parseInt(quantityText.replace(/[.,']/g, ''), 10);
  return [integer, integer / 1000].map(quantity => ({
    quantity,
    unit,
    sourceText: quantityText,
    description,
  }));
}

function listReadingAnswers(line: CheckedLine): LineAnswer[] {
  const readings =
    line.quantityError === 'thousandsSeparator' ? listSeparatorReadings(line) : line.readings;
  return (readings ?? []).flatMap(({ quantity, unit, sourceText, description }) =>
    createQuantityAnswers(
      'reading',
      { quantity, unit: unit || line.unit || (line.item?.unit ?? ''), description },
      `From "${sourceText}"`,
    ),
  );
}

/** Returns the answers to the question that the line's status asks, the likeliest first. */
export function listAnswers(line: CheckedLine): LineAnswer[] {
  const { item, mismatch, quantity, status } = line;
  if (line.isImportable || status === 'unknownCode') return [];
  if (item && mismatch) {
    const fittingAnswers = mismatch.fittingItem
      ? [createItemAnswer('fittingItem', mismatch.fittingItem)]
      : [];
    return [...fittingAnswers, createItemAnswer('confirmItem', item)];
  }
  if (status === 'duplicate') {
    const detail = 'Its code moves to the remark';
    return [
      { kind: 'separateLine', title: 'Keep as a separate line', detail, fix: { item: null } },
    ];
  }
  if (quantity === null) return listReadingAnswers(line);
  return item && status === 'unitMismatch' ? listUnitAnswers(line, quantity, item) : [];
}

/** Returns the changes that convert every line whose unit has a known factor. */
export function listConversionChanges(lines: CheckedLine[]): LineChange[] {
  return lines.flatMap(line =>
    listAnswers(line)
      .filter(answer => answer.kind === 'conversion')
      .map(({ fix }) => ({ lineId: line.id, fix })),
  );
}
