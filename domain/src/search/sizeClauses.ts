import { type Clause, createAlternatives } from './clauses';
import { DESCRIPTION_MARKER } from './indexFormat';
import { formatDimensionTerm, formatUnitTerm, type Size } from './sizes';

const CLAUSE_WEIGHTS = { size: 0.6, dimension: 0.25, dimensionPair: 0.4, label: 0.8 };
const WEIGHTS = { converted: 0.85, separateLabel: 0.7, bareNumber: 0.5, description: 0.35 };

/** Each unit's equivalent in another unit. Tool and brush sizes round an inch to 25 mm. */
const CONVERSIONS: [fromUnit: string, toUnit: string, factor: number][] = [
  ['inch', 'mm', 25],
  ['inch', 'mm', 25.4],
  ['cm', 'mm', 10],
  ['mtr', 'mm', 1000],
  ['ltr', 'ml', 1000],
  ['kg', 'grm', 1000],
];

/** Pipe sizes in inches whose nominal bore in millimetres is not 25 times as much. */
const NOMINAL_BORES: Record<string, number> = {
  '1/2': 15,
  '3/4': 20,
  '1-1/4': 32,
  '1-1/2': 40,
  '2-1/2': 65,
  '3': 80,
};

/** Returns NaN if `numberText` is not a decimal, a fraction or a mixed number. */
export function parseSizeValue(numberText: string): number {
  const fraction = /^(?:(\d+)-)?(\d+)\/(\d+)$/.exec(numberText);
  return fraction
    ? Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])
    : Number(numberText);
}

function listConvertedTerms(numberText: string, unit: string): string[] {
  const value = parseSizeValue(numberText);
  const terms: string[] = [];
  for (const [fromUnit, toUnit, factor] of CONVERSIONS) {
    if (unit === fromUnit) {
      terms.push(Number((value * factor).toFixed(1)) + toUnit, Math.round(value * factor) + toUnit);
    }
    if (unit === toUnit) terms.push(value / factor + fromUnit);
  }
  const nominalBore = NOMINAL_BORES[numberText];
  return unit === 'inch' && nominalBore ? [...terms, `${nominalBore}mm`] : terms;
}

function createClause(term: string, weight: number): Clause {
  const alternatives = [
    { terms: [term], weight: 1 },
    { terms: [DESCRIPTION_MARKER + term], weight: WEIGHTS.description },
  ];
  return { alternatives, weight };
}

function createNumberClause({ number, label, unit }: Size, isDimension: boolean): Clause {
  const weight = isDimension ? CLAUSE_WEIGHTS.dimension : CLAUSE_WEIGHTS.size;
  const bareNumber = { terms: [number.text], weight: WEIGHTS.bareNumber };
  if (label) {
    const clause = createClause(
      label.text + number.text,
      isDimension ? weight : CLAUSE_WEIGHTS.label,
    );
    clause.alternatives.push(
      { terms: [label.text, number.text], weight: WEIGHTS.separateLabel },
      bareNumber,
    );
    return clause;
  }
  if (unit) {
    const clause = createClause(formatUnitTerm(number.text, unit), weight);
    clause.alternatives.push(
      ...createAlternatives(listConvertedTerms(number.text, unit), WEIGHTS.converted),
      bareNumber,
    );
    return clause;
  }
  return createClause(number.text, weight);
}

/** Returns a clause for each number, and one for each pair of adjacent dimensions. */
export function createSizeClauses(sizes: Size[]): Clause[] {
  return sizes.flatMap((size, index) => {
    const { number, previousDimension } = size;
    if (!previousDimension) {
      return [createNumberClause(size, sizes[index + 1]?.previousDimension === size)];
    }
    const pairTerm = formatDimensionTerm(previousDimension.number, number);
    return [createNumberClause(size, true), createClause(pairTerm, CLAUSE_WEIGHTS.dimensionPair)];
  });
}
