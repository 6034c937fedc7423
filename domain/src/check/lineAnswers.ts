import { describeItemWarning } from '../catalogue/itemWarning';
import type { ItemSummary } from '../catalogue/types';
import { joinTexts } from '../joinTexts';
import { roundQuantity, validateQuantity } from '../quantities';
import { areUnitsEqual, isWholeCountUnit } from '../units';
import type { MatchesByDescription } from './itemMatches';
import { getExtraText } from './lineContent';
import { findPackSize } from './packSizes';
import type { CheckedLine, LineFix, QuantityReading } from './types';
import { convertQuantity } from './unitConversion';

/** A fix that takes one tap. */
export interface LineAnswer {
  kind:
    | 'fittingItem'
    | 'sureMatch'
    | 'closeMatch'
    | 'replacement'
    | 'confirmItem'
    | 'conversion'
    | 'keepNumber'
    | 'reading'
    | 'separateLine';
  /** For users: `Order 240 PRS`. */
  title: string;
  /** For users: `20 doz × 12 = 240 PRS`. */
  detail: string;
  /** The sum of a unit conversion that comes with an item. */
  sum?: string;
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

function createItemAnswer(
  kind: LineAnswer['kind'],
  line: CheckedLine,
  item: ItemSummary,
): LineAnswer {
  const conversion =
    line.quantity === null || line.unit === '' || areUnitsEqual(line.unit, item.unit)
      ? undefined
      : listUnitAnswers(line, line.quantity, item).find(answer => answer.kind === 'conversion');
  return {
    kind,
    title: `${kind === 'confirmItem' ? 'Keep' : 'Use'} ${item.code}`,
    detail: joinTexts([`${item.name} (${item.unit})`, describeItemWarning(item)]),
    sum: conversion?.detail,
    fix: { item, ...conversion?.fix },
  };
}

function listMatchAnswers(line: CheckedLine, matches?: MatchesByDescription): LineAnswer[] {
  const { candidates = [], isSure = false } = matches?.get(line.description) ?? {};
  return candidates
    .map((item, index) =>
      createItemAnswer(isSure && index === 0 ? 'sureMatch' : 'closeMatch', line, item),
    )
    .filter(({ fix }) => fix.item?.code !== line.item?.code);
}

function listWarningAnswers(line: CheckedLine, { code, replacement }: ItemSummary): LineAnswer[] {
  const keepAnswer: LineAnswer = {
    kind: 'confirmItem',
    title: `Keep ${code}`,
    detail: 'Despite the warning',
    fix: { acceptedCode: code },
  };
  if (!replacement) return [keepAnswer];
  const answer = createItemAnswer('replacement', line, replacement);
  // The old item's name must not reach the supplier as a remark.
  return [{ ...answer, fix: { ...answer.fix, description: getExtraText(line) } }, keepAnswer];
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
export function listAnswers(line: CheckedLine, matches?: MatchesByDescription): LineAnswer[] {
  const { item, mismatch, quantity, status } = line;
  if (!item) {
    // A reading changes the description, so it is chosen before the item.
    const readingAnswers = status === 'noCode' ? listReadingAnswers(line) : [];
    return readingAnswers.length > 0 ? readingAnswers : listMatchAnswers(line, matches);
  }
  if (line.isImportable) return [];
  if (mismatch) {
    const otherItemAnswers = mismatch.fittingItem
      ? [createItemAnswer('fittingItem', line, mismatch.fittingItem)]
      : listMatchAnswers(line, matches);
    return [...otherItemAnswers, createItemAnswer('confirmItem', line, item)];
  }
  if (status === 'itemWarning') return listWarningAnswers(line, item);
  if (status === 'duplicate') {
    const detail = 'Its code moves to the remark';
    return [{ kind: 'separateLine', title: 'Keep separate', detail, fix: { item: null } }];
  }
  if (quantity === null) return listReadingAnswers(line);
  return status === 'unitMismatch' ? listUnitAnswers(line, quantity, item) : [];
}

/** Omits the close matches that follow a sure match. */
export function listLikelyAnswers(line: CheckedLine, matches: MatchesByDescription): LineAnswer[] {
  const answers = listAnswers(line, matches);
  const hasSureMatch = answers[0]?.kind === 'sureMatch';
  return hasSureMatch ? answers.filter(({ kind }) => kind !== 'closeMatch') : answers;
}

/** Returns a line's proposed corrections as text, for a reader who cannot tap them. */
export function listCorrections(line: CheckedLine, matches: MatchesByDescription): string[] {
  return listLikelyAnswers(line, matches)
    .filter(answer => answer.kind !== 'confirmItem')
    .map(({ kind, title, detail, sum, fix }) => {
      const text =
        kind === 'closeMatch' ? `Close match: ${fix.item?.code} ${detail}` : `${title}: ${detail}`;
      return sum ? `${text}, ${sum}` : text;
    });
}
