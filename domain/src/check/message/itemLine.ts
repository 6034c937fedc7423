import { joinTexts } from '../../joinTexts';
import { type DecimalSeparator, roundQuantity } from '../../quantities';
import { EMPTY_LINE_DETAILS } from '../../requisition/lines';
import { readCodeCell } from '../../table/codeCell';
import { areUnitsEqual } from '../../units';
import { readQuantityCell } from '../quantityCell';
import type { QuantityReading, SourceLine } from '../types';
import type { MessageRow } from './messageRows';
import { isNumeric, isPunctuation, isWholeField, type Phrase, type PhraseKind } from './phrases';
import { chooseQuantity, startsGroupedNumber } from './quantityChoice';
import { hasPhrase, hasProductWord, isCorrespondenceWord } from './splitItems';
import { hasKind, type Token } from './tokens';
import { NUMBER_WORDS } from './vocabulary';

type PartialReading = Omit<QuantityReading, 'description'>;

const MAX_READING_COUNT = 4;

function isUnit(token: Token | undefined): boolean {
  return hasKind(token, 'countUnit', 'measureUnit');
}

function getText(row: MessageRow, phrases: Phrase[]): string {
  return row.text.slice(phrases[0]?.start ?? 0, phrases[phrases.length - 1]?.end ?? 0);
}

/** Returns each number of the phrase that has no size unit, as text such as `24 prs`. */
function listQuantityTexts({ tokens }: Phrase): string[] {
  return tokens.flatMap(({ kind, text }, index) => {
    const nextToken = tokens[index + 1];
    if (kind !== 'number' || hasKind(nextToken, 'sizeUnit', 'propertyUnit')) return [];
    const numberText = String(NUMBER_WORDS.get(text.toLowerCase()) ?? text);
    return isUnit(nextToken) ? `${numberText} ${nextToken?.text}` : numberText;
  });
}

/** Returns the item's text as written, without its code, its remarks and `excludedPhrases`. */
function getDescription(
  row: MessageRow,
  phrases: Phrase[],
  excludedPhrases: (Phrase | null | undefined)[],
): string {
  // `not` is part of `do not enter sign`, but `x 48 not 24` describes nothing.
  const isCorrection = hasPhrase(phrases, 'doubt') && !hasProductWord(phrases);
  const excludedKinds: PhraseKind[] = ['code', 'remark'];
  if (isCorrection) excludedKinds.push('doubt', 'count', 'number', 'dimension');
  const runs: Phrase[][] = [[]];
  for (const phrase of phrases) {
    if (excludedKinds.includes(phrase.kind) || excludedPhrases.includes(phrase)) runs.push([]);
    else if (!isPunctuation(phrase)) runs[runs.length - 1]?.push(phrase);
  }
  const texts = runs
    .filter(run => run.some(phrase => !isCorrespondenceWord(phrase)))
    .map(run => getText(row, run).replace(/ *\t\s*/g, ', '));
  // A run ends at its last word, so it can lack a bracket.
  return texts.map(text => text.replace(/\([^)]*$/, '$&)').replace(/^[^(]*\)/, '($&')).join(', ');
}

function listPhraseReadings(row: MessageRow, phrase: Phrase): PartialReading[] {
  const sourceText = getText(row, [phrase]);
  const readings = listQuantityTexts(phrase).flatMap(text => {
    const { quantity, unit } = readQuantityCell({ text }, '', null);
    return quantity === null ? [] : { quantity, unit, sourceText };
  });
  const [count, content] = readings;
  if (!count || !content?.unit || phrase.kind !== 'dimension') return readings;
  // `4 x 25 kg`
  return [{ ...content, quantity: roundQuantity(count.quantity * content.quantity) }, ...readings];
}

