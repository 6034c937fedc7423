import { normalizeText } from './normalizeText';
import { DIMENSION_SIGN, scanTokens, type Token } from './scanTokens';
import {
  formatDimensionTerm,
  formatUnitTerm,
  isInchFraction,
  parseSizes,
  type Size,
} from './sizes';
import { getQueryUnit } from './sizeUnits';
import { isStopWord } from './words';

/** An index term, and the range of normalised text that it comes from. */
interface TermOccurrence {
  term: string;
  start: number;
  end: number;
}

const MIXED_NUMBER_NUMERATOR = /-(\d+)\//;
/** Excludes `DIAM10X70MM`. */
const MIN_JOINED_THREAD_WORD_LENGTH = 5;

function createOccurrence(term: string, firstToken: Token, lastToken = firstToken): TermOccurrence {
  return { term, start: firstToken.start, end: lastToken.end };
}

/** Returns the size's unit, and each unit that a query reads while the suffix is partly typed. */
function listSuffixUnits(suffix: Token, unit: string | undefined): string[] {
  const units = unit ? [unit] : [];
  for (let length = 1; length <= suffix.text.length; length++) {
    const queryUnit = getQueryUnit(suffix.text.slice(0, length));
    if (queryUnit && !unit?.startsWith(queryUnit)) units.push(queryUnit);
  }
  return units;
}

/** In `19X22MM`, 19 is in millimetres too. Thread sizes (`M10`) and fractions are not. */
function listSharedUnitOccurrences({ unit, previousDimension }: Size): TermOccurrence[] {
  const occurrences: TermOccurrence[] = [];
  for (let size = previousDimension; unit && size && !size.unit; size = size.previousDimension) {
    const hasOwnUnit =
      size.label?.text === 'm' || (unit !== 'inch' && size.number.text.includes('/'));
    if (!hasOwnUnit) {
      occurrences.push(createOccurrence(formatUnitTerm(size.number.text, unit), size.number));
    }
  }
  return occurrences;
}

function listSizeOccurrences(size: Size): TermOccurrence[] {
  const { number, label, suffix, unit, previousDimension } = size;
  const occurrences = listSharedUnitOccurrences(size);
  for (const numberText of [number.text, ...number.variants]) {
    if (label && !(number.separator.includes(' ') && isStopWord(label.text))) {
      occurrences.push(createOccurrence(label.text + numberText, label, number));
    }
    for (const suffixUnit of suffix ? listSuffixUnits(suffix, unit) : []) {
      occurrences.push(createOccurrence(formatUnitTerm(numberText, suffixUnit), number, suffix));
    }
  }
  // Names of fittings omit the inch mark after a fraction.
  if (!unit && isInchFraction(number.text)) {
    occurrences.push(createOccurrence(formatUnitTerm(number.text, 'inch'), number));
  }
  if (previousDimension) {
    const term = formatDimensionTerm(previousDimension.number, number);
    occurrences.push(createOccurrence(term, previousDimension.number, number));
  }
  // A partly typed `2-1/2` is the two numbers 2 and 1.
  const numerator = MIXED_NUMBER_NUMERATOR.exec(number.text)?.[1];
  if (numerator) occurrences.push(createOccurrence(numerator, number));
  return occurrences;
}

/** Lists that were joined from short lines lose the space before a thread: `STEELM10X70MM`. */
function listJoinedThreadOccurrences(word: Token, nextTokens: Token[]): TermOccurrence[] {
  const [number, sign] = nextTokens;
  if (number?.kind !== 'number' || number.separator || sign?.text !== DIMENSION_SIGN) return [];
  return [
    createOccurrence(word.text.slice(0, -1), word),
    createOccurrence(`m${number.text}`, number),
  ];
}

/** Returns every word, number and compound in the output of `normalizeText`. */
export function listTermOccurrences(normalizedText: string): TermOccurrence[] {
  const tokens = scanTokens(normalizedText);
  const occurrences = parseSizes(tokens).flatMap(listSizeOccurrences);
  tokens.forEach((token, index) => {
    if (token.kind !== 'inchMark') occurrences.push(createOccurrence(token.text, token));
    for (const variant of token.variants) occurrences.push(createOccurrence(variant, token));
    if (token.text.length >= MIN_JOINED_THREAD_WORD_LENGTH && token.text.endsWith('m')) {
      occurrences.push(...listJoinedThreadOccurrences(token, tokens.slice(index + 1, index + 3)));
    }
  });
  return occurrences;
}

/** Returns the distinct index terms of an item's name or description. */
export function getDocumentTerms(text: string): string[] {
  return [...new Set(listTermOccurrences(normalizeText(text)).map(({ term }) => term))];
}
