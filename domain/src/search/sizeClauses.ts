import { type Alternative, type Clause, createAlternatives } from './clauses';
import { DESCRIPTION_MARKER } from './indexFormat';
import { formatDimensionTerm, formatUnitTerm, isInchFraction, type Size } from './sizes';
import { convertSize } from './sizeValues';
import { isFibreRope, listCircumferenceSpellings, listRatingSpellings } from './tradeSizes';

const CLAUSE_WEIGHTS = { size: 0.8, dimension: 0.25, dimensionPair: 0.4 };
const WEIGHTS = { converted: 0.85, separateLabel: 0.65, bareNumber: 0.5, description: 0.35 };
const THOUSANDS_SEPARATOR = /(?<=^[1-9]\d?)\.(?=\d{3}$)/;

function createClause(term: string, weight: number, inferredSizes: Alternative[]): Clause {
  const alternatives = [
    { terms: [term], weight: 1 },
    { terms: [DESCRIPTION_MARKER + term], weight: WEIGHTS.description },
    ...inferredSizes,
  ];
  return { kind: 'size', alternatives, weight };
}

function listInferredSizes(size: Size, typedWords: string[]): Alternative[] {
  const { number, unit } = size;
  const convertedTerms = convertSize(size, typedWords).map(quantity => quantity.join(''));
  const circumferences = isFibreRope(typedWords) ? listCircumferenceSpellings(size) : [];
  // `1,000mm` and `1.000mm` may be a thousand, and `110/220V` either voltage.
  const otherReadings = [...number.variants, number.text.replace(THOUSANDS_SEPARATOR, '')];
  // Names of fittings omit the inch mark after a fraction.
  const isUnitImplied = unit === 'inch' && isInchFraction(number.text);
  return [
    ...listRatingSpellings(size).map(spelling => ({ ...spelling, weight: 1 })),
    ...circumferences.map(spelling => ({ ...spelling, weight: WEIGHTS.converted })),
    ...createAlternatives(convertedTerms, WEIGHTS.converted),
    ...createAlternatives(
      otherReadings
        .map(text => formatUnitTerm(text, unit ?? ''))
        .filter(term => term !== number.text),
      WEIGHTS.converted,
    ),
    { terms: [number.text], weight: isUnitImplied ? WEIGHTS.converted : WEIGHTS.bareNumber },
  ];
}

function createNumberClause(size: Size, isDimension: boolean, typedWords: string[]): Clause {
  const { number, label, unit } = size;
  const weight = isDimension ? CLAUSE_WEIGHTS.dimension : CLAUSE_WEIGHTS.size;
  const inferredSizes = listInferredSizes(size, typedWords);
  if (label) {
    return createClause(label.text + number.text, weight, [
      { terms: [label.text, number.text], weight: WEIGHTS.separateLabel },
      ...inferredSizes,
    ]);
  }
  const term = unit ? formatUnitTerm(number.text, unit) : number.text;
  return createClause(term, weight, inferredSizes);
}

/** Returns a clause for each number, and one for each pair of adjacent dimensions. */
export function createSizeClauses(sizes: Size[], typedWords: string[]): Clause[] {
  return sizes.flatMap((size, index) => {
    const { number, previousDimension } = size;
    if (!previousDimension) {
      return [createNumberClause(size, sizes[index + 1]?.previousDimension === size, typedWords)];
    }
    const swappedTerm = formatDimensionTerm(number, previousDimension.number);
    const pairClause = createClause(
      formatDimensionTerm(previousDimension.number, number),
      CLAUSE_WEIGHTS.dimensionPair,
      createAlternatives([swappedTerm], WEIGHTS.converted),
    );
    return [createNumberClause(size, true, typedWords), pairClause];
  });
}