/** Returns what two phrases mean together: `1 200 kg`, or `10 prs size L, 24 prs size XL`. */
function listCombinedReadings(row: MessageRow, phrases: Phrase[]): PartialReading[] {
  const groupIndex = phrases.findIndex((_, index) => startsGroupedNumber(phrases, index));
  if (groupIndex >= 0) {
    const sourceText = getText(row, phrases.slice(groupIndex, groupIndex + 2));
    const { quantity, unit } = readQuantityCell({ text: sourceText }, '', null);
    if (quantity !== null) return [{ quantity, unit, sourceText }];
  }
  const summedKind = hasPhrase(phrases, 'count') ? 'count' : 'measure';
  const counts = phrases
    .filter(({ kind }) => kind === summedKind)
    .flatMap(phrase => listPhraseReadings(row, phrase));
  const unit = counts[0]?.unit ?? '';
  if (
    counts.length < 2 ||
    hasPhrase(phrases, 'doubt') ||
    !counts.every(count => areUnitsEqual(count.unit, unit))
  )
    return [];
  const quantity = roundQuantity(counts.reduce((sum, count) => sum + count.quantity, 0));
  return [{ quantity, unit, sourceText: counts.map(count => count.sourceText).join(' + ') }];
}

function listReadings(row: MessageRow, phrases: Phrase[]): QuantityReading[] {
  const description = getDescription(row, phrases, []);
  const readings = [
    ...listCombinedReadings(row, phrases).map(reading => ({ ...reading, description })),
    ...phrases
      .filter(phrase => isNumeric(phrase) || phrase.kind === 'doubt')
      .flatMap(phrase => listPhraseReadings(row, phrase).map(reading => ({ reading, phrase })))
      .slice(0, MAX_READING_COUNT)
      .map(({ reading, phrase }) => ({
        ...reading,
        description: getReadingDescription(row, phrases, phrase),
      })),
  ];
  return readings.filter(
    ({ quantity, unit }, index) =>
      index === readings.findIndex(other => other.quantity === quantity && other.unit === unit),
  );
}

/** A phrase with a second number stays in the description, because that number is then a size. */
function getReadingDescription(row: MessageRow, phrases: Phrase[], quantityPhrase: Phrase): string {
  const numberCount = quantityPhrase.tokens.filter(token =>
    hasKind(token, 'number', 'size'),
  ).length;
  return getDescription(row, phrases, numberCount === 1 ? [quantityPhrase] : []);
}

/** Reads the phrases of one item of `row`. */
export function readItemLine(
  row: MessageRow,
  phrases: Phrase[],
  decimalSeparator: DecimalSeparator | null,
): SourceLine {
  const codeText = phrases.find(({ kind }) => kind === 'code')?.tokens.slice(-1)[0]?.text ?? '';
  const unitPhrase = phrases.find(
    // A single letter is more often a clothing size.
    ({ tokens: [token] }, index) =>
      isUnit(token) && !/^[LM]$/.test(token?.text ?? '') && isWholeField(phrases, index),
  );
  // A word such as "cancel" may apply to every item of its row.
  const quantityPhrase = hasPhrase(row.phrases, 'doubt') ? null : chooseQuantity(phrases);
  const [quantityText = ''] = quantityPhrase ? listQuantityTexts(quantityPhrase) : [];
  // In `bucket - 5 pcs` the first word is the product.
  const separateUnitPhrase = quantityPhrase?.tokens.some(isUnit) ? undefined : unitPhrase;
  const line: SourceLine = {
    sheetName: null,
    rowNumber: row.rowNumber,
    originalCells: [row.originalText],
    codeText,
    ...readCodeCell(codeText),
    description: getDescription(row, phrases, [quantityPhrase, separateUnitPhrase]),
    quantityText,
    ...readQuantityCell(
      { text: quantityText },
      separateUnitPhrase?.tokens[0]?.text ?? '',
      decimalSeparator,
    ),
    isBareNumber: quantityPhrase?.kind === 'number',
    ...EMPTY_LINE_DETAILS,
    remark: joinTexts(
      phrases.filter(({ kind }) => kind === 'remark').map(phrase => getText(row, [phrase])),
    ),
  };

  const readings = quantityPhrase ? [] : listReadings(row, phrases);
  if (readings.length === 0) return line;
  const sourceTexts = new Set(readings.map(reading => reading.sourceText));
  return {
    ...line,
    quantityText: [...sourceTexts].join(' / '),
    quantityError: 'ambiguous',
    readings,
  };
}
