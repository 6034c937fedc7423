import { type Alternative, type Clause, createAlternatives } from './clauses';
import { DESCRIPTION_MARKER } from './indexFormat';
import { formatDimensionTerm, formatUnitTerm, type Size } from './sizes';
import { convertSize } from './sizeValues';

const CLAUSE_WEIGHTS = { size: 0.6, dimension: 0.25, dimensionPair: 0.4, label: 0.8 };
const WEIGHTS = {
  converted: 0.85,
  swapped: 0.85,
  separateLabel: 0.7,
  bareNumber: 0.5,
  description: 0.35,
};

function createClause(term: string, weight: number, inferredSizes: Alternative[] = []): Clause {
  const alternatives = [
    { terms: [term], weight: 1 },
    { terms: [DESCRIPTION_MARKER + term], weight: WEIGHTS.description },
    ...inferredSizes,
  ];
  return { alternatives, weight };
}

function createNumberClause(size: Size, isDimension: boolean): Clause {
  const { number, label, unit } = size;
  const weight = isDimension ? CLAUSE_WEIGHTS.dimension : CLAUSE_WEIGHTS.size;
  const convertedTerms = convertSize(size).map(quantity => quantity.join(''));
  const inferredSizes = [
    ...createAlternatives(convertedTerms, WEIGHTS.converted),
    { terms: [number.text], weight: WEIGHTS.bareNumber },
  ];
  if (label) {
    return createClause(label.text + number.text, isDimension ? weight : CLAUSE_WEIGHTS.label, [
      { terms: [label.text, number.text], weight: WEIGHTS.separateLabel },
      ...inferredSizes,
    ]);
  }
  if (unit) return createClause(formatUnitTerm(number.text, unit), weight, inferredSizes);
  return createClause(number.text, weight);
}

/** Returns a clause for each number, and one for each pair of adjacent dimensions. */
export function createSizeClauses(sizes: Size[]): Clause[] {
  return sizes.flatMap((size, index) => {
    const { number, previousDimension } = size;
    if (!previousDimension) {
      return [createNumberClause(size, sizes[index + 1]?.previousDimension === size)];
    }
    const pairClause = createClause(
      formatDimensionTerm(previousDimension.number, number),
      CLAUSE_WEIGHTS.dimensionPair,
      createAlternatives([formatDimensionTerm(number, previousDimension.number)], WEIGHTS.swapped),
    );
    return [createNumberClause(size, true), pairClause];
  });
}
