import { CODE_LENGTH } from '../codes';
import { isEquivalent } from './clauses';
import type { ResolvedClause } from './postings';

/** Numeric codes that have the same score. */
export interface ScoredCodes {
  codes: number[];
  score: number;
}

/** Added to each frequency, so that one rare extra word does not outweigh the product's name. */
const FREQUENCY_SMOOTHING = 0.001;
/** An item below this fraction of the best score is not a close match. */
const MIN_SCORE_RATIO = 0.4;
/** An item that lacks a typed word or size scores less than this, and history must not lift it. */
const MIN_PROMOTED_SCORE_RATIO = 0.9;
const ORDERED_FACTOR = 1.3;

const CODE_COUNT = 10 ** CODE_LENGTH;
/** Scores are summed as 16-bit integers. The longest query scores under 2,000 before scaling. */
const SCORE_SCALE = 32;

/**
 * Returns each alternative's score, highest first. Equivalent alternatives share one inverse
 * document frequency, so that a rare misspelling does not outrank the usual spelling.
 */
function scoreAlternatives(clause: ResolvedClause, itemCount: number): ScoredCodes[] {
  const equivalentCounts = clause.alternatives
    .filter(isEquivalent)
    .map(({ codes }) => codes.length);
  return clause.alternatives
    .map(({ weight, codes }) => {
      const frequency = Math.max(codes.length, ...equivalentCounts) / itemCount;
      const inverseFrequency = Math.log(1 + 1 / (frequency + FREQUENCY_SMOOTHING));
      return { codes, score: Math.ceil(clause.weight * weight * inverseFrequency * SCORE_SCALE) };
    })
    .sort((first, second) => second.score - first.score);
}

/**
 * Sums each item's best alternative in each clause, and groups the items by that sum, highest
 * first. The loops visit tens of thousands of codes without a JIT, hence the typed arrays.
 */
export function scoreClauses(clauses: ResolvedClause[], itemCount: number): ScoredCodes[] {
  const totals = new Uint16Array(CODE_COUNT);
  /** For each code, the 1-based number of the last clause that scored it. */
  const clauseNumbers = new Uint8Array(CODE_COUNT);
  const scoredCodes: number[] = [];
  let maxTotal = 0;
  for (const [clauseIndex, clause] of clauses.entries()) {
    const clauseNumber = clauseIndex + 1;
    for (const { codes, score } of scoreAlternatives(clause, itemCount)) {
      for (let index = 0; index < codes.length; index++) {
        const code = codes[index] as number;
        if (clauseNumbers[code] === clauseNumber) continue;
        clauseNumbers[code] = clauseNumber;
        const total = (totals[code] as number) + score;
        totals[code] = total;
        if (total === score) scoredCodes.push(code);
        if (total > maxTotal) maxTotal = total;
      }
    }
  }
  return groupByTotal(scoredCodes, totals, maxTotal * MIN_SCORE_RATIO);
}

/** Moves each of `orderedCodes` that scores well into a group of its own, ahead of the others. */
export function promoteOrderedCodes(
  groups: ScoredCodes[],
  orderedCodes: ReadonlySet<number> | undefined,
): ScoredCodes[] {
  if (!orderedCodes?.size) return groups;
  const minScore = (groups[0]?.score ?? 0) * MIN_PROMOTED_SCORE_RATIO;
  return groups
    .flatMap(({ codes, score }) => {
      const promotedCodes = score < minScore ? [] : codes.filter(code => orderedCodes.has(code));
      if (promotedCodes.length === 0) return { codes, score };
      return [
        { codes: promotedCodes, score: score * ORDERED_FACTOR },
        { codes: codes.filter(code => !orderedCodes.has(code)), score },
      ];
    })
    .sort((first, second) => second.score - first.score);
}

function groupByTotal(codes: number[], totals: Uint16Array, minTotal: number): ScoredCodes[] {
  const groups: Record<number, ScoredCodes> = {};
  for (let index = 0; index < codes.length; index++) {
    const code = codes[index] as number;
    const score = totals[code] as number;
    if (score >= minTotal) (groups[score] ??= { score, codes: [] }).codes.push(code);
  }
  return Object.values(groups).sort((first, second) => second.score - first.score);
}
